import { checkPortNumber } from './port.js';

const FIRST_PUBLIC_NODE = 2000;
const LONGEST_NAME = 253;

const WEB_ADDRESS = /^https?:\/\/(?:[^/@]*@)?([^/?#]*)/;
const LINK_SCHEME = /^(?:iax2?|udp|usrp):(?:\/\/|(?!\d+$))/;
const NAME_PART = /^[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?$/;
const MEANT_AS_IPV4 = /^[\d.]+$|\.\d+$|^(?:\d+\.){3}[^.]*$/;

export const LOOPBACK = /^127(?:\.\d+){3}$|^localhost$/i;

const WARNINGS = [
  [LOOPBACK, 'Careful: this is the phone itself, not your node or bridge.'],
  [
    /^(?:10\.\d+|172\.(?:1[6-9]|2\d|3[01])|192\.168|169\.254|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$|\.(?:local|lan|home|home\.arpa|internal|localdomain)$|^[^.]+$/,
    'This is a local address. It works only on that network or its VPN.'
  ]
];

const refuseNodeNumber = number => {
  if (Number(number) < FIRST_PUBLIC_NODE) {
    return {
      error: `${number} is a node number, and a private one. Ask the node's owner for its address.`
    };
  }
  const suggestion = `${number}.nodes.allstarlink.org`;
  return {
    error: `${number} is a node number. Its address should be ${suggestion}, though its port may not be 4569.`,
    suggestion
  };
};

const checkIpv4 = text => {
  if (!/^\d+(?:\.\d+){3}$/.test(text)) {
    return {
      error: 'An IP address is four numbers joined by dots, such as 192.0.2.7.'
    };
  }
  // Routers pad with zeros, which a resolver would take for octal.
  const numbers = text.split('.').map(Number);
  const tooLarge = numbers.find(number => number > 255);
  if (tooLarge) {
    return {
      error: `Each number in an IP address is 0–255, so ${tooLarge} is wrong.`
    };
  }
  const value = numbers.join('.');
  return numbers[0] === 0 || numbers[0] >= 224
    ? { error: `No machine has the address ${value}. Ask the owner for it.` }
    : { value };
};

const checkName = text => {
  if (!text) return { error: 'Enter a host name or an IP address.' };
  if (/^\d+$/.test(text)) return refuseNodeNumber(text);
  const stray = Array.from(text).find(letter => /[^a-z\d.-]/.test(letter));
  if (stray) {
    const named = { ' ': 'a space', ',': 'a comma' }[stray] ?? `"${stray}"`;
    return { error: `An address cannot contain ${named}.` };
  }
  if (MEANT_AS_IPV4.test(text)) return checkIpv4(text);
  return text.length <= LONGEST_NAME &&
    text.split('.').every(part => NAME_PART.test(part))
    ? { value: text }
    : { error: 'That is not a host name. One looks like node.example.org.' };
};

const checkAddress = address => {
  const [name, portText, ...more] = address.split(/ ?: ?/);
  if (more.length) {
    return {
      error:
        'That has more than one colon. Use a host name or an IPv4 address; IPv6 does not work.'
    };
  }
  const host = checkName(name.replace(/\.$/, ''));
  if (host.error) return host;
  const port = portText ? checkPortNumber(portText) : null;
  if (port?.error) return port;
  const warning = WARNINGS.find(([shape]) => shape.test(host.value))?.[1];
  return {
    ...host,
    ...(port && { also: { port: port.value } }),
    ...(warning && { warning })
  };
};

// The port of a web address is the web page's, so it goes with the path.
const addressIn = text =>
  WEB_ADDRESS.exec(text)?.[1].replace(/:\d*$/, '') ??
  text.replace(LINK_SCHEME, '').replace(/\/$/, '');

const repair = address =>
  address
    .replace(/^.*@|\/.*$/g, '')
    .replace(/,? (?:port )?(\d{4,5})$/, ':$1')
    .replace(/ ?[.,]+ ?/g, '.');

export const checkHost = text => {
  const address = addressIn(text.toLowerCase());
  const result = checkAddress(address);
  if (!result.error) return result;
  const suggestion = repair(address);
  return checkAddress(suggestion).value?.includes('.')
    ? { ...result, suggestion }
    : result;
};

import { BRIDGE } from './bridgeFiles.js';
import { finding, findingOnNode, remark } from './finding.js';

// user:password@host:port/node, and then a context or options.
const ADDRESS =
  /^(?:([^:@/]+)(?::(.*?))?@)?([\w.-]+)(?::(\d+))?(?:\/([\w%]*)(?:@[\w-]+)?)?(?:[?,/][^@]*)?$/;

const NODE_TO_NODE_USER = 'radio';

const percentDecoded = text => {
  try {
    return text && decodeURIComponent(text);
  } catch {
    // A percent sign that starts no escape was meant as itself.
    return text;
  }
};

const readAddress = (address, decode = part => part) => {
  const parts = ADDRESS.exec(address.replace(/[.,;!)\]>"”'’`*]+$/, '')) ?? [];
  const [username, password, host, port, nodeNumber] = parts
    .slice(1)
    .map(decode);
  // Prose says "IAX2/USRP" too.
  if (!username && !host?.includes('.')) return null;
  const place = { protocol: 'iax2', host, port, nodeNumber };
  return username === NODE_TO_NODE_USER && !password
    ? findingOnNode(
        place,
        '"radio" is how nodes call each other. Ask the owner for a username and password of your own.'
      )
    : finding({ ...place, username, password });
};

const readRxChannel = (host, port, usrpRxPort = port) =>
  findingOnNode(
    { ...BRIDGE, host, port, usrpRxPort },
    'This bridge already serves the node. An IAX2 account on the node is usually what you want.',
    "To be the node's radio instead, swap the two ports and choose plain audio; the line in rpt.conf must then name this phone's address."
  );

// Every form holds one of these, which spares most lines the forms themselves.
const MAY_HOLD_A_FORM = /@|iax|usrp/i;

const FORMS = [
  [
    /^register\s*=>?\s*[^\s@]+@.*/gi,
    () =>
      remark(
        "The register line is the node's own login to AllStarLink, so it makes no account. Ask the node's owner for a username and password."
      )
  ],
  [
    /\b(?:rxchannel\s*=>?\s*|^)USRP\/([\w-]+\.[\w.-]+|[\w-]+(?=:))(?::(\d+))?(?::(\d+))?.*/gi,
    readRxChannel
  ],
  [
    /^\d+\s*=>?\s*([^\s;@]{1,300}@[^\s;]{1,300}).*/g,
    address => readAddress(address)
  ],
  [
    /^IAX\s+(\d+)\s+wt(?:\s.*)?$/gi,
    node =>
      remark(
        `"wt" reaches node ${node} with an AllStarLink web portal login, which is a different scheme. Ask the node's owner for an IAX2 username and password.`
      )
  ],
  [
    /^IAX\s+(\d+)\s+(\S+)\s+(\d+)(?:\s+(\S+))?(?:\s+(.+))?$/gi,
    (nodeNumber, host, port, username, password) =>
      finding({ protocol: 'iax2', host, port, username, password, nodeNumber })
  ],
  [/\biax2?:(?:\/\/)?(\S{1,600})/gi, uri => readAddress(uri, percentDecoded)],
  [/\bIAX2\/(\S{1,600})/gi, dialled => readAddress(dialled)]
];

/** Reads the forms that fit on one line, and gives the `rest` of the lines. */
export const takeOneLiners = lines => {
  const found = [];
  const take = (line, [shape, read]) =>
    line.replace(shape, (whole, ...more) => {
      // After the groups come the offset and the line.
      const result = read(...more.slice(0, -2));
      if (result) found.push(result);
      return result ? '' : whole;
    });
  const rest = lines.map(line =>
    MAY_HOLD_A_FORM.test(line) ? FORMS.reduce(take, line) : line
  );
  return { found, rest };
};

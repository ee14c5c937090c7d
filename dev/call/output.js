import { describeFault } from '@fullquiet/engine';

const PRINTED = [
  'registration',
  'callState',
  'tx',
  'txWarning',
  'text',
  'nodeStatus',
  'linkReply',
  'talker',
  'bridgeStatus',
  'bridgeNotice'
];

const print = (event, fields) =>
  console.log(JSON.stringify({ event, ...fields }));

const withReason = ({ fault, ...fields } = {}) =>
  fault
    ? { ...fields, reason: describeFault(fault), code: fault.code }
    : fields;

export const printError = ({ message }) => print('error', { reason: message });

export const printEvents = session => {
  for (const event of PRINTED) {
    // A talker of null only marks the end of a transmission.
    session.on(event, news => news !== null && print(event, withReason(news)));
  }
  session.on('log', line => console.error(line));
};

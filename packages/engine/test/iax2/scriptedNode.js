import { NODE, PORT, createClient } from './rig.js';
import { decodeIaxFrame, encodeIaxFrame, encodeText } from '../../index.js';

const CALL_NUMBER = 777;

/**
 * A client whose call has reached a node that only acknowledges. The test says
 * the rest, for what a stock node never does.
 */
export const dial = async account => {
  const client = createClient();
  const { world, sent } = client;
  let outSeq = 0;
  let inSeq = 0;

  const sendBytes = bytes =>
    socket.send(bytes, sent[0].from.port, sent[0].from.address);

  const put = frame => {
    const ends = { source: CALL_NUMBER, destination: sent[0].source };
    const header = { ...ends, timestamp: world.now(), outSeq, inSeq };
    sendBytes(encodeIaxFrame({ ...header, ...frame }));
  };

  const say = (kind, fields) => {
    put({ kind, ...fields });
    outSeq = (outSeq + 1) % 256;
  };

  const socket = await world.netAt(NODE).open(PORT, bytes => {
    const { kind, timestamp, ...frame } = decodeIaxFrame(bytes);
    if (['ACK', 'VNAK', 'INVAL'].includes(kind)) return;
    if (frame.outSeq !== inSeq) return;
    inSeq = (inSeq + 1) % 256;
    put({ kind: 'ACK', timestamp });
  });

  client.open({ register: false, ...account });
  await world.until(() => inSeq);

  return {
    ...client,
    sendBytes,
    put,
    say,
    sayText: text => say('TEXT', { payload: encodeText(`${text}\0`) })
  };
};

/** As `dial`, once the node has answered and is listening. */
export const dialAndConnect = async account => {
  const call = await dial(account);
  ['ACCEPT', 'ANSWER', 'OPTION'].forEach(kind => call.say(kind));
  await call.reach('connected');
  return call;
};

// Runs on the Hermes VM: one call to the stand-in node, which plays it back.
import {
  createSession,
  peakOf,
  renderNotes,
  toFrames
} from '@fullquiet/engine';

import { LOGINS, createStandInNode } from '../dev/node/index.js';
import { createWorld } from '../dev/sim/world.js';

const HOST = '192.0.2.1';

const runCall = async codec => {
  const world = createWorld();
  const { now } = world;
  const node = await createStandInNode({ net: world.netAt(HOST), now });
  const seen = { codec, states: [], texts: [], nodes: [], loudFrames: 0 };

  const play = frame => {
    if (peakOf(frame) > 4000) seen.loudFrames++;
    return 1;
  };
  const session = createSession({ net: world.netAt('192.0.2.2'), now, play });
  session.on('callState', call => {
    if (!seen.states.includes(call.state)) seen.states.push(call.state);
    if (call.state === 'connected') seen.agreedCodec = call.codec;
  });
  session.on('text', ({ body }) => seen.texts.push(body));
  session.on('nodeStatus', ({ nodes }) => {
    seen.nodes = nodes.map(({ nodeNumber }) => nodeNumber);
  });
  world.on('tick', node.tick);
  world.on('tick', session.tick);

  session.connect({
    protocol: 'iax2',
    host: HOST,
    port: node.port,
    nodeNumber: '1999',
    callerId: 'N0CALL',
    codec,
    ...LOGINS.quick
  });
  await world.until(() => seen.states.includes('connected'));

  session.press('screen');
  for (const frame of toFrames(renderNotes([[1000, 500]], 8000))) {
    session.microphone(frame);
    await world.advance(20);
  }
  session.release('screen');
  world.conditions.jitterMs = 30;
  await world.advance(4000);
  const { loudFrames } = seen;

  node.sendText('QSY 2, très bien');
  for (const digit of '*32345') session.sendDtmf(digit);
  await world.until(() => seen.nodes.includes('2345'));

  session.disconnect();
  await world.until(() => !session.isBusy());
  return { ...seen, loudFrames, callsLeft: node.report().calls };
};

Promise.all(['ulaw', 'gsm'].map(runCall)).then(
  calls => globalThis.print(JSON.stringify({ calls })),
  error => globalThis.print(JSON.stringify({ failure: error.stack }))
);

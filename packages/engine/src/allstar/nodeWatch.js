import { wireCallsign } from './callsign.js';
import { createNodeList } from './nodeList.js';
import { createTalkerFinder } from './talker.js';
import { readNodeText } from './texts.js';

/**
 * Turns a node's texts into LinkTransport's `text`, `nodeStatus`, `linkReply`
 * and `talker` events. `onRecognised` is called at the first text that only
 * AllStar's software sends, and `onDismissed` when the node tells us to leave.
 */
export const createNodeWatch = (
  { now, account, emit, sendText },
  { onRecognised, onDismissed }
) => {
  const home = account.nodeNumber;
  const us = { now, home, callsign: wireCallsign(account) };
  let recognised = false;

  const list = createNodeList({
    ...us,
    onList: nodes => emit('nodeStatus', { nodes })
  });

  const talkerFinder = createTalkerFinder({
    ...us,
    sendText,
    onTalker: callerId => emit('talker', { callerId })
  });

  const fromAnyNode = {
    CONNECTED([one, other]) {
      if (one && other) list.takeLink([one, other]);
    },
    REMDISC: ([name]) => list.takeDeparture(name)
  };

  const fromHome = {
    ...fromAnyNode,
    STATUS: fields => list.takeDirectLinks(fields.slice(2)),
    REMALREADY: () => emit('linkReply', { result: 'already' }),
    CONNFAIL([nodeNumber]) {
      list.takeDeparture(nodeNumber);
      emit('linkReply', { result: 'failed', nodeNumber });
    }
  };

  const handlers = {
    list: ({ entries }) => list.takeList(entries),
    telemetry: ({ from, word, fields }) =>
      (from === home ? fromHome : fromAnyNode)[word]?.(fields),
    keyReply: talkerFinder.takeReply,
    message: ({ from, body }) => emit('text', { from, body }),
    plain: ({ body }) => emit('text', { from: home, body }),
    dismissal: onDismissed
  };

  return {
    requestTalker: () => talkerFinder.ask(list.names()),

    read(bytes) {
      const text = readNodeText(bytes);
      handlers[text.kind]?.(text);
      if (recognised || text.kind === 'plain') return;
      recognised = true;
      onRecognised();
    },

    tick() {
      list.tick();
      talkerFinder.tick();
    }
  };
};

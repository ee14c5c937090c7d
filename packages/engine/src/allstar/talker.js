import { isNodeNumber, keyQuery } from './texts.js';

// Every linked node answers a query, so a large network is not asked.
const STATION_LIMIT = 25;
const REPLY_WAIT_MS = 1500;

/**
 * Finds the node whose radio receiver is keyed. A talking client shows nowhere,
 * and two keyed nodes leave it open, so often there is no answer to give.
 */
export const createTalkerFinder = ({
  now,
  home,
  callsign,
  sendText,
  onTalker
}) => {
  let poll = null;

  const conclude = () => {
    const [talker, another] = poll.keyed;
    poll = null;
    if (talker && !another) onTalker(talker);
  };

  return {
    /** `stations` are the names in the node list; null while it is unknown. */
    ask(stations) {
      if (!stations || stations.length > STATION_LIMIT) return;
      poll = {
        awaited: new Set([home, ...stations.filter(isNodeNumber)]),
        keyed: new Set(),
        endsAt: now() + REPLY_WAIT_MS
      };
      sendText(keyQuery(callsign));
    },

    takeReply({ asker, nodeNumber, keyed }) {
      if (!poll || asker !== callsign) return;
      if (keyed && poll.keyed.size < 2) poll.keyed.add(nodeNumber);
      poll.awaited.delete(nodeNumber);
    },

    tick() {
      if (!poll) return;
      const isComplete = !poll.awaited.size && poll.keyed.size > 0;
      if (isComplete || now() >= poll.endsAt) conclude();
    }
  };
};

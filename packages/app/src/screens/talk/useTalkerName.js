import { joined } from '../format.js';
import { useList } from '../useRadio.js';

/** Gives the function that names an over's talker, as far as it is known. */
export const useTalkerName = account => {
  const isNode = account.protocol === 'iax2';
  const directory = useList(isNode && 'nodes');
  return ({ talker }) => {
    if (!talker)
      return isNode ? `via node ${account.nodeNumber}` : 'Unnamed station';
    return joined(
      talker.callerId,
      directory ? directory.find(talker.callerId)?.label : talker.name
    );
  };
};

export const talkgroupOf = ({ talker }) =>
  talker?.private
    ? 'Private call'
    : talker?.talkgroup && `TG ${talker.talkgroup}`;

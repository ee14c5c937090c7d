import { checkField } from '@fullquiet/engine';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';

import { LinkedRow, NodeTarget } from './NodeRows.jsx';
import { TargetList } from './TargetList.jsx';
import { useLinking } from './useLinking.js';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Heading } from '../../components/Heading.jsx';
import { useNow } from '../useNow.js';
import { useItems, useList, useWatch } from '../useRadio.js';

const NONE = {
  id: 'none',
  Draw: EmptyState,
  props: {
    title: 'No nodes linked',
    text: 'Link a favourite, or search for a node.'
  }
};

const NO_LIST = {
  ...NONE,
  props: {
    title: 'No list over USRP',
    text: 'Link commands go as tones, but the node cannot say what is linked.'
  }
};

const readNumber = query => {
  const { value } = checkField('nodeNumber', query);
  return value ? { value } : { error: 'Try a node number.' };
};

export const NodesScreen = ({ account }) => {
  const { refresh } = useLinking();
  const now = useNow();
  const directory = useList('nodes');
  const imported = useMemo(() => (directory ? [directory] : []), [directory]);
  const linked = useWatch('nodes', nodes => nodes.linked);
  const favourites = useItems('favourites').filter(
    ({ list, onlyNode = account.nodeNumber }) =>
      list === 'nodes' && onlyNode === account.nodeNumber
  );

  const heading = {
    id: 'linked',
    Draw: Heading,
    props: {
      title: `Linked · ${linked.length}`,
      action: { title: 'Refresh', onPress: refresh }
    }
  };
  const nodes = sortBy(linked, [node => !node.direct, 'nodeNumber']).map(
    node => ({
      id: `linked/${node.nodeNumber}`,
      Draw: LinkedRow,
      props: { node, now, directory }
    })
  );
  const getsList = account.protocol === 'iax2';

  return (
    <TargetList
      list="nodes"
      hint="Number, callsign or place"
      imported={imported}
      favourites={favourites}
      readTyped={readNumber}
      Target={NodeTarget}
      rows={
        getsList ? [heading, ...(nodes.length ? nodes : [NONE])] : [NO_LIST]
      }
      {...(getsList && { refreshing: false, onRefresh: refresh })}
    />
  );
};

import { isNodeNumber } from '@fullquiet/engine';

import { RowState, TargetRow } from './TargetRow.jsx';
import { useLinking } from './useLinking.js';
import { ActionButton } from '../../components/ActionButton.jsx';
import { RoundButton } from '../../components/RoundButton.jsx';
import { Row } from '../../components/Row.jsx';
import { age, joined } from '../format.js';
import { useWatch } from '../useRadio.js';

const MODES = {
  transceive: { icon: 'link' },
  monitor: { icon: 'headphones', words: 'Listen only' },
  connecting: { icon: 'loader', words: 'Connecting' }
};

// Stands in for a row's buttons until the node confirms.
const usePendingLabel = nodeNumber => {
  const pending = useWatch(
    'nodes',
    nodes => isNodeNumber(nodeNumber) && nodes.pending[nodeNumber]
  );
  return (
    pending && <RowState text={pending.linking ? 'Linking…' : 'Unlinking…'} />
  );
};

export const LinkedRow = ({
  node: { nodeNumber, mode, direct, connectedAt },
  now,
  directory
}) => {
  const { unlink, explainUnknown } = useLinking();
  const pending = usePendingLabel(nodeNumber);
  const isNode = isNodeNumber(nodeNumber);
  const entry = directory ? directory.find(nodeNumber) : null;

  const button = direct
    ? {
        icon: 'x',
        label: `Unlink ${nodeNumber}`,
        onPress: () => unlink(nodeNumber)
      }
    : {
        icon: 'help-circle',
        label: `Can ${nodeNumber} be unlinked?`,
        onPress: () => explainUnknown(nodeNumber)
      };

  return (
    <Row
      testID="linked"
      lines={2}
      emblem={{ icon: isNode ? MODES[mode].icon : 'user', colour: 'link' }}
      title={joined(nodeNumber, entry?.label)}
      detail={joined(MODES[mode].words, age(connectedAt, now), entry?.detail)}
    >
      {pending ||
        (isNode && direct !== false && (
          <RoundButton fill={null} colour="quiet" {...button} />
        ))}
    </Row>
  );
};

export const NodeTarget = ({ target }) => {
  const { link } = useLinking();
  const number = target.target;
  const pending = usePendingLabel(number);
  const isLinked = useWatch('nodes', nodes =>
    nodes.linked.some(node => node.nodeNumber === number)
  );

  const actions = isLinked ? (
    <RowState text="Linked" />
  ) : (
    <>
      <RoundButton
        icon="headphones"
        fill={null}
        colour="link"
        label={`Listen to ${number}`}
        onPress={() => link(number, true)}
      />
      {!target.listenOnly && (
        <ActionButton
          kind="link"
          title="Link"
          label={`Link ${number}`}
          onPress={() => link(number)}
        />
      )}
    </>
  );

  return (
    <TargetRow
      target={target}
      title={number}
      detail={joined(target.label, target.detail)}
    >
      {pending || actions}
    </TargetRow>
  );
};

import { isNodeNumber } from '@fullquiet/engine';

import { useOverlays } from '../../components/Overlays.jsx';
import { useRadio } from '../useRadio.js';

const SPOKEN =
  'The node will speak its links on the air, on every linked node too.';

/** Linking, with the questions that keep it from surprising anyone. */
export const useLinking = () => {
  const { nodes, stores, changeSettings } = useRadio();
  const { ask } = useOverlays();

  const askStatus = { title: 'Ask the node', onPress: nodes.requestStatus };

  const refresh = () => {
    const connected = stores.call.getState().callState === 'connected';
    if (!connected || !stores.settings.getState().askBeforeStatus)
      return nodes.requestStatus();
    const always = () => {
      changeSettings({ askBeforeStatus: false });
      nodes.requestStatus();
    };
    ask({
      title: 'Ask for the node’s status?',
      text: `${SPOKEN} This list also updates by itself every 30 seconds.`,
      buttons: [
        { title: 'Yes, and don’t ask again', kind: 'outline', onPress: always },
        askStatus
      ]
    });
  };

  const link = (nodeNumber, listenOnly) => {
    const { linked, pending } = stores.nodes.getState();
    const coming = Object.keys(pending).map(number => ({
      nodeNumber: number,
      direct: true
    }));
    const others = [
      ...linked.filter(node => !pending[node.nodeNumber]),
      ...coming
    ].filter(
      node =>
        isNodeNumber(node.nodeNumber) &&
        node.nodeNumber !== nodeNumber &&
        pending[node.nodeNumber]?.linking !== false
    );
    const go = () => nodes.link(nodeNumber, listenOnly);
    if (!others.length) return go();

    const direct = others
      .filter(node => node.direct)
      .map(node => node.nodeNumber);
    const isKnown =
      direct.length > 0 && others.every(node => node.direct !== undefined);
    const unlinkFirst = () => {
      direct.forEach(nodes.unlink);
      go();
    };
    ask({
      title: `Add a second link, to ${nodeNumber}?`,
      text: `Keeping both joins everything behind each of them. ${
        isKnown
          ? `Unlinking drops ${direct.join(', ')}.`
          : `To unlink first, ask which links are direct. ${SPOKEN}`
      }`,
      buttons: [
        { title: 'Keep both', kind: 'outline', onPress: go },
        isKnown ? { title: 'Unlink first', onPress: unlinkFirst } : askStatus
      ]
    });
  };

  const unlink = nodeNumber =>
    ask({
      title: `Unlink ${nodeNumber}?`,
      text: 'This drops the link for everyone on the node.',
      buttons: [
        {
          title: 'Unlink',
          kind: 'danger',
          onPress: () => nodes.unlink(nodeNumber)
        }
      ]
    });

  const explainUnknown = nodeNumber =>
    ask({
      title: `Is ${nodeNumber} a direct link?`,
      text: `Only direct links can be unlinked from here, and only the node’s status tells which they are. ${SPOKEN}`,
      buttons: [askStatus]
    });

  return { refresh, link, unlink, explainUnknown };
};

import { isLive } from '@fullquiet/engine';

import { useAccountActions } from './useAccountActions.js';
import { Badge } from '../../components/Badge.jsx';
import { SwipeRow } from '../../components/SwipeRow.jsx';
import { callLabel } from '../../radio/wording.js';
import { accountIcon, stateDot } from '../accountLook.js';
import { joined } from '../format.js';
import { useWatch } from '../useRadio.js';

const lastStateOf = (id, { accountId, callState, fault, outcomes }) =>
  id === accountId
    ? { callState, fault }
    : { callState: id in outcomes ? 'ended' : 'idle', fault: outcomes[id] };

export const AccountRow = ({ account }) => {
  const state = useWatch('call', call => lastStateOf(account.id, call));
  const live = isLive(state.callState);
  const { open, showMenu, askToDelete } = useAccountActions(account, live);

  return (
    <SwipeRow
      testID="account"
      emblem={{
        icon: accountIcon(account),
        fill: live ? 'primary' : 'surface'
      }}
      title={account.name}
      detail={
        state.fault && !live
          ? joined('Failed', state.fault.title)
          : callLabel(state)
      }
      dot={stateDot(state)}
      lines={2}
      mark={<Badge text={account.protocol.toUpperCase()} />}
      onPress={open}
      onMenu={showMenu}
      onSwipe={askToDelete}
    />
  );
};

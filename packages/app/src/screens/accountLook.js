// How an account and the state of its call are drawn, wherever they appear.

export const isBridge = account =>
  account.protocol === 'usrp' && account.usrpPeer === 'bridge';

export const accountIcon = account => (isBridge(account) ? 'shuffle' : 'radio');

export const stateDot = ({ callState, fault }) => {
  if (callState === 'connected') return 'good';
  if (callState === 'connecting' || callState === 'reconnecting')
    return 'warning';
  return fault ? 'alarm' : 'idle';
};

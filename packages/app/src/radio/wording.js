// How the state of a call is put, the same on every screen and the lock screen.
import { BRIDGE_MODES } from '@fullquiet/engine';

const REGISTRATION = {
  unregistered: 'Unregistered',
  registering: 'Registering',
  registered: 'Registered',
  failed: 'Failed',
  notNeeded: 'Not needed',
  'n/a': 'n/a'
};

const CALL = {
  idle: 'Idle',
  connecting: 'Connecting',
  connected: 'Connected',
  reconnecting: 'Reconnecting',
  ended: 'Ended'
};

export const registrationLabel = ({ regState }) => REGISTRATION[regState];

export const callLabel = ({ callState, ringing }) =>
  ringing ? 'Ringing' : CALL[callState];

export const modeLabel = mode =>
  BRIDGE_MODES.find(known => known.mode === mode)?.label ?? mode;

export const countOf = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

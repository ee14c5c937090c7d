import {
  addNotificationResponseReceivedListener,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync
} from 'expo-notifications';
import PQueue from 'p-queue';

import { offerResume } from './offerResume.js';
import { bestEffort } from './support.js';

const POP_UPS_KEPT = 5;
const RETRYING = 'retrying';

const DISCONNECT = { action: 'disconnect', label: 'Disconnect' };

/** The buttons of each kind of notification. */
export const BUTTONS = {
  listening: [{ action: 'talk', label: 'Talk' }, DISCONNECT],
  keyed: [{ action: 'stop', label: 'Stop' }, DISCONNECT],
  [RETRYING]: [{ ...DISCONNECT, label: 'Stop retrying' }]
};

const ACTIONS = Object.values(BUTTONS).flatMap(buttons =>
  buttons.map(({ action }) => action)
);

export const kindOfStatus = ({ keyed }) => (keyed ? 'keyed' : 'listening');

const registerKind = kind =>
  setNotificationCategoryAsync(
    kind,
    BUTTONS[kind].map(({ action, label }) => ({
      identifier: action,
      buttonTitle: label,
      options: { opensAppToForeground: false }
    }))
  );

/** What both platforms do through expo-notifications, in the order asked. */
export const createTray = (events, trigger = null) => {
  const turns = new PQueue({ concurrency: 1 });
  let posted = 0;

  const inTurn = job => bestEffort(turns.add(job));

  const show = (identifier, { title, text }, details) =>
    inTurn(() =>
      scheduleNotificationAsync({
        identifier,
        // The app plays its own tones, and a chime could go out on the air.
        content: { title, body: text, sound: false, ...details },
        trigger
      })
    );

  const dismiss = identifier =>
    inTurn(() => dismissNotificationAsync(identifier));

  const forward = action => {
    if (!ACTIONS.includes(action)) return;
    events.emit('input', { kind: 'notification', action });
  };

  for (const kind of Object.keys(BUTTONS)) inTurn(() => registerKind(kind));
  addNotificationResponseReceivedListener(response =>
    forward(response.actionIdentifier)
  );
  offerResume(events, { show, dismiss });

  return {
    inTurn,
    show,
    dismiss,
    forward,
    dismissRetrying: () => dismiss(RETRYING),

    post: popUp =>
      popUp.stopRetrying
        ? show(RETRYING, popUp, { categoryIdentifier: RETRYING })
        : show(`popUp${posted++ % POP_UPS_KEPT}`, popUp)
  };
};

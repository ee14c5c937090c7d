import {
  AndroidImportance,
  registerTaskAsync,
  setNotificationChannelAsync
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { BUTTONS, createTray, kindOfStatus } from '../notifications.js';
import { bestEffort, native, now } from '../support.js';

const CHANNEL = 'popUps';
const ACTION_TASK = 'notificationAction';

// The service also runs for a microphone check, and while a call hangs up.
const NO_CALL = { title: 'Fullquiet', text: 'Not connected' };

// Android drops updates that come faster than five a second, the last included.
const REPEAT_AFTER_MS = 1000;

const createChannel = () =>
  setNotificationChannelAsync(CHANNEL, {
    name: 'Messages and alerts',
    importance: AndroidImportance.HIGH,
    sound: null
  });

/** The status is the foreground service's own notification. */
export const createNotifications = events => {
  const tray = createTray(events, { channelId: CHANNEL });
  let status;
  let repeatAt = Infinity;

  const setStatus = ({ title, text }, buttons) => {
    const actions = buttons.map(({ action }) => action);
    const labels = buttons.map(({ label }) => label);
    bestEffort(native.setStatus(title, text, actions, labels));
  };

  const sendStatus = () => setStatus(status, BUTTONS[kindOfStatus(status)]);

  const clearStatus = () => {
    repeatAt = Infinity;
    setStatus(NO_CALL, []);
    tray.dismissRetrying();
  };

  events.on('tick', () => {
    if (now() < repeatAt) return;
    repeatAt = Infinity;
    sendStatus();
  });

  native.addListener('statusAction', ({ action }) => tray.forward(action));

  // In the background, a tap on a pop-up's button comes as a task too. The
  // only such button disconnects, which is safe to do twice.
  defineTask(ACTION_TASK, async ({ data }) =>
    tray.forward(data?.actionIdentifier)
  );
  tray.inTurn(createChannel);
  tray.inTurn(() => registerTaskAsync(ACTION_TASK));
  clearStatus();

  return {
    post: tray.post,
    clearStatus,

    showStatus(latest) {
      status = latest;
      repeatAt = now() + REPEAT_AFTER_MS;
      sendStatus();
    }
  };
};

import {
  addNotificationResponseReceivedListener,
  setNotificationHandler
} from 'expo-notifications';

import { createTray, kindOfStatus } from '../notifications.js';

const STATUS = 'status';

const LIST_ONLY = {
  shouldShowList: true,
  shouldShowBanner: false,
  shouldPlaySound: false,
  shouldSetBadge: false
};

/** The status is one quiet notification, replaced at each change. */
export const createNotifications = events => {
  const tray = createTray(events);
  let status = null;

  const sendStatus = () => {
    if (!status) return;
    tray.show(STATUS, status, {
      categoryIdentifier: kindOfStatus(status),
      interruptionLevel: 'passive'
    });
  };

  const clearStatus = () => {
    status = null;
    tray.dismiss(STATUS);
    tray.dismissRetrying();
  };

  setNotificationHandler({ handleNotification: async () => LIST_ONLY });

  // iOS removes a notification that is tapped, and the lock screen shows only
  // those that came after the phone was last in use.
  addNotificationResponseReceivedListener(sendStatus);
  events.on('foreground', sendStatus);

  // An app that was closed during a call left its status behind.
  clearStatus();

  return {
    post: tray.post,
    clearStatus,

    showStatus(latest) {
      status = latest;
      sendStatus();
    }
  };
};

import { expoModule } from './nativeModule.js';

const TASK_EVENT = 'TaskManager.executeTask';

/** The native side of expo-notifications and expo-task-manager. */
export const createNotificationModules = os => {
  const categories = new Map();
  const channels = new Set();
  const tasks = new Set();
  const responses = expoModule();
  const taskManager = expoModule({
    EVENT_NAME: TASK_EVENT,
    async notifyTaskFinishedAsync() {}
  });

  os.tray = new Map();

  os.tapInTray = (identifier, label) => {
    const content = os.tray.get(identifier);
    const button = content.buttons.find(each => each.buttonTitle === label);
    os.insist(!button.options.opensAppToForeground, 'A tap needs an unlock');
    if (os.platform === 'ios') os.tray.delete(identifier);
    const data = {
      actionIdentifier: button.identifier,
      notification: { request: { identifier, content } }
    };
    responses.emit('onDidReceiveNotificationResponse', data);
    if (os.inSight) return;
    for (const taskName of tasks) {
      taskManager.emit(TASK_EVENT, { data, executionInfo: { taskName } });
    }
  };

  const present = (identifier, content, trigger) => {
    const isRouted = os.platform === 'ios' || channels.has(trigger?.channelId);
    os.insist(isRouted, 'A notification has no channel');
    const buttons = categories.get(content.categoryIdentifier) ?? [];
    os.tray.set(identifier, { ...content, buttons });
  };

  const permission = granted => os.later(() => ({ granted }));

  return {
    ExpoTaskManager: taskManager,
    ExpoNotificationsEmitter: responses,
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: (...request) =>
        os.later(() => present(...request))
    },
    ExpoNotificationPresenter: {
      dismissNotificationAsync: async identifier => os.tray.delete(identifier)
    },
    ExpoNotificationCategoriesModule: {
      setNotificationCategoryAsync: (name, buttons) =>
        os.later(() => categories.set(name, buttons))
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: name => os.later(() => channels.add(name))
    },
    ExpoBackgroundNotificationTasksModule: {
      registerTaskAsync: async name => tasks.add(name)
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: () => permission(os.granted.has('notifications')),
      requestPermissionsAsync: () => permission(os.ask('notifications'))
    },
    NotificationsServerRegistrationModule: {
      getRegistrationInfoAsync: async () => null
    }
  };
};

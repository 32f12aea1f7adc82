import type { AppProcess } from '../device/app-process';
import { defineExpoModule } from './expo';

/** The library asks for these as it loads. The app calls none of them. */
const UNUSED = [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationPresenter',
  'ExpoNotificationsEmitter',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
];

/** expo-notifications, after NotificationPermissionsModule.kt and its iOS twin. */
export function installNotifications(app: AppProcess) {
  const { phone } = app;
  const define = (name: string, functions: object) => defineExpoModule(app, name, app.promised(functions));
  const channels = new Set<string>();

  function permission() {
    const granted = phone.granted.notifications;
    const isOpen = granted === undefined;
    const status = granted ? 'granted' : isOpen && phone.os === 'ios' ? 'undetermined' : 'denied';
    return { status, granted: Boolean(granted), canAskAgain: isOpen || granted };
  }

  for (const name of UNUSED) define(name, {});
  define('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: () => null });
  define('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: permission,
    requestPermissionsAsync: () => (phone.ask('notifications'), permission()),
  });
  define('ExpoNotificationChannelManager', { setNotificationChannelAsync: (id) => void channels.add(id) });
  define('ExpoNotificationScheduler', {
    scheduleNotificationAsync(id, { title, body }, trigger) {
      if (phone.os === 'android' && !channels.has(trigger?.channelId)) phone.faults.push('There is no such channel');
      if (phone.granted.notifications) phone.notifications.push({ title, body });
      return id;
    },
  });
}

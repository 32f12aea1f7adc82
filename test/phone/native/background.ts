import type { AppProcess } from '../device/app-process';
import { EMITTER } from './react-native';

/** What iOS grants a background task or a fetch, and Android a job. */
const GRANTED_MS = 30_000;
const FETCH_ID = 'react-native-background-fetch';

/** react-native-background-actions and react-native-background-fetch. */
export function installBackground(app: AppProcess) {
  const { phone, turboModules, keptAliveBy } = app;
  const isIos = phone.os === 'ios';
  let [lastTask, fetchTask, fetchEndsAt, leftAt] = [0, 0, Infinity, 0];
  let hasActivity = false;
  let serviceHasBegun = true;

  function startHeadlessTask(name: string, data: object) {
    const id = ++lastTask;
    app.headlessTasks.add(id);
    app.post(() => app.callable.AppRegistry().startHeadlessTask(id, name, data));
    return id;
  }

  function release(reason: string) {
    if (keptAliveBy.delete(reason)) phone.graceEndsAt = phone.now() + 1000;
  }

  turboModules.RNBackgroundActions = {
    ...EMITTER,
    ...app.promised({
      start({ taskName, taskIcon, foregroundServiceType }) {
        if (isIos) return void (keptAliveBy.add('task'), (leftAt = phone.now()));
        if (!phone.inFront && !keptAliveBy.has('recording'))
          throw new Error('ForegroundServiceStartNotAllowedException');
        if (taskIcon.name !== 'notification_icon') throw new Error('Task icon not found');
        if (String(foregroundServiceType) !== 'dataSync')
          phone.faults.push('The service has a type that is not declared');
        // RNBackgroundActionsTask.java stops without a word to JavaScript.
        if (phone.refusesServiceLate) return;
        keptAliveBy.add('task');
        serviceHasBegun = false;
        setTimeout(() => {
          serviceHasBegun = true;
          startHeadlessTask(taskName, {});
        }, 30);
      },
      stop() {
        if (!serviceHasBegun) phone.faults.push('ForegroundServiceDidNotStartInTimeException');
        release('task');
      },
    }),
  };

  function sendFetch(timeout: boolean) {
    const event = { taskId: FETCH_ID, timeout };
    if (hasActivity) app.emit('fetch', event);
    else fetchTask = startHeadlessTask('BackgroundFetch', event);
  }

  function schedule(config) {
    if (keptAliveBy.has('fetch')) phone.faults.push('The schedule was changed during a wake-up');
    phone.fetchSchedule = config;
  }

  turboModules.RNBackgroundFetch = {
    ...EMITTER,
    ...app.promised({ configure: schedule, stop: () => schedule(null) }),
    finish() {
      fetchEndsAt = Infinity;
      app.headlessTasks.delete(fetchTask);
      release('fetch');
    },
  };

  phone.follow(app, 'front', () => (hasActivity = true));
  phone.follow(app, 'back', () => (leftAt = phone.now()));
  phone.follow(app, 'fetch', () => {
    keptAliveBy.add('fetch');
    fetchEndsAt = phone.now() + GRANTED_MS;
    sendFetch(false);
  });
  phone.follow(app, 'tick', () => {
    if (phone.now() >= fetchEndsAt) {
      fetchEndsAt = Infinity;
      sendFetch(true);
    }
    if (isIos && !phone.inFront && keptAliveBy.has('task') && phone.now() >= leftAt + GRANTED_MS) {
      app.emit('expiration', {});
      release('task');
    }
  });
}

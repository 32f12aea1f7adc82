import type { AppProcess } from '../device/app-process';
import { BUILT_IN } from '../device/audio-hardware';
import type { AudioEvents } from './audio-events';

export interface AudioSession {
  category: string;
  observed: boolean;
}

const IOS_CONTROLS = ['play', 'pause', 'nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'];

/** After AudioAPIModule.kt, MediaSessionManager.kt, AudioSessionManager.mm and SystemNotificationManager.mm. */
export function createAudioSession(app: AppProcess, events: AudioEvents) {
  const { phone } = app;
  const { audio } = phone;
  const isIos = phone.os === 'ios';
  const session: AudioSession = { category: 'playback', observed: false };
  const controls = new Set(isIos ? IOS_CONTROLS : []);
  const types = new Map<string, 'recording' | 'playback'>();
  const permission = (granted?: boolean) => (granted ? 'Granted' : granted === false ? 'Denied' : 'Undetermined');
  const described = (device) => ({ id: device.id, name: device.name, category: device[phone.os] });

  phone.follow(app, 'call', () => {
    if (isIos && audio.inCall) audio.claimed = false;
    if (session.observed)
      events.dispatch('interruption', { type: audio.inCall ? 'began' : 'ended', shouldResume: !audio.inCall });
  });
  // On Android the library says nothing, and plays on through the loudspeaker.
  phone.follow(app, 'headset', (plugged) => {
    if (isIos) events.dispatch('routeChange', { reason: plugged ? 'NewDeviceAvailable' : 'OldDeviceUnavailable' });
  });
  phone.follow(app, 'mediaKey', (control: string) => {
    if (!audio.shown.playback || !controls.has(control)) return;
    // The system wakes the app for the key.
    phone.graceEndsAt = phone.now() + 5000;
    events.dispatch(`playbackNotification${control[0].toUpperCase()}${control.slice(1)}`);
  });
  phone.follow(app, 'playbackSwipedAway', () => events.dispatch('playbackNotificationDismissed'));
  app.onKill(() => {
    audio.claimed = false;
    for (const type of types.values()) delete audio.shown[type];
  });

  function showNotification(type, key, { control, enabled, ...options }) {
    if (isIos && type !== 'playback') return { success: false, error: 'Unknown notification type' };
    if (control) controls[enabled ? 'add' : 'delete'](control);
    // Android lets a service start only from the foreground, and the microphone's only with its permission.
    const mayStart = phone.inFront && (type === 'playback' || phone.granted.microphone);
    if (!isIos && !audio.shown[type] && mayStart) app.keptAliveBy.add(type);
    types.set(key, type);
    audio.shown[type] = { ...audio.shown[type], ...options };
    return { success: true };
  }

  function getDevicesInfo() {
    const inputs = isIos && session.category !== 'playAndRecord' ? [BUILT_IN] : audio.inputs;
    if (isIos) {
      const currentInputs = session.category === 'playAndRecord' ? [described(audio.input)] : [];
      return { availableInputs: inputs.map(described), currentInputs, availableOutputs: [], currentOutputs: [] };
    }
    const outputs = [{ id: '0', name: 'Speaker', category: 'Built-in Speaker' }, ...inputs.slice(1).map(described)];
    return { availableInputs: inputs.map(described), currentInputs: [], availableOutputs: outputs, currentOutputs: [] };
  }

  const module = {
    setAudioSessionOptions(category, _mode, options: string[]) {
      session.category = category;
      audio.throughEarpiece = isIos && category === 'playAndRecord' && !options.includes('defaultToSpeaker');
    },
    observeAudioInterruptions(_focus, enabled) {
      // Android's second request takes the focus from the first.
      if (!isIos && enabled && session.observed)
        events.dispatch('interruption', { type: 'began', shouldResume: false });
      session.observed = enabled;
      if (!isIos) audio.claimed = enabled;
    },
    ...app.promised({
      setAudioSessionActivity(active) {
        if (!isIos) return;
        if (audio.inCall) throw new Error('Session activation failed');
        audio.claimed = active;
      },
      checkRecordingPermissions: () => permission(phone.granted.microphone),
      requestRecordingPermissions: () => permission(phone.ask('microphone')),
      getDevicesInfo,
      setInputDevice(id) {
        if (!isIos) return;
        if (!getDevicesInfo().availableInputs.some((input) => input.id === id))
          throw new Error('Input device not found');
        audio.input = audio.inputs.find((input) => input.id === id)!;
      },
      showNotification,
      hideNotification(key) {
        delete audio.shown[types.get(key)!];
        if (app.keptAliveBy.delete(types.get(key)!)) phone.graceEndsAt = phone.now() + 5000;
        return { success: true };
      },
    }),
  };
  return { module, session };
}

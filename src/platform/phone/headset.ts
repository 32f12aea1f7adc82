import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

/**
 * Calls when the headset that may be playing is gone, so that a dictation does not go on through the loudspeaker.
 * iOS reports it. On Android the library does not, so the caller has the outputs checked as each buffer ends.
 */
export function watchHeadset(onGone: () => void) {
  let stopped = false;
  let outputs: string[] = [];

  const routes = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') onGone();
  });

  async function compareOutputs(): Promise<void> {
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    const before = outputs;
    outputs = availableOutputs.map(({ id }) => id);
    if (!stopped && before.some((id) => !outputs.includes(id))) onGone();
  }

  function check(): void {
    if (Platform.OS === 'android') compareOutputs().catch(() => {});
  }

  check();
  return {
    check,
    stop(): void {
      stopped = true;
      routes.remove();
    },
  };
}

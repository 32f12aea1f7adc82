import { Platform } from 'react-native';
import { AudioManager, type AudioDeviceInfo } from 'react-native-audio-api';
import type { Engine } from '@/core/engine';
import type { MicrophoneInput, MicrophoneInputs } from '@/core/ports/audio';

/** Android's types 11 and 22 are USB devices. Its Bluetooth microphones need a call that the library does not make. */
const ANDROID_PLUGGED_IN = ['Wired Headset', 'Other (11)', 'Other (22)'];

const BUFFERS_BETWEEN_LOOKS = 8;

let preferredId: string | null = null;
let hasChosen = false;

const inputOf = ({ id, name, category }: AudioDeviceInfo): MicrophoneInput => ({
  id,
  name: /built-?in/i.test(category) ? null : name,
});

/** Android does not say which one is in use, but always prefers one that is plugged in. */
export async function listInputs(): Promise<MicrophoneInputs> {
  const { availableInputs, currentInputs } = await AudioManager.getDevicesInfo();
  if (Platform.OS === 'ios') {
    return { current: currentInputs.map(inputOf)[0] ?? null, choices: availableInputs.map(inputOf) };
  }
  const pluggedIn = availableInputs.find(({ category }) => ANDROID_PLUGGED_IN.includes(category));
  return { current: pluggedIn ? inputOf(pluggedIn) : { id: '', name: null }, choices: [] };
}

/**
 * Android reports no change of microphone, so the caller calls the result as each buffer arrives. `onChange` comes at
 * two looks in a row, because the list of devices can change before the stream does.
 */
export function watchPluggedInput(onChange: () => void): () => void {
  let buffers = 0;
  let lastTwo: (string | undefined)[] = [];

  async function look(): Promise<void> {
    const id = (await listInputs()).current?.id;
    if (lastTwo.some((earlier) => earlier !== id)) onChange();
    lastTwo = [...lastTwo, id].slice(-2);
  }

  return () => {
    if (Platform.OS === 'android' && buffers++ % BUFFERS_BETWEEN_LOOKS === 0) look().catch(() => {});
  };
}

/** Only a session that can record lists its inputs. The library cannot take a choice back, so it makes the system's. */
export async function selectPreferredInput(): Promise<void> {
  if (preferredId === null && !hasChosen) return;
  const { choices, current } = await listInputs();
  const systemChoice = choices.filter(({ name }) => name !== null).pop() ?? choices[0];
  const wanted = choices.find(({ id }) => id === preferredId) ?? systemChoice;
  if (!wanted || wanted.id === current?.id) return;
  hasChosen = true;
  await AudioManager.setInputDevice(wanted.id);
}

/** A microphone that is not there must not stand in the way of a recording, so failures are let go. */
export function followInputSetting({ settings }: Engine): void {
  preferredId = settings.values.microphoneId;
  settings.state.subscribe(({ microphoneId }) => {
    if (microphoneId === preferredId) return;
    preferredId = microphoneId;
    selectPreferredInput().catch(() => {});
  });
}

import { putSetting, storedSettings, validSettings, type SettingValues } from '../library/settings';
import type { Store } from '../store/store';

/** These belong to one device: a lock could shut the user out of one without a passcode. */
const DEVICE_SETTINGS: (keyof SettingValues)[] = ['appLock', 'microphoneId'];

const without = (values: Partial<SettingValues>, keys: readonly string[]): Partial<SettingValues> =>
  Object.fromEntries(Object.entries(values).filter(([key]) => !keys.includes(key)));

export const portableSettings = async (store: Store) => without(await storedSettings(store), DEVICE_SETTINGS);

/** The backup's settings that the user has not set here. */
export async function settingsToAdd(store: Store, backedUp: Record<string, unknown>) {
  const values = without(validSettings(backedUp), [...DEVICE_SETTINGS, ...Object.keys(await storedSettings(store))]);
  return { values, statements: Object.entries(values).map(putSetting) };
}

import { putSetting, settingsSchema, type SettingValues } from '../library/settings';
import type { Store } from '../store/store';

type Stored = Record<string, unknown>;

/** These belong to one device: a lock could shut the user out of one without a passcode. */
const DEVICE_SETTINGS: readonly string[] = ['appLock'] satisfies (keyof SettingValues)[];

const storedSettings = (store: Store) =>
  store.readJson<Stored>('SELECT json_group_object(key, json(value)) FROM settings');

/** Only what the user has set, so that a restore never turns a default into a choice. */
export async function portableSettings(store: Store): Promise<Stored> {
  return Object.fromEntries(
    Object.entries(await storedSettings(store)).filter(([key]) => !DEVICE_SETTINGS.includes(key)),
  );
}

/** The backup's settings that the user has not set here. One that this app does not know is passed over. */
export async function settingsToAdd(store: Store, backedUp: Stored) {
  const here = await storedSettings(store);
  const entries = Object.entries(settingsSchema.shape).flatMap(([key, schema]) => {
    const { data } = schema.safeParse(backedUp[key]);
    return data === undefined || key in here || DEVICE_SETTINGS.includes(key) ? [] : [[key, data] as const];
  });
  return { values: Object.fromEntries(entries) as Partial<SettingValues>, statements: entries.map(putSetting) };
}

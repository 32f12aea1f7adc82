import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { checked } from '../checked';
import type { Statement } from '../ports/database';
import type { Store } from '../store/store';
import { detailsSchema, type JobDetails } from './details';

export const SETTING_RANGES = {
  thresholdDb: { min: -60, max: -10 },
  autoPauseDelaySec: { min: 1, max: 10 },
  autoBackspaceSec: { min: 0, max: 5 },
  playbackSpeed: { min: 0.5, max: 2 },
} as const;

export const MODES = ['insert', 'overwrite'] as const;
export const QUALITIES = ['low', 'standard', 'high', 'wav'] as const;

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

const settingsSchema = z.strictObject({
  quality: z.enum(QUALITIES),
  /** Null leaves the choice to the system. */
  microphoneId: z.string().nullable(),
  noiseReduction: z.boolean(),
  voiceActivation: z.boolean(),
  thresholdDb: within(SETTING_RANGES.thresholdDb),
  autoPause: z.boolean(),
  autoPauseDelaySec: within(SETTING_RANGES.autoPauseDelaySec),
  defaultMode: z.enum(MODES),
  language: z.enum(['system', 'de', 'en']),
  playbackSpeed: within(SETTING_RANGES.playbackSpeed),
  autoBackspaceSec: within(SETTING_RANGES.autoBackspaceSec),
  holdToTalk: z.boolean(),
  appLock: z.boolean(),
  /** How long the app may be left before it asks again. */
  lockAfter: z.enum(['atOnce', 'minute', 'quarterHour']),
  /** What a new dictation starts with. */
  defaultDetails: detailsSchema,
  /** The keys that the user has reassigned, by action. */
  shortcuts: z.record(z.string(), z.string()),
});

export type SettingValues = z.infer<typeof settingsSchema>;
export type Quality = SettingValues['quality'];
export type Mode = SettingValues['defaultMode'];

const DEFAULTS: SettingValues = {
  quality: 'standard',
  microphoneId: null,
  noiseReduction: true,
  voiceActivation: false,
  thresholdDb: -40,
  autoPause: false,
  autoPauseDelaySec: 3,
  defaultMode: 'insert',
  language: 'system',
  playbackSpeed: 1,
  autoBackspaceSec: 0,
  holdToTalk: false,
  appLock: false,
  lockAfter: 'atOnce',
  defaultDetails: {},
  shortcuts: {},
};

export function putSetting([key, value]: readonly [string, unknown]): Statement {
  return ['INSERT OR REPLACE INTO settings VALUES (?, ?)', key, JSON.stringify(value)];
}

/** Leaves out a value that is damaged, or that this version of the app does not know. */
export function validSettings(stored: Record<string, unknown>): Partial<SettingValues> {
  const entries = Object.entries(settingsSchema.shape).map(([key, schema]) => [
    key,
    key in stored ? schema.safeParse(stored[key]).data : undefined,
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Only what the user has set. */
export async function storedSettings(store: Store): Promise<Partial<SettingValues>> {
  return validSettings(await store.readJson('SELECT json_group_object(key, json(value)) FROM settings'));
}

export class Settings {
  private readonly turn = pLimit(1);

  private constructor(
    private readonly store: Store,
    readonly state: StoreApi<SettingValues>,
  ) {}

  static async load(store: Store): Promise<Settings> {
    const stored = await storedSettings(store);
    return new Settings(
      store,
      createStore(() => ({ ...DEFAULTS, ...stored })),
    );
  }

  get values(): SettingValues {
    return this.state.getState();
  }

  /** Changes the given fields and keeps the others, also those that are still being saved. */
  setDefaultDetails(changes: JobDetails): Promise<void> {
    return this.turn(() => this.update({ defaultDetails: { ...this.values.defaultDetails, ...changes } }));
  }

  async update(changes: Partial<SettingValues>): Promise<void> {
    const values = checked(settingsSchema.partial(), changes);
    const entries = Object.entries(values).filter(([, value]) => value !== undefined);
    await this.store.commit(entries.map(putSetting));
    this.state.setState(Object.fromEntries(entries));
  }
}

import { z } from 'zod';
import { EXPORT_FORMATS } from '../../export/formats';
import { NAME_LIMIT } from '../../library/names';
import type { Platform } from '../../ports/platform';
import { kindOf, TARGET_TYPES } from '../kinds';
import { pattern, required } from '../kinds/rules';
import {
  JOB_SHEETS,
  type PortablePreset,
  type PresetConfig,
  type PresetDraft,
  type Problem,
  type Problems,
} from './preset';

export const DEFAULT_PATTERN = '{name}';

const optionRules = z.object({
  name: required(NAME_LIMIT).transform((name) => name.replace(/\s+/g, ' ')),
  targetType: z.enum(TARGET_TYPES),
  format: z.enum(EXPORT_FORMATS),
  filenamePattern: pattern.transform((typed) => typed || DEFAULT_PATTERN),
  jobSheet: z.enum(JOB_SHEETS),
  isDefault: z.boolean(),
});

/** A target's fields in their clean form, for input that does not come from the editor. */
export const configShape = z
  .strictObject({
    recipients: z.array(z.string()),
    subject: z.string(),
    url: z.string(),
    host: z.string(),
    port: z.number(),
    username: z.string(),
    bucket: z.string(),
    folder: z.string(),
    clientId: z.string(),
  })
  .partial() satisfies z.ZodType<PresetConfig>;

export const portablePresetShape = optionRules.extend({
  id: z.string().min(1).max(100),
  config: configShape,
  hostKey: z.string().max(200).nullable(),
}) satisfies z.ZodType<PortablePreset>;

/** `options` and `config` are each there unless one of their own fields has a problem. */
export function checkDraft(draft: PresetDraft, platform: Platform) {
  const options = optionRules.safeParse(draft);
  const config = kindOf(draft).rules(platform).safeParse(draft);
  const problems: Problems = {};
  for (const { path, message } of [...(options.error?.issues ?? []), ...(config.error?.issues ?? [])]) {
    problems[path[0] as keyof PresetDraft] ??= message as Problem;
  }
  return { options: options.data, config: config.data, problems };
}

import { z } from 'zod';
import { TARGET_TYPES } from '../delivery/kinds';
import { configShape } from '../delivery/presets/check-draft';
import { JOB_SHEETS } from '../delivery/presets/preset';
import type { Slice } from '../editing/timeline';
import { EXPORT_FORMATS } from '../export/formats';

// SQLite keeps no checksums, so a cell can rot unnoticed. Loading and the rescue ask these about each cell of JSON.
// They are plain code where they run for every row at launch.

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;
const isText = (value: unknown): boolean => typeof value === 'string';

export const isTagList = (value: unknown): boolean => Array.isArray(value) && value.every(isText);

export const isDetails = (value: unknown): boolean => isObject(value) && Object.values(value).every(isText);

export function liesInTakes(slices: unknown, takes: ReadonlyMap<string, { frames: number }>): boolean {
  const fits = ({ takeId, offset, frames }: Slice) =>
    Number.isInteger(offset) &&
    Number.isInteger(frames) &&
    offset >= 0 &&
    frames > 0 &&
    offset + frames <= (takes.get(takeId)?.frames ?? 0);
  return Array.isArray(slices) && slices.every((slice) => isObject(slice) && fits(slice as Slice));
}

const presetShape = z.object({
  id: z.string(),
  name: z.string(),
  targetType: z.enum(TARGET_TYPES),
  config: configShape,
  secretNames: z.array(z.string()),
});

export const isPreset = (value: unknown): boolean => presetShape.safeParse(value).success;

const jobShape = z.object({
  id: z.string(),
  dictationId: z.string(),
  presetId: z.string(),
  targetType: z.enum(TARGET_TYPES),
  format: z.enum(EXPORT_FORMATS),
  jobSheet: z.enum(JOB_SHEETS),
  fileName: z.string(),
  status: z.enum(['pending', 'done', 'failed', 'cancelled']),
  facts: z.object({ name: z.string(), tags: z.custom(isTagList), details: z.custom(isDetails) }),
  checkpoints: z.custom(isObject),
});

export const isJob = (value: unknown): boolean => jobShape.safeParse(value).success;

/** Undefined if it is not JSON. */
export function parsedCell(cell: unknown): unknown {
  try {
    return JSON.parse(cell as string);
  } catch {
    return undefined;
  }
}

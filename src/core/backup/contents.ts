import { z } from 'zod';
import { MARK_NOTE_LIMIT } from '../editing/marks';
import { detailsSchema } from '../library/details';
import { NAME_LIMIT, TAG_LIMIT } from '../library/names';
import { MAX_DICTATION_FRAMES } from '../takes/take';

// What a backup holds besides audio. docs/backup.md describes it.

/** Goes up when an older app would lose or misread something. */
export const BACKUP_FORMAT = 1;

export const MANIFEST_NAME = 'dictation-backup.json';
export const volumeName = (index: number, kind: 'json' | 'index'): string => `library/${index + 1}.${kind}`;

const LAST_MOMENT_OF_9999 = 253_402_300_799_999;

/** Ids become parts of file names, so they hold no dot and no slash. */
const id = z.string().regex(/^[a-z\d-]{1,80}$/);
const time = z.int().min(0).max(LAST_MOMENT_OF_9999);
const count = z
  .int()
  .min(0)
  .max(2 ** 31);
/** Limits count characters, and a character may be two units long. */
const label = (limit: number) =>
  z
    .string()
    .min(1)
    .max(2 * limit);

export const formatSchema = z.object({ format: z.int().min(1) });

export const manifestSchema = formatSchema.extend({
  createdAt: time,
  volumes: count,
  tags: z.array(z.object({ id, label: label(TAG_LIMIT) })),
  settings: z.record(z.string(), z.unknown()),
  presets: z.array(z.unknown()).max(1000),
});

const takeSchema = z.object({
  id,
  path: z.string().max(220),
  frames: count.min(1).max(MAX_DICTATION_FRAMES + 1),
  sizeBytes: z.int().min(0),
  hasPeaks: z.boolean(),
});

/** Some dictations with all that they refer to, so that neither side ever holds the whole library's history. */
export const volumeSchema = z.object({
  dictations: z.array(
    z.object({
      id,
      name: label(NAME_LIMIT),
      createdAt: time,
      updatedAt: time,
      deletedAt: time.nullable(),
      version: count.nullable(),
      redoTip: count.nullable(),
      nextVersion: count,
      tagIds: z.array(id),
      details: detailsSchema,
      deliveryStatus: z.enum(['none', 'queued', 'sent', 'handed-over', 'saved-locally', 'failed']),
      sentVersion: count.nullable(),
    }),
  ),
  versions: z.array(
    z.object({
      dictationId: id,
      number: count,
      parent: count.nullable(),
      restoredFrom: count.nullable(),
      cause: z.enum(['record', 'insert', 'overwrite', 'delete', 'restore', 'import']),
      createdAt: time,
      at: count,
      removed: count,
      added: z.array(z.object({ takeId: id, offset: count, frames: count.min(1) })),
    }),
  ),
  marks: z.array(z.object({ dictationId: id, id, takeId: id, frame: count, note: z.string().max(MARK_NOTE_LIMIT) })),
  takes: z.array(takeSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type Volume = z.infer<typeof volumeSchema>;

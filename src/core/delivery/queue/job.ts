import type { ExportFormat } from '../../export/formats';
import type { Failure } from '../connection';
import { kindOf, type TargetType } from '../kinds';
import { fileNameFor, type Facts } from '../pattern';
import type { JobSheet, Preset } from '../presets/preset';
import type { Receipt } from '../target';

/** `rendering` and `uploading` are never stored, so after a crash such a job is pending. */
export type JobStatus = 'pending' | 'rendering' | 'uploading' | 'done' | 'failed' | 'cancelled';

export type Outcome = 'sent' | 'handed-over' | 'saved-locally';

export interface Job extends Plan {
  id: string;
  dictationId: string;
  /** The version that was current at the tap. */
  version: number;
  /** The dictation as it was at the tap. It may have been renamed or deleted since. */
  facts: Facts;
  /** Tells whether a later tap has other marks to send. */
  marksDigest?: number;
  presetId: string;
  status: JobStatus;
  createdAt: number;
  finishedAt: number | null;
  /** The failed attempts that count towards `MAX_ATTEMPTS`. */
  attempts: number;
  /** Null while the job waits only for its turn or for the network. */
  nextAttemptAt: number | null;
  /** Until when the server asked to be left alone. */
  busyUntil: number | null;
  lastError: Failure | null;
  outcome: Outcome | null;
  /** The dictation's last delivery that went through, which shows again if this one is cancelled. */
  earlierOutcome: Outcome | null;
  /** The version is gone from the library, so the rendered file is the only copy. */
  isOnlyCopy: boolean;
  /** Of the rendered audio. A checkpoint holds only for the bytes that it was made with. */
  rendered: { size: number; md5: string } | null;
  /** Of a cancelled job: its half files have been looked for on the server. */
  isTidied?: boolean;
}

/** An upload that starts afresh gets a new id, so that it does not meet its own half file on the server. */
export interface Checkpoint {
  uploadId: string;
  saved: string;
}

/** What follows from the preset, and how far the delivery has come there. */
interface Plan {
  presetName: string;
  targetType: TargetType;
  /** False for mail, iCloud Drive and a bucket on this device. */
  needsNetwork: boolean;
  /** The preset's fields that decide which file goes where. When they change, the job starts afresh. */
  route: string;
  format: ExportFormat;
  fileName: string;
  jobSheet: JobSheet;
  checkpoints: { audio?: Checkpoint; sheet?: Checkpoint };
  /** For the audio. Its `remoteName` is the name after any collision. */
  receipt: Receipt | null;
}

export const isRunning = ({ status }: Job): boolean => status === 'rendering' || status === 'uploading';

/** Pending or running. */
export const isActive = (job: Job): boolean => job.status === 'pending' || isRunning(job);

export const isFinished = ({ status }: Job): boolean => status === 'done' || status === 'cancelled';

export const needsTidying = ({ status, isTidied, checkpoints }: Job): boolean =>
  status === 'cancelled' && !isTidied && !!(checkpoints.audio ?? checkpoints.sheet);

export const isUrgent = ({ facts }: Job): boolean => facts.details.priority === 'urgent';

/** A cancelled job gives up its file. */
export const canRetry = (job: Job): boolean =>
  job.status === 'failed' || job.status === 'pending' || (job.status === 'cancelled' && !job.isOnlyCopy);

export function planFor(preset: Preset, facts: Facts, earlier?: Job): Plan {
  const { name: presetName, targetType, config, filenamePattern } = preset;
  const { format, jobSheet } = earlier?.isOnlyCopy ? earlier : preset;
  const route = JSON.stringify([targetType, config, format, filenamePattern]);
  const needsNetwork = !kindOf(preset).isLocal?.(config);
  const fresh = { fileName: fileNameFor(filenamePattern, facts, format), checkpoints: {}, receipt: null };
  const { fileName, checkpoints, receipt } = earlier?.route === route ? earlier : fresh;
  return { presetName, targetType, needsNetwork, route, format, jobSheet, fileName, checkpoints, receipt };
}

import { createStore } from 'zustand/vanilla';
import type { Parts } from '../../parts';
import type { NamedFile } from '../../ports/shell';
import { failureOf, withConnection, withOutgoingFile, type Connection } from '../connection';
import { DeliveryError } from '../delivery-error';
import { kindOf } from '../kinds';
import type { UploadKind } from '../kinds/kind';
import type { Preset, PresetConfig } from '../presets/preset';
import type { Presets } from '../presets/presets';
import { serverOf } from '../presets/vault';
import type { Receipt } from '../target';
import { planFor, type Checkpoint, type Job, type Outcome } from './job';
import type { JobList } from './job-list';
import { audioOf, filesOf, sheetOf, type Outbox } from './outbox';
import { isOutOfReach, stopsThePreset } from './retry-rules';

/** Makes one attempt at one job. */
export class Courier {
  /** By running job, from 0 to 1 within `rendering` and again within `uploading`. */
  readonly progress = createStore<Readonly<Record<string, number>>>(() => ({}));
  private uploads = 0;

  constructor(
    private readonly parts: Parts,
    private readonly presets: Presets,
    private readonly jobs: JobList,
    private readonly outbox: Outbox,
  ) {}

  async deliver(id: string, signal: AbortSignal): Promise<Outcome | 'cancelled'> {
    const { presetId } = this.jobs.get(id);
    const preset = this.presets.find(presetId);
    if (!preset) throw new DeliveryError('preset-removed', 'The preset has been deleted');
    try {
      this.enter(id, 'rendering');
      await this.jobs.update(id, (job) => {
        const plan = planFor(preset, job.facts, job);
        const isNew = (['route', 'jobSheet', 'presetName'] as const).some((field) => plan[field] !== job[field]);
        return isNew && plan;
      });
      const onProgress = (fraction: number) => this.report(id, fraction);
      return await this.outbox.with(id, { signal, onProgress }, async (job) => {
        if (signal.aborted) return 'cancelled';
        this.enter(id, 'uploading');
        const kind = kindOf(preset);
        if ('handOver' in kind) {
          return kind.handOver(preset.config, { files: filesOf(job), facts: job.facts }, this.parts.platform);
        }
        await this.awake(() => this.upload(job, kind, preset, signal));
        return kind.staysHere?.(preset.config) ? 'saved-locally' : 'sent';
      });
    } finally {
      this.progress.setState((all) => Object.fromEntries(Object.entries(all).filter(([key]) => key !== id)), true);
    }
  }

  /** Removes a cancelled job's half file from the server. Rejects if that is worth another try. */
  async tidyUp(job: Job, signal: AbortSignal): Promise<void> {
    const part = job.receipt ? 'sheet' : 'audio';
    const wasThere = await this.abandon(job, job.checkpoints[part], signal).catch((error: unknown) => {
      if (signal.aborted || isOutOfReach(failureOf(error))) throw error;
    });
    // With no half file the whole one may have arrived, and a retry needs the checkpoint to tell.
    const checkpoints = wasThere ? { ...job.checkpoints, [part]: undefined } : job.checkpoints;
    await this.jobs.update(job.id, ({ status }) => ({ checkpoints, isTidied: status === 'cancelled' }));
  }

  private async abandon(job: Job, left: Checkpoint | undefined, signal: AbortSignal): Promise<boolean | undefined> {
    const preset = this.presets.find(job.presetId);
    if (!left || !preset || stopsThePreset(job.lastError)) return false;
    const kind = kindOf(preset);
    if ('handOver' in kind || planFor(preset, job.facts, job).route !== job.route) return false;
    const place = { kind, config: preset.config, access: await this.presets.accessTo(preset) };
    return withConnection(place, signal, async ({ target, signal }) =>
      target.abandon?.({ id: left.uploadId, checkpoint: left.saved, signal }),
    );
  }

  private async upload(job: Job, kind: UploadKind<PresetConfig>, preset: Preset, signal: AbortSignal): Promise<void> {
    // The secrets of `preset` are gone if it was saved with new ones during the rendering.
    const now = this.presets.find(preset.id);
    const access = await this.presets.accessTo(now && serverOf(now) === serverOf(preset) ? now : preset);
    await withConnection({ kind, config: preset.config, access }, signal, async (connection) => {
      if (!job.receipt) {
        const receipt = await this.uploadFile(job, 'audio', audioOf(job), connection);
        await this.jobs.update(job.id, () => ({ receipt }));
      }
      const sheet = sheetOf(this.jobs.get(job.id));
      if (sheet) await this.uploadFile(job, 'sheet', sheet, connection);
    });
  }

  private uploadFile(job: Job, part: 'audio' | 'sheet', named: NamedFile, connection: Connection): Promise<Receipt> {
    const { id } = job;
    const { uploadId = this.parts.platform.newId(), saved = null } = job.checkpoints[part] ?? {};
    return withOutgoingFile(this.parts.platform.files, named, (file) =>
      connection.target.upload({
        id: uploadId,
        name: named.name,
        hasSheet: part === 'audio' && job.jobSheet !== 'none',
        file,
        checkpoint: saved,
        saveCheckpoint: (next) =>
          this.jobs.update(id, ({ checkpoints }) => ({
            checkpoints: { ...checkpoints, [part]: { uploadId, saved: next } },
          })),
        onProgress: (sentBytes) => {
          connection.alive();
          if (part === 'audio') this.report(id, sentBytes / file.size);
        },
        signal: connection.signal,
      }),
    );
  }

  private async awake(work: () => Promise<void>): Promise<void> {
    this.parts.awake.hold('uploading', ++this.uploads > 0);
    try {
      await work();
    } finally {
      this.parts.awake.hold('uploading', --this.uploads > 0);
    }
  }

  private enter(id: string, phase: 'rendering' | 'uploading'): void {
    this.report(id, 0);
    this.jobs.setPhase(id, phase);
  }

  /** In whole percent, so that a fast link does not keep the screen busy. */
  private report(id: string, fraction: number): void {
    const shown = Math.floor(fraction * 100) / 100;
    if (shown !== this.progress.getState()[id]) this.progress.setState({ [id]: shown });
  }
}

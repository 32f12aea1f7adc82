import { DeliveryError } from '@/core/delivery/delivery-error';
import { type AbandonedUpload, numberedName, type Receipt, sheetName } from '@/core/delivery/target';
import { allowed, isRefusal, type PlainUpload, type RemoteFolder } from './remote-folder';

/** Each is stored before the step that it announces, so that the next attempt knows what may have happened. */
interface Checkpoint {
  /** `direct` writes under the final name, for folders that forbid temporary names or renaming. */
  step: 'staging' | 'renaming' | 'direct' | 'delivered';
  /** Counts temporary names. A fresh start takes the next, since a dead connection may still hold the last. */
  part: number;
  /** The file being written has no holes before this offset. Null until the server has opened it. */
  solid: number | null;
  /** The final name, from `renaming` on. */
  name: string;
  /** Whether the server was seen to tell a file's size. Only then can a free name be found. */
  showsSizes: boolean;
}

const START: Checkpoint = { step: 'staging', part: 0, solid: null, name: '', showsSizes: false };
const MAX_COLLISIONS = 1000;

const stateOf = ({ checkpoint }: AbandonedUpload): Checkpoint => (checkpoint ? JSON.parse(checkpoint) : START);
const partNameOf = ({ id }: AbandonedUpload, { part }: Checkpoint): string => `${id}-${part}.part`;

/** Uploads under a temporary name, checks the size and renames, going on from wherever the last attempt stopped. */
export async function deliver(folder: RemoteFolder, upload: PlainUpload): Promise<Receipt> {
  if (/[/\\\p{Cc}]/u.test(upload.name)) throw new DeliveryError('name-refused', 'The name is not a plain file name');
  return new Delivery(folder, upload).run();
}

/** A file under its final name stays, because by now that name may be another dictation's. */
export function abandon(folder: RemoteFolder, upload: AbandonedUpload): Promise<boolean> {
  return allowed(folder.remove(partNameOf(upload, stateOf(upload))));
}

class Delivery {
  private state: Checkpoint;
  private sent = 0;

  constructor(
    private readonly folder: RemoteFolder,
    private readonly upload: PlainUpload,
  ) {
    this.state = stateOf(upload);
  }

  async run(): Promise<Receipt> {
    const { size } = this.upload.file;
    this.report(0);
    if (!(await this.wasDelivered())) {
      if (this.state.step !== 'direct') await this.sendAndRename();
      if (this.state.step === 'direct') await this.sendDirectly();
      await this.save({ step: 'delivered' });
    }
    this.report(size);
    return { remoteName: this.state.name, size };
  }

  private get partName(): string {
    return partNameOf(this.upload, this.state);
  }

  private async wasDelivered(): Promise<boolean> {
    const { step, name } = this.state;
    if (step !== 'renaming') return step === 'delivered';
    if ((await this.folder.sizeOf(this.partName)) !== null) return false;
    return (await this.folder.sizeOf(name)) === this.upload.file.size;
  }

  /** Leaves the step at `direct` if the folder does not allow this. */
  private async sendAndRename(): Promise<void> {
    if ((await this.stage()) && (await this.rename())) return;
    await allowed(this.folder.remove(this.partName));
    await this.save({ step: 'direct', solid: null, name: await this.freeName() });
  }

  private async stage(): Promise<boolean> {
    const { part, solid } = this.state;
    if (solid !== null) {
      // Should the server never open the file again, the next attempt starts afresh.
      if (solid < this.upload.file.size) await this.save({ step: 'staging', solid: null });
      if (await this.resume(this.partName, solid)) return true;
    }
    if (part > 0) await allowed(this.folder.remove(this.partName));
    await this.save({ step: 'staging', part: part + 1, solid: null });
    return allowed(this.write(this.partName, null));
  }

  private async rename(): Promise<boolean> {
    const showsSizes = await this.verify(this.partName);
    this.state = { ...this.state, showsSizes };
    for (;;) {
      await this.save({ step: 'renaming', name: await this.freeName() });
      if (await allowed(this.folder.rename(this.partName, this.state.name))) return true;
      const takenMeanwhile = showsSizes && (await this.folder.sizeOf(this.state.name)) !== null;
      if (!takenMeanwhile) return false;
    }
  }

  private async sendDirectly(): Promise<void> {
    const { name, solid, showsSizes, part } = this.state;
    // An empty file is what is left of an open whose answer was lost.
    const isOurs = !showsSizes || solid !== null || (await this.folder.sizeOf(name)) === 0;
    if (!isOurs || !(await this.resume(name, solid ?? 0))) {
      if (isOurs) await allowed(this.folder.remove(name));
      await this.save({ solid: null, part: part + 1, name: await this.freeName(part) });
      await this.write(this.state.name, null).catch(async (error: unknown) => {
        // The folder takes nothing at all. Once that is mended, it may well take a temporary name.
        if (isRefusal(error)) await this.save({ step: 'staging', solid: null });
        throw error;
      });
    }
    await this.verify(this.state.name);
  }

  /** Where the server hides what it holds, only a name with the upload's id is sure to replace nothing. */
  private async freeName(restarts = 0): Promise<string> {
    const { id, name, hasSheet } = this.upload;
    const isFree = async (candidate: string) => (await this.folder.sizeOf(candidate)) === null;
    if (!this.state.showsSizes) return numberedName(name.replace(/(\.[^.]*)?$/, `-${id.slice(-8)}$1`), restarts);
    for (let collisions = 0; collisions < MAX_COLLISIONS; collisions++) {
      const candidate = numberedName(name, collisions);
      if ((await isFree(candidate)) && (!hasSheet || (await isFree(sheetName(candidate))))) return candidate;
      this.report(0);
    }
    throw new DeliveryError('name-refused', `The folder already holds ${MAX_COLLISIONS} files of this name`);
  }

  /** False if the server will not write to a file that is there. */
  private async resume(name: string, solid: number): Promise<boolean> {
    const offset = Math.min(solid, (await this.folder.sizeOf(name)) ?? 0);
    return (offset > 0 && offset === this.upload.file.size) || allowed(this.write(name, offset));
  }

  private async write(name: string, resumeAt: number | null): Promise<void> {
    try {
      await this.folder.write(name, {
        file: this.upload.file,
        resumeAt,
        onSolid: (solid) => this.save({ solid }),
        onProgress: (sent) => this.report(sent),
      });
    } catch (error) {
      const isFull = error instanceof DeliveryError && (error.code === 'target-full' || error.code === 'too-large');
      if (isFull && this.state.solid !== null) await this.discard(name);
      throw error;
    }
  }

  /** False if the server does not tell the size, which leaves only its word that the transfer succeeded. */
  private async verify(name: string): Promise<boolean> {
    const size = await this.folder.sizeOf(name);
    if (size === null || size === this.upload.file.size) return size !== null;
    await this.discard(name);
    throw new DeliveryError('verification-failed', `The server stored ${size} of ${this.upload.file.size} bytes`);
  }

  private async discard(name: string): Promise<void> {
    await this.save({ solid: 0 });
    if (await allowed(this.folder.remove(name))) await this.save({ solid: null });
  }

  private async save(changes: Partial<Checkpoint>): Promise<void> {
    this.state = { ...this.state, ...changes };
    await this.upload.saveCheckpoint(JSON.stringify(this.state));
  }

  private report(sent: number): void {
    this.sent = Math.max(this.sent, sent);
    this.upload.onProgress(this.sent);
  }
}

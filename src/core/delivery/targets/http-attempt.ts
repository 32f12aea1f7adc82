import { z } from 'zod';
import { AppError } from '../../errors';
import type { Http } from '../../ports/http';
import { DeliveryError } from '../delivery-error';
import { numberedName, sheetName, type OutgoingFile, type Receipt, type Upload } from '../target';

/** A folder that can tell what it holds, and can make a whole file without replacing another. */
export interface RemoteFolder<Entry> {
  find(name: string): Promise<Entry | null>;
  /** Whether an entry under the name that an earlier attempt claimed is that attempt's work. */
  isOurs(entry: Entry): Promise<boolean>;
  /** Resolves once the file is checked, or with null if the name is taken. */
  create(name: string): Promise<Entry | null>;
  receipt(entry: Entry, name: string): Receipt;
}

const checkpointShape = z.object({
  /** The collision count of the name that was free when an attempt set out to take it. */
  claimed: z.number().optional(),
  note: z.string().optional(),
});

/** So many free names that turn out to be taken mean that the server refuses for another reason. */
const MAX_LOST_RACES = 8;

/** One try at an upload, which knows how far the tries before it came. */
export class Attempt {
  readonly id: string;
  readonly file: OutgoingFile;
  private checkpoint: z.infer<typeof checkpointShape>;
  private sent = 0;

  constructor(private readonly upload: Upload) {
    this.id = upload.id;
    this.file = upload.file;
    this.checkpoint = parseCheckpoint(upload.checkpoint);
  }

  /** What the target left for its next attempt. */
  get note(): string | undefined {
    return this.checkpoint.note;
  }

  saveNote(note: string): Promise<void> {
    return this.save({ note });
  }

  /** Never goes back, although a request may be sent twice. */
  readonly progress = (sent = 0): void => {
    this.sent = Math.max(this.sent, sent);
    this.upload.onProgress(this.sent);
  };

  /** Ties each request to the upload's cancel signal, and counts each answer as a sign of life. */
  watch(send: Http['send']): Http['send'] {
    return async (request) => {
      const response = await send({ ...request, signal: this.upload.signal });
      this.progress();
      return response;
    };
  }

  /** Takes the first free name, and notes it beforehand, so that a lost answer leads to no second file. */
  async deliverTo<Entry>(folder: RemoteFolder<Entry>): Promise<Receipt> {
    const claimedEarlier = this.checkpoint.claimed;
    for (let collisions = claimedEarlier ?? 0, lostRaces = 0; lostRaces < MAX_LOST_RACES; collisions++) {
      const name = numberedName(this.upload.name, collisions);
      const mayBeOurs = collisions === claimedEarlier;
      let entry = await folder.find(name);
      if (!entry) {
        if (this.upload.signal.aborted) throw new AppError('cancelled');
        if (!mayBeOurs && this.upload.hasSheet && (await folder.find(sheetName(name)))) continue;
        if (!mayBeOurs) await this.save({ claimed: collisions });
        const created = await folder.create(name);
        if (created) return this.finish(folder.receipt(created, name));
        lostRaces++;
        // The earlier attempt's last request may have been carried out only now.
        if (mayBeOurs) entry = await folder.find(name);
      }
      if (entry && mayBeOurs && (await folder.isOurs(entry))) return this.finish(folder.receipt(entry, name));
    }
    throw new DeliveryError('name-refused', 'The server refuses every name that it lists as free');
  }

  private finish(receipt: Receipt): Receipt {
    this.progress(this.file.size);
    return receipt;
  }

  private save(change: z.infer<typeof checkpointShape>): Promise<void> {
    this.checkpoint = { ...this.checkpoint, ...change };
    return this.upload.saveCheckpoint(JSON.stringify(this.checkpoint));
  }
}

/** A preset's type may have been changed since, and another target's checkpoint means nothing here. */
export function parseCheckpoint(saved: string | null): z.infer<typeof checkpointShape> {
  try {
    return checkpointShape.parse(JSON.parse(saved ?? '{}'));
  } catch {
    return {};
  }
}

export const damagedInTransit = (server: string): DeliveryError =>
  new DeliveryError('verification-failed', `What ${server} received differs from what was sent`);

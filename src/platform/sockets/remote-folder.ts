import { DeliveryError } from '@/core/delivery/delivery-error';
import type { OutgoingFile, Upload } from '@/core/delivery/target';

type Source = Pick<OutgoingFile, 'size' | 'read'>;

/** Neither protocol has a hash to compare, so the bytes are all that is needed of the file. */
export type PlainUpload = Omit<Upload, 'file'> & { file: Source };

/** The little that a delivery needs of FTP and SFTP. Nothing lists a folder, since intake folders forbid that. */
export interface RemoteFolder {
  /** Null if the file is missing, or the server does not tell. */
  sizeOf(name: string): Promise<number | null>;
  write(name: string, transfer: Transfer): Promise<void>;
  /** May replace a file at `to`. */
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Transfer {
  file: Source;
  /** Where to go on in a file that is already there, or null to make a new one. */
  resumeAt: number | null;
  /** Reports that the server's copy has no holes before this offset. First called once the file is open. */
  onSolid(offset: number): Promise<void>;
  onProgress(sentBytes: number): void;
}

/** Whether the server declined one command, so that another way may still work. */
export function isRefusal(error: unknown): boolean {
  return error instanceof DeliveryError && (error.code === 'no-permission' || error.code === 'name-refused');
}

/** Whether the server did it. Failures other than a refusal are thrown. */
export async function allowed(command: Promise<unknown>): Promise<boolean> {
  try {
    await command;
    return true;
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

export async function readBlock(file: Source, position: number, maxLength: number): Promise<Uint8Array> {
  const length = Math.min(maxLength, file.size - position);
  const block = await file.read(position, length);
  if (block.length < length) throw new DeliveryError('verification-failed', 'The file to send ended early');
  return block;
}

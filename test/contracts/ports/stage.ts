import { ensureEqual } from '@/core/ports/contracts/contract';
import type { FtpLogin, SftpLogin } from '@/core/ports/file-servers';
import type { Platform } from '@/core/ports/platform';

type Md5 = string;

/** What a platform's test does as its user, or sees from there. */
export interface User {
  /** Lets this much time go by at once. */
  waits(seconds: number): Promise<void>;
  setsOnline(online: boolean): Promise<void>;
  /** The answer to the next pickers: a file with this text, a place to save in, or cancelling. */
  choosesFile(name: string, text: string): Promise<void>;
  choosesPlace(name: string): Promise<void>;
  cancels(): Promise<void>;
  /** The files that have been saved, shared or attached, by name. */
  receivedFiles(): Promise<Record<string, Md5>>;
  lastMail(): Promise<{ recipients: string[]; subject: string }>;
  removesMailAccount(): Promise<void>;
}

/** The servers on loopback. */
export interface Office {
  addresses(): Promise<Record<'web' | 'closed', string>>;
  /** The requests that `/hang` holds open. */
  hanging(): Promise<number>;
  /** The headers of every request that followed `/redirect` since the last call. */
  strayRequests(): Promise<object[]>;
  logins(): Promise<{ ftp: FtpLogin; sftp: SftpLogin }>;
  /** A key that the SFTP server accepts. */
  key(): Promise<{ text: string; passphrase: string; publicKey: string }>;
  filesOn(protocol: 'ftp' | 'sftp'): Promise<Record<string, Md5>>;
}

/** Checks run inside the page or the phone's bundle, so only JSON passes between them and the stage. */
export type Stage = User & Office;
export type StagedContract = Record<string, (ports: Platform, stage: Stage) => Promise<void>>;

export const patternOf = (size: number) => Uint8Array.from({ length: size }, (_, i) => (i * 7 + (i >> 8)) % 251);

/** A file in the app's folder. */
export async function newFile({ files, newId }: Platform, bytes = patternOf(70_000)) {
  const path = `staged/${newId()}.m4a`;
  const writer = await files.create(path);
  await writer.append(bytes);
  await writer.close();
  return { path, name: 'Öz & Söhne [2] 100%.m4a', mimeType: 'audio/mp4', md5: await files.digest(path, 'md5') };
}

/** By name and code, because the checks are bundled apart from the adapters and share no class with them. */
export async function ensureFails(work: Promise<unknown>, name: string, code: string) {
  const describe = (error) => [error.name, error.code ?? error.message];
  ensureEqual(await work.then(() => 'success', describe), [name, code]);
}

export async function ensureBecomes({ clock }: Platform, read: () => unknown, expected: unknown) {
  for (let tries = 0; tries < 750 && JSON.stringify(await read()) !== JSON.stringify(expected); tries++) {
    await new Promise<void>((resolve) => clock.after(20, resolve));
  }
  ensureEqual(await read(), expected);
}

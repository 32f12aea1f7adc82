import { AppError, toAppError, type ErrorCode } from '../errors';
import { withReader } from '../file-access';
import type { Clock } from '../ports/clock';
import type { Files } from '../ports/files';
import { DeliveryError, type DeliveryErrorCode } from './delivery-error';
import type { Access, UploadKind } from './kinds/kind';
import type { PresetConfig, PresetSecrets } from './presets/preset';
import type { OutgoingFile, Target } from './target';

const STALL_MS = 60_000;

/** Why a delivery or a connection test went wrong. */
export interface Failure {
  code: DeliveryErrorCode | ErrorCode;
  /** In English, for whoever runs the server. It holds no secret. */
  detail: string;
  /** With `host-key-changed`: the fingerprint that the server shows now. */
  hostKey?: string;
}

export function failureOf(error: unknown): Failure {
  if (error instanceof DeliveryError) return { code: error.code, detail: error.message, hostKey: error.hints.hostKey };
  const { code, message } = toAppError(error);
  return { code, detail: message };
}

export interface Connection {
  target: Target;
  signal: AbortSignal;
  /** Call at every sign of life. */
  alive(): void;
}

/** The app was put to sleep under the connection, which says nothing about the server. */
export class Suspended extends DeliveryError {
  constructor() {
    super('timed-out', 'The app was suspended');
  }
}

/** Gives up on a target that stays silent for a minute. Rejects with `cancelled` once `signal` is aborted. */
export async function withConnection<Result>(
  { kind, config, access }: { kind: UploadKind<PresetConfig>; config: PresetConfig; access: Access },
  signal: AbortSignal,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const { platform, secrets } = access;
  if (kind.isAvailable?.(platform) === false) throw new DeliveryError('not-available-here');
  const logins = kind.logins?.(config) ?? [];
  // Servers lock out those who try without a password.
  if (logins.length > 0 && !logins.some((name) => secrets[name])) {
    throw new DeliveryError('sign-in-needed', 'No password, key or token is stored');
  }
  const stop = new AbortController();
  const abort = () => stop.abort();
  const watchdog = new Watchdog(platform.clock, abort);
  signal.addEventListener('abort', abort);
  try {
    if (signal.aborted) throw new AppError('cancelled');
    return await work({ target: kind.connect(config, access), signal: stop.signal, alive: watchdog.feed });
  } catch (error) {
    if (signal.aborted) throw new AppError('cancelled');
    if (watchdog.overslept) throw new Suspended();
    if (stop.signal.aborted) throw new DeliveryError('timed-out', 'The server was silent for a minute');
    throw withoutSecrets(error, secrets);
  } finally {
    watchdog.stop();
    signal.removeEventListener('abort', abort);
  }
}

export function withOutgoingFile<Result>(
  files: Files,
  { path, mimeType }: Pick<OutgoingFile, 'path' | 'mimeType'>,
  use: (file: OutgoingFile) => Promise<Result>,
): Promise<Result> {
  return withReader(files, path, (reader) =>
    use({
      path,
      mimeType,
      size: reader.size,
      read: (position, length) => reader.read(position, length),
      digest: (algorithm) => files.digest(path, algorithm),
    }),
  );
}

/** A server may quote the password in its refusal. */
function withoutSecrets(error: unknown, secrets: PresetSecrets): Error {
  const known = error instanceof DeliveryError ? error : toAppError(error);
  const message = Object.values(secrets).reduce(
    (text, secret) => (secret ? text.split(secret).join('…') : text),
    known.message,
  );
  return known instanceof DeliveryError
    ? new DeliveryError(known.code, message, known.hints)
    : new AppError(known.code, message);
}

/** Signs of life come by the thousand, so they only note the time. */
class Watchdog {
  stop = () => {};
  private lastSign: number;
  private dueAt = 0;
  private wokeLate = false;

  constructor(
    private readonly clock: Clock,
    private readonly bark: () => void,
  ) {
    this.lastSign = clock.now();
    this.look();
  }

  readonly feed = (): void => {
    this.lastSign = this.clock.now();
  };

  /** Timers stand still while the system has the app suspended. */
  get overslept(): boolean {
    return this.wokeLate || this.clock.now() - this.dueAt > STALL_MS / 2;
  }

  private look(): void {
    const left = Math.min(STALL_MS, this.lastSign + STALL_MS - this.clock.now());
    if (left <= 0) {
      this.wokeLate = this.overslept;
      this.dueAt = Infinity;
      return this.bark();
    }
    this.dueAt = this.clock.now() + left;
    this.stop = this.clock.after(left, () => this.look());
  }
}

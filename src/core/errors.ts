/** Every failure that a user can meet. Screens turn these into words. */
export type ErrorCode =
  | 'microphone-denied'
  | 'microphone-missing'
  | 'speaker-failed'
  | 'storage-full'
  | 'storage-failed'
  | 'database-damaged'
  | 'newer-format'
  | 'open-elsewhere'
  | 'undecodable'
  | 'audio-damaged'
  | 'empty-dictation'
  | 'too-long'
  | 'invalid-name'
  | 'invalid-tag'
  | 'invalid-note'
  | 'invalid-input'
  | 'not-found'
  | 'not-a-backup'
  | 'backup-damaged'
  | 'backup-repacked'
  | 'busy'
  | 'cancelled'
  | 'unexpected';

export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** For bug reports and the headless command; screens show the code's own words. */
    message: string = code,
    options?: { cause: unknown },
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export const hasCode = (error: unknown, code: ErrorCode): boolean => error instanceof AppError && error.code === code;

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function toAppError(error: unknown, fallback: ErrorCode = 'unexpected'): AppError {
  return error instanceof AppError ? error : new AppError(fallback, messageOf(error), { cause: error });
}

/** For a `catch`: turns `not-found` into null, and throws anything else. */
export function nullIfNotFound(error: unknown): null {
  if (hasCode(error, 'not-found')) return null;
  throw error;
}

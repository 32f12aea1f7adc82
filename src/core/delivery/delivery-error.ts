/** Each code says how the queue goes on: try again later, or wait for the user. */
const RETRIES = {
  unreachable: true,
  'timed-out': true,
  'server-busy': true,
  'server-error': true,
  'verification-failed': true,
  'sign-in-needed': false,
  'host-key-changed': false,
  'no-such-folder': false,
  'no-permission': false,
  'target-full': false,
  'name-refused': false,
  'too-large': false,
  'insecure-address': false,
  'not-available-here': false,
  'no-mail-account': false,
  'mail-interrupted': false,
  'preset-removed': false,
} as const;

export type DeliveryErrorCode = keyof typeof RETRIES;

export class DeliveryError extends Error {
  constructor(
    readonly code: DeliveryErrorCode,
    /** Stored and shown, so it never holds a secret. */
    message: string = code,
    readonly hints: { retryAfterMs?: number; hostKey?: string } = {},
  ) {
    super(message);
    this.name = 'DeliveryError';
  }

  get retries(): boolean {
    return RETRIES[this.code];
  }
}

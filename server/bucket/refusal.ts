const STATUSES = {
  'bad-name': 400,
  'md5-mismatch': 400,
  'body-incomplete': 400,
  'bad-token': 401,
  'wrong-role': 403,
  'no-such-object': 404,
  'no-such-route': 404,
  'name-taken': 409,
  'length-required': 411,
  'too-large': 413,
  'storage-failed': 503,
  'storage-full': 507,
} as const;

/** An answer other than success. The code is for programs, the message for people. */
export class Refusal extends Error {
  constructor(
    readonly code: keyof typeof STATUSES,
    message: string,
  ) {
    super(message);
  }

  get status(): (typeof STATUSES)[keyof typeof STATUSES] {
    return STATUSES[this.code];
  }
}

export const nameTaken = (): Refusal => new Refusal('name-taken', 'An object of that name exists and is kept.');

import { DeliveryError } from '@/core/delivery/delivery-error';
import { AppError } from '@/core/errors';

const GREETING_TIMEOUT_MS = 20_000;

/**
 * The life of one connection. It ends with its work, at a cancel or at the first fatal error, whichever comes first,
 * because the libraries leave calls unanswered when a link dies.
 */
export class Session {
  private readonly cleanUps: (() => void)[] = [];
  private ended = false;

  private constructor(readonly fail: (error: unknown) => void) {}

  static async run<T>(signal: AbortSignal, work: (session: Session) => Promise<T>): Promise<T> {
    let reject: (error: unknown) => void;
    const failure = new Promise<never>((_, rejectFailure) => (reject = rejectFailure));
    const session = new Session((error) => reject(error));
    const cancel = () => session.fail(new AppError('cancelled'));
    if (signal.aborted) throw new AppError('cancelled');
    signal.addEventListener('abort', cancel);
    try {
      return await Promise.race([failure, work(session)]);
    } finally {
      signal.removeEventListener('abort', cancel);
      session.ended = true;
      for (const cleanUp of session.cleanUps) cleanUp();
    }
  }

  /** Cleans up at once, and throws, if the session has already ended. */
  atEnd(cleanUp: () => void): void {
    if (!this.ended) return void this.cleanUps.push(cleanUp);
    cleanUp();
    throw new AppError('cancelled');
  }

  /** Fails the session if `answer` takes too long, as it does behind a firewall or on another protocol's port. */
  async expectSoon<T>(answer: Promise<T>, otherwise: string): Promise<T> {
    const timer = setTimeout(() => this.fail(new DeliveryError('unreachable', otherwise)), GREETING_TIMEOUT_MS);
    this.cleanUps.push(() => clearTimeout(timer));
    return answer.finally(() => clearTimeout(timer));
  }
}

import { randomUUID } from 'node:crypto';
import { DeliveryError } from '@/core/delivery/delivery-error';
import { messageOf } from '@/core/errors';
import { KeyError } from '@/core/ports/file-servers';
import type { RelayEvent, RelayStep } from '@/platform/shared/relay-protocol';

/** A page that has not come back by then was closed. */
const ABANDONED_MS = 30_000;
const PROGRESS_MS = 100;

type OnAnswer = (bytes: Uint8Array) => void;

/** One call in progress. It asks the page one thing at a time, and keeps nothing but the answer at hand. */
export class Job {
  readonly id = randomUUID();
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private readonly events: { event: RelayEvent; onAnswer?: OnAnswer }[] = [];
  private onAnswer?: OnAnswer;
  private wake = () => {};
  private sentBytes = 0;
  private reportedAt = 0;
  private abandonment?: NodeJS.Timeout;

  constructor(private readonly onGone: () => void) {}

  start(work: Promise<unknown>): void {
    void work.then((result): RelayEvent => ({ event: 'done', result }), failure).then((event) => this.emit(event));
  }

  ask(event: RelayEvent): Promise<Uint8Array> {
    return new Promise((resolve) => this.emit(event, resolve));
  }

  report(sentBytes: number): void {
    this.sentBytes = sentBytes;
    if (this.events.length > 0 || performance.now() - this.reportedAt < PROGRESS_MS) return;
    this.reportedAt = performance.now();
    this.emit({ event: 'progress' });
  }

  /** Takes the page's answer to the last step, and waits for the next. */
  async step(answer: Uint8Array): Promise<RelayStep> {
    clearTimeout(this.abandonment);
    this.onAnswer?.(answer);
    while (this.events.length === 0) await new Promise<void>((resolve) => (this.wake = resolve));
    const { event, onAnswer } = this.events.shift()!;
    this.onAnswer = onAnswer;
    if (['done', 'failed', 'key-refused'].includes(event.event)) this.onGone();
    else this.abandonment = setTimeout(() => this.cancel(), ABANDONED_MS).unref();
    return { ...event, job: this.id, sentBytes: this.sentBytes };
  }

  cancel(): void {
    clearTimeout(this.abandonment);
    this.controller.abort();
    this.onGone();
  }

  private emit(event: RelayEvent, onAnswer?: OnAnswer): void {
    this.events.push({ event, onAnswer });
    this.wake();
  }
}

function failure(error: unknown): RelayEvent {
  if (error instanceof KeyError) return { event: 'key-refused', code: error.code };
  const { code, message, hints } =
    error instanceof DeliveryError ? error : new DeliveryError('server-error', messageOf(error));
  return { event: 'failed', code, message, hints };
}

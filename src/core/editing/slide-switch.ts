import type { Clock } from '../ports/clock';
import type { Transport } from './transport';

type SlidePosition = 'rest' | 'record' | 'rewind';

/** A thumb on its way to Rewind must not record, so recording waits until it has been still this long. */
const SETTLE_MS = 160;
/** Shares of the way down. The gap between the two keeps a shaky thumb in its position. */
const REWIND_FROM = 0.6;
const RECORD_UP_TO = 0.15;
const STILL_WITHIN = 0.1;
const FASTER_AFTER_MS = 2000;

interface Wiring {
  record(): void;
  /** Takes work that nothing waits for. */
  run(work: Promise<void>): void;
  onEngage(action: 'record' | 'rewind' | 'listen'): void;
}

/**
 * The slide switch of a handheld: hold to record, release to pause, slide down to rewind, release to listen.
 * A mere tap works like the Record key. `travel` runs from 0 at the top to 1 at the bottom.
 */
export class SlideSwitch {
  private position: SlidePosition = 'rest';
  private travel = 0;
  private stoppedPlayback = false;
  private cancelTimer = () => {};

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly wiring: Wiring,
  ) {}

  press(travel: number): void {
    this.stoppedPlayback = this.transport.playing;
    if (this.stoppedPlayback) this.wiring.run(this.transport.pause());
    this.recordOnceStill(travel);
    this.move(travel);
  }

  move(travel: number): void {
    this.travel = travel;
    if (travel >= REWIND_FROM && this.position !== 'rewind') this.rewind();
    else if (travel <= RECORD_UP_TO && this.position === 'rewind') this.record();
  }

  release(): void {
    const left = this.enter('rest');
    if (left === 'rewind') {
      this.wiring.onEngage('listen');
      this.wiring.run(this.transport.play());
    } else if (left === 'record') this.wiring.run(this.transport.pause());
    else if (!this.stoppedPlayback) this.tap();
  }

  /** The system took the touch away, which must start nothing. */
  cancel(): void {
    if (this.enter('rest') !== 'rest') this.wiring.run(this.transport.pause());
  }

  tap(): void {
    if (this.transport.capturing) this.wiring.run(this.transport.pause());
    else this.wiring.record();
  }

  private recordOnceStill(travel: number): void {
    this.cancelTimer();
    this.cancelTimer = this.clock.after(SETTLE_MS, () =>
      this.travel - travel > STILL_WITHIN ? this.recordOnceStill(this.travel) : this.record(),
    );
  }

  private record(): void {
    this.enter('record');
    this.wiring.onEngage('record');
    this.wiring.record();
  }

  private rewind(): void {
    this.enter('rewind');
    this.wiring.onEngage('rewind');
    this.wiring.run(this.transport.windAt(-2));
    this.cancelTimer = this.clock.after(FASTER_AFTER_MS, () => this.wiring.run(this.transport.windAt(-4)));
  }

  /** Gives the position that was left. */
  private enter(position: SlidePosition): SlidePosition {
    this.cancelTimer();
    const left = this.position;
    this.position = position;
    return left;
  }
}

import pLimit from 'p-limit';
import { Awake } from './awake';
import { Histories } from './editing/histories';
import type { Library } from './library/library';
import type { Settings } from './library/settings';
import { Storage } from './library/storage';
import { Notices } from './notices';
import { Player } from './playback/player';
import type { Platform } from './ports/platform';
import { Monitor } from './recording/monitor';
import { Recorder } from './recording/recorder';
import { Recovery } from './recording/recovery';
import type { Store } from './store/store';
import { Damage } from './takes/damage';

/** What the engine's features share. There is one of each. */
export class Parts {
  /** Keys and edits take turns, so that an undo never overtakes the take that it undoes. */
  readonly turn = pLimit(1);
  readonly notices = new Notices();
  readonly awake = new Awake();
  readonly storage: Storage;
  readonly damage: Damage;
  readonly histories: Histories;
  readonly player: Player;
  readonly recorder: Recorder = new Recorder(this);
  readonly recovery: Recovery = new Recovery(this);
  readonly monitor: Monitor = new Monitor(this);
  private readonly background = new Set<Promise<void>>();

  constructor(
    readonly platform: Platform,
    readonly store: Store,
    readonly library: Library,
    readonly settings: Settings,
  ) {
    this.storage = new Storage(store, platform.files);
    this.damage = new Damage(platform.files);
    this.histories = new Histories({ store, library, clock: platform.clock });
    this.player = new Player(platform, this.damage, this.notices);
    this.recorder.state.subscribe(({ status }) =>
      this.awake.hold('recording', status !== 'idle' && status !== 'paused'),
    );
  }

  /** For work that nobody waits for. A failure becomes a notice. */
  inBackground(work: Promise<void>): void {
    const tracked = work.catch(this.notices.failed).finally(() => this.background.delete(tracked));
    this.background.add(tracked);
  }

  async backgroundDone(): Promise<void> {
    while (this.background.size > 0) await Promise.all([...this.background]);
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings, SettingValues } from '@/core/library/settings';

/** `impossible`: the device has no passcode or biometrics to ask for. */
export type Answer = 'confirmed' | 'refused' | 'impossible';
export type Ask = () => Promise<Answer>;

const GRACE_MS: Record<SettingValues['lockAfter'], number> = { atOnce: 0, minute: 60_000, quarterHour: 900_000 };

/** Android asks for the passcode on a screen of its own, and answers just before the app is back in front. */
const HANDOVER_MS = 2000;

/** Decides when the screens are covered. It knows nothing of recordings and uploads, so it cannot stop one. */
export class AppLock {
  readonly state: StoreApi<{ locked: boolean; refused: boolean }>;
  private away = true;
  private asking = false;
  private askOnReturn = true;
  /** A return within this time needs no question. */
  private grace = { from: 0, until: 0 };

  constructor(
    private readonly settings: Settings,
    private readonly ask: Ask,
    private readonly now: () => number,
  ) {
    this.state = createStore(() => ({ locked: settings.values.appLock, refused: false as boolean }));
  }

  /** Covers at once, whatever the grace, so that the first picture after a return shows nothing. */
  leave(): void {
    if (this.away) return;
    this.away = true;
    // Coming back from a cancelled question must not raise it again.
    this.askOnReturn = !this.asking;
    const { appLock, lockAfter } = this.settings.values;
    if (!appLock || this.state.getState().locked) return;
    this.allowReturn(GRACE_MS[lockAfter]);
    this.state.setState({ locked: true, refused: false });
  }

  /** At launch too. */
  async enter(): Promise<void> {
    if (!this.away) return;
    this.away = false;
    const { from, until } = this.grace;
    this.allowReturn(0);
    if (from <= this.now() && this.now() < until) this.state.setState({ locked: false });
    else if (this.state.getState().locked && this.askOnReturn) await this.unlock();
  }

  /** A device that has lost its passcode opens: only its owner can remove that, and nobody may be locked out. */
  async unlock(ask = this.ask): Promise<void> {
    if (!this.asking) this.state.setState({ refused: (await this.question(ask)) === 'refused' });
  }

  /** Switching on proves that the owner can get in again. */
  async setEnabled(appLock: boolean): Promise<Answer> {
    const answer = this.asking ? 'refused' : await this.question(this.ask);
    if (answer === 'confirmed' || (answer === 'impossible' && !appLock)) await this.settings.update({ appLock });
    return answer;
  }

  private async question(ask: Ask): Promise<Answer> {
    this.asking = true;
    const answer = await ask().catch(() => 'refused' as const);
    this.asking = false;
    if (answer === 'refused') return answer;
    if (!this.away) this.state.setState({ locked: false });
    else {
      this.allowReturn(HANDOVER_MS);
      this.askOnReturn = true;
    }
    return answer;
  }

  private allowReturn(withinMs: number): void {
    this.grace = { from: this.now(), until: this.now() + withinMs };
  }
}

import type { Ask } from './app-lock';

/** What the app lock needs from the phone or the browser. */
export interface DeviceGuard {
  /** Has the system ask for the owner's face, finger or passcode. */
  ask: Ask;
  /** Where `ask` depends on something that can get lost: the same question without it. */
  askAfresh?: Ask;
  /** Keeps the app's content out of the app switcher. */
  hideInSwitcher(hidden: boolean): Promise<void>;
}

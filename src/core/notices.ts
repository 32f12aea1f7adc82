import { createStore } from 'zustand/vanilla';
import { toAppError, type AppError } from './errors';

/** Why a take ended although the user did not stop it. */
export type StopReason = 'limit' | 'interrupted' | 'storage-low' | 'battery-low';

export type Notice =
  /** The take is saved. After `limit`, offer `dictations.continueInNewPart`. */
  | { kind: 'take-ended'; dictationId: string; reason: StopReason }
  /** Writing failed. What had reached the disk is saved. */
  | { kind: 'take-cut-short'; dictationId: string; error: AppError }
  /** The audio is on the disk but not yet a version. `recovery.retry` and the next launch try again. */
  | { kind: 'take-unsaved'; dictationId: string; error: AppError }
  | { kind: 'take-recovered'; dictationId: string; frames: number }
  /** The database was damaged or gone, and this many dictations lost something and got the tag. */
  | { kind: 'library-rebuilt'; dictations: number; tag: string; unsentFiles: number }
  | { kind: 'failed'; error: AppError };

/** What happened without the user asking. Each notice stays until a screen dismisses it. */
export class Notices {
  readonly state = createStore<{ notices: readonly Notice[] }>(() => ({ notices: [] }));

  post(notice: Notice): void {
    this.state.setState(({ notices }) => ({ notices: [...notices, notice] }));
  }

  /** For work that no caller waits for. */
  readonly failed = (error: unknown): void => this.post({ kind: 'failed', error: toAppError(error) });

  dismiss(notice: Notice): void {
    this.dismissWhere((other) => other === notice);
  }

  dismissWhere(isOver: (notice: Notice) => boolean): void {
    this.state.setState(({ notices }) => ({ notices: notices.filter((notice) => !isOver(notice)) }));
  }
}

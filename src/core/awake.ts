import { createStore } from 'zustand/vanilla';

export type AwakeReason = 'recording' | 'uploading' | 'transferring';

/** Whether the screen has to stay on. Each platform follows `state`. */
export class Awake {
  readonly state = createStore(() => ({ awake: false }));
  private readonly reasons = new Set<AwakeReason>();

  hold(reason: AwakeReason, held: boolean): void {
    if (held) this.reasons.add(reason);
    else this.reasons.delete(reason);
    const awake = this.reasons.size > 0;
    if (awake !== this.state.getState().awake) this.state.setState({ awake });
  }
}

import { setImmediate as nextTurn } from 'node:timers/promises';

/** A clock that moves only when told to. */
export class TestClock {
  time = Date.UTC(2027, 0, 6, 9, 30);
  timers = new Set();

  now = () => this.time;
  breathe = () => nextTurn();

  after = (ms, run) => {
    const timer = { due: this.time + ms, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  async advance(ms) {
    const end = this.time + ms;
    for (;;) {
      const [next] = [...this.timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
      if (!next) break;
      this.timers.delete(next);
      this.time = next.due;
      next.run();
      await nextTurn();
    }
    this.time = end;
  }
}

import { ensure, ensureEqual, waitUntil } from '@/core/ports/contracts/contract';
import { ensureBecomes, type StagedContract } from './stage';

export const clockContract: StagedContract = {
  async 'tells whole milliseconds since 1970'({ clock }) {
    const [before, now, after] = [Date.now(), clock.now(), Date.now()];
    ensure(Number.isInteger(now) && before <= now && now <= after, `It is not ${now}`);
  },

  async 'calls once when the time has come, and not once cancelled'(ports, stage) {
    const calls: string[] = [];
    const after = (ms: number, name: string) => ports.clock.after(ms, () => calls.push(name));
    const cancelFar = after(3_600_000, 'far');
    after(50_000, 'later');
    after(0, 'now');
    after(0, 'cancelled')();
    ensureEqual(calls, []);
    await waitUntil(ports, 'the first call', () => calls.length > 0);
    await stage.waits(51);
    await ensureBecomes(ports, () => calls, ['now', 'later']);
    cancelFar();
  },

  async 'lets other work have its turn while it breathes'({ clock }) {
    let hadTurn = false;
    clock.after(0, () => (hadTurn = true));
    const deadline = clock.now() + 15_000;
    while (!hadTurn && clock.now() < deadline) await clock.breathe();
    ensure(hadTurn, 'A timer had no turn');
  },
};

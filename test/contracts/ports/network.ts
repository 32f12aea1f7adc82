import { ensureEqual } from '@/core/ports/contracts/contract';
import { ensureBecomes, type StagedContract } from './stage';

export const networkContract: StagedContract = {
  async 'is online with only the office in reach'({ network }) {
    network.onChange(() => {})();
    ensureEqual(await network.isOnline(), true);
  },

  async 'tells of each change until told to stop'(ports, stage) {
    const { network } = ports;
    const [all, first]: boolean[][] = [[], []];
    const stopAll = network.onChange((online) => all.push(online));
    const stopFirst = network.onChange((online) => (first.push(online), stopFirst()));
    for (const online of [false, true]) {
      await stage.setsOnline(online);
      await ensureBecomes(ports, () => all.at(-1), online);
      ensureEqual(await network.isOnline(), online);
    }
    stopAll();
    ensureEqual({ all, first }, { all: [false, true], first: [false] });
  },
};

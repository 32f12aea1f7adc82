import { ensureEqual } from '@/core/ports/contracts/contract';
import { newFile, patternOf, type StagedContract } from './stage';

export const iCloudContract: StagedContract = {
  async 'copies a file into new folders, replaces it and removes it'(ports) {
    const iCloud = ports.iCloud!;
    const to = 'Kanzlei Müller/2027/Öz [2] 100%.m4a';
    const isFree = async () => (await iCloud.sizeOf(to)) === null;
    ensureEqual(await isFree(), true);
    for (const size of [900, 90]) {
      const { path, mimeType, md5 } = await newFile(ports, patternOf(size));
      await iCloud.copyIn(path, to, mimeType);
      ensureEqual([await iCloud.sizeOf(to), await ports.files.digest(path, 'md5')], [size, md5]);
    }
    await iCloud.remove(to);
    ensureEqual(await isFree(), true);
  },
};

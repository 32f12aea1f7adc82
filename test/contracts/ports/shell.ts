import { ensureEqual } from '@/core/ports/contracts/contract';
import { ensureBecomes, ensureFails, newFile, type StagedContract } from './stage';

export const shellContract: StagedContract = {
  async 'saves a file under its name, although the app removes its own at once'(ports, stage) {
    const file = { ...(await newFile(ports)), name: 'Öz & Söhne [2] 100%.zip' };
    await stage.choosesPlace(file.name);
    ensureEqual(await ports.shell.save(file), true);
    await ports.files.remove(file.path);
    await ensureBecomes(ports, async () => (await stage.receivedFiles())[file.name], file.md5);
  },

  async 'shares a file under its name, and leaves the app its own'(ports, stage) {
    const file = await newFile(ports);
    await stage.choosesPlace(file.name);
    await ports.shell.share(file);
    await ensureBecomes(ports, async () => (await stage.receivedFiles())[file.name], file.md5);
    ensureEqual(await ports.files.digest(file.path, 'md5'), file.md5);
  },

  async 'names a missing file'({ shell }, stage) {
    const file = { path: 'staged/missing.m4a', name: 'Missing.m4a', mimeType: 'audio/mp4' };
    await stage.choosesPlace(file.name);
    await ensureFails(shell.share(file), 'AppError', 'not-found');
    await ensureFails(shell.save(file), 'AppError', 'not-found');
  },

  async 'reads a picked file of each kind at any place'({ shell }, stage) {
    for (const kind of ['audio', 'backup', 'key'] as const) {
      await stage.choosesFile('Müller #1.m4a', '0123456789');
      const file = (await shell.pick(kind))!;
      const parts = await Promise.all([file.read(8, 5), file.read(1, 2), file.read(10, 1)]);
      await file.close();
      const texts = parts.map((bytes) => String.fromCharCode(...bytes));
      ensureEqual([file.name, file.size, texts], ['Müller #1.m4a', 10, ['89', '12', '']]);
    }
  },

  async 'says that picking was cancelled'({ shell }, stage) {
    await stage.cancels();
    ensureEqual(await shell.pick('audio'), null);
  },

  async 'says that saving was cancelled'(ports, stage) {
    await stage.cancels();
    ensureEqual(await ports.shell.save(await newFile(ports)), false);
  },
};

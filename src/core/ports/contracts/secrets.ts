import { ensureEqual, type Contract } from './contract';

const [KEY, OTHER_KEY] = ['check-1', 'check-2'];

export const secretsContract: Contract = {
  async 'gives back what was last written, as long as a private key and with umlauts'({ secrets }) {
    const secret = 'Grüße "🎙️"\n'.repeat(400);
    await secrets.write(KEY, 'earlier');
    await secrets.write(KEY, secret);
    const found = await secrets.read(KEY);
    await secrets.remove(KEY);
    ensureEqual(found, secret);
  },

  async 'removes one item and no other, and a missing one without an error'({ secrets }) {
    await secrets.write(KEY, 'one');
    await secrets.write(OTHER_KEY, 'other');
    await secrets.remove(KEY);
    await secrets.remove(KEY);
    const found = [await secrets.read(KEY), await secrets.read(OTHER_KEY)];
    await secrets.remove(OTHER_KEY);
    ensureEqual(found, [null, 'other']);
  },
};

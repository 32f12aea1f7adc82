import { openAdapters } from './support/adapters';
import { expect, test } from './support/fixtures';

test('a secret outlasts the page, and is stored encrypted under a key that cannot be exported', async ({ page }) => {
  await (await openAdapters(page)).evaluate(() => ports.secrets.write('office', 'plain password'));
  const found = await (
    await openAdapters(page)
  ).evaluate(async () => {
    const result = (request) => new Promise<never>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database: IDBDatabase = await result(indexedDB.open('secrets'));
    const stored = (name) => result(database.transaction('items').objectStore('items').get(name));
    const { data } = await stored('item office');
    return {
      secret: await ports.secrets.read('office'),
      isPlain: new TextDecoder().decode(data).includes('password'),
      exported: await crypto.subtle.exportKey('raw', await stored('key')).catch(() => 'refused'),
    };
  });
  expect(found).toEqual({ secret: 'plain password', isPlain: false, exported: 'refused' });
});

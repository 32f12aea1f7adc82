import { openAdapters } from './support/adapters';
import { expect, test } from './support/fixtures';

test('a killed browser keeps appended bytes and commits, and drops half a transaction', async ({ app }) => {
  await openAdapters(app.page);
  await app.page.evaluate(async () => {
    const database = await ports.database.open();
    for (const sql of [
      'PRAGMA journal_mode = WAL',
      // A small cache makes the unfinished transaction reach the disk.
      'PRAGMA cache_size = 5',
      'CREATE TABLE notes (body)',
      "INSERT INTO notes VALUES ('kept')",
      'BEGIN',
      'UPDATE notes SET body = randomblob(2000000)',
    ]) {
      await database.query(sql);
    }
    await (await ports.files.create('takes/open')).append(Uint8Array.of(1, 2, 3));
  });
  await app.kill();

  const page = await openAdapters(await app.launch());
  const found = await page.evaluate(async () => ({
    bytes: [...(await (await ports.files.open('takes/open')).read(0, 10))],
    rows: await (await ports.database.open()).query('SELECT body FROM notes'),
  }));
  expect(found).toEqual({ bytes: [1, 2, 3], rows: [{ body: 'kept' }] });
});

test('a full quota is named by files and database, and both go on once there is room', async ({ app, page }) => {
  await openAdapters(page);
  const devtools = await app.context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(app.url).origin, quotaSize: 36e6 });
  const outcome = await page.evaluate(async () => {
    const database = await ports.database.open();
    await database.query('PRAGMA journal_mode = WAL');
    await database.query('CREATE TABLE notes (body)');
    const codeOf = (work) =>
      work.then(
        () => 'ok',
        (error) => error.code,
      );
    const insert = () => codeOf(database.query('INSERT INTO notes VALUES (randomblob(5000000))'));
    const fill = async (path) => {
      const writer = await ports.files.create(path);
      await writer.append(new Uint8Array(1e6)).finally(() => writer.close());
    };
    let files = 'ok';
    for (let i = 0; i < 50 && files === 'ok'; i++) files = await codeOf(fill(`filler/${i}`));
    const whenFull = await insert();
    await ports.files.remove('filler');
    return { files, whenFull, afterwards: await insert(), rows: await database.query('SELECT count(*) n FROM notes') };
  });
  expect(outcome).toEqual({ files: 'storage-full', whenFull: 'storage-full', afterwards: 'ok', rows: [{ n: 1 }] });
});

test('a database that is locked elsewhere is left whole, and opens later', async ({ app, page }) => {
  await openAdapters(page);
  await page.evaluate(async () => void (await (await ports.database.open()).query('CREATE TABLE notes (body)')));
  const second = await openAdapters(await app.context.newPage());
  const readNotes = () =>
    second.evaluate(() =>
      ports.database.open().then(
        (database) => database.query('SELECT * FROM notes'),
        (error) => error.code,
      ),
    );
  expect(await readNotes()).toBe('storage-failed');
  await page.close();
  await expect.poll(readNotes).toEqual([]);
});

import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { parseServerAddress } from '@/core/delivery/kinds/server-address';
import { patternProblem } from '@/core/delivery/pattern';
import { parseHttpAddress } from '@/core/delivery/targets/http-address';
import { openEngine } from '@/core/engine';
import { filterDictations } from '@/core/library/search';
import { salvageTake } from '@/core/takes/salvage';
import { nodePlatform } from '@/platform/node/platform';
import { pickedBytes } from '../../transfer/material';
import { byteEdits, jsonEdits, withByteEdits, withJsonEdits } from './mutations';

const namesIn = (folder) => (existsSync(folder) ? readdirSync(folder).sort() : []);
const filesIn = (folder) => namesIn(folder).map((name) => ({ name, bytes: readFileSync(path.join(folder, name)) }));
const mutated = (files) => fc.tuple(fc.nat(files.length - 1), byteEdits);

/** Every path that is written must be a plain name in one of the app's folders. The decoder is not the project's. */
function open(folder) {
  const platform = nodePlatform(folder);
  const inside =
    (call) =>
    (...paths) => {
      for (const name of paths) assert.match(name, /^(takes|exports|outbox|repair)(\/\w[\w.-]*)?$/);
      return call(...paths);
    };
  const { create, move, remove } = platform.files;
  const files = { ...platform.files, create: inside(create), move: inside(move), remove: inside(remove) };
  return openEngine({ ...platform, files, decoder: { decode: async () => new Float32Array(13_230) } });
}

/** What the list and the Recorder do with each dictation. */
async function useAll(engine) {
  const { dictations, deleted } = engine.library.state.getState();
  filterDictations(dictations, { text: 'a', tagIds: ['a'] });
  for (const preset of engine.presets.all) engine.presets.needsLogin(preset);
  for (const dictation of [...dictations, ...deleted]) {
    engine.library.tagsOf(dictation);
    const editor = await engine.editors.open(dictation.id);
    assert.ok(Number.isInteger(editor.waveform().frames));
    await editor.undo();
  }
  await engine.backgroundDone();
}

/** A job either adds dictations that can be used and deleted, or is refused and leaves nothing. */
async function job(folder, refusals, run) {
  const engine = await open(folder);
  return async (input) => {
    const outcome = await run(engine.transfers, input).then(
      () => useAll(engine).then(() => 'done'),
      (error) => (assert.ok(refusals.includes(error.code), error), error.code),
    );
    const { dictations, deleted } = engine.library.state.getState();
    const ids = [...dictations, ...deleted].map(({ id }) => id);
    if (outcome === 'done') await engine.dictations.deleteForGood(ids);
    else assert.deepEqual(ids, []);
    assert.deepEqual(namesIn(path.join(folder, 'takes')), []);
    return outcome;
  };
}

const BACKUP_REFUSALS = ['not-a-backup', 'backup-damaged', 'backup-repacked', 'newer-format'];

const JSON_CELLS = [
  ['dictations', 'tagIds', 'id'],
  ['dictations', 'details', 'id'],
  ['versions', 'added', `dictationId || number`],
  ['settings', 'value', 'key'],
  ['presets', 'body', 'id'],
];

const ADDRESS_PARTS = [
  'sftp://',
  'FTP://',
  'https://',
  'davs://',
  'user',
  '@',
  ':',
  '22',
  '99999',
  '/',
  '\\',
  '..',
  '.',
  '[',
  ']',
  '::1',
  '%',
  '%2e',
  '%0a',
  ' ',
  '\n',
  'localhost',
  'ä',
  '~',
  '"',
  '{',
  '}',
  '?',
  '#',
];

/** Each gives its inputs, and a check that names the outcome or throws. */
export const TARGETS = {
  async salvage(samples) {
    const takes = filesIn(path.join(samples, 'takes'));
    async function check([index, edits]) {
      const bytes = withByteEdits(takes[index].bytes, edits);
      const take = await salvageTake({ open: async () => pickedBytes(bytes) }, { format: takes[index].name.slice(-3) });
      assert.ok(!take || (take.frames > 0 && take.sizeBytes <= bytes.length));
      return take ? 'take' : 'nothing';
    }
    return [mutated(takes), check];
  },

  async import(samples, folder) {
    const files = filesIn(samples);
    const run = (transfers, [index, edits]) =>
      transfers.importAudio(pickedBytes(withByteEdits(files[index].bytes, edits), files[index].name));
    return [mutated(files), await job(folder, ['undecodable', 'too-long'], run)];
  },

  async zip(samples, folder) {
    const stored = readFileSync(path.join(samples, 'backup.zip'));
    const files = [stored, zipSync(unzipSync(stored))];
    const run = (transfers, [index, edits]) => transfers.restore(pickedBytes(withByteEdits(files[index], edits)));
    return [mutated(files), await job(folder, BACKUP_REFUSALS, run)];
  },

  /** With right checksums, so that the edits reach what reads the entries. */
  async restore(samples, folder) {
    const entries = unzipSync(readFileSync(path.join(samples, 'backup.zip')));
    const names = ['dictation-backup.json', 'library/1.json', 'library/1.json', 'library/1.index'];
    function run(transfers, [name, ofJson, ofBytes]) {
      const bytes = name.endsWith('.json')
        ? strToU8(withJsonEdits(strFromU8(entries[name]), ofJson))
        : withByteEdits(entries[name], ofBytes);
      return transfers.restore(pickedBytes(zipSync({ ...entries, [name]: bytes, '../escaped': bytes }, { level: 0 })));
    }
    return [fc.tuple(fc.constantFrom(...names), jsonEdits, byteEdits), await job(folder, BACKUP_REFUSALS, run)];
  },

  /** SQLite has no checksums, so a cell can rot unnoticed. The library must still open, with all its audio. */
  async storedJson(samples, folder) {
    async function check([[table, column, key], row, asText, ofJson, ofBytes]) {
      rmSync(folder, { recursive: true, force: true });
      cpSync(samples, folder, { recursive: true });
      const database = new DatabaseSync(path.join(folder, 'library.db'));
      const rows = database.prepare(`SELECT ${key} AS key, ${column} AS text FROM ${table} ORDER BY text`).all();
      const { key: chosen, text } = rows[row % rows.length];
      const rotten = asText ? withByteEdits(text, ofBytes).toString() : withJsonEdits(text, ofJson);
      database.prepare(`UPDATE ${table} SET ${column} = ? WHERE ${key} = ?`).run(rotten, chosen);
      database.close();

      let engine = await open(folder);
      await useAll(engine).catch(async (error) => {
        assert.equal(error.code, 'database-damaged', error);
        await engine.close();
        await useAll((engine = await open(folder)));
      });
      await engine.close();
      assert.deepEqual(namesIn(path.join(folder, 'takes')), namesIn(path.join(samples, 'takes')));
      return namesIn(folder).some((name) => name.startsWith('damaged-')) ? 'repaired' : 'done';
    }
    return [fc.tuple(fc.constantFrom(...JSON_CELLS), fc.nat(), fc.boolean(), jsonEdits, byteEdits), check];
  },

  async addresses() {
    const part = fc.oneof(
      { arbitrary: fc.constantFrom(...ADDRESS_PARTS), weight: 5 },
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const typed = fc.tuple(fc.array(part, { maxLength: 8 }), fc.constantFrom(1, 1, 1, 200), fc.boolean());
    function check([parts, repeats, isWeb]) {
      const text = parts
        .map((it) => it.repeat(repeats))
        .join('')
        .slice(0, 2000);
      patternProblem(text);
      const address = isWeb ? parseHttpAddress(text) : parseServerAddress(text, 'sftp');
      if (typeof address === 'string' || address.problem) return address.problem ?? address;
      if (isWeb)
        assert.match(address.url, /^(https:\/\/[^@\s/]+|http:\/\/(localhost|127[.\d]+|\[::1\])(:\d+)?)(\/\S*)?$/);
      else
        assert.doesNotMatch(`${address.host}\t${address.username}\t/${address.folder}/`, /[\r\n]|\t.*\t.*\/\.\.\/|^\t/);
      return 'done';
    }
    return [typed, check];
  },
};

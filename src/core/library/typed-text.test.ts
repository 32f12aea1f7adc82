import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Device } from '../../../test/support/device';
import { detailsSchema, suggestDetails } from './details';
import { blankDictation } from './dictation';
import { checkedName, checkedTagLabel, tidyLine } from './names';
import { filterDictations, searchKeyOf } from './search';

function listed(name, details = {}) {
  const dictation = { ...blankDictation(name, name, 0), details };
  return { ...dictation, searchKey: searchKeyOf(dictation) };
}

test.each([
  '\ufeffMüller Öz\r\n',
  'Mu\u0308ller\u00a0O\u0308z',
  'Mül\u00adler\tÖz',
  '\u202aMül\u200bler\u202c \u0085 Öz\ud83c',
])('%j is stored as if it had been typed', (pasted) => {
  expect([checkedName(pasted), checkedTagLabel(pasted)]).toEqual(['Müller Öz', 'Müller Öz']);
  expect(detailsSchema.parse({ author: pasted })).toEqual({ author: 'Müller Öz' });
});

test('a name that shows nothing is refused, but an emoji keeps its joiner and a note its lines', () => {
  expect(() => checkedName('\u200d \u2060')).toThrow(/1 to 120/);
  expect(checkedName('👩‍⚖️')).toBe('👩‍⚖️');
  expect(detailsSchema.parse({ note: ' One \r\n\r\nTwo\n' })).toEqual({ note: 'One\n\nTwo' });
});

test.each([
  ['O’Brien', "o'brien"],
  ["O'Brien", 'O’BRIEN'],
  ['Meyer–Schulz', 'meyer-sch'],
  ['„Eilt“', '"eilt"'],
  ['Proﬁl', 'profil'],
  ['Az 12/26', '１２/26'],
  ['Müller', 'mül\u00adler\u200b'],
  ['STRAẞE', 'strasse'],
  ['İzmir', 'izmir'],
  ['Οδοστρωτήρας', 'ΟΔΟΣ'],
])('%s is found by %s', (name, text) => {
  expect(filterDictations([listed(name), listed('Other')], { text }).map(({ id }) => id)).toEqual([name]);
});

test('any name comes back from the store as it was shown, and finds itself', async () => {
  const device = await Device.open();
  const units = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('\ud83c', '\u0308', '"', '\\', '\0'),
  );
  const typed = fc.sample(fc.array(units), { seed: 1, numRuns: 100 }).map((parts) => `a${parts.join('')}`);
  for (const name of typed) await device.engine.dictations.create(name);
  await device.restart();
  const { dictations } = device.engine.library.state.getState();
  expect(dictations.map(({ name }) => name).reverse()).toEqual(typed.map(tidyLine));
  for (const dictation of dictations)
    expect(filterDictations(dictations, { text: dictation.name })).toContain(dictation);
});

test('earlier details are suggested newest first, once each, from their own field', () => {
  const dictations = [
    listed('A', { author: 'Müller' }),
    listed('Müller', { author: 'Öz' }),
    listed('C', { author: 'Müller' }),
    listed('D', { author: '' }),
    listed('E', { author: 'Mueller-Roth' }),
  ];
  expect(suggestDetails(dictations, 'author', '', 2)).toEqual(['Müller', 'Öz']);
  expect(suggestDetails(dictations, 'author', 'muel', 5)).toEqual(['Müller', 'Mueller-Roth']);
  expect(suggestDetails(dictations, 'author', 'Öz ', 5)).toEqual([]);
});

import { expect, test } from 'vitest';
import { fileNameFor, fillPattern, patternProblem } from './pattern';

const facts = {
  name: 'Letter',
  createdAt: new Date(2027, 0, 6, 9, 30, 5).getTime(),
  frames: Math.round((95 * 44100) / 1024),
  tags: ['Court', 'Müller'],
  details: { priority: 'urgent', author: '17', workType: '4', reference: '12 O 345/26' },
} as const;

test.each([
  [
    'U{author}-G{type}-P{priority:1|0}-T{date:YYYYMMDD}T{time:HHmm}-S{seconds}-F{name}',
    'U17-G4-P1-T20270106T0930-S95-FLetter',
  ],
  ['{name} {date} {time} {tags}', 'Letter 2027-01-06 09-30 Court, Müller'],
  ['{ Name }_{REF}_{tags:+}_{priority}.WAV', 'Letter_12 O 345-26_Court+Müller_urgent'],
  ['{date:tt.mm.jj} {time:hh.mm.ss} {date:yyyymmddThhmm}', '06.01.27 09.30.05 20270106T0930'],
  ['../{name}', 'Letter'],
])('%s', (pattern, stem) => {
  expect(patternProblem(pattern)).toBeNull();
  expect(fileNameFor(pattern, facts, 'wav')).toBe(`${stem}.wav`);
});

test('empty details leave no stray separator, and never an empty name', () => {
  const plain = { ...facts, tags: [], details: {} };
  expect(fileNameFor('{priority:EILT|}_{name} - {tags}', plain, 'm4a')).toBe('Letter.m4a');
  expect(fileNameFor('{ref}', plain, 'm4a')).toBe('Letter.m4a');
  expect(fillPattern('{priority:EILT} {priority}', plain)).toBe('normal');
});

test('a long name is shortened, and what follows it is kept', () => {
  const name = fileNameFor('{name}_{date}_{author}', { ...facts, name: '語'.repeat(120) }, 'm4a');
  expect(name).toMatch(/^語{50,}_2027-01-06_17\.m4a$/);
});

test("a dictation's own text stays text, on one line", () => {
  const odd = { ...facts, name: '{author} $& $1', details: { reference: 'a\r\nBcc: b' } };
  expect(fillPattern('{name}: {ref}', odd)).toBe('{author} $& $1: a Bcc: b');
});

test.each([
  ['{nmae}', 'unknown-token'],
  ['{constructor}', 'unknown-token'],
  ['{}', 'unknown-token'],
  ['{name', 'unclosed-brace'],
  ['name}', 'unclosed-brace'],
])('%s is refused', (pattern, problem) => expect(patternProblem(pattern)).toBe(problem));

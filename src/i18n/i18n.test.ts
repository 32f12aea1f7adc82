import path from 'node:path';
import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { formatDuration, formats, plural } from './formats';
import { chooseLanguage, resolveLocale } from './locale';
import { defineMessages, translate } from './messages';

const formatsOf = (tag) => formats(resolveLocale('system', [tag]));
const plainSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  ['system', ['de-CH', 'en-US'], 'de', 'de-CH'],
  ['system', ['fr-CH', 'de-AT'], 'de', 'de-AT'],
  ['system', ['zh-Hant-TW'], 'en', 'en-TW'],
  ['system', [], 'en', 'en'],
  ['en', ['de-DE', 'en-GB'], 'en', 'en-GB'],
  ['de', ['en'], 'de', 'de'],
])('the choice %s on a system with %j gives %s as %s', (choice, systemTags, language, tag) => {
  expect(resolveLocale(choice, systemTags)).toEqual({ language, tag });
});

test.each([
  ['en-GB', '5 Mar 2020, 14:07', '1,234.5', '25%', '1.5 MB'],
  ['en-US', 'Mar 5, 2020, 2:07 PM', '1,234.5', '25%', '1.5 MB'],
  ['de-DE', '5. März 2020, 14:07', '1.234,5', '25 %', '1,5 MB'],
])('%s writes dates and numbers its own way', (tag, ...expected) => {
  const { dateTime, number, percent, size } = formatsOf(tag);
  const written = [dateTime(new Date(2020, 2, 5, 14, 7).getTime()), number(1234.5), percent(0.25), size(1_500_000)];
  expect(written.map(plainSpaces)).toEqual(expected);
});

test('a date of this year goes without it', () => {
  const at = new Date(new Date().getFullYear(), 2, 5, 14, 7).getTime();
  expect(formatsOf('de-DE').dateTime(at)).toBe('5. März, 14:07');
});

test('sizes and durations hold at their edges', () => {
  const sizes = [0, 500, 999_999, 1e9, 2e15].map(formatsOf('en-GB').size).map(plainSpaces);
  expect(sizes).toEqual(['0 kB', '0.5 kB', '1 MB', '1 GB', '2,000 TB']);
  expect([0, 499, 59_500, 3_599_500, 36_000_000].map(formatDuration)).toEqual([
    '0:00',
    '0:00',
    '1:00',
    '1:00:00',
    '10:00:00',
  ]);
});

test('messages and their plurals follow a change of language', () => {
  const messages = defineMessages({
    days: { en: (count) => plural(count, '# day', '# days'), de: (count) => plural(count, '# Tag', '# Tage') },
  });
  const spoken = () => [0, 1, 1.5, 2000].map(translate(messages).days);
  chooseLanguage('system', ['en-GB']);
  expect(spoken()).toEqual(['0 days', '1 day', '1.5 days', '2,000 days']);
  chooseLanguage('de', ['de-DE']);
  expect(spoken()).toEqual(['0 Tage', '1 Tag', '1,5 Tage', '2.000 Tage']);
});

describe('the type check', () => {
  const CASES = {
    whole: `translate(defineMessages({ a: { en: 'A', de: 'A' } })).a;`,
    'a missing language': `defineMessages({ a: { en: 'A' } });`,
    'a missing message': `translate(defineMessages({ a: { en: 'A', de: 'A' } })).b;`,
    'a value that one language drops': `defineMessages({ a: { en: (n: number) => String(n), de: 'A' } });`,
  };

  test('fails on each incomplete catalogue, and on no whole one', { timeout: 60_000 }, () => {
    const probe = path.join(__dirname, 'probe.ts');
    const source = [`import { defineMessages, translate } from './messages';`, ...Object.values(CASES)].join('\n');
    const options = { strict: true, types: [], lib: ['lib.es2022.d.ts'], skipLibCheck: true };
    const host = ts.createCompilerHost(options);
    host.readFile = (file) => (file === probe ? source : ts.sys.readFile(file));
    const program = ts.createProgram([probe], options, host);
    const file = program.getSourceFile(probe);
    const failing = program
      .getSemanticDiagnostics(file)
      .map(({ start }) => Object.keys(CASES)[file.getLineAndCharacterOfPosition(start).line - 1]);
    expect([...new Set(failing)]).toEqual(Object.keys(CASES).slice(1));
  });
});

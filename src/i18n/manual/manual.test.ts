import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { chapters } from '.';
import { spansOf } from './chapter';

const sources = globSync('src/{screens,i18n}/**/*.{ts,tsx}', { ignore: ['**/chapters/**', '**/*.test.*'] })
  .map((file) => readFileSync(file, 'utf8'))
  .join();

test.each(['en', 'de'])('each control that the manual names in %s has that name on a screen', (language) => {
  const controls = chapters
    .flatMap(({ blocks }) => blocks.flatMap((block) => block.items ?? block.words))
    .flatMap((words) => spansOf(words[language]))
    .filter(({ isControl }) => isControl);
  expect(controls.length).toBeGreaterThan(50);
  expect(controls.filter(({ text }) => !sources.includes(`${language}: '${text}'`))).toEqual([]);
});

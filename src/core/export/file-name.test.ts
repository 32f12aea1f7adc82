import { expect, test } from 'vitest';
import { safeFileName } from './file-name';

test.each([
  ['Dictation 2027-01-06 09:30', 'Dictation 2027-01-06 09-30.m4a'],
  ['Müller ./. Öz: "eilt"?', "Müller - Öz 'eilt'.m4a"],
  ['Mu\u0308ller', 'Müller.m4a'],
  ['12 O 345/26', '12 O 345-26.m4a'],
  ['CON', 'CON_.m4a'],
  ['nul.txt', 'nul_.txt.m4a'],
  ['Conrad', 'Conrad.m4a'],
  ['..', '_.m4a'],
  ['../../etc\\passwd', 'etc-passwd.m4a'],
  ['Ends in a dot.', 'Ends in a dot.m4a'],
  ['Two\r\nlines 🎉', 'Two lines.m4a'],
  ['~$lock #1 100%', '$lock 1 100.m4a'],
  ['U17-G4-P1-T20270106T0930-S95-FLetter', 'U17-G4-P1-T20270106T0930-S95-FLetter.m4a'],
  ['語'.repeat(120), `${'語'.repeat(60)}.m4a`],
])('%j is saved as %j', (name, expected) => {
  expect(safeFileName(name, 'm4a')).toBe(expected);
});

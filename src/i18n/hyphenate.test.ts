import { expect, test } from 'vitest';
import { hyphenate } from './hyphenate';

test.each([
  'Wohnungs-eigentümer-gemein-schaft',
  'Rechts-schutz-ver-sicherungs-angelegenheiten',
  'Berufungs-begründungs-schrift',
  'Ihre Versand-profile und die Rausch-unter-drückung',
  'Rechtsprechung',
  'relationships',
  'Anschrift',
  'https://steuerberatungsgesellschaft.example/oauth.html',
])('long words break only at their joints: %s', (expected) => {
  expect(hyphenate(expected.replaceAll('-', ''), 12).replaceAll('\u00AD', '-')).toBe(expected);
});

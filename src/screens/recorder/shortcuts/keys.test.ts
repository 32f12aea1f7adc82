import { expect, test } from 'vitest';
import { actionFor, ACTIONS, assign, keyFor, nameOfKey } from './keys';

test.each([
  [{ key: 'r' }, 'R'],
  [{ key: 'R' }, 'R'],
  [{ key: ' ' }, 'Space'],
  [{ key: 'Z', metaKey: true, shiftKey: true }, 'Ctrl+Shift+Z'],
  [{ key: '+', shiftKey: true }, '+'],
  [{ key: 'ß' }, 'ß'],
  [{ key: 'F9', ctrlKey: true, altKey: true }, 'Ctrl+Alt+F9'],
  [{ key: 'Unidentified', code: 'F21' }, 'F21'],
  [{ key: 'Unidentified', code: '' }, null],
  [{ key: 'Tab' }, null],
  [{ key: 'Shift', shiftKey: true }, null],
])('%o is named %s', (press, name) => {
  expect(nameOfKey(press)).toBe(name);
});

test('each key does one thing, also after it has been given to another action', () => {
  expect(new Set(ACTIONS.map((action) => keyFor(action, {}))).size).toBe(ACTIONS.length);
  const reassigned = assign('play', 'R', {});
  expect([actionFor('R', reassigned), actionFor('Space', reassigned)]).toEqual(['play', undefined]);
  expect(keyFor('record', reassigned)).toBe('');
  expect(assign('play', 'R', reassigned)).toEqual(reassigned);
});

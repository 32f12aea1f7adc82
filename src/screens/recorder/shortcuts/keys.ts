/** Each action's key until the user assigns another. An empty key means none. */
const DEFAULT_KEYS = {
  record: 'R',
  play: 'Space',
  stop: 'S',
  rewind: 'J',
  fastForward: 'L',
  toStart: 'Home',
  toEnd: 'End',
  slower: '-',
  faster: '+',
  mode: 'O',
  mark: 'M',
  previousMark: ',',
  nextMark: '.',
  undo: 'Ctrl+Z',
  redo: 'Ctrl+Shift+Z',
  send: 'Ctrl+Enter',
};

export type Action = keyof typeof DEFAULT_KEYS;
export const ACTIONS = Object.keys(DEFAULT_KEYS) as Action[];

type Reassigned = Readonly<Record<string, string>>;
type KeyPress = Pick<KeyboardEvent, 'key' | 'code' | 'ctrlKey' | 'metaKey' | 'altKey' | 'shiftKey'>;

export const keyFor = (action: Action, reassigned: Reassigned): string => reassigned[action] ?? DEFAULT_KEYS[action];

export const actionFor = (key: string, reassigned: Reassigned): Action | undefined =>
  ACTIONS.find((action) => keyFor(action, reassigned) === key);

/** A key does one thing, so the action that had it is left without. */
export function assign(action: Action, key: string, reassigned: Reassigned): Reassigned {
  const former = key ? actionFor(key, reassigned) : undefined;
  return { ...reassigned, ...(former && { [former]: '' }), [action]: key };
}

/** Tab and Escape stay with the browser, or a keyboard could not get about. */
const NOT_ASSIGNABLE = ['Control', 'Meta', 'Alt', 'AltGraph', 'Shift', 'CapsLock', 'Tab', 'Escape'];

/** Such as `Ctrl+Shift+Z`, where a Mac's Command key counts as Ctrl. Null for a key that cannot be a shortcut. */
export function nameOfKey({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): string | null {
  if (!key || NOT_ASSIGNABLE.includes(key)) return null;
  // Some pedals send keys for which the system has no character.
  const name = key === ' ' ? 'Space' : key === 'Unidentified' || key === 'Dead' ? code : key;
  // Shift is already part of a symbol, which differs between layouts.
  const symbol = name.length === 1 && name.toLowerCase() === name.toUpperCase();
  const base = name.length === 1 && name !== 'ß' ? name.toUpperCase() : name;
  const parts = [(ctrlKey || metaKey) && 'Ctrl', altKey && 'Alt', shiftKey && !symbol && 'Shift', base];
  return base ? parts.filter(Boolean).join('+') : null;
}

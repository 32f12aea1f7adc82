import type { Language } from '../locale';

/** The same words in each language. `**Record**` names a control exactly as the screen does. */
export type Words = Record<Language, string>;

export type Block =
  { kind: 'heading' | 'paragraph' | 'tip'; words: Words } | { kind: 'steps' | 'points'; items: Words[] };

export interface Chapter {
  /** Part of the chapter's address. */
  id: string;
  title: Words;
  /** One line for the table of contents. */
  summary: Words;
  blocks: Block[];
}

export const words = (en: string, de: string): Words => ({ en, de });

export const heading = (en: string, de: string): Block => ({ kind: 'heading', words: words(en, de) });
export const paragraph = (en: string, de: string): Block => ({ kind: 'paragraph', words: words(en, de) });
export const tip = (en: string, de: string): Block => ({ kind: 'tip', words: words(en, de) });
export const steps = (...items: Words[]): Block => ({ kind: 'steps', items });
export const points = (...items: Words[]): Block => ({ kind: 'points', items });

export interface Span {
  text: string;
  isControl: boolean;
}

export const spansOf = (text: string): Span[] =>
  text
    .split('**')
    .map((text, index) => ({ text, isControl: index % 2 === 1 }))
    .filter(({ text }) => text !== '');

import { createStore } from 'zustand/vanilla';

export type Language = 'en' | 'de';

export interface Locale {
  language: Language;
  /** The language with the user's region, such as `de-CH`, which decides how dates and numbers look. */
  tag: string;
}

const languageOf = (tag: string) => tag.split('-')[0];
const isLanguage = (code: string | undefined): code is Language => code === 'en' || code === 'de';

/** `systemTags` are the system's languages, the most wanted first. */
export function resolveLocale(preference: Language | 'system', systemTags: readonly string[]): Locale {
  const language = preference === 'system' ? (systemTags.map(languageOf).find(isLanguage) ?? 'en') : preference;
  const regionalTag = systemTags.find((tag) => languageOf(tag) === language) ?? systemTags[0];
  const region = regionalTag?.split('-').find((part) => /^[A-Z]{2}$/.test(part));
  return { language, tag: region ? `${language}-${region}` : language };
}

const runtimeTags = () => [new Intl.DateTimeFormat().resolvedOptions().locale];

export const localeStore = createStore<Locale>(() => resolveLocale('system', runtimeTags()));

export function chooseLanguage(preference: Language | 'system', systemTags: readonly string[] = runtimeTags()): void {
  localeStore.setState(resolveLocale(preference, systemTags));
}

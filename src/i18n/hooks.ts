import { useStore } from 'zustand';
import { type Formats, formats } from './formats';
import { type Language, localeStore } from './locale';
import { type Catalogue, type Messages, translate } from './messages';

export const useLanguage = (): Language => useStore(localeStore, (locale) => locale.language);

export const useMessages = <C extends Catalogue>(catalogue: C): Messages<C> => translate(catalogue, useLanguage());

export const useFormats = (): Formats => useStore(localeStore, formats);

import type { Language } from '@/i18n/locale';

/** Written by tools/generate whenever Metro starts. Each PDF is in Base64. */
export declare const pdfs: Record<Language, string>;

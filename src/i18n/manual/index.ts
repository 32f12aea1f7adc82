import type { Chapter } from './chapter';
import { firstDictation } from './chapters/first-dictation';

export const chapters: readonly Chapter[] = [firstDictation];

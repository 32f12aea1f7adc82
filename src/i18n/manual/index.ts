import type { Chapter } from './chapter';
import { correcting } from './chapters/correcting';
import { firstDictation } from './chapters/first-dictation';
import { handsFree } from './chapters/hands-free';
import { keepingOrder } from './chapters/keeping-order';
import { listening } from './chapters/listening';
import { recording } from './chapters/recording';
import { safety } from './chapters/safety';

export const chapters: readonly Chapter[] = [
  firstDictation,
  recording,
  listening,
  correcting,
  keepingOrder,
  handsFree,
  safety,
];

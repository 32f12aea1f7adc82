import type { Chapter } from './chapter';
import { correcting } from './chapters/correcting';
import { firstDictation } from './chapters/first-dictation';
import { handsFree } from './chapters/hands-free';
import { help } from './chapters/help';
import { keepingOrder } from './chapters/keeping-order';
import { listening } from './chapters/listening';
import { presets } from './chapters/presets';
import { recording } from './chapters/recording';
import { safety } from './chapters/safety';
import { sending } from './chapters/sending';

export const chapters: readonly Chapter[] = [
  firstDictation,
  recording,
  listening,
  correcting,
  sending,
  presets,
  keepingOrder,
  handsFree,
  safety,
  help,
];

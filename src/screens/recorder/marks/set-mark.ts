import type { Editor } from '@/core/editing/editor';
import { haptic } from '@/ui';
import { attempt } from '../../shared/attempt';

export const setMark = (editor: Editor): void => attempt(editor.marks.add().then(() => haptic('mark')));

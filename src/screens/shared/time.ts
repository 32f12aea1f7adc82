import { framesToMs } from '@/core/audio/grid';
import { formatDuration } from '@/i18n';

export const formatFrames = (frames: number): string => formatDuration(framesToMs(frames));

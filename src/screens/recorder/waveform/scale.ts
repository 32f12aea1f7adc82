import { FRAMES_PER_SECOND } from '@/core/audio/grid';

export const BAR_WIDTH = 3;
/** From one bar to the next. */
export const BAR_PITCH = 4;

/** Frames to a bar: at first about ten seconds fit on a phone, and at most two hours. */
export const ZOOM = { closest: 1, initial: 4, widest: 4096 } as const;

/** What part of a dictation a view shows, and how large. */
export interface Scale {
  width: number;
  height: number;
  framesPerBar: number;
  /** The frame in the middle of the view. */
  centre: number;
}

export const framesIn = (points: number, framesPerBar: number): number => (points / BAR_PITCH) * framesPerBar;

export const xOf = (frame: number, { width, centre, framesPerBar }: Scale): number =>
  width / 2 + ((frame - centre) / framesPerBar) * BAR_PITCH;

export const frameAt = (x: number, { width, centre, framesPerBar }: Scale): number =>
  centre + framesIn(x - width / 2, framesPerBar);

export const clampZoom = (framesPerBar: number): number => Math.max(ZOOM.closest, Math.min(ZOOM.widest, framesPerBar));

const TICK_SECONDS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];
const TICK_SPACING = 64;

/** The round seconds in view, far enough apart for their labels. */
export function tickSeconds(scale: Scale): number[] {
  const least = framesIn(TICK_SPACING, scale.framesPerBar) / FRAMES_PER_SECOND;
  const step = TICK_SECONDS.find((seconds) => seconds >= least) ?? 3600;
  const indexAt = (x: number) => Math.floor(frameAt(x, scale) / FRAMES_PER_SECOND / step);
  const first = Math.max(0, indexAt(0));
  return Array.from({ length: Math.max(0, indexAt(scale.width) - first + 1) }, (_, index) => (first + index) * step);
}

/** Every take is mono at this rate, so that any AAC takes can be copied into one file. */
export const SAMPLE_RATE = 44100;

/** Positions are whole frames of this many samples; milliseconds are only ever derived. */
export const FRAME_SAMPLES = 1024;

export const FRAMES_PER_SECOND = SAMPLE_RATE / FRAME_SAMPLES;

export const framesToMs = (frames: number): number => Math.round((frames * 1000) / FRAMES_PER_SECOND);

export const msToFrames = (ms: number): number => Math.round((ms * FRAMES_PER_SECOND) / 1000);

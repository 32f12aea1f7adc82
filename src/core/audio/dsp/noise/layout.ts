import { HOP } from '../stft';

/** The network hears and rules 43 Hz to 7.5 kHz in these bands, given by their edges in bins. */
export const BAND_BINS = [
  2, 5, 8, 12, 16, 20, 25, 30, 36, 43, 51, 60, 71, 84, 100, 120, 144, 172, 204, 240, 276, 312, 348,
];
export const BANDS = BAND_BINS.length - 1;
export const SPEECH_BINS = BAND_BINS[BANDS]!;

/** Gains are set per cell: single bins where harmonics stand apart, groups above 2.6 kHz, wide ones above the bands. */
export const CELL_BINS = [BAND_BINS[0]!];
for (let bin = CELL_BINS[0]!; bin < HOP;) CELL_BINS.push((bin += bin < 120 ? 1 : bin < SPEECH_BINS ? 4 : 52));
export const CELLS = CELL_BINS.length - 1;

/** The bands' edges in cells. */
export const BAND_CELLS = BAND_BINS.map((bin) => CELL_BINS.indexOf(bin));
export const SPEECH_CELLS = BAND_CELLS[BANDS]!;

/** A window's gains are set this many windows later, once it is clear whether a sound began a word or was a knock. */
export const LOOKAHEAD = 2;

import { SETTING_RANGES } from '../library/settings';

/** For a measurement that heard nothing at all. */
const FALLBACK_DB = -40;
/** The loudest fifth is left out: the tap that started the measurement, a cough, a door. */
const ROOM_QUANTILE = 0.8;
const HEADROOM_DB = 10;

/** A threshold that the room stays below, from a few seconds of `InputReading.levelDb` with nobody speaking. */
export function proposeThreshold(roomLevelsDb: readonly number[]): number {
  const levels = roomLevelsDb.filter((level) => !Number.isNaN(level)).sort((a, b) => a - b);
  const roomDb = levels[Math.floor(ROOM_QUANTILE * (levels.length - 1))];
  if (roomDb === undefined) return FALLBACK_DB;
  const { min, max } = SETTING_RANGES.thresholdDb;
  return Math.max(min, Math.min(max, Math.round(roomDb + HEADROOM_DB)));
}

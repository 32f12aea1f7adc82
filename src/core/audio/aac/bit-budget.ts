import { FRAMES_PER_SECOND } from '../grid';
import { ADTS_HEADER_BYTES } from './adts';

/** The standard's limit for one channel. The header is counted in, so that it holds however it is read. */
const LARGEST_PACKET_BYTES = 768;
/** The share of the bit rate that a take never exceeds. The rest pays for the closing packet and the container. */
const CEILING_SHARE = 0.95;
/** The share that unbroken sound settles at. */
const AIM_SHARE = 0.69;
/** Spending twice the aim makes the sound coarser by this much a second. */
const STEERING_DB_PER_SECOND = 5;
/** What pauses can save up for the speech after them. */
const LARGEST_CREDIT_DB = 20;
const LARGEST_COARSENESS_DB = 30;

/** Keeps every prefix of a take under the bit rate, and steers the quality slowly so that this limit is seldom met. */
export class BitBudget {
  private readonly ceilingBytes: number;
  private readonly aimBytes: number;
  private savedBytes = 0;
  private debtDb = 0;

  constructor(bitrateKbps: number) {
    const frameBytes = (bitrateKbps * 125) / FRAMES_PER_SECOND;
    this.ceilingBytes = CEILING_SHARE * frameBytes;
    this.aimBytes = AIM_SHARE * frameBytes;
  }

  /** The size that the next packet may have. Savings that were spent and then taken back are repaid by halves. */
  get limitBytes(): number {
    return Math.min(Math.max(this.savedBytes, -this.ceilingBytes / 2) + this.ceilingBytes, LARGEST_PACKET_BYTES);
  }

  /** How much more noise than ideal the next packet should allow. */
  get coarsenessDb(): number {
    return Math.max(this.debtDb, 0);
  }

  /** `squeezedDb` is how much coarser still the packet had to be made to fit. */
  spend(bytes: number, squeezedDb: number): void {
    const starved = this.limitBytes < LARGEST_PACKET_BYTES;
    const excess = (bytes - ADTS_HEADER_BYTES) / this.aimBytes - 1;
    const debtDb = this.debtDb + (excess * STEERING_DB_PER_SECOND) / FRAMES_PER_SECOND + (starved ? squeezedDb / 8 : 0);
    this.debtDb = Math.min(Math.max(debtDb, -LARGEST_CREDIT_DB), LARGEST_COARSENESS_DB);
    this.savedBytes += this.ceilingBytes - bytes;
  }

  takeBack(bytes: number): void {
    this.savedBytes -= this.ceilingBytes - bytes;
  }
}

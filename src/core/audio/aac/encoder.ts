import { fadeCurve } from '../dsp/splice';
import { FRAME_SAMPLES } from '../grid';
import { BAND_START, bandsUpTo, measureBands, rollOff } from './bands';
import { BitBudget } from './bit-budget';
import { Mdct } from './mdct';
import { NoiseAllowance } from './noise-allowance';
import { NoiseShaper } from './noise-shaper';
import { PacketWriter } from './packet-writer';
import { DB_PER_SCALE, Quantizer } from './quantizer';

const PROFILES = [
  { fromKbps: 128, bandwidthHz: 15800, snrDb: 44, tiltDb: 3, rangeDb: 75, onsetDb: 24 },
  { fromKbps: 64, bandwidthHz: 11700, snrDb: 31, tiltDb: 3, rangeDb: 73, onsetDb: 19 },
  { fromKbps: 16, bandwidthHz: 7500, snrDb: 23, tiltDb: 5, rangeDb: 70, onsetDb: 10 },
];

/** This share at the top of the bandwidth fades out. */
const EDGE_SHARE = 0.055;

/** Each decibel of noise saves about a sixth of a bit on each line that is coded. */
const BYTES_PER_LINE_AND_SCALE = DB_PER_SCALE / 6 / 8;
/** Beyond this size most lines carry an escape, which doubles that saving. */
const ESCAPING_BYTES_PER_LINE = 0.75;

/**
 * A variable-rate AAC-LC encoder for mono speech. Packet k covers frames k − 1 and k, so the sound is one frame late
 * and `finish` gives the last of it. Any packet may follow any other, also one from another encoder.
 */
export class AacEncoder {
  private readonly mdct = new Mdct();
  private readonly shaper = new NoiseShaper();
  private readonly lastFrame = new Float32Array(FRAME_SAMPLES);
  private readonly spectrum: Float32Array;
  private readonly edge: Float32Array;
  private readonly power: Float64Array;
  private readonly allowance: NoiseAllowance;
  private readonly quantizer: Quantizer;
  private readonly packets: PacketWriter;
  private readonly budget: BitBudget;
  private closing = false;

  /** `bitrateKbps` is the ceiling of the average rate. */
  constructor(bitrateKbps: number) {
    const profile = PROFILES.find(({ fromKbps }) => bitrateKbps >= fromKbps);
    if (!profile) throw new RangeError(`${bitrateKbps} kbps is too low a bit rate.`);
    const bands = bandsUpTo(profile.bandwidthHz);
    this.spectrum = new Float32Array(BAND_START[bands]!);
    this.edge = fadeCurve(Math.round(this.spectrum.length * EDGE_SHARE));
    this.power = new Float64Array(bands);
    this.allowance = new NoiseAllowance(bands, profile);
    this.quantizer = new Quantizer(bands);
    this.packets = new PacketWriter(this.quantizer, this.shaper);
    this.budget = new BitBudget(bitrateKbps);
  }

  /** Turns one frame of samples in −1…1 into one ADTS packet. */
  encode(frame: Float32Array): Uint8Array {
    const { spectrum, power, allowance, quantizer, budget } = this;
    this.lastFrame.set(frame);
    this.mdct.transform(frame, spectrum);
    rollOff(spectrum, this.edge);
    measureBands(spectrum, power);
    allowance.update(power, budget.coarsenessDb);
    // The mirror's kink looks like an onset, and noise that is gathered there would click at the join.
    if (allowance.onset && !this.closing) this.shaper.shape(spectrum, power, allowance.noise);
    else this.shaper.skip();
    quantizer.prepare(spectrum, power, allowance.noise);

    for (let coarser = 0, attempt = 0; ; attempt++) {
      quantizer.quantize(coarser);
      const packet = this.packets.write(spectrum);
      const excess = packet.length - budget.limitBytes;
      if (excess <= 0) {
        budget.spend(packet.length, coarser * DB_PER_SCALE);
        return packet;
      }
      const lines = spectrum.length;
      const saving = lines * BYTES_PER_LINE_AND_SCALE * (packet.length > lines * ESCAPING_BYTES_PER_LINE ? 2 : 1);
      coarser += Math.ceil(excess / saving) + attempt;
    }
  }

  /** The last packet overlaps what follows at a join. Silence there would be a step, and click; a mirror image is not. */
  finish(): Uint8Array {
    this.closing = true;
    return this.encode(this.lastFrame.slice().reverse());
  }

  /** A packet that is left out must not count towards the average rate. */
  discard(packet: Uint8Array): void {
    this.budget.takeBack(packet.length);
  }
}

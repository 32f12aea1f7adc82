import { ADTS_HEADER_BYTES } from './adts';
import { BAND_START } from './bands';
import { BitWriter } from './bit-writer';
import { CodebookChooser } from './codebook-chooser';
import { codebook, LARGEST_SCALE_STEP, SCALE_STEPS, ZERO_BOOK } from './codebooks';
import type { NoiseShaper } from './noise-shaper';
import type { Quantizer } from './quantizer';
import { writeLines } from './spectrum-writer';

const SINGLE_CHANNEL_ELEMENT = 0;
const END_ELEMENT = 7;
const SECTION_LENGTH_ESCAPE = 31;
/** Holds any attempt, even one with an escape on every line. */
const CAPACITY = 4096;

/** Writes a quantised spectrum as an ADTS packet: one raw_data_block with one long-window channel. */
export class PacketWriter {
  private readonly writer = new BitWriter(CAPACITY);
  private readonly chooser: CodebookChooser;

  constructor(
    private readonly quantized: Quantizer,
    private readonly shaper: NoiseShaper,
  ) {
    this.chooser = new CodebookChooser(quantized.peaks.length);
  }

  write(spectrum: Float32Array): Uint8Array {
    const { writer, chooser } = this;
    const { magnitudes, peaks, scales } = this.quantized;
    let bands = peaks.length;
    while (bands > 0 && peaks[bands - 1] === 0) bands--;
    chooser.choose(magnitudes, peaks, bands);
    const globalGain = bands > 0 ? scales[peaks.findIndex(Boolean)]! : 0;

    writer.restartAt(ADTS_HEADER_BYTES);
    writer.write(SINGLE_CHANNEL_ELEMENT, 3);
    writer.write(0, 4); // element_instance_tag
    writer.write(globalGain, 8);
    writer.write(0, 4); // reserved bit, ONLY_LONG_SEQUENCE, sine window
    writer.write(bands, 6);
    writer.write(0, 1); // no prediction
    this.eachSection(bands, (book, first, end) => this.writeSection(book, end - first));
    this.writeScales(bands, globalGain);
    writer.write(0, 1); // no pulses
    this.shaper.write(writer, bands);
    writer.write(0, 1); // no gain control
    this.eachSection(bands, (book, first, end) => {
      if (book === ZERO_BOOK) return;
      writeLines(writer, codebook(book), magnitudes, spectrum, BAND_START[first]!, BAND_START[end]!);
    });
    writer.write(END_ELEMENT, 3);

    const size = writer.finish();
    this.writeHeader(size);
    return writer.bytes.slice(0, size);
  }

  private writeHeader(size: number): void {
    const { writer } = this;
    writer.restartAt(0);
    writer.write(0xfff1, 16); // sync word, MPEG-4, no CRC
    writer.write(0x5040 >> 2, 14); // AAC-LC, 44.1 kHz, mono
    writer.write(size, 13);
    writer.write(0x7ff, 11); // variable rate
    writer.write(0, 2); // one block
  }

  private eachSection(bands: number, visit: (book: number, first: number, end: number) => void): void {
    const { books } = this.chooser;
    for (let first = 0, end = 0; first < bands; first = end) {
      const book = books[first]!;
      while (end < bands && books[end] === book) end++;
      visit(book, first, end);
    }
  }

  private writeSection(book: number, bands: number): void {
    this.writer.write(book, 4);
    for (let left = bands; left >= 0; left -= SECTION_LENGTH_ESCAPE) {
      this.writer.write(Math.min(left, SECTION_LENGTH_ESCAPE), 5);
    }
  }

  private writeScales(bands: number, globalGain: number): void {
    const { books } = this.chooser;
    const { peaks, scales } = this.quantized;
    const { codes, lengths } = SCALE_STEPS;
    for (let band = 0, previous = globalGain; band < bands; band++) {
      if (books[band] === ZERO_BOOK) continue;
      const scale = peaks[band] === 0 ? previous : scales[band]!;
      const symbol = scale - previous + LARGEST_SCALE_STEP;
      this.writer.write(codes[symbol]!, lengths[symbol]!);
      previous = scale;
    }
  }
}

import { BAND_START } from './bands';
import { codebook, ESCAPE, ESCAPE_BOOK, ZERO_BOOK } from './codebooks';

const BOOKS = ESCAPE_BOOK + 1;
const SECTION_BITS = 9;
const QUAD_BASE = 3;
const PAIR_BASE = ESCAPE + 1;
/** A band is tried with the first book that can hold it, and with this many from there. */
const CANDIDATES = 4;

/** The bits that a group of magnitudes takes. A signed book's cost hardly depends on the signs. */
function groupBits(book: number, magnitudes: number[]): number {
  const { signed, largest, base, lengths } = codebook(book);
  const symbol = magnitudes.reduce((sum, value) => sum * base + Math.min(value, largest) + (signed ? largest : 0), 0);
  return lengths[symbol]! + (signed ? 0 : magnitudes.filter(Boolean).length);
}

/** For each group of magnitudes, its cost in four books, a byte each: one addition then counts for all four. */
function costTable(firstBook: number, base: number, lines: number): Uint32Array {
  const places = Array.from({ length: lines }, (_, line) => base ** (lines - 1 - line));
  return new Uint32Array(base ** lines).map((_, group) => {
    const magnitudes = places.map((place) => Math.floor(group / place) % base);
    let costs = 0;
    for (let book = Math.min(firstBook + 3, ESCAPE_BOOK); book >= firstBook; book--) {
      costs = costs * 256 + groupBits(book, magnitudes);
    }
    return costs;
  });
}

const createTables = () => ({
  quads: costTable(1, QUAD_BASE, 4),
  smallPairs: costTable(5, PAIR_BASE, 2),
  largePairs: costTable(9, PAIR_BASE, 2),
});
let sharedTables: ReturnType<typeof createTables> | undefined;

const firstBookFor = (peak: number): number =>
  peak <= 2 ? (peak <= 1 ? 1 : 3) : peak <= 4 ? 5 : peak <= 7 ? 7 : peak <= 12 ? 9 : ESCAPE_BOOK;

/** Finds the cheapest codebook for each band, given that every change of book starts a section (Viterbi). */
export class CodebookChooser {
  readonly books: Uint8Array;
  private readonly tables = (sharedTables ??= createTables());
  /** The least bits up to the current band, by the book that it ends in. */
  private readonly totals = new Float64Array(BOOKS);
  /** By band, one bit for each book whose best path comes from the same book. */
  private readonly continued: Int32Array;
  private readonly cheapest: Uint8Array;

  constructor(bands: number) {
    this.books = new Uint8Array(bands);
    this.continued = new Int32Array(bands);
    this.cheapest = new Uint8Array(bands);
  }

  choose(magnitudes: Int32Array, peaks: Int32Array, bands: number): void {
    const { books, totals, continued, cheapest } = this;
    let least = 0;
    let from = 0;
    let to = -1;
    for (let band = 0; band < bands; band++) {
      const peak = peaks[band]!;
      const first = firstBookFor(peak);
      const last = Math.min(first + CANDIDATES - 1, ESCAPE_BOOK);
      const fresh = least + SECTION_BITS;
      let costs = 0;
      let stays = 0;
      least = Infinity;
      for (let book = peak === 0 ? ZERO_BOOK : first; book <= last; book++) {
        const slot = (book - 1) & 3;
        if (book === first || slot === 0) costs = this.bandCosts(magnitudes, band, book);
        // The one bit is for the scale factor, which a band in the zero book does not have.
        let total = book === ZERO_BOOK ? 0 : 1 + ((costs >>> (slot * 8)) & 255);
        if (book >= from && book <= to && totals[book]! <= fresh) {
          total += totals[book]!;
          stays |= 1 << book;
        } else total += fresh;
        totals[book] = total;
        if (total < least) {
          least = total;
          cheapest[band] = book;
        }
      }
      continued[band] = stays;
      from = peak === 0 ? ZERO_BOOK : first;
      to = last;
    }
    for (let band = bands - 1, stays = false, book = 0; band >= 0; band--) {
      if (!stays) book = cheapest[band]!;
      books[band] = book;
      stays = (continued[band]! & (1 << book)) !== 0;
    }
  }

  /** The packed costs of a band in the four books that `book` is one of. */
  private bandCosts(magnitudes: Int32Array, band: number, book: number): number {
    const end = BAND_START[band + 1]!;
    let line = BAND_START[band]!;
    let costs = 0;
    if (book < 5) {
      const { quads } = this.tables;
      while (line < end) {
        const high = magnitudes[line++]! * QUAD_BASE + magnitudes[line++]!;
        costs += quads[(high * QUAD_BASE + magnitudes[line++]!) * QUAD_BASE + magnitudes[line++]!]!;
      }
    } else if (book < ESCAPE_BOOK) {
      const pairs = book < 9 ? this.tables.smallPairs : this.tables.largePairs;
      while (line < end) costs += pairs[magnitudes[line++]! * PAIR_BASE + magnitudes[line++]!]!;
    }
    // Where only the escape book will do, its cost changes no choice.
    return costs;
  }
}

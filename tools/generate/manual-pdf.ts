import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Language } from '@/i18n/locale';
import { chapters } from '@/i18n/manual';
import { type Block, type Chapter, spansOf } from '@/i18n/manual/chapter';
import { manualMessages } from '@/i18n/manual/messages';
import { type Messages, translate } from '@/i18n/messages';
import { palettes } from '@/ui/tokens';

const colors = palettes.light;
const typeface = (weight: string) => require.resolve(`@expo-google-fonts/archivo/${weight}/Archivo_${weight}.ttf`);
const REGULAR = typeface('400Regular');
const SEMIBOLD = typeface('600SemiBold');
const HEAVY = typeface('800ExtraBold');

// In points. A5 can be read on a phone without zooming, and prints two to a sheet.
const PAGE = { width: 419.53, height: 595.28 };
const MARGIN = { top: 44, bottom: 56, left: 44, right: 44 };
const WIDTH = PAGE.width - MARGIN.left - MARGIN.right;
const BODY = { size: 10.5, lineGap: 3.5 };
const INDENT = 20;
const BLOCK_GAP = 8;
const CHAPTER_GAP = 26;
/** A chapter begins on a page only if this much of it is left. */
const CHAPTER_START = 200;

/** The manual as a tagged PDF with a linked table of contents and bookmarks. */
export function setManual(language: Language): Promise<Buffer> {
  return new Typesetter(language).set();
}

class Typesetter {
  private readonly t: Messages<typeof manualMessages>;
  private readonly pdf: PDFKit.PDFDocument;
  private readonly root: PDFKit.PDFStructureElement;

  constructor(private readonly language: Language) {
    this.t = translate(manualMessages, language);
    this.pdf = new PDFDocument({
      size: [PAGE.width, PAGE.height],
      margins: MARGIN,
      bufferPages: true,
      tagged: true,
      pdfVersion: '1.7',
      lang: language,
      displayTitle: true,
      font: REGULAR,
      // A fixed date gives the same bytes each time, so that Metro's cache holds.
      info: { Title: this.t.fileName, CreationDate: new Date(0) },
    });
    this.root = this.pdf.struct('Document');
    this.pdf.addStructure(this.root);
  }

  set(): Promise<Buffer> {
    this.cover();
    // The table of contents is filled in last.
    this.pdf.addPage().y = PAGE.height;
    const contents = this.pdf.struct('Sect');
    this.root.add(contents);
    const firstPages = chapters.map((chapter, index) => this.chapter(chapter, index + 1));
    this.contents(contents, firstPages);
    this.footers();
    this.root.end();
    this.pdf.end();
    return buffer(this.pdf);
  }

  private cover(): void {
    const { pdf, t } = this;
    this.decorate(() => {
      pdf.rect(0, 0, PAGE.width, PAGE.height).fill(colors.signal);
      pdf.circle(PAGE.width - MARGIN.right - 56, PAGE.height - MARGIN.bottom - 56, 56).fill(colors.record);
      pdf.rect(MARGIN.left, 132, WIDTH, 5).fill(colors.ink);
    });
    this.tag('Title', () => pdf.font(HEAVY).fontSize(52).fillColor(colors.ink).text(t.title, MARGIN.left, 64));
    this.tag('P', () => pdf.fontSize(20).text(t.product, MARGIN.left, 154));
    this.tag('P', () => pdf.font(REGULAR).fontSize(14).text(t.detail, MARGIN.left, 182));
  }

  private contents(section: PDFKit.PDFStructureElement, firstPages: number[]): void {
    const { pdf, language } = this;
    pdf.switchToPage(1);
    pdf.y = MARGIN.top;
    this.title(this.t.contents, section);
    const top = pdf.y;
    const pitch = Math.min(40, (PAGE.height - MARGIN.bottom - top) / chapters.length);
    chapters.forEach(({ id, title, summary }, index) => {
      const y = top + index * pitch;
      const left = MARGIN.left + INDENT + 4;
      const entry = () => {
        pdf.font(HEAVY).fontSize(11).fillColor(colors.ink);
        pdf.text(`${index + 1}`, MARGIN.left, y);
        pdf.font(SEMIBOLD).text(title[language], left, y);
        pdf.text(`${firstPages[index]}`, left, y, { align: 'right' });
        pdf.font(REGULAR).fontSize(8.5).fillColor(colors.quiet);
        pdf.text(summary[language], left, y + 13, { lineBreak: false });
      };
      this.tag('P', entry, section);
      pdf.goTo(MARGIN.left, y - 3, WIDTH, pitch, id);
    });
  }

  /** Gives the number of its first page. */
  private chapter({ id, title, blocks }: Chapter, number: number): number {
    const { pdf } = this;
    const name = `${number}  ${title[this.language]}`;
    pdf.y += CHAPTER_GAP;
    this.makeRoom(CHAPTER_START);
    pdf.addNamedDestination(id, 'XYZ', 0, pdf.y - MARGIN.top, null);
    pdf.outline.addItem(name);
    const firstPage = pdf.bufferedPageRange().count;
    this.title(name);
    blocks.forEach((block, index) => this.block(block, blocks[index + 1]));
    return firstPage;
  }

  private title(text: string, parent = this.root): void {
    const { pdf } = this;
    pdf.font(HEAVY).fontSize(21).fillColor(colors.ink);
    this.tag('H1', () => pdf.text(text, MARGIN.left), parent);
    this.decorate(() => pdf.rect(MARGIN.left, pdf.y + 6, WIDTH, 2.5).fill(colors.ink));
    pdf.y += 22;
  }

  private block(block: Block, next?: Block): void {
    const { pdf, language } = this;
    switch (block.kind) {
      case 'heading': {
        const below = next && ('words' in next ? next.words : next.items[0]);
        this.makeRoom(30 + this.heightOf(below?.[language] ?? '', WIDTH - INDENT));
        if (pdf.y > MARGIN.top) pdf.y += 6;
        pdf.font(HEAVY).fontSize(13).fillColor(colors.ink);
        this.tag('H2', () => pdf.text(block.words[language], MARGIN.left));
        pdf.y += 6;
        return;
      }
      case 'paragraph':
        this.makeRoom(this.heightOf(block.words[language], WIDTH));
        this.tag('P', () => this.body(block.words[language], MARGIN.left, WIDTH));
        break;
      case 'tip':
        this.tip(`**${this.t.tip}:** ${block.words[language]}`);
        break;
      case 'steps':
      case 'points':
        block.items.forEach((item, index) => this.item(block.kind === 'steps' ? `${index + 1}` : '•', item[language]));
    }
    pdf.y += BLOCK_GAP;
  }

  private item(marker: string, text: string): void {
    const { pdf } = this;
    this.makeRoom(this.heightOf(text, WIDTH - INDENT));
    this.tag('P', () => {
      const { y } = pdf;
      pdf.font(HEAVY).fillColor(colors.ink).text(marker, MARGIN.left, y);
      pdf.y = y;
      this.body(text, MARGIN.left + INDENT, WIDTH - INDENT);
    });
    pdf.y += 3;
  }

  private tip(text: string): void {
    const { pdf } = this;
    const padding = 9;
    const width = WIDTH - 2 * padding;
    const height = this.heightOf(text, width) + 2 * padding - BODY.lineGap;
    this.makeRoom(height);
    const top = pdf.y;
    this.decorate(() => pdf.rect(MARGIN.left, top, WIDTH, height).fill(colors.signalWash));
    pdf.y += padding;
    this.tag('P', () => this.body(text, MARGIN.left + padding, width));
    pdf.y = top + height + 3;
  }

  private body(text: string, left: number, width: number): void {
    writeSpans(this.pdf.fillColor(colors.ink), text, left, width);
  }

  /** Bold words are wider, so only setting the text tells its height. */
  private heightOf(text: string, width: number): number {
    this.pdf.fontSize(BODY.size);
    scratch.y = 0;
    writeSpans(scratch, text, 0, width);
    return scratch.y;
  }

  /** No block is split between pages. */
  private makeRoom(height: number): void {
    if (this.pdf.y + height > PAGE.height - MARGIN.bottom) this.pdf.addPage();
  }

  private footers(): void {
    const { pdf } = this;
    for (let page = 1; page < pdf.bufferedPageRange().count; page++) {
      // Text below the margin would start a new page.
      pdf.switchToPage(page);
      pdf.page.margins.bottom = 0;
      this.decorate(() => {
        const y = PAGE.height - 36;
        pdf.font(REGULAR).fontSize(8).fillColor(colors.quiet).text(this.t.fileName, MARGIN.left, y);
        pdf.font(SEMIBOLD).text(`${page + 1}`, MARGIN.left, y, { align: 'right' });
      });
    }
  }

  private tag(role: string, draw: () => unknown, parent = this.root): void {
    parent.add(this.pdf.struct(role, {}, () => void draw()));
  }

  /** For what a screen reader skips. */
  private decorate(draw: () => unknown): void {
    this.pdf.markContent('Artifact');
    draw();
    this.pdf.endMarkedContent();
  }
}

const scratch = new PDFDocument({ margin: 0, font: REGULAR });

function writeSpans(pdf: PDFKit.PDFDocument, text: string, left: number, width: number): void {
  // PDFKit may break a line between any two spans, which would begin the next with a full stop or a space.
  const spans = spansOf(text.replace(/(\S)\*\*([.,:;]* ?)/g, '$1$2**'));
  pdf.x = left;
  pdf.fontSize(BODY.size);
  spans.forEach(({ text, isControl }, index) =>
    pdf
      .font(isControl ? SEMIBOLD : REGULAR)
      .text(text, { width, lineGap: BODY.lineGap, continued: index < spans.length - 1 }),
  );
}

import type { PdfDocument } from './document';
import type { Fonts } from './fonts';
import type { CardSheets } from './draw-cards';

export const PDF_TYPE = 'application/pdf';

/** Keep one for the life of the process. It loads its libraries and fonts with the first document. */
export class PdfRenderer {
  private fonts: Fonts | undefined;

  /** @param fontsDir The operator's fonts, for scripts that the bundled ones lack. It need not exist. */
  constructor(
    private readonly fontsDir: string,
    private readonly warn: (message: string) => void,
  ) {}

  render(document: PdfDocument): Promise<Buffer> {
    return this.renderAll([document]);
  }

  /** One file, in which each document starts a page. Other work gets a turn between them. */
  async renderAll(documents: Iterable<PdfDocument> | AsyncIterable<PdfDocument>): Promise<Buffer> {
    const { drawDocuments } = await import('./draw-document');
    return this.draw((fonts) => drawDocuments(documents, fonts));
  }

  async renderCards(sheets: CardSheets): Promise<Buffer> {
    const { drawCards } = await import('./draw-cards');
    return this.draw((fonts) => drawCards(sheets, fonts));
  }

  private async draw(work: (fonts: Fonts) => Promise<{ bytes: Buffer; missing: number }>): Promise<Buffer> {
    const { loadFonts } = await import('./fonts');
    this.fonts ??= loadFonts(this.fontsDir, this.warn);
    const { bytes, missing } = await work(this.fonts);
    if (missing > 0) {
      this.warn(
        `A PDF shows ${missing} character(s) as codes, since no font has them. Add one to ${this.fontsDir} and restart.`,
      );
    }
    return bytes;
  }
}

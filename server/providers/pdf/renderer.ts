import type { PdfDocument } from './document';
import type { Fonts } from './fonts';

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
    const [{ loadFonts }, { drawDocuments }] = await Promise.all([import('./fonts'), import('./draw-document')]);
    this.fonts ??= loadFonts(this.fontsDir, this.warn);
    const { bytes, missing } = await drawDocuments(documents, this.fonts);
    if (missing > 0) {
      this.warn(
        `A PDF shows ${missing} character(s) as codes, since no font has them. Add one to ${this.fontsDir} and restart.`,
      );
    }
    return bytes;
  }
}

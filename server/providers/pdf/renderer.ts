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

  async render(document: PdfDocument): Promise<Buffer> {
    const [{ loadFonts }, { drawDocument }] = await Promise.all([import('./fonts'), import('./draw-document')]);
    this.fonts ??= loadFonts(this.fontsDir, this.warn);
    const { bytes, missing } = await drawDocument(document, this.fonts);
    if (missing > 0) {
      this.warn(
        `A PDF shows ${missing} character(s) as codes, since no font has them. Add one to ${this.fontsDir} and restart.`,
      );
    }
    return bytes;
  }
}

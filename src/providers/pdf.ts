import type * as PdfJs from 'pdfjs-dist';

/** Safari leaves a larger canvas blank. */
const MOST_CANVAS_PIXELS = 16_000_000;

export interface PdfPage {
  /** Width over height. */
  shape: number;
  /** The page at this many CSS pixels across: its picture, then a layer of text to select, search and read aloud. */
  draw(width: number): Promise<HTMLElement[]>;
}

export interface Pdf {
  pageCount: number;
  page(number: number): Promise<PdfPage>;
  close(): Promise<void>;
}

/** pdf.js is served as it was published, and the service worker keeps it for use offline. */
function asset(path: string): string {
  return new URL(`pdfjs/${path}`, document.baseURI).href;
}

async function draw(library: typeof PdfJs, page: PdfJs.PDFPageProxy, width: number): Promise<HTMLElement[]> {
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const density = Math.min(devicePixelRatio, Math.sqrt(MOST_CANVAS_PIXELS / (viewport.width * viewport.height)));
  const canvas = document.createElement('canvas');
  canvas.width = Math.floor(viewport.width * density);
  canvas.height = Math.floor(viewport.height * density);
  const container = document.createElement('div');
  container.className = 'pdf-text';
  container.style.setProperty('--total-scale-factor', String(viewport.scale * viewport.userUnit));
  await page.render({ canvas, viewport, transform: [density, 0, 0, density, 0, 0] }).promise;
  await new library.TextLayer({ container, viewport, textContentSource: page.streamTextContent() }).render();
  page.cleanup();
  return [canvas, container];
}

/** Rejects if the file is damaged or needs a password. */
export async function openPdf(bytes: Blob): Promise<Pdf> {
  const library = (await import(asset('pdf.min.mjs'))) as typeof PdfJs;
  library.GlobalWorkerOptions.workerSrc = asset('pdf.worker.min.mjs');
  const task = library.getDocument({
    data: await bytes.arrayBuffer(),
    cMapUrl: asset('cmaps/'),
    standardFontDataUrl: asset('standard_fonts/'),
    wasmUrl: asset('wasm/'),
    // The content security policy allows no WebAssembly, so scanned pages use the decoders' script versions.
    useWasm: false,
    verbosity: library.VerbosityLevel.ERRORS,
  });
  const pdf = await task.promise.catch(async (error: unknown) => {
    await task.destroy();
    throw error;
  });
  return {
    pageCount: pdf.numPages,
    close: () => task.destroy(),
    async page(number): Promise<PdfPage> {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      return { shape: width / height, draw: (across) => draw(library, page, across) };
    },
  };
}

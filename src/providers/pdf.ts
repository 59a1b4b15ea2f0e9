import type * as PdfJs from 'pdfjs-dist';

/** Safari leaves a larger canvas blank. */
const MOST_CANVAS_PIXELS = 16_000_000;

export interface PdfPage {
  /** Width over height. */
  shape: number;
  /** The page at this many CSS pixels across: its picture, a layer of text to select and read aloud, then its links. */
  draw(width: number, turnTo: (page: number) => void): Promise<HTMLElement[]>;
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

interface Annotation {
  subtype: string;
  rect: [number, number, number, number];
  url?: string;
  dest?: string | unknown[];
}

async function pageNumberOf(pdf: PdfJs.PDFDocumentProxy, dest: string | unknown[]): Promise<number> {
  const [target] = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest) ?? [];
  return 1 + (typeof target === 'number' ? target : await pdf.getPageIndex(target as { num: number; gen: number }));
}

/** Links to the web, to mail and to other pages. A PDF's scripts and other actions are left out. */
async function linksOn(
  pdf: PdfJs.PDFDocumentProxy,
  page: PdfJs.PDFPageProxy,
  turnTo: (page: number) => void,
): Promise<HTMLElement[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = (await page.getAnnotations().catch(() => [])) as Annotation[];
  return annotations.flatMap(({ subtype, rect, url = '', dest }) => {
    const isWeb = /^(https?|mailto):/i.test(url);
    if (subtype !== 'Link' || !(isWeb || dest)) return [];
    const link = isWeb
      ? Object.assign(document.createElement('a'), {
          href: url,
          target: '_blank',
          rel: 'noopener noreferrer',
          title: url,
        })
      : Object.assign(document.createElement('button'), { type: 'button', title: 'Go to another page' });
    if (!isWeb && dest) link.onclick = (): void => void pageNumberOf(pdf, dest).then(turnTo, () => undefined);
    const [x1, y1] = viewport.convertToViewportPoint(rect[0], rect[1]) as [number, number];
    const [x2, y2] = viewport.convertToViewportPoint(rect[2], rect[3]) as [number, number];
    const across = (x: number): string => `${(100 * x) / viewport.width}%`;
    const down = (y: number): string => `${(100 * y) / viewport.height}%`;
    link.className = 'pdf-link';
    Object.assign(link.style, {
      left: across(Math.min(x1, x2)),
      top: down(Math.min(y1, y2)),
      width: across(Math.abs(x2 - x1)),
      height: down(Math.abs(y2 - y1)),
    });
    return [link];
  });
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
  await import(asset('missing-features.mjs'));
  const library = (await import(asset('pdf.min.mjs'))) as typeof PdfJs;
  library.GlobalWorkerOptions.workerSrc = asset('worker.mjs');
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
      return {
        shape: width / height,
        draw: async (across, turnTo) => [...(await draw(library, page, across)), ...(await linksOn(pdf, page, turnTo))],
      };
    },
  };
}

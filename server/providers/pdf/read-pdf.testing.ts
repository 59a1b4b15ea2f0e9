import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

// pdf.js expects this of Node.js 22.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};

export interface PlacedText {
  text: string;
  left: number;
  right: number;
  /** Of the baseline, from the top of the page. */
  y: number;
}

/** The pieces of text on each page, as a PDF viewer finds them. */
export async function pdfPages(bytes: Uint8Array): Promise<PlacedText[][]> {
  const loading = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  try {
    const pdf = await loading.promise;
    const pages: PlacedText[][] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { items } = await page.getTextContent();
      pages.push(
        items.flatMap((item) => {
          if (!('str' in item) || item.str.trim() === '') return [];
          const [, , , , left, fromBottom] = item.transform;
          return { text: item.str, left, right: left + item.width, y: page.view[3]! - fromBottom };
        }),
      );
    }
    return pages;
  } finally {
    await loading.destroy();
  }
}

/** All the text, with single spaces between cells, lines and pages. */
export async function pdfText(bytes: Uint8Array): Promise<string> {
  const pieces = (await pdfPages(bytes)).flat();
  const touches = (a: PlacedText | undefined, b: PlacedText) =>
    a && Math.abs(a.y - b.y) < 1 && Math.abs(b.left - a.right) < 1;
  const text = pieces.map((piece, index) => (touches(pieces[index - 1], piece) ? '' : ' ') + piece.text).join('');
  return text.replace(/\s+/g, ' ').trim();
}

import type { Locator, Page } from '@playwright/test';
import PDFDocument from 'pdfkit';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

/** A real PDF with one line of text on each page. */
export function pdfWith(...pages: string[]): Promise<Buffer> {
  const pdf = new PDFDocument({ autoFirstPage: false });
  for (const line of pages) pdf.addPage().fontSize(36).text(line);
  pdf.end();
  return buffer(pdf);
}

export async function chooseFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a file|files)$/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function downloaded(page: Page, button: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).click();
  return readFile(await (await download).path());
}

/** How many pixels of a canvas are dark, which tells a drawn page from a blank one. */
export function inkOn(canvas: Locator): Promise<number> {
  return canvas.evaluate((element: HTMLCanvasElement) => {
    const pixels = element.getContext('2d')?.getImageData(0, 0, element.width, element.height).data ?? [];
    return pixels.filter((value, index) => index % 4 === 0 && value < 100 && pixels[index + 3] === 255).length;
  });
}

/** Has the browser refuse to store more than this for the page's origin, until the returned function is called. */
export async function limitStorage(page: Page, quotaSize: number): Promise<() => Promise<unknown>> {
  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => browser.send('Storage.overrideQuotaForOrigin', { origin });
}

import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const STRUCTURE = ['region', 'landmark-one-main', 'landmark-unique', 'page-has-heading-one', 'empty-heading'];

/** axe is put into the page once, since loading it costs more than running it. */
export async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  return page.evaluate(
    async ([tags, extra]) => {
      const { axe } = window as unknown as { axe: typeof import('axe-core') };
      const dialog = document.querySelector('ion-modal.show-modal:not(.overlay-hidden)');
      const { violations } = await axe.run(dialog ?? document, {
        runOnly: tags,
        rules: Object.fromEntries(extra.map((id) => [id, { enabled: !dialog }])),
        resultTypes: ['violations'],
        preload: false,
      });
      return violations.map(
        ({ id, nodes }) =>
          `${id} (${nodes.length}): ${nodes[0]?.html.slice(0, 160)} ${nodes[0]?.any[0]?.message ?? ''}`,
      );
    },
    [WCAG_22_AA, STRUCTURE] as const,
  );
}

/** Whatever runs past the screen or is cut off by its sheet. A part made to scroll sideways, such as a grid, may. */
export function overflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const found: Element[] = [];
    const visit = (parent: Element, limit: number): void => {
      for (const element of parent.children) {
        const style = getComputedStyle(element);
        if (style.display === 'none' || style.visibility === 'hidden' || element.matches('svg, ion-refresher'))
          continue;
        const { width, right } = element.getBoundingClientRect();
        if (width > 1 && right > limit + 1) {
          found.push(element);
          continue;
        }
        const isColumn = element.matches('.column, .dialog-body, app-public-page');
        const mayScroll = /auto|scroll/.test(style.overflowX) && !isColumn;
        if (mayScroll || style.textOverflow === 'ellipsis' || element.matches('.visually-hidden')) continue;
        if (isColumn && element.scrollWidth > element.clientWidth + 1) found.push(element);
        visit(element, style.overflowX === 'visible' || width === 0 ? limit : Math.min(limit, right));
      }
    };
    visit(document.body, innerWidth);
    return found
      .slice(0, 3)
      .map(
        ({ localName, className, textContent }) =>
          `overflow at ${innerWidth} px: ${localName}.${className} "${textContent?.trim().slice(0, 40)}"`,
      );
  });
}

/** The headings of the empty and failed states in view. */
export function emptyStates(page: Page): Promise<string[]> {
  return page.locator('app-empty > .serif').filter({ visible: true }).allInnerTexts();
}

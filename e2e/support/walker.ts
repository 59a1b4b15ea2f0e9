import { expect, type Page, type Request } from '@playwright/test';

export interface View {
  mode: 'ios' | 'md';
  theme: 'light' | 'dark';
  width: number;
  height: number;
  textScale: number;
}

const QUIET_MS = 60;

/** Moves through the app without reloading it, and knows when a screen has finished loading. */
export class Walker {
  private readonly pending = new Set<Request>();
  private lastActivity = 0;

  constructor(readonly page: Page) {
    page.on('request', (request) => {
      if (!request.url().includes('/api/events')) this.pending.add(request);
    });
    const ended = (request: Request): void => {
      if (this.pending.delete(request)) this.lastActivity = Date.now();
    };
    page.on('requestfinished', ended).on('requestfailed', ended);
  }

  async start({ mode, theme, ...size }: View): Promise<void> {
    await this.page.emulateMedia({ colorScheme: theme });
    await this.page.setViewportSize(size);
    await this.page.goto(`/sign-in?ionic:mode=${mode}`);
    await expect(this.page.locator('html')).toHaveAttribute('mode', mode);
  }

  async resize({ width, height, textScale }: Omit<View, 'mode' | 'theme'>): Promise<void> {
    const wasScaled = await this.page.evaluate((scale) => {
      const { style } = document.documentElement;
      const before = style.getPropertyValue('--text-scale');
      style.setProperty('--text-scale', scale);
      return before === scale;
    }, String(textScale));
    if (wasScaled && this.page.viewportSize()?.width === width) return;
    await this.page.setViewportSize({ width, height });
    if (!(await this.painted()) || this.pending.size > 0) await this.settled();
  }

  /** As the Back button would, so that Ionic drops the pages before it. */
  async go(address: string): Promise<void> {
    await this.page.evaluate((url) => {
      const state = { navigationId: -Date.now() };
      history.pushState(state, '', url);
      dispatchEvent(new PopStateEvent('popstate', { state }));
    }, address);
    await this.settled();
  }

  async settled(): Promise<void> {
    this.lastActivity = Date.now();
    const isQuiet = (): boolean => this.pending.size === 0 && Date.now() - this.lastActivity > QUIET_MS;
    const isSettled = async (): Promise<boolean> => (await this.painted()) && isQuiet();
    await expect.poll(isSettled, { message: `${this.page.url()} loads`, intervals: [20], timeout: 30_000 }).toBe(true);
  }

  /** Waits for layout to catch up, then says whether nothing is still loading. */
  private painted(): Promise<boolean> {
    return this.page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      const shown = (selector: string): Element[] =>
        [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
      return shown('h1').length === 1 && shown('.skeleton, .sheet[aria-busy=true], .ion-page-invisible').length === 0;
    });
  }
}

import type { BrowserContext, BrowserContextOptions, Page, Route } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleForPhones } from '../../scripts/phone-bundle';
import type { ServerProcess } from '../../scripts/server-process';
import { FakePhone, installBridge } from '../../src/providers/fake-phone.testing';
import { PHONE } from './screens';

export const APP = 'https://localhost';
export const COLLEGE = 'https://portal.college.test';

type NewPage = (options: BrowserContextOptions) => Promise<Page>;

/** The bundle that the phone projects carry, in Chromium, at Android's origin and over a fake native side. */
export class PhoneApp {
  readonly phone = new FakePhone('android');
  private readonly folder = mkdtempSync(join(tmpdir(), 'campus-phone-'));
  private context: BrowserContext | undefined;

  constructor(
    private readonly newPage: NewPage,
    private readonly server: ServerProcess,
  ) {}

  install(fixedAddress?: string): Promise<void> {
    return bundleForPhones(this.folder, fixedAddress);
  }

  /** A cold start with the web view's storage evicted. `launchedBy` is an event that waits for the app. */
  async start(launchedBy?: [event: string, data: unknown]): Promise<Page> {
    await this.context?.close();
    const page = await this.newPage({ viewport: PHONE, hasTouch: true, isMobile: true });
    this.context = page.context();
    await page.exposeFunction('askPhone', this.phone.answer.bind(this.phone));
    const bridge = JSON.stringify({ platform: this.phone.platform, headers: this.phone.headers });
    const launch = launchedBy ? `phoneSays(...${JSON.stringify(launchedBy)})` : '';
    await page.addInitScript(`(${installBridge})(${bridge}); ${launch}`);
    await this.context.route('**/*', (route) => this.serve(route).catch(() => route.abort().catch(() => undefined)));
    await page.goto(APP);
    return page;
  }

  async says(page: Page, event: string, data?: unknown): Promise<void> {
    await page.evaluate(([name, detail]) => window['phoneSays'](name, detail), [event, data]);
  }

  async setConnected(page: Page, connected: boolean): Promise<void> {
    this.phone.connected = connected;
    await this.says(page, 'Network.networkStatusChange', { connected });
  }

  dispose(): void {
    rmSync(this.folder, { recursive: true, force: true });
  }

  /** Every request ends here: no address but the test server's is ever reached. */
  private async serve(route: Route): Promise<void> {
    const { origin, pathname, search } = new URL(route.request().url());
    if (pathname.startsWith('/_capacitor_file_')) return route.fulfill({ body: this.phone.served(pathname) });
    if (origin === APP)
      return route.fulfill({ path: join(this.folder, /\.\w+$/.test(pathname) ? pathname : 'index.html') });
    if (origin !== COLLEGE || !this.phone.connected) return route.abort();
    // A routed reply cannot stream. The app takes this one as "later", and not as being offline.
    if (pathname === '/api/events') return route.fulfill({ status: 429 });
    return route.fulfill({ response: await route.fetch({ url: this.server.url + pathname + search }) });
  }
}

import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../scripts/server-process';

const PATIENCE_MS = 45_000;
const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';

/** Keeps Firefox from calling home. */
const QUIET = {
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'dom.push.connection.enabled': false,
  'signon.rememberSignons': false,
  'ui.prefersReducedMotion': 1,
};

const DRIVERS = {
  firefox: {
    command: (port: number) => [process.env['GECKODRIVER'] ?? 'geckodriver', `--port=${port}`, '--websocket-port=0'],
    options: {
      'moz:firefoxOptions': { binary: '/usr/lib/firefox-esr/firefox-esr', args: ['-headless'], prefs: QUIET },
    },
  },
  webkit: { command: (port: number) => ['WebKitWebDriver', `--port=${port}`], options: {} },
};
export type BrowserName = keyof typeof DRIVERS;
export const BROWSERS = Object.keys(DRIVERS) as BrowserName[];

/** Tries until `attempt` gives something, since a screen is drawn and replaced while it is being looked at. */
export async function eventually<Result>(what: string, attempt: () => Promise<Result>): Promise<Result> {
  let failure: unknown = '';
  for (const until = Date.now() + PATIENCE_MS; Date.now() < until; await sleep(100)) {
    const result = await attempt().catch((error: unknown) => void (failure = error));
    if (result) return result;
  }
  throw new Error(`Waited in vain for ${what}. ${String(failure)}`);
}

/** The little of plain WebDriver that the journeys need. Playwright drives only its own builds of these browsers. */
export class Browser {
  private session = '';

  private constructor(
    private readonly address: string,
    readonly quit: () => void,
  ) {}

  static async launch(name: BrowserName): Promise<Browser> {
    const [port, home] = [await freePort(), mkdtempSync(join(tmpdir(), 'campus-browser-'))];
    const [program = '', ...args] = DRIVERS[name].command(port);
    const env = { ...process.env, HOME: home, TMPDIR: home, WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' };
    // In a group of its own, so that the browser goes with it.
    const driver = spawn(program, args, { env, stdio: 'ignore', detached: true });
    const quit = (): void => {
      process.off('exit', quit);
      if (driver.pid && driver.exitCode === null) process.kill(-driver.pid, 'SIGKILL');
      rmSync(home, { recursive: true, force: true, maxRetries: 10 });
    };
    process.once('exit', quit);
    const browser = new Browser(`http://127.0.0.1:${port}`, quit);
    await eventually(program, () => browser.ask('/status'));
    const { sessionId } = await browser.ask<{ sessionId: string }>('/session', {
      capabilities: { alwaysMatch: DRIVERS[name].options },
    });
    browser.session = `/session/${sessionId}`;
    return browser;
  }

  async resize(width: number): Promise<void> {
    await this.ask('/window/rect', { width, height: 900 });
  }

  async visit(url: string): Promise<void> {
    await this.ask('/url', { url });
  }

  /** Runs a function in the page, so it may name nothing outside itself. */
  run<Result, Args extends unknown[]>(inPage: (...args: Args) => Result, ...args: Args): Promise<Awaited<Result>> {
    return this.ask('/execute/sync', { script: `return (${String(inPage)})(...arguments)`, args });
  }

  /** The last one in view that matches `selector` and holds `text`. */
  find(selector: string, text = ''): Promise<string> {
    const lookUp = (selector: string, text: string): unknown =>
      [...document.querySelectorAll<HTMLElement>(selector)].findLast(
        (each) =>
          each.getClientRects().length > 0 && !each.closest('.ion-page-invisible') && each.innerText.includes(text),
      );
    return eventually(
      `${selector} "${text}"`,
      async () => ((await this.run(lookUp, selector, text)) as Record<string, string>)?.[ELEMENT],
    );
  }

  async click(selector: string, text = ''): Promise<void> {
    await eventually(`a click on ${selector} "${text}"`, async () => {
      await this.ask(`/element/${await this.find(selector, text)}/click`, {});
      return true;
    });
  }

  async type(selector: string, text: string): Promise<void> {
    await eventually(`typing into ${selector}`, async () => {
      const element = await this.find(selector);
      await this.ask(`/element/${element}/clear`, {});
      await this.ask(`/element/${element}/value`, { text });
      return (await this.ask(`/element/${element}/property/value`)) === text;
    });
  }

  async picture(): Promise<Buffer> {
    return Buffer.from(await this.ask<string>('/screenshot'), 'base64');
  }

  private async ask<Value>(path: string, body?: object): Promise<Value> {
    const response = await fetch(this.address + this.session + path, {
      ...(body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
      signal: AbortSignal.timeout(2 * PATIENCE_MS),
    });
    const { value } = (await response.json()) as { value: Value & { error?: string; message?: string } };
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
}

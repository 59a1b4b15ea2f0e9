import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { ServerProcess } from '../../scripts/server-process';
import { useTestClock } from './browser';
import { Campus, INSTITUTION } from './campus';
import { ConsoleErrors } from './console-errors';
import { type DemoCampus, enterDemo } from './demo-campus';
import { Device } from './device';

interface BrowserFixtures {
  /** Any error in a browser's console fails the test, unless allowed here. */
  consoleErrors: ConsoleErrors;
  /** A page that shares nothing with `page`, for a second person. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  device: Device;
}

interface CampusFixtures {
  serverEnv: Record<string, string>;
  institution: typeof INSTITUTION;
  /** Not yet set up, unless the test also asks for `campus`. */
  server: ServerProcess;
  campus: Campus;
}

const browserTest = base.extend<BrowserFixtures>({
  consoleErrors: async ({}, use) => {
    const errors = new ConsoleErrors();
    await use(errors);
    expect(errors.unexpected, 'errors in the console').toEqual([]);
  },
  context: async ({ context, consoleErrors }, use) => {
    consoleErrors.watch(context);
    await useTestClock(context);
    await use(context);
  },
  newPage: async ({ browser, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleErrors.watch(context);
      await useTestClock(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  device: async ({ consoleErrors }, use) => {
    const device = new Device(consoleErrors);
    await use(device);
    await device.dispose();
  },
});

/** Each test has a real server and an empty database to itself. */
export const test = browserTest.extend<CampusFixtures>({
  serverEnv: [{}, { option: true }],
  institution: [INSTITUTION, { option: true }],
  server: async ({ serverEnv }, use, testInfo) => {
    const server = await ServerProcess.launch({ env: serverEnv });
    await use(server);
    await server.dispose();
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server', { body: server.output });
  },
  baseURL: ({ server }, use) => use(server.url),
  campus: async ({ server, institution }, use) => use(await Campus.setUp(server, institution)),
});

/** Tests share the sample campus with others in their worker, so they must not spoil it or stop its server. */
export const demoTest = browserTest.extend<object, { demo: DemoCampus }>({
  demo: [
    async ({}, use) => {
      const server = await ServerProcess.launch({ demo: true });
      try {
        await use(await enterDemo(server));
      } finally {
        await server.dispose();
      }
    },
    { scope: 'worker', timeout: 150_000 },
  ],
  baseURL: ({ demo }, use) => use(demo.server.url),
});

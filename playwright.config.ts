import { defineConfig } from '@playwright/test';
import { testBrowser } from './e2e/support/browser';
import { testClockEnvironment } from './scripts/test-clock.mjs';

// The processes that run the tests inherit this.
Object.assign(process.env, testClockEnvironment());

const WHOLE_TERM = 'e2e/whole-term.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  // The longest start first, so that no core idles at the end.
  projects: [
    // One worker makes the sample campus once, and its tests always meet it in the same state.
    { name: 'demo', testMatch: 'e2e/demo/*.spec.ts', workers: process.env['SCREENSHOTS'] ? undefined : 1 },
    { name: 'term', testMatch: WHOLE_TERM },
    { name: 'areas', testMatch: 'e2e/*.spec.ts', testIgnore: WHOLE_TERM },
  ],
  fullyParallel: true,
  // A test often waits, so a third worker keeps two cores busy.
  workers: 3,
  forbidOnly: Boolean(process.env['CI']),
  // A test that passes only at its second try is still listed, as flaky.
  retries: process.env['CI'] ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: testBrowser(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    // Precaching the whole app is slow, so only the tests that need it ask for it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

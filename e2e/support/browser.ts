import type { BrowserContext, LaunchOptions } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { chromiumOptions } from '../../scripts/chromium';
import { shiftClock, testClockEnvironment } from '../../scripts/test-clock.mjs';

/** Even when headless, each new session loads pages for its address bar, which cost more than the app's own start. */
const UNUSED = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'];

/** Chromium reads only the last `--disable-features`, so Playwright's own are repeated. */
const DISABLED_BY_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export function testBrowser(): LaunchOptions {
  const { args = [], ...options } = chromiumOptions();
  return {
    ...options,
    args: [...args, `--disable-features=${[...DISABLED_BY_PLAYWRIGHT, ...UNUSED].join(',')}`],
    env: { ...process.env, FONTCONFIG_FILE: fileURLToPath(new URL('fonts.conf', import.meta.url)) },
  };
}

export async function useTestClock(context: BrowserContext): Promise<void> {
  await context.addInitScript(shiftClock, Number(testClockEnvironment().TEST_CLOCK_SHIFT_MS));
}

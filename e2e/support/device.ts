import { type BrowserContext, chromium, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { testBrowser, useTestClock } from './browser';
import type { ConsoleErrors } from './console-errors';

/** A browser with a profile on disk and its service worker allowed, for proving what survives a restart. */
export class Device {
  private readonly profile = mkdtempSync(join(tmpdir(), 'campus-profile-'));
  private context: BrowserContext | undefined;

  constructor(private readonly errors: ConsoleErrors) {}

  /** Starts the browser, after quitting it if it is open. The test's other options, such as the viewport, apply. */
  async open(): Promise<Page> {
    await this.context?.close();
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...testBrowser(),
      serviceWorkers: 'allow',
    });
    this.errors.watch(this.context);
    await useTestClock(this.context);
    return this.context.pages()[0] ?? this.context.newPage();
  }

  async dispose(): Promise<void> {
    await this.context?.close();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 3 });
  }
}

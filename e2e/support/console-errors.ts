import type { BrowserContext } from '@playwright/test';

// Chromium logs each refusal and lost connection, which tests bring about on purpose. A 5xx still counts.
const EXPECTED = [/^Failed to load resource: (net::|the server responded with a status of 4)/];

export class ConsoleErrors {
  private readonly seen: string[] = [];
  private readonly allowed = [...EXPECTED];

  watch(context: BrowserContext): void {
    context.on('weberror', (thrown) => this.seen.push(thrown.error().stack ?? thrown.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} (${message.location().url})`);
    });
  }

  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  get unexpected(): string[] {
    return this.seen.filter((text) => !this.allowed.some((pattern) => pattern.test(text)));
  }
}

import { Capacitor } from '@capacitor/core';

/** Matches the phone's status bar, or the browser's own bar, to the page beneath it. */
export async function matchStatusBar(dark: boolean): Promise<void> {
  const paper = getComputedStyle(document.documentElement).getPropertyValue('--paper');
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', paper);
  if (!Capacitor.isNativePlatform()) return;
  const { StatusBar, Style } = await import('@capacitor/status-bar');
  await StatusBar.setStyle({ style: dark ? Style.Dark : Style.Light });
}

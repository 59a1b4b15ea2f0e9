import { SystemBars, SystemBarsStyle } from '@capacitor/core';
import { isPhoneApp } from './platform';

/** Matches the phone's status bar, or the browser's own bar, to the page beneath it. */
export async function matchStatusBar(dark: boolean): Promise<void> {
  const paper = getComputedStyle(document.documentElement).getPropertyValue('--paper');
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', paper);
  if (!isPhoneApp()) return;
  const { StatusBar, Style } = await import('@capacitor/status-bar');
  await StatusBar.setStyle({ style: dark ? Style.Dark : Style.Light });
  // This one also colours Android's gesture bar, and puts its own style back on both whenever the phone is turned.
  await SystemBars.setStyle({ style: dark ? SystemBarsStyle.Dark : SystemBarsStyle.Light });
}

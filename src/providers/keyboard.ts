import { Capacitor } from '@capacitor/core';
import { Keyboard } from '@capacitor/keyboard';

/** Marks the page `typing` while a phone's keyboard is up, and keeps the field that has the focus in view. */
export async function followKeyboard(): Promise<void> {
  const { classList } = document.documentElement;
  await Keyboard.addListener('keyboardWillShow', () => classList.add('typing'));
  await Keyboard.addListener('keyboardWillHide', () => classList.remove('typing'));
  await Keyboard.addListener('keyboardDidShow', () => document.activeElement?.scrollIntoView({ block: 'nearest' }));
  // An iPhone's number pad has no Done key without this bar. Android does not implement the call.
  if (Capacitor.getPlatform() === 'ios') await Keyboard.setAccessoryBarVisible({ isVisible: true });
}

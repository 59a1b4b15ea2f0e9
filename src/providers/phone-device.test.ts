import { newPhone, phone, phoneSays } from './on-a-phone.testing';
import { TestBed } from '@angular/core/testing';
import { expect, test, vi } from 'vitest';
import { useChosenCollege } from '../config/server';
import { RefreshToken } from '../storage/refresh-token';
import { AppState } from './app-state';
import { followKeyboard } from './keyboard';
import { DeviceNetwork } from './network';
import { matchStatusBar } from './status-bar';
import { SystemBrowser } from './system-browser';

test('a phone that starts offline knows it, and hears when the network and the app come back', async () => {
  phone.connected = false;
  const [network, app] = [TestBed.inject(DeviceNetwork), TestBed.inject(AppState)];
  await vi.waitFor(() => expect(network.connected()).toBe(false));
  phoneSays('Network.networkStatusChange', { connected: true });
  expect(network.connected()).toBe(true);
  for (const isActive of [false, true]) {
    phoneSays('App.appStateChange', { isActive });
    expect(app.inFront()).toBe(isActive);
  }
});

test('the link that started the app is not lost', async () => {
  phoneSays('App.appUrlOpen', { url: 'campusportal://sign-on?code=1' });
  expect(await new Promise((resolve) => TestBed.inject(AppState).whenOpenedByLink(resolve))).toContain('code=1');
});

test('the system bars follow the theme', async () => {
  await matchStatusBar(true);
  await matchStatusBar(false);
  for (const bars of ['StatusBar', 'SystemBars'])
    expect(phone.callsTo(`${bars}.setStyle`)).toEqual([{ style: 'DARK' }, { style: 'LIGHT' }]);
});

test.each(['android', 'ios'] as const)('%s: the keyboard and the browser work, whatever it lacks', async (platform) => {
  newPhone(platform);
  await followKeyboard();
  expect(phone.callsTo('Keyboard.setAccessoryBarVisible')).toHaveLength(platform === 'ios' ? 1 : 0);
  phoneSays('Keyboard.keyboardWillShow');
  expect(document.documentElement.className).toBe('typing');
  phoneSays('Keyboard.keyboardWillHide');
  expect(document.documentElement.className).toBe('');

  const browser = TestBed.inject(SystemBrowser);
  await browser.open('https://college.test/pay');
  await browser.close();
  expect(phone.callsTo('Browser.open')).toEqual([{ url: 'https://college.test/pay' }]);
});

test('the refresh token stays on this device and with its college; a broken Keystore means signing in again', async () => {
  const token = TestBed.inject(RefreshToken);
  useChosenCollege('https://one.test');
  await token.keep('secret');
  expect([token.delivery, await token.proof()]).toEqual([{}, { refreshToken: 'secret' }]);
  const { KeychainAccess } = await import('@aparajita/capacitor-secure-storage');
  expect([...phone.keychain.values()]).toEqual([
    { data: 'secret', access: KeychainAccess.afterFirstUnlockThisDeviceOnly },
  ]);

  useChosenCollege('https://two.test');
  expect(await token.proof()).toEqual({});
  await token.keep('other');
  phone.before = () => {
    throw new Error('An OS error occurred');
  };
  expect(await token.proof()).toEqual({});
});

import { newPhone, phone, phoneSays } from '../../providers/on-a-phone.testing';
import { TestBed } from '@angular/core/testing';
import { Router } from '@angular/router';
import { readFileSync } from 'node:fs';
import { beforeEach, expect, test, vi } from 'vitest';
import { PUSH_CHANNEL } from '#models/messages/notifications.api';
import { Bench, withFakeClock } from '../../data/engine.testing';
import { Push } from './push';
import { Session } from '../accounts/session';

beforeEach(withFakeClock);

async function start({ enabled = true, reachable = true } = {}) {
  const bench = new Bench();
  bench.reachable = reachable;
  bench.answer = ({ path }) => (path === '/push' ? { enabled, web: null } : { items: [], unread: 0 });
  bench.signIn('1');
  const navigate = vi.spyOn(TestBed.inject(Router), 'navigateByUrl').mockResolvedValue(true);
  const push = TestBed.inject(Push);
  // Its settings travel in a batch of reads, which is gathered for a moment first.
  for (let round = 0; round < 3; round++) await vi.advanceTimersByTimeAsync(200).then(() => bench.settle());
  return { bench, push, navigate, registered: () => bench.callsTo('/devices').map(({ body }) => body) };
}

test.each(['android', 'ios'] as const)('%s: asks only on a tap, then registers each token', async (platform) => {
  newPhone(platform);
  const { bench, push, registered } = await start();
  expect([push.state(), phone.callsTo('FirebaseMessaging.requestPermissions')]).toEqual(['unasked', []]);
  await push.turnOn();
  expect(push.state()).toBe('on');
  phone.pushToken = 'token-2';
  phoneSays('FirebaseMessaging.tokenReceived', { token: 'token-2' });
  await bench.settle();
  expect(registered()).toEqual(['token-1', 'token-2'].map((token) => ({ token, platform })));
  const channels = phone.callsTo('FirebaseMessaging.createChannel').map(({ id }) => id);
  expect(channels).toEqual(platform === 'android' ? [PUSH_CHANNEL] : []);
});

test('the channel pops up and vibrates, and Android 7 does without one', async () => {
  await (await start()).push.turnOn();
  expect(phone.callsTo('FirebaseMessaging.createChannel')).toMatchObject([{ importance: 4, vibration: true }]);
  TestBed.resetTestingModule();
  newPhone('android');
  phone.androidVersion = 7;
  const { push, registered } = await start();
  await push.turnOn();
  expect([push.state(), registered().length > 0]).toEqual(['on', true]);
});

test("Android's default channel is the one that the app makes", () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  expect(manifest).toContain(`default_notification_channel_id" android:value="${PUSH_CHANNEL}"`);
});

test('the tap that started the app opens its screen, with no connection', async () => {
  const notification = { data: { id: '7', link: '/results' } };
  phoneSays('FirebaseMessaging.notificationActionPerformed', { actionId: 'tap', notification });
  const { navigate } = await start({ reachable: false });
  expect(navigate).toHaveBeenCalledExactlyOnceWith('/results');
});

test('a build without Firebase files is left alone, or says that push failed if the server sends it', async () => {
  Object.assign(phone, { hasFirebaseFiles: false, pushPermission: 'granted' });
  expect((await start({ enabled: false })).push.state()).toBe('notSetUp');
  expect(phone.calls.filter(({ name }) => name.startsWith('Firebase'))).toEqual([]);
  expect((await start()).push.state()).toBe('failed');
});

test('a refused permission registers nothing', async () => {
  phone.pushPermission = 'denied';
  const { push, registered } = await start();
  await push.turnOn();
  expect([push.state(), registered()]).toEqual(['denied', []]);
});

test('signing out clears the lock screen and spends the token', async () => {
  phone.pushPermission = 'granted';
  const { bench } = await start();
  await TestBed.inject(Session).signOut();
  await bench.settle();
  for (const method of ['removeAllDeliveredNotifications', 'deleteToken'])
    expect(phone.callsTo(`FirebaseMessaging.${method}`)).toHaveLength(1);
});

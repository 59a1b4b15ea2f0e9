// Import this before anything that imports a plugin: Capacitor looks for the bridge as each plugin loads.
import { beforeEach, vi } from 'vitest';
import { FakePhone, installBridge } from './fake-phone.testing';

export let phone: FakePhone;

export function newPhone(platform: FakePhone['platform']) {
  phone = new FakePhone(platform);
  installBridge(phone);
}

export const phoneSays = (event: string, data?: unknown) => globalThis['phoneSays'](event, data);

vi.stubGlobal('askPhone', async (plugin: string, method: string, options: object) =>
  phone.answer(plugin, method, options),
);
vi.stubGlobal('fetch', async (url: string) => new Response(phone.served(url) as BodyInit));
newPhone('android');
beforeEach(() => newPhone('android'));

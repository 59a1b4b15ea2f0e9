import { phone } from '../providers/on-a-phone.testing';
import { TestBed } from '@angular/core/testing';
import { expect, test } from 'vitest';
import { requestFor } from '#models/base/contract';
import released from '../storage/released/1.0.0-phone.json';
import { Tabs } from '../providers/tabs';
import { Credentials } from './credentials';
import { provideApiHttp } from './http';
import { Identity } from './identity';
import { OutboxSender } from './outbox-sender';

// The server's upgrade test sends these same entries to the campus on which they were made.
test.each(Object.entries(released.accounts))('what 1.0.0 queued for the %s is sent as it was', async (_, account) => {
  for (const [uri, text] of Object.entries(released.disk)) phone.disk.set(uri, Buffer.from(text));
  const sent = [];
  const exchangeAs = async (_owner, request) => (sent.push(request), { body: { id: '900', results: [] } });
  TestBed.configureTestingModule({
    providers: [
      provideApiHttp(),
      { provide: Credentials, useValue: { exchangeAs, tokenFor: async () => 'token' } },
      { provide: Tabs, useValue: { alone: (_name, work) => work(), tellOthers() {}, whenTold() {} } },
    ],
  });
  TestBed.inject(Identity).adopt({ ...account, accessToken: 'e30.e30.signature' } as never);
  await TestBed.inject(OutboxSender).flush();

  const own = Object.entries(released.disk).filter(([uri]) => uri.includes(`.${account.user.id}.outbox/`));
  const entries = own.filter(([uri]) => uri.endsWith('.json')).map(([, text]) => JSON.parse(text));
  const expected = entries
    .sort((a, b) => a.order - b.order)
    .map(({ id, route, input, file, restamp }) => {
      const whole = {
        ...input,
        ...(file && { [file.field]: '900' }),
        ...(restamp && { [restamp]: expect.any(String) }),
      };
      return { method: route.method, ...requestFor(route, whole), idempotencyKey: id };
    });
  const uploads = sent.filter(({ url }) => url === '/files').map(({ body }) => body.get('file').size);
  expect(expected.length).toBeGreaterThan(3);
  expect(sent.filter(({ url }) => url !== '/files')).toMatchObject(expected);
  expect(uploads).toEqual(own.filter(([uri]) => uri.endsWith('.bytes')).map(([, text]) => Buffer.byteLength(text)));
});

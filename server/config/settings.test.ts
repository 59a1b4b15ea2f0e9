import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { readCertificate } from './tls';

test('with no settings, it listens on loopback only', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:8080',
    trustProxy: false,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 1 to 65535.'],
  [
    { DATABASE_URL: 'mysql://root:secret@db/campus' },
    'DATABASE_URL must be an address that starts with postgres:// or postgresql://.',
  ],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must be true, or addresses'],
  [{ TRUST_PROXY: '10.0.0.5, 0.0.0.0/0' }, 'TRUST_PROXY must be true, or addresses'],
  [{ TLS_CERT: 'cert.pem' }, 'TLS_CERT, TLS_KEY go together; set TLS_KEY too.'],
  [
    { PUBLIC_URL: 'https://college.example/portal' },
    'PUBLIC_URL must have no path: the portal needs a host of its own.',
  ],
])('%o gets one clear line', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('proxies can be listed', () => {
  expect(readSettings({ TRUST_PROXY: '10.0.0.5, fd00::/8' }).trustProxy).toBe('10.0.0.5, fd00::/8');
});

test.each(['missing.pem', 'package.json'])('%s as a certificate is refused by the name of its setting', (file) => {
  expect(() => readCertificate({ certFile: file, keyFile: file })).toThrow('TLS_CERT and TLS_KEY must name');
});

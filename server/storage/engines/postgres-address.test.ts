import { afterEach, expect, test, vi } from 'vitest';
import { waysToConnect } from './postgres-address';

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['', '', ['require', 'disable']],
  ['?sslmode=require', '', ['require']],
  ['?ssl=true', '', ['verify-full']],
  ['?sslrootcert=college.pem', '', ['verify-ca']],
  ['', 'verify-full', ['verify-full']],
  ['?sslmode=disable', 'verify-full', ['disable']],
])('an address ending "%s", with PGSSLMODE "%s", is tried as %j', (ending, variable, modes) => {
  vi.stubEnv('PGSSLMODE', variable);
  const ways = waysToConnect(`postgres://portal@db.college.example/campus${ending}`);
  expect(ways.map(({ connectionString }) => new URL(connectionString!).searchParams.get('sslmode'))).toEqual(modes);
});

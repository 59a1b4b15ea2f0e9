import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../scripts/build-steps';
import { freePort, ServerProcess } from '../scripts/server-process';
import { testClockEnvironment } from '../scripts/test-clock.mjs';
import { PASSWORD } from './campus.testing';
import { startMailStandIn } from './providers/stand-ins/mail';
import { scratchFolder } from './services/operations/operations.testing';
import { scratchStorage } from './storage/scratch.testing';

const ADMIN = { name: 'Amara Okafor', email: 'amara@college.example', password: PASSWORD };
const PATIENTLY = { timeout: 15_000 };

beforeAll(buildServer);

async function storage() {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  return environment;
}

async function launch(env: Record<string, string>) {
  const server = await ServerProcess.launch({ env: { ...env, SETUP_TOKEN: 'the-set-up-token' } });
  onTestFinished(() => server.dispose());
  return server;
}

async function send({ url }: ServerProcess, path: string, token = '', body?: object) {
  const isJson = body && !(body instanceof FormData);
  const headers = { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) };
  return fetch(`${url}/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers,
    body: isJson ? JSON.stringify(body) : body,
  });
}

const call = async (...args: Parameters<typeof send>) => (await send(...args)).json();
const institution = { name: 'Harbour College', timeZone: 'UTC', currency: 'USD' };
const setUp = (server: ServerProcess) =>
  call(server, '/setup', '', { token: 'the-set-up-token', institution, admin: ADMIN });
const command = (env: Record<string, string>, ...args: string[]) =>
  promisify(execFile)(process.execPath, ['dist/server/main.js', ...args], {
    env: { ...testClockEnvironment(), ...env },
  });

test.skipIf(!process.env['TEST_DATABASE_URL'])('two servers on one PostgreSQL act as one', async () => {
  const mail = await startMailStandIn();
  onTestFinished(mail.close);
  const env = { ...(await storage()), ...mail.environment };
  const servers = await Promise.all([launch(env), launch(env)]);
  const [first, second] = servers;
  const { accessToken, refreshToken } = await setUp(first);

  const events = (await send(second, '/events', accessToken)).body.pipeThrough(new TextDecoderStream()).getReader();
  await events.read();
  await call(first, '/terms', accessToken, { name: 'Spring', start: '2030-01-01', end: '2030-06-01' });
  expect((await events.read()).value).toContain('terms');

  const form = new FormData();
  form.set('file', new File(['lecture notes'], 'notes.txt'));
  const { id } = await call(first, '/files', accessToken, form);
  expect(await (await send(second, `/files/${id}`, accessToken)).text()).toBe('lecture notes');

  const emails = Array.from({ length: 8 }, (_, index) => `student${index}@college.example`);
  for (const email of emails) await call(first, '/users', accessToken, { email, name: 'A Student', role: 'student' });
  await Promise.all(emails.map((email, index) => call(servers[index % 2], '/auth/reset', '', { email })));
  await vi.waitFor(() => expect(mail.received.length).toBeGreaterThanOrEqual(emails.length), PATIENTLY);

  const statuses = [];
  for (let guess = 0; guess < 6; guess++)
    statuses.push(
      (await send(servers[guess % 2], '/auth/login', '', { email: emails[0], password: 'a guess' })).status,
    );
  expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);

  const renewed = await call(second, '/auth/refresh', '', { refreshToken });
  expect((await send(first, '/terms', renewed.accessToken)).status).toBe(200);
  await call(first, '/auth/logout', '', { refreshToken: renewed.refreshToken });
  expect((await send(second, '/terms', renewed.accessToken)).status).toBe(401);
  await Promise.all(servers.map((server) => server.stop('SIGTERM')));
  expect(mail.received.map(({ to }) => to).sort()).toEqual(emails);
});

test('on SIGTERM a request in progress is answered, and open connections hold nothing up', async () => {
  const server = await launch(await storage());
  const { accessToken } = await setUp(server);
  const events = await send(server, '/events', accessToken);
  const unused = connect(server.port, '127.0.0.1').on('error', () => undefined);
  await once(unused, 'connect');
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/api/terms`, { method: 'POST', headers, agent: new Agent({ keepAlive: true }) });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  await events.text();
  slow.end(JSON.stringify({ name: 'Spring', start: '2030-01-01', end: '2030-06-01' }));
  expect((await once(slow, 'response'))[0].resume().statusCode).toBe(201);
  await stopped;
  expect(server.output).not.toContain('unfinished');
  await server.start();
  expect(await call(server, '/terms', accessToken)).toMatchObject({ total: 1 });
});

test('a second server on the embedded database is refused, while the commands work beside the first', async () => {
  const server = await launch({});
  const env = { DATA_DIR: server.dataDir, PORT: String(await freePort()) };
  await setUp(server);
  const refusal = await command(env).catch((error) => error);
  expect(refusal).toMatchObject({ code: 1, stderr: expect.stringMatching(/^campus-portal: Another server .*\n$/) });

  const file = join(scratchFolder(), 'campus.tar.gz');
  expect((await command(env, 'backup', file)).stdout).toContain('Backed up Harbour College');
  expect((await command(await storage(), 'restore', file)).stdout).toContain('Restored Harbour College');
  const password = /password: (.+)/.exec((await command(env, 'reset-admin', ADMIN.email)).stdout)[1];
  await server.stop('SIGKILL');
  await server.start();
  expect((await send(server, '/auth/login', '', { email: ADMIN.email, password })).status).toBe(200);
});

test('the log is JSON, with no secret or personal data, even when things fail', async () => {
  const mail = await startMailStandIn();
  onTestFinished(mail.close);
  const SMTP_URL = mail.environment.SMTP_URL.replace('//', '//portal:smtp-secret@');
  const server = await launch({ ...(await storage()), ...mail.environment, SMTP_URL, LOG_LEVEL: 'debug' });
  const { accessToken, refreshToken } = await setUp(server);
  await mail.close();
  const student = { email: 'zoe@college.example', name: 'Zoë Mensah', role: 'student', studentNo: 'S-00731' };
  const { temporaryPassword } = await call(server, '/users', accessToken, student);
  await call(server, '/users', accessToken, student);
  await call(server, '/users?q=Mensah', accessToken);
  await call(server, '/auth/login', '', { email: student.email, password: 'a mistyped password' });
  const signedIn = await call(server, '/auth/login', '', { email: student.email, password: temporaryPassword });
  await call(server, '/users?q=Okafor', signedIn.accessToken);
  await call(server, '/nowhere/Mensah%zz', accessToken);
  await call(server, '/status/test-mail', accessToken, {});
  await call(server, '/auth/reset', '', { email: student.email });
  await vi.waitFor(() => expect(server.output).toContain('A job failed'), PATIENTLY);
  await server.stop('SIGTERM');

  const lines = server.output.split('\n').filter((line) => line.startsWith('{'));
  const messages = lines.map((line) => JSON.parse(line).msg);
  expect(messages).toEqual(expect.arrayContaining(['Signed in', 'A request was refused', 'A request failed']));
  const secrets = [
    PASSWORD,
    'mistyped',
    temporaryPassword,
    accessToken,
    refreshToken,
    'the-set-up-token',
    'smtp-secret',
  ];
  for (const text of [...secrets, '@college.example', 'Mensah', 'Okafor', 'S-00731'])
    expect(lines.join('\n')).not.toContain(text);
});

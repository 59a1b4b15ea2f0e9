import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { peopleApi } from '#models/people/people.api';
import { PASSWORD, startCampus } from '../../campus.testing';
import { lockName, lockRow } from '../../data/query/locks';
import { openPostgresBroadcast } from './broadcast';
import { storageFailure } from './failures';
import { waysToConnect } from './postgres-address';

test.each([
  ['db.college.example/campus', ['require', 'disable']],
  ['localhost/campus', ['disable', 'require']],
  ['db.college.example/campus?sslmode=require', ['require']],
  ['db.college.example/campus?ssl=true', ['verify-full']],
  ['db.college.example/campus?sslrootcert=system', ['verify-full']],
])('%s is tried as %j', (address, modes) => {
  const tried = waysToConnect(`postgres://${address}`).map(({ connectionString }) => new URL(connectionString));
  expect(tried.map(({ searchParams }) => searchParams.get('sslmode'))).toEqual(modes);
});

describe.runIf(process.env['TEST_DATABASE_URL'])('on PostgreSQL', () => {
  test("while an import holds people's rows they can sign in, and writers that wait for it hold up no read", async () => {
    const { db, admin, visitor, person } = await startCampus();
    const student = await person('student');
    const edits = await db.transaction().execute(async (tx) => {
      await tx.updateTable('users').set({ cohortId: null }).execute();
      await visitor.call(authApi.login, { email: admin.user.email, password: PASSWORD });
      const waiting = Array.from({ length: 20 }, () => admin.send(peopleApi.update, { id: student.id, name: 'Ann' }));
      for (let read = 0; read < 20; read++) await student.call(authApi.me, {});
      return waiting;
    });
    expect(new Set((await Promise.all(edits)).map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('a deadlock is told apart from lost storage', async () => {
    const { db, admin } = await startCampus();
    const locks = [(tx) => lockRow(tx, 'users', admin.id), (tx) => lockName(tx, 'other')];
    let held = 0;
    const outcomes = await Promise.allSettled(
      [locks, locks.toReversed()].map(([first, second]) =>
        db.transaction().execute(async (tx) => {
          await first(tx).then(() => held++);
          await vi.waitUntil(() => held === 2, 10_000);
          await second(tx);
        }),
      ),
    );
    expect(outcomes.map(({ reason }) => storageFailure(reason)).sort()).toEqual(['contended', undefined]);
  });

  test('a listening connection that goes silent is noticed and replaced', async () => {
    const { db, runtime } = await startCampus();
    const url = new URL(runtime.settings.databaseUrl);
    const [port, host] = [Number(url.port || 5432), url.hostname];
    const sockets: Socket[] = [];
    const relay = createServer((near) => {
      const far = connect(port, host);
      sockets.push(
        near.on('error', () => undefined),
        far.on('error', () => undefined),
      );
      near.pipe(far).pipe(near);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${relay.address().port}`;
    const listener = { onMessage: vi.fn(), onGap: vi.fn() };
    const listening = await openPostgresBroadcast(db, url.href, 'drill', listener, 500);
    const other = await openPostgresBroadcast(db, runtime.settings.databaseUrl, 'drill', {
      onMessage() {},
      onGap() {},
    });
    onTestFinished(() => {
      for (const each of [listening, other, relay]) each.close();
      for (const socket of sockets) socket.destroy();
    });

    for (const socket of sockets) socket.unpipe();
    await vi.waitFor(() => expect(listener.onGap).toHaveBeenCalled(), 20_000);
    await other.send('again');
    await vi.waitFor(() => expect(listener.onMessage).toHaveBeenCalledWith('again'), 10_000);
  });
});

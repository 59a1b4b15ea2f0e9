import { expect, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { securityApi } from '#models/accounts/security.api';
import { PASSWORD, startCampus } from '../../campus.testing';
import { hashPassword } from '../../providers/accounts/passwords';
import { systemContext } from '../engine/context';
import { chosenPassword } from './passwords';

const passwordHash = await hashPassword(PASSWORD);
const SPRAYED = 'winter term spray 2027';

test('one password tried on many accounts is slowed, and nobody else at that address is', async () => {
  const campus = await startCampus();
  const login = (email: string, password: string, deviceToken?: string) =>
    campus.visitor.send(authApi.login, { email, password, deviceToken });
  const neighbour = (await campus.person('student', { passwordHash })).user.email;
  const unlucky = (await campus.person('student', { passwordHash: await hashPassword(SPRAYED) })).user.email;
  const { deviceToken } = (await login(unlucky, SPRAYED)).body;
  campus.later(0);

  const tries = await Promise.all(
    Array.from({ length: 14 }, (_, index) => login(`s${index}@college.example`, SPRAYED)),
  );
  expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
  const delayed = await login(unlucky, SPRAYED);
  expect(delayed.status).toBe(429);
  expect((await login(neighbour, PASSWORD)).status).toBe(200);
  expect((await login(unlucky, SPRAYED, deviceToken)).status).toBe(200);
  campus.later(Number(delayed.headers['retry-after']));
  expect((await login(unlucky, SPRAYED)).status).toBe(200);
});

test('a password is not changed for someone who stopped waiting while it was hashed', async () => {
  const { runtime, admin } = await startCampus();
  const context = { ...(await systemContext(runtime)), http: { isAbandoned: true } };
  await expect(chosenPassword(context, 'amber window thistle', admin.user)).rejects.toThrow('not changed');
});

test("a shared computer's cookie goes with the browser, and its sign-in within half an hour of its last use", async () => {
  const campus = await startCampus();
  const student = await campus.person('student', { passwordHash });
  const input = { email: student.user.email, password: PASSWORD, cookie: true, shared: true };
  let answer = await campus.visitor.send(authApi.login, input);
  const refreshAfter = async (minutes: number) => {
    expect(answer.headers['set-cookie']).not.toMatch(/max-age|expires/i);
    campus.later(minutes * 60);
    const cookie = String(answer.headers['set-cookie']).split(';')[0];
    answer = await campus.visitor.send(authApi.refresh, { cookie: true }, { headers: { cookie } });
    return answer.status;
  };
  expect([await refreshAfter(20), await refreshAfter(20), await refreshAfter(31)]).toEqual([200, 200, 401]);
  expect((await student.call(securityApi.own, {})).devices).toMatchObject([{ current: true }]);
});

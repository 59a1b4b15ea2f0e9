import fc from 'fast-check';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { authApi, oneTimeCode } from '#models/accounts/auth.api';
import { pathFields } from '#models/base/contract';
import { peopleApi } from '#models/people/people.api';
import { securityApi } from '#models/accounts/security.api';
import { twoStepApi } from '#models/accounts/two-step.api';
import { PASSWORD, startCampus, useCampus } from '../../campus.testing';
import { hashPassword } from '../../providers/accounts/passwords';
import { stepOfCode } from '../../providers/accounts/totp';
import { AREAS } from '../../routes/areas';
import { systemContext } from '../engine/context';
import { createPasswordLinks } from './password-links';
import { turnOnTwoStep } from './two-step.testing';

const campus = useCampus();
const passwordHash = await hashPassword(PASSWORD);
const ANOTHER = 'amber window thistle';

async function protectedPerson() {
  const person = await campus.person('faculty', { passwordHash });
  const login = (code?: string, password = PASSWORD) =>
    campus.visitor.send(authApi.login, { email: person.user.email, password, code });
  return { person, login, ...(await turnOnTwoStep(campus, person, PASSWORD)) };
}
const actionsOn = async (personId: string) =>
  (
    await campus.db.selectFrom('auditLog').select('action').where('personId', '=', personId).orderBy('id').execute()
  ).map(({ action }) => action);

test("codes match RFC 6238's examples, however they are spaced", () => {
  const key = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect(stepOfCode(key, '287082', '1970-01-01T00:00:59.000Z')).toBe(1);
  const spacing = fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '\u2013'), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(spacing, (gaps) => {
      const typed = [...'081804'].map((digit, index) => digit + gaps[index]).join('');
      expect(stepOfCode(key, oneTimeCode.parse(typed), '2005-03-18T01:58:29.000Z')).toBe(0x23523ec);
    }),
    { seed: 1 },
  );
});

test('turning on needs a right code and the password, and ends the other sign-ins', async () => {
  const person = await campus.person('student', { passwordHash });
  const otherDevice = await campus.stage.actAs(person.user);
  const { key, uri } = await person.call(twoStepApi.newKey, {});
  expect(uri).toMatch(new RegExp(`^otpauth://totp/Test%20College:.*secret=${key}`));
  const code = new TOTP({ secret: key }).generate({ timestamp: Date.parse(campus.clock.now()) });
  const refusedAt = async (input) => Object.keys((await person.send(twoStepApi.turnOn, { key, ...input })).body.fields);
  expect(await refusedAt({ code: '12345', password: PASSWORD })).toEqual(['code']);
  expect(await refusedAt({ code })).toEqual(['password']);
  expect(await refusedAt({ code, password: ANOTHER })).toEqual(['password']);

  const headers = { 'idempotency-key': 'once' };
  const { recoveryCodes } = await person.call(twoStepApi.turnOn, { key, code, password: PASSWORD }, { headers });
  expect(new Set(recoveryCodes).size).toBe(10);
  const stored = await Promise.all(
    ['recoveryCodes', 'receipts', 'auditLog'].map((table) => campus.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(stored).replaceAll('-', '')).not.toContain(recoveryCodes[0].replaceAll('-', ''));
  expect((await otherDevice.send(authApi.me)).status).toBe(401);
  expect((await person.send(authApi.me)).status).toBe(200);
  const { email } = person.user;
  expect((await campus.visitor.send(authApi.login, { email, password: PASSWORD, code })).body.code).toBe('wrong_code');
});

test('signing in needs both factors, and a code works once, even when sent twice at once', async () => {
  const { login, code } = await protectedPerson();
  expect(await login()).toMatchObject({ status: 401, body: { code: 'code_required' } });
  expect((await login(code(), ANOTHER)).body.code).toBe('wrong_credentials');
  expect((await login(code(60))).body.code).toBe('wrong_code');
  const both = await Promise.all([login(code()), login(code())]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await login(code(30))).status).toBe(200);
  campus.later(120);
  expect((await login(code(-60))).body.code).toBe('wrong_code');
  expect((await login(code(-30))).status).toBe(200);
});

test('wrong codes bring delays, which the right password does not clear and which use up no code', async () => {
  const { login, recoveryCodes } = await protectedPerson();
  for (let attempt = 0; attempt < 5; attempt++) expect((await login('wrong')).status).toBe(422);
  await login();
  expect(await login(recoveryCodes[0])).toMatchObject({ status: 429, headers: { 'retry-after': '2' } });
  campus.later(2);
  expect((await login(recoveryCodes[0])).status).toBe(200);
});

test('a recovery code works once and only for its owner, and new ones replace the old', async () => {
  const { person, login, recoveryCodes } = await protectedPerson();
  expect((await (await protectedPerson()).login(recoveryCodes[0])).status).toBe(422);
  expect((await login(recoveryCodes[0].toUpperCase().replaceAll('-', ' '))).status).toBe(200);
  expect((await login(recoveryCodes[0])).status).toBe(422);
  expect((await person.call(securityApi.own, {})).twoStep.recoveryCodesLeft).toBe(9);
  const renewed = await person.call(twoStepApi.renewRecoveryCodes, { password: PASSWORD });
  expect((await login(recoveryCodes[1])).status).toBe(422);
  expect((await login(renewed.recoveryCodes[0])).status).toBe(200);
  expect(await actionsOn(person.id)).toEqual(['two-step.on', 'two-step.recover', 'two-step.renew', 'two-step.recover']);
});

test('neither a reset link nor a temporary password gets past the code', async () => {
  const { person, login, code } = await protectedPerson();
  const [link] = await createPasswordLinks(await systemContext(campus.runtime), [person.id], 'resetLink');
  await campus.visitor.call(authApi.setPassword, { token: link.split('=')[1], newPassword: ANOTHER });
  expect((await login(undefined, ANOTHER)).body.code).toBe('code_required');
  const { temporaryPassword } = await campus.admin.call(peopleApi.issueTemporaryPassword, { id: person.id });
  expect((await login(undefined, temporaryPassword)).body.code).toBe('code_required');
  expect((await login(code(), temporaryPassword)).body.mustChangePassword).toBe(true);
});

test('turning off needs the password', async () => {
  const { person, login } = await protectedPerson();
  expect((await person.send(twoStepApi.turnOff, { password: ANOTHER })).status).toBe(422);
  expect((await login()).status).toBe(401);
  await person.call(twoStepApi.turnOff, { password: PASSWORD });
  expect((await login()).status).toBe(200);
  expect(await actionsOn(person.id)).toEqual(['two-step.on', 'two-step.off']);
});

test("an administrator resets someone's codes, which ends their sign-ins, but not their own", async () => {
  const { person, login } = await protectedPerson();
  await campus.admin.call(twoStepApi.reset, { id: person.id });
  expect((await person.send(authApi.me)).status).toBe(401);
  expect((await login()).status).toBe(200);
  expect(await actionsOn(person.id)).toContain('two-step.reset');
  expect((await campus.admin.send(twoStepApi.reset, { id: campus.admin.id })).body.code).toBe('own_account');
});

test('a role that must use codes can do nothing else until they are set up, and cannot turn them off', async () => {
  const strict = await startCampus();
  const lecturer = await strict.person('faculty', { passwordHash });
  const student = await strict.person('student');
  expect((await strict.admin.send(twoStepApi.setPolicy, { roles: ['admin'] })).status).toBe(422);
  await strict.admin.call(twoStepApi.setPolicy, { roles: ['faculty'] });

  const admitted = [];
  for (const { route } of AREAS.flatMap((area) => area.endpoints).filter(({ route }) => route.who !== 'public')) {
    const { body } = await lecturer.send(route, Object.fromEntries(pathFields(route).map((field) => [field, '1'])));
    if (body?.code !== 'must_set_up_two_step') admitted.push(route.path);
  }
  expect(admitted).toEqual(['/security/two-step/new-key', '/security/two-step']);
  expect(await strict.visitor.call(authApi.login, { email: lecturer.user.email, password: PASSWORD })).toMatchObject({
    mustSetUpTwoStep: true,
  });
  expect((await student.send(authApi.me)).status).toBe(200);

  await turnOnTwoStep(strict, lecturer, PASSWORD);
  expect((await lecturer.send(authApi.me)).status).toBe(200);
  expect((await lecturer.send(twoStepApi.turnOff, { password: PASSWORD })).body.code).toBe('two_step_required');
  expect((await strict.admin.call(twoStepApi.policy, {})).roles).toEqual([
    { role: 'student', required: false, people: 1, using: 0 },
    { role: 'faculty', required: true, people: 1, using: 1 },
    { role: 'admin', required: false, people: 1, using: 0 },
  ]);
});

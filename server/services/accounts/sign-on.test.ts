import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { peopleApi } from '#models/people/people.api';
import { securityApi } from '#models/accounts/security.api';
import { signOnApi } from '#models/accounts/sign-on.api';
import { twoStepApi } from '#models/accounts/two-step.api';
import { PASSWORD, useCampus } from '../../campus.testing';
import { readSettings } from '../../config/settings';
import { startOpenIdProvider } from '../../providers/accounts/openid.testing';
import { hashPassword } from '../../providers/accounts/passwords';
import { openServer } from '../../serve';
import { Actor } from '../stage/actor';
import { turnOnTwoStep } from './two-step.testing';

const PUBLIC_URL = 'http://127.0.0.1:8080';
const provider = await startOpenIdProvider();
provider.admit(PUBLIC_URL);
afterAll(provider.close);
afterEach(() => void Object.assign(provider.faults, { down: false, wrongKey: false }));
const campus = useCampus({ environment: { ...provider.environment, PUBLIC_URL, OIDC_DOMAIN: 'college.example' } });
const passwordHash = await hashPassword(PASSWORD);

async function knownThere(details = {}, claims = {}) {
  const person = await campus.person('student', { passwordHash, ...details });
  const subject = `subject-${person.id}`;
  provider.accounts[subject] = { email: person.user.email, email_verified: true, ...claims };
  return { person, subject };
}
async function arrival(subject: string, start = campus.visitor.call(signOnApi.start, {})) {
  const { url, flow } = await start;
  return { flow, response: await provider.visit(url, subject) };
}
const verify = (input, server = campus.visitor) => server.send(signOnApi.verify, input);
async function signOn(subject: string) {
  const verified = await verify(await arrival(subject));
  return verified.status === 200 ? campus.visitor.send(signOnApi.enter, verified.body) : verified;
}
async function secondServer() {
  const server = await openServer(readSettings(campus.environment), { clock: campus.clock.now });
  onTestFinished(server.close);
  return new Actor(server.app, () => undefined);
}

test('a verified address links once; after that only the subject counts', async () => {
  const { person, subject } = await knownThere();
  expect((await signOn(subject)).body.user.id).toBe(person.id);
  provider.accounts[subject] = { email: campus.admin.user.email, email_verified: true };
  expect((await signOn(subject)).body.user.id).toBe(person.id);
  provider.accounts['successor'] = { email: person.user.email, email_verified: true };
  expect((await signOn('successor')).body.code).toBe('not_linked');
  await campus.admin.call(signOnApi.unlinkPerson, { id: person.id });
  expect((await signOn('successor')).body.user.id).toBe(person.id);
});

test('no account is made, and a deactivated one stays out', async () => {
  provider.accounts['visitor'] = { email: 'visitor@college.example', email_verified: true };
  expect((await signOn('visitor')).body.code).toBe('not_linked');
  const { person, subject } = await knownThere();
  await signOn(subject);
  await campus.admin.call(peopleApi.update, { id: person.id, active: false });
  expect(await signOn(subject)).toMatchObject({ status: 403, body: { code: 'inactive' } });
});

test('without a verified address, linking needs the password and the same sign-in', async () => {
  const { person, subject } = await knownThere({}, { email_verified: false });
  const other = await campus.person('student', { passwordHash });
  const linking = (by) => arrival(subject, by.call(signOnApi.startLink, { password: PASSWORD }));
  expect((await signOn(subject)).body.code).toBe('not_linked');
  expect((await person.send(signOnApi.startLink, {})).status).toBe(422);
  expect((await person.send(signOnApi.link, await arrival(subject))).body.code).toBe('sign_on_failed');
  const answer = await linking(person);
  expect((await other.send(signOnApi.link, answer)).body.code).toBe('sign_on_failed');
  await person.call(signOnApi.link, answer);
  expect((await signOn(subject)).body.user.id).toBe(person.id);
  expect((await person.call(securityApi.own, {})).signOn).toEqual({
    provider: 'College ID',
    linkedAs: person.user.email,
  });
  expect((await other.send(signOnApi.link, await linking(other))).body.code).toBe('linked_elsewhere');
  await person.call(signOnApi.unlink, { password: PASSWORD });
  expect((await signOn(subject)).body.code).toBe('not_linked');
});

test('a password reset removes a link that was made with the old password', async () => {
  const { person, subject } = await knownThere({}, { email: 'someone@elsewhere.example' });
  await person.call(signOnApi.link, await arrival(subject, person.call(signOnApi.startLink, { password: PASSWORD })));
  const { body: waitingTicket } = await verify(await arrival(subject));
  await campus.admin.call(peopleApi.issueTemporaryPassword, { id: person.id });
  expect((await campus.visitor.send(signOnApi.enter, waitingTicket)).body.code).toBe('sign_on_failed');
  expect((await signOn(subject)).body.code).toBe('not_linked');
});

test("the provider's answer works once, in time, and only with the flow that asked for it", async () => {
  const { subject } = await knownThere();
  const [first, second, late] = [await arrival(subject), await arrival(subject), await arrival(subject)];
  const swapped = new URLSearchParams(second.response);
  swapped.set(
    'code',
    new URLSearchParams(await provider.visit((await campus.visitor.call(signOnApi.start, {})).url, subject)).get(
      'code',
    ),
  );
  expect((await verify({ ...first, flow: second.flow })).body.code).toBe('sign_on_failed');
  expect((await verify({ ...second, response: swapped.toString() })).body.code).toBe('sign_on_failed');
  expect((await verify(first)).status).toBe(200);
  expect((await verify(first)).body.code).toBe('sign_on_failed');
  expect((await verify(await arrival(''))).body.code).toBe('sign_on_declined');
  campus.later(16 * 60);
  expect((await verify(late)).body.code).toBe('sign_on_failed');
});

test('an ID token with another nonce or signature is refused', async () => {
  const { subject } = await knownThere();
  const { url, flow } = await campus.visitor.call(signOnApi.start, {});
  const response = await provider.visit(url.replace('nonce=', 'nonce=x'), subject);
  expect((await verify({ flow, response })).body.code).toBe('sign_on_failed');
  provider.faults.wrongKey = true;
  expect((await verify(await arrival(subject), await secondServer())).body.code).toBe('sign_on_failed');
});

test('two-step still applies, and a ticket works once and briefly', async () => {
  const { person, subject } = await knownThere();
  const { code } = await turnOnTwoStep(campus, person, PASSWORD);
  const enter = (ticket, code?: string) => campus.visitor.send(signOnApi.enter, { ticket, code });
  const { ticket } = (await verify(await arrival(subject))).body;
  expect((await enter(ticket)).body.code).toBe('code_required');
  expect((await enter(ticket, 'wrong')).body.code).toBe('wrong_code');
  expect((await enter(ticket, code())).status).toBe(200);
  expect((await enter(ticket, code(30))).body.code).toBe('sign_on_failed');
  const stale = (await verify(await arrival(subject))).body.ticket;
  campus.later(301);
  expect((await enter(stale, code())).body.code).toBe('sign_on_failed');
});

test("a newcomer's temporary password dies, and a fresh sign-in stands in for it", async () => {
  const { person, subject } = await knownThere({ temporaryUntil: '2199-01-01T00:00:00.000Z' });
  const { accessToken, mustChangePassword } = (await signOn(subject)).body;
  expect(mustChangePassword).toBe(false);
  expect((await campus.visitor.send(authApi.login, { email: person.user.email, password: PASSWORD })).status).toBe(401);
  const newcomer = campus.withToken(accessToken);
  await turnOnTwoStep(campus, newcomer);
  expect((await newcomer.send(signOnApi.unlink)).body.code).toBe('only_way_in');
  campus.later(11 * 60);
  expect((await newcomer.send(twoStepApi.turnOff)).body.code).toBe('stale_sign_in');
});

test('someone who only uses single sign-on is not waiting for an invitation', async () => {
  const { id, email } = await campus.admin.call(peopleApi.create, {
    email: 'only@college.example',
    name: 'Only Sign-on',
    role: 'student',
    invite: true,
  });
  const waiting = async () => (await campus.admin.call(peopleApi.list, { canSignIn: false, q: email })).total;
  expect(await waiting()).toBe(1);
  provider.accounts['only'] = { email, email_verified: true };
  await signOn('only');
  expect(await waiting()).toBe(0);
  expect(await campus.admin.call(peopleApi.invite, { by: 'link', userIds: [id] })).toMatchObject({ invited: 0 });
});

test("another server finishes a phone's visit, and recovers from the provider being down", async () => {
  const { person, subject } = await knownThere();
  const other = await secondServer();
  const answer = await arrival(subject, campus.visitor.call(signOnApi.start, { phone: true }));
  expect([...new URLSearchParams(answer.response).keys()]).toEqual(['code', 'state', 'iss']);
  expect(answer.response).toContain('state=phone.');
  provider.faults.down = true;
  for (const server of [other, campus.visitor])
    expect(await verify(answer, server)).toMatchObject({ status: 503, body: { code: 'sign_on_unreachable' } });
  provider.faults.down = false;
  const { body } = await verify(answer, other);
  expect((await campus.visitor.call(signOnApi.enter, body)).user.id).toBe(person.id);
});

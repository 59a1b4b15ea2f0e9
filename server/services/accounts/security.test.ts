import { expect, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { securityApi } from '#models/accounts/security.api';
import { PASSWORD, useCampus } from '../../campus.testing';
import { insertUser } from '../../data/people/users';
import { hashPassword } from '../../providers/accounts/passwords';

const campus = useCampus();
const passwordHash = await hashPassword(PASSWORD);
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:130.0) Gecko/20100101 Firefox/130.0';
const IPHONE_APP =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148 CampusPortal';
let count = 0;

async function signedInOn(...userAgents: string[]) {
  const details = { role: 'faculty', name: 'Owner', email: `owner${++count}@college.example`, passwordHash } as const;
  const { id, email } = await insertUser(campus.db, details, campus.clock.now());
  const devices = [];
  for (const userAgent of userAgents) {
    const reply = await campus.visitor.call(
      authApi.login,
      { email, password: PASSWORD },
      { headers: { 'user-agent': userAgent } },
    );
    devices.push(Object.assign(campus.withToken(reply.accessToken), { reply }));
  }
  const statuses = () => Promise.all(devices.map(async (device) => (await device.send(authApi.me)).status));
  return { id, email, devices, statuses };
}

test('people see their devices by name, and end one or all the others', async () => {
  const {
    devices: [desk, phone],
    statuses,
  } = await signedInOn(FIREFOX, IPHONE_APP, 'curl/8');
  const { devices } = await desk.call(securityApi.own, {});
  expect(devices).toMatchObject([
    { name: 'Firefox on Windows', current: true, handheld: false },
    { name: 'Unknown device', current: false },
    { name: 'Portal app on iPhone', current: false, handheld: true },
  ]);
  await desk.call(securityApi.endDevice, { id: devices[2].id });
  expect(await statuses()).toEqual([200, 401, 200]);
  expect((await campus.visitor.send(authApi.refresh, phone.reply)).status).toBe(401);
  await desk.call(securityApi.endOtherDevices, {});
  expect(await statuses()).toEqual([200, 401, 401]);
});

test("an administrator ends one person's sign-ins, and lapsed ones are not listed", async () => {
  const [person, bystander] = [await signedInOn(FIREFOX, FIREFOX), await signedInOn(FIREFOX)];
  await campus.admin.call(securityApi.endDevicesOf, { id: person.id });
  expect([await person.statuses(), await bystander.statuses()]).toEqual([[401, 401], [200]]);
  campus.later(31 * 86_400);
  expect((await campus.admin.call(securityApi.ofPerson, { id: bystander.id })).devices).toEqual([]);
});

test('a change of password that is under way does not outlive being signed out', async () => {
  const {
    id,
    devices: [device],
  } = await signedInOn(FIREFOX);
  await Promise.all([
    device.send(authApi.changePassword, { currentPassword: PASSWORD, newPassword: 'amber window thistle' }),
    campus.admin.call(securityApi.endDevicesOf, { id }),
  ]);
  expect((await campus.admin.call(securityApi.ofPerson, { id })).devices).toEqual([]);
});

test('saved-up device tokens do not multiply the guesses that are allowed', async () => {
  const { email, devices } = await signedInOn(...Array(5).fill(FIREFOX));
  campus.later(0);
  const guess = async ({ reply: { deviceToken } }) =>
    (await campus.visitor.send(authApi.login, { email, password: 'a guess', deviceToken })).status;
  for (let attempt = 0; attempt < 5; attempt++) await guess(devices[0]);
  expect(await Promise.all(devices.slice(1).map(guess))).toEqual([401, 401, 401, 429]);
});

import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { expect, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { passkeysApi } from '#models/accounts/passkeys.api';
import { securityApi } from '#models/accounts/security.api';
import { peopleApi } from '#models/people/people.api';
import { PASSWORD, startCampus, useCampus } from '../../campus.testing';
import { hashPassword } from '../../providers/accounts/passwords';

const ORIGIN = 'https://portal.college.example';
const [PRESENT, VERIFIED, WITH_KEY] = [1, 4, 64];
const passwordHash = await hashPassword(PASSWORD);
const campus = useCampus({ environment: { PUBLIC_URL: ORIGIN } });
const sha256 = (bytes: string | Buffer) => createHash('sha256').update(bytes).digest();
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** Like a synced passkey, it keeps no count. A browser test uses Chromium's own. */
function authenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);
  const start = (flags: number) => Buffer.concat([sha256(new URL(ORIGIN).hostname), Buffer.from([flags, 0, 0, 0, 0])]);
  const clientData = (type: string, options: string, origin = ORIGIN) =>
    Buffer.from(JSON.stringify({ type, origin, challenge: JSON.parse(options).challenge }));
  const answer = (response: object) => ({
    credential: JSON.stringify({ id: text(id), rawId: text(id), type: 'public-key', response }),
  });
  return {
    create({ options }) {
      const [x, y] = ['x', 'y'].map((part) => Buffer.from(publicKey.export({ format: 'jwk' })[part], 'base64url'));
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, x],
          [-3, y],
        ]),
      );
      const authData = Buffer.concat([
        start(PRESENT | VERIFIED | WITH_KEY),
        Buffer.alloc(16),
        Buffer.from([0, 16]),
        id,
        key,
      ]);
      const attestation = isoCBOR.encode(
        new Map([
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', authData],
        ]),
      );
      return answer({
        clientDataJSON: text(clientData('webauthn.create', options)),
        attestationObject: text(attestation),
      });
    },
    get({ options }, { origin = ORIGIN, flags = PRESENT | VERIFIED } = {}) {
      const [data, client] = [start(flags), clientData('webauthn.get', options, origin)];
      const signature = text(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey));
      return answer({ clientDataJSON: text(client), authenticatorData: text(data), signature });
    },
  };
}

async function studentWithPasskey() {
  const [student, device] = [await campus.person('student', { passwordHash }), authenticator()];
  await student.call(
    passkeysApi.add,
    device.create(await student.call(passkeysApi.startAdding, { password: PASSWORD })),
  );
  const answer = async (how?: object) => {
    campus.later(1);
    return device.get(await campus.visitor.call(passkeysApi.challenge, {}), how);
  };
  return {
    student,
    answer,
    signIn: async (how?: object) => campus.visitor.send(passkeysApi.signIn, await answer(how)),
  };
}

test('a passkey signs its owner in until they remove it, and they are told of both', async () => {
  const { student, signIn } = await studentWithPasskey();
  expect((await signIn()).body.user.id).toBe(student.id);
  const [passkey] = (await student.call(securityApi.own, {})).passkeys;
  expect(passkey.usedAt).toBe(campus.clock.now());
  await student.call(passkeysApi.remove, passkey);
  expect((await signIn()).status).toBe(401);
  expect(await campus.noticesOf(student)).toEqual([
    'A passkey was added to your account',
    'A passkey was removed from your account',
  ]);
});

test('an answer works once, soon, for this site, and only if the device checked its holder', async () => {
  const { answer, signIn } = await studentWithPasskey();
  const send = async (input: object) => (await campus.visitor.send(passkeysApi.signIn, input)).status;
  const once = await answer();
  expect((await Promise.all([send(once), send(once)])).sort()).toEqual([200, 401]);
  const late = await answer();
  campus.later(301);
  expect([await send(late), await send({ credential: 'null' })]).toEqual([401, 401]);
  for (const how of [{ origin: 'https://other.college.example' }, { flags: PRESENT }])
    expect((await signIn(how)).status).toBe(401);
});

test('adding one needs the password, from the same sign-in', async () => {
  const [student, other] = [await campus.person('student', { passwordHash }), await campus.person('student')];
  expect((await student.send(passkeysApi.startAdding, { password: 'wrong' })).status).toBe(422);
  const options = await student.call(passkeysApi.startAdding, { password: PASSWORD });
  expect((await other.send(passkeysApi.add, authenticator().create(options))).status).toBe(422);
  const forSigningIn = await campus.visitor.call(passkeysApi.challenge, {});
  expect((await student.send(passkeysApi.add, authenticator().create(forSigningIn))).status).toBe(422);
});

test('deactivation stops a passkey, and a reset removes it', async () => {
  const { student, signIn } = await studentWithPasskey();
  await campus.admin.call(peopleApi.update, { id: student.id, active: false });
  expect((await signIn()).body.code).toBe('inactive');
  await campus.admin.call(peopleApi.update, { id: student.id, active: true });
  await campus.admin.call(peopleApi.issueTemporaryPassword, { id: student.id });
  expect((await signIn()).status).toBe(401);
});

test('a portal at a bare address offers none', async () => {
  const { visitor } = await startCampus();
  expect((await visitor.call(authApi.campus, {})).passkeys).toBe(false);
  expect((await campus.visitor.call(authApi.campus, {})).passkeys).toBe(true);
});

import { found, notFound } from '#models/base/refusal';
import type { AccountSecurity, securityApi } from '#models/accounts/security.api';
import { LIFETIMES } from '../../config/lifetimes';
import { findAccount } from '../../data/accounts/credentials';
import { deleteOwnSignIn, listSignIns } from '../../data/accounts/sign-ins';
import { findSignOnLink } from '../../data/accounts/sign-on-links';
import { findTwoStep, recoveryCodeHashes, requiredRoles } from '../../data/accounts/two-step';
import { describeDevice } from '../../providers/accounts/device-names';
import { audit } from '../engine/audit';
import type { Context } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { endSignInsOf, hasExpired, recheckSignIns } from './sign-ins';
import { addSeconds } from '../engine/time';
import { keptPerson, lockKeptPerson } from '../people/keepers';
import { listPasskeys } from '../../data/accounts/passkeys';
import { passkeysWorkAt } from './passkeys';

async function accountSecurity({ db, now, runtime, signInId }: Context, userId: string): Promise<AccountSecurity> {
  const account = found(await findAccount(db, 'id', userId), 'person');
  const { signOn } = runtime.settings;
  const link = signOn && (await findSignOnLink(db, signOn.issuer, 'userId', userId));
  const signIns = await listSignIns(db, userId, {
    startedAfter: addSeconds(now, -LIFETIMES.signIn),
    refreshedAfter: addSeconds(now, -LIFETIMES.idleSignIn),
  });
  const live = signIns.filter((each) => account.active && !hasExpired({ ...each, startedAt: each.createdAt }, now));
  const devices = live.map(({ id, userAgent, createdAt, refreshedAt }) => ({
    id,
    ...describeDevice(userAgent),
    current: id === signInId,
    signedInAt: createdAt,
    activeAt: refreshedAt,
  }));
  return {
    hasPassword: account.passwordHash !== null,
    twoStep: {
      since: (await findTwoStep(db, userId))?.since ?? null,
      required: (await requiredRoles(db)).includes(account.role),
      recoveryCodesLeft: (await recoveryCodeHashes(db, userId)).length,
    },
    signOn: signOn ? { provider: signOn.name, linkedAs: link?.label ?? null } : null,
    passkeys: passkeysWorkAt(runtime.settings) ? await listPasskeys(db, userId) : null,
    devices: devices.sort((a, b) => Number(b.current) - Number(a.current)),
  };
}

export const securityHandlers: Handlers<typeof securityApi> = {
  own: (context) => accountSecurity(context, context.user.id),
  ofPerson: async (context, { id }) => accountSecurity(context, (await keptPerson(context, id)).id),

  async endDevice(tx, { id }) {
    if (!(await deleteOwnSignIn(tx.db, tx.user.id, id))) throw notFound('sign-in');
    recheckSignIns(tx, tx.user.id);
    await audit(tx, { action: 'sign-in.end', personId: tx.user.id, summary: 'Signed one of their devices out' });
    return {};
  },

  async endOtherDevices(tx) {
    await endSignInsOf(tx, tx.user.id, tx.signInId);
    await audit(tx, { action: 'sign-in.end', personId: tx.user.id, summary: 'Signed their other devices out' });
    return {};
  },

  async endDevicesOf(tx, { id }) {
    const { name } = await lockKeptPerson(tx, id);
    await endSignInsOf(tx, id);
    await audit(tx, { action: 'sign-in.end', personId: id, summary: `Signed ${name} out everywhere` });
    return {};
  },
};

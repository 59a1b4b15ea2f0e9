import { isIP } from 'node:net';
import type { passkeysApi } from '#models/accounts/passkeys.api';
import { conflict, invalid, notFound, Refusal } from '#models/base/refusal';
import { LIFETIMES } from '../../config/lifetimes';
import type { Settings } from '../../config/settings';
import {
  deletePasskeysOf,
  findPasskey,
  insertPasskey,
  listPasskeys,
  notePasskeyUse,
} from '../../data/accounts/passkeys';
import { describeDevice } from '../../providers/accounts/device-names';
import { randomToken, sameSecret } from '../../providers/accounts/tokens';
import { claimedKey, RelyingParty } from '../../providers/accounts/webauthn';
import { findUser } from '../../data/people/users';
import { audit } from '../engine/audit';
import type { SystemContext } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { transact } from '../engine/transaction';
import { changeCredentials, confirmIdentity } from './confirmation';
import { tellOfCredentials } from './credential-notices';
import { accountInactive, lockCredentials, startSignIn } from './sign-ins';

const MOST_PASSKEYS = 20;

const notAccepted = (): Refusal =>
  new Refusal(
    401,
    'wrong_credentials',
    'That passkey was not accepted. It may have been removed: sign in with your password.',
  );

/** A passkey belongs to a host name, so browsers refuse one for a bare address. */
export function passkeysWorkAt({ publicUrl }: Settings): boolean {
  const { hostname } = new URL(publicUrl);
  return !hostname.startsWith('[') && isIP(hostname) === 0;
}

function partyOf({ runtime: { settings } }: SystemContext): RelyingParty {
  if (!passkeysWorkAt(settings)) throw conflict('no_passkeys', 'Passkeys need the portal to have a host name.');
  return new RelyingParty(settings.publicUrl);
}

/** Signed and not stored, so that asking for one costs nothing and any process can check it. */
function challengeFor(
  { runtime, now }: SystemContext,
  purpose: string,
  claim = `${Date.parse(now)}.${randomToken()}`,
): string {
  return `${claim}.${runtime.signer.mac('passkey', `${purpose} ${claim}`)}`;
}

/** When it was made, if this server made it for that purpose a short while ago. */
function madeAtMs(context: SystemContext, purpose: string, challenge: string): number | undefined {
  const [ms, random] = challenge.split('.');
  const isFresh = Math.abs(Date.parse(context.now) - Number(ms)) < LIFETIMES.passkeyChallenge * 1000;
  return isFresh && sameSecret(challenge, challengeFor(context, purpose, `${ms}.${random}`)) ? Number(ms) : undefined;
}

export const passkeysHandlers: Handlers<typeof passkeysApi> = {
  challenge: {
    staged: async (context) => ({ options: await partyOf(context).optionsToSignIn(challengeFor(context, 'sign in')) }),
  },

  signIn: {
    async staged(context, { credential, ...delivery }) {
      const key = claimedKey(credential) ?? '';
      const passkey = await findPasskey(context.db, key);
      let askedMs = 0;
      const accepts = (challenge: string): boolean => (askedMs = madeAtMs(context, 'sign in', challenge) ?? 0) > 0;
      const counter = passkey && (await partyOf(context).signed(credential, passkey, accepts));
      if (!passkey || counter === undefined) throw notAccepted();
      return transact(context, async (tx) => {
        await lockCredentials(tx, passkey.userId);
        const current = await findPasskey(tx.db, key);
        // An answer works once. A use that is dated far ahead was made under a wrong clock.
        const sinceUseMs = askedMs - Date.parse(current?.usedAt ?? '');
        if (current?.id !== passkey.id || (sinceUseMs <= 0 && sinceUseMs > -2000 * LIFETIMES.passkeyChallenge))
          throw notAccepted();
        if (!(await findUser(tx.db, 'id', passkey.userId))?.active) throw accountInactive();
        const usedAt = new Date(Math.max(askedMs, Date.parse(tx.now))).toISOString();
        await notePasskeyUse(tx.db, passkey.id, { counter, usedAt });
        return startSignIn(tx, passkey.userId, delivery);
      });
    },
  },

  startAdding: {
    async staged(context, { password }) {
      const { db, user, institution, signInId, runtime } = context;
      const party = partyOf(context);
      await confirmIdentity(context, password);
      const owner = { ...user, handle: runtime.signer.mac('passkey owner', user.id), college: institution.name };
      const challenge = challengeFor(context, `add ${signInId}`);
      return { options: await party.optionsToAdd(challenge, owner, await listPasskeys(db, user.id)) };
    },
  },

  add: {
    async staged(context, { credential }) {
      const accepts = (challenge: string): boolean =>
        madeAtMs(context, `add ${context.signInId}`, challenge) !== undefined;
      const added = await partyOf(context).added(credential, accepts);
      if (!added) throw invalid({ credential: 'That passkey could not be confirmed. Start again.' });
      return changeCredentials(context, async (tx) => {
        const userId = tx.user.id;
        const own = await listPasskeys(tx.db, userId);
        if (own.some(({ credentialKey }) => credentialKey === added.credentialKey)) return {};
        if (own.length >= MOST_PASSKEYS)
          throw conflict('too_many_passkeys', `You can have at most ${MOST_PASSKEYS} passkeys. Remove one first.`);
        const { name } = describeDevice(tx.http.header('user-agent')?.slice(0, 300) ?? '');
        await insertPasskey(tx.db, { ...added, userId, name, createdAt: tx.now });
        await audit(tx, { action: 'password.passkey-add', personId: userId, summary: 'Added a passkey' });
        await tellOfCredentials(tx, userId, 'A passkey was added to your account');
        return {};
      });
    },
  },

  async remove(tx, { id }) {
    await lockCredentials(tx, tx.user.id);
    if (!(await deletePasskeysOf(tx.db, tx.user.id, id))) throw notFound('passkey');
    await audit(tx, { action: 'password.passkey-remove', personId: tx.user.id, summary: 'Removed a passkey' });
    await tellOfCredentials(tx, tx.user.id, 'A passkey was removed from your account');
    return {};
  },
};

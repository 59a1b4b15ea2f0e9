import type { authApi } from '#models/accounts/auth.api';
import { invalid, Refusal } from '#models/base/refusal';
import { findAccount, findLinkOwner } from '../../data/accounts/credentials';
import { findCampus } from '../../data/people/institution';
import { lockRow } from '../../data/query/locks';
import { verifyPassword } from '../../providers/accounts/passwords';
import { digest, sameSecret } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import { changeCredentials, checkOwnPassword } from './confirmation';
import type { Handlers } from '../engine/handlers';
import { requestPasswordReset } from './password-links';
import { chosenPassword, replacePassword, resetPassword } from './passwords';
import type { Runtime } from '../engine/runtime';
import { checkSecondStep, spendSecondStep } from './second-step';
import { setup } from './setup';
import { accountInactive, deviceTokenFor, endSignIn, refreshSignIn, startSignIn } from './sign-ins';
import { throttled } from '../engine/throttle';
import { transact } from '../engine/transaction';

const wrongCredentials = (): Refusal => new Refusal(401, 'wrong_credentials', 'The e-mail or password is not right.');
const deadLink = (): Refusal =>
  invalid({ token: 'This link has expired or has been used. Ask for a new one.' }, 'link_expired');

/** Few, because each sign-in yields a device token, and someone who once knew the password may have saved many. */
const KNOWN_DEVICE_COUNTS = 4;

/** A device that has signed in before is counted apart, so strangers cannot shut it out. */
function throttleName(runtime: Runtime, email: string, deviceToken = ''): string {
  const [device = ''] = deviceToken.split('.');
  const known = sameSecret(deviceToken, deviceTokenFor(runtime, email, device));
  return `login ${email} ${known ? Number(device) % KNOWN_DEVICE_COUNTS : ''}`;
}

export const authHandlers: Handlers<typeof authApi> = {
  setup,

  async campus({ db, runtime: { settings } }) {
    const campus = (await findCampus(db)) ?? { campusId: null, institution: null };
    return { ...campus, sendsMail: settings.mail !== undefined, signOn: settings.signOn?.name, demo: settings.demo };
  },

  login: {
    async staged(context, { email, password, code, deviceToken, cookie }) {
      const account = await throttled(context, throttleName(context.runtime, email, deviceToken), async () => {
        const candidate = await findAccount(context.db, 'email', email);
        return (await verifyPassword(candidate?.passwordHash, password)) ? candidate : undefined;
      });
      if (!account) throw wrongCredentials();
      if (!account.active) throw accountInactive();
      if (account.temporaryUntil !== null && account.temporaryUntil < context.now) {
        throw new Refusal(
          401,
          'password_expired',
          'This temporary password has expired. Ask an administrator for another.',
        );
      }
      await checkSecondStep(context, account.id, code);
      return transact(context, async (tx) => {
        // The password may have been reset while this one was being checked.
        await lockRow(tx.db, 'users', account.id);
        if ((await findAccount(tx.db, 'id', account.id))?.passwordHash !== account.passwordHash)
          throw wrongCredentials();
        await spendSecondStep({ ...tx, user: account }, account.id, code);
        return startSignIn(tx, account.id, { cookie });
      });
    },
  },

  refresh: { staged: refreshSignIn },

  changePassword: {
    async staged(context, { currentPassword, newPassword, cookie }) {
      const { user, institution } = context;
      await checkOwnPassword(context, currentPassword, 'currentPassword');
      if (newPassword === currentPassword)
        throw invalid({ newPassword: 'Choose a password other than the current one.' });
      const password = await chosenPassword(newPassword, user, institution.name);
      return changeCredentials(context, async (tx) => {
        await replacePassword(tx, user.id, password);
        await audit(tx, { action: 'password.change', personId: user.id, summary: 'Changed their password' });
        return startSignIn(tx, user.id, { cookie });
      });
    },
  },

  async requestReset(tx, { email }) {
    await requestPasswordReset(tx, email);
    return {};
  },

  setPassword: {
    async staged(context, { token, newPassword }) {
      const owner = await findLinkOwner(context.db, digest(token), context.now);
      if (!owner) throw deadLink();
      const password = await chosenPassword(newPassword, owner, context.institution.name);
      return transact({ ...context, user: owner }, async (tx) => {
        await lockRow(tx.db, 'users', owner.id);
        if (!(await findLinkOwner(tx.db, digest(token), tx.now))) throw deadLink();
        await resetPassword(tx, owner.id, password);
        await audit(tx, { action: 'password.reset', personId: owner.id, summary: 'Set their password through a link' });
        return { email: owner.email };
      });
    },
  },

  async logout(tx, input) {
    await endSignIn(tx, input);
    return {};
  },

  me: async ({ user, institution }) => ({ user, institution }),
};

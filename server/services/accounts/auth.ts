import type { authApi } from '#models/accounts/auth.api';
import type { Parsed } from '#models/base/contract';
import { invalid, Refusal } from '#models/base/refusal';
import { type Account, findAccount, findLinkOwner } from '../../data/accounts/credentials';
import { findCampus } from '../../data/people/institution';
import { lockRow } from '../../data/query/locks';
import { verifyPassword } from '../../providers/accounts/passwords';
import { digest, sameSecret } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import { changeCredentials, checkOwnPassword } from './confirmation';
import type { Handlers } from '../engine/handlers';
import { requestPasswordReset } from './password-links';
import { askerOf, chosenPassword, hasChosenPassword, replacePassword, resetPassword } from './passwords';
import type { PublicContext } from '../engine/context';
import { tellOfCredentials } from './credential-notices';
import { passkeysWorkAt } from './passkeys';
import { slowingSprays } from './spraying';
import { checkSecondStep, spendSecondStep } from './second-step';
import { setup } from './setup';
import { accountInactive, deviceTokenFor, endSignIn, lockCredentials, refreshSignIn, startSignIn } from './sign-ins';
import { throttled } from '../engine/throttle';
import { transact } from '../engine/transaction';
import { signInDelayName } from './password-delays';

const wrongCredentials = (): Refusal => new Refusal(401, 'wrong_credentials', 'The e-mail or password is not right.');
const deadLink = (): Refusal =>
  invalid({ token: 'This link has expired or has been used. Ask for a new one.' }, 'link_expired');

/** A device that has signed in before is counted apart, and waits apart, so strangers cannot shut it out. */
function accountOpenedBy(
  context: PublicContext,
  { email, password, deviceToken = '' }: Parsed<typeof authApi.login>,
): Promise<Account | undefined> {
  const { db, runtime } = context;
  const [device = ''] = deviceToken.split('.');
  const known = sameSecret(deviceToken, deviceTokenFor(runtime, email, device));
  const check = async (): Promise<Account | undefined> => {
    const candidate = await findAccount(db, 'email', email);
    const asker = askerOf(context, known ? email : undefined);
    return (await verifyPassword(candidate?.passwordHash, password, asker)) ? candidate : undefined;
  };
  const name = signInDelayName(email, known ? Number(device) : undefined);
  return throttled(context, name, known ? check : () => slowingSprays(runtime, { email, password }, check));
}

export const authHandlers: Handlers<typeof authApi> = {
  setup,

  async campus({ db, runtime: { settings } }) {
    const campus = (await findCampus(db)) ?? { campusId: null, institution: null };
    return {
      ...campus,
      sendsMail: settings.mail !== undefined,
      signOn: settings.signOn?.name,
      passkeys: passkeysWorkAt(settings),
      demo: settings.demo,
    };
  },

  login: {
    async staged(context, input) {
      const { code } = input;
      const account = await accountOpenedBy(context, input);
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
        await lockCredentials(tx, account.id);
        if ((await findAccount(tx.db, 'id', account.id))?.passwordHash !== account.passwordHash)
          throw wrongCredentials();
        await spendSecondStep({ ...tx, user: account }, account.id, code);
        return startSignIn(tx, account.id, input);
      });
    },
  },

  refresh: { staged: refreshSignIn },

  changePassword: {
    async staged(context, { currentPassword, newPassword, ...delivery }) {
      const { user } = context;
      await checkOwnPassword(context, currentPassword, 'currentPassword');
      if (newPassword === currentPassword)
        throw invalid({ newPassword: 'Choose a password other than the current one.' });
      const password = await chosenPassword(context, newPassword, user);
      return changeCredentials(context, async (tx) => {
        if (await hasChosenPassword(tx, user.id)) await tellOfCredentials(tx, user.id, 'Your password was changed');
        await replacePassword(tx, user.id, password);
        await audit(tx, { action: 'password.change', personId: user.id, summary: 'Changed their password' });
        return startSignIn(tx, user.id, delivery);
      });
    },
  },

  async requestReset(tx, { email }) {
    await requestPasswordReset(tx, email);
    return {};
  },

  async checkLink({ db, now }, { token }) {
    if (!(await findLinkOwner(db, digest(token), now))) throw deadLink();
    return {};
  },

  setPassword: {
    async staged(context, { token, newPassword }) {
      const owner = await findLinkOwner(context.db, digest(token), context.now);
      if (!owner) throw deadLink();
      const password = await chosenPassword(context, newPassword, owner);
      return transact({ ...context, user: owner }, async (tx) => {
        await lockRow(tx.db, 'users', owner.id);
        if (!(await findLinkOwner(tx.db, digest(token), tx.now))) throw deadLink();
        if (await hasChosenPassword(tx, owner.id)) await tellOfCredentials(tx, owner.id, 'Your password was reset');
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

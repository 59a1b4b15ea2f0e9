import { conflict, Refusal } from '#models/base/refusal';
import type { signOnApi } from '#models/accounts/sign-on.api';
import { LIFETIMES } from '../../config/lifetimes';
import { findAccount } from '../../data/accounts/credentials';
import { lockName, lockRow } from '../../data/query/locks';
import {
  deleteSignOnLinksOf,
  findSignOnLink,
  insertSignOnLink,
  saveTicket,
  type SignOnLink,
} from '../../data/accounts/sign-on-links';
import { findUser } from '../../data/people/users';
import type { OutsideAccount } from '../../providers/accounts/sign-on-claims';
import { digest, randomToken } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import { changeCredentials, confirmIdentity } from './confirmation';
import type { SystemContext, SystemTx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { replacePassword } from './passwords';
import { checkSecondStep, spendSecondStep } from './second-step';
import { accountInactive, lockCredentials, startSignIn } from './sign-ins';
import { beginVisit, finishVisit, providerOf, signOnExpired } from './sign-on-visits';
import { addSeconds } from '../engine/time';
import { tell, transact } from '../engine/transaction';
import { lockKeptPerson } from '../people/keepers';
import { tellOfCredentials } from './credential-notices';

const issuerOf = ({ runtime }: SystemContext): string => providerOf(runtime).settings.issuer;

async function addLink(tx: SystemTx, userId: string, { subject, label }: OutsideAccount): Promise<void> {
  await insertSignOnLink(tx.db, { userId, issuer: issuerOf(tx), subject, label, linkedAt: tx.now });
  await audit(tx, { action: 'sign-on.link', personId: userId, summary: `Linked ${label} for single sign-on` });
}

/** The first visit, where the provider vouches for the address. An address given to someone new inherits nothing. */
async function linkByEmail(tx: SystemTx, outside: OutsideAccount): Promise<string> {
  const id = outside.provenEmail && (await findUser(tx.db, 'email', outside.provenEmail))?.id;
  if (id) await lockRow(tx.db, 'users', id);
  const account = id ? await findAccount(tx.db, 'id', id) : undefined;
  if (!account || (await findSignOnLink(tx.db, issuerOf(tx), 'userId', account.id))) {
    const advice = 'Sign in with your password and link it under Security, or ask an administrator.';
    throw new Refusal(403, 'not_linked', `${outside.label} is not linked to an account here. ${advice}`);
  }
  if (!account.active) throw accountInactive();
  await addLink({ ...tx, user: account }, account.id, outside);
  // Someone else has seen their temporary password or invitation, and they may never have been given it.
  if (account.temporaryUntil || !account.passwordHash)
    await replacePassword(tx, account.id, { passwordHash: null, temporaryUntil: null });
  return account.id;
}

async function linkOfTicket(context: SystemContext, ticket: string): Promise<SignOnLink> {
  const link = await findSignOnLink(context.db, issuerOf(context), 'ticketHash', digest(ticket));
  if (!link?.ticketUntil || link.ticketUntil < context.now) throw signOnExpired();
  return link;
}

export const signOnHandlers: Handlers<typeof signOnApi> = {
  start: { staged: (context, { phone }) => beginVisit(context, 'sign in', phone) },

  verify: {
    async staged(context, arrival) {
      const outside = await finishVisit(context, 'sign in', arrival);
      const issuer = issuerOf(context);
      return transact(context, async (tx) => {
        await lockName(tx.db, `sign-on ${outside.subject}`);
        const link = await findSignOnLink(tx.db, issuer, 'subject', outside.subject);
        const userId = link?.userId ?? (await linkByEmail(tx, outside));
        const ticket = randomToken();
        const ticketUntil = addSeconds(tx.now, LIFETIMES.signOnTicket);
        await saveTicket(tx.db, { userId, issuer }, { ticketHash: digest(ticket), ticketUntil });
        return { ticket };
      });
    },
  },

  enter: {
    async staged(context, { ticket, code, ...delivery }) {
      const { userId } = await linkOfTicket(context, ticket);
      await checkSecondStep(context, userId, code);
      return transact(context, async (tx) => {
        await lockCredentials(tx, userId);
        await saveTicket(tx.db, await linkOfTicket(tx, ticket), { ticketHash: null, ticketUntil: null });
        const user = await findUser(tx.db, 'id', userId);
        if (!user?.active) throw accountInactive();
        await spendSecondStep({ ...tx, user }, userId, code);
        return startSignIn(tx, userId, delivery);
      });
    },
  },

  startLink: {
    async staged(context, { password, phone }) {
      await confirmIdentity(context, password);
      return beginVisit(context, `link ${context.signInId}`, phone);
    },
  },

  link: {
    async staged(context, arrival) {
      const outside = await finishVisit(context, `link ${context.signInId}`, arrival);
      return changeCredentials(context, async (tx) => {
        const holder = await findSignOnLink(tx.db, issuerOf(tx), 'subject', outside.subject);
        if (holder && holder.userId !== tx.user.id)
          throw conflict('linked_elsewhere', `${outside.label} is linked to someone else's account.`);
        await deleteSignOnLinksOf(tx.db, tx.user.id);
        await addLink(tx, tx.user.id, outside);
        await tellOfCredentials(tx, tx.user.id, 'Single sign-on was linked to your account');
        return {};
      });
    },
  },

  unlink: {
    async staged(context, { password }) {
      if (!(await findAccount(context.db, 'id', context.user.id))?.passwordHash)
        throw conflict('only_way_in', 'Set a password first. Without one, this is your only way to sign in.');
      await confirmIdentity(context, password);
      return changeCredentials(context, async (tx) => {
        if (!(await deleteSignOnLinksOf(tx.db, tx.user.id))) return {};
        await audit(tx, { action: 'sign-on.unlink', personId: tx.user.id, summary: 'Unlinked single sign-on' });
        await tellOfCredentials(tx, tx.user.id, 'Your single sign-on was unlinked');
        return {};
      });
    },
  },

  async unlinkPerson(tx, { id }) {
    const { name } = await lockKeptPerson(tx, id);
    if (await deleteSignOnLinksOf(tx.db, id)) {
      await audit(tx, { action: 'sign-on.unlink', personId: id, summary: `Unlinked the single sign-on of ${name}` });
      await tellOfCredentials(tx, id, 'Your single sign-on was unlinked');
    }
    tell(tx, { userIds: [id] });
    return {};
  },
};

import { DAY, HOUR, LIFETIMES } from '../../config/lifetimes';
import {
  deletePasswordLinksOf,
  findAccount,
  type LinkPurpose as Purpose,
  replacePasswordLinks,
} from '../../data/accounts/credentials';
import { deleteFeeds } from '../../data/timetable/calendar-feeds';
import { lockName, lockRow } from '../../data/query/locks';
import { findFailures, saveFailures } from '../../data/engine/throttles';
import { digest, randomToken } from '../../providers/accounts/tokens';
import type { SystemContext, SystemTx } from '../engine/context';
import { enqueue, type Job } from '../engine/jobs';
import { addSeconds } from '../engine/time';
import { mailerOf } from '../messages/mailer';
import { tell, transact } from '../engine/transaction';

const MOST_RESETS_AN_HOUR = 3;

/** The token is in the fragment, which no server logs. */
function linkWith({ runtime }: SystemContext, token: string): string {
  return `${runtime.settings.publicUrl}/set-password#token=${token}`;
}

function storeLinks(tx: SystemTx, links: { userId: string; token: string }[], purpose: Purpose): Promise<void> {
  const hashed = links.map(({ userId, token }) => ({ userId, tokenHash: digest(token) }));
  return replacePasswordLinks(tx.db, hashed, { purpose, expiresAt: addSeconds(tx.now, LIFETIMES[purpose]) });
}

/** One single-use link for each person, in the same order. It ends their earlier ones. */
export async function createPasswordLinks(tx: SystemTx, userIds: string[], purpose: Purpose): Promise<string[]> {
  const links = userIds.map((userId) => ({ userId, token: randomToken() }));
  await lockName(tx.db, 'password links');
  await storeLinks(tx, links, purpose);
  return links.map(({ token }) => linkWith(tx, token));
}

/** Ends the links that work without a sign-in: to set a password, and to read a calendar. */
export async function endLinksOf({ db }: SystemTx, userIds: string[]): Promise<void> {
  await deletePasswordLinksOf(db, userIds);
  await deleteFeeds(db, userIds);
}

/**
 * The link is made when the mail is sent, so that no usable token waits in the jobs table. It is stored only once the mail
 * server has taken it, so nobody shows as invited, or loses an earlier link, over a mail that was refused.
 */
export const mailPasswordLink: Job<{ email: string; purpose: Purpose }> = {
  kind: 'mail.password-link',
  lanes: 1,
  isReady: (runtime) => mailerOf(runtime)?.hasRoomFor('bulk') ?? true,
  async run(context, { email, purpose }) {
    const mailer = mailerOf(context.runtime);
    const account = await findAccount(context.db, 'email', email);
    if (!mailer || !account?.active || (purpose === 'invitation' && account.passwordHash)) return;
    const token = randomToken();
    const college = context.institution.name;
    const wording = {
      invitation: {
        subject: `Your ${college} account`,
        before: `${college} has made you an account. Choose your password here:`,
        after: `The link works once, within ${LIFETIMES.invitation / DAY} days.`,
      },
      resetLink: {
        subject: `Reset your ${college} password`,
        before: 'Choose a new password here:',
        after: 'The link works once, within an hour. If you did not ask for it, ignore this message.',
      },
    }[purpose];
    const text = `Hello ${account.name},\n\n${wording.before}\n\n${linkWith(context, token)}\n\n${wording.after}\n`;
    await mailer.send({ to: account.email, subject: wording.subject, text });
    await transact(context, async (tx) => {
      await lockRow(tx.db, 'users', account.id);
      const current = await findAccount(tx.db, 'id', account.id);
      if (!current?.active || current.email !== email || current.passwordHash !== account.passwordHash) return;
      await storeLinks(tx, [{ userId: account.id, token }], purpose);
      if (purpose === 'invitation') tell(tx, 'overseers', ['people']);
    });
  },
};

/** A kind of its own, so that it waits behind no invitations. */
export const mailResetLink: typeof mailPasswordLink = {
  ...mailPasswordLink,
  kind: 'mail.reset-link',
  isReady: (runtime) => mailerOf(runtime)?.hasRoomFor('urgent') ?? true,
};

/** Does the same work whether or not the address has an account. */
export async function requestPasswordReset(tx: SystemTx, email: string): Promise<void> {
  if (!tx.runtime.settings.mail) return;
  const key = digest(`reset ${email}`);
  await lockName(tx.db, key);
  const recent = (await findFailures(tx.db, key, tx.now, HOUR))?.failures ?? 0;
  if (recent >= MOST_RESETS_AN_HOUR) return;
  await saveFailures(tx.db, { key, failures: recent + 1, lastFailedAt: tx.now });
  await enqueue(tx, mailResetLink, [{ email, purpose: 'resetLink' }]);
}

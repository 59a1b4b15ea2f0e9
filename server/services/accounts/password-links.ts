import { DAY, HOUR, LIFETIMES } from '../../config/lifetimes';
import { findAccount, insertPasswordLinks } from '../../data/accounts/credentials';
import { lockName } from '../../data/query/locks';
import { findFailures, saveFailures } from '../../data/engine/throttles';
import { digest, randomToken } from '../../providers/accounts/tokens';
import type { SystemContext, SystemTx } from '../engine/context';
import { enqueue, type Job } from '../engine/jobs';
import { addSeconds } from '../engine/time';
import { mailerOf } from '../messages/mailer';

type Purpose = 'resetLink' | 'invitation';

const MOST_RESETS_AN_HOUR = 3;

/** One single-use link for each person, in the same order. The token is in the fragment, which no server logs. */
export async function createPasswordLinks(
  context: SystemContext,
  userIds: string[],
  purpose: Purpose,
): Promise<string[]> {
  const expiresAt = addSeconds(context.now, LIFETIMES[purpose]);
  const links = userIds.map((userId) => ({ userId, token: randomToken() }));
  await insertPasswordLinks(
    context.db,
    links.map(({ userId, token }) => ({ userId, tokenHash: digest(token), expiresAt })),
  );
  return links.map(({ token }) => `${context.runtime.settings.publicUrl}/set-password#token=${token}`);
}

/** The link is made when the mail is sent, so that no usable token waits in the jobs table. */
export const mailPasswordLink: Job<{ email: string; purpose: Purpose }> = {
  kind: 'mail.password-link',
  lanes: 1,
  isReady: (runtime) => mailerOf(runtime)?.hasRoomFor('bulk') ?? true,
  async run(context, { email, purpose }) {
    const mailer = mailerOf(context.runtime);
    const account = await findAccount(context.db, 'email', email);
    if (!mailer || !account?.active) return;
    const [link] = await createPasswordLinks(context, [account.id], purpose);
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
    const text = `Hello ${account.name},\n\n${wording.before}\n\n${link}\n\n${wording.after}\n`;
    await mailer.send({ to: account.email, subject: wording.subject, text });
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

import { findUser } from '../../data/people/users';
import type { SystemTx } from '../engine/context';
import { enqueue, type Job } from '../engine/jobs';
import { notify } from '../engine/notify';
import { describeInstant } from '../engine/time';
import { mailerOf } from '../messages/mailer';
import type { Mail } from '../../providers/messages/mail';

export const mailCredentialNotice: Job<Mail> = {
  kind: 'mail.credentials',
  lanes: 1,
  isReady: (runtime) => mailerOf(runtime)?.hasRoomFor('urgent') ?? true,
  run: async ({ runtime }, mail) => mailerOf(runtime)?.send(mail),
};

/**
 * Tells a person of a change to how they sign in, whoever made it: "they" may have been someone with their password.
 * It is mailed too, since that someone can read the app's notices. `address` is for when the address itself changed.
 */
export async function tellOfCredentials(tx: SystemTx, userId: string, title: string, address?: string): Promise<void> {
  const body =
    tx.user && tx.user.id !== userId
      ? `${tx.user.name} did this. If you did not ask for it, tell the college at once.`
      : 'If this was not you, reset your password and tell the college at once.';
  await notify(
    { ...tx, user: null },
    { to: { userIds: [userId] }, topic: 'announcements', title, body, link: '/security' },
  );
  const person = tx.runtime.settings.mail && (await findUser(tx.db, 'id', userId));
  if (!person?.active) return;
  const { name, timeZone } = tx.institution;
  const text = `Hello ${person.name},\n\n${title}.\n${name}, ${describeInstant(timeZone, tx.now)}\n\n${body}\n`;
  await enqueue(tx, mailCredentialNotice, [{ to: address ?? person.email, subject: title, text }]);
}

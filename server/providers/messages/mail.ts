import type { Settings } from '../../config/settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote becomes markup. */
  text: string;
}

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export async function sendMail({ smtpUrl, from }: NonNullable<Settings['mail']>, mail: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport({ url: smtpUrl, ...TIMEOUTS }).sendMail({ ...mail, from, to: { name: '', address: mail.to } });
}

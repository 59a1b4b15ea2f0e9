import type { Transporter } from 'nodemailer';
import type { MailOAuth, MailSettings } from '../../config/mail';
import { MailPace, type Urgency } from './mail-pace';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote becomes markup. */
  text: string;
}

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };
const RENEW_EARLY_MS = 60_000;

type TokenCallback = (error: Error | null, token: string, expiresAt: number) => void;

async function fetchToken({ tokenUrl, grant }: MailOAuth): Promise<{ token: string; expiresAt: number }> {
  const response = await fetch(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams(grant),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUTS.connectionTimeout),
  });
  const answer = (await response.json().catch(() => ({}))) as {
    access_token?: string;
    expires_in?: number;
    error?: string;
  };
  if (!answer.access_token)
    throw new Error(`The mail provider gave no access token: ${answer.error ?? response.status}`);
  return { token: answer.access_token, expiresAt: Date.now() + (answer.expires_in ?? 600) * 1000 - RENEW_EARLY_MS };
}

async function connect({ host, port, tls, login }: MailSettings): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    ...TIMEOUTS,
    host,
    port,
    secure: tls === 'from the start',
    requireTLS: tls === 'required',
    // A relay on this machine often has a certificate of its own making, and nobody can come between.
    tls: { rejectUnauthorized: tls !== 'if offered' },
    auth:
      login && ('oauth' in login ? { type: 'OAuth2', user: login.user } : { user: login.user, pass: login.password }),
    // Providers count logins and connections as well as messages.
    pool: true,
    maxConnections: 1,
    maxMessages: Infinity,
  });
  if (login && 'oauth' in login) {
    transport.set('oauth2_provision_cb', (_user: string, _renew: boolean, done: TokenCallback) => {
      fetchToken(login.oauth).then(
        ({ token, expiresAt }) => done(null, token, expiresAt),
        (error: Error) => done(error, '', 0),
      );
    });
  }
  return transport;
}

/** One connection to the mail server, and the pace that it will bear. */
export class Mailer {
  private transport: Promise<Transporter> | undefined;
  private readonly pace: MailPace;

  constructor(
    private readonly settings: MailSettings,
    nowMs: () => number,
  ) {
    this.pace = new MailPace(settings.perMinute, nowMs);
  }

  hasRoomFor(urgency: Urgency): boolean {
    return this.pace.hasRoomFor(urgency);
  }

  async send(mail: Mail): Promise<void> {
    this.pace.count();
    const transport = await (this.transport ??= connect(this.settings));
    try {
      await transport.sendMail({ ...mail, from: this.settings.from, to: { name: '', address: mail.to } });
    } catch (error) {
      // A code in the 400s means "not now", which is how a server says that it is getting too much.
      if (Math.floor(((error as { responseCode?: number }).responseCode ?? 0) / 100) === 4) this.pace.backOff();
      throw error;
    }
  }

  async close(): Promise<void> {
    (await this.transport)?.close();
  }
}

import pg from 'pg';
import { isLoopback } from '../../config/environment';

const CONNECT_MS = 10_000;
/** Without this the system waits two hours before it checks a quiet connection. */
const KEEP_ALIVE_MS = 10_000;
/** The server will not talk in this way, and may in the other. */
const WRONG_WAY = /does not support SSL|no pg_hba\.conf entry|pg_hba\.conf rejects|(SSL|TLS).*required|insecure/i;

/**
 * The ways to try, in order, reading `sslmode` as psql does and not as the driver would: `require` encrypts without
 * checking the certificate, and with no mode TLS is used where it is offered (on this machine, only if demanded).
 */
export function waysToConnect(address: string): pg.ClientConfig[] {
  const { hostname, searchParams: given } = new URL(address);
  const host = given.get('host') ?? decodeURIComponent(hostname);
  const trustsSystem = given.get('sslrootcert') === 'system';
  const usualMode = !host || host.startsWith('/') || isLoopback(host) ? 'allow' : 'prefer';
  const isVerified = trustsSystem || ['true', '1'].includes(given.get('ssl') ?? '');
  // Whoever names a certificate authority does not mean to go without TLS.
  const impliedMode = given.has('sslrootcert') ? 'verify-ca' : usualMode;
  const mode = given.get('sslmode') ?? (isVerified ? 'verify-full' : process.env['PGSSLMODE'] || impliedMode);
  const modes = { allow: ['disable', 'require'], prefer: ['require', 'disable'], 'no-verify': ['require'] }[mode] ?? [
    mode,
  ];
  return modes.map((sslmode) => {
    const url = new URL(address);
    url.searchParams.set('sslmode', sslmode);
    url.searchParams.set('uselibpqcompat', 'true');
    if (trustsSystem) url.searchParams.delete('sslrootcert');
    return {
      connectionString: url.href,
      enableChannelBinding: given.get('channel_binding') !== 'disable',
      connectionTimeoutMillis: CONNECT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    };
  });
}

/** The first way that the server takes. It is kept for the life of the process, so nobody can later talk it out of TLS. */
export async function wayToConnect(address: string): Promise<pg.ClientConfig> {
  const [first = {}, second] = waysToConnect(address);
  if (!second) return first;
  const client = new pg.Client(first).on('error', () => undefined);
  try {
    await client.connect();
    return first;
  } catch (error) {
    if (WRONG_WAY.test((error as Error).message)) return second;
    throw error;
  } finally {
    hangUp(client);
  }
}

/** A polite goodbye would wait for an answer, which a frozen server never gives. */
export function hangUp(client: pg.Client): void {
  void client.end().catch(() => undefined);
  client.connection.stream.destroy();
}

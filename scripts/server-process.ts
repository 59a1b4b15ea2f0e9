import { type ChildProcess, spawn } from 'node:child_process';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { testClockEnvironment } from './test-clock.mjs';

export interface ServerOptions {
  env?: Record<string, string>;
  /** Serve the sample campus instead of an empty one. */
  demo?: boolean;
  /** A command that sets limits and then becomes the server, such as `prlimit`. */
  under?: string[];
}

const START_TIMEOUT_MS = 120_000;

// Nothing else is inherited, so that no setting meant for a real campus can reach this server.
const INHERITED = /^(PATH|SYSTEMROOT|TEMP|TMP|TMPDIR|LD_LIBRARY_PATH)$/i;

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/**
 * A port is free while its server starts or is stopped, and a server in another process could be given it meanwhile.
 * So each one holds the UDP port of the same number until it is disposed of.
 */
async function claimPort(): Promise<Socket> {
  const claim = createSocket('udp4').unref();
  try {
    await once(claim.bind(await freePort(), '127.0.0.1'), 'listening');
    return claim;
  } catch (error) {
    claim.close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return claimPort();
  }
}

/** The built server as a process of its own, on a throwaway folder. For browser tests, benchmarks and drills. */
export class ServerProcess {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'campus-test-'));
  readonly setupToken = crypto.randomUUID();
  readonly port: number;
  readonly url: string;
  /** All that it has printed. */
  output = '';
  private child: ChildProcess | undefined;
  private claim: Socket | undefined;

  private constructor(
    claim: Socket,
    private readonly options: ServerOptions,
  ) {
    this.claim = claim;
    this.port = claim.address().port;
    this.url = `http://127.0.0.1:${this.port}`;
  }

  static async launch(options: ServerOptions = {}): Promise<ServerProcess> {
    const server = new ServerProcess(await claimPort(), options);
    try {
      await server.start();
    } catch (error) {
      await server.dispose();
      if (server.output.includes(`Port ${server.port} is in use`)) return ServerProcess.launch(options);
      throw error;
    }
    return server;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get running(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Starts it again after `stop`, on the same port and data. */
  async start(): Promise<void> {
    if (this.running) return;
    const port = String(this.port);
    const printedBefore = this.output.length;
    const env = {
      ...Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name))),
      ...(process.env['TEST_CLOCK_SHIFT_MS'] && testClockEnvironment()),
      PORT: port,
      DATA_DIR: this.dataDir,
      SETUP_TOKEN: this.setupToken,
      ...this.options.env,
    };
    const args = this.options.demo ? ['demo', '--port', port, '--dir', this.dataDir] : [];
    const [program = '', ...rest] = [...(this.options.under ?? []), process.execPath, 'dist/server/main.js', ...args];
    this.child = spawn(program, rest, { env, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }

    const deadline = Date.now() + START_TIMEOUT_MS;
    // An answer alone could come from another program on that port.
    while (!this.output.includes(' is running at ', printedBefore) || !(await this.isHealthy())) {
      if (!this.running || Date.now() > deadline) throw new Error(`The server did not start:\n${this.output}`);
      await sleep(40);
    }
  }

  /** Abrupt by default, as when a connection is lost. */
  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (!this.child || !this.running) return;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    await closed;
  }

  async dispose(): Promise<void> {
    await this.stop();
    this.claim?.close();
    this.claim = undefined;
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** The same without waiting, for a process that is exiting. */
  abandon(): void {
    this.child?.kill('SIGKILL');
    rmSync(this.dataDir, { recursive: true, force: true, maxRetries: 5 });
  }

  private async isHealthy(): Promise<boolean> {
    const reply = await fetch(`${this.url}/api/health`, { signal: AbortSignal.timeout(5000) }).catch(() => undefined);
    await reply?.body?.cancel();
    return reply?.ok ?? false;
  }
}

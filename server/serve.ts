import type { Socket } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';
import { createLog } from './providers/log';
import { createApp } from './routes/app';
import { AREAS } from './routes/areas';
import { JobWorker } from './services/engine/job-worker';
import { openRuntime, systemClock, type Runtime } from './services/engine/runtime';
import { lostSince } from './services/operations/after-restore';
import { settleIfCopy } from './services/operations/go-back';
import { copyBeforeUpgrade } from './storage/engines/embedded-copies';

export interface Server {
  runtime: Runtime;
  app: FastifyInstance;
  jobs: JobWorker;
  /** Lets requests and jobs in progress finish first. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 15_000;
const HANG_UP_EVERY_MS = 100;

export const BUILT_WEB_APP = fileURLToPath(new URL('../app', import.meta.url));

/** Everything short of listening and running jobs. */
export async function openServer(
  settings: Settings,
  options: { webApp?: string; clock?: () => string } = {},
): Promise<Server> {
  await copyBeforeUpgrade(settings);
  const log = createLog(settings);
  const runtime = await openRuntime(settings, log, options.clock, async (database) => {
    const takenAt = await settleIfCopy(database, systemClock());
    if (takenAt) log.warn(`The database has been replaced by an earlier copy. ${lostSince(takenAt)}`);
  });
  const app = await createApp(runtime, options.webApp);
  const jobs = new JobWorker(
    runtime,
    AREAS.flatMap((area) => area.jobs ?? []),
  );
  const close = async (): Promise<void> => {
    await Promise.all([app.close(), jobs.stop()]);
    await runtime.close();
  };
  return { runtime, app, jobs, close };
}

export async function serveUntilStopped(server: Server): Promise<void> {
  const { host, port } = server.runtime.settings;
  const hangUpIdle = watchConnections(server.app);
  try {
    // Room for everyone who reconnects at once after a restart.
    await server.app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    await server.close();
    const busy = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new OperatorError(
      busy
        ? `Port ${port} is in use. Stop the other program, or set PORT.`
        : `Cannot listen on ${host}:${port}. Check HOST and PORT.`,
    );
  }
  await server.jobs.start();

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop(server, hangUpIdle);
    });
  }
}

async function stop(server: Server, hangUpIdle: () => void): Promise<void> {
  const { log } = server.runtime;
  log.info('Stopping, once the requests and jobs in progress have finished');
  setTimeout(() => {
    log.warn('Stopped with work unfinished');
    process.exit(1);
  }, SHUTDOWN_GRACE_MS);
  setInterval(hangUpIdle, HANG_UP_EVERY_MS);
  await server.close();
  process.exit(0);
}

/** Closing would otherwise wait for connections that are kept alive after their answer, or were opened in advance. */
function watchConnections({ server }: FastifyInstance): () => void {
  const open = new Set<Socket>();
  for (const event of ['connection', 'secureConnection']) {
    server.on(event, (socket: Socket) => open.add(socket.once('close', () => open.delete(socket))));
  }
  return () => {
    server.closeIdleConnections();
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  };
}

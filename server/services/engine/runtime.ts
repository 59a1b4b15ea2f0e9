import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { Settings } from '../../config/settings';
import { sharedSecret } from '../../data/engine/secrets';
import { PdfRenderer } from '../../providers/pdf/renderer';
import { createTokenSigner, randomToken, type Signer } from '../../providers/accounts/tokens';
import { openDatabase, type Db } from '../../storage/database';
import { migrate } from '../../storage/migrate';
import { watchForLeaps } from './clock-watch';
import { openLiveEvents, type LiveEvents } from './live-events';

/** What lives as long as the process serves. */
export interface Runtime {
  settings: Settings;
  /** Outside any transaction. A handler uses its context's `db`. */
  database: Db;
  log: Logger;
  signer: Signer;
  live: LiveEvents;
  pdf: PdfRenderer;
  /** Emits `job` when one has been queued. */
  wake: EventEmitter;
  /** The present instant. Tests and the demo's history supply their own. */
  clock: () => string;
  /** True for a minute after the machine's date has leapt ahead. */
  clockHasLeapt: () => boolean;
  onClose(release: () => unknown): void;
  close(): Promise<void>;
}

export const systemClock = (): string => new Date().toISOString();

/** `prepare` runs on the migrated database, before anything is read from it. */
export async function openRuntime(
  settings: Settings,
  log: Logger,
  clock = systemClock,
  prepare?: (database: Db) => Promise<void>,
): Promise<Runtime> {
  const database = await openDatabase(settings);
  const releases: (() => unknown)[] = [() => database.destroy()];
  const close = async (): Promise<void> => {
    for (const release of releases.splice(0).reverse()) await release();
  };
  try {
    await migrate(database);
    await prepare?.(database);
    const signer = createTokenSigner(await sharedSecret(database, 'signing', randomToken() + randomToken()));
    const live = await openLiveEvents({ database, settings, log, signer });
    releases.push(() => live.close());
    const onClose = (release: () => unknown): void => void releases.push(release);
    const pdf = new PdfRenderer(settings.fontsDir, (message) => log.warn(message));
    const clockHasLeapt = watchForLeaps(() => Date.now());
    return {
      settings,
      database,
      log,
      signer,
      live,
      pdf,
      wake: new EventEmitter(),
      clock,
      clockHasLeapt,
      onClose,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Makes something, such as a provider's client, once for each running server and only when it is first needed. */
export function perRuntime<Value>(create: (runtime: Runtime) => Value): (runtime: Runtime) => Value {
  const made = new WeakMap<Runtime, Value>();
  return (runtime) => {
    if (!made.has(runtime)) made.set(runtime, create(runtime));
    return made.get(runtime) as Value;
  };
}

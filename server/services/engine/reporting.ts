import { startWorker } from '../../providers/worker-threads';
import { embeddedDatabaseFile, type Db } from '../../storage/database';
import type { SystemContext } from './context';
import { perRuntime } from './runtime';
import { isAdministrator } from '#models/access/who';

const reportDatabase = perRuntime(async (runtime): Promise<Db> => {
  if (runtime.settings.databaseUrl) return runtime.database;
  const { openReportConnection } = await import('../../storage/engines/report-connection');
  const file = embeddedDatabaseFile(runtime.settings.dataDir);
  const db = openReportConnection(file, () =>
    startWorker('report-reader', { workerData: file, resourceLimits: { maxYoungGenerationSizeMb: 3 } }),
  );
  runtime.onClose(() => db.destroy());
  return db;
});

/**
 * The same context for reads over the whole campus, which SQLite would otherwise run on the serving thread. Only an
 * administrator sees that much, so anyone else keeps their own connection, and waits behind no report.
 */
export async function reporting<Context extends SystemContext>(context: Context): Promise<Context> {
  if (!isAdministrator(context.user?.role)) return context;
  return { ...context, db: await reportDatabase(context.runtime) };
}

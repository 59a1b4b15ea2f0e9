import { startWorker } from '../providers/worker-threads';
import { embeddedDatabaseFile, type Db } from '../storage/database';
import type { SystemContext } from './context';
import { perRuntime } from './runtime';

const reportDatabase = perRuntime(async (runtime): Promise<Db> => {
  if (runtime.settings.databaseUrl) return runtime.database;
  const { openReportConnection } = await import('../storage/report-connection');
  const file = embeddedDatabaseFile(runtime.settings.dataDir);
  const db = openReportConnection(file, () => startWorker('report-reader', { workerData: file }));
  runtime.onClose(() => db.destroy());
  return db;
});

/** The same context for reads over the whole campus, which SQLite would otherwise run on the serving thread. */
export async function reporting<Context extends SystemContext>(context: Context): Promise<Context> {
  return { ...context, db: await reportDatabase(context.runtime) };
}

import { DAY } from '../../config/lifetimes';
import { findCampus } from '../../data/people/institution';
import { copyEmbeddedDatabase } from '../../storage/engines/embedded-copies';
import type { Job } from '../engine/jobs';

export const copyDaily: Job = {
  kind: 'database.copy',
  everySeconds: DAY,
  async run({ db, today, runtime: { settings } }) {
    if (!settings.databaseUrl && (await findCampus(db))) await copyEmbeddedDatabase(settings.dataDir, 'daily', today);
  },
};

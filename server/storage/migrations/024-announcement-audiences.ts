import type { Db } from '../database';
import { addColumns } from '../schema';

/** An announcement may address a cohort or a department, and carry a file. */
export async function widenAnnouncements(db: Db): Promise<void> {
  await addColumns(
    db,
    'announcements',
    {
      audienceCohortId: { references: 'cohorts', optional: true },
      audienceDepartmentId: { references: 'departments', optional: true },
      fileId: { references: 'files', optional: true },
    },
    { index: [['audienceCohortId'], ['audienceDepartmentId'], ['fileId']] },
  );
}

import type { Db } from '../database';
import { addColumns } from '../schema';

export async function addSafeguards(db: Db): Promise<void> {
  await addColumns(db, 'sessions', { displacedBy: 'text?' });
}

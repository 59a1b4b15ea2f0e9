import { OperatorError } from '../../config/operator-error';
import type { Settings } from '../../config/settings';
import { lockRow } from '../../data/query/locks';
import { clearAllFailures } from '../../data/operations/operations';
import { deleteTwoStep } from '../../data/accounts/two-step';
import { findUser, listPeople, updateUser } from '../../data/people/users';
import { createLog } from '../../providers/log';
import type { Db } from '../../storage/database';
import { audit } from '../engine/audit';
import { systemContext } from '../engine/context';
import { resetPassword, temporaryPassword } from '../accounts/passwords';
import { openRuntime } from '../engine/runtime';
import { transact } from '../engine/transaction';
import { existingCampus } from './existing-campus';
import { isAdministrator } from '#models/access/who';

async function notAnAdministrator(db: Db, email: string): Promise<OperatorError> {
  const { items } = await listPeople(
    db,
    { role: 'admin', limit: 10, offset: 0 },
    { issuer: undefined, now: new Date().toISOString(), kept: [] },
  );
  return new OperatorError(`${email} is not an administrator. These are: ${items.map((one) => one.email).join(', ')}.`);
}

/** Takes away everything that could keep this administrator out. It never makes anyone an administrator. */
export async function resetAdministrator(
  settings: Settings,
  email: string,
): Promise<{ name: string; password: string }> {
  // Migrating here would change the tables under an older server that is still running.
  if (!(await existingCampus(settings)).isCurrent)
    throw new OperatorError('This campus has not been upgraded yet. Start the server once, then try again.');
  const runtime = await openRuntime(settings, createLog({ logLevel: 'silent' }));
  try {
    const context = await systemContext(runtime);
    const admin = await findUser(context.db, 'email', email.trim().toLowerCase());
    if (!admin || !isAdministrator(admin.role)) throw await notAnAdministrator(context.db, email);
    const { plain, stored } = await temporaryPassword(context);
    await transact(context, async (tx) => {
      await lockRow(tx.db, 'users', admin.id);
      await updateUser(tx.db, admin, { active: true });
      await resetPassword(tx, admin.id, stored);
      await deleteTwoStep(tx.db, admin.id);
      // They are stored under digests, so one person's cannot be picked out.
      await clearAllFailures(tx.db);
      const summary = `Reset the sign-in of ${admin.name} from the command line`;
      await audit(tx, { action: 'password.recover', personId: admin.id, summary });
    });
    return { name: admin.name, password: plain };
  } finally {
    await runtime.close();
  }
}

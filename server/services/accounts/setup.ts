import type { authApi } from '#models/accounts/auth.api';
import { conflict, invalid, Refusal } from '#models/base/refusal';
import { DUTIES } from '#models/access/duties';
import { findCampus, insertCampus } from '../../data/people/institution';
import { sharedSecret } from '../../data/engine/secrets';
import { insertUser } from '../../data/people/users';
import { randomToken, sameSecret } from '../../providers/accounts/tokens';
import { audit } from '../engine/audit';
import type { Handler } from '../engine/handlers';
import { chosenPassword } from './passwords';
import type { Runtime } from '../engine/runtime';
import { startSignIn } from './sign-ins';
import { isKnownTimeZone } from '../engine/time';
import { transact } from '../engine/transaction';

/** Undefined once the campus has been set up. */
export async function setupToken({ database, settings }: Runtime): Promise<string | undefined> {
  if (await findCampus(database)) return undefined;
  return settings.setupToken ?? sharedSecret(database, 'setup', randomToken());
}

const alreadySetUp = (): Refusal => conflict('already_set_up', 'This campus has been set up already. Sign in instead.');

export const setup: Handler<typeof authApi.setup> = {
  async staged(context, { token, institution, admin, ...delivery }) {
    const expected = await setupToken(context.runtime);
    if (!expected) throw alreadySetUp();
    if (!sameSecret(token, expected)) {
      throw new Refusal(403, 'wrong_setup_token', 'Open the set-up link that the server printed when it started.');
    }
    if (!isKnownTimeZone(institution.timeZone))
      throw invalid({ 'institution.timeZone': 'Choose a time zone from the list.' });
    const password = await chosenPassword(context, admin.password, admin, {
      institutionName: institution.name,
      field: 'admin.password',
    });

    return transact(context, async (tx) => {
      if (!(await insertCampus(tx.db, { campusId: randomToken(), institution }))) throw alreadySetUp();
      const { id } = await insertUser(
        tx.db,
        { name: admin.name, email: admin.email, role: 'admin', duties: DUTIES, ...password },
        tx.now,
      );
      await audit(tx, { action: 'institution.setup', personId: id, summary: `Set up ${institution.name}` });
      return startSignIn(tx, id, delivery);
    });
  },
};

import { institutionApi } from '#models/people/institution.api';
import { found, invalid } from '#models/base/refusal';
import { ROLES } from '#models/access/roles';
import { findCampus, updateInstitution } from '../../data/people/institution';
import { hasFeeAmounts } from '../../data/fees/invoices';
import { hasPayslips } from '../../data/hr/payslips';
import { audit } from '../engine/audit';
import type { Handlers } from '../engine/handlers';
import { isKnownTimeZone } from '../engine/time';
import { tell } from '../engine/transaction';
import { followZone } from '../timetable/weekly-classes';
import { mergeEdit } from '../engine/merge-edit';
import { lockName } from '../../data/query/locks';

export const institutionHandlers: Handlers<typeof institutionApi> = {
  async update(tx, edit) {
    await lockName(tx.db, 'institution');
    const before = found(await findCampus(tx.db), 'institution').institution;
    const institution = mergeEdit(tx, institutionApi.update, edit, before);
    if (!isKnownTimeZone(institution.timeZone)) throw invalid({ timeZone: 'Choose a time zone from the list.' });
    if (institution.currency !== before.currency && ((await hasFeeAmounts(tx.db)) || (await hasPayslips(tx.db)))) {
      throw invalid({
        currency: `There are fees or payslips in ${before.currency}, so the currency cannot change.`,
      });
    }
    await updateInstitution(tx.db, institution);
    if (institution.timeZone !== before.timeZone) await followZone({ ...tx, institution }, before.timeZone);
    await audit(tx, {
      action: 'institution.update',
      summary: "Changed the institution's details",
      details: { from: before, to: institution },
    });
    tell(tx, { roles: ROLES });
    return institution;
  },
};

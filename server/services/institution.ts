import type { institutionApi } from '#models/institution.api';
import { invalid } from '#models/refusal';
import { ROLES } from '#models/roles';
import { updateInstitution } from '../data/institution';
import { hasInvoices } from '../data/invoices';
import { hasPayslips } from '../data/payslips';
import { audit } from './audit';
import type { Handlers } from './handlers';
import { isKnownTimeZone } from './time';
import { tell } from './transaction';
import { followZone } from './timetable/weekly-classes';

export const institutionHandlers: Handlers<typeof institutionApi> = {
  async update(tx, institution) {
    if (!isKnownTimeZone(institution.timeZone)) throw invalid({ timeZone: 'Choose a time zone from the list.' });
    if (
      institution.currency !== tx.institution.currency &&
      ((await hasInvoices(tx.db)) || (await hasPayslips(tx.db)))
    ) {
      throw invalid({
        currency: `There are invoices or payslips in ${tx.institution.currency}, so the currency cannot change.`,
      });
    }
    await updateInstitution(tx.db, institution);
    if (institution.timeZone !== tx.institution.timeZone)
      await followZone({ ...tx, institution }, tx.institution.timeZone);
    await audit(tx, {
      action: 'institution.update',
      summary: "Changed the institution's details",
      details: { from: tx.institution, to: institution },
    });
    tell(tx, { roles: ROLES });
    return institution;
  },
};

import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, date, id, ids, nothing, pageOf, paging, text } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { feeHead } from './heads';
import { feesRead, feesWrite } from './invoices.api';
import { lateFeeRule } from './late-fee';
import { STANDING_LABELS, standingItem, standingTerms, whomOf } from './standing';
import { officeList } from '../sheets/office-list';

const bursaryRead = { ...feesRead, who: ['fees'] } as const;
const head = { name: feeHead.shape.name, code: z.optional(feeHead.shape.code) };

export const feeHeadsApi = {
  list: officeList(
    { ...bursaryRead, path: '/fee-heads', summary: 'Fee heads', input: z.object(paging), reply: pageOf(feeHead) },
    'Fee heads',
    { name: 'Name', code: 'Account code' },
  ),
  create: {
    ...feesWrite,
    path: '/fee-heads',
    summary: 'Add a fee head',
    status: 201,
    input: z.object(head),
    reply: feeHead,
  },
  update: {
    ...feesWrite,
    method: 'PUT',
    path: '/fee-heads/:id',
    summary: 'Rename a fee head, or change its account code',
    input: z.object({ id, ...head }),
    reply: feeHead,
  },
  remove: {
    ...feesWrite,
    method: 'DELETE',
    path: '/fee-heads/:id',
    summary: 'Delete a fee head that was never used',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

const aimed = z.extend(standingTerms, {
  studentId: z.nullish(id),
  fieldId: z.nullish(id),
  fieldValue: z.nullish(text()),
});

export const standingApi = {
  list: officeList(
    {
      ...bursaryRead,
      path: '/standing-items',
      summary: 'Standing charges and concessions',
      input: z.object({ ...paging, studentId: z.optional(id), kind: z.optional(standingTerms.shape.kind) }),
      reply: pageOf(
        z.extend(standingItem, {
          studentName: z.nullable(z.string()),
          studentNo: z.nullable(z.string()),
          fieldName: z.nullable(z.string()),
        }),
      ),
    },
    'Charges and concessions',
    {
      whom: { heading: 'For', value: whomOf },
      studentNo: 'Number',
      label: 'Item',
      kind: { heading: 'Kind', labels: STANDING_LABELS },
      until: { heading: 'Until', kind: 'date' },
      amount: { heading: 'Each term', kind: 'money' },
      percent: 'Percent',
    },
  ),
  create: {
    ...feesWrite,
    path: '/standing-items',
    summary: 'Add a charge or a concession that every run applies, for one student or for all with a value in a field',
    status: 201,
    input: aimed,
    reply: standingItem,
  },
  update: {
    ...feesWrite,
    method: 'PUT',
    path: '/standing-items/:id',
    summary: 'Change a standing item, for later runs',
    input: z.extend(aimed, { id }),
    reply: standingItem,
  },
  remove: {
    ...feesWrite,
    path: '/standing-items/remove',
    summary: 'End standing items. Invoices already issued keep them',
    input: z.object({ ids: ids() }),
    reply: z.object({ removed: z.number() }),
  },
  import: {
    ...feesWrite,
    path: '/standing-items/import',
    summary: 'Preview or apply a sheet of standing charges and concessions',
    upload: true,
    input: z.object(applying),
    reply: importReport,
  },
} satisfies Api;

const lateFee = z.object({ rule: z.nullable(lateFeeRule) });

export const feeRulesApi = {
  lateFee: {
    ...bursaryRead,
    path: '/fees/late-fee',
    summary: 'The late fee, or null while it is off',
    input: nothing,
    reply: lateFee,
  },
  setLateFee: {
    ...feesWrite,
    method: 'PUT',
    path: '/fees/late-fee',
    summary: 'Turn the late fee on or off, or change it',
    input: lateFee,
    reply: lateFee,
  },
  importOpening: {
    ...feesWrite,
    path: '/fees/opening-balances',
    summary: 'Preview or apply a sheet of balances from an earlier system',
    upload: true,
    input: z.object({ ...applying, dueDate: z.optional(date) }),
    reply: importReport,
  },
} satisfies Api;

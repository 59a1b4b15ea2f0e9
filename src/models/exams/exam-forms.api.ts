import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { officeList } from '../sheets/office-list';
import { issuedDocument } from '../documents/document';
import { examForm, formWarnings } from './exam';
import { byId, id, ids, pageOf, paging, paragraph } from '../base/fields';

const listedForm = z.extend(examForm, {
  name: z.string(),
  studentNo: z.nullable(z.string()),
  courseCodes: z.array(z.string()),
  warnings: formWarnings,
});
export type ListedForm = z.output<typeof listedForm>;

const ticket = {
  method: 'GET',
  who: ['student', 'exams'],
  tags: ['exams'],
  input: z.object({ id, studentId: z.optional(id) }),
  reply: issuedDocument,
} as const;
const decision = { method: 'POST', who: ['exams'], offline: 'online', tags: ['exams', 'papers', 'marks'] } as const;

export const examFormsApi = {
  submit: {
    method: 'POST',
    path: '/exams/:id/forms',
    summary: "Submit the caller's exam form, or change it while the window is open",
    who: ['student'],
    offline: 'online',
    tags: ['exams'],
    status: 201,
    input: z.object({ id, paperIds: ids(200).check(z.minLength(1, 'Choose at least one paper.')) }),
    reply: examForm,
  },
  warnings: {
    method: 'GET',
    path: '/exams/:id/warnings',
    summary: "The caller's low attendance and overdue fees, as the exam office will see them",
    who: ['student'],
    offline: 'cache',
    tags: ['exams', 'attendance', 'fees'],
    input: byId,
    reply: formWarnings,
  },
  list: officeList(
    {
      method: 'GET',
      path: '/exams/:id/forms',
      summary: "An exam's forms by name, with their warnings",
      who: ['exams'],
      offline: 'cache',
      tags: ['exams', 'attendance', 'fees'],
      input: z.object({ id, ...paging, status: z.optional(examForm.shape.status), warned: z.optional(z.boolean()) }),
      reply: pageOf(listedForm),
    },
    'Exam forms',
    {
      name: 'Student',
      studentNo: 'Number',
      papers: { heading: 'Papers', value: ({ courseCodes }) => courseCodes.join(', ') },
      status: 'Status',
      reason: 'Reason',
      submittedAt: { heading: 'Submitted', kind: 'instant' },
    },
  ),
  decide: {
    ...decision,
    path: '/exams/:id/form-decisions',
    summary: 'Accept or reject forms',
    input: z
      .object({
        id,
        formIds: ids(50_000).check(z.minLength(1, 'Choose at least one form.')),
        status: z.enum(['accepted', 'rejected']),
        reason: z._default(paragraph(500), ''),
      })
      .check(
        z.refine(({ status, reason }) => status === 'accepted' || reason !== '', {
          path: ['reason'],
          error: 'Tell the students why.',
        }),
      ),
    reply: z.object({ decided: z.number() }),
  },
  acceptClear: {
    ...decision,
    path: '/exams/:id/accept-clear',
    summary: 'Accept every waiting form that has no warning',
    input: byId,
    reply: z.object({ decided: z.number() }),
  },
  registerEnrolled: {
    ...decision,
    path: '/exams/:id/register-enrolled',
    summary: 'Accept every enrolled student for their papers. A form that is rejected or on hold is left out',
    input: byId,
    reply: z.object({ registered: z.number(), leftRejected: z.number(), leftOnHold: z.number() }),
  },
  ticket: {
    ...ticket,
    path: '/exams/:id/ticket',
    summary: "The caller's hall ticket. An administrator names the student",
    offline: 'cache',
  },
  ticketPdf: {
    ...ticket,
    path: '/exams/:id/ticket/pdf',
    summary: 'The hall ticket as a PDF',
    offline: 'online',
    download: 'application/pdf',
  },
} satisfies Api;

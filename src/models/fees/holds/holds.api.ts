import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { byId, date, id, nothing, pageOf, paging, text } from '../../base/fields';
import { hold, HOLD_CAUSES, HOLD_TARGETS, holdException, holdRules, liftedBy } from './holds';
import { officeList } from '../../sheets/office-list';

const read = { method: 'GET', who: ['fees', 'records', 'exams'], offline: 'cache', tags: ['holds'] } as const;
const write = { ...read, method: 'POST', offline: 'online', tags: ['holds', 'exams'] } as const;

export const holdsApi = {
  ofStudent: {
    ...read,
    who: ['student', 'desk', 'records', 'exams'],
    tags: ['holds', 'fees', 'attendance'],
    path: '/students/:id/holds',
    summary: 'What is held for a student now, and how to lift it',
    input: byId,
    reply: z.object({ items: z.array(hold) }),
  },
  rules: {
    ...read,
    path: '/holds',
    summary: 'What overdue fees and low attendance hold',
    input: nothing,
    reply: holdRules,
  },
  setRules: {
    ...write,
    method: 'PATCH',
    path: '/holds',
    summary: 'Turn holds on or off. `dues` and `tolerated` need the fees duty, and `attendance` records or exams',
    input: z.partial(holdRules),
    reply: holdRules,
  },
  exceptions: officeList(
    {
      ...read,
      path: '/hold-exceptions',
      summary: 'The exceptions that are in force',
      input: z.object(paging),
      reply: pageOf(holdException),
    },
    'Exceptions to holds',
    {
      studentName: 'Student',
      studentNo: 'Number',
      lifts: { heading: 'Lifts', value: liftedBy },
      until: { heading: 'Until', kind: 'date' },
      reason: 'Reason',
      grantorName: 'Granted by',
    },
  ),
  except: {
    ...write,
    path: '/hold-exceptions',
    summary: 'Lift a hold for one student, until a day',
    status: 201,
    input: z.object({
      studentId: id,
      cause: z.enum(HOLD_CAUSES),
      target: z.nullish(z.enum(HOLD_TARGETS)),
      until: date,
      reason: text(500),
    }),
    reply: byId,
  },
  endException: {
    ...write,
    method: 'DELETE',
    path: '/hold-exceptions/:id',
    summary: 'End an exception',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

import * as z from 'zod/mini';
import { AUDIT_KINDS } from './audit';
import type { Api } from '../base/contract';
import { byId, date, id, ids, nothing, pageOf, paging } from '../base/fields';
import { ACCOUNT_KEEPERS } from '../access/who';
import { officeList } from '../sheets/office-list';

const overseeing = { who: ['system'], offline: 'online', tags: ['operations'] } as const;
const maybeText = z.nullable(z.string());

/** A name is null when nobody acted but the server, or the account has since been deleted. */
const auditLine = z.object({
  id,
  at: z.string(),
  kind: z.enum(AUDIT_KINDS),
  summary: z.string(),
  actorId: maybeText,
  actorName: maybeText,
  personId: maybeText,
  personName: maybeText,
});
export type AuditLine = z.output<typeof auditLine>;

export const auditApi = {
  list: officeList(
    {
      ...overseeing,
      method: 'GET',
      path: '/audit',
      summary: 'The audit log, the latest first',
      who: ['records', 'exams', 'fees', 'hr', 'system'],
      input: z.object({
        ...paging,
        kind: z.optional(z.enum(AUDIT_KINDS)),
        personId: z.optional(id),
        actorId: z.optional(id),
        from: z.optional(date),
        to: z.optional(date),
      }),
      reply: pageOf(auditLine),
    },
    'Audit log',
    { at: { heading: 'When', kind: 'instant' }, summary: 'What happened', personName: 'About', actorName: 'Done by' },
  ),
  read: {
    ...overseeing,
    method: 'GET',
    path: '/audit/:id',
    summary: 'One entry of the audit log, with its details in words',
    who: ['records', 'exams', 'fees', 'hr', 'system'],
    input: byId,
    reply: z.extend(auditLine, {
      details: z.array(z.object({ label: z.string(), before: z.optional(z.string()), value: z.string() })),
    }),
  },
} satisfies Api;

/** A service that is not set up is null. */
const status = z.object({
  version: z.string(),
  now: z.string(),
  database: z.object({ engine: z.enum(['sqlite', 'postgres']), bytes: z.number() }),
  freeBytes: z.nullable(z.number()),
  files: z.object({ bucket: maybeText, count: z.number(), bytes: z.number(), problem: maybeText }),
  backup: z.object({ lastAt: maybeText, copiedAt: maybeText }),
  mail: z.nullable(z.object({ host: z.string(), from: z.string() })),
  push: z.nullable(z.object({ project: z.string(), browsers: z.boolean(), devices: z.number() })),
  stripe: z.nullable(z.object({ live: z.boolean(), lastEventAt: maybeText })),
  signOn: maybeText,
  dueJobs: z.number(),
});
export type Status = z.output<typeof status>;

const failedJob = z.object({
  id,
  kind: z.string(),
  error: z.string(),
  attempts: z.number(),
  createdAt: z.string(),
  /** Null once it has given up. */
  nextTryAt: maybeText,
});
export type FailedJob = z.output<typeof failedJob>;

const onJobs = {
  ...overseeing,
  method: 'POST',
  input: z.object({ ids: ids() }),
  reply: z.object({ count: z.number() }),
} as const;

export const statusApi = {
  read: {
    ...overseeing,
    method: 'GET',
    path: '/status',
    summary: 'The state of the database, the file store, backups and outside services',
    input: nothing,
    reply: status,
  },
  testMail: {
    ...overseeing,
    method: 'POST',
    path: '/status/test-mail',
    summary: 'Mail the caller a test message, and wait for the mail server to take it',
    input: nothing,
    reply: z.object({ to: z.string() }),
  },
  failedJobs: {
    ...overseeing,
    method: 'GET',
    path: '/failed-jobs',
    summary: 'Background jobs whose last try failed',
    input: z.object({ limit: paging.limit, offset: paging.offset }),
    reply: pageOf(failedJob),
  },
  retryJobs: { ...onJobs, path: '/failed-jobs/retry', summary: 'Run failed jobs again now' },
  discardJobs: { ...onJobs, path: '/failed-jobs/discard', summary: 'Delete failed jobs that have given up' },
} satisfies Api;

export const personExportApi = {
  download: {
    ...overseeing,
    method: 'GET',
    path: '/users/:id/export',
    summary: 'All that is held on one person, as a ZIP of JSON and their files',
    who: ACCOUNT_KEEPERS,
    download: 'application/zip',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { nothing, text } from '../base/fields';
import { applying, importReport } from './import-report';

/** In the order in which they depend on each other. */
export const SHEET_KINDS = ['people', 'courses', 'enrolments'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const IMPORT_KINDS = [...SHEET_KINDS, 'oneroster'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const rosterReport = z.extend(importReport, {
  /** When OneRoster classes name a term that the set lacks: the terms that `term` may name. */
  termChoices: z.optional(z.array(z.string())),
});
export type RosterReport = z.output<typeof rosterReport>;

export const importsApi = {
  importRoster: {
    method: 'POST',
    path: '/imports/:kind',
    summary: 'Preview or apply an import of people, courses, enrolments or a OneRoster set',
    who: ['records', 'hr'],
    offline: 'online',
    tags: ['people', 'terms', 'courses', 'timetable', 'attendance'],
    upload: true,
    input: z.object({ kind: z.enum(IMPORT_KINDS), ...applying, term: z.optional(text()) }),
    reply: rosterReport,
  },
  importTemplate: {
    method: 'GET',
    path: '/imports/:kind/template',
    summary: 'A CSV file with the headings of an import and example rows',
    who: ['records', 'hr'],
    offline: 'online',
    tags: [],
    download: 'text/csv',
    input: z.object({ kind: z.enum(SHEET_KINDS) }),
    reply: nothing,
  },
} satisfies Api;

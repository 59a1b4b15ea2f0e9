import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened } from '../base/fields';
import { institution } from './institution';

export const institutionApi = {
  update: {
    method: 'PUT',
    path: '/institution',
    summary: "Change the institution's name, time zone, currency, accent or attendance threshold",
    who: ['system'],
    offline: 'online',
    tags: ['institution', 'timetable', 'attendance'],
    input: z.extend(institution, asOpened(institution.shape)),
    reply: institution,
  },
} satisfies Api;

import type { Api } from './contract';
import { institution } from './institution';
import { ADMIN } from './roles';

export const institutionApi = {
  update: {
    method: 'PUT',
    path: '/institution',
    summary: "Change the institution's name, time zone, currency or accent",
    roles: ADMIN,
    offline: 'online',
    tags: ['institution', 'timetable'],
    input: institution,
    reply: institution,
  },
} satisfies Api;

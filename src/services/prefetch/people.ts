import { GROUP_KINDS, groupsApi } from '#models/people/groups.api';
import { LIMITS } from '#models/base/limits';
import { peopleApi } from '#models/people/people.api';
import type { Prefetch } from './step';
import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { guardianApi, trackApi } from '#models/insights/track.api';
import { progressApi } from '#models/programmes/progress.api';

export const peoplePrefetch: Prefetch[] = [
  { who: ['student'], run: (save, { id }) => save(trackApi.read, { id }) },
  { who: ['student'], run: (save, { id }) => save(progressApi.read, { id }) },
  { who: ['student'], run: (save) => save(guardianApi.list, {}) },
  { who: ['student'], run: (save, { id }) => save(studentsApi.read, { id }) },
  { who: ['student', 'records'], run: (save) => save(studentSettingsApi.fields, {}) },
  { who: ['office'], run: (save) => save(peopleApi.list, {}) },
  {
    who: ['office'],
    run: (save) =>
      Promise.all(
        GROUP_KINDS.flatMap((kind) => [
          save(groupsApi.list, { kind }),
          save(groupsApi.list, { kind, limit: LIMITS.pageRows }),
        ]),
      ),
  },
];

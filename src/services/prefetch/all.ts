import { announcementsPrefetch } from './announcements';
import { assignmentsPrefetch } from './assignments';
import { attendancePrefetch } from './attendance';
import { courseContentPrefetch } from './course-content';
import { coursesPrefetch } from './courses';
import { developmentPrefetch } from './development';
import { examsPrefetch } from './exams';
import { feesPrefetch } from './fees';
import { homePrefetch } from './home';
import { leavePrefetch } from './leave';
import { peoplePrefetch } from './people';
import { recruitmentPrefetch } from './recruitment';
import { resultsPrefetch } from './results';
import { timetablePrefetch } from './timetable';
import type { Prefetch } from './step';
import { invigilationPrefetch } from './invigilation';

export const PREFETCH: Prefetch[] = [
  ...homePrefetch,
  ...peoplePrefetch,
  ...coursesPrefetch,
  ...courseContentPrefetch,
  ...timetablePrefetch,
  ...attendancePrefetch,
  ...assignmentsPrefetch,
  ...examsPrefetch,
  ...resultsPrefetch,
  ...feesPrefetch,
  ...invigilationPrefetch,
  ...leavePrefetch,
  ...recruitmentPrefetch,
  ...developmentPrefetch,
  ...announcementsPrefetch,
];

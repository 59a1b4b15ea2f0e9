import type { Area } from './area';
import { accounts } from './areas/accounts';
import { attendance } from './areas/attendance';
import { coursework } from './areas/coursework';
import { exams } from './areas/exams';
import { fees } from './areas/fees';
import { hr } from './areas/hr';
import { imports } from './areas/imports';
import { insights } from './areas/insights';
import { messages } from './areas/messages';
import { operations } from './areas/operations';
import { people } from './areas/people';
import { quizzes } from './areas/quizzes';
import { results } from './areas/results';
import { security } from './areas/security';
import { timetable } from './areas/timetable';
import { timetabler } from './areas/timetabler';
import { programmes } from './areas/programmes';
import { students } from './areas/students';
import { seating } from './areas/seating';

export const AREAS: Area[] = [
  accounts,
  people,
  students,
  programmes,
  imports,
  timetable,
  attendance,
  coursework,
  quizzes,
  exams,
  results,
  timetabler,
  seating,
  fees,
  hr,
  messages,
  insights,
  security,
  operations,
];

import type { CourseDetail } from '#models/courses/courses.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { materialsOf } from '../coursework/materials';
import { withMaxMarks } from '../results/max-marks';
import { ON_TIMETABLE } from '../timetable/classes';

interface OfCourse {
  courseId: string;
}

const selectSessions = prepared((db, { courseId }: OfCourse) =>
  db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'start', 'end', 'day', 'room', 'cancelled', 'note', 'patternId'])
    .where('courseId', '=', courseId)
    .where(ON_TIMETABLE)
    .orderBy('start')
    .orderBy('id'),
);

const selectAssignments = prepared((db, { courseId }: OfCourse) =>
  db
    .selectFrom('assignments')
    .select(['id', 'courseId', 'title', 'dueAt', 'maxMarks'])
    .where('courseId', '=', courseId)
    .orderBy('dueAt')
    .orderBy('id'),
);

export async function courseContents(
  db: Db,
  courseId: string,
): Promise<Pick<CourseDetail, 'materials' | 'sessions' | 'assignments'>> {
  return {
    materials: await materialsOf(db, courseId),
    sessions: await selectSessions(db, { courseId }),
    assignments: (await selectAssignments(db, { courseId })).map(withMaxMarks),
  };
}

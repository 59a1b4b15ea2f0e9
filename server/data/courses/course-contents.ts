import type { CourseDetail } from '#models/courses/courses.api';
import { prepared } from '../../storage/prepared';
import { OUTLINE_COLUMNS } from '../coursework/assignments';
import { materialsOf, type Reader } from '../coursework/materials';
import { unitsOf } from '../coursework/units';
import { workInCourse } from '../insights/student-work';
import { preparedForViewer } from '../query/prepared-for-viewer';
import { withMaxMarks } from '../results/max-marks';
import { ON_TIMETABLE } from '../timetable/classes';
import { GROUP_NAME, isOwnClass } from './group-scopes';
import { groupsOf } from './groups';

interface OfCourse {
  courseId: string;
}

const selectSessions = preparedForViewer((viewer, { courseId }: OfCourse) =>
  viewer.db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'start', 'end', 'day', 'room', 'cancelled', 'note', 'patternId'])
    .select(['groupId', 'teacherId', GROUP_NAME])
    .where('courseId', '=', courseId)
    .where(ON_TIMETABLE)
    .where(isOwnClass(viewer))
    .orderBy('start')
    .orderBy('id'),
);

const selectAssignments = prepared((db, { courseId }: OfCourse) =>
  db.selectFrom('assignments').select(OUTLINE_COLUMNS).where('courseId', '=', courseId).orderBy('dueAt').orderBy('id'),
);

type Contents = Pick<CourseDetail, 'groups' | 'units' | 'materials' | 'readings' | 'sessions' | 'assignments'>;

export async function courseContents(reader: Reader, courseId: string): Promise<Contents> {
  const { db, user } = reader;
  const studentId = user.role === 'student' ? user.id : undefined;
  const [groups, units, materials, sessions, assignments] = await Promise.all([
    groupsOf(db, courseId, studentId),
    unitsOf(reader, courseId),
    materialsOf(reader, courseId),
    selectSessions(reader, { courseId }),
    studentId
      ? workInCourse(reader, courseId)
      : selectAssignments(db, { courseId }).then((rows) => rows.map(withMaxMarks)),
  ]);
  return { groups, units, ...materials, sessions, assignments };
}

import type { CourseDetail } from '#models/courses.api';
import type { Db } from '../storage/database';
import { prepared } from '../storage/prepared';

interface OfCourse {
  courseId: string;
}

const selectMaterials = prepared((db, { courseId }: OfCourse) =>
  db
    .selectFrom('materials')
    .innerJoin('files', 'files.id', 'materials.fileId')
    .select([
      'materials.id',
      'courseId',
      'title',
      'fileId',
      'name',
      'mimeType',
      'sizeBytes',
      'uploadedBy',
      'materials.createdAt',
    ])
    .where('courseId', '=', courseId)
    .orderBy('materials.id', 'desc'),
);

const selectSessions = prepared((db, { courseId }: OfCourse) =>
  db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'start', 'end', 'day', 'room', 'cancelled', 'note', 'patternId'])
    .where('courseId', '=', courseId)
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
  const materials = await selectMaterials(db, { courseId });
  return {
    materials: materials.map((material) => ({ ...material, fileUrl: `/api/files/${material.fileId}` })),
    sessions: await selectSessions(db, { courseId }),
    assignments: (await selectAssignments(db, { courseId })).map((row) => ({ ...row, maxMarks: row.maxMarks / 100 })),
  };
}

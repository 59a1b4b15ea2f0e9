import type { Holder } from '../files/files';
import { inOwnCourse } from '../query/scopes';
import { isOwnAssignment } from './assignments';
import { isOwnMaterial } from './materials';

const MEMBERS = ['student', 'teacher', 'records'] as const;

export const COURSEWORK_HOLDERS: Holder[] = [
  {
    who: MEMBERS,
    records: (viewer, fileId) =>
      viewer.db.selectFrom('materials').select('id').where('fileId', '=', fileId).where(isOwnMaterial(viewer)),
  },
  {
    who: MEMBERS,
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('materialPictures')
        .innerJoin('materials', 'materials.id', 'materialId')
        .select('id')
        .where('materialPictures.fileId', '=', fileId)
        .where(isOwnMaterial(viewer)),
  },
  {
    who: MEMBERS,
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('assignmentFiles')
        .innerJoin('assignments', 'assignments.id', 'assignmentId')
        .select('id')
        .where('fileId', '=', fileId)
        .where(isOwnAssignment(viewer)),
  },
  {
    who: ['teacher', 'records'],
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('submissionFiles')
        .innerJoin('submissions', 'submissions.id', 'submissionId')
        .innerJoin('assignments', 'assignments.id', 'assignmentId')
        .select('submissions.id')
        .where('fileId', '=', fileId)
        .where(inOwnCourse(viewer, 'assignments.courseId')),
  },
  {
    who: MEMBERS,
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('submissions')
        .innerJoin('assignments', 'assignments.id', 'assignmentId')
        .select('submissions.id')
        .where('feedbackFileId', '=', fileId)
        .where(inOwnCourse(viewer, 'assignments.courseId'))
        .$if(viewer.user.role === 'student', (all) =>
          all.where('studentId', '=', viewer.user.id).where('gradesHeld', '=', false),
        ),
  },
];

import { stateOf, WORK_STATE_LABELS } from '#models/coursework/assignment';
import type { assignmentsApi } from '#models/coursework/assignments.api';
import { found } from '#models/base/refusal';
import { findAssignment } from '../../data/coursework/assignments';
import { classWork } from '../../data/insights/student-work';
import { newestSubmissions } from '../../data/coursework/submissions';
import { writeCsv } from '../../providers/sheets/write-csv';
import { csvDownload, type Handler } from '../engine/handlers';
import { wallClockIn } from '../engine/time';

const HEADINGS = [
  'Student number',
  'Name',
  'E-mail',
  'Status',
  'Due',
  'Submitted',
  'Late',
  'Version',
  'Marks',
  'Out of',
  'Feedback',
];

export const exportMarks: Handler<typeof assignmentsApi.exportMarks> = async (context, { id }) => {
  const { courseCode, title, maxMarks } = found(await findAssignment(context, id), 'assignment');
  const feedback = new Map((await newestSubmissions(context.db, id)).map((work) => [work.studentId, work.feedback]));
  const local = (instant: string): string => wallClockIn(context.institution.timeZone, instant).replace('T', ' ');
  const rows = (await classWork(context, id)).map(({ submission, ...student }) => [
    student.studentNo,
    student.name,
    student.email,
    WORK_STATE_LABELS[stateOf({ ...student, submission }, context.now)],
    local(student.dueAt),
    ...(submission && !submission.direct
      ? [local(submission.submittedAt), submission.late ? 'Yes' : 'No', submission.version]
      : [null, null, null]),
    submission?.marks,
    maxMarks,
    feedback.get(student.studentId),
  ]);
  return csvDownload(`${courseCode} ${title} marks`, writeCsv(HEADINGS, rows));
};

import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, invalid } from '#models/base/refusal';
import { paperLabel } from '#models/exams/exam';
import type { outlookApi } from '#models/results/course-results.api';
import { hundredths } from '#models/results/mark';
import { subjectsWithIds } from '../../../data/courses/subjects';
import { papersOf, setPaperFacts } from '../../../data/exams/papers';
import { readCourseMarks } from '../../../data/results/course-marks';
import { findMark, writeMarks } from '../../../data/results/marks';
import { markDistinct } from '../../../data/results/namesakes';
import { audit } from '../../engine/audit';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { tell } from '../../engine/transaction';
import { lockUnpublishedExam } from '../../exams/exams';
import { lockPaper } from '../../exams/papers';

/** What the exam office settles before it publishes. */
export const officeDecisions: Handlers<Pick<typeof outlookApi, 'sayRole' | 'sayDistinct' | 'moderate' | 'excuse'>> = {
  async sayRole(tx, { id, courseIds, role }) {
    const exam = await lockUnpublishedExam(tx, id);
    if (exam.kind === 'interim')
      throw conflict('interim', 'A paper of an interim exam is always a part of its course.');
    const papers = (await papersOf(tx.db, id)).filter(
      ({ courseId, retake }) => !retake && courseIds.includes(courseId),
    );
    await setPaperFacts(tx.db, idsOf(papers), role === 'resit' ? { retake: true } : { furtherPart: true });
    const summary = `Made ${counted(papers.length, 'paper')} of ${exam.name} ${role === 'resit' ? 'a resit' : 'a further part'}`;
    await audit(tx, { action: 'exam.roles', recordId: id, summary, details: { paperIds: idsOf(papers) } });
    return {};
  },

  async sayDistinct(tx, { id, otherId }) {
    const [one, other] = await subjectsWithIds(tx.db, [id, otherId]);
    if (!one || !other) throw invalid({ otherId: 'Choose two subjects.' });
    await markDistinct(tx.db, id, otherId);
    await audit(tx, {
      action: 'result.distinct',
      recordId: id,
      summary: `Said that ${one.code} and ${other.code} are different subjects`,
    });
    return {};
  },

  async moderate(tx, { id, addedMarks, liftWithin, reason }) {
    const { exam, paper } = await lockPaper(tx, id);
    if (addedMarks > paper.maxMarks) throw invalid({ addedMarks: `Enter ${paper.maxMarks} or less.` });
    if (liftWithin > 0 && exam.kind === 'interim')
      throw invalid({ liftWithin: 'An interim paper makes no result to lift.' });
    await setPaperFacts(tx.db, [id], { addedMarks: hundredths(addedMarks), liftWithin: hundredths(liftWithin) });
    const summary = `Moderated ${paperLabel(paper)}, ${exam.name}`;
    await audit(tx, { action: 'marks.moderate', recordId: id, summary, details: { addedMarks, liftWithin, reason } });
    const title = `${paperLabel(paper)} has been moderated`;
    await notify(tx, {
      to: { courseId: paper.courseId, only: 'faculty' },
      topic: 'exams',
      title,
      body: reason,
      link: `/papers/${id}/marks`,
    });
    return {};
  },

  async excuse(tx, { id, studentId, excused, reason }) {
    const { exam, paper } = await lockPaper(tx, id);
    const [course] = await readCourseMarks(tx, [paper.courseId], { studentId });
    if (!course?.students.length) throw invalid({ studentId: `Choose a student of ${paper.courseCode}.` });
    if (exam.status === 'draft') throw conflict('draft', 'Schedule the exam first.');
    const from = await findMark(tx.db, id, studentId);
    if ((from === 'EX') === excused) return {};
    await writeMarks(tx.db, id, [{ studentId, to: excused ? 'EX' : null }]);
    const summary = `${excused ? 'Excused a student from' : 'Took back an excusal from'} ${paperLabel(paper)}, ${exam.name}`;
    await audit(tx, { action: 'marks.excuse', recordId: id, personId: studentId, summary, details: { from, reason } });
    const title = excused
      ? `You are excused from ${paperLabel(paper)}, ${exam.name}`
      : `You are no longer excused from ${paperLabel(paper)}, ${exam.name}`;
    await notify(tx, { to: { userIds: [studentId] }, topic: 'exams', title, body: reason, link: `/exams/${exam.id}` });
    tell(tx, { courseId: paper.courseId, only: 'faculty' });
    return {};
  },
};

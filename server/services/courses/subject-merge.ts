import { groupBy } from '#models/base/group-by';
import { found, invalid } from '#models/base/refusal';
import type { Subject, subjectMergeApi } from '#models/courses/subjects.api';
import { standingOf } from '#models/results/academic-record';
import { moveSubject } from '../../data/courses/subject-merge';
import { fillUnknownCredits, findSubject } from '../../data/courses/subjects';
import { namedStudents } from '../../data/exams/sitters';
import { attemptsAtSubjects, attemptsOfStudents } from '../../data/results/attempts';
import type { Db } from '../../storage/database';
import { audit } from '../engine/audit';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { lockResults } from '../results/course/changes';
import { lockCatalogue, requiresItself } from './subjects';

const STUDENTS_SHOWN = 50;

async function takeStock(
  db: Db,
  id: string,
  intoId: string,
): Promise<{ from: Subject; into: Subject; resultCount: number; inBoth: string[] }> {
  const [from, into] = [found(await findSubject(db, id), 'subject'), await findSubject(db, intoId)];
  if (!into || into.id === id) throw invalid({ intoId: 'Choose another subject.' });
  const attempts = await attemptsAtSubjects(db, [id, intoId]);
  const inBoth = [...groupBy(attempts, ({ studentId }) => studentId)].filter(([, own]) =>
    own.some(({ subjectId }) => subjectId !== own[0].subjectId),
  );
  return {
    from,
    into,
    resultCount: attempts.filter(({ subjectId }) => subjectId === id).length,
    inBoth: inBoth.map(([studentId]) => studentId),
  };
}

export const subjectMergeHandlers: Handlers<typeof subjectMergeApi> = {
  async preview({ db }, { id, intoId }) {
    const { from, resultCount, inBoth } = await takeStock(db, id, intoId);
    const shown = await namedStudents(db, inBoth.slice(0, STUDENTS_SHOWN));
    const attempts = await attemptsOfStudents(db, inBoth.slice(0, STUDENTS_SHOWN));
    const students = shown.map((student) => {
      const own = attempts.get(student.id) ?? [];
      const merged = own.map((each) => (each.subjectId === id ? { ...each, subjectId: intoId } : each));
      return { ...student, gpaBefore: standingOf(own).cumulativeGpa, gpaAfter: standingOf(merged).cumulativeGpa };
    });
    return { courseCount: from.courseCount, resultCount, studentCount: inBoth.length, students };
  },

  async merge(tx, { id, intoId }) {
    await lockResults(tx);
    await lockCatalogue(tx);
    const { from, into, inBoth } = await takeStock(tx.db, id, intoId);
    await moveSubject(tx.db, from, intoId);
    if (await requiresItself(tx, intoId))
      throw invalid({
        intoId: 'One of these is required, through another subject, for the other. Change those prerequisites first.',
      });
    await fillUnknownCredits(tx.db);
    await audit(tx, {
      action: 'subject.merge',
      recordId: intoId,
      summary: `Merged the subject ${from.code} ${from.title} into ${into.code}`,
    });
    const title = `${from.code} and ${into.code} are now one subject in your record`;
    await notify(tx, {
      to: { userIds: inBoth },
      topic: 'results',
      title,
      body: 'Your latest attempt counts.',
      link: '/transcript',
    });
    return found(await findSubject(tx.db, intoId), 'subject');
  },
};

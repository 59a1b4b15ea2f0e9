import { groupBy } from '#models/base/group-by';
import type { newTermApi } from '#models/timetable/new-term.api';
import { counted } from '#models/base/plural';
import { found } from '#models/base/refusal';
import { carriedOver } from '#models/timetable/timetable';
import { lockRow } from '../../data/query/locks';
import { insertPatterns, listPatterns } from '../../data/timetable/patterns';
import { copyCourses, copyFaculty, listTermCourses } from '../../data/courses/term-courses';
import { copyOf } from '../../data/courses/copy';
import { findTerm } from '../../data/courses/terms';
import { audit } from '../engine/audit';
import { copyContent } from '../courses/copy';
import { chosenCourses } from '../courses/enrolments';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';
import { scheduleClasses, spanWithin } from './weekly-classes';

export const newTermHandlers: Handlers<typeof newTermApi> = {
  async copyCourses(tx, { id: termId, courseIds, keepFaculty }) {
    await lockRow(tx.db, 'terms', termId);
    const term = found(await findTerm(tx.db, termId), 'term');
    // Where a code is chosen from several terms, the latest is copied.
    const chosen = [
      ...new Map((await chosenCourses(tx, courseIds)).map((course) => [course.codeKey, course])).values(),
    ];
    const taken = new Set((await listTermCourses(tx.db, { termId })).map(({ codeKey }) => codeKey));
    const originals = chosen.filter(({ codeKey }) => !taken.has(codeKey));

    const copies = await copyCourses(tx.db, originals, termId);
    if (keepFaculty) await copyFaculty(tx.db, copies);
    const { groups, teacherFor } = await copyContent(tx, originals, copies, term.start);

    const weekly = groupBy(await listPatterns(tx.db, { courseIds: [...copies.keys()] }), ({ courseId }) => courseId);
    const patterns = originals.flatMap(({ id, termStart }) => {
      const [old, courseId] = [weekly.get(id), copies.get(id)];
      if (!old || !courseId) return [];
      const span = spanWithin({ termStart: term.start, termEnd: term.end }, {});
      return carriedOver(old, termStart, span).map((pattern) => ({
        ...pattern,
        courseId,
        groupId: copyOf(groups, pattern.groupId ?? null),
        teacherId: teacherFor(id, pattern.teacherId ?? null),
      }));
    });
    await scheduleClasses(tx, await insertPatterns(tx.db, patterns));

    if (copies.size > 0) {
      const summary = `Copied ${counted(copies.size, 'course')} into ${term.name}`;
      await audit(tx, { action: 'term.copy', recordId: termId, summary });
      tell(tx, { roles: ['faculty'] });
    }
    return {
      copied: copies.size,
      alreadyThere: chosen.filter(({ codeKey }) => taken.has(codeKey)).map(({ code }) => code),
    };
  },
};

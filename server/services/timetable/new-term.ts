import type { newTermApi } from '#models/new-term.api';
import { found, invalid } from '#models/refusal';
import type { Pattern } from '#models/timetable';
import { insertCourse, setCourseFaculty } from '../../data/courses';
import { lockRow } from '../../data/locks';
import { insertPatterns, listPatterns } from '../../data/patterns';
import { activeFacultyIds, copyMaterials, listTermCourses } from '../../data/term-courses';
import { findTerm } from '../../data/terms';
import { audit } from '../audit';
import type { Handlers } from '../handlers';
import { tell } from '../transaction';
import { scheduleClasses, spanWithin } from './weekly-classes';

export const newTermHandlers: Handlers<typeof newTermApi> = {
  async copyCourses(tx, { id: termId, courseIds, keepFaculty }) {
    await lockRow(tx.db, 'terms', termId);
    const term = found(await findTerm(tx.db, termId), 'term');
    const all = await listTermCourses(tx.db);
    const chosen = new Set(courseIds);
    const originals = all.filter(({ id }) => chosen.has(id));
    if (originals.length < chosen.size) throw invalid({ courseIds: 'One of these courses no longer exists.' });

    const taken = new Set(all.filter((course) => course.termId === termId).map(({ codeKey }) => codeKey));
    const oldPatterns = await listPatterns(tx.db, { courseIds });
    const patterns = new Map<string, Omit<Pattern, 'id'>>();
    const alreadyThere: string[] = [];
    for (const { id, code, codeKey, title, credits } of originals) {
      if (taken.has(codeKey)) {
        alreadyThere.push(code);
        continue;
      }
      taken.add(codeKey);
      const courseId = await insertCourse(tx.db, { code, title, credits, termId, archived: false });
      if (keepFaculty) await setCourseFaculty(tx.db, courseId, await activeFacultyIds(tx.db, id));
      await copyMaterials(tx.db, id, courseId, tx.now);
      // Keyed by time, since two patterns that each ran for half a term would now be the same class.
      for (const { weekday, startTime, endTime, room } of oldPatterns.filter((pattern) => pattern.courseId === id)) {
        const span = spanWithin({ termStart: term.start, termEnd: term.end }, {});
        patterns.set(`${courseId} ${weekday} ${startTime}`, { courseId, weekday, startTime, endTime, room, ...span });
      }
    }
    await scheduleClasses(tx, await insertPatterns(tx.db, [...patterns.values()]));

    const copied = originals.length - alreadyThere.length;
    await audit(tx, { action: 'term.copy', recordId: termId, summary: `Copied ${copied} courses into ${term.name}` });
    tell(tx, { roles: ['faculty'] });
    return { copied, alreadyThere };
  },
};

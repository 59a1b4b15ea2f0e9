import { groupBy } from '#models/base/group-by';
import { counted } from '#models/base/plural';
import { prerequisitesInForce, type Requirement } from '../../../data/programmes/registration';
import { inChunks } from '../../../data/query/bulk';
import type { SystemContext, SystemTx } from '../../engine/context';
import { notify } from '../../engine/notify';
import { readinessOf, studiesOf } from '../histories';

const STATES = ['failed', 'not-taken', 'under-way'] as const;
type Unmet = Requirement & { state: (typeof STATES)[number] };

/** The failures first. */
export async function unmetAmong(context: SystemContext, requirements: Requirement[]): Promise<Unmet[]> {
  const unmet: Unmet[] = [];
  await inChunks([...groupBy(requirements, ({ studentId }) => studentId)], async (chunk) => {
    const studiesFor = await studiesOf(
      context,
      chunk.map(([studentId]) => studentId),
    );
    for (const [studentId, own] of chunk) {
      const studies = studiesFor(studentId);
      for (const requirement of own) {
        const { passedIds, awaitedIds } = readinessOf(studies, requirement.termStart);
        const { prerequisiteId } = requirement;
        if (passedIds.includes(prerequisiteId)) continue;
        const tried = studies.attempts.some(({ subjectId }) => subjectId === prerequisiteId);
        unmet.push({
          ...requirement,
          state: awaitedIds.includes(prerequisiteId) ? 'under-way' : tried ? 'failed' : 'not-taken',
        });
      }
    }
  });
  return unmet.sort((a, b) => STATES.indexOf(a.state) - STATES.indexOf(b.state));
}

/** Call it once results are stored. Nobody is withdrawn: a resit may be coming, and that is the office's to judge. */
export async function tellOfFailedPrerequisites(
  tx: SystemTx,
  results: readonly { studentId: string; subjectId: string }[],
): Promise<void> {
  if (results.length === 0) return;
  const changed = new Set(results.map(({ studentId, subjectId }) => `${studentId} ${subjectId}`));
  // By subject alone: given the students too, SQLite tries every pairing of the two lists.
  const prerequisiteIds = [...new Set(results.map(({ subjectId }) => subjectId))];
  const relying = await prerequisitesInForce(tx.db, tx.today, { prerequisiteIds });
  const unmet = await unmetAmong(
    tx,
    relying.filter(({ studentId, prerequisiteId }) => changed.has(`${studentId} ${prerequisiteId}`)),
  );
  const failed = unmet.filter(({ state }) => state === 'failed');
  for (const { studentId, courseId, courseCode, prerequisiteId, prerequisiteCode } of failed) {
    await notify(tx, {
      to: { userIds: [studentId] },
      topic: 'classes',
      title: `Your place in ${courseCode} needs attention`,
      body: `It requires ${prerequisiteCode}, which you have not passed. The records office has been told.`,
      link: '/registration',
      onceKey: `prerequisite:${studentId}:${courseId}:${prerequisiteId}`,
    });
  }
  for (const [termId, own] of groupBy(failed, (each) => each.termId)) {
    const title = `A prerequisite was failed for ${counted(own.length, 'enrolment')}`;
    await notify(tx, {
      to: { duty: 'records' },
      topic: 'classes',
      title,
      link: `/registration?termId=${termId}&tab=unmet`,
    });
  }
}

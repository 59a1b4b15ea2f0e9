import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import type { Namesakes } from '#models/results/course-results.api';
import { attemptsAtSubjects } from '../../../data/results/attempts';
import { distinctPairs, subjectsSharingTitles } from '../../../data/results/namesakes';
import type { Db } from '../../../storage/database';
import type { Publication } from './publication';

/** Pairs of subjects with one title in which a student would hold results, and that the office has not told apart. */
export async function namesakesIn(db: Db, publications: readonly Publication[]): Promise<Namesakes[]> {
  const bySubject = groupBy(
    publications.filter(({ changes }) => changes.length > 0),
    ({ course }) => course.subjectId,
  );
  const sets = (await subjectsSharingTitles(db)).filter((set) => set.some(({ id }) => bySubject.has(id)));
  if (sets.length === 0) return [];
  const distinct = await distinctPairs(db);
  const stored = groupBy(await attemptsAtSubjects(db, idsOf(sets.flat())), ({ subjectId }) => subjectId);

  const found: Namesakes[] = [];
  for (const set of sets) {
    const holdings = set.flatMap((subject) => {
      const fresh =
        bySubject.get(subject.id)?.flatMap(({ changes }) => changes.flatMap(({ after }) => after ?? [])) ?? [];
      return [
        ...fresh.map((each) => ({ ...each, isNew: true })),
        ...(stored.get(subject.id) ?? []).map((each) => ({ ...each, isNew: false })),
      ]
        .filter(({ outcome }) => outcome !== 'withdrawn' && outcome !== 'incomplete')
        .map(({ studentId, isNew }) => ({ studentId, isNew, subject }));
    });
    for (const own of groupBy(holdings, ({ studentId }) => studentId).values()) {
      for (const [index, { subject: one, isNew }] of own.entries()) {
        for (const other of own.slice(index + 1)) {
          const pair = `${one.id} ${other.subject.id}`;
          if (one === other.subject || distinct.has(pair) || !(isNew || other.isNew)) continue;
          distinct.add(pair);
          found.push({ title: one.title, one, other: other.subject });
        }
      }
    }
  }
  return found;
}

import { nextStudentNumbers } from '#models/people/student';
import { allStudentNumbers, findNumbering, saveNumbering } from '../../../data/people/students';
import { lockName } from '../../../data/query/locks';
import type { SystemContext, Tx } from '../../engine/context';

/**
 * The numbers that the next students would get, or none where the college gives its own. They follow the last one given,
 * so that of a deleted student is not given again.
 */
export async function comingNumbers(
  { db, today }: SystemContext,
  count: number,
  alsoTaken: Iterable<string> = [],
): Promise<string[]> {
  const numbering = count > 0 && (await findNumbering(db));
  if (!numbering) return [];
  return nextStudentNumbers(
    numbering,
    today,
    [numbering.last ?? '', ...(await allStudentNumbers(db)), ...alsoTaken],
    count,
  );
}

/** The same, to be stored in this transaction. */
export async function takeNumbers(tx: Tx, count: number, alsoTaken?: Iterable<string>): Promise<string[]> {
  await lockName(tx.db, 'student numbers');
  const numbers = await comingNumbers(tx, count, alsoTaken);
  const [numbering, last] = [await findNumbering(tx.db), numbers.at(-1)];
  if (numbering && last) await saveNumbering(tx.db, { ...numbering, last });
  return numbers;
}

import { sql, type SqlBool } from 'kysely';
import { groupBy } from '#models/base/group-by';
import type { Response } from '#models/coursework/quizzes/scoring';
import type { Db } from '../../../storage/database';
import { prepared } from '../../../storage/prepared';
import type { Tables } from '../../../storage/tables';
import { fromNewRow } from '../../query/bulk';

type Stored = Tables['quizAnswers'];
export type AnswerRow = Omit<Stored, 'response'> & { response: Response };

const upsertAnswer = prepared((db, answer: Stored) =>
  db
    .insertInto('quizAnswers')
    .values(answer)
    .onConflict((conflict) =>
      conflict
        .columns(['attemptId', 'late', 'position'])
        .doUpdateSet(fromNewRow(['declined', 'givenAt', 'receivedAt', 'response']))
        .where(sql<SqlBool>`excluded."givenAt" >= "quizAnswers"."givenAt"`),
    ),
);

/** An answer that was given earlier never replaces a later one, in whatever order they arrive. */
export async function saveAnswer(
  db: Db,
  { attemptId, late, position, declined, givenAt, receivedAt, response }: AnswerRow,
): Promise<void> {
  await upsertAnswer(db, {
    attemptId,
    late,
    position,
    declined,
    givenAt,
    receivedAt,
    response: JSON.stringify(response),
  });
}

/** For a query on `quizAnswers`: leaves out a late answer that is no newer than the one that counts. */
const IS_CURRENT = sql<SqlBool>`(not "quizAnswers".late or not exists (select 1 from "quizAnswers" as counted
  where counted."attemptId" = "quizAnswers"."attemptId" and counted.late = false
  and counted.position = "quizAnswers".position and counted."givenAt" >= "quizAnswers"."givenAt"))`;

const selectAnswers = prepared((db, { attemptIds }: { attemptIds: string[] }) =>
  db.selectFrom('quizAnswers').selectAll().where('attemptId', 'in', attemptIds).where(IS_CURRENT),
);

/** By attempt. */
export async function answersOf(db: Db, attemptIds: string[]): Promise<Map<string, AnswerRow[]>> {
  const rows = await selectAnswers(db, { attemptIds });
  const answers = rows.map((row) => ({ ...row, response: JSON.parse(row.response) as Response }));
  return groupBy(answers, ({ attemptId }) => attemptId);
}

/** For each attempt that has any, the late answers that wait for a decision. */
export function waitingAnswers(
  db: Db,
  quizId: string,
): Promise<{ attemptId: string; count: number; lastAt: string }[]> {
  return db
    .selectFrom('quizAnswers')
    .select((eb) => ['attemptId', eb.fn.countAll<number>().as('count'), eb.fn.max('receivedAt').as('lastAt')])
    .where('attemptId', 'in', db.selectFrom('quizAttempts').select('id').where('assignmentId', '=', quizId))
    .where('late', '=', true)
    .where('declined', '=', false)
    .where(IS_CURRENT)
    .groupBy('attemptId')
    .execute();
}

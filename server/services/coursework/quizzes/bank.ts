import { counted } from '#models/base/plural';
import { found, invalid } from '#models/base/refusal';
import { question, questionProblems, settlePictures, type Question } from '#models/coursework/quizzes/question';
import { questionsApi } from '#models/coursework/quizzes/questions.api';
import { isStarted } from '../../../data/coursework/quizzes/attempts';
import {
  bankQuestions,
  deleteBankQuestions,
  insertBankQuestion,
  listBank,
  subjectOfOwnCourse,
  updateBankQuestion,
  type BankQuestion,
} from '../../../data/coursework/quizzes/bank';
import { copiesInCourse, updateCopy } from '../../../data/coursework/quizzes/quizzes';
import { lockName, lockRow } from '../../../data/query/locks';
import { idsOf, mapById } from '#models/base/ids';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { tell } from '../../engine/transaction';

export async function subjectOf(context: Context, courseId: string): Promise<string> {
  return found(await subjectOfOwnCourse(context, courseId), 'course');
}

/** Take it before any quiz's lock. */
export function lockBank({ db }: Tx, subjectId: string): Promise<void> {
  return lockName(db, `bank ${subjectId}`);
}

/** The question in a route's input, with the pictures that it kept of its former self. */
export function checkedQuestion(input: Question, before?: Question): Question {
  const asked = settlePictures(question.parse(input), before?.pictures);
  const problems = questionProblems(asked);
  if (problems) throw invalid(problems);
  return asked;
}

/** The course's own quizzes follow the bank until someone starts them. */
export async function reviseQuestions(tx: Tx, courseId: string, revised: BankQuestion[]): Promise<void> {
  const { db } = tx;
  for (const each of revised) await updateBankQuestion(db, each);
  const byId = mapById(revised);
  const copies = await copiesInCourse(db, courseId, idsOf(revised));
  for (const { id, quizId, bankId } of copies) {
    await lockRow(db, 'assignments', quizId);
    const source = byId.get(bankId ?? '');
    if (source && !(await isStarted(db, quizId))) await updateCopy(db, quizId, id, source.question);
  }
  tell(tx, copies.length > 0 ? { courseId } : { courseId, only: 'faculty' });
}

async function findQuestion(context: Context, subjectId: string, id: string): Promise<Question> {
  return found((await bankQuestions(context.db, subjectId, { ids: [id] }))[0], 'question').question;
}

export const bankHandlers: Handlers<Omit<typeof questionsApi, 'import'>> = {
  list: async (context, filter) => listBank(context.db, await subjectOf(context, filter.id), filter),

  read: async (context, { id, questionId }) => ({
    ...(await findQuestion(context, await subjectOf(context, id), questionId)),
    id: questionId,
  }),

  async create(tx, input) {
    const subjectId = await subjectOf(tx, input.id);
    const asked = checkedQuestion(input);
    tell(tx, { courseId: input.id, only: 'faculty' });
    return { ...asked, id: await insertBankQuestion(tx.db, subjectId, asked) };
  },

  async update(tx, edit) {
    const subjectId = await subjectOf(tx, edit.id);
    await lockBank(tx, subjectId);
    const before = await findQuestion(tx, subjectId, edit.questionId);
    const asked = checkedQuestion(mergeEdit(tx, questionsApi.update, edit, before), before);
    await reviseQuestions(tx, edit.id, [{ id: edit.questionId, question: asked }]);
    return { ...asked, id: edit.questionId };
  },

  async remove(tx, { id, questionIds }) {
    const count = await deleteBankQuestions(tx.db, await subjectOf(tx, id), questionIds);
    if (count > 0)
      await audit(tx, {
        action: 'material.questions',
        recordId: id,
        summary: `Deleted ${counted(count, 'question')} from a bank`,
      });
    tell(tx, { courseId: id, only: 'faculty' });
    return {};
  },
};

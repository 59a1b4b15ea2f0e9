import { isDeepStrictEqual } from 'node:util';
import { conflict, found, invalid, NEEDS_CONFIRMING } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { keepsShape, question as questionShape } from '#models/coursework/quizzes/question';
import { marksOfParts } from '#models/coursework/quizzes/quiz';
import { quizzesApi, type Quiz } from '#models/coursework/quizzes/quizzes.api';
import { groupDueTimesOf } from '../../../data/coursework/due-times';
import { attemptsAt, isStarted } from '../../../data/coursework/quizzes/attempts';
import { bankQuestions, subjectOfOwnCourse, updateBankQuestion } from '../../../data/coursework/quizzes/bank';
import {
  allowancesOf,
  findQuiz,
  quizzesSharingWith,
  saveAllowance,
  saveParts,
  saveSettings,
  termsFor,
  updateCopy,
} from '../../../data/coursework/quizzes/quizzes';
import { lockRow } from '../../../data/query/locks';
import { audit, changedFields } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { tell } from '../../engine/transaction';
import { notifyOf } from '../assignment-notices';
import { createAssignment, editAssignment } from '../assignments';
import { lockAssignment } from '../grading';
import { studentOn } from '../student-exceptions';
import { analyseQuiz } from './analysis';
import { checkedQuestion, lockBank } from './bank';
import { lockQuiz, markAgain } from './marking';
import { asksTheSame, partsOf, placeParts } from './parts';
import { practiceHandlers } from './practice';
import { questionsOf } from './quiz-questions';

async function readQuiz(context: Context, { id }: { id: string }): Promise<Quiz> {
  const { db, user } = context;
  const quiz = found(await findQuiz(context, id), 'quiz');
  const questions = await questionsOf(context, id, quiz.revision);
  const parts = partsOf(questions);
  const shared = { ...quiz, questionCount: sumOf(parts, ({ draw }) => draw) };
  if (user.role === 'student') {
    const attempts = (await attemptsAt(db, id, user.id)).map((attempt) =>
      quiz.gradesHeld ? { ...attempt, marks: null } : attempt,
    );
    return { ...shared, own: { ...(await termsFor(db, quiz, user.id)), attempts } };
  }
  const design = {
    parts,
    questions: [...questions.values()],
    isStarted: await isStarted(db, id),
    sharedWith: await quizzesSharingWith(db, quiz),
    allowances: await allowancesOf(db, id),
  };
  return { ...shared, design };
}

function checkWindow({ opensAt, dueAt }: { opensAt: string | null; dueAt: string }): void {
  if (opensAt && opensAt >= dueAt) throw invalid({ dueAt: 'It must close after it opens.' });
}

/** A practice quiz sends its keys to every device, where they cannot be taken back. */
async function checkKeysStaySecret(tx: Tx, id: string, sharedBefore: string[]): Promise<void> {
  const sharing = await quizzesSharingWith(tx.db, found(await findQuiz(tx, id), 'quiz'));
  const other = sharing.find((title) => !sharedBefore.includes(title));
  if (other) {
    const message = `This shares questions with “${other}”. A practice quiz shows its answers, so students would have them for the quiz that counts.`;
    throw conflict(NEEDS_CONFIRMING, message);
  }
}

export const quizzesHandlers: Handlers<typeof quizzesApi> = {
  ...practiceHandlers,
  read: readQuiz,
  analysis: analyseQuiz,

  async create(tx, { confirmed, ...details }) {
    const subjectId = found(await subjectOfOwnCourse(tx, details.id), 'course');
    checkWindow(details);
    const parts = await placeParts(tx, subjectId, details.parts);
    const gradesHeld = details.gradesHeld && !details.practice;
    const { id } = await createAssignment(tx, {
      ...details,
      gradesHeld,
      isQuiz: true,
      formatted: true,
      maxMarks: marksOfParts(parts),
    });
    await saveParts(tx.db, id, parts);
    await saveSettings(tx.db, id, details);
    if (!confirmed) await checkKeysStaySecret(tx, id, []);
    return readQuiz(tx, { id });
  },

  async update(tx, { confirmed, ...edit }) {
    const { db } = tx;
    await lockRow(db, 'courses', found(await findQuiz(tx, edit.id), 'quiz').courseId);
    const quiz = await lockQuiz(tx, edit.id);
    const held = await questionsOf(tx, quiz.id, quiz.revision);
    const before = {
      ...(await lockAssignment(tx, quiz.id)),
      ...quiz,
      groupDueTimes: await groupDueTimesOf(db, quiz.id),
      parts: partsOf(held),
    };
    const { id, title, brief, dueAt, unitId, groupId, groupDueTimes, gradesHeld, parts, ...settings } = mergeEdit(
      tx,
      quizzesApi.update,
      edit,
      before,
    );
    checkWindow({ ...settings, dueAt });
    if (!asksTheSame(before.parts, parts) && (await isStarted(db, id)))
      throw invalid({
        parts: 'Students have started this quiz, so its questions stay. You can change their marks, or mend one.',
      });
    const sharedBefore = await quizzesSharingWith(db, quiz);
    await saveParts(db, id, await placeParts(tx, quiz.subjectId, parts, held));
    if (!confirmed) await checkKeysStaySecret(tx, id, sharedBefore);
    await saveSettings(db, id, settings);
    if (settings.counts !== quiz.counts || !isDeepStrictEqual(parts, before.parts)) await markAgain(tx, id);
    const details = changedFields(quiz, settings);
    if (Object.keys(details).length > 0)
      await audit(tx, {
        action: 'assignment.quiz',
        recordId: id,
        summary: `Changed the settings of the quiz ${title}`,
        details,
      });
    // Nothing can mark a round of practice again, so its marks keep their share.
    const marks = { maxMarks: marksOfParts(parts), rescale: quiz.practice, gradesHeld: gradesHeld && !quiz.practice };
    await editAssignment(tx, {
      id,
      title,
      brief,
      dueAt,
      unitId: unitId ?? null,
      groupId: groupId ?? null,
      groupDueTimes,
      ...marks,
    });
    return readQuiz(tx, { id });
  },

  async question(context, { id, questionId }) {
    const { revision } = found(await findQuiz(context, id), 'quiz');
    return found((await questionsOf(context, id, revision)).get(questionId), 'question');
  },

  async mend(tx, edit) {
    const { db } = tx;
    await lockBank(tx, found(await findQuiz(tx, edit.id), 'quiz').subjectId);
    const quiz = await lockQuiz(tx, edit.id);
    const held = found((await questionsOf(tx, quiz.id, quiz.revision)).get(edit.questionId), 'question');
    const mended = checkedQuestion(mergeEdit(tx, quizzesApi.mend, edit, held), held);
    if (!keepsShape(held, mended) && (await isStarted(db, quiz.id)))
      throw conflict(
        'started',
        'Students have started this quiz, so the question must keep its kind and its number of choices.',
      );
    await updateCopy(db, quiz.id, held.id, mended);

    // The bank has the same mistake, unless it has moved on since.
    const [original] = await bankQuestions(db, quiz.subjectId, { ids: held.bankId ? [held.bankId] : [] });
    const { marks } = original?.question ?? held;
    if (original && isDeepStrictEqual(original.question, questionShape.parse({ ...held, marks })))
      await updateBankQuestion(db, { id: original.id, question: { ...mended, marks } });
    const details = changedFields(held, { text: mended.text, answers: mended.answers, stems: mended.stems });
    await audit(tx, {
      action: 'assignment.question',
      recordId: quiz.id,
      summary: `Mended ${mended.name} in the quiz ${quiz.title}`,
      details,
    });
    return { changedGrades: await markAgain(tx, quiz.id) };
  },

  async allow(tx, { id, studentId, ...allowance }) {
    const quiz = await lockQuiz(tx, id);
    const [, { name }] = await studentOn(tx, id, studentId);
    const details = changedFields(await termsFor(tx.db, quiz, studentId), allowance);
    if (Object.keys(details).length === 0) return {};
    await saveAllowance(tx.db, id, studentId, allowance);
    const summary = `Changed the time or attempts of ${name} in the quiz ${quiz.title}`;
    await audit(tx, { action: 'assignment.allowance', recordId: id, personId: studentId, summary, details });
    await notifyOf(
      tx,
      quiz,
      'Your time or attempts changed',
      { userIds: [studentId] },
      { body: 'Open the quiz to see what you now have.' },
    );
    tell(tx, { courseId: quiz.courseId, only: 'faculty' });
    return {};
  },
};

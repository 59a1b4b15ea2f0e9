import { groupBy } from '#models/base/group-by';
import { counted } from '#models/base/plural';
import { isChoice, KIND_LABELS, type Question } from '#models/coursework/quizzes/question';
import type { questionsApi } from '#models/coursework/quizzes/questions.api';
import { reportOf, type ImportReport } from '#models/imports/import-report';
import { bankQuestions, insertBankQuestions } from '../../../data/coursework/quizzes/bank';
import {
  readQuestionFile,
  type FiledQuestion,
  type QuestionFile,
} from '../../../providers/coursework/question-files/read-question-file';
import type { Db } from '../../../storage/database';
import { audit } from '../../engine/audit';
import type { Handler } from '../../engine/handlers';
import { commit } from '../../engine/transaction';
import { importInTurn } from '../../imports/in-turn';
import { lockBank, reviseQuestions, subjectOf } from './bank';

interface Plan {
  added: FiledQuestion[];
  revised: (FiledQuestion & { id: string })[];
}

/** What is asked, without what it scores. Names alone will not do: real banks repeat them. */
function wordingOf(question: Question): string {
  const { kind, category, name, text, answers, stems, pictures } = question;
  return JSON.stringify([
    kind,
    category,
    name,
    text,
    pictures,
    [...(isChoice(question) ? answers : []), ...stems].map((each) => each.text),
  ]);
}

/** Each question in the bank stands for one in the file: first one that is the same, then one with the same wording. */
async function plan(db: Db, subjectId: string, { questions }: QuestionFile): Promise<Plan> {
  const categories = [...new Set(questions.map(({ question }) => question.category))];
  const known = await bankQuestions(db, subjectId, { categories });
  const same = groupBy(known, ({ question }) => JSON.stringify(question));
  const others = questions.filter(({ question }) => !same.get(JSON.stringify(question))?.shift());
  const alike = groupBy([...same.values()].flat(), ({ question }) => wordingOf(question));
  const planned: Plan = { added: [], revised: [] };
  for (const filed of others) {
    const id = alike.get(wordingOf(filed.question))?.shift()?.id;
    if (id) planned.revised.push({ ...filed, id });
    else planned.added.push(filed);
  }
  return planned;
}

function report(applied: boolean, file: QuestionFile, { added, revised }: Plan): ImportReport {
  const countsOf = (
    suits: (filed: FiledQuestion) => boolean,
  ): Pick<ImportReport, 'created' | 'updated' | 'unchanged'> => {
    const [created, updated] = [added.filter(suits).length, revised.filter(suits).length];
    return { created, updated, unchanged: file.questions.filter(suits).length - created - updated };
  };
  const kinds = [...new Set(file.questions.map(({ question }) => question.kind))];
  return {
    ...reportOf(
      applied,
      countsOf(() => true),
      {
        ...file,
        additions: added.map(({ row, question }) => ({
          row,
          message: `${question.name} (${KIND_LABELS[question.kind]})`,
        })),
        changes: revised.map(({ row, question }) => ({
          row,
          message: `${question.name} gets the answers, marks and feedback in this file.`,
        })),
      },
    ),
    parts: kinds.map((kind) => ({ name: KIND_LABELS[kind], ...countsOf(({ question }) => question.kind === kind) })),
  };
}

export const importQuestions: Handler<typeof questionsApi.import> = {
  staged: (context, { id, apply }) =>
    importInTurn(context, async (bytes, name) => {
      const subjectId = await subjectOf(context, id);
      const file = await readQuestionFile(bytes, name);
      if (!apply) return report(apply, file, await plan(context.db, subjectId, file));
      return commit(context, async (tx) => {
        await lockBank(tx, subjectId);
        const planned = await plan(tx.db, subjectId, file);
        await insertBankQuestions(
          tx.db,
          subjectId,
          planned.added.map(({ question }) => question),
        );
        await reviseQuestions(tx, id, planned.revised);
        const count = planned.added.length + planned.revised.length;
        if (count > 0)
          await audit(tx, {
            action: 'material.questions',
            recordId: id,
            summary: `Imported ${counted(count, 'question')} into a bank`,
          });
        return report(apply, file, planned);
      });
    }),
};

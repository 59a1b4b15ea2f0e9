import type { Input } from '#models/base/contract';
import type { ExamStatus } from '#models/exams/exam';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi, papersApi } from '#models/exams/exams.api';
import type { Campus } from '../../campus.testing';
import { DAY } from '../../config/lifetimes';
import { addSeconds } from '../engine/time';

type PaperInput = Partial<Input<typeof papersApi.create>> & { courseId: string };

/** An exam whose forms are open, with papers on successive days. From `evaluating` on, everyone enrolled is registered. */
export async function examWith(
  { admin, term, clock }: Campus,
  inputs: PaperInput[],
  status: Exclude<ExamStatus, 'published'> = 'scheduled',
  details: Partial<Input<typeof examsApi.create>> = {},
) {
  const day = (offset: number) => addSeconds(clock.now(), offset * DAY);
  const exam = await admin.call(examsApi.create, {
    name: 'Finals',
    termId: term.id,
    formOpen: day(-1),
    formClose: day(5),
    ...details,
  });
  const { id } = exam;
  const papers = [];
  for (const [index, input] of inputs.entries()) {
    papers.push(await admin.call(papersApi.create, { id, date: day(10 + index), maxMarks: 100, ...input }));
  }
  if (status !== 'draft') await admin.call(examsApi.setStatus, { id, status: 'scheduled' });
  if (status === 'evaluating') {
    await admin.call(examFormsApi.registerEnrolled, { id });
    await admin.call(examsApi.setStatus, { id, status });
  }
  return { ...exam, status, papers, paperIds: papers.map((paper) => paper.id) };
}

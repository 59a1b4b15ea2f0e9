import type { ExamDetail } from '#models/exams/exams.api';
import { counted } from '#models/base/plural';
import type { Question } from '../shared/feedback/question';

function sentences(...parts: (string | false | 0)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function scheduleQuestion({ name, papers }: ExamDetail, studentsWithClashes: number): Question {
  const undated = papers.filter(({ date }) => !date).length;
  return {
    title: `Schedule ${name}, with ${counted(papers.length, 'paper')}?`,
    message: sentences(
      studentsWithClashes && `${counted(studentsWithClashes, 'student has', 'students have')} two papers at once.`,
      undated && `${counted(undated, 'paper has', 'papers have')} no time yet.`,
      'Its students and lecturers are told. You can still move papers, but it cannot become a draft again.',
    ),
    action: studentsWithClashes ? 'Schedule with clashes' : 'Schedule',
    danger: studentsWithClashes > 0,
  };
}

export function markingQuestion({ name, kind, formCounts, papers }: ExamDetail, now: string): Question {
  const { accepted = 0, submitted = 0 } = formCounts ?? {};
  const ahead = papers.filter(({ date }) => date && date > now).length;
  return {
    title:
      kind === 'interim'
        ? `Start marking ${name}, for everyone enrolled?`
        : `Start marking ${name}, for ${counted(accepted, 'candidate')}?`,
    message: sentences(
      ahead && `${counted(ahead, 'paper has', 'papers have')} not been sat yet.`,
      submitted && `${counted(submitted, 'form is', 'forms are')} still undecided.`,
      'Forms close for good, and lecturers can enter marks. Students see none until you publish.',
    ),
    action: 'Start marking',
  };
}

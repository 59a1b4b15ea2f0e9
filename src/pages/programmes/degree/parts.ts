import { counted } from '#models/base/plural';
import type { Audit } from '#models/programmes/degree-audit';
import type { Curriculum, ListedSubject } from '#models/programmes/programme';
import type { Progress } from '#models/programmes/progress.api';
import type { Tone } from '../../shared/feedback/tone';

export interface SubjectLine extends ListedSubject {
  stamp?: { text: string; tone: Tone };
  note?: string;
  /** It has still to be passed, so "what if" may tick it. */
  isOpen: boolean;
}

export interface Part {
  name: string;
  tally: string;
  met: boolean;
  lines: SubjectLine[];
}

/** The requirements as the screen lists them. `audit` may count subjects that are only supposed to be passed. */
export function partsOf(progress: Progress, curriculum: Curriculum, audit: Audit): Part[] {
  const spentOn = new Map<string, string>([
    ...audit.required.flatMap(({ by }) => (by ? [[by, 'Required'] as const] : [])),
    ...audit.baskets.flatMap(({ subjectIds }, index) =>
      subjectIds.map((id) => [id, curriculum.baskets[index]?.name ?? ''] as const),
    ),
  ]);

  const lineOf = (subject: ListedSubject, part: string): SubjectLine => {
    const passed = progress.passed.find(({ id }) => id === subject.id);
    const exception = progress.exceptions.find(({ subjectId }) => subjectId === subject.id);
    const source = progress.transfers.find(({ subjectId }) => subjectId === subject.id)?.source;
    const elsewhere = spentOn.get(subject.id);
    const counts = elsewhere && elsewhere !== part ? `Counts under ${elsewhere}` : undefined;
    if (passed)
      return {
        ...subject,
        credits: passed.credits,
        isOpen: false,
        note: counts ?? source,
        stamp: { text: source ? 'Transfer' : 'Passed', tone: counts ? 'neutral' : 'good' },
      };
    if (exception && !exception.substituteId)
      return { ...subject, isOpen: false, stamp: { text: 'Waived', tone: 'info' } };
    const note = exception ? `${exception.substituteCode} stands in for it` : counts;
    if (progress.passed.some(({ id }) => id === exception?.substituteId))
      return { ...subject, isOpen: false, note, stamp: { text: 'Substituted', tone: 'info' } };
    const isUnderWay = progress.underWay.some(({ id }) => id === subject.id);
    return { ...subject, isOpen: true, note, stamp: isUnderWay ? { text: 'Under way', tone: 'neutral' } : undefined };
  };

  const listed = [...curriculum.required, ...curriculum.baskets.flatMap(({ subjects }) => subjects)];
  const others = [
    ...new Map([...progress.underWay, ...progress.passed].map((subject) => [subject.id, subject])).values(),
  ].filter(({ id }) => !listed.some((subject) => subject.id === id));
  const metCount = audit.required.filter(({ met }) => met).length;
  return [
    {
      name: 'Required',
      tally: `${metCount} of ${counted(curriculum.required.length, 'subject')}`,
      met: metCount === curriculum.required.length,
      lines: curriculum.required.map((subject) => lineOf(subject, 'Required')),
    },
    ...curriculum.baskets.map(({ name, credits, subjects }, index) => {
      const { met = false, waived = false, earned = 0 } = audit.baskets[index] ?? {};
      return {
        name,
        met,
        tally: waived ? 'Waived' : `${earned} of ${counted(credits, 'credit')}`,
        lines: subjects.map((subject) => lineOf(subject, name)),
      };
    }),
    {
      name: 'Other subjects',
      tally: 'Towards the total',
      met: false,
      lines: others.map((subject) => lineOf(subject, '')),
    },
  ].filter(({ lines }) => lines.length > 0);
}

import { forecastOf } from '../attendance/attendance';
import { counted, listed } from '../base/plural';
import type { HoldTarget } from '../fees/holds/holds';
import { describeRemaining, shownGpa } from '../programmes/degree-audit';
import { FAIL } from '../results/scale';
import type { CourseMarks, Track, TrackedCourse } from './track';
import { hasGone } from '../people/student';

/** `bad` is already costing the student something, `warn` soon may, and `info` is only what comes next. */
export type Urgency = 'bad' | 'warn' | 'info';

export interface Step {
  urgency: Urgency;
  area: 'attendance' | 'marks' | 'fees' | 'degree' | 'registration';
  text: string;
  detail?: string;
  link: string;
}

export interface Words {
  money(amount: number): string;
  day(dateOrInstant: string): string;
}

type Outlook = NonNullable<CourseMarks['outlook']>;
type Need = Outlook['needs'][number];

const URGENCIES: Urgency[] = ['bad', 'warn', 'info'];
const HELD: Record<HoldTarget, string> = {
  'exam-form': 'exam form',
  'hall-ticket': 'hall ticket',
  registration: 'registration',
  transcript: 'transcript',
};

/** The best grade that marks like those so far would give; or else the nearest. */
export function aimOf({ percent, outlook }: CourseMarks): Need | undefined {
  return outlook?.needs.findLast((need) => need.percent <= (percent ?? 0)) ?? outlook?.needs[0];
}

/** A pass would take better marks than those so far. */
export function isAtRisk({ percent, outlook }: CourseMarks): boolean {
  return percent !== null && outlook?.secured === FAIL && (outlook.needs[0]?.percent ?? Infinity) > percent;
}

export function describeNeed({ piece }: Outlook, { least, percent }: Need): string {
  return piece ? `${least} of ${piece.maxMarks} in ${piece.name}` : `${Math.ceil(percent)}% of what is left`;
}

function attendanceSteps({ id, title, attendance }: TrackedCourse, threshold: number): Step[] {
  if (!attendance || attendance.percent === null) return [];
  const { attended, held, remaining, percent, flagged } = attendance;
  const [forecast, step] = [
    forecastOf(attended, held, remaining, threshold),
    { area: 'attendance', link: `/attendance/${id}` } as const,
  ];
  if (forecast?.kind === 'attend') {
    const text =
      forecast.classes === 1
        ? `Attend the next class of ${title}`
        : `Attend the next ${forecast.classes} classes of ${title}`;
    return [
      {
        ...step,
        urgency: 'warn',
        text,
        detail: `You are at ${percent.toFixed(1)}%, and that takes you back to ${threshold}% or more.`,
      },
    ];
  }
  if (flagged) {
    const detail = `You are at ${percent.toFixed(1)}%, and too few classes are left to reach ${threshold}%. An absence with good cause can be excused.`;
    return [{ ...step, urgency: 'bad', text: `Talk to your lecturer about ${title}`, detail }];
  }
  return forecast?.kind === 'spare' && forecast.classes === 0
    ? [
        {
          ...step,
          urgency: 'info',
          text: `Miss no more of ${title}`,
          detail: `One more absence would end the term below ${threshold}%.`,
        },
      ]
    : [];
}

function marksStep({ id, title, marks }: TrackedCourse): Step[] {
  if (!marks?.outlook || marks.percent === null) return [];
  const [aim, step] = [aimOf(marks), { area: 'marks', link: `/courses/${id}` } as const];
  if (!aim)
    return isAtRisk(marks)
      ? [{ ...step, urgency: 'bad', text: `Ask about a resit of ${title}`, detail: 'What is left cannot make a pass.' }]
      : [];
  const need = describeNeed(marks.outlook, aim);
  const text = aim.isPass ? `You need ${need} to pass ${title}` : `You need ${need} for grade ${aim.grade} in ${title}`;
  return [
    {
      ...step,
      urgency: isAtRisk(marks) ? 'warn' : 'info',
      text,
      detail: `You have ${marks.percent.toFixed(1)}% so far.`,
    },
  ];
}

/** Every course at risk, or else the weakest. */
function marksSteps({ courses, results, degree, status }: Track): Step[] {
  const all = courses.toSorted((a, b) => (a.marks?.percent ?? 0) - (b.marks?.percent ?? 0)).flatMap(marksStep);
  const pressing = all.filter(({ urgency }) => urgency !== 'info');
  const failed = (!degree?.eligible && !hasGone(status) && results?.failedCodes) || [];
  const resit: Step = {
    urgency: 'warn',
    area: 'marks',
    text: `Resit or repeat ${listed(failed)}`,
    detail: 'A failed subject earns no credits.',
    link: '/transcript',
  };
  return [...(pressing.length > 0 ? pressing : all.slice(0, 1)), ...(failed.length > 0 ? [resit] : [])];
}

function feeSteps({ fees, holds }: Track, { money, day }: Words): Step[] {
  const step = { area: 'fees', link: '/fees' } as const;
  const held = listed(holds.flatMap(({ cause, on }) => (cause === 'dues' ? HELD[on] : [])));
  if (fees?.overdue) {
    const sum = money(fees.overdue);
    return held
      ? [
          {
            ...step,
            urgency: 'bad',
            text: `Pay ${sum} to release your ${held}`,
            detail: 'The hold lifts by itself. If you cannot pay, ask the fees office.',
          },
        ]
      : [{ ...step, urgency: 'warn', text: `Pay ${sum}`, detail: 'It is overdue.' }];
  }
  return fees?.next
    ? [{ ...step, urgency: 'info', text: `Pay ${money(fees.next.amount)} by ${day(fees.next.dueDate)}` }]
    : [];
}

function holdSteps({ holds }: Track): Step[] {
  const own = holds.filter(({ cause }) => cause === 'attendance');
  const text = `Raise your attendance to release your ${listed(own.map(({ on }) => HELD[on]))}`;
  return own
    .slice(0, 1)
    .map(({ message }) => ({ urgency: 'bad', area: 'attendance', text, detail: message, link: '/attendance' }));
}

function degreeSteps({ degree, status }: Track): Step[] {
  if (!degree || hasGone(status)) return [];
  const { name, gpaNeeded, creditsUnderWay, remainingThen, eligible } = degree;
  const step = { area: 'degree', link: '/degree' } as const;
  const then =
    remainingThen > 0
      ? `Passing your present courses leaves ${counted(remainingThen, 'credit')}.`
      : 'Passing your present courses earns them all.';
  const outlook = degree.isUnsettled
    ? 'It may be fewer, or none. Ask the records office to check.'
    : creditsUnderWay > 0
      ? then
      : undefined;
  const detail = eligible ? 'The records office confers the degree.' : outlook;
  return [
    ...(gpaNeeded
      ? [
          {
            ...step,
            urgency: 'warn' as const,
            text: `Raise your GPA to ${shownGpa(gpaNeeded)}`,
            detail: `${name} is not awarded below it.`,
          },
        ]
      : []),
    { ...step, urgency: 'info', text: describeRemaining(degree), detail },
  ];
}

/** What the student should do, the most pressing first. */
export function nextSteps(track: Track, words: Words): Step[] {
  const steps: Step[] = [
    ...holdSteps(track),
    ...track.courses.flatMap((course) => attendanceSteps(course, track.attendance?.threshold ?? 0)),
    ...marksSteps(track),
    ...feeSteps(track, words),
    ...track.toRegister.map(({ id, name, closes }): Step => ({
      urgency: 'info',
      area: 'registration',
      text: `Register for ${name} by ${words.day(closes)}`,
      link: `/registration?termId=${id}`,
    })),
    ...degreeSteps(track),
  ];
  return steps.sort((a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency));
}

export function verdictOf(
  { status, courses }: Track,
  steps: readonly Step[],
): { answer: string; because: string; urgency?: Urgency } {
  const pressing = steps.filter(({ urgency }) => urgency !== 'info');
  const because = pressing.length === 1 ? 'One thing needs you.' : `${pressing.length} things need you.`;
  if (pressing[0])
    return { answer: pressing[0].urgency === 'bad' ? 'Not yet.' : 'Nearly.', because, urgency: pressing[0].urgency };
  if (status === 'graduated') return { answer: 'You made it.', because: 'Your degree has been conferred.' };
  if (status !== 'studying')
    return {
      answer: 'Nothing is waiting.',
      because: status === 'left' ? 'You have left the college.' : 'You are on leave.',
    };
  const hasBegun = courses.some(({ attendance, marks }) => attendance?.held || typeof marks?.percent === 'number');
  return hasBegun
    ? { answer: 'Yes.', because: 'Keep going as you are.' }
    : { answer: 'So far, so good.', because: 'No class or mark has been recorded this term.' };
}

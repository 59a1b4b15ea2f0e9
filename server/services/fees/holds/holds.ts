import { can, type Who } from '#models/access/who';
import { standingOf, thresholdOf } from '#models/attendance/attendance';
import { groupBy } from '#models/base/group-by';
import { listed } from '#models/base/plural';
import { Refusal } from '#models/base/refusal';
import { type Hold, HOLD_TARGETS, type HoldCause, type HoldTarget } from '#models/fees/holds/holds';
import { currentTermsFrom } from '../../../data/attendance/attendance-figures';
import { overdueFees } from '../../../data/fees/balances';
import { holdRulesOf } from '../../../data/fees/fee-settings';
import { currentAbsences, exceptionsOf } from '../../../data/fees/holds';
import type { Context, SystemContext } from '../../engine/context';
import { money } from '../records';

/** A job, or a visitor with a link, has no user. */
type Asker = SystemContext & { user: Partial<Context['user']> | null };

function holdsDuty({ user }: Asker, who: Who): boolean {
  return !!user?.duties && can(user as Context['user'], who);
}

interface Scope {
  /** By default, all four. */
  on?: HoldTarget;
  /** Only attendance in these courses counts, such as those of an exam's papers. By default, the current terms'. */
  courseIds?: readonly string[];
}

function duesMessage(context: Asker, studentId: string, overdue: number): string {
  const { user } = context;
  if (user?.id === studentId)
    return `${money(context, overdue)} of your fees is overdue. Pay it, and this lifts by itself. If you cannot, ask the fees office.`;
  return holdsDuty(context, ['desk'])
    ? `${money(context, overdue)} of their fees is overdue. This lifts once it is paid.`
    : 'They have overdue fees. This lifts once those are paid, or if the fees office makes an exception.';
}

function attendanceMessage(context: Asker, studentId: string, codes: string[]): string {
  if (context.user?.id === studentId)
    return `Your attendance is too low in ${listed(codes)}. This lifts once it recovers or the absences are excused. Otherwise, ask the records office.`;
  return holdsDuty(context, ['records', 'exams'])
    ? `Their attendance is too low in ${listed(codes)}. This lifts once it recovers, or by an exception.`
    : 'Their attendance is too low. The records office can say more.';
}

/** The holds of those among these students who have any, worded for whoever asks. With holds off, it is one small read. */
export async function holdsOfMany(
  context: Asker,
  studentIds: readonly string[],
  { on, courseIds }: Scope = {},
): Promise<Map<string, Hold[]>> {
  const { db, today } = context;
  const rules = await holdRulesOf(db);
  const targetsOf = (cause: HoldCause): HoldTarget[] =>
    HOLD_TARGETS.filter((target) => rules[cause].includes(target) && (!on || target === on));
  const found: { studentId: string; cause: HoldCause; message: string }[] = [];
  if (targetsOf('dues').length > 0) {
    for (const [studentId, overdue] of await overdueFees(db, studentIds, today))
      if (overdue > rules.tolerated)
        found.push({ studentId, cause: 'dues', message: duesMessage(context, studentId, overdue) });
  }
  if (targetsOf('attendance').length > 0) {
    const tallies = await currentAbsences(db, studentIds, today, courseIds ? '' : await currentTermsFrom(context));
    const low = tallies.filter(
      (tally) =>
        standingOf(tally, thresholdOf(context.institution)).flagged && (courseIds?.includes(tally.courseId) ?? true),
    );
    for (const [studentId, courses] of groupBy(low, (tally) => tally.studentId)) {
      const message = attendanceMessage(
        context,
        studentId,
        courses.map(({ code }) => code),
      );
      found.push({ studentId, cause: 'attendance', message });
    }
  }
  if (found.length === 0) return new Map();

  const exceptions = groupBy(await exceptionsOf(db, studentIds, today), ({ studentId }) => studentId);
  const holds = found.flatMap((reason) =>
    targetsOf(reason.cause)
      .filter(
        (target) =>
          !exceptions
            .get(reason.studentId)
            ?.some((each) => each.cause === reason.cause && (each.target ?? target) === target),
      )
      .map((target) => ({ ...reason, on: target })),
  );
  return groupBy(holds, ({ studentId }) => studentId);
}

export async function holdsOf(context: Asker, studentId: string, scope?: Scope): Promise<Hold[]> {
  return (await holdsOfMany(context, [studentId], scope)).get(studentId) ?? [];
}

/** Refuses with 422 `on_hold`, saying how to lift it. */
export async function checkNoHold(context: Asker, studentId: string, scope: Scope & { on: HoldTarget }): Promise<void> {
  const holds = await holdsOf(context, studentId, scope);
  if (holds.length > 0)
    throw new Refusal(422, 'on_hold', ['This is on hold.', ...holds.map(({ message }) => message)].join(' '));
}

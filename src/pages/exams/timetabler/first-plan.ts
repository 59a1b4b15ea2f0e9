import { addDays, weekdayOf } from '#models/base/days';
import type { Paper } from '#models/exams/exam';
import { PLAN_LIMITS, type ExamPlan } from '#models/exams/exam-plan';
import { wallClockAt } from '#models/base/wall-clock';
import { daysFromTo } from './day-picker';

export const isWeekday = (day: string): boolean => weekdayOf(day) <= 5;

/** A plan to start from: two weeks from the first paper, or from when forms close, at the times already in use. */
export function firstPlan(papers: Paper[], formsCloseOn: string, today: string, timeZone: string): ExamPlan {
  const starts = papers.flatMap(({ date }) => (date ? [wallClockAt(date, timeZone)] : []));
  const first = [starts[0]?.slice(0, 10) ?? addDays(formsCloseOn, 7), addDays(today, 1)].sort()[1] ?? today;
  const last = [starts.at(-1)?.slice(0, 10) ?? first, addDays(first, 13)].sort()[1] ?? first;
  const inUse = [...new Set(starts.map((start) => start.slice(11)))].sort();
  const times = inUse.length > 1 && inUse.length <= PLAN_LIMITS.sittings ? inUse : ['09:30', '14:00'];
  return {
    days: daysFromTo(first, last).filter(isWeekday),
    sittings: times.map((time) => ({ time, seats: null })),
    pins: [],
    seconds: 60,
  };
}

import { DAY_MS } from '../base/days';
import { groupBy } from '../base/group-by';
import { mapById } from '../base/ids';
import type { Material, Reading, Unit } from '../coursework/materials.api';
import type { CourseDetail } from './courses.api';

type Content = Pick<CourseDetail, 'units' | 'materials' | 'readings' | 'assignments'>;

export type Work = CourseDetail['assignments'][number];

/** `shownFrom` is when students first see it. */
export type Item = (Material | Reading) & { shownFrom: string };

export interface Section {
  /** None for what is in no unit. */
  unit?: Unit;
  items: Item[];
  work: Work[];
}

const NEW_FOR_DAYS = 7;
const DUE_WITHIN_DAYS = 14;
const MOST_NEW = 5;

function itemsOf({ units, materials, readings }: Content): Item[] {
  const byId = mapById(units);
  return [...materials, ...readings].map((item) => {
    const times = [item.createdAt, item.appearsAt ?? '', byId.get(item.unitId ?? '')?.appearsAt ?? ''];
    return { ...item, shownFrom: times.reduce((latest, time) => (time > latest ? time : latest)) };
  });
}

/** What is in no unit, then each unit. Work outside units is left to the list of assignments. */
export function outlineOf(content: Content): Section[] {
  const inOrder = itemsOf(content).sort((a, b) => a.position - b.position || Number(a.id) - Number(b.id));
  const items = groupBy(inOrder, ({ unitId }) => unitId);
  const work = groupBy(content.assignments, ({ unitId }) => unitId);
  return [
    { items: items.get(null) ?? [], work: [] },
    ...content.units.map((unit) => ({ unit, items: items.get(unit.id) ?? [], work: work.get(unit.id) ?? [] })),
  ];
}

/** Work that falls due in the next two weeks, or that a student still owes from the last two; and this week's materials. */
export function newAndDue(content: Content, now: string): { due: Work[]; fresh: Item[] } {
  const daysAhead = (instant: string): number => (Date.parse(instant) - Date.parse(now)) / DAY_MS;
  const dueOf = ({ own, dueAt }: Work): number => daysAhead(own?.dueAt ?? dueAt);
  const isOwed = (work: Work): boolean => (work.own ? !work.own.submission && !work.own.excused : dueOf(work) >= 0);
  return {
    due: content.assignments
      .filter((work) => isOwed(work) && Math.abs(dueOf(work)) <= DUE_WITHIN_DAYS)
      .sort((a, b) => dueOf(a) - dueOf(b)),
    fresh: itemsOf(content)
      .filter(({ shownFrom }) => daysAhead(shownFrom) > -NEW_FOR_DAYS && daysAhead(shownFrom) < 1 / 24)
      .sort((a, b) => Date.parse(b.shownFrom) - Date.parse(a.shownFrom))
      .slice(0, MOST_NEW),
  };
}

/** The ids, with one of them a place earlier or later. */
export function movedBy(ids: readonly string[], id: string, step: -1 | 1): string[] {
  return ids.filter((other) => other !== id).toSpliced(Math.max(0, ids.indexOf(id) + step), 0, id);
}

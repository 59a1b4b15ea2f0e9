import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { paperLabel } from '#models/exams/exam';
import { PLAN_LIMITS, slotsOf, type ExamPlan } from '#models/exams/exam-plan';
import type { ExamDetail } from '#models/exams/exams.api';
import { timetablerApi } from '#models/exams/timetabler.api';
import { wallClockAt } from '#models/base/wall-clock';
import { Formats } from '../../../services/formats';
import { Field } from '../../shared/forms/field';
import type { Option } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { routeForm } from '../../shared/forms/route-form';
import { DayPicker, daysFromTo } from './day-picker';
import { firstPlan, isWeekday } from './first-plan';
import { TickList } from '../../shared/forms/tick-list';
import { allRooms, examRoomTicks } from '../../shared/timetable/room-choices';

type Sitting = ExamPlan['sittings'][number];
/** `at` is the slot's wall-clock time, as `YYYY-MM-DDTHH:mm`. */
interface Pin {
  paperId: string;
  at: string | null;
}

@Component({
  selector: 'app-plan-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TickList, DayPicker, Field, FormDialog, FORMAT_PIPES],
  host: { style: 'display: contents' },
  templateUrl: './plan-editor.html',
  styles: `
    .line {
      display: flex;
      flex-wrap: wrap;
      align-items: end;
      gap: 8px;
    }
    .line app-field {
      flex: 1 1 6.5rem;
      min-inline-size: 0;
    }
  `,
})
export class PlanEditor {
  readonly exam = input.required<ExamDetail>();

  private readonly formats = inject(Formats);
  private readonly rooms = allRooms();
  protected readonly roomTicks = computed(() => examRoomTicks(this.rooms()));
  protected readonly mostSittings = PLAN_LIMITS.sittings;
  protected readonly first = signal('');
  protected readonly last = signal('');
  /** Each day that has been shown, so that a holiday stays off when the period changes or is half typed. */
  private readonly wasOn = new Map<string, boolean>();
  protected readonly efforts: Option[] = [
    { value: 10, label: 'Up to 10 seconds' },
    { value: 60, label: 'Up to a minute' },
    { value: PLAN_LIMITS.seconds, label: 'Up to 10 minutes, for a large exam' },
  ];

  protected readonly form = routeForm(timetablerApi.start, {
    fields: {
      days: [] as string[],
      sittings: [] as Sitting[],
      roomIds: [] as string[],
      pins: [] as Pin[],
      seconds: 60,
    },
    input: (plan) => ({
      ...plan,
      id: this.exam().id,
      pins: plan.pins.map(({ paperId, at }) => ({ paperId, day: at?.slice(0, 10), time: at?.slice(11) })),
    }),
  });

  protected readonly labels = computed(() => new Map(this.exam().papers.map((paper) => [paper.id, paperLabel(paper)])));
  protected readonly unpinned = computed<Option[]>(() =>
    [...this.labels()]
      .filter(([id]) => !this.form.value().pins.some(({ paperId }) => paperId === id))
      .map(([value, label]) => ({ value, label }))
      .sort((a, b) => a.label.localeCompare(b.label)),
  );
  protected readonly slots = computed<Option[]>(() =>
    slotsOf(this.form.value())
      .filter(({ time }) => time)
      .map(({ day, time }) => ({
        value: `${day}T${time}`,
        label: `${this.formats.day(day, 'weekday')}, ${this.formats.time(time)}`,
      })),
  );

  open(earlier?: ExamPlan): void {
    const { papers, formClose } = this.exam();
    const plan =
      earlier ?? firstPlan(papers, this.formats.dateOf(formClose), this.formats.today(), this.formats.timeZone());
    this.wasOn.clear();
    this.first.set(plan.days[0] ?? '');
    this.last.set(plan.days.at(-1) ?? '');
    const pins = plan.pins.filter(({ paperId }) => this.labels().has(paperId));
    const roomIds = plan.roomIds ?? this.roomTicks().map(({ value }) => value);
    this.form.open({
      ...plan,
      roomIds,
      pins: pins.map(({ paperId, day, time }) => ({ paperId, at: `${day}T${time}` })),
    });
  }

  protected setPeriod(first: string, last: string): void {
    const chosen = this.form.value().days;
    for (const day of daysFromTo(this.first(), this.last())) this.wasOn.set(day, chosen.includes(day));
    this.first.set(first);
    this.last.set(last);
    this.form.enter(
      'days',
      daysFromTo(first, last).filter((day) => this.wasOn.get(day) ?? isWeekday(day)),
    );
  }

  protected add(list: 'sittings' | 'pins', item: Sitting | Pin): void {
    this.form.enter(list, [...this.form.value()[list], item]);
  }

  /** With no changes, the line is removed. */
  protected change(list: 'sittings' | 'pins', index: number, changes?: Partial<Sitting & Pin>): void {
    const lines: object[] = this.form.value()[list];
    this.form.enter(
      list,
      lines.flatMap((line, at) => (at === index ? (changes ? [{ ...line, ...changes }] : []) : [line])),
    );
  }

  protected pin(paperId: string): void {
    const paper = this.exam().papers.find(({ id }) => id === paperId);
    if (!paper) return;
    const at = paper.date && wallClockAt(paper.date, this.formats.timeZone());
    this.add('pins', { paperId: paper.id, at: this.slots().some(({ value }) => value === at) ? at : null });
  }
}

import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { WEEKDAYS } from '#models/base/days';
import { slotsClash, type PlannedCourse, type Slot } from '#models/programmes/registration-rules';

const STEP_MINUTES = 15;
const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A course's weekly classes, each time once; or its single classes, if it has no others. */
function usualSlots({ slots }: PlannedCourse): Slot[] {
  const weekly = slots.filter(({ from, to }) => from !== to);
  const distinct = new Map(
    (weekly.length > 0 ? weekly : slots).map((slot) => [`${slot.weekday} ${slot.startTime}`, slot]),
  );
  return [...distinct].sort(([a], [b]) => a.localeCompare(b)).map(([, slot]) => slot);
}

export function describeTimes(course: PlannedCourse): string {
  return usualSlots(course)
    .map(({ weekday, startTime, endTime }) => `${WEEKDAYS[weekday - 1]?.slice(0, 3)} ${startTime}–${endTime}`)
    .join(', ');
}

/** The week that these courses make, with one more drawn over it. */
@Component({
  selector: 'app-week',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'img', '[attr.aria-label]': 'description()', '[style.--days]': 'days().length' },
  template: `
    @for (day of days(); track day) {
      <span class="day soft" [style.grid-column]="$index + 2">{{ day }}</span>
    }
    @for (hour of hours(); track hour) {
      <span class="hour soft" [style.grid-row]="2 + $index * 4 + ' / span 4'">{{ hour }}</span>
    }
    @for (block of blocks(); track $index) {
      <span class="block" [class.added]="block.isAdded" [class.clash]="block.clashes" [style.grid-area]="block.area">{{
        block.code
      }}</span>
    }
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: 22px repeat(var(--days), minmax(0, 1fr));
      grid-auto-rows: minmax(7px, auto);
      column-gap: 3px;
      font-size: 12px;
      line-height: 1.2;
    }
    .day {
      grid-row: 1;
      padding-block-end: 4px;
      text-align: center;
    }
    .hour {
      grid-column: 1 / -1;
      padding-block-start: 2px;
      border-block-start: var(--hairline);
    }
    .block {
      display: grid;
      place-items: center;
      margin-block: 1px;
      border: 1px solid var(--accent);
      border-radius: 3px;
      background: color-mix(in srgb, var(--accent) 12%, var(--sheet));
      font-weight: 600;
      text-align: center;
      overflow-wrap: anywhere;
    }
    .added {
      background: var(--accent);
      color: var(--on-accent);
    }
    .clash {
      border-color: var(--bad);
      background: var(--bad);
    }
  `,
})
export class Week {
  readonly courses = input.required<readonly PlannedCourse[]>();
  readonly added = input<PlannedCourse>();

  private readonly all = computed(() => [...this.courses(), ...[this.added() ?? []].flat()]);
  private readonly slots = computed(() =>
    this.all().flatMap((course) => usualSlots(course).map((slot) => ({ ...slot, course }))),
  );
  private readonly firstHour = computed(() =>
    Math.min(9, ...this.slots().map(({ startTime }) => Math.floor(minutesOf(startTime) / 60))),
  );

  protected readonly days = computed(() =>
    WEEKDAYS.slice(0, Math.max(5, ...this.slots().map(({ weekday }) => weekday))).map((day) => day.slice(0, 3)),
  );
  protected readonly hours = computed(() => {
    const last = Math.max(13, ...this.slots().map(({ endTime }) => Math.ceil(minutesOf(endTime) / 60)));
    return Array.from({ length: last - this.firstHour() }, (_, index) =>
      String(this.firstHour() + index).padStart(2, '0'),
    );
  });
  protected readonly blocks = computed(() => {
    const rowOf = (time: string): number => 2 + Math.round((minutesOf(time) - this.firstHour() * 60) / STEP_MINUTES);
    return this.slots().map((slot) => {
      const isAdded = slot.course === this.added();
      const clashes = isAdded && this.courses().some(({ slots }) => slots.some((other) => slotsClash(slot, other)));
      return {
        code: slot.course.code,
        isAdded,
        clashes,
        area: `${rowOf(slot.startTime)} / ${slot.weekday + 1} / ${rowOf(slot.endTime)}`,
      };
    });
  });
  protected readonly description = computed(() =>
    ['The week.', ...this.all().map((course) => `${course.code}: ${describeTimes(course) || 'no classes yet'}.`)].join(
      ' ',
    ),
  );
}

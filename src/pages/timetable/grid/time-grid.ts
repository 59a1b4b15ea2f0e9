import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  Injector,
  input,
  output,
} from '@angular/core';
import { covers } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { clockAt, hoursAround, type Stretch } from '#models/timetable/grid';
import type { Holiday } from '#models/timetable/timetable';
import { Clock } from '../../../data/clock';
import { Formats } from '../../../services/formats';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { NgTemplateOutlet } from '@angular/common';
import { ClassMover, STEP_MINUTES, type Target } from './class-mover';
import { detailOf, stretchesIn, type Entry } from './entries';
import type { Track } from './tracks';

/** A press that travels less than this is a click. */
const DRAG_PIXELS = 6;
/** As steps across tracks and along time, where time runs down. */
const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** Classes against a time axis: days side by side, or for each day its rooms one under another. */
@Component({
  selector: 'app-time-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, NgTemplateOutlet],
  host: {
    class: 'stack',
    '[style.--hours]': '(hours().to - hours().from) / 60',
    '[class.moving]': 'mover.entry()',
    '(click)': 'click($event)',
    '(keydown)': 'press($event)',
    '(pointerdown)': 'grab($event)',
    '(document:pointermove)': 'drag($event)',
    '(document:pointerup)': 'release()',
    '(document:pointercancel)': 'grip = undefined',
  },
  templateUrl: './time-grid.html',
  styleUrl: './time-grid.scss',
})
export class TimeGrid {
  readonly tracks = input.required<Track[]>();
  readonly byRoom = input.required<boolean>();
  readonly holidays = input.required<readonly Holiday[]>();
  readonly mayMove = input.required<(entry: Entry) => boolean>();
  readonly opened = output<Entry>();
  readonly moved = output<{ entry: Entry; target: Target }>();

  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  private readonly injector = inject(Injector);
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly stretchOn = computed(() => stretchesIn(this.formats.timeZone()));
  private readonly entries = computed(
    () => new Map(this.tracks().flatMap(({ entries }) => entries.map((entry) => [entry.key, entry]))),
  );
  private readonly times = new Map<number, string>();
  private hasDragged = false;
  protected grip?: { entry: Entry; x: number; y: number; minutesIn: number };
  protected readonly today = this.formats.today;
  protected readonly hours = computed(() => hoursAround([...this.entries().values()]));
  protected readonly marks = computed(() =>
    Array.from({ length: (this.hours().to - this.hours().from) / 60 }, (_, hour) =>
      this.timeAt(this.hours().from + hour * 60),
    ),
  );
  protected readonly holidayOn = (day: string): Holiday | undefined =>
    this.holidays().find((holiday) => covers(holiday, day));
  protected readonly mover = new ClassMover({
    tracks: this.tracks,
    hours: this.hours,
    stretchOn: this.stretchOn,
    holidayOn: this.holidayOn,
  });

  /** With every text and style worked out here, since a campus's week has thousands of blocks. */
  protected readonly days = computed(() => {
    const drawn = this.tracks().map((track) => ({
      ...track,
      blocks: track.entries.map((entry) => {
        const time = `${this.timeAt(entry.from)} – ${this.timeAt(entry.to)}`;
        const state = entry.cancelled ? 'Cancelled' : entry.unsent ? 'Not sent yet' : entry.note;
        const detail = [detailOf(entry), entry.groupName].filter(Boolean).join(' · ');
        return {
          key: entry.key,
          kind: entry.cancelled ? 'cancelled' : entry.isHall ? 'hall' : entry.substituteId || state ? 'changed' : '',
          style: `${this.placeOf(entry)};--lane:${entry.lane};--lanes:${entry.lanes}`,
          name: this.byRoom() && !entry.isHall ? entry.code : entry.title,
          detail: this.byRoom() ? (state ?? entry.title) : [state, detail].filter(Boolean).join(' · '),
          time,
          label: [entry.title, detail, time, state].filter(Boolean).join(', '),
        };
      }),
    }));
    return Array.from(
      groupBy(drawn, ({ day }) => day),
      ([day, tracks]) => ({ day, tracks }),
    );
  });

  protected readonly now = computed(() => {
    const now = this.clock.now();
    const time = this.stretchOn()(this.today(), { start: now, end: now });
    return time.from > this.hours().from && time.from < this.hours().to ? this.placeOf(time) : undefined;
  });

  protected readonly status = computed(() => {
    const target = this.mover.target();
    if (!target) return '';
    const { day, room } = target.track;
    const where = [this.formats.day(day, 'weekday'), this.timeAt(target.from), room?.name].filter(Boolean).join(', ');
    return this.mover.gaps() ? `${where}: ${this.mover.isFree() ? 'free' : 'not free'}` : where;
  });

  /** Picks a class up, to be placed with the arrows or by a press. */
  startMoving(entry: Entry): void {
    this.mover.pickUp(entry);
    this.host.querySelector<HTMLElement>(`[data-entry="${entry.key}"]`)?.focus();
  }

  protected placeOf({ from, to }: Stretch): string {
    const hours = this.hours();
    const share = (minutes: number): string => `${((100 * minutes) / (hours.to - hours.from)).toFixed(3)}%`;
    return `--from:${share(from - hours.from)};--length:${share(to - from)}`;
  }

  protected timeAt(minutes: number): string {
    const time = this.times.get(minutes) ?? this.formats.time(clockAt(minutes));
    this.times.set(minutes, time);
    return time;
  }

  protected drop(): void {
    const [entry, target] = [this.mover.entry(), this.mover.target()];
    this.mover.entry.set(undefined);
    if (!entry || !target) return;
    const hasStayed = target.from === entry.from && target.track.entries.some(({ key }) => key === entry.key);
    if (!hasStayed) this.moved.emit({ entry, target });
  }

  protected click(event: MouseEvent): void {
    if (this.hasDragged || !(event.target as Element).closest('[data-track]')) return;
    const entry = this.entryAt(event);
    if (this.mover.entry()) {
      // Enter and Space click too, and place it where the arrows left it.
      if (event.detail > 0) this.aimAt(event, 0);
      this.drop();
    } else if (entry) this.opened.emit(entry);
  }

  protected press(event: KeyboardEvent): void {
    const [entry, arrow] = [this.entryAt(event), ARROWS[event.key]];
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (!this.mover.entry()) {
      if (entry && event.key.toLowerCase() === 'm' && this.mayMove()(entry)) this.mover.pickUp(entry);
    } else if (event.key === 'Escape') {
      this.grip = undefined;
      this.mover.entry.set(undefined);
    } else if (arrow) {
      event.preventDefault();
      if (this.byRoom()) this.mover.shift(arrow[1], arrow[0]);
      else this.mover.shift(...arrow);
      afterNextRender(() => this.host.querySelector('.ghost')?.scrollIntoView({ block: 'nearest' }), {
        injector: this.injector,
      });
    }
  }

  /** A finger scrolls the page, so on a touch screen a class is moved from its dialog. */
  protected grab(event: PointerEvent): void {
    const entry = this.entryAt(event);
    if (!entry || event.button !== 0 || event.pointerType === 'touch' || this.mover.entry() || !this.mayMove()(entry))
      return;
    this.grip = {
      entry,
      x: event.clientX,
      y: event.clientY,
      minutesIn: (this.spotAt(event)?.minutes ?? entry.from) - entry.from,
    };
  }

  protected drag(event: PointerEvent): void {
    const { grip } = this;
    if (!grip) return;
    if (!this.mover.entry() && Math.hypot(event.clientX - grip.x, event.clientY - grip.y) < DRAG_PIXELS) return;
    if (!this.mover.entry()) this.mover.pickUp(grip.entry);
    this.aimAt(event, grip.minutesIn);
  }

  protected release(): void {
    const wasDragging = !!this.grip && !!this.mover.entry();
    this.grip = undefined;
    if (!wasDragging) return;
    this.drop();
    // The click that follows a drag must not open the class.
    this.hasDragged = true;
    setTimeout(() => (this.hasDragged = false));
  }

  private entryAt({ target }: Event): Entry | undefined {
    return this.entries().get((target as Element).closest<HTMLElement>('[data-entry]')?.dataset['entry'] ?? '');
  }

  private spotAt({ target, clientX, clientY }: MouseEvent): { key: string; minutes: number } | undefined {
    const track = target instanceof Element ? target.closest<HTMLElement>('[data-track]') : null;
    if (!track) return undefined;
    const [box, { from, to }] = [track.getBoundingClientRect(), this.hours()];
    const along = getComputedStyle(track).direction === 'rtl' ? box.right - clientX : clientX - box.left;
    const share = this.byRoom() ? along / box.width : (clientY - box.top) / box.height;
    return { key: track.dataset['track'] ?? '', minutes: from + share * (to - from) };
  }

  private aimAt(event: MouseEvent, minutesIn: number): void {
    const spot = this.spotAt(event);
    if (spot) this.mover.aim(spot.key, Math.round((spot.minutes - minutesIn) / STEP_MINUTES) * STEP_MINUTES);
  }
}

import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { chevronBack, chevronForward } from 'ionicons/icons';
import { addDays, covers, datesIn, mondayOf } from '#models/base/days';
import { date } from '#models/base/fields';
import { byStart } from '#models/base/intervals';
import { searchFor } from '#models/base/search';
import { coursesApi } from '#models/courses/courses.api';
import { hallsApi } from '#models/exams/seating/halls.api';
import { clockAt } from '#models/timetable/grid';
import { roomKey } from '#models/timetable/rooms';
import { RECENT_DAYS } from '#models/timetable/timetable';
import { timetableApi } from '#models/timetable/timetable.api';
import { Clock } from '../../data/clock';
import { prefetched } from '../../data/prefetched';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import { Formats } from '../../services/formats';
import { State } from '../shared/feedback/state';
import { groupOptions } from '../shared/forms/choices';
import { Field } from '../shared/forms/field';
import { Picker } from '../shared/forms/picker';
import { PEOPLE } from '../shared/forms/picker-sources';
import type { Action } from '../shared/layout/action';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { injectIsDesk } from '../shared/layout/width';
import { SearchBox } from '../shared/lists/search-box';
import { urlParam } from '../shared/lists/url-params';
import { ClassEditor } from '../shared/timetable/class-editor';
import { ClassRow } from '../shared/timetable/class-row';
import { allRooms } from '../shared/timetable/room-choices';
import { injectUnsentClasses, type ShownClass } from '../shared/timetable/unsent-classes';
import { CalendarLink } from './calendar-link';
import type { Target } from './grid/class-mover';
import { detailOf, hallAsClass, stretchesIn, type Entry } from './grid/entries';
import { EntryDialog } from './grid/entry-dialog';
import { TimeGrid } from './grid/time-grid';
import { dayTracks, roomTracks } from './grid/tracks';

/** On a phone, where a whole campus's classes are a list. */
const MOST_LISTED = { week: 12, day: 200 };
/** More classes at once than this cannot be read in a day's column. */
const MOST_LANES = { week: 3, day: 8 };

@Component({
  selector: 'app-timetable',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CalendarLink,
    ClassEditor,
    ClassRow,
    EntryDialog,
    Field,
    FORMAT_PIPES,
    IonIcon,
    Page,
    Picker,
    RouterLink,
    SearchBox,
    State,
    TimeGrid,
  ],
  templateUrl: './timetable.html',
  styleUrl: './timetable.scss',
})
export class TimetablePage {
  private readonly clock = inject(Clock);
  private readonly session = inject(Session);
  private readonly withUnsent = injectUnsentClasses();
  private readonly courses = prefetched(coursesApi.list, {});
  private readonly dayParam = urlParam('day');
  private readonly editor = viewChild.required(ClassEditor);
  private readonly grid = viewChild(TimeGrid);
  private readonly keepsTimetable = this.session.can(['records']);
  protected readonly formats = inject(Formats);
  protected readonly isDesk = injectIsDesk();
  protected readonly viewParam = urlParam('view');
  protected readonly layoutParam = urlParam('by');
  protected readonly personId = urlParam('personId');
  protected readonly cohortId = urlParam('cohortId');
  protected readonly room = urlParam('room');
  protected readonly search = urlParam('q');
  protected readonly seesCampus = this.session.can(hallsApi.between);
  protected readonly isStaff = this.session.can(['staff']);
  protected readonly icons = { chevronBack, chevronForward };
  protected readonly people = PEOPLE;
  protected readonly detailOf = detailOf;
  protected readonly calendarOpen = signal(false);
  protected readonly cohorts = groupOptions('cohorts', () => this.seesCampus);
  private readonly rooms = allRooms(() => this.seesCampus);
  protected readonly roomOptions = computed(
    () => this.rooms()?.map(({ name }) => ({ value: name, label: name })) ?? [],
  );

  protected readonly today = this.formats.today;
  protected readonly day = computed(() => date.safeParse(this.dayParam()).data ?? this.today());
  protected readonly isWeek = computed(() => this.viewParam() !== 'day');
  private readonly week = computed(() => ({ from: mondayOf(this.day()), to: addDays(mondayOf(this.day()), 6) }));
  private readonly span = computed(() => (this.isWeek() ? this.week() : { from: this.day(), to: this.day() }));
  protected readonly isNarrowed = computed(
    () => !!(this.personId() ?? this.cohortId() ?? this.room() ?? this.search()),
  );

  // One answer holds a person's whole timetable, so that any week of it opens offline.
  protected readonly timetable = query(timetableApi.list, () => {
    if (this.seesCampus)
      return {
        ...this.week(),
        personId: this.personId(),
        cohortId: this.cohortId(),
        room: this.room(),
        q: this.search(),
      };
    return this.week().from < addDays(this.today(), -RECENT_DAYS) ? this.week() : {};
  });
  private readonly ownHalls = query(hallsApi.own, () => (this.isStaff && !this.seesCampus ? {} : undefined));
  private readonly campusHalls = query(hallsApi.between, () =>
    this.seesCampus && !this.cohortId() ? { ...this.week(), personId: this.personId() } : undefined,
  );

  protected readonly title = computed(() =>
    this.isWeek() ? this.formats.dayRange(this.week().from, this.week().to) : this.formats.day(this.day(), 'long'),
  );
  protected readonly subject = computed(() =>
    [this.cohorts().find(({ value }) => value === this.cohortId())?.label, this.room()].filter(Boolean).join(' · '),
  );
  protected readonly isAway = computed(() => this.formats.isAwayAt(`${this.day()}T12:00:00Z`));

  private readonly halls = computed(() => {
    const [fits, room] = [searchFor(this.search()), this.room()];
    const all = this.seesCampus ? !this.cohortId() && this.campusHalls.data()?.items : this.ownHalls.data()?.items;
    const code = this.seesCampus && !this.personId() ? 'Exam' : 'Invigilation';
    return (all || [])
      .filter((hall) => fits(hall.examName, hall.room) && (!room || roomKey(hall.room) === roomKey(room)))
      .map((hall) => hallAsClass(hall, this.formats.dateOf(hall.start), code));
  });

  private readonly entries = computed(() => {
    const stretchOn = stretchesIn(this.formats.timeZone());
    const classes = this.withUnsent(this.timetable.data()?.items ?? [], (id) =>
      this.courses()?.items.find((course) => course.id === id),
    );
    const entriesOf = (items: ShownClass[], isHall: boolean): Entry[] =>
      items
        .filter(({ day }) => covers(this.span(), day))
        .map((item) => ({
          ...item,
          ...stretchOn(item.day, item),
          isHall,
          key: `${isHall ? 'hall' : 'class'}-${item.id}`,
        }));
    return [...entriesOf(classes, false), ...entriesOf(this.halls(), true)].sort(byStart);
  });

  private readonly dates = computed(() =>
    datesIn(this.span()).filter((day, index) => index < 5 || this.entries().some((entry) => entry.day === day)),
  );
  private readonly byDay = computed(() => dayTracks(this.dates(), this.entries()));
  protected readonly isByRoom = computed(() => {
    const isCrowded = this.byDay().some(({ lanes }) => lanes > MOST_LANES[this.isWeek() ? 'week' : 'day']);
    return this.seesCampus && (this.layoutParam() ?? (isCrowded ? 'room' : 'day')) === 'room';
  });
  protected readonly tracks = computed(() => {
    if (!this.isByRoom()) return this.byDay();
    const wanted = this.room();
    return roomTracks(
      this.dates(),
      this.entries(),
      this.rooms()?.filter(({ name }) => !wanted || roomKey(name) === roomKey(wanted)) ?? [],
    );
  });

  protected readonly days = computed(() =>
    this.dates().map((day) => {
      const most = MOST_LISTED[this.isWeek() ? 'week' : 'day'];
      const classes = this.entries().filter((item) => item.day === day);
      const holiday = this.timetable.data()?.holidays.find((each) => covers(each, day));
      return { day, classes: classes.slice(0, most), more: classes.length - most, holiday };
    }),
  );

  protected readonly actions = computed((): Action[] => [
    { label: 'Add to my calendar', hidden: this.seesCampus, run: () => this.calendarOpen.set(true) },
    { label: 'Find a free room', minor: true, hidden: !this.isStaff, link: '/rooms/free' },
    { label: 'Print', hidden: !this.isDesk(), run: () => print() },
    { label: 'Holidays', hidden: !this.keepsTimetable, link: '/timetable/holidays' },
    { label: 'Import', hidden: !this.keepsTimetable, link: '/timetable/import' },
  ]);

  protected readonly mayMove = (entry: Entry): boolean => this.mayEdit(entry) && !entry.cancelled;

  protected readonly actionsFor = (entry: Entry): Action[] => {
    const link = this.linkTo(entry);
    const label = entry.isHall
      ? 'Open the hall'
      : link?.startsWith('/sessions')
        ? 'Open the register'
        : 'Open the course';
    return [
      { label, link, primary: true, hidden: !link },
      { label: 'Move on the grid', hidden: !this.mayMove(entry), run: () => this.grid()?.startMoving(entry) },
      ...this.editsOf(entry),
    ];
  };

  protected editsOf(entry: Entry): Action[] {
    return this.mayEdit(entry) ? this.editor().actionsFor(entry) : [];
  }

  protected move({ entry, target: { track, from, to } }: { entry: Entry; target: Target }): void {
    const room = track.room === undefined ? entry.room : track.room?.name;
    this.editor().move(entry, { day: track.day, start: clockAt(from), end: clockAt(to), room: room ?? '' });
  }

  protected step(direction: number): void {
    this.show(addDays(this.day(), direction * (this.isWeek() ? 7 : 1)));
  }

  protected show(day: string): void {
    // A date that is still being typed passes through years such as 0020.
    if (date.safeParse(day).success) this.dayParam.set(day === this.today() ? null : day);
  }

  protected linkTo(entry: Entry): string | undefined {
    if (entry.isHall) return !this.seesCampus || this.session.can(['exams']) ? `/halls/${entry.id}` : undefined;
    if (entry.unsent === 'class' || (this.seesCampus && !this.keepsTimetable && !this.teaches(entry))) return undefined;
    const hasRegister = this.isStaff && (!entry.cancelled || this.isCovering(entry));
    return hasRegister ? `/sessions/${entry.id}/register` : `/courses/${entry.courseId}`;
  }

  protected isRunning({ start, end }: Entry): boolean {
    const now = this.clock.now();
    return start <= now && now < end;
  }

  private isCovering({ substituteId }: Entry): boolean {
    return !!substituteId && substituteId === this.session.user()?.id;
  }

  private teaches({ courseId }: Entry): boolean {
    const own = this.courses()?.items.find(({ id }) => id === courseId);
    return !!own?.facultyIds.includes(this.session.user()?.id ?? '');
  }

  private mayEdit(entry: Entry): boolean {
    if (!this.isStaff || entry.isHall || entry.unsent === 'class') return false;
    return this.keepsTimetable || this.teaches(entry) || (!this.seesCampus && !this.isCovering(entry));
  }
}

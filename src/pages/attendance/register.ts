import { ScrollingModule } from '@angular/cdk/scrolling';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { qrCodeOutline } from 'ionicons/icons';
import { STATUS_LABELS, STATUSES, type Status } from '#models/attendance/attendance';
import { isExcusedOn, standingIn, type BookStudent } from '#models/attendance/attendance-book';
import { byNumber } from '#models/courses/groups';
import { timetableApi } from '#models/timetable/timetable.api';
import { Formats } from '../../services/formats';
import { UserPreferences } from '../../services/accounts/preferences';
import type { Action } from '../shared/layout/action';
import { Empty } from '../shared/feedback/empty';
import { Feedback } from '../shared/feedback/feedback';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { SearchBox } from '../shared/lists/search-box';
import { State } from '../shared/feedback/state';
import { UnsavedWork } from '../shared/forms/unsaved-work';
import { injectWiderThan } from '../shared/layout/width';
import { AbsenteesDialog } from './absentees-dialog';
import { CheckInDialog } from './check-in-dialog';
import { MarkHistory } from './mark-history';
import { RegisterMarks } from './register-marks';
import { RegisterRow } from './register-row';
import { studentsMatching } from './student-search';
import { Writer } from '../shared/feedback/writer';
import { injectThreshold } from '../shared/attendance/threshold';

const ROW_REM = 4;
const SHOWN_REASONS = 5;

/** One choice for every register, until the app is closed. */
const isByNumber = signal(false);

/** The browser's own text size, before the app's text scale. */
function unscaledRemPixels(): number {
  const root = getComputedStyle(document.documentElement);
  return parseFloat(root.fontSize) / (Number(root.getPropertyValue('--text-scale')) || 1);
}

@Component({
  selector: 'app-register',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AbsenteesDialog,
    CheckInDialog,
    Empty,
    FORMAT_PIPES,
    MarkHistory,
    Notice,
    Page,
    RegisterRow,
    ScrollingModule,
    SearchBox,
    State,
  ],
  templateUrl: './register.html',
  styleUrl: './register.scss',
})
export class RegisterPage {
  readonly id = input.required<string>();
  readonly q = input<string>();

  private readonly formats = inject(Formats);
  private readonly threshold = injectThreshold();
  private readonly preferences = inject(UserPreferences);
  private readonly remPixels = unscaledRemPixels();
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly checkIn = viewChild(CheckInDialog);
  protected readonly marks = new RegisterMarks(computed(() => this.id()));
  protected readonly isWide = injectWiderThan(36);
  protected readonly rowPixels = computed(() =>
    Math.round(ROW_REM * this.remPixels * this.preferences.current().textScale),
  );
  protected readonly isExcusedOn = isExcusedOn;
  protected readonly shownReasons = SHOWN_REASONS;
  protected readonly search = linkedSignal(() => this.q() ?? '');
  protected readonly only = signal<Status | 'unmarked' | undefined>(undefined);
  private readonly footer = viewChild<ElementRef<Element>>('footer');
  protected readonly isSaving = signal(false);
  protected readonly kinds = [
    ...STATUSES.map((id) => ({ id, label: STATUS_LABELS[id] })),
    { id: 'unmarked' as const, label: 'Unmarked' },
  ];

  protected readonly when = computed(() => {
    const session = this.marks.session();
    const room = this.isWide() && session?.room;
    return (
      session && [session.groupName, this.formats.dateTime(session.start, 'weekday'), room].filter(Boolean).join(' · ')
    );
  });
  protected readonly isOnLaterDay = computed(() => (this.marks.session()?.day ?? '') > this.formats.today());

  protected readonly isByNumber = isByNumber;
  protected readonly hasNumbers = computed(() => this.marks.students().some(({ studentNo }) => studentNo));
  private readonly inOrder = computed(() =>
    isByNumber() ? this.marks.students().toSorted(byNumber) : this.marks.students(),
  );

  protected readonly rows = computed(() => {
    const only = this.only();
    const students = this.inOrder().filter(studentsMatching(this.search()));
    // Taps are not tracked: a row that left the list at once would put another student under the finger.
    return only
      ? untracked(() => students.filter(({ id }) => (this.marks.statusOf(id) ?? 'unmarked') === only))
      : students;
  });

  /** Each student's figure over the whole course, where there is room for it. */
  protected readonly standings = computed(() => {
    const book = this.isWide() && !this.marks.isCovering() ? this.marks.book.data() : undefined;
    return book && new Map(book.students.map(({ id }, index) => [id, standingIn(book, index, this.threshold())]));
  });

  private readonly hasMarks = computed(() => this.marks.counts().unmarked < this.marks.counts().all);
  protected readonly actions = computed((): Action[] => {
    const [courseId, session] = [this.marks.book.data()?.courseId, this.marks.session()];
    if (!session) return [];
    return [
      {
        label: 'Check-in',
        icon: this.isWide() ? qrCodeOutline : undefined,
        hidden: session.cancelled,
        run: () => this.checkIn()?.show(),
      },
      { label: 'All classes', hidden: this.marks.isCovering(), link: `/attendance/${courseId}` },
      {
        label: 'Clear all marks',
        danger: true,
        hidden: session.cancelled || !this.hasMarks(),
        run: () => this.clearAll(),
      },
    ];
  });

  constructor() {
    inject(UnsavedWork).watch(this.marks);
  }

  protected idOf(_: number, { id }: BookStudent): string {
    return id;
  }

  protected showEveryone(): void {
    this.search.set('');
    this.only.set(undefined);
  }

  protected focusFooter(event: Event): void {
    const button = this.footer()?.nativeElement.querySelector<HTMLElement>('button:enabled');
    if (!button) return;
    event.preventDefault();
    button.focus();
  }

  protected async save(): Promise<void> {
    if (this.isSaving()) return;
    this.isSaving.set(true);
    await this.marks.save();
    this.isSaving.set(false);
  }

  protected putBack(): void {
    const label = `Put back ${this.marks.book.data()?.code} on ${this.when()}`;
    const options = { done: 'The class is back on', queue: { label } };
    void this.writer.write(timetableApi.cancelSession, { id: this.id(), cancelled: false }, options);
  }

  private async clearAll(): Promise<void> {
    const message = 'For a register taken in the wrong class. Once you save, this class counts for nobody.';
    if (await this.feedback.confirm({ title: 'Clear all marks?', message, action: 'Clear', danger: true }))
      this.marks.clearAll();
  }
}

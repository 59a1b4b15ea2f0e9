import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { qrCodeOutline } from 'ionicons/icons';
import { mapById } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { searchFor } from '#models/base/search';
import { describeDuration } from '#models/exams/exam';
import { hallsApi } from '#models/exams/seating/halls.api';
import { attendanceOpens, passIn } from '#models/exams/seating/seating';
import { Clock } from '../../../data/clock';
import { query } from '../../../data/query';
import { QrScanner } from '../../../providers/qr-scanner';
import { Session } from '../../../services/accounts/session';
import { Formats } from '../../../services/formats';
import { Feedback } from '../../shared/feedback/feedback';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { injectDownload } from '../../shared/files/download-button';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { TickList } from '../../shared/forms/tick-list';
import { UnsavedWork } from '../../shared/forms/unsaved-work';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { ActionMenu } from '../../shared/layout/action-menu';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { injectWiderThan } from '../../shared/layout/width';
import { SearchBox } from '../../shared/lists/search-box';
import { allRooms } from '../../shared/timetable/room-choices';
import { HallRoll } from './hall-roll';
import { MoveSeatForm } from './move-seat-form';
import { TicketScanner, type Verdict } from './ticket-scanner';

@Component({
  selector: 'app-hall',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ActionButton,
    ActionMenu,
    FormDialog,
    FORMAT_PIPES,
    MoveSeatForm,
    Notice,
    Page,
    SearchBox,
    Stamp,
    State,
    TicketScanner,
    TickList,
  ],
  templateUrl: './hall.html',
  styleUrl: './hall.scss',
})
export class HallPage {
  readonly id = input.required<string>();

  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  private readonly feedback = inject(Feedback);
  private readonly download = injectDownload();
  private readonly hasCamera = inject(QrScanner).isAvailable;
  protected readonly isOffice = inject(Session).can(hallsApi.setInvigilators);
  protected readonly isWide = injectWiderThan(30);
  protected readonly roll = new HallRoll(computed(() => this.id()));
  protected readonly rooms = allRooms(() => this.isOffice);
  protected readonly search = signal('');
  protected readonly isScanning = signal(false);
  protected readonly duration = describeDuration;

  private readonly hall = this.roll.hall.data;
  protected readonly papers = computed(() => mapById(this.hall()?.papers ?? []));
  protected readonly opens = computed(() => attendanceOpens(this.hall() ?? { start: this.clock.now() }));
  protected readonly isMarking = computed(() => this.hall()?.isPublished === false && this.clock.now() >= this.opens());
  protected readonly when = computed(() => {
    const hall = this.hall();
    return hall && `${hall.examName} · ${this.formats.dateTime(hall.start, 'weekday')}`;
  });
  protected readonly invigilators = computed(() =>
    this.hall()
      ?.invigilators.map(({ name }) => name)
      .join(', '),
  );
  protected readonly rows = computed(() => {
    const fits = searchFor(this.search());
    return this.roll
      .seats()
      .filter(({ name, studentNo, seat }) => fits(name, studentNo) || String(seat) === this.search());
  });

  protected readonly staffing = routeForm(hallsApi.setInvigilators, {
    fields: { userIds: [] as string[] },
    done: 'Invigilators saved',
  });
  private readonly freeStaff = query(hallsApi.freeStaff, () =>
    this.staffing.isOpen() ? { id: this.id() } : undefined,
  );
  protected readonly staffTicks = computed(
    () =>
      this.freeStaff
        .data()
        ?.items.map(({ id, name, duties }) => ({ value: id, label: name, detail: counted(duties, 'duty') })) ?? [],
  );

  protected readonly save = computed((): Action => ({
    label: 'Save',
    primary: true,
    disabled: !this.roll.dirty(),
    run: () => this.roll.save(),
  }));
  protected readonly actions = computed((): Action[] => {
    const hall = this.hall();
    if (!hall) return [];
    const userIds = hall.invigilators.map(({ id }) => id);
    return [
      {
        label: 'Scan tickets',
        icon: qrCodeOutline,
        hidden: !this.hasCamera || !this.isMarking(),
        run: () => this.isScanning.set(true),
      },
      {
        label: 'Invigilators',
        hidden: !this.isOffice || hall.isPublished,
        run: () => this.staffing.open({ userIds }, { id: hall.id }),
      },
      { label: 'Print sheets', minor: true, run: () => this.download(hallsApi.sheets, { id: hall.id }) },
    ];
  });

  constructor() {
    inject(UnsavedWork).watch(this.roll);
  }

  protected readonly admit = (code: string): Verdict => {
    const pass = passIn(code);
    if (!pass) return { tone: 'bad', heading: 'Not a hall ticket', text: 'Nobody was marked.' };
    const seats = this.roll.seats().filter((seat) => seat.pass === pass);
    const [first] = seats;
    if (!first)
      return {
        tone: 'bad',
        heading: 'Not on this list',
        text: 'Check the room and time on the ticket, or look for them by name.',
      };
    const text = `Seat ${first.seat} · ${[first.studentNo, this.papers().get(first.paperId)?.code].filter(Boolean).join(' · ')}`;
    if (first.status === 'present') return { tone: 'warn', heading: `${first.name} is already marked present`, text };
    this.roll.mark(seats, 'present');
    return { tone: 'good', heading: first.name, text };
  };

  /** A scanner that plugs in as a keyboard types the ticket's link into the search box. */
  protected find(text: string): void {
    this.search.set(text);
    if (!this.isMarking() || !passIn(text)) return;
    const { heading, text: detail } = this.admit(text);
    void this.feedback.toast(`${heading}. ${detail}`);
    setTimeout(() => this.search.set(''));
  }
}

import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { counted } from '#models/base/plural';
import { examsApi } from '#models/exams/exams.api';
import { hallsApi, type ListedHall } from '#models/exams/seating/halls.api';
import { seatingApi, type ListedSeat } from '#models/exams/seating/seating.api';
import { query } from '../../../data/query';
import { Empty } from '../../shared/feedback/empty';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { EMPLOYEES } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import { TickList } from '../../shared/forms/tick-list';
import type { Action } from '../../shared/layout/action';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { LIST } from '../../shared/lists/list';
import { allRooms, examRoomTicks } from '../../shared/timetable/room-choices';
import { MoveSeatForm } from './move-seat-form';
import { Prints } from './prints';

@Component({
  selector: 'app-seating',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Empty,
    Field,
    Figure,
    FormDialog,
    FORMAT_PIPES,
    LIST,
    MoveSeatForm,
    Notice,
    Page,
    Picker,
    Prints,
    RouterLink,
    Stamp,
    State,
    Tabs,
    TickList,
  ],
  templateUrl: './seating.html',
})
export class SeatingPage {
  readonly id = input.required<string>();

  protected readonly exam = query(examsApi.read, () => ({ id: this.id() }));
  protected readonly summary = query(seatingApi.summary, () => ({ id: this.id() }));
  protected readonly rooms = allRooms();
  protected readonly roomTicks = computed(() => examRoomTicks(this.rooms()));
  protected readonly routes = { halls: hallsApi.list, seats: seatingApi.list };
  protected readonly employees = EMPLOYEES;
  protected readonly isSeated = computed(() => !!this.summary.data()?.roomIds.length);
  protected readonly isOpen = computed(() => (this.exam.data()?.status ?? 'published') !== 'published');
  protected readonly tabs = computed((): Tab[] => [
    { id: 'halls', label: 'Halls' },
    { id: 'seats', label: 'Seats' },
    { id: 'print', label: 'Print', hidden: !this.isOpen() },
  ]);

  protected readonly form = routeForm(seatingApi.seat, {
    fields: {
      roomIds: [] as string[],
      candidatesEach: null as number | null,
      exemptIds: [] as string[],
      afresh: false,
    },
    done: ({ placed }) => (placed > 0 ? `${counted(placed, 'seat')} given` : 'Saved. No seat needed to change'),
  });

  protected readonly actions = computed((): Action[] => [
    {
      label: this.isSeated() ? 'Change rooms' : 'Seat candidates',
      primary: !this.isSeated() || !!this.summary.data()?.unseated,
      hidden: !this.isOpen() || !this.summary.data() || this.roomTicks().length === 0,
      run: () => this.choose(),
    },
    { label: 'Extra time and rooms', link: '/exam-arrangements' },
  ]);

  protected readonly hallLink = ({ id }: ListedHall): string => `/halls/${id}`;
  protected readonly seatKey = ({ paperId, studentId }: ListedSeat): string => `${paperId} ${studentId}`;
  protected readonly namesIn = ({ invigilators }: ListedHall): string =>
    invigilators.map(({ name }) => name).join(', ');

  protected choose(): void {
    const { roomIds = [], candidatesEach, exemptIds } = this.summary.data() ?? {};
    const rooms = this.isSeated() ? roomIds : this.roomTicks().map(({ value }) => value);
    this.form.open({ roomIds: rooms, candidatesEach, exemptIds }, { id: this.id() });
  }
}

import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { add } from 'ionicons/icons';
import { listed } from '#models/base/plural';
import type { Room } from '#models/timetable/rooms';
import { roomsApi } from '#models/timetable/rooms.api';
import { timetableApi } from '#models/timetable/timetable.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST, type Filter } from '../../shared/lists/list';

const NAMES_SHOWN = 5;

@Component({
  selector: 'app-rooms',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, LIST, Notice, Page, RouterLink, Stamp],
  template: `
    <app-page heading="Rooms" [actions]="actions">
      @if (unlisted(); as names) {
        <app-notice heading="Not listed here: {{ names }}">
          Classes or papers are held there, and nobody is warned if it is too small.
          <a noticeAction class="button" routerLink="/rooms/import">Add them from a sheet</a>
        </app-notice>
      }
      <app-list
        #list
        noun="room"
        emptyText="Give each room its seats, and the portal warns of one that is too small, finds a free one, and seats exams."
        [route]="api.list"
        [filters]="filters"
        [link]="link"
        [actions]="mayEdit ? rowActions : undefined"
        [createLabel]="mayEdit ? 'Add a room' : undefined"
        (create)="form.open()"
      >
        <ng-template appColumn="Room" [of]="list" let-room>
          {{ room.name }}
          @if (room.seats === null) {
            <app-stamp tone="warn">Seats not known</app-stamp>
          }
        </ng-template>
        <ng-template appColumn="Seats" labelled [of]="list" let-room>{{ room.seats | decimal }}</ng-template>
        <ng-template appColumn="Exam seats" labelled [of]="list" let-room>{{ room.examSeats | decimal }}</ng-template>
      </app-list>

      <app-form-dialog heading="Add a room" editHeading="Edit room" action="Add room" [form]="form">
        <app-field
          name="name"
          label="Name"
          [hint]="form.editingId() ? 'Its classes and papers follow a new name.' : undefined"
        />
        <div class="columns fields">
          <app-field name="seats" label="Seats" type="number" />
          <app-field
            name="examSeats"
            label="Exam seats"
            type="number"
            optional
            hint="As many as its seats, if left empty. 0 keeps exams out."
          />
        </div>
      </app-form-dialog>
    </app-page>
  `,
})
export class RoomsPage {
  private readonly writer = inject(Writer);
  protected readonly api = roomsApi;
  private readonly seesTimetable = inject(Session).oversees(timetableApi.list);
  protected readonly mayEdit = inject(Session).can(roomsApi.create);
  private readonly inUse = query(roomsApi.unlisted, () => (this.mayEdit ? {} : undefined));
  protected readonly unlisted = computed(() => {
    const names = this.inUse.data()?.names ?? [];
    return listed(
      names.length > NAMES_SHOWN ? [...names.slice(0, NAMES_SHOWN), `${names.length - NAMES_SHOWN} more`] : names,
    );
  });
  protected readonly filters: Filter[] = [
    { name: 'unmeasured', label: 'Size', options: [{ value: true, label: 'Seats not known' }] },
  ];

  protected readonly form = routeForm(roomsApi.create, {
    update: roomsApi.update,
    fields: { name: '', seats: null as number | null, examSeats: null as number | null },
    queue: ({ name }) => ({ label: `Room ${name}` }),
    done: 'Room saved',
  });

  protected readonly actions: Action[] = [
    { label: 'Add a room', icon: add, primary: true, hidden: !this.mayEdit, run: () => this.form.open() },
    { label: 'Find a free room', link: '/rooms/free' },
    { label: 'Import', hidden: !this.mayEdit, link: '/rooms/import' },
  ];

  protected readonly link = ({ name }: Room): string | undefined =>
    this.seesTimetable ? `/timetable?room=${encodeURIComponent(name)}` : undefined;

  protected readonly rowActions = (room: Room): Action[] => {
    const confirm = {
      title: `Delete ${room.name}?`,
      message: 'Its classes and papers keep the name.',
      action: 'Delete',
      danger: true,
    };
    const options = { confirm, queue: { label: `Delete ${room.name}` }, done: 'Room deleted' };
    return [
      { label: 'Edit', run: () => this.form.edit(room) },
      { label: 'Delete', danger: true, run: () => this.writer.write(roomsApi.remove, { id: room.id }, options) },
    ];
  };
}

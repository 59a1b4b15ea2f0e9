import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { seatingApi, type ListedSeat } from '#models/exams/seating/seating.api';
import type { Room } from '#models/timetable/rooms';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { examRoomTicks } from '../../shared/timetable/room-choices';

type Movable = Pick<ListedSeat, 'paperId' | 'studentId' | 'name' | 'roomId'>;

@Component({
  selector: 'app-move-seat-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog action="Move" [heading]="'Move ' + name()" [form]="form">
      <div class="columns fields">
        <app-field name="roomId" label="Room" type="select" [options]="options()" />
        <app-field name="seat" label="Seat" type="number" optional hint="The first free one, if left empty." />
      </div>
      <app-field name="swap" label="If someone has that seat, they change places" type="checkbox" />
    </app-form-dialog>
  `,
})
export class MoveSeatForm {
  readonly rooms = input<Room[]>();

  protected readonly name = signal('');
  protected readonly options = computed(() => examRoomTicks(this.rooms()));
  protected readonly form = routeForm(seatingApi.move, {
    fields: { roomId: '', seat: null as number | null, swap: false },
    done: ({ seat }) => `Moved to seat ${seat}`,
  });

  readonly actionsFor = ({ paperId, studentId, name, roomId }: Movable): Action[] => [
    {
      label: 'Move to another seat',
      run: (): void => {
        this.name.set(name);
        this.form.open({ roomId }, { id: paperId, studentId });
      },
    },
  ];
}

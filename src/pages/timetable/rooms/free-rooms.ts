import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { wallClockAt } from '#models/base/wall-clock';
import { roomsApi } from '#models/timetable/rooms.api';
import { Clock } from '../../../data/clock';
import { Formats } from '../../../services/formats';
import { Field } from '../../shared/forms/field';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST } from '../../shared/lists/list';

const onTheHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

@Component({
  selector: 'app-free-rooms',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FORMAT_PIPES, LIST, Page],
  template: `
    <app-page heading="Find a free room" back="/timetable">
      <div class="sheet columns fields">
        <app-field label="Date" type="date" [(value)]="day" />
        <app-field label="From" type="time" [(value)]="startTime" />
        <app-field
          label="Until"
          type="time"
          [error]="endTime() && endTime() <= startTime() ? 'End after the start.' : undefined"
          [(value)]="endTime"
        />
        <app-field label="Seats needed" type="number" optional [(value)]="seats" />
      </div>
      @if (wanted(); as wanted) {
        <app-list
          #list
          noun="free room"
          emptyHeading="No room is free then"
          emptyText="Try another time, or fewer seats. Only the rooms that the office has listed are looked at."
          [searchable]="false"
          [route]="route"
          [input]="wanted"
        >
          <ng-template appColumn="Room" [of]="list" let-room>{{ room.name }}</ng-template>
          <ng-template appColumn="Seats" kind="number" [of]="list" let-room>{{ room.seats | decimal }}</ng-template>
        </app-list>
      }
    </app-page>
  `,
})
export class FreeRoomsPage {
  private readonly formats = inject(Formats);
  private readonly nextHour = Math.min(
    22,
    Number(wallClockAt(inject(Clock).now(), this.formats.timeZone()).slice(11, 13)) + 1,
  );
  protected readonly route = roomsApi.free;
  protected readonly day = signal(this.formats.today());
  protected readonly startTime = signal(onTheHour(this.nextHour));
  protected readonly endTime = signal(onTheHour(this.nextHour + 1));
  protected readonly seats = signal<number | null>(null);

  protected readonly wanted = computed(() => {
    const input = {
      day: this.day(),
      startTime: this.startTime(),
      endTime: this.endTime(),
      seats: this.seats() ?? undefined,
    };
    return roomsApi.free.input.safeParse(input).success ? input : undefined;
  });
}

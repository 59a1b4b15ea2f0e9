import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { counted } from '#models/base/plural';
import { roomKey, roomsByKey } from '#models/timetable/rooms';
import { roomsApi } from '#models/timetable/rooms.api';
import { query } from '../../../data/query';
import { Field } from '../forms/field';
import { FormHost } from '../forms/form-binding';
import { allRooms } from './room-choices';

const MOST_OFFERED = 8;

/** The `room` of a form. It suggests the college's rooms, and takes any other place too. */
@Component({
  selector: 'app-room-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  host: { class: 'stack snug' },
  template: `
    <app-field name="room" label="Room" optional [hint]="hint()" [suggestions]="names()" />
    @if (time() && names().length > 0) {
      <div class="cluster">
        @if (!isFinding()) {
          <button type="button" class="button" (click)="isFinding.set(true)">Find a free room</button>
        } @else if (free.data(); as free) {
          @for (room of free.items; track room.id) {
            <button type="button" class="button" (click)="choose(room.name)">
              {{ room.name }} <span class="soft small">{{ room.seats }}</span>
            </button>
          } @empty {
            <p class="soft">No room that is large enough is free then.</p>
          }
        } @else {
          <p class="soft" role="status">{{ free.offline() ? 'Connect to find a free room.' : 'Looking…' }}</p>
        }
      </div>
    }
  `,
})
export class RoomField {
  /** What is known so far of `GET /free-rooms`'s input. Once it is whole, a free room can be found. */
  readonly when = input<Record<string, unknown>>();
  /** Which of a room's numbers the hint gives. */
  readonly seats = input<'seats' | 'examSeats'>('seats');

  private readonly form = inject(FormHost).form;
  private readonly rooms = allRooms(() => this.form().isOpen());
  protected readonly isFinding = signal(false);
  protected readonly names = computed(() => this.rooms()?.map(({ name }) => name) ?? []);
  protected readonly time = computed(() => {
    const given = Object.entries(this.when() ?? {}).filter(([, value]) => value);
    return roomsApi.free.input.safeParse({ ...Object.fromEntries(given), limit: MOST_OFFERED }).data;
  });
  protected readonly free = query(roomsApi.free, () =>
    this.isFinding() && this.form().isOpen() ? this.time() : undefined,
  );

  protected readonly hint = computed(() => {
    const { room: typed = '' } = this.form().value() as { room?: string };
    const count = roomsByKey(this.rooms() ?? []).get(roomKey(typed))?.[this.seats()];
    return typeof count === 'number' ? counted(count, this.seats() === 'seats' ? 'seat' : 'exam seat') : undefined;
  });

  protected choose(name: string): void {
    this.form().enter('room', name);
    this.isFinding.set(false);
  }
}

import { computed, type Signal } from '@angular/core';
import { counted } from '#models/base/plural';
import type { Room } from '#models/timetable/rooms';
import { roomsApi } from '#models/timetable/rooms.api';
import { query } from '../../../data/query';
import type { Tick } from '../forms/tick-list';

/** Every room by name, or undefined until they are known. Only staff may ask, so `wanted` can hold the request back. */
export function allRooms(wanted = (): boolean => true): Signal<Room[] | undefined> {
  const rooms = query(roomsApi.all, () => (wanted() ? {} : undefined));
  return computed(() => rooms.data()?.items);
}

/** The rooms in which candidates can be seated. */
export function examRoomTicks(rooms: readonly Room[] = []): Tick<string>[] {
  return rooms.flatMap(({ id, name, examSeats }) =>
    examSeats ? { value: id, label: name, detail: counted(examSeats, 'seat') } : [],
  );
}

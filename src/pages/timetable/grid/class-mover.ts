import { computed, signal, type Signal } from '@angular/core';
import { mondayOf } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { gapsIn, type Stretch } from '#models/timetable/grid';
import { roomKey } from '#models/timetable/rooms';
import { timetableApi } from '#models/timetable/timetable.api';
import { query } from '../../../data/query';
import type { Entry, StretchOn } from './entries';
import type { Track } from './tracks';

export const STEP_MINUTES = 15;

export interface Target extends Stretch {
  track: Track;
}

interface Board {
  tracks: Signal<Track[]>;
  hours: Signal<Stretch>;
  stretchOn: Signal<StretchOn>;
  holidayOn(day: string): unknown;
}

/** A class that has been picked up: where it would land, and where it could. */
export class ClassMover {
  readonly entry = signal<Entry | undefined>(undefined);
  private readonly place = signal({ key: '', from: 0 });
  private readonly obstacles = query(timetableApi.obstacles, () => {
    const [entry, day] = [this.entry(), this.board.tracks()[0]?.day];
    return entry && day ? { id: entry.id, week: mondayOf(day) } : undefined;
  });

  readonly target = computed((): Target | undefined => {
    const [entry, { key, from }] = [this.entry(), this.place()];
    const track = this.board.tracks().find((each) => each.key === key);
    return entry && track && { track, from, to: from + entry.to - entry.from };
  });

  /** For each track, where its room, its teacher and its students are all free. Undefined until the server has said. */
  readonly gaps = computed(() => {
    const [entry, obstacles, stretchOn] = [this.entry(), this.obstacles.data(), this.board.stretchOn()];
    if (!entry || !obstacles || this.obstacles.loading()) return undefined;
    const bookings = groupBy(obstacles.rooms, ({ room }) => roomKey(room));
    const gapsOf = ({ day, room }: Track): Stretch[] => {
      if (this.board.holidayOn(day) || (room?.seats ?? Infinity) < obstacles.size) return [];
      const name = room === undefined ? entry.room : room?.name;
      const busy = [...obstacles.people, ...(bookings.get(roomKey(name ?? '')) ?? [])].map((time) =>
        stretchOn(day, time),
      );
      return gapsIn(
        this.board.hours(),
        busy.filter(({ from, to }) => from < to),
        entry.to - entry.from,
      );
    };
    return new Map(this.board.tracks().map((track) => [track.key, gapsOf(track)]));
  });

  readonly isFree = computed(() => {
    const target = this.target();
    return (
      target &&
      this.gaps()
        ?.get(target.track.key)
        ?.some(({ from, to }) => from <= target.from && target.to <= to)
    );
  });

  constructor(private readonly board: Board) {}

  pickUp(entry: Entry): void {
    const track = this.board.tracks().find(({ entries }) => entries.some(({ key }) => key === entry.key));
    this.entry.set(entry);
    this.place.set({ key: track?.key ?? '', from: entry.from });
  }

  aim(key: string, from: number): void {
    const [entry, hours] = [this.entry(), this.board.hours()];
    if (entry) this.place.set({ key, from: Math.max(hours.from, Math.min(from, hours.to - (entry.to - entry.from))) });
  }

  shift(tracks: number, steps: number): void {
    const [all, { key, from }] = [this.board.tracks(), this.place()];
    const next = all[all.findIndex((track) => track.key === key) + tracks];
    this.aim(next?.key ?? key, from + steps * STEP_MINUTES);
  }
}

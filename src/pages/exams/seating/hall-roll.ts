import { computed, effect, inject, signal, untracked, type Signal } from '@angular/core';
import { LIMITS } from '#models/base/limits';
import { hallsApi, type HallSeat } from '#models/exams/seating/halls.api';
import type { HallStatus } from '#models/exams/seating/seating';
import { Drafts } from '../../../data/drafts';
import { Outbox } from '../../../data/outbox';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Writer } from '../../shared/feedback/writer';

type Sitter = Pick<HallSeat, 'paperId' | 'studentId'>;
type Tap = Sitter & { status: HallStatus | null; markedAt: string; filled: boolean };

const keyOf = ({ paperId, studentId }: Sitter): string => `${paperId} ${studentId}`;

/** A hall's attendance as its invigilator sees it: what is saved, under what is in the outbox, under what was just tapped. */
export class HallRoll {
  private readonly outbox = inject(Outbox);
  private readonly drafts = inject(Drafts);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly batches = this.outbox.pending(hallsApi.mark);
  private readonly taps = signal<ReadonlyMap<string, Tap>>(new Map());

  readonly hall = query(hallsApi.read, () => ({ id: this.id() }));

  readonly seats = computed(() => {
    const seats = new Map(
      this.hall.data()?.seats.map((seat) => [keyOf(seat), { ...seat, isPending: false, isTapped: false }]),
    );
    const lay = (
      mark: Sitter & { status: HallStatus | null; filled?: boolean },
      how: { isPending?: boolean; isTapped?: boolean },
    ): void => {
      const seat = seats.get(keyOf(mark));
      if (seat && !(mark.filled && seat.status)) Object.assign(seat, { status: mark.status, ...how });
    };
    for (const { input, state } of this.batches())
      if (input.id === this.id()) for (const mark of input.records) lay(mark, { isPending: state === 'queued' });
    for (const tap of this.taps().values()) lay(tap, { isTapped: true });
    return [...seats.values()];
  });

  readonly counts = computed(() => {
    const count = (test: (seat: ReturnType<typeof this.seats>[number]) => boolean): number =>
      this.seats().filter(test).length;
    return {
      present: count(({ status }) => status === 'present'),
      absent: count(({ status }) => status === 'absent'),
      unmarked: count(({ status }) => !status),
      pending: count(({ isPending }) => isPending),
      tapped: count(({ isTapped }) => isTapped),
    };
  });
  readonly dirty = computed(() => this.counts().tapped > 0);

  constructor(private readonly id: Signal<string>) {
    effect(() => {
      const key = this.draftKey();
      untracked(() => {
        this.taps.set(new Map());
        void this.drafts
          .read<Tap[]>(key)
          .then((kept = []) =>
            this.taps.update((taps) => new Map([...kept.map((tap) => [keyOf(tap), tap] as const), ...taps])),
          );
      });
    });
  }

  mark(sitters: readonly Sitter[], status: HallStatus | null, filled = false): void {
    const [taps, markedAt] = [new Map(this.taps()), new Date().toISOString()];
    for (const { paperId, studentId } of sitters)
      taps.set(keyOf({ paperId, studentId }), { paperId, studentId, status, markedAt, filled });
    this.keep(taps);
  }

  markRest(status: HallStatus): void {
    this.mark(
      this.seats().filter((seat) => !seat.status),
      status,
      true,
    );
  }

  discard(): void {
    this.keep(new Map());
  }

  async save(): Promise<void> {
    const [id, sent] = [this.id(), this.taps()];
    const names = Object.fromEntries(this.seats().map(({ studentId, name }) => [studentId, name]));
    const all = [...sent.values()];
    for (let first = 0; first < all.length; first += LIMITS.batchRows) {
      const records = all.slice(first, first + LIMITS.batchRows);
      const outcome = await this.writer.write(
        hallsApi.mark,
        { id, sentAt: new Date().toISOString(), records },
        {
          done: ({ results }) =>
            results.every((row) => row.outcome === 'saved')
              ? 'Attendance saved'
              : 'Some marks were not saved. See Unsent work',
          queue: { label: this.label(), restamp: 'sentAt', rows: { field: 'records', key: 'studentId', names } },
        },
      );
      if (!outcome) return;
    }
    // Tickets may have been scanned meanwhile.
    this.keep(new Map([...this.taps()].filter(([key, tap]) => sent.get(key) !== tap)));
  }

  private draftKey(): string {
    return `hall.${this.id()}`;
  }

  private label(): string {
    const hall = this.hall.data();
    return hall ? `Attendance in ${hall.room}, ${this.formats.dateTime(hall.start, 'short')}` : 'Attendance in a hall';
  }

  private keep(taps: ReadonlyMap<string, Tap>): void {
    this.taps.set(taps);
    const about = { label: this.label(), link: `/halls/${this.id()}`, tags: hallsApi.mark.tags };
    void this.drafts.keep(this.draftKey(), taps.size > 0 ? [...taps.values()] : undefined, about);
  }
}

import { computed, effect, inject, signal, untracked, type Signal } from '@angular/core';
import { tallyOf, type Status } from '#models/attendance/attendance';
import { isOnRegister, statusIn } from '#models/attendance/attendance-book';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { idsOf } from '#models/base/ids';
import { LIMITS } from '#models/base/limits';
import { Drafts } from '../../data/drafts';
import { Outbox, type Pending } from '../../data/outbox';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { Writer } from '../shared/feedback/writer';
import { Session } from '../../services/accounts/session';

/** A student's mark that was tapped and not yet saved. `rest` was given to all the unmarked at once. */
type Tap = { status: Status | null; markedAt: string; rest?: boolean };
type RegisterDraft = ReadonlyMap<string, Tap>;
type Batch = Pending<typeof attendanceBookApi.sync>;

/** One class's marks as the lecturer sees them: the saved ones, under those in the outbox, under those just tapped. */
export class RegisterMarks {
  private readonly outbox = inject(Outbox);
  private readonly drafts = inject(Drafts);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly batches = this.outbox.pending(attendanceBookApi.sync);
  private readonly draft = signal<RegisterDraft>(new Map());
  private readonly record = computed(() => `register ${this.sessionId()}`);
  private readonly ownBatches = computed(() => this.batches().filter(({ record }) => record === this.record()));

  // The lecturer's saved list of classes leads to the course's saved book, so no class needs to have been opened before.
  private readonly classes = query(attendanceBookApi.classes, () => ({}));
  private readonly listed = computed(() => this.classes.data()?.items.find(({ id }) => id === this.sessionId()));
  private readonly unlisted = query(attendanceBookApi.read, () =>
    this.classes.loading() || this.listed() ? undefined : { id: this.sessionId() },
  );
  private readonly courseId = computed(() => (this.listed() ?? this.unlisted.data())?.courseId);

  private readonly userId = inject(Session).user()?.id;
  /** A substitute has this class, and nothing else of its course. */
  readonly isCovering = computed(
    () => !!this.userId && (this.listed() ?? this.unlisted.data())?.substituteId === this.userId,
  );

  private readonly courseBook = query(attendanceBookApi.book, () => {
    const id = this.courseId();
    return id && !this.isCovering() ? { id } : undefined;
  });
  private readonly classBook = query(attendanceBookApi.classBook, () =>
    this.isCovering() ? { id: this.sessionId() } : undefined,
  );

  get book(): typeof this.courseBook {
    return this.isCovering() ? this.classBook : this.courseBook;
  }

  readonly session = computed(() => this.book.data()?.sessions.find(({ id }) => id === this.sessionId()));
  /** The read to explain while there is no book. */
  readonly awaited = computed(() => (this.courseId() ? this.book : this.unlisted));

  private readonly label = computed(() => {
    const start = this.session()?.start;
    return start ? `Register for ${this.book.data()?.code}, ${this.formats.dateTime(start, 'short')}` : 'Register';
  });

  /** Without the taps that have not been saved. */
  readonly saved = computed(() => {
    const [session, students] = [this.session(), this.book.data()?.students ?? []];
    const statuses = new Map(students.map(({ id }, index) => [id, session ? statusIn(session, index) : null]));
    for (const { input } of this.ownBatches())
      for (const mark of input.records) statuses.set(mark.studentId, mark.status);
    return statuses;
  });

  readonly students = computed(() => {
    const [session, saved] = [this.session(), this.saved()];
    if (!session) return [];
    return (
      this.book.data()?.students.filter((student) => isOnRegister(student, session, saved.get(student.id) ?? null)) ??
      []
    );
  });

  private readonly listedIds = computed(() => new Set(idsOf(this.students())));

  readonly pendingIds = computed(() => {
    const queued = this.ownBatches().filter(({ state }) => state === 'queued');
    return new Set(queued.flatMap(({ input }) => input.records.map(({ studentId }) => studentId)));
  });

  /** Batches with marks that were refused, or that lost to later ones. */
  readonly setbacks = computed(
    () => this.outbox.needsAttention().filter(({ record }) => record === this.record()) as Batch[],
  );

  /** "The rest" no longer includes someone who has checked in, or been marked by a colleague, since it was tapped. */
  private readonly taps = computed(() => {
    const saved = this.saved();
    return new Map([...this.draft()].filter(([studentId, { rest }]) => !rest || !saved.get(studentId)));
  });

  readonly changes = computed(() => {
    const [saved, listed] = [this.saved(), this.listedIds()];
    return [...this.taps()].filter(
      ([studentId, { status }]) => listed.has(studentId) && saved.get(studentId) !== status,
    );
  });
  readonly dirty = computed(() => this.changes().length > 0);

  private readonly savedTally = computed(() => tallyOf(this.saved().values()));
  readonly counts = computed(() => {
    const all = this.students().length;
    const [tally, saved] = [{ ...this.savedTally() }, this.saved()];
    for (const [studentId, { status }] of this.changes()) {
      const before = saved.get(studentId);
      if (before) tally[before]--;
      if (status) tally[status]++;
    }
    return { ...tally, all, unmarked: all - tally.present - tally.late - tally.absent };
  });

  constructor(readonly sessionId: Signal<string>) {
    effect(() => {
      const id = this.sessionId();
      untracked(() => {
        this.draft.set(new Map());
        void this.drafts
          .read<[string, Tap][]>(`register.${id}`)
          .then((kept = []) => this.draft.update((tapped) => new Map([...kept, ...tapped])));
      });
    });
    // Such as when the app was closed just as the register was saved. A write that is under way may yet be refused.
    effect(() => {
      const isSettled = this.session() && this.outbox.loaded() && this.ownBatches().length === 0;
      if (isSettled && this.draft().size > 0 && !this.dirty()) untracked(() => this.discard());
    });
  }

  statusOf(studentId: string): Status | null {
    const tapped = this.taps().get(studentId);
    return tapped ? tapped.status : (this.saved().get(studentId) ?? null);
  }

  /** Only rows that change are stamped, so that saving never renews an old mark. */
  mark(marks: readonly { studentId: string; status: Status | null }[], rest?: true): void {
    const [draft, saved, markedAt] = [new Map(this.taps()), this.saved(), new Date().toISOString()];
    for (const { studentId, status } of marks) {
      if (status === saved.get(studentId)) draft.delete(studentId);
      else if (status !== draft.get(studentId)?.status) draft.set(studentId, { status, markedAt, rest });
    }
    this.keep(draft);
  }

  markRest(status: Status): void {
    const rest = this.students().filter(({ id }) => !this.statusOf(id));
    this.mark(
      rest.map(({ id }) => ({ studentId: id, status })),
      true,
    );
  }

  clearAll(): void {
    this.mark(this.students().map(({ id }) => ({ studentId: id, status: null })));
  }

  discard(): void {
    this.keep(new Map());
  }

  /** Whether the marks are safe, on the server or in the outbox. */
  async save(): Promise<boolean> {
    const [tapped, sessionId] = [this.draft(), this.sessionId()];
    const records = this.changes().map(([studentId, mark]) => ({ sessionId, studentId, ...mark }));
    const names = new Map(this.book.data()?.students.map(({ id, name }) => [id, name]));

    for (let first = 0; first < records.length; first += LIMITS.batchRows) {
      const batch = records.slice(first, first + LIMITS.batchRows);
      const named = Object.fromEntries(batch.map(({ studentId }) => [studentId, names.get(studentId) ?? '']));
      const outcome = await this.writer.write(
        attendanceBookApi.sync,
        { sentAt: new Date().toISOString(), records: batch },
        {
          done: ({ results }) =>
            results.every((row) => row.outcome === 'saved') ? 'Register saved' : 'Some marks were not saved',
          queue: {
            label: this.label(),
            record: this.record(),
            editLink: `/sessions/${sessionId}/register`,
            restamp: 'sentAt',
            rows: { field: 'records', key: 'studentId', names: named },
          },
        },
      );
      if (!outcome) return false;
    }
    // The lecturer may have gone on tapping meanwhile.
    this.keep(new Map([...this.draft()].filter(([studentId, mark]) => tapped.get(studentId) !== mark)));
    return true;
  }

  /** Taps a batch's marks afresh, which makes them the latest. */
  async markAgain(batch: Batch): Promise<void> {
    this.mark(batch.input.records);
    await this.dismiss(batch);
  }

  dismiss({ id }: Batch): Promise<void> {
    return this.outbox.discard(id);
  }

  private keep(draft: RegisterDraft): void {
    this.draft.set(draft);
    const id = this.sessionId();
    const about = { label: this.label(), link: `/sessions/${id}/register`, tags: attendanceBookApi.sync.tags };
    void this.drafts.keep(`register.${id}`, draft.size > 0 ? [...draft] : undefined, about);
  }
}

import { ChangeDetectionStrategy, Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { isBeingPlanned } from '#models/exams/exam';
import { examsApi } from '#models/exams/exams.api';
import { counted } from '#models/base/plural';
import { timetablerApi, type Preview, type Run } from '#models/exams/timetabler.api';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { ClashList } from '../clash-list';
import { Empty } from '../../shared/feedback/empty';
import { Writer } from '../../shared/feedback/writer';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Meter } from '../../shared/layout/meter';
import { Notice } from '../../shared/feedback/notice';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { CrowdingTable } from './crowding-table';
import { MoveDialog } from './move-dialog';
import { PlanEditor } from './plan-editor';
import { SlotGrid, type PlacedPaper } from './slot-grid';

const WITH_TIMETABLE: readonly Run['state'][] = ['found', 'blocked', 'applied'];

@Component({
  selector: 'app-timetabler',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ClashList,
    CrowdingTable,
    Empty,
    FORMAT_PIPES,
    Meter,
    MoveDialog,
    Notice,
    Page,
    PlanEditor,
    RouterLink,
    SlotGrid,
    State,
  ],
  templateUrl: './timetabler.html',
})
export class TimetablerPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  protected readonly editor = viewChild(PlanEditor);
  protected readonly exam = query(examsApi.read, () => ({ id: this.id() }));
  protected readonly progress = query(timetablerApi.progress, () => ({ id: this.id() }));
  protected readonly run = computed(() => this.progress.data()?.run);
  protected readonly isPlanned = computed(() => isBeingPlanned(this.exam.data() ?? { status: 'published' }));
  protected readonly moving = signal<PlacedPaper | undefined>(undefined);

  protected readonly endedRunId = computed(() => {
    const run = this.run();
    return run && this.isPlanned() && WITH_TIMETABLE.includes(run.state) ? run.id : undefined;
  });
  protected readonly preview = query(timetablerApi.preview, () => {
    const runId = this.endedRunId();
    return runId ? { id: this.id(), runId } : undefined;
  });

  /** What applying the timetable would do. */
  protected readonly outcome = computed(() => {
    const preview = this.preview.data();
    if (!preview || preview.runId !== this.endedRunId()) return undefined;
    const clashingStudents = preview.clashes.studentCount;
    const overfullSlots = preview.slots.filter(({ used, seats }) => used > (seats ?? Infinity)).length;
    const faults = [
      clashingStudents > 0 && `${counted(clashingStudents, 'student')} would have two papers at once.`,
      overfullSlots > 0 && `${counted(overfullSlots, 'slot')} would have too few seats.`,
    ];
    const moves = preview.papers.filter((paper) => paper.moves).length;
    return { preview, clashingStudents, overfullSlots, moves, faults: faults.filter(Boolean).join(' ') };
  });

  protected readonly actions = computed<Action[]>(() => {
    const [run, outcome] = [this.run(), this.outcome()];
    if (!run || !this.isPlanned()) return [];
    if (run.state === 'searching') {
      const label = run.crowding ? 'Stop and keep the best' : 'Stop';
      return [
        { label, primary: true, run: () => this.writer.write(timetablerApi.stop, { id: this.id(), runId: run.id }) },
      ];
    }
    const isReady = !!outcome?.moves && !outcome.faults;
    return [
      { label: 'Apply', primary: isReady, hidden: !outcome?.moves, run: () => outcome && this.apply(outcome) },
      { label: 'Search again', primary: !isReady && run.state !== 'applied', run: () => this.editor()?.open(run.plan) },
    ];
  });

  private apply({
    preview,
    moves,
    faults,
    ...agreed
  }: {
    preview: Preview;
    moves: number;
    faults: string;
  }): Promise<unknown> {
    const told =
      this.exam.data()?.status === 'draft'
        ? 'Nobody is told until you schedule the exam.'
        : 'Their students and lecturers are told.';
    return this.writer.write(
      timetablerApi.apply,
      { id: this.id(), runId: preview.runId, ...agreed },
      {
        confirm: {
          title: `Give ${counted(moves, 'paper')} a new time?`,
          message: `${faults} ${told}`.trim(),
          action: faults ? 'Apply anyway' : 'Apply',
          danger: !!faults,
        },
        done: 'Timetable applied',
      },
    );
  }
}

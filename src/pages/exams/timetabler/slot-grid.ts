import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import { paperLabel, type Paper } from '#models/exams/exam';
import type { ExamPlan } from '#models/exams/exam-plan';
import { mapById } from '#models/base/ids';
import { searchFor } from '#models/base/search';
import type { Preview } from '#models/exams/timetabler.api';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Meter } from '../../shared/layout/meter';
import { SearchBox } from '../../shared/lists/search-box';

export type PlacedPaper = Preview['papers'][number] & { code: string; label: string; isPinned: boolean };

/** Up to this many papers are shown with their titles, and need no search box. */
const FEW_PAPERS = 40;

/** The proposed timetable: a row for each day, and a cell for each slot. */
@Component({
  selector: 'app-slot-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Meter, SearchBox],
  host: { class: 'stack snug' },
  templateUrl: './slot-grid.html',
  styleUrl: './slot-grid.scss',
})
export class SlotGrid {
  readonly preview = input.required<Preview>();
  readonly plan = input.required<ExamPlan>();
  readonly papers = input.required<Paper[]>();
  readonly chosen = output<PlacedPaper>();

  protected readonly search = signal('');
  protected readonly isLarge = computed(() => this.papers().length > FEW_PAPERS);

  private readonly placed = computed(() => {
    const known = mapById(this.papers());
    const { pins, days, sittings } = this.plan();
    const pinnedSlots = new Map(
      pins.map(({ paperId, day, time }) => [
        paperId,
        days.indexOf(day) * sittings.length + sittings.findIndex((sitting) => sitting.time === time),
      ]),
    );
    return this.preview().papers.flatMap((placement): PlacedPaper[] => {
      const paper = known.get(placement.id);
      const isPinned = pinnedSlots.get(placement.id) === placement.slot;
      return paper
        ? [{ ...placement, code: `${paper.courseCode} ${paper.name}`, label: paperLabel(paper), isPinned }]
        : [];
    });
  });

  protected readonly unplaced = computed(() => this.placed().filter(({ slot }) => slot === null));

  protected readonly days = computed(() => {
    const fits = searchFor(this.search());
    const shown = this.placed().filter(({ label }) => fits(label));
    const slots = this.preview().slots.map((slot, place) => ({
      ...slot,
      papers: shown.filter((paper) => paper.slot === place),
    }));
    const { days, sittings } = this.plan();
    return days.map((day, row) => ({ day, slots: slots.slice(row * sittings.length, (row + 1) * sittings.length) }));
  });
}

import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { counted } from '#models/base/plural';
import { timetablerApi, type Preview } from '#models/exams/timetabler.api';
import { query } from '../../../data/query';
import { Dialog } from '../../shared/layout/dialog';
import { Writer } from '../../shared/feedback/writer';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import type { PlacedPaper } from './slot-grid';

/** Every slot, with what moving the paper there would do. */
@Component({
  selector: 'app-move-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, Stamp, State],
  host: { style: 'display: contents' },
  template: `
    <app-dialog
      [heading]="'Move ' + (paper()?.label ?? '')"
      [open]="!!paper()"
      (openChange)="$event || paper.set(undefined)"
    >
      @if (paper(); as paper) {
        <app-state [of]="options" />
        @if (choices().length > 0) {
          <div class="sheet rows">
            @for (choice of choices(); track choice.start; let slot = $index) {
              <button type="button" class="row" [attr.aria-current]="slot === paper.slot" (click)="move(paper, slot)">
                <span class="grow"
                  >{{ choice.start | dateTime: 'weekday' }}{{ slot === paper.slot ? ' (as now)' : '' }}</span
                >
                <app-stamp [tone]="choice.problem ? 'bad' : 'good'">{{ choice.problem || 'No clash' }}</app-stamp>
              </button>
            }
          </div>
        }
      }
    </app-dialog>
  `,
})
export class MoveDialog {
  readonly examId = input.required<string>();
  readonly preview = input.required<Preview>();
  readonly paper = model<PlacedPaper>();

  private readonly writer = inject(Writer);
  private readonly run = computed(() => ({ id: this.examId(), runId: this.preview().runId }));
  protected readonly options = query(timetablerApi.options, () => {
    const paper = this.paper();
    return paper && { ...this.run(), paperId: paper.id };
  });

  protected readonly choices = computed(() => {
    const [paper, clashing] = [this.paper(), this.options.data()?.clashing];
    if (!paper || !clashing) return [];
    return this.preview().slots.map(({ start, seats, used }, slot) => {
      const short = used + (slot === paper.slot ? 0 : paper.candidates) - (seats ?? Infinity);
      const students = clashing[slot] ?? 0;
      const problems = [
        students > 0 && `Clash for ${counted(students, 'student')}`,
        short > 0 && `${counted(short, 'seat')} short`,
      ];
      return { start, problem: problems.filter(Boolean).join(', ') };
    });
  });

  protected async move({ id: paperId }: PlacedPaper, slot: number): Promise<void> {
    if (await this.writer.write(timetablerApi.move, { ...this.run(), paperId, slot })) this.paper.set(undefined);
  }
}

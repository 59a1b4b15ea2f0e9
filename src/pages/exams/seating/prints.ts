import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { sumOf } from '#models/base/sum';
import { printsApi } from '#models/exams/seating/halls.api';
import { PRINT_KINDS, PRINT_LABELS, type PrintKind } from '#models/exams/seating/seating';
import { filesApi } from '#models/files/files.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { DownloadButton } from '../../shared/files/download-button';
import { ActionButton } from '../../shared/layout/action-button';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Meter } from '../../shared/layout/meter';

const ABOUT: Record<PrintKind, string> = {
  'door-lists': 'For the corridor: each student number with its seat, and no names.',
  'signature-sheets': 'For the invigilators: each hall by seat, with room to sign.',
  tickets: 'A page for each candidate, by student number, but for those whose ticket is on hold.',
};

/** Batches are made on the server, so the page may be left meanwhile. */
@Component({
  selector: 'app-prints',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, DownloadButton, FORMAT_PIPES, Meter, State],
  host: { class: 'stack' },
  template: `
    <app-state [of]="prints" />
    @if (prints.data()) {
      <div class="columns">
        @for (batch of batches(); track batch.kind) {
          <section class="sheet stack snug" [attr.aria-label]="batch.label">
            <h2>{{ batch.label }}</h2>
            <p class="soft">{{ batch.about }}</p>
            @if (batch.hasFailed) {
              <p class="bad" role="alert">They could not be made. Try again.</p>
            } @else if (batch.isRunning) {
              <app-meter [label]="batch.label" [value]="batch.done" [max]="batch.total" />
              <p role="status">{{ batch.done | decimal }} of {{ batch.total | decimal }} made</p>
            }
            <div class="cluster">
              @for (part of batch.parts; track part.id) {
                @if (part.file) {
                  <app-download-button
                    [label]="
                      batch.parts.length > 1 ? part.skipped + 1 + '–' + (part.skipped + part.total) : 'Download PDF'
                    "
                    [route]="download"
                    [input]="{ id: part.file.id }"
                  />
                }
              }
              <app-action-button [action]="batch.start" />
            </div>
          </section>
        }
      </div>
      <p class="soft small">When a seat changes, these files are withdrawn, and must be made again.</p>
    }
  `,
})
export class Prints {
  readonly examId = input.required<string>();

  readonly kinds = input<readonly PrintKind[]>(PRINT_KINDS);

  private readonly writer = inject(Writer);
  protected readonly download = filesApi.download;
  protected readonly prints = query(printsApi.list, () => ({ id: this.examId() }));

  protected readonly batches = computed(() =>
    this.kinds().map((kind) => {
      const parts = this.prints.data()?.items.filter((part) => part.kind === kind) ?? [];
      const hasFailed = parts.some(({ failed }) => failed);
      const isRunning = !hasFailed && parts.some(({ file }) => !file);
      const start = {
        label: parts.length > 0 ? 'Make again' : 'Make PDF',
        disabled: isRunning,
        run: (): unknown => this.writer.write(printsApi.start, { id: this.examId(), kind }),
      };
      const [done, total] = [sumOf(parts, (part) => part.done), sumOf(parts, (part) => part.total)];
      return { kind, label: PRINT_LABELS[kind], about: ABOUT[kind], parts, hasFailed, isRunning, done, total, start };
    }),
  );
}

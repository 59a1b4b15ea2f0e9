import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  output,
  signal,
  untracked,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { cloudUploadOutline } from 'ionicons/icons';
import type { Route } from '#models/base/contract';
import type { ImportReport } from '#models/imports/import-report';
import { counted } from '#models/base/plural';
import type { ColumnMatch } from '#models/sheets/matching';
import { Api } from '../../../data/api';
import { ColumnMatches } from '../../../data/column-matches';
import { Connection } from '../../../data/connection';
import { DeviceFilePicker } from '../../../providers/file-picker';
import type { Action } from '../layout/action';
import { ActionButton } from '../layout/action-button';
import { Feedback } from '../feedback/feedback';
import { BytesPipe, CountedPipe } from '../layout/format-pipes';
import { Meter } from '../layout/meter';
import { Notice } from '../feedback/notice';
import { ColumnMatcher } from './column-matcher';
import { ImportFindings } from './import-findings';
import { ImportRun } from './import-run';

export const SHEET_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx'];

/**
 * Takes a file through the preview and the import of any upload route that answers an `importReport`. Its content is
 * shown until a file is chosen, a child marked `importTemplate` beside the chooser, and `importChoice` in the preview.
 */
@Component({
  selector: 'app-import-panel',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, BytesPipe, ColumnMatcher, CountedPipe, ImportFindings, IonIcon, Meter, Notice],
  host: {
    class: 'stack',
    '(dragover)': '$event.preventDefault(); dragging.set(true)',
    '(dragleave)': 'dragging.set(false)',
    '(drop)': 'drop($event)',
  },
  templateUrl: './import-panel.html',
  styles: `
    .drop {
      align-items: center;
      padding: 32px 16px;
      border: 1px dashed var(--edge);
      border-radius: var(--radius);
      background: var(--sheet);
      text-align: center;
    }
    .drop.over {
      border-color: var(--accent);
      background: var(--accent-tint);
    }
    .drop > ion-icon {
      color: var(--ink-soft);
      font-size: 2rem;
    }
    .drop .cluster {
      justify-content: center;
      margin-block-start: 8px;
    }
    .summary {
      flex: 1 1 14rem;
      overflow-wrap: anywhere;
    }
    @media (max-width: 575px) {
      .actions {
        display: grid;
        inline-size: 100%;
      }
    }
    [aria-busy='true'] {
      opacity: 0.5;
    }
  `,
})
export class ImportPanel {
  readonly route = input.required<Route>();
  /** The route's input, without `apply`. When it changes, the file is previewed again. */
  readonly input = input<object>({});
  /** What the rows become, as in "Import 12 marks". */
  readonly noun = input('row');
  readonly prompt = input('A CSV file or an Excel workbook');
  readonly extensions = input(SHEET_EXTENSIONS);
  /** The page shows counts of its own, as `importChoice`. */
  readonly ownFigures = input(false, { transform: booleanAttribute });
  /** Offered once the file is in. */
  readonly next = input<readonly Action[]>([]);
  readonly chosen = output();
  readonly previewed = output<ImportReport>();
  readonly imported = output<ImportReport>();

  private readonly picker = inject(DeviceFilePicker);
  private readonly feedback = inject(Feedback);
  protected readonly online = inject(Connection).online;
  protected readonly run = new ImportRun(inject(Api), inject(ColumnMatches));
  protected readonly rematching = signal(false);
  /** The choices that a person made, now or for an earlier file, so that none applies unseen. */
  protected readonly matched = computed(() =>
    (this.run.match() ? (this.run.outline()?.fields ?? []) : []).filter(({ heading, value }) => heading ?? value),
  );
  protected readonly dragging = signal(false);
  protected readonly uploadIcon = cloudUploadOutline;

  protected readonly toStore = computed(() => (this.run.report()?.created ?? 0) + (this.run.report()?.updated ?? 0));
  protected readonly headline = computed(() => {
    const [working, report] = [this.run.working(), this.run.report()];
    if (working && this.run.percent() !== null) return 'Sending the file…';
    if (working) return working === 'apply' ? 'Importing…' : 'Checking the rows…';
    if (!report) return 'Say which column is which';
    if (report.applied) return `Imported ${counted(this.toStore(), this.noun())}`;
    if (this.toStore() > 0) return 'Preview: nothing is stored yet';
    return report.problemCount ? 'Nothing to import until the problems are mended' : 'Everything here is already in';
  });

  constructor() {
    const inputText = computed(() => JSON.stringify(this.input()));
    effect(() => {
      inputText();
      if (this.run.file()) untracked(() => void (this.run.report()?.applied || this.send(false)));
    });
    // An import that is under way is left to finish.
    inject(DestroyRef).onDestroy(() => this.run.working() === 'preview' && this.run.reset());
  }

  protected async pick(): Promise<void> {
    const file = await this.feedback.run(() => this.picker.pick(this.extensions()));
    if (file) await this.choose(file);
  }

  protected drop(event: DragEvent): void {
    event.preventDefault();
    this.dragging.set(false);
    const file = event.dataTransfer?.files[0];
    if (file && this.run.working() !== 'apply') void this.choose(file);
  }

  protected async send(apply: boolean): Promise<void> {
    const report = await this.run.send(this.route(), this.input(), apply);
    if (report) (apply ? this.imported : this.previewed).emit(report);
  }

  protected async useMatch(match: ColumnMatch): Promise<void> {
    this.run.match.set(match);
    this.rematching.set(false);
    await this.send(false);
  }

  private async choose(file: File): Promise<void> {
    this.rematching.set(false);
    this.chosen.emit();
    await this.run.choose(file);
  }
}

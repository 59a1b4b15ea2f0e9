import { computed, signal } from '@angular/core';
import type { Route } from '#models/base/contract';
import { checkFileSize } from '#models/files/file-rules';
import type { ImportReport } from '#models/imports/import-report';
import { Refusal } from '#models/base/refusal';
import type { ColumnMatch, SheetOutline } from '#models/sheets/matching';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import type { Api } from '../../../data/api';
import type { ColumnMatches } from '../../../data/column-matches';
import { problemText } from '../feedback/problem-text';

/** The server is silent while it works, and the largest files take it well over the usual wait. */
const PATIENCE_MS = 180_000;

/** One file on its way from being chosen, through its preview, to being imported. */
export class ImportRun {
  readonly file = signal<File | undefined>(undefined);
  readonly report = signal<ImportReport | undefined>(undefined);
  readonly working = signal<'preview' | 'apply' | undefined>(undefined);
  readonly failure = signal<{ message: string; applying: boolean; mayRetry: boolean } | undefined>(undefined);
  /** The file's columns beside the import's fields, where people may match them. */
  readonly outline = signal<SheetOutline | undefined>(undefined);
  readonly match = signal<ColumnMatch | undefined>(undefined);
  private readonly sent = signal(0);
  /** Null once the file has arrived, as the server's own work cannot be measured. */
  readonly percent = computed(() => (this.sent() < 1 ? Math.round(100 * this.sent()) : null));
  private request: AbortController | undefined;

  constructor(
    private readonly api: Api,
    private readonly matches: ColumnMatches,
  ) {}

  async choose(file: File): Promise<void> {
    this.reset();
    try {
      checkFileSize(file);
      // A copy, so that what is imported is what was previewed, even if the file is saved again meanwhile.
      this.file.set(
        new File([await file.arrayBuffer()], file.name, { type: file.type, lastModified: file.lastModified }),
      );
    } catch (error) {
      const message =
        error instanceof Refusal ? error.message : `${file.name} cannot be opened. Choose a file, not a folder.`;
      this.failure.set({ message, applying: false, mayRetry: false });
    }
  }

  /** Undefined if it failed or was overtaken. */
  async send(route: Route, input: object, apply: boolean): Promise<ImportReport | undefined> {
    const file = this.file();
    if (!file) return undefined;
    this.request?.abort();
    const { signal } = (this.request = new AbortController());
    this.failure.set(undefined);
    this.sent.set(0);
    this.working.set(apply ? 'apply' : 'preview');
    try {
      const transfer = { signal, silenceMs: PATIENCE_MS, onProgress: (part: number) => this.sent.set(part) };
      const match = this.match();
      const columns = match && JSON.stringify(match);
      const report = (await this.api.upload(route, { ...input, apply, columns }, file, transfer)) as ImportReport;
      if (!apply && (await this.recalls(report.outline, signal))) return await this.send(route, input, false);
      if (signal.aborted) return undefined;
      if (apply && match && report.outline) void this.matches.remember(report.outline, match);
      this.outline.set(report.outline);
      this.report.set(report);
      return report;
    } catch (error) {
      const outline = error instanceof UnmatchedColumns ? error.outline : undefined;
      if (await this.recalls(outline, signal)) return await this.send(route, input, false);
      if (signal.aborted) return undefined;
      if (outline) this.outline.set(outline);
      if (!apply) this.report.set(undefined);
      const mayRetry = !(error instanceof Refusal) || error.status === 429;
      this.failure.set({ message: problemText(error), applying: apply, mayRetry });
      return undefined;
    } finally {
      if (!signal.aborted) this.working.set(undefined);
    }
  }

  /** Takes up the match that was last used for a file with these headings. */
  private async recalls(outline: SheetOutline | undefined, signal: AbortSignal): Promise<boolean> {
    const match = outline && !this.match() ? await this.matches.recall(outline) : undefined;
    if (!match || signal.aborted) return false;
    this.match.set(match);
    return true;
  }

  reset(): void {
    this.request?.abort();
    for (const state of [this.file, this.report, this.working, this.failure, this.outline, this.match])
      state.set(undefined);
  }
}

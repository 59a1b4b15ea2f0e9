import { CdkFixedSizeVirtualScroll, CdkVirtualForOf, CdkVirtualScrollViewport } from '@angular/cdk/scrolling';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { LIMITS } from '#models/base/limits';
import type { GridRow } from '#models/results/marks.api';
import { counted } from '#models/base/plural';
import { Feedback } from '../../shared/feedback/feedback';
import { measureRem } from '../../shared/layout/width';
import { MarkBook } from './mark-book';
import { MarkRow } from './mark-row';

const ROW_REM = 3.125;
const LEAST_ROW_PX = 50;
const MOVES: Record<string, number> = { Enter: 1, ArrowDown: 1, ArrowUp: -1, PageDown: 10, PageUp: -10 };

/** Measured, since the device's own text size counts as well as the app's. */
function rowPixels(): number {
  return Math.max(LEAST_ROW_PX, Math.ceil(ROW_REM * measureRem()));
}

/** The column of cells, of which only those near the screen exist. */
@Component({
  selector: 'app-mark-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CdkFixedSizeVirtualScroll, CdkVirtualForOf, CdkVirtualScrollViewport, MarkRow],
  host: {
    class: 'sheet flush',
    '[style.--row-height.px]': 'rowHeight()',
    '(keydown)': 'press($event)',
    '(paste)': 'paste($event)',
    '(focusin)': 'noteFocus($event)',
    '(document:visibilitychange)': 'book.commit()',
  },
  template: `
    <div class="head soft small strong" aria-hidden="true">
      <span>Student</span>
      <span class="number">Out of {{ book.paper()?.maxMarks }}</span>
      <span>Grade</span>
    </div>
    <cdk-virtual-scroll-viewport
      role="list"
      aria-label="Marks"
      [itemSize]="rowHeight()"
      [minBufferPx]="4 * rowHeight()"
      [maxBufferPx]="6 * rowHeight()"
    >
      <app-mark-row *cdkVirtualFor="let row of rows(); trackBy: idOf; templateCacheSize: 0" [row]="row" />
    </cdk-virtual-scroll-viewport>
  `,
  styles: `
    :host {
      --mark-columns: minmax(0, 1fr) min(4.75rem, 24vw) min(4.25rem, 21vw);

      display: flex;
      flex-direction: column;
      min-block-size: calc(2 * var(--row-height) + 2rem);
    }
    .head {
      display: grid;
      grid-template-columns: var(--mark-columns);
      gap: 8px;
      padding-block: 6px;
      padding-inline: 12px 8px;
      overflow: hidden;
      font-size: min(var(--text-small), 4.25vw);
      white-space: nowrap;
      background: var(--wash);
      scrollbar-gutter: stable;
    }
    cdk-virtual-scroll-viewport {
      flex: 1;
      scrollbar-gutter: stable;
    }
    @media (min-width: 992px) {
      :host {
        --mark-columns: minmax(0, 1fr) 6rem 11rem;
      }
      .head {
        gap: 16px;
        padding-inline: 16px;
      }
    }
  `,
})
export class MarkGrid {
  readonly rows = input.required<readonly GridRow[]>();

  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly feedback = inject(Feedback);
  private readonly viewport = viewChild.required(CdkVirtualScrollViewport);
  private readonly currentId = signal<string | undefined>(undefined);
  private readonly index = computed(() => this.rows().findIndex(({ studentId }) => studentId === this.currentId()));
  protected readonly book = inject(MarkBook);
  protected readonly rowHeight = signal(rowPixels());
  protected readonly idOf = (_: number, { studentId }: GridRow): string => studentId;

  /** The row that has the focus, or had it last. */
  readonly current = computed(() => this.rows()[this.index()]);

  constructor() {
    // A keyboard, a notice or the page's own arrival changes the height without resizing the window.
    const observer = new ResizeObserver(() => {
      this.rowHeight.set(rowPixels());
      this.viewport().checkViewportSize();
      this.element.querySelector('app-mark-row:focus-within')?.scrollIntoView({ block: 'nearest' });
    });
    observer.observe(this.element);
    inject(DestroyRef).onDestroy(() => observer.disconnect());
  }

  /** Saves the current cell, and goes so many rows on. */
  move(by: number): void {
    this.book.commit();
    this.focus(Math.max(0, Math.min(this.rows().length - 1, this.index() + by)));
  }

  /** Puts this in the current cell, and goes on to the next. */
  enter(text: string): void {
    const row = this.current();
    if (row) this.book.type([[row, text]]);
    this.move(1);
  }

  focus(index: number, triesLeft = 10): void {
    const row = this.rows()[index];
    if (!row) return;
    const box = this.element.querySelector<HTMLInputElement>(`[data-student="${row.studentId}"]`);
    if (box) {
      box.focus({ preventScroll: true });
      box.select();
      box.parentElement?.scrollIntoView({ block: 'nearest' });
    } else if (triesLeft > 0) {
      // Until that row exists, a key must not land in the cell that was left.
      this.element.querySelector<HTMLElement>(':focus')?.blur();
      this.viewport().scrollToIndex(Math.max(0, index - 2));
      requestAnimationFrame(() => this.focus(index, triesLeft - 1));
    }
  }

  protected noteFocus({ target }: Event): void {
    this.currentId.set((target as HTMLElement).dataset['student'] ?? this.currentId());
  }

  protected press(event: KeyboardEvent): void {
    const row = this.current();
    if (event.key === 'Escape' && row) this.book.undo(row);
    const by = MOVES[event.key];
    if (by === undefined || event.isComposing) return;
    event.preventDefault();
    const toEnd = (event.ctrlKey || event.metaKey) && event.key.startsWith('Arrow');
    this.move(by * (toEnd ? this.rows().length : event.shiftKey && event.key === 'Enter' ? -1 : 1));
  }

  protected paste(event: ClipboardEvent): void {
    const lines = (event.clipboardData?.getData('text') ?? '').trimEnd().split(/\r\n|\r|\n/);
    if (!this.book.isOpen() || (lines.length === 1 && !lines[0]?.includes('\t'))) return;
    event.preventDefault();
    void this.pasteColumn(lines, this.index());
  }

  /** An empty line leaves its row as it is. */
  private async pasteColumn(lines: string[], start: number): Promise<void> {
    const rows = this.rows().slice(start, start + lines.length);
    const problem = pasteProblem(lines, rows.length);
    if (problem) return this.feedback.toast(problem, 'bad');
    const typed = rows.map((row, offset) => [row, lines[offset]?.trim() ?? ''] as const).filter(([, text]) => text);
    const replaced = typed.filter(([row, text]) => this.book.markOf(row) !== null && this.book.cell(row).text !== text);
    const question = {
      title: `Replace ${counted(replaced.length, 'mark')}?`,
      message: `The pasted column runs from ${rows[0]?.studentName} to ${rows.at(-1)?.studentName}.`,
      action: 'Paste',
    };
    if (replaced.length > 0 && !(await this.feedback.confirm(question))) return;
    this.book.type(typed);
    this.book.commit();
    this.focus(start + rows.length - 1);
  }
}

function pasteProblem(lines: string[], room: number): string | undefined {
  if (lines.some((line) => line.trim().includes('\t')))
    return 'Paste one column of marks. To match marks by student number, import the sheet.';
  if (lines.length > LIMITS.batchRows)
    return `Paste at most ${counted(LIMITS.batchRows, 'mark')} at a time, or import the sheet.`;
  if (lines.length > room)
    return `Nothing was pasted: that is ${counted(lines.length, 'line')}, with room for ${room} from here.`;
  return undefined;
}

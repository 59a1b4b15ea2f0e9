import { CdkFixedSizeVirtualScroll, CdkVirtualForOf, CdkVirtualScrollViewport } from '@angular/cdk/scrolling';
import { NgTemplateOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  computed,
  contentChild,
  DestroyRef,
  ElementRef,
  inject,
  input,
  signal,
  type TemplateRef,
  viewChild,
} from '@angular/core';
import { LIMITS } from '#models/base/limits';
import { counted } from '#models/base/plural';
import { Feedback } from '../../shared/feedback/feedback';
import { measureRem } from '../../shared/layout/width';
import { keyOfPlace, MarkBook, type Place, type Student } from './mark-book';

const ROW_REM = 3.125;
const LEAST_ROW_PX = 50;
const MOVES: Record<string, number> = { Enter: 1, ArrowDown: 1, ArrowUp: -1, PageDown: 10, PageUp: -10 };
const SIDESTEPS: Record<string, number> = { ArrowRight: 1, ArrowLeft: -1 };

/** Measured, since the device's own text size counts as well as the app's. */
function rowPixels(): number {
  return Math.max(LEAST_ROW_PX, Math.ceil(ROW_REM * measureRem()));
}

/**
 * Rows of cells, of which only those near the screen exist. Its content is the heading row and a template `#studentRow`,
 * whose inputs each carry `data-cell`.
 */
@Component({
  selector: 'app-mark-grid',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CdkFixedSizeVirtualScroll, CdkVirtualForOf, CdkVirtualScrollViewport, NgTemplateOutlet],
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
      <div #head tabindex="-1"><ng-content /></div>
    </div>
    <cdk-virtual-scroll-viewport
      role="list"
      aria-label="Marks"
      [itemSize]="rowHeight()"
      [minBufferPx]="4 * rowHeight()"
      [maxBufferPx]="6 * rowHeight()"
      (scroll)="head.scrollLeft = $any($event.target).scrollLeft"
    >
      <ng-container *cdkVirtualFor="let row of rows(); trackBy: idOf; templateCacheSize: 0">
        <ng-container *ngTemplateOutlet="rowTemplate(); context: { $implicit: row }" />
      </ng-container>
    </cdk-virtual-scroll-viewport>
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      min-block-size: calc(2 * var(--row-height) + 2rem);
    }
    .head {
      flex: none;
      overflow: hidden;
      font-size: min(var(--text-small), 4.25vw);
      background: var(--wash);
      scrollbar-gutter: stable;
    }
    /* It scrolls only with the rows, so that a heading is never over another column. */
    .head > div {
      overflow-x: auto;
      pointer-events: none;
      scrollbar-width: none;
    }
    cdk-virtual-scroll-viewport {
      flex: 1;
      scrollbar-gutter: stable;
      scroll-padding-inline: var(--fixed-start, 0) var(--fixed-end, 0);
    }
  `,
})
export class MarkGrid {
  readonly rows = input.required<readonly Student[]>();

  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly feedback = inject(Feedback);
  private readonly viewport = viewChild.required(CdkVirtualScrollViewport);
  private readonly currentKey = signal('');
  private readonly index = computed(() => {
    const [, id] = this.currentKey().split(' ');
    return this.rows().findIndex(({ studentId }) => studentId === id);
  });
  private readonly columnIndex = computed(() =>
    Math.max(
      0,
      this.book.columns().findIndex(({ key }) => this.currentKey().startsWith(`${key} `)),
    ),
  );
  protected readonly book = inject(MarkBook);
  protected readonly rowTemplate = contentChild.required<TemplateRef<unknown>>('studentRow');
  protected readonly rowHeight = signal(rowPixels());
  protected readonly idOf = (_: number, { studentId }: Student): string => studentId;

  /** The cell that has the focus, or had it last. */
  readonly current = computed(() => this.placeAt(this.index(), this.columnIndex()));

  constructor() {
    // A keyboard, a notice or the page's own arrival changes the height without resizing the window.
    const observer = new ResizeObserver(() => {
      this.rowHeight.set(rowPixels());
      this.viewport().checkViewportSize();
      this.element.querySelector('[data-cell]:focus')?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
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
    const place = this.current();
    if (place && this.book.isOpenAt(place)) this.book.type([[place, text]]);
    this.move(1);
  }

  goTo({ row, column }: Place): void {
    this.focus(
      this.rows().findIndex(({ studentId }) => studentId === row.studentId),
      this.book.columns().findIndex(({ key }) => key === column.key),
    );
  }

  focus(index: number, columnIndex = this.columnIndex(), triesLeft = 10): void {
    const place = this.placeAt(index, columnIndex);
    if (!place) return;
    const box = this.element.querySelector<HTMLInputElement>(`[data-cell="${keyOfPlace(place)}"]`);
    if (box) {
      box.focus({ preventScroll: true });
      box.select();
      box.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    } else if (triesLeft > 0) {
      // Until that row exists, a key must not land in the cell that was left.
      this.element.querySelector<HTMLElement>(':focus')?.blur();
      this.viewport().scrollToIndex(Math.max(0, index - 2));
      requestAnimationFrame(() => this.focus(index, columnIndex, triesLeft - 1));
    }
  }

  protected noteFocus({ target }: Event): void {
    this.currentKey.set((target as HTMLElement).dataset['cell'] ?? this.currentKey());
  }

  protected press(event: KeyboardEvent): void {
    const [place, box] = [this.current(), event.target];
    if (!place || !(box instanceof HTMLInputElement) || event.isComposing) return;
    if (event.key === 'Escape') this.book.undo(place);
    const [by, across] = [MOVES[event.key], SIDESTEPS[event.key]];
    // Within text that is being edited, left and right move the caret.
    if (across && (across > 0 ? box.selectionEnd === box.value.length : box.selectionStart === 0)) {
      if (!this.placeAt(this.index(), this.columnIndex() + across)) return;
      event.preventDefault();
      this.focus(this.index(), this.columnIndex() + across);
    }
    if (by === undefined) return;
    event.preventDefault();
    const toEnd = (event.ctrlKey || event.metaKey) && event.key.startsWith('Arrow');
    this.move(by * (toEnd ? this.rows().length : event.shiftKey && event.key === 'Enter' ? -1 : 1));
  }

  protected paste(event: ClipboardEvent): void {
    const lines = (event.clipboardData?.getData('text') ?? '').trimEnd().split(/\r\n|\r|\n/);
    if (!this.current()?.column.isOpen || (lines.length === 1 && !lines[0]?.includes('\t'))) return;
    event.preventDefault();
    const isWide = this.book.columns().length > 1;
    void this.pasteBlock(
      lines.map((line) => (isWide ? line.trimEnd() : line.trim()).split('\t')),
      this.index(),
      this.columnIndex(),
    );
  }

  private placeAt(index: number, columnIndex: number): Place | undefined {
    const [row, column] = [this.rows()[index], this.book.columns()[columnIndex]];
    return row && column && { row, column };
  }

  /** An empty cell leaves its place as it is. */
  private async pasteBlock(block: string[][], top: number, left: number): Promise<void> {
    const rows = this.rows().slice(top, top + block.length);
    const problem = pasteProblem(block, rows.length, this.book.columns().length - left);
    if (problem) return this.feedback.toast(problem, 'bad');
    const typed = block.flatMap((line, down) =>
      line.flatMap((cell, across) => {
        const [place, text] = [this.placeAt(top + down, left + across), cell.trim()];
        return place && text && this.book.cell(place).text !== text ? [[place, text] as const] : [];
      }),
    );
    const [closed] = typed.find(([place]) => !this.book.isOpenAt(place)) ?? [];
    if (closed)
      return this.feedback.toast(
        `Nothing was pasted: ${closed.row.studentName} cannot be given a mark in ${closed.column.label}.`,
        'bad',
      );
    const replaced = typed.filter(([place]) => this.book.markOf(place) !== null);
    const question = {
      title: `Replace ${counted(replaced.length, 'mark')}?`,
      message: `The pasted column runs from ${rows[0]?.studentName} to ${rows.at(-1)?.studentName}.`,
      action: 'Paste',
    };
    if (replaced.length > 0 && !(await this.feedback.confirm(question))) return;
    this.book.type(typed);
    this.book.commit();
    this.focus(top + rows.length - 1);
  }
}

function pasteProblem(block: string[][], rowRoom: number, columnRoom: number): string | undefined {
  if (block.some((line) => line.length > columnRoom))
    return columnRoom === 1
      ? 'Paste one column of marks. To match marks by student number, import the sheet.'
      : `Nothing was pasted: there is room for ${counted(columnRoom, 'column')} from here.`;
  if (block.length > LIMITS.batchRows)
    return `Paste at most ${counted(LIMITS.batchRows, 'mark')} at a time, or import the sheet.`;
  if (block.length > rowRoom)
    return `Nothing was pasted: that is ${counted(block.length, 'line')}, with room for ${rowRoom} from here.`;
  return undefined;
}

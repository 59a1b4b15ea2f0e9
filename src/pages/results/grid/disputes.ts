import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { describeMark } from '#models/results/mark';
import { Notice } from '../../shared/feedback/notice';
import { CountedPipe } from '../../shared/layout/format-pipes';
import { MarkBook } from './mark-book';

const SHOWN = 3;

/** Marks that lost to someone else's, with the choice of which to keep. */
@Component({
  selector: 'app-disputes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, Notice],
  host: { style: 'flex: none' },
  template: `
    <app-notice tone="bad" [heading]="(all().length | counted: 'mark was' : 'marks were') + ' not saved'">
      @for (dispute of first(); track $index) {
        <p>
          {{ dispute.row.studentName }}{{ book.columns().length > 1 ? ', ' + dispute.column.label : '' }}:
          {{ describe(dispute.saved) }} is saved, and you entered {{ describe(dispute.mine) }}.
        </p>
      }
      @if (all().length > first().length) {
        <p>The others are marked in the list.</p>
      }
      <span noticeAction class="cluster">
        <button type="button" class="button" (click)="book.settleDisputes('saved')">Keep saved</button>
        <button type="button" class="button" [hidden]="!mayInsist()" (click)="book.settleDisputes('mine')">
          Use mine
        </button>
      </span>
    </app-notice>
  `,
})
export class Disputes {
  protected readonly book = inject(MarkBook);
  protected readonly describe = describeMark;
  protected readonly all = computed(() => [...this.book.disputes().values()]);
  protected readonly first = computed(() => this.all().slice(0, SHOWN));
  protected readonly mayInsist = computed(() => this.all().every((dispute) => this.book.isOpenAt(dispute)));
}

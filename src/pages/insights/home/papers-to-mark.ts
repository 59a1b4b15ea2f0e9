import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { RouterLink } from '@angular/router';
import { paperLabel } from '#models/exams/exam';
import { marksApi } from '#models/results/marks.api';
import { counted } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { prefetched } from '../../../data/prefetched';
import { Notice } from '../../shared/feedback/notice';

/** Reminds a lecturer of the blanks that are holding up an exam's results. */
@Component({
  selector: 'app-papers-to-mark',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice, RouterLink],
  host: { style: 'display: contents' },
  template: `
    @if (reminder(); as reminder) {
      <app-notice tone="warn" [heading]="reminder.heading">
        {{ reminder.text }}
        <a noticeAction class="button" [routerLink]="reminder.link">Enter marks</a>
      </app-notice>
    }
  `,
})
export class PapersToMark {
  private readonly papers = prefetched(marksApi.papers, {});

  protected readonly reminder = computed(() => {
    const waiting = (this.papers()?.items ?? []).filter(({ status, blank }) => status === 'evaluating' && blank > 0);
    const [first, second] = waiting;
    if (!first) return undefined;
    const blanks = sumOf(waiting, ({ blank }) => blank);
    return {
      heading: `${counted(blanks, 'exam mark')} to enter`,
      text: second ? `In ${counted(waiting.length, 'paper')}.` : `${paperLabel(first)}, ${first.examName}.`,
      link: second ? '/marks' : `/papers/${first.paperId}/marks`,
    };
  });
}

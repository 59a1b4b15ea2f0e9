import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { attemptsOf, countingAttempts } from '#models/results/academic-record';
import { codeKey } from '#models/courses/course';
import type { Paper } from '#models/exams/exam';
import { isPass } from '#models/results/grades';
import { listed } from '#models/base/plural';
import { resultsApi } from '#models/results/results.api';
import { prefetched } from '../../data/prefetched';
import { Notice } from '../shared/feedback/notice';

/** Tells a student of the passes that a result in these papers would replace. */
@Component({
  selector: 'app-replacement-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  host: { style: 'display: contents' },
  template: `
    @if (passes(); as passes) {
      <app-notice heading="This exam replaces earlier results">
        You have {{ passes }}. Your cumulative GPA takes the new result, even if it is lower.
      </app-notice>
    }
  `,
})
export class ReplacementNotice {
  readonly papers = input.required<readonly Paper[]>();

  private readonly results = prefetched(resultsApi.list, {});

  protected readonly passes = computed(() => {
    const counting = countingAttempts(attemptsOf(this.results()?.items ?? []));
    const replaced = counting.filter((attempt) =>
      this.papers().some(
        ({ courseCode, date }) => codeKey(courseCode) === codeKey(attempt.courseCode) && (!date || date > attempt.date),
      ),
    );
    return listed(replaced.filter(isPass).map(({ courseCode, grade }) => `${grade} in ${courseCode}`));
  });
}

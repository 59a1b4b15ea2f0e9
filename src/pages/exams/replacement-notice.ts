import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { coursesApi } from '#models/courses/courses.api';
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
      <app-notice heading="You are repeating a subject that you passed">
        You have {{ passes }}. Your cumulative GPA takes the new result, even if it is lower.
      </app-notice>
    }
  `,
})
export class ReplacementNotice {
  readonly papers = input.required<readonly Paper[]>();

  private readonly record = prefetched(resultsApi.transcript, {});
  private readonly courses = prefetched(coursesApi.list, {});

  protected readonly passes = computed(() => {
    const sat = (this.courses()?.items ?? []).filter(({ id }) => this.papers().some(({ courseId }) => courseId === id));
    const replaced = (this.record()?.terms ?? [])
      .flatMap(({ attempts }) => attempts)
      .filter(
        (each) =>
          each.counts &&
          isPass(each) &&
          sat.some(({ id, subjectId }) => subjectId === each.subjectId && id !== each.courseId),
      );
    return listed(replaced.map(({ subjectCode, grade }) => `${grade} in ${subjectCode}`));
  });
}

import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { papersApi } from '#models/exams/exams.api';
import { counted, listed } from '#models/base/plural';
import { query } from '../../../data/query';
import { Notice } from '../feedback/notice';

/** Warns an administrator that two exams of one course do not add up. By default it covers the exam's own courses. */
@Component({
  selector: 'app-second-exam-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  host: { style: 'display: contents' },
  template: `
    @if (heading(); as heading) {
      <app-notice tone="warn" [heading]="heading">
        In the cumulative GPA the later result replaces the earlier, even if it is lower. A student who misses the later
        exam keeps the earlier result. For both to count, make them weighted papers of one exam.
      </app-notice>
    }
  `,
})
export class SecondExamNotice {
  readonly examId = input.required<string>();
  readonly courseId = input<string>();
  readonly termId = input<string>();

  private readonly others = query(papersApi.otherExams, () => ({
    id: this.examId(),
    courseId: this.courseId(),
    termId: this.termId(),
  }));

  protected readonly heading = computed(() => {
    const exams = this.others.data()?.items ?? [];
    if (exams.length === 0) return undefined;
    if (this.courseId()) return `This course is also examined in ${listed(exams.map(({ name }) => name))}`;
    return `Also examined in ${listed(exams.map(({ name, courseCount }) => `${name} (${counted(courseCount, 'course')})`))}`;
  });
}

import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { counted } from '#models/base/plural';
import { courseResultsApi } from '#models/results/course-results.api';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import { DecimalPipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST, type ItemOf } from '../../shared/lists/list';
import { CourseRevision } from './course-revision';

type Review = ItemOf<typeof courseResultsApi.reviews>;

@Component({
  selector: 'app-result-reviews',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CourseRevision, DecimalPipe, LIST, Page],
  template: `
    <app-page heading="Results to review" back="/records">
      <app-list
        #list
        noun="course"
        emptyHeading="Nothing to review"
        emptyText="No result from before the upgrade is waiting for a decision."
        [route]="api.reviews"
        [keyOf]="keyOf"
        [nameOf]="nameOf"
        [open]="open"
        [bulk]="bulk"
      >
        <p class="soft">
          Before the upgrade, each exam was an attempt of its own. These results stand as they were published, and
          today's rules would give them otherwise. Open a course to see how. If an exam was really a mid-term, correct
          its kind on its own page, which revises all its courses.
        </p>
        <ng-template appColumn="Course" [of]="list" let-course
          >{{ course.courseCode }} {{ course.courseTitle }}</ng-template
        >
        <ng-template appColumn="Term" [of]="list" let-course>{{ course.termName }}</ng-template>
        <ng-template appColumn="Would change" kind="number" labelled [of]="list" let-course>{{
          course.changeCount | decimal
        }}</ng-template>
      </app-list>
      <app-course-revision />
    </app-page>
  `,
})
export class ResultReviewsPage {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly revision = viewChild.required(CourseRevision);
  protected readonly api = courseResultsApi;
  protected readonly keyOf = ({ courseId }: Review): string => courseId;
  protected readonly nameOf = ({ courseCode }: Review): string => courseCode;
  protected readonly open = ({ courseId, courseCode }: Review): void =>
    this.revision().open({ id: courseId, courseCode });
  protected readonly bulk = [{ label: 'Keep as published', run: (courses: Review[]) => this.keep(courses) }];

  private async keep(courses: Review[]): Promise<unknown> {
    const reason = await this.feedback.askReason({
      title: `Keep the results of ${counted(courses.length, 'course')} as published?`,
      action: 'Keep',
    });
    return (
      reason &&
      this.writer.write(
        courseResultsApi.keep,
        { courseIds: courses.map(this.keyOf), reason },
        { done: 'Kept as published' },
      )
    );
  }
}

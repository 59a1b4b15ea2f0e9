import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { counted } from '#models/base/plural';
import { outlookApi, type Namesakes, type Outlook } from '#models/results/course-results.api';
import { Notice } from '../../shared/feedback/notice';
import { Writer } from '../../shared/feedback/writer';
import { CountedPipe } from '../../shared/layout/format-pipes';
import { MergeDialog } from '../../shared/courses/merge-dialog';
import { OutcomePipe } from '../result-pipes';

export function isClear({ obstacleCount, questionCount, namesakes }: Outlook): boolean {
  return obstacleCount + questionCount + namesakes.length === 0;
}

/** What must be settled before results are published, and who must be named. */
@Component({
  selector: 'app-outlook-notices',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, MergeDialog, Notice, OutcomePipe, RouterLink],
  host: { style: 'display: contents' },
  template: `
    @let outlook = of();
    @if (outlook.obstacleCount > 0) {
      <app-notice tone="bad" [heading]="(outlook.obstacleCount | counted: 'course is' : 'courses are') + ' not ready'">
        @for (course of blocked(); track course.courseId) {
          <p>
            <a [routerLink]="['/courses', course.courseId, 'gradebook']">{{ course.courseCode }}</a>:
            {{ course.obstacles.join(' ') }}
          </p>
        }
      </app-notice>
    }
    @if (asked().length > 0) {
      <app-notice tone="warn" heading="A further part, or a resit?">
        @for (course of asked(); track course.courseId) {
          <p>{{ course.courseCode }}: {{ course.question }}</p>
        }
        <p>
          A further part joins the earlier papers for everyone. A resit takes their place, for its own candidates alone.
          Each course's menu below answers for that course.
        </p>
        <span noticeAction class="cluster">
          <button type="button" class="button" (click)="sayAll('part')">A further part</button>
          <button type="button" class="button" (click)="sayAll('resit')">A resit</button>
        </span>
      </app-notice>
    }
    @for (pair of outlook.namesakes.slice(0, 5); track $index) {
      <app-notice tone="warn" [heading]="'Are ' + pair.one.code + ' and ' + pair.other.code + ' the same subject?'">
        Both are called {{ pair.title }}, and a student would hold results in both. One subject counts once.
        <span noticeAction class="cluster">
          <button type="button" class="button" (click)="merge.open(pair.other, pair.one.id)">The same</button>
          <button type="button" class="button" (click)="sayDistinct(pair)">Different</button>
        </span>
      </app-notice>
    }
    @if (outlook.noGradeCount > 0) {
      <app-notice tone="warn" [heading]="(outlook.noGradeCount | counted: 'result') + ' will have no grade'">
        @for (each of outlook.firstCases; track $index) {
          <p>{{ each.studentName }}, {{ each.courseCode }}: {{ each | outcome }}</p>
        }
        <a noticeAction class="button" routerLink="." replaceUrl [queryParams]="{ tab: 'cases', only: 'no-grade' }"
          >See why</a
        >
      </app-notice>
    }
    @if (outlook.zeroCount > 0) {
      <app-notice tone="warn">
        {{
          outlook.zeroCount | counted: 'piece of work or interim paper was' : 'pieces of work or interim papers were'
        }}
        missed, and will count as 0.
        <a noticeAction class="button" routerLink="." replaceUrl [queryParams]="{ tab: 'cases', only: 'zeros' }"
          >See whose</a
        >
      </app-notice>
    }
    @if (outlook.unsignedCount > 0) {
      <app-notice
        >{{ outlook.unsignedCount | counted: 'gradebook is' : 'gradebooks are' }} not signed off. You may still
        publish.</app-notice
      >
    }
    <app-merge-dialog #merge />
  `,
})
export class OutlookNotices {
  readonly of = input.required<Outlook>();
  readonly examId = input('');

  private readonly writer = inject(Writer);
  protected readonly blocked = computed(() =>
    this.of()
      .items.filter(({ obstacles }) => obstacles.length > 0)
      .slice(0, 5),
  );
  protected readonly asked = computed(() => this.of().items.filter(({ question }) => question));

  protected sayAll(role: 'part' | 'resit'): Promise<unknown> {
    const courseIds = this.asked().map(({ courseId }) => courseId);
    const title =
      role === 'part'
        ? `Make it a further part in ${counted(courseIds.length, 'course')}?`
        : `Make it a resit in ${counted(courseIds.length, 'course')}?`;
    return this.writer.write(
      outlookApi.sayRole,
      { id: this.examId(), courseIds, role },
      { confirm: { title, action: 'Yes' }, done: 'Saved' },
    );
  }

  protected sayDistinct({ one, other }: Namesakes): Promise<unknown> {
    return this.writer.write(
      outlookApi.sayDistinct,
      { id: one.id, otherId: other.id },
      { done: 'They stay two subjects' },
    );
  }
}

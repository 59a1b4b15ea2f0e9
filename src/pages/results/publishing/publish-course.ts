import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { counted } from '#models/base/plural';
import { outlookApi } from '#models/results/course-results.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { CourseOutlooks, NamedCases } from './outlook-lists';
import { isClear, OutlookNotices } from './outlook-notices';

/** For a course that has no final. */
@Component({
  selector: 'app-publish-course',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CourseOutlooks, NamedCases, OutlookNotices, Page, State, Tabs],
  template: `
    <app-page
      heading="Publish results"
      [back]="'/courses/' + id() + '/gradebook'"
      [subheading]="outlook.data()?.items?.[0]?.courseTitle"
      [actions]="actions()"
    >
      <app-state [of]="outlook" />
      @if (outlook.data(); as outlook) {
        <app-outlook-notices [of]="outlook" />
        <app-tabs #sections [tabs]="tabs">
          @if (sections.current() === 'cases') {
            <app-named-cases [route]="api.courseCases" [id]="id()" />
          } @else {
            <app-course-outlooks [route]="api.ofCourse" [id]="id()" />
          }
        </app-tabs>
      }
    </app-page>
  `,
})
export class PublishCoursePage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly navigation = inject(NavController);
  protected readonly api = outlookApi;
  protected readonly outlook = query(outlookApi.ofCourse, () => ({ id: this.id() }));
  protected readonly tabs: Tab[] = [
    { id: 'courses', label: 'Weights' },
    { id: 'cases', label: 'No grade, and zeros' },
  ];
  protected readonly actions = computed<Action[]>(() => {
    const outlook = this.outlook.data();
    return [
      {
        label: 'Publish',
        primary: true,
        disabled: !outlook?.resultCount || !isClear(outlook),
        run: () => this.publish(outlook?.resultCount ?? 0),
      },
    ];
  });

  private async publish(count: number): Promise<void> {
    const message = 'Each student is notified at once. A result can then change only by a revision.';
    const confirm = { title: `Publish ${counted(count, 'result')}?`, message, action: 'Publish' };
    if (await this.writer.write(outlookApi.publishCourse, { id: this.id() }, { confirm, done: 'Results published' }))
      await this.navigation.navigateBack(`/courses/${this.id()}/gradebook`);
  }
}

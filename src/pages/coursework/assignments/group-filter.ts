import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { coursesApi } from '#models/courses/courses.api';
import type { Assignment } from '#models/coursework/assignment';
import { query } from '../../../data/query';
import { GroupSelect } from '../../shared/courses/group-select';

/** Narrows the class list of work that is set for the whole course. */
@Component({
  selector: 'app-group-filter',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [GroupSelect],
  template: `<app-group-select [groups]="assignment().groupId ? [] : course.data()?.groups" />`,
  styles: ':host { display: contents; }',
})
export class GroupFilter {
  readonly assignment = input.required<Assignment>();

  protected readonly course = query(coursesApi.read, () => ({ id: this.assignment().courseId }));
}

import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { coursesApi } from '#models/courses/courses.api';
import type { Assignment } from '#models/coursework/assignment';
import { query } from '../../../data/query';
import { Field } from '../../shared/forms/field';
import { namedOptions } from '../../shared/forms/field-types';
import { urlParam } from '../../shared/lists/url-params';

/** Narrows a class list to one group, by `?group=`. */
@Component({
  selector: 'app-group-filter',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  template: `
    @if (groups().length > 0) {
      <app-field
        class="narrow"
        label="Group"
        type="select"
        hideLabel
        placeholder="Any group"
        [options]="groups()"
        [value]="group() ?? null"
        (valueChange)="group.set($event)"
      />
    }
  `,
  styles: ':host { display: contents; }',
})
export class GroupFilter {
  readonly assignment = input.required<Assignment>();

  private readonly course = query(coursesApi.read, () => ({ id: this.assignment().courseId }));
  protected readonly group = urlParam('group');
  protected readonly groups = computed(() =>
    this.assignment().groupId ? [] : namedOptions(this.course.data()?.groups),
  );
}

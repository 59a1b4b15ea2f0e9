import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { CourseGroup } from '#models/courses/groups';
import { Field } from '../forms/field';
import { namedOptions } from '../forms/field-types';
import { urlParam } from '../lists/url-params';

/** Chooses one of a course's groups, as `?group=`. A course without groups shows nothing. */
@Component({
  selector: 'app-group-select',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  template: `
    @if (options().length > 0) {
      <app-field
        class="narrow"
        label="Group"
        type="select"
        hideLabel
        placeholder="Any group"
        [options]="options()"
        [value]="group() ?? null"
        (valueChange)="group.set($event)"
      />
    }
  `,
  styles: ':host { display: contents; }',
})
export class GroupSelect {
  readonly groups = input<CourseGroup[] | null>();

  protected readonly group = urlParam('group');
  protected readonly options = computed(() => namedOptions(this.groups() ?? []));
}

import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { CourseDetail } from '#models/courses/courses.api';
import { Field } from '../../shared/forms/field';

/** Where a material goes, and when it appears. */
@Component({
  selector: 'app-placing-fields',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  host: { class: 'columns fields' },
  template: `
    @if (units().length > 0) {
      <app-field name="unitId" label="Unit" type="select" optional [options]="units()" />
    }
    <app-field name="appearsAt" label="Appears" type="instant" optional hint="Hidden from students until then." />
  `,
})
export class PlacingFields {
  readonly course = input.required<CourseDetail>();

  protected readonly units = computed(() => this.course().units.map(({ id, title }) => ({ value: id, label: title })));
}

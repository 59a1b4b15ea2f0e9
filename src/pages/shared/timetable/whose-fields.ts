import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { coursesApi } from '#models/courses/courses.api';
import { query } from '../../../data/query';
import { Field } from '../forms/field';
import { namedOptions } from '../forms/field-types';
import { FormHost } from '../forms/form-binding';

/** A class's `groupId` and `teacherId`, where its course has any to choose from. */
@Component({
  selector: 'app-whose-fields',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  host: { class: 'columns fields', '[hidden]': 'groups().length === 0 && teachers().length < 2' },
  template: `
    @if (groups().length > 0) {
      <app-field
        #group
        name="groupId"
        label="For"
        type="select"
        placeholder="The whole course"
        [options]="groups()"
        (change)="bringTeacher(group.value())"
      />
    }
    @if (teachers().length > 1) {
      <app-field
        name="teacherId"
        label="Teacher"
        type="select"
        placeholder="Any of its lecturers"
        [options]="teachers()"
      />
    }
  `,
})
export class WhoseFields {
  readonly courseId = input.required<string>();

  private readonly host = inject(FormHost);
  private readonly course = query(coursesApi.read, () =>
    this.host.form().isOpen() && this.courseId() ? { id: this.courseId() } : undefined,
  );
  protected readonly groups = computed(() => namedOptions(this.course.data()?.groups));
  protected readonly teachers = computed(() => namedOptions(this.course.data()?.faculty));

  protected bringTeacher(groupId: unknown): void {
    this.host.form().enter('teacherId', this.course.data()?.groups.find(({ id }) => id === groupId)?.teacherId ?? null);
  }
}

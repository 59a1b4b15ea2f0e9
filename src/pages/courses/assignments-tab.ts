import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { CourseDetail } from '#models/courses/courses.api';
import { AssignmentForm } from '../shared/coursework/assignment-form';
import { AssignmentList } from '../shared/coursework/assignment-list';

@Component({
  selector: 'app-assignments-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AssignmentForm, AssignmentList],
  template: `
    <app-assignment-list [courseId]="course().id" (create)="editor.open()" />
    <app-assignment-form #editor [courseId]="course().id" />
  `,
})
export class AssignmentsTab {
  readonly course = input.required<CourseDetail>();
}

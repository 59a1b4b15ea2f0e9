import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { AssignmentForm } from '../../shared/coursework/assignment-form';
import { AssignmentList } from '../../shared/coursework/assignment-list';
import { Page } from '../../shared/layout/page';

@Component({
  selector: 'app-assignments',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AssignmentForm, AssignmentList, Page],
  template: `
    <app-page heading="Assignments" [actions]="actions">
      <app-assignment-list (create)="editor()?.open()" />
      @if (isStaff) {
        <app-assignment-form />
      }
    </app-page>
  `,
})
export class AssignmentsPage {
  protected readonly editor = viewChild(AssignmentForm);
  protected readonly isStaff = inject(Session).role() !== 'student';
  protected readonly actions: Action[] = this.isStaff
    ? [{ label: 'Set an assignment', icon: add, primary: true, run: () => this.editor()?.open() }]
    : [];
}

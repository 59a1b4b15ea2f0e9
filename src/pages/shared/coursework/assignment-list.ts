import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { RouterLink } from '@angular/router';
import { screenOf, type AssignmentSummary } from '#models/coursework/assignment';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import { Outbox } from '../../../data/outbox';
import { Session } from '../../../services/accounts/session';
import { optionsOf } from '../forms/field-types';
import { FORMAT_PIPES } from '../layout/format-pipes';
import { LIST, type Filter } from '../lists/list';
import { Stamp } from '../feedback/stamp';
import { WorkStamps } from './work-stamps';
import { injectAsEdited } from './as-edited';

const STUDENT_STATUSES = { due: 'To do', submitted: 'Awaiting marks', graded: 'Graded' };
const STAFF_STATUSES = { due: 'Not yet due', submitted: 'To grade', graded: 'Finished' };

/** The signed-in person's assignments, in all of their courses or in one. */
@Component({
  selector: 'app-assignment-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST, RouterLink, Stamp, WorkStamps],
  templateUrl: './assignment-list.html',
})
export class AssignmentList {
  readonly courseId = input<string>();
  readonly create = output();

  private readonly outbox = inject(Outbox);
  private readonly created = this.outbox.pending(assignmentsApi.create);
  private readonly submitted = this.outbox.pending(submissionsApi.submit);

  protected readonly asEdited = injectAsEdited();
  protected readonly api = assignmentsApi;
  protected readonly isStudent = inject(Session).role() === 'student';
  protected readonly link = (assignment: AssignmentSummary): string => screenOf(assignment);
  protected readonly filters: Filter[] = [
    { name: 'status', label: 'Status', options: optionsOf(this.isStudent ? STUDENT_STATUSES : STAFF_STATUSES) },
  ];
  protected readonly unsentAssignments = computed(() =>
    this.created().filter(({ state, input }) => state === 'queued' && input.id === (this.courseId() ?? input.id)),
  );

  protected isUnsent(id: string): boolean {
    return this.submitted().some(({ state, input }) => state === 'queued' && input.id === id);
  }
}

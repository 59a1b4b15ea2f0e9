import { ChangeDetectionStrategy, Component, computed, input, viewChild } from '@angular/core';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { sum } from '#models/base/sum';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { AssignmentForm } from '../../shared/coursework/assignment-form';
import { injectDownload } from '../../shared/files/download-button';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { Notice } from '../../shared/feedback/notice';
import { urlParam } from '../../shared/lists/url-params';
import { ThreadList } from '../../shared/coursework/thread-list';
import { Brief, hasBrief } from './brief';
import { injectAssignmentActions } from './assignment-actions';
import { GroupFilter } from './group-filter';
import { ClassList } from './class-list';
import { classWork, needsGrading } from './class-work';
import { injectAsEdited } from '../../shared/coursework/as-edited';

/** An assignment as staff see it: how the class stands. */
@Component({
  selector: 'app-class-assignment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AssignmentForm, ClassList, Figure, FORMAT_PIPES, Brief, GroupFilter, Notice, Page, State, ThreadList],
  template: `
    @let it = asEdited(assignment.data());
    <app-page
      back="/assignments"
      [heading]="it?.title ?? 'Assignment'"
      [subheading]="it && it.courseCode + ' ' + it.courseTitle + (it.groupName ? ' · ' + it.groupName : '')"
      [actions]="actions()"
    >
      <app-state [of]="assignment" />
      @if (it) {
        <div class="sheet figures">
          <app-figure label="Due" [value]="it.dueAt | day: 'short'"
            >{{ it.dueAt | time }} · {{ it.dueAt | relative }}</app-figure
          >
          @if (work.query.data()) {
            <app-figure label="Submitted" [value]="tally().submitted | decimal"
              >of {{ work.rows().length | counted: 'student' }}</app-figure
            >
            <app-figure label="To grade" [value]="tally().toGrade | decimal" />
            <app-figure label="Average" [value]="tally().average | decimal: 1"
              >out of {{ it.maxMarks | decimal }}</app-figure
            >
          }
        </div>
        @if (it.gradesHeld) {
          <app-notice heading="Grades are held">
            Students see nothing of them until you release them.
            <button noticeAction type="button" class="button" (click)="common.release(it, everyone())">
              Release grades
            </button>
          </app-notice>
        }
        @if (hasBrief(it)) {
          <details class="sheet">
            <summary>Brief</summary>
            <app-brief [assignment]="it" />
          </details>
        }
        <app-group-filter [assignment]="it" />
        <app-state [of]="work.query" />
        @if (work.query.data()) {
          <app-class-list [assignment]="it" [rows]="work.rows()" />
        }
        <section class="stack snug">
          <h2>Questions</h2>
          <app-thread-list [courseId]="it.courseId" [assignmentId]="it.id" />
        </section>
      }
      <app-assignment-form />
    </app-page>
  `,
  styles: `
    details.sheet {
      padding-block: 0;
    }
    details[open] {
      padding-block-end: 16px;
    }
  `,
})
export class ClassAssignmentPage {
  readonly id = input.required<string>();

  protected readonly common = injectAssignmentActions();
  private readonly download = injectDownload();
  private readonly editor = viewChild.required(AssignmentForm);
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly asEdited = injectAsEdited();
  protected readonly work = classWork(this.id);

  protected readonly hasBrief = hasBrief;
  protected readonly group = urlParam('group');
  /** Of the whole class, whichever group is shown. */
  protected readonly everyone = computed(() => this.work.query.data()?.items ?? []);
  private readonly givenMarks = computed(() => this.everyone().flatMap(({ submission }) => submission?.marks ?? []));

  protected readonly tally = computed(() => {
    const rows = this.work.rows();
    const marks = rows.flatMap(({ submission }) => submission?.marks ?? []);
    const toGrade = rows.filter(needsGrading).length;
    const average = marks.length > 0 ? sum(marks) / marks.length : null;
    return { submitted: marks.length + toGrade, toGrade, average };
  });

  protected readonly actions = computed<Action[]>(() => {
    const assignment = this.assignment.data();
    if (!assignment) return [];
    const { id } = assignment;
    const next = this.work.rows().find(needsGrading);
    return [
      {
        label: 'Start grading',
        primary: true,
        hidden: !next,
        link: `/assignments/${id}/grade`,
        queryParams: { student: next?.studentId, group: this.group() },
      },
      { label: 'Edit', run: () => this.editor().edit(assignment, this.givenMarks()) },
      { label: 'Export marks', run: () => this.download(assignmentsApi.exportMarks, { id }) },
      {
        label: 'Download all work',
        hidden: this.tally().submitted === 0,
        run: () => this.download(assignmentsApi.exportWork, { id, groupId: this.group() }),
      },
      {
        label: 'Delete',
        danger: true,
        hidden: this.everyone().some(({ submission }) => submission),
        run: () => this.common.remove(assignment),
      },
    ];
  });
}

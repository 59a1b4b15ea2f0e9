import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import type { Assignment } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { coursesApi } from '#models/courses/courses.api';
import { counted } from '#models/base/plural';
import { sum } from '#models/base/sum';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { AssignmentForm } from '../../shared/coursework/assignment-form';
import { injectDownload } from '../../shared/files/download-button';
import { Writer } from '../../shared/feedback/writer';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { Notice } from '../../shared/feedback/notice';
import { Field } from '../../shared/forms/field';
import { namedOptions } from '../../shared/forms/field-types';
import { urlParam } from '../../shared/lists/url-params';
import { ThreadList } from '../../shared/coursework/thread-list';
import { Brief, hasBrief } from './brief';
import { ClassList } from './class-list';
import { classWork, needsGrading } from './class-work';
import { injectAsEdited } from '../../shared/coursework/as-edited';

/** An assignment as staff see it: how the class stands. */
@Component({
  selector: 'app-class-assignment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AssignmentForm, ClassList, Figure, FORMAT_PIPES, Brief, Field, Notice, Page, State, ThreadList],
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
            <button noticeAction type="button" class="button" (click)="release(it)">Release grades</button>
          </app-notice>
        }
        @if (hasBrief(it)) {
          <details class="sheet">
            <summary>Brief</summary>
            <app-brief [assignment]="it" />
          </details>
        }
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

  private readonly writer = inject(Writer);
  private readonly navigation = inject(NavController);
  private readonly download = injectDownload();
  private readonly editor = viewChild.required(AssignmentForm);
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly asEdited = injectAsEdited();
  protected readonly work = classWork(this.id);

  protected readonly hasBrief = hasBrief;
  protected readonly group = urlParam('group');
  private readonly course = query(coursesApi.read, () => {
    const id = this.assignment.data()?.courseId;
    return id ? { id } : undefined;
  });
  protected readonly groups = computed(() =>
    this.assignment.data()?.groupId ? [] : namedOptions(this.course.data()?.groups),
  );
  /** Of the whole class, whichever group is shown. */
  private readonly everyone = computed(() => this.work.query.data()?.items ?? []);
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
        run: () => this.remove(assignment),
      },
    ];
  });

  protected release({ id, title }: Assignment): Promise<unknown> {
    const waiting = this.everyone().filter(needsGrading).length;
    const confirm = {
      title: `Release ${counted(this.givenMarks().length, 'grade')}?`,
      message:
        waiting > 0
          ? `Still to grade: ${waiting}. Each of those will be seen as soon as you save it.`
          : 'Each student is told.',
      action: 'Release',
    };
    return this.writer.write(
      assignmentsApi.update,
      { id, gradesHeld: false },
      { confirm, queue: { label: `Release the grades of ${title}` }, done: 'Grades released' },
    );
  }

  private async remove({ id, title }: Assignment): Promise<void> {
    const confirm = {
      title: `Delete ${title}?`,
      message: 'Nobody has submitted work for it.',
      action: 'Delete',
      danger: true,
    };
    const options = { confirm, queue: { label: `Delete ${title}` }, done: 'Assignment deleted' };
    if (await this.writer.write(assignmentsApi.remove, { id }, options))
      await this.navigation.navigateBack('/assignments');
  }
}

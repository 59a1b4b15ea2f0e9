import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import type { Assignment } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { sum } from '#models/base/sum';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { AssignmentForm } from '../../shared/coursework/assignment-form';
import { injectDownload } from '../../shared/files/download-button';
import { Writer } from '../../shared/feedback/writer';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { ClassList } from './class-list';
import { classWork, needsGrading } from './class-work';

/** An assignment as staff see it: how the class stands. */
@Component({
  selector: 'app-class-assignment',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AssignmentForm, ClassList, Figure, FORMAT_PIPES, LinkedText, Page, State],
  template: `
    @let it = assignment.data();
    <app-page
      back="/assignments"
      [heading]="it?.title ?? 'Assignment'"
      [subheading]="it && it.courseCode + ' ' + it.courseTitle"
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
        @if (it.brief) {
          <details class="sheet">
            <summary>Brief</summary>
            <app-linked-text [text]="it.brief" />
          </details>
        }
        <app-state [of]="work.query" />
        @if (work.query.data()) {
          <app-class-list [assignment]="it" [rows]="work.rows()" />
        }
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
  protected readonly work = classWork(this.id);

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
        queryParams: { student: next?.studentId },
      },
      { label: 'Edit', run: () => this.editor().form.edit(assignment) },
      { label: 'Export marks', run: () => this.download(assignmentsApi.exportMarks, { id }) },
      { label: 'Delete', danger: true, hidden: this.tally().submitted > 0, run: () => this.remove(assignment) },
    ];
  });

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

import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { courseResultsApi } from '#models/results/course-results.api';
import { fieldsOf, MARK_CODES } from '#models/results/mark';
import { idOfPiece, type Entry, type Piece } from '#models/results/rule/scheme';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import { Empty } from '../shared/feedback/empty';
import { Feedback } from '../shared/feedback/feedback';
import { State } from '../shared/feedback/state';
import { Writer } from '../shared/feedback/writer';
import type { Action } from '../shared/layout/action';
import { Page } from '../shared/layout/page';
import { AttemptRow } from './attempt-row';
import { CourseRevision } from './revising/course-revision';
import { RevisionDialog } from './revision-dialog';
import { WorkingView } from './working-view';

/** One student's attempts at one course, each with its working. */
@Component({
  selector: 'app-course-result',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AttemptRow, CourseRevision, Empty, Page, RevisionDialog, State, WorkingView],
  template: `
    <app-page
      narrow
      [back]="back()"
      [heading]="first()?.courseTitle ?? 'Course result'"
      [subheading]="studentName()"
      [actions]="actions()"
    >
      <app-state [of]="attempts" />
      @if (attempts.data(); as all) {
        @for (attempt of all.items; track attempt.sheetId) {
          <section class="sheet flush">
            <h2 class="sheet-head">{{ attempt.examName ?? 'Result' }}, {{ attempt.termName }}</h2>
            <div class="row"><app-attempt-row [of]="attempt" /></div>
            <app-working
              [scheme]="attempt.scheme"
              [entries]="attempt.entries"
              [actions]="isOffice ? markActions : undefined"
            />
          </section>
        } @empty {
          <app-empty
            class="sheet"
            heading="No result yet"
            text="It appears here, with its working, once it is published."
          />
        }
      }
      @if (isOffice) {
        <app-revision-dialog />
        <app-course-revision />
      }
    </app-page>
  `,
})
export class CourseResultPage {
  readonly id = input.required<string>();
  readonly studentId = input<string>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly markDialog = viewChild(RevisionDialog);
  private readonly revision = viewChild(CourseRevision);
  protected readonly isOffice = inject(Session).can(['exams']);
  protected readonly attempts = query(courseResultsApi.working, () => ({ id: this.id(), studentId: this.studentId() }));
  protected readonly studentName = computed(() => this.attempts.data()?.studentName ?? undefined);
  protected readonly back = computed(() => {
    if (!this.studentId()) return '/results';
    return this.isOffice ? `/records/${this.studentId()}` : `/courses/${this.id()}/gradebook`;
  });
  protected readonly first = computed(
    () => this.attempts.data()?.items.findLast(({ resit }) => !resit) ?? this.attempts.data()?.items[0],
  );

  protected readonly actions = computed<Action[]>(() => {
    const [first, id, studentId] = [this.first(), this.id(), this.studentId()];
    if (!first || !this.isOffice) return [];
    const { courseCode } = first;
    return [
      { label: 'Work out again', run: () => this.revision()?.open({ id, courseCode, studentId }) },
      { label: 'Make it F', hidden: first.outcome !== 'incomplete', run: () => this.setFailed(true) },
      { label: 'Make it incomplete again', hidden: first.reason !== 'made-f', run: () => this.setFailed(false) },
      { label: 'Revise the whole course', minor: true, run: () => this.revision()?.open({ id, courseCode }) },
    ];
  });

  protected readonly markActions = (piece: Piece, entry: Entry): Action[] | undefined => {
    if (piece.source === 'coursework') return undefined;
    const mark = typeof entry === 'number' ? entry : (MARK_CODES.find((code) => code === entry) ?? null);
    // 1.0.0's absence beside another paper is carried over as a zero.
    const was = entry === 'missing' && this.first()?.carriedOver ? 'AB' : mark;
    const { courseCode = '', courseTitle = '' } = this.first() ?? {};
    const paper = {
      paperId: idOfPiece(piece),
      examName: piece.title,
      name: '',
      maxMarks: piece.maxMarks,
      courseCode,
      courseTitle,
    };
    const student = { studentId: this.studentId() ?? '', studentName: this.studentName() };
    return [
      {
        label: was === null ? 'Add a mark' : 'Revise the mark',
        run: () => this.markDialog()?.open({ ...paper, ...student, ...fieldsOf(was) }),
      },
    ];
  };

  private async setFailed(failed: boolean): Promise<unknown> {
    const reason = await this.feedback.askReason({
      title: failed ? 'Change this result from Incomplete to F?' : 'Change this result from F to Incomplete?',
      message: failed
        ? 'It then counts as 0 in the GPA, with its credits. The student sees your reason.'
        : 'It then leaves the GPA. The student sees your reason.',
      action: 'Record revision',
    });
    const input = { id: this.id(), studentId: this.studentId() ?? '', failed };
    return (
      reason && this.writer.write(courseResultsApi.failIncomplete, { ...input, reason }, { done: 'Revision recorded' })
    );
  }
}

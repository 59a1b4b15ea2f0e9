import { ChangeDetectionStrategy, Component, computed, signal } from '@angular/core';
import { paperLabel } from '#models/exams/exam';
import { markOf, readMark, type MarkFields, type TypedMark } from '#models/results/mark';
import type { PaperHeading } from '#models/results/result';
import { revisionsApi } from '#models/results/results.api';
import { courseResultsApi } from '#models/results/course-results.api';
import { query } from '../../data/query';
import { ChangeList } from './revising/change-list';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';
import { MarkPipe, PaperLabelPipe } from './result-pipes';

/** `reason` is the student's, when they have asked for re-evaluation. */
type Revisable = Pick<PaperHeading, 'paperId' | 'examName' | 'courseCode' | 'courseTitle' | 'name' | 'maxMarks'> &
  MarkFields & { studentId: string; studentName?: string; reason?: string };

/** Its content is a further button at the foot. */
@Component({
  selector: 'app-revision-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ChangeList, Field, FormDialog, MarkPipe, PaperLabelPipe],
  template: `
    <app-form-dialog heading="Revise a mark" action="Record revision" [form]="form">
      @if (subject(); as result) {
        <dl class="facts">
          <dt>Student</dt>
          <dd>{{ result.studentName }}</dd>
          <dt>Paper</dt>
          <dd>{{ result | paperLabel }}, {{ result.examName }}</dd>
          <dt>Mark now</dt>
          <dd>{{ result | mark }}</dd>
          @if (result.reason) {
            <dt>Request</dt>
            <dd class="prose">{{ result.reason }}</dd>
          }
        </dl>
      }
      <app-field name="marks" label="New mark" [hint]="hint()" />
      @if (hasNewMark() && preview.data(); as preview) {
        <app-change-list [of]="preview" />
      }
      <app-field
        name="reason"
        type="multiline"
        label="Reason"
        hint="The student is notified, and sees this."
        [rows]="3"
      />
      <ng-container formActions><ng-content /></ng-container>
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class RevisionDialog {
  protected readonly subject = signal<Revisable | undefined>(undefined);
  protected readonly hint = computed(
    () => `From 0 to ${this.subject()?.maxMarks}, AB for absent, WH for withheld or EX for excused.`,
  );

  protected readonly form = routeForm(revisionsApi.revise, {
    fields: { marks: '', reason: '' },
    input: ({ marks, reason }) => {
      const typed = this.read(marks);
      return { reason, marks: typed.problem === undefined ? typed.mark : null };
    },
    check: ({ marks }) => {
      const { problem } = this.read(marks);
      return problem ? { marks: problem } : undefined;
    },
    queue: () => {
      const result = this.subject();
      return { label: `Revision for ${result?.studentName}, ${result && paperLabel(result)}` };
    },
    about: [this.subject],
    done: 'Revision recorded',
  });

  readonly typedReason = computed(() => this.form.value().reason.trim());
  readonly hasNewMark = computed(() => {
    const [result, { marks }] = [this.subject(), this.form.value()];
    const typed = this.read(marks);
    return !!result && marks.trim() !== '' && (typed.problem !== undefined || typed.mark !== markOf(result));
  });

  private readonly typedMark = computed(() => {
    const typed = this.read(this.form.value().marks);
    return typed.problem === undefined ? typed.mark : null;
  });
  protected readonly preview = query(courseResultsApi.previewMark, () => {
    const [result, mark] = [this.subject(), this.typedMark()];
    return result && mark !== null
      ? { id: result.paperId, studentId: result.studentId, mark: String(mark) }
      : undefined;
  });

  open(result: Revisable): void {
    this.subject.set(result);
    this.form.open({}, { id: result.paperId, studentId: result.studentId, was: markOf(result) });
  }

  close(): void {
    this.form.discard();
    this.form.isOpen.set(false);
  }

  private read(text: string): TypedMark {
    return readMark(text, this.subject()?.maxMarks ?? 0);
  }
}

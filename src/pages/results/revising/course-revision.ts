import { ChangeDetectionStrategy, Component, computed, signal } from '@angular/core';
import { counted } from '#models/base/plural';
import { credits as creditsRule } from '#models/courses/course';
import { papersApi } from '#models/exams/exams.api';
import { courseResultsApi } from '#models/results/course-results.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { ChangeList } from './change-list';

interface Revised {
  id: string;
  courseCode: string;
  studentId?: string;
}

/** Revises a course's published results, or one student's, after showing what would change. */
@Component({
  selector: 'app-course-revision',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ChangeList, Field, FormDialog, State],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog [heading]="'Revise ' + subject()?.courseCode" action="Record revision" [form]="form">
      @if (subject()?.studentId) {
        <p>This student's result is worked out again from today's plan, coursework and marks.</p>
      } @else {
        <app-field
          name="recalculate"
          type="checkbox"
          label="Work the results out again from today's plan, coursework and marks"
        />
        <app-field
          name="credits"
          type="number"
          label="New credits"
          optional
          hint="The results also take the subject's present code and title."
        />
        @for (paper of laterFinals(); track paper.id) {
          <label class="check">
            <input
              #box
              type="checkbox"
              [checked]="form.value().resitPaperIds.includes(paper.id)"
              (change)="tick(paper.id, box.checked)"
            />
            {{ paper.title }} was a resit, and not a further part
          </label>
        }
      }
      <app-state [of]="preview" />
      @if (preview.data(); as preview) {
        <app-change-list [of]="preview" />
      }
      <app-field
        name="reason"
        type="multiline"
        label="Reason"
        hint="Each student whose result changes is notified, and sees this."
        [rows]="2"
      />
    </app-form-dialog>
  `,
})
export class CourseRevision {
  protected readonly subject = signal<Revised | undefined>(undefined);

  protected readonly form = routeForm(courseResultsApi.reviseCourse, {
    fields: { recalculate: true, credits: null as number | null, resitPaperIds: [] as string[], reason: '' },
    input: (value): object => ({ ...value, seen: this.preview.data()?.seen }),
    done: ({ revised }) => `${counted(revised, 'result')} revised`,
  });

  private readonly asked = computed(
    () => {
      const [subject, { recalculate, credits, resitPaperIds }] = [this.subject(), this.form.value()];
      if (!subject || !this.form.isOpen()) return undefined;
      return {
        id: subject.id,
        studentId: subject.studentId,
        recalculate,
        credits: creditsRule.safeParse(credits).data,
        resitPaperIds,
      };
    },
    { equal: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  );
  protected readonly preview = query(courseResultsApi.previewCourse, this.asked);
  private readonly papers = query(papersApi.ofCourse, () => {
    const subject = this.subject();
    return subject && { id: subject.id };
  });
  protected readonly laterFinals = computed(() =>
    (this.papers.data()?.items ?? []).filter(({ kind }) => kind === 'final').slice(1),
  );

  open(subject: Revised): void {
    this.subject.set(subject);
    this.form.open({}, { id: subject.id, studentId: subject.studentId });
  }

  protected tick(id: string, isResit: boolean): void {
    const others = this.form.value().resitPaperIds.filter((each) => each !== id);
    this.form.enter('resitPaperIds', isResit ? [...others, id] : others);
  }
}

import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { counted } from '#models/base/plural';
import type { Exam } from '#models/exams/exam';
import { courseResultsApi } from '#models/results/course-results.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { ChangeList } from './change-list';

/** Turns a published final into an interim exam, or the other way. */
@Component({
  selector: 'app-kind-revision',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ChangeList, Field, FormDialog, State],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog
      [heading]="exam().kind === 'final' ? 'Make this an interim exam' : 'Make this a final'"
      action="Record revision"
      [form]="form"
    >
      <p>An interim exam's marks stay as they are, and give credit only as part of a course's result.</p>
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
export class KindRevision {
  readonly exam = input.required<Exam>();

  private readonly asked = computed(() => ({
    id: this.exam().id,
    kind: this.exam().kind === 'final' ? ('interim' as const) : ('final' as const),
  }));
  readonly form = routeForm(courseResultsApi.reviseKind, {
    fields: { reason: '' },
    input: (value): object => ({ ...value, ...this.asked(), seen: this.preview.data()?.seen }),
    done: ({ revised }) => `${counted(revised, 'result')} revised`,
  });
  protected readonly preview = query(courseResultsApi.previewKind, () =>
    this.form.isOpen() ? this.asked() : undefined,
  );
}

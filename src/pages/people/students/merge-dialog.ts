import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { studentRemovalApi } from '#models/people/student-removal.api';
import { query } from '../../../data/query';
import { Notice } from '../../shared/feedback/notice';
import { State } from '../../shared/feedback/state';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

@Component({
  selector: 'app-merge-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, FORMAT_PIPES, Notice, Picker, State],
  template: `
    <app-form-dialog heading="Merge a second entry" action="Merge" danger [form]="form">
      <app-picker name="otherId" label="The same student, entered again" [source]="students" />
      @if (form.value().otherId) {
        <app-state [of]="preview" />
        @if (!preview.loading() && preview.data(); as preview) {
          @for (obstacle of preview.obstacles; track $index) {
            <app-notice tone="bad">{{ obstacle }}</app-notice>
          }
          <dl class="sheet facts">
            <dt>Stays</dt>
            <dd class="strong">
              {{ preview.kept.name }} · {{ preview.kept.email }} · {{ preview.kept.studentNo ?? 'no number' }}
            </dd>
            <dt>Is deleted, with its sign-in</dt>
            <dd>{{ preview.other.name }} · {{ preview.other.email }} · {{ preview.other.studentNo ?? 'no number' }}</dd>
            @for (part of preview.moving; track part.what) {
              <dt>{{ part.what }}</dt>
              <dd>{{ part.count | decimal }} to move</dd>
            }
          </dl>
          @for (note of preview.notes; track $index) {
            <p>{{ note }}</p>
          }
          <p class="strong">A merge cannot be undone.</p>
        }
      }
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class MergeDialog {
  readonly studentId = input.required<string>();

  /** The second entry has often been deactivated. */
  protected readonly students = { ...STUDENTS, where: { role: 'student' } };
  readonly form = routeForm(studentRemovalApi.merge, {
    fields: { otherId: null as string | null },
    input: ({ otherId }) => ({ id: this.studentId(), otherId }),
    check: ({ otherId }): Record<string, string> =>
      otherId && this.preview.loading() ? { otherId: 'Wait for the preview.' } : {},
    done: 'The two entries are now one',
  });
  protected readonly preview = query(studentRemovalApi.previewMerge, () => {
    const { otherId } = this.form.value();
    return otherId && this.form.isOpen() && !this.form.busy() ? { id: this.studentId(), otherId } : undefined;
  });
}

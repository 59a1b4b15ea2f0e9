import { ChangeDetectionStrategy, Component, computed, signal } from '@angular/core';
import { subjectMergeApi } from '#models/courses/subjects.api';
import { describeGpa } from '#models/results/grades';
import { query } from '../../../data/query';
import { State } from '../feedback/state';
import { FormDialog } from '../forms/form-dialog';
import { Picker } from '../forms/picker';
import { SUBJECTS } from '../forms/picker-sources';
import { routeForm } from '../forms/route-form';
import { CountedPipe } from '../layout/format-pipes';

/** Merges one subject into another, after showing whose GPA would change. */
@Component({
  selector: 'app-merge-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, FormDialog, Picker, State],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog [heading]="'Merge ' + subject()?.code" action="Merge" [form]="form">
      <app-picker name="intoId" label="Into" [source]="subjects" />
      @if (intoId()) {
        <app-state [of]="preview" />
        @if (preview.data(); as preview) {
          <p role="status">
            {{ preview.courseCount | counted: 'course' }} and {{ preview.resultCount | counted: 'result' }} will move.
            {{ preview.studentCount | counted: 'student holds' : 'students hold' }} results in both, of which only the
            latest will count. This cannot be undone.
          </p>
          @if (preview.students.length > 0) {
            <ul class="sheet rows">
              @for (student of preview.students; track student.id) {
                <li class="row">
                  <span class="grow">{{ student.name }}</span><span
                    >GPA {{ gpa(student.gpaBefore) }} → <strong>{{ gpa(student.gpaAfter) }}</strong></span
                  >
                </li>
              }
            </ul>
          }
        }
      }
    </app-form-dialog>
  `,
})
export class MergeDialog {
  protected readonly subject = signal<{ id: string; code: string } | undefined>(undefined);
  protected readonly subjects = SUBJECTS;
  protected readonly gpa = describeGpa;
  protected readonly form = routeForm(subjectMergeApi.merge, {
    fields: { intoId: null as string | null },
    done: ({ code }) => `Merged into ${code}`,
  });
  protected readonly intoId = computed(() => (this.form.isOpen() ? this.form.value().intoId : null));
  protected readonly preview = query(subjectMergeApi.preview, () => {
    const [subject, intoId] = [this.subject(), this.intoId()];
    return subject && intoId ? { id: subject.id, intoId } : undefined;
  });

  open(subject: { id: string; code: string }, intoId: string | null = null): void {
    this.subject.set(subject);
    this.form.open({ intoId }, { id: subject.id });
  }
}

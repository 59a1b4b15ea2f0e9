import { ChangeDetectionStrategy, Component, inject, linkedSignal } from '@angular/core';
import { absencesApi, type AbsencePreview } from '#models/attendance/absences.api';
import { counted } from '#models/base/plural';
import { Feedback } from '../../shared/feedback/feedback';
import { FileField } from '../../shared/files/file-field';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import { AbsenceConsequences } from './consequences';

/** Excuses several students at once. The first press previews, and the second carries it out. */
@Component({
  selector: 'app-team-absence-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AbsenceConsequences, Field, FileField, FormDialog, Picker],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog heading="Excuse a team" [action]="preview() ? 'Excuse them' : 'Preview'" [form]="form">
      <app-picker name="studentIds" label="Students" multiple [source]="students" />
      <div class="columns fields">
        <app-field name="from" label="First day" type="date" />
        <app-field name="to" label="Last day" type="date" [min]="form.value().from" />
      </div>
      <app-field name="reason" label="Reason" hint="The students can read it." />
      <app-file-field name="fileId" label="Document" optional />
      @if (preview(); as preview) {
        <app-absence-consequences [preview]="preview" />
      }
    </app-form-dialog>
  `,
})
export class TeamAbsenceForm {
  private readonly feedback = inject(Feedback);
  protected readonly students = STUDENTS;

  readonly form = routeForm(absencesApi.grant, {
    fields: { studentIds: [] as string[], from: '', to: '', reason: '', fileId: null as string | null },
    input: (value): object => ({ ...value, apply: !!this.preview() }),
    after: (reply): void => {
      if (this.preview()) return void this.feedback.toast(`${counted(reply.students.length, 'student')} excused`);
      this.preview.set(reply);
      this.form.isOpen.set(true);
    },
  });

  /** Any change to the form makes it out of date. */
  protected readonly preview = linkedSignal<unknown, AbsencePreview | undefined>({
    source: this.form.value,
    computation: () => undefined,
  });
}

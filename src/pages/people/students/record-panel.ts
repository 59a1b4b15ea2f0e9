import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { filesApi } from '#models/files/files.api';
import { studentsApi, studentSettingsApi, type StudentRecord } from '#models/people/students.api';
import { Api } from '../../../data/api';
import { query } from '../../../data/query';
import { DeviceFilePicker } from '../../../providers/file-picker';
import { Feedback } from '../../shared/feedback/feedback';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { OwnField } from './own-field';
import { RecordFacts } from './record-facts';
import { StatusDialog } from './status-dialog';
import { CertificateDesk } from '../../shared/documents/certificate-desk';
import { MergeDialog } from './merge-dialog';
import { hasGone } from '#models/people/student';
import { studentRemovalApi } from '#models/people/student-removal.api';

/** A student's record, as the office keeps it. */
@Component({
  selector: 'app-record-panel',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, Field, FormDialog, MergeDialog, OwnField, RecordFacts, State, StatusDialog],
  template: `
    <app-state [of]="record" />
    @if (record.data(); as record) {
      <app-record-facts [record]="record">
        <button type="button" class="button" (click)="edit(record)">Edit record</button>
        <button type="button" class="button" (click)="status.open([record])">Change status</button>
        <app-action-menu label="More for this record" [actions]="actionsFor(record)" />
      </app-record-facts>
    }
    <app-form-dialog heading="Edit record" [form]="form">
      <div class="columns fields">
        <app-field name="phone" label="Phone" optional />
        <app-field name="birthDate" label="Birth date" type="date" optional />
      </div>
      <app-field name="address" label="Address" type="multiline" optional [rows]="2" />
      <app-field name="guardianName" label="Guardian" optional />
      <div class="columns fields">
        <app-field name="guardianPhone" label="Guardian’s phone" optional />
        <app-field name="guardianEmail" label="Guardian’s e-mail" type="email" optional />
      </div>
      <div class="columns fields">
        @for (field of fields.data()?.items; track field.id) {
          <app-own-field
            [field]="field"
            [value]="edited()[field.id] ?? record.data()?.fields?.[field.id] ?? ''"
            (valueChange)="enter(field.id, $event)"
          />
        }
      </div>
    </app-form-dialog>
    <app-status-dialog #status />
    <app-merge-dialog [studentId]="studentId()" />
  `,
})
export class RecordPanel {
  readonly studentId = input.required<string>();

  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly mergeDialog = viewChild.required(MergeDialog);
  private readonly desk = inject(CertificateDesk);
  private readonly picker = inject(DeviceFilePicker);
  protected readonly record = query(studentsApi.read, () => ({ id: this.studentId() }));
  protected readonly fields = query(studentSettingsApi.fields, () => ({}));

  protected readonly form = routeForm(studentsApi.update, {
    // Only the own fields that were edited are sent, so that saving cannot undo a colleague's change to another.
    fields: {
      phone: '',
      birthDate: '',
      address: '',
      guardianName: '',
      guardianPhone: '',
      guardianEmail: '',
      edits: [] as [string, string][],
    },
    input: ({ edits, ...details }) => ({ ...details, fields: Object.fromEntries(edits) }),
    queue: () => ({ label: `The record of ${this.record.data()?.name}` }),
    done: 'Record saved',
  });
  protected readonly edited = computed((): Partial<Record<string, string>> =>
    Object.fromEntries(this.form.value().edits),
  );

  protected edit(record: StudentRecord): void {
    this.form.edit(record);
  }

  protected enter(fieldId: string, value: string): void {
    this.form.patch({ edits: [...this.form.value().edits.filter(([id]) => id !== fieldId), [fieldId, value]] });
  }

  protected actionsFor({ id, name, status, photoId, studentNo, email }: StudentRecord): Action[] {
    return [
      { label: 'Print an ID card', run: () => this.desk.printCards([id]) },
      { label: 'Certificates', link: '/certificates', queryParams: { q: studentNo ?? email } },
      {
        label: photoId ? 'Replace the photo' : 'Add a photo',
        run: () => this.feedback.run(() => this.choosePhoto(id)),
      },
      {
        label: 'Remove the photo',
        hidden: !photoId,
        run: () => this.writer.write(studentsApi.setPhoto, { id, fileId: null }, { done: 'Photo removed' }),
      },
      { label: 'Merge a second entry', run: () => this.mergeDialog().form.open() },
      {
        label: 'Erase personal details',
        danger: true,
        hidden: !hasGone(status),
        run: () => this.erase(id, name),
      },
    ];
  }

  private erase(id: string, name: string): Promise<unknown> {
    const message =
      'Their e-mail address, sign-in, contact details, photo, own fields, files and written work go for good. Their name, number, attendance, results and money stay, so settle any debt first.';
    const confirm = { title: `Erase the personal details of ${name}?`, message, action: 'Erase', danger: true };
    return this.writer.write(studentRemovalApi.erase, { id }, { confirm, done: 'Erased' });
  }

  private async choosePhoto(id: string): Promise<void> {
    const [photo] = await this.picker.pickPhotos(1);
    if (!photo) return;
    await this.api.call(studentsApi.setPhoto, { id, fileId: (await this.api.upload(filesApi.upload, {}, photo)).id });
    void this.feedback.toast('Photo saved');
  }
}

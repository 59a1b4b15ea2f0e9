import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { examsApi } from '#models/exams.api';
import { termOptions } from '../shared/choices';
import { Field } from '../shared/field';
import { FormDialog } from '../shared/form-dialog';
import { routeForm } from '../shared/route-form';

@Component({
  selector: 'app-exam-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog heading="Add an exam" editHeading="Edit exam" action="Add exam" [form]="form">
      <app-field name="name" label="Name" hint="Such as Final exams, or August resits." />
      @if (!form.editingId()) {
        <app-field name="termId" label="Term" type="select" [options]="terms()" />
      }
      <app-field name="formOpen" label="Forms open" type="instant" />
      <app-field name="formClose" label="Forms close" type="instant" />
    </app-form-dialog>
  `,
})
export class ExamEditor {
  private readonly navigation = inject(NavController);
  protected readonly terms = termOptions();

  readonly form = routeForm(examsApi.create, {
    update: examsApi.update,
    fields: { name: '', termId: null as string | null, formOpen: '', formClose: '' },
    queue: ({ name }) => ({ label: `Exam: ${name}` }),
    done: 'Exam saved',
    after: ({ id }): unknown => this.form.editingId() ?? this.navigation.navigateForward(`/exams/${id}`),
  });

  add(): void {
    this.form.open({ termId: this.terms()[0]?.value ?? null });
  }
}

import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { examsApi } from '#models/exams/exams.api';
import { Formats } from '../../services/formats';
import { allTerms } from '../shared/forms/choices';
import { Field } from '../shared/forms/field';
import { namedOptions } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';

@Component({
  selector: 'app-exam-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog heading="Add an exam" editHeading="Edit exam" action="Add exam" [form]="form">
      <app-field name="name" label="Name" hint="Such as Final exams, or August resits." />
      @if (!form.editingId()) {
        <app-field name="termId" label="Term" type="select" [options]="termOptions()" />
      }
      <app-field
        name="formOpen"
        label="Forms open"
        type="instant"
        hint="Students enter for their papers on an exam form, between these two times. You can also register everyone yourself."
      />
      <app-field name="formClose" label="Forms close" type="instant" />
    </app-form-dialog>
  `,
})
export class ExamEditor {
  private readonly navigation = inject(NavController);
  private readonly formats = inject(Formats);
  private readonly terms = allTerms();
  protected readonly termOptions = computed(() => namedOptions(this.terms()));

  readonly form = routeForm(examsApi.create, {
    update: examsApi.update,
    fields: { name: '', termId: null as string | null, formOpen: '', formClose: '' },
    queue: ({ name }) => ({ label: `Exam: ${name}` }),
    done: 'Exam saved',
    after: ({ id }): unknown => this.form.editingId() ?? this.navigation.navigateForward(`/exams/${id}`),
  });

  add(): void {
    // The next term is usually added before this one's exams are, and an exam's term cannot be changed.
    const term = this.terms().find(({ start }) => start <= this.formats.today()) ?? this.terms().at(-1);
    this.form.open({ termId: term?.id ?? null });
  }
}

import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { takesForms, type Exam, type ExamKind } from '#models/exams/exam';
import { examsApi } from '#models/exams/exams.api';
import { Formats } from '../../services/formats';
import { allTerms } from '../shared/forms/choices';
import { Field } from '../shared/forms/field';
import { namedOptions, optionsOf } from '../shared/forms/field-types';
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
        name="kind"
        label="Kind"
        type="select"
        [options]="kinds"
        hint="A final makes each course's result. An interim exam, such as a mid-term, gives no credit by itself."
      />
      <app-field
        name="formOpen"
        [optional]="isInterim()"
        label="Forms open"
        type="instant"
        [hint]="
          isInterim()
            ? 'Leave both times empty to enter everyone without forms.'
            : 'Students enter for their papers on an exam form, between these two times. You can also register everyone yourself.'
        "
      />
      <app-field name="formClose" label="Forms close" type="instant" [optional]="isInterim()" />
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
    check: ({ kind }) => (kind ? undefined : { kind: 'Choose its kind.' }),
    fields: { name: '', kind: null as ExamKind | null, termId: null as string | null, formOpen: '', formClose: '' },
    queue: ({ name }) => ({ label: `Exam: ${name}` }),
    done: 'Exam saved',
    after: ({ id }): unknown => this.form.editingId() ?? this.navigation.navigateForward(`/exams/${id}`),
  });

  protected readonly kinds = optionsOf({ final: 'Final, or resits', interim: 'Interim' });
  protected readonly isInterim = computed(() => this.form.value().kind === 'interim');

  edit(exam: Exam): void {
    this.form.edit(takesForms(exam) ? exam : { ...exam, formOpen: '', formClose: '' });
  }

  add(): void {
    // The next term is usually added before this one's exams are, and an exam's term cannot be changed.
    const term = this.terms().find(({ start }) => start <= this.formats.today()) ?? this.terms().at(-1);
    this.form.open({ termId: term?.id ?? null });
  }
}

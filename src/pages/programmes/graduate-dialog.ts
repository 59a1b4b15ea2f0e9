import { ChangeDetectionStrategy, Component, inject, output, signal } from '@angular/core';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { advancementApi } from '#models/programmes/advancement.api';
import { Formats } from '../../services/formats';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';

@Component({
  selector: 'app-graduate-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog],
  template: `
    <app-form-dialog action="Graduate" [heading]="'Graduate ' + who() + '?'" [form]="form">
      <app-field name="on" label="Date of the degree" type="date" [max]="formats.today()" />
      <p class="soft">
        From that day they are no longer billed or registered, and any course that they still take ends for them. They
        can still sign in, and ask for their degree certificate.
      </p>
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class GraduateDialog {
  readonly graduated = output();

  protected readonly formats = inject(Formats);
  protected readonly who = signal('');
  protected readonly form = routeForm(advancementApi.graduate, {
    fields: { on: '' },
    done: ({ graduated }) => `${counted(graduated, 'student')} graduated`,
    after: () => this.graduated.emit(),
  });

  open(students: { id: string; name: string }[]): void {
    this.who.set(students.length === 1 ? (students[0]?.name ?? '') : counted(students.length, 'student'));
    this.form.open({ on: this.formats.today() }, { studentIds: idsOf(students) });
  }
}

import { ChangeDetectionStrategy, Component, output, signal } from '@angular/core';
import { programmesApi, type Programme } from '#models/programmes/programmes.api';
import { Field } from '../shared/forms/field';
import type { Option } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { Picker } from '../shared/forms/picker';
import { SUBJECTS } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { BasketsField, type DraftBasket } from './baskets-field';

@Component({
  selector: 'app-programme-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BasketsField, Field, FormDialog, FORMAT_PIPES, Picker],
  template: `
    <app-form-dialog heading="Add a programme" editHeading="Edit programme" action="Add programme" wide [form]="form">
      <app-field name="name" label="Name" hint="As it is to stand on the degree certificate." />
      <div class="columns fields">
        <app-field name="credits" label="Total credits" type="number" />
        <app-field name="minimumGpa" label="Lowest cumulative GPA" type="number" optional />
      </div>
      <app-picker name="subjectIds" label="Required subjects" multiple optional [source]="subjects" />
      <app-baskets-field name="baskets" />
      @if (form.editingId() && followers() > 0) {
        <app-field
          name="correction"
          label="New rules apply to"
          type="select"
          [options]="reaches"
          [hint]="'The present version has ' + (followers() | counted: 'student') + '.'"
        />
      }
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class ProgrammeForm {
  readonly saved = output<Programme>();

  protected readonly subjects = SUBJECTS;
  protected readonly followers = signal(0);
  protected readonly reaches: Option[] = [
    { value: false, label: 'Those who join from now on' },
    { value: true, label: 'Those on the present version too' },
  ];

  readonly form = routeForm(programmesApi.create, {
    update: programmesApi.update,
    fields: {
      name: '',
      credits: null as number | null,
      minimumGpa: null as number | null,
      subjectIds: [] as string[],
      baskets: [] as DraftBasket[],
      correction: false,
    },
    done: 'Programme saved',
    after: (programme) => this.saved.emit(programme),
  });

  edit(programme: Programme): void {
    this.followers.set(programme.versions[0]?.studentCount ?? 0);
    this.form.edit({ ...programme, baskets: programme.baskets.map((basket, key) => ({ ...basket, key })) });
  }
}

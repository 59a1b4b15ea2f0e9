import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router } from '@angular/router';
import type { Opening } from '#models/hr/recruitment';
import { openingsApi } from '#models/hr/recruitment.api';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';

@Component({
  selector: 'app-opening-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog],
  template: `
    <app-form-dialog heading="Post an opening" editHeading="Edit opening" action="Post opening" [form]="form">
      <app-field name="title" label="Title" />
      <div class="columns fields">
        <app-field name="departmentId" label="Department" type="select" optional [options]="departments()" />
        <app-field name="closesAt" label="Closing date" type="date" hint="The last day to apply." />
      </div>
      <app-field name="description" label="Description" type="multiline" optional [rows]="8" />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class OpeningForm {
  private readonly router = inject(Router);
  protected readonly departments = groupOptions('departments');

  readonly form = routeForm(openingsApi.create, {
    update: openingsApi.update,
    fields: { title: '', departmentId: null, closesAt: '', description: '' },
    queue: ({ title }) => ({ label: `Opening: ${title}` }),
    done: 'Opening saved',
    after: ({ id }) => this.show(id),
  });

  /** For one whose closing date has passed: it needs a new one. */
  reopen(opening: Opening): void {
    this.form.open({ ...opening, closesAt: '' }, { id: opening.id, status: 'open' });
    this.form.editingId.set(opening.id);
  }

  private async show(id: string): Promise<void> {
    if (!this.form.editingId()) await this.router.navigate(['/openings', id]);
  }
}

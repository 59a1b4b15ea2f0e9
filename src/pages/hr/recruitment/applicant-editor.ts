import { ChangeDetectionStrategy, Component, input, signal, viewChild } from '@angular/core';
import type { Reply } from '#models/base/contract';
import type { Applicant, Opening } from '#models/hr/recruitment';
import { applicantsApi } from '#models/hr/recruitment.api';
import { ROLE_LABELS } from '#models/access/roles';
import { Handover } from '../../shared/people/handover';
import { Attachment } from '../../shared/files/attachment';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FileField } from '../../shared/files/file-field';
import { FileLink } from '../../shared/files/file-link';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { routeForm } from '../../shared/forms/route-form';

/** Adds an outside applicant, keeps the notes on any, and turns a hire into an account. */
@Component({
  selector: 'app-applicant-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FileField, FileLink, FormDialog, FORMAT_PIPES, Handover],
  template: `
    @let applicant = current();
    <app-form-dialog heading="Add an applicant" action="Add applicant" [editHeading]="applicant?.name" [form]="form">
      @if (applicant) {
        <p class="soft">{{ applicant.email }} · applied on {{ applicant.createdAt | day }}</p>
        @if (applicant.statement) {
          <p class="prose">{{ applicant.statement }}</p>
        }
        @if (applicant.cv) {
          <div><app-file-link [file]="applicant.cv" /></div>
        }
      }
      @if (applicant?.correctable !== false) {
        <div class="columns fields">
          <app-field name="name" label="Full name" />
          <app-field name="email" label="E-mail" type="email" />
        </div>
        <app-file-field name="fileId" label="CV" optional [current]="applicant?.cv" [attachment]="cv" />
      }
      <app-field
        name="notes"
        label="Private notes"
        type="multiline"
        optional
        hint="Only administrators can read them."
        [rows]="5"
      />
    </app-form-dialog>

    <app-form-dialog action="Create account" [heading]="'An account for ' + applicant?.name" [form]="account">
      <app-field name="email" label="E-mail" type="email" hint="They sign in with it." />
      <div class="columns fields">
        <app-field name="role" label="Role" type="select" [options]="roles" />
        <app-field name="departmentId" label="Department" type="select" optional [options]="departments()" />
      </div>
    </app-form-dialog>
    <app-handover />
  `,
  styles: ':host { display: contents; }',
})
export class ApplicantEditor {
  readonly opening = input.required<Opening>();

  private readonly handover = viewChild.required(Handover);
  protected readonly current = signal<Applicant | undefined>(undefined);
  protected readonly cv = new Attachment();
  protected readonly departments = groupOptions('departments');
  protected readonly roles = optionsOf({ faculty: ROLE_LABELS.faculty, admin: ROLE_LABELS.admin });

  protected readonly form = routeForm(applicantsApi.create, {
    update: applicantsApi.update,
    fields: { name: '', email: '', fileId: null as string | null, notes: '' },
    queue: ({ name }) => ({ label: `Applicant: ${name}` }),
    attachment: this.cv,
    about: [this.current],
    done: 'Applicant saved',
  });
  protected readonly account = routeForm(applicantsApi.createAccount, {
    fields: { email: '', role: 'faculty', departmentId: null },
    after: (person) => this.handOver(person),
  });

  add(): void {
    this.current.set(undefined);
    this.form.open({}, { id: this.opening().id });
  }

  edit(applicant: Applicant): void {
    this.current.set(applicant);
    this.form.edit({ ...applicant, fileId: applicant.cv?.id ?? null });
  }

  hire(applicant: Applicant): void {
    this.current.set(applicant);
    this.account.open({ email: applicant.email, departmentId: this.opening().departmentId }, { id: applicant.id });
  }

  private handOver({ temporaryPassword: password, ...person }: Reply<typeof applicantsApi.createAccount>): void {
    if (password) this.handover().show({ person, password });
    else void this.handover().issuePassword(person);
  }
}

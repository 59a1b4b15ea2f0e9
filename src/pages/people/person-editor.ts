import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import type { Reply } from '#models/base/contract';
import { peopleApi, type Person } from '#models/people/people.api';
import { ROLE_LABELS, type Role, ROLES } from '#models/access/roles';
import { isAdministrator, keepsAccountsOf, mayChangeRole } from '#models/access/who';
import type { Duty } from '#models/access/duties';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { groupOptions } from '../shared/forms/choices';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { optionsOf, type Option } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { routeForm } from '../shared/forms/route-form';
import { Handover } from '../shared/people/handover';
import { DutiesField } from './duties-field';
import { programmeOptions } from '../shared/programmes/choices';

const WAYS_IN: Option[] = [
  { value: false, label: 'A temporary password' },
  { value: true, label: 'An invitation link' },
];

/** Everything that can be done to one person's account, for the list and for the person's page. */
@Component({
  selector: 'app-person-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DutiesField, Field, FormDialog, Handover],
  template: `
    <app-form-dialog heading="Add a person" editHeading="Edit person" action="Add person" [form]="form">
      <app-field name="name" label="Full name" />
      <app-field name="email" label="E-mail" type="email" hint="They sign in with it." />
      <div class="columns fields">
        <app-field name="role" label="Role" type="select" [options]="roles()" />
        <app-field name="departmentId" label="Department" type="select" optional [options]="departments()" />
      </div>
      @if (form.value().role === 'student') {
        <div class="columns fields">
          <app-field name="studentNo" label="Student number" optional />
          <app-field name="cohortId" label="Cohort" type="select" optional [options]="cohorts()" />
        </div>
        @if (programmes().length > 0) {
          <app-field name="programmeId" label="Programme" type="select" optional [options]="programmes()" />
        }
      }
      @if (isAdministrator(form.value().role)) {
        <app-duties-field name="duties" />
      }
      @if (!form.editingId()) {
        <app-field name="invite" label="First sign-in" type="select" [options]="waysIn" />
      }
    </app-form-dialog>
    <app-handover />
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class PersonEditor {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly user = inject(Session).user;
  private readonly handover = viewChild.required(Handover);
  private readonly kept = ROLES.filter((role) => keepsAccountsOf(this.user(), role));
  /** The role of the person being edited, as it is stored. */
  private readonly editedRole = signal<Role | undefined>(undefined);
  protected readonly isAdministrator = isAdministrator;
  protected readonly roles = computed(() => {
    const stored = this.form.editingId() ? this.editedRole() : undefined;
    const open = ROLES.filter((role) =>
      stored ? mayChangeRole(this.user(), stored, role) || role === stored : this.kept.includes(role),
    );
    return optionsOf(ROLE_LABELS).filter(({ value }) => open.includes(value as Role));
  });
  protected readonly waysIn = WAYS_IN;
  protected readonly departments = groupOptions('departments');
  protected readonly programmes = programmeOptions();
  protected readonly cohorts = groupOptions('cohorts');

  readonly form = routeForm(peopleApi.create, {
    update: peopleApi.update,
    fields: {
      name: '',
      email: '',
      role: this.kept[0] ?? ('student' as Role),
      duties: [] as Duty[],
      departmentId: null,
      studentNo: '',
      cohortId: null,
      programmeId: null,
      invite: false,
    },
    input: ({ studentNo, cohortId, programmeId, duties, ...others }) => ({
      ...others,
      ...(others.role === 'student' && { studentNo, cohortId, programmeId }),
      ...(isAdministrator(others.role) && { duties }),
    }),
    after: (person) => this.afterSaving(person),
  });

  actionsFor(person: Person, afterDeleting?: () => unknown): Action[] {
    const isSelf = person.id === this.user()?.id;
    const edit = (role: Role): void => {
      this.editedRole.set(person.role);
      this.form.edit(person);
      this.form.patch({ role });
    };
    if (!this.kept.includes(person.role)) {
      const hidden = !person.active || person.role !== 'faculty' || !mayChangeRole(this.user(), person.role, 'admin');
      return [{ label: 'Make an administrator', hidden, run: () => edit('admin') }];
    }
    return [
      { label: 'Edit', run: () => edit(person.role) },
      {
        label: 'Invite',
        hidden: !person.active || person.passwordState !== 'none',
        run: () => this.handover().invite(person),
      },
      {
        label: 'Issue a temporary password',
        hidden: !person.active || isSelf,
        run: () => this.handover().issuePassword(person),
      },
      { label: 'Reactivate', hidden: person.active, run: () => this.setActive(person, true) },
      { label: 'Deactivate', danger: true, hidden: !person.active || isSelf, run: () => this.setActive(person, false) },
      {
        label: 'Delete',
        danger: true,
        hidden: person.passwordState === 'chosen' || person.passwordState === 'sign-on',
        run: async () => (await this.remove(person)) && afterDeleting?.(),
      },
    ];
  }

  private afterSaving({ temporaryPassword: password, ...person }: Reply<typeof peopleApi.create>): void {
    if (this.form.editingId()) void this.feedback.toast(`${person.name} saved`);
    else if (password) this.handover().show({ person, password });
    else if (person.passwordState === 'none') void this.handover().invite(person);
    else void this.handover().issuePassword(person);
  }

  private setActive({ id, name }: Person, active: boolean): Promise<unknown> {
    const message = 'They are signed out at once and cannot sign in. Their records stay, and you can reactivate them.';
    return this.writer.write(
      peopleApi.update,
      { id, active },
      {
        confirm: active ? undefined : { title: `Deactivate ${name}?`, message, action: 'Deactivate', danger: true },
        done: `${name} ${active ? 'reactivated' : 'deactivated'}`,
      },
    );
  }

  private remove({ id, name }: Person): Promise<unknown> {
    const message =
      'This is for an account added by mistake, and cannot be undone. Someone who has records can only be deactivated.';
    return this.writer.write(
      peopleApi.remove,
      { id },
      {
        confirm: { title: `Delete ${name}?`, message, action: 'Delete', danger: true },
        done: `${name} deleted`,
      },
    );
  }
}

import { ChangeDetectionStrategy, Component, computed, effect, inject, signal, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import { GROUP_NOUNS, groupsApi, type GroupKind } from '#models/people/groups.api';
import { idsOf } from '#models/base/ids';
import { peopleApi, type Person, type PersonStatus } from '#models/people/people.api';
import { counted } from '#models/base/plural';
import { ROLE_LABELS } from '#models/access/roles';
import { importsApi } from '#models/imports/imports.api';
import { isAdministrator, keepsAccountsOf } from '#models/access/who';
import type { Action } from '../shared/layout/action';
import { groupOptions } from '../shared/forms/choices';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { optionsOf } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, List, type BulkAction, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { urlParam } from '../shared/lists/url-params';
import { AccountStamp } from './account-stamp';
import { injectSendsMail, Invitations, needsInvitation } from '../shared/people/invitations';
import { InviteDialog } from './invite-dialog';
import { PersonEditor } from './person-editor';
import { Session } from '../../services/accounts/session';

const STATUS_LABELS: Record<PersonStatus, string> = {
  active: 'Active',
  invited: 'Invited',
  uninvited: 'No invitation',
  deactivated: 'Deactivated',
};

@Component({
  selector: 'app-people',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AccountStamp, Field, FormDialog, FORMAT_PIPES, InviteDialog, LIST, Page, PersonEditor],
  templateUrl: './people.html',
})
export class PeoplePage {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly session = inject(Session);
  private readonly keepsAccounts = this.session.can(peopleApi.create);
  private readonly invitations = inject(Invitations);
  private readonly editor = viewChild.required(PersonEditor);
  private readonly list = viewChild.required(List);
  protected readonly route = peopleApi.list;
  protected readonly roleLabels = ROLE_LABELS;
  protected readonly groups = { cohorts: groupOptions('cohorts'), departments: groupOptions('departments') };
  protected readonly groupLabels = { cohorts: 'Cohort', departments: 'Department' };
  protected readonly inviting = signal(false);
  protected readonly moving = signal({ kind: 'cohorts' as GroupKind, count: 0, leftOut: 0 });

  protected readonly filters = computed<Filter[]>(() =>
    [
      { name: 'role', label: 'Role', options: optionsOf(ROLE_LABELS) },
      { name: 'cohortId', label: 'Cohort', options: this.groups.cohorts() },
      { name: 'departmentId', label: 'Department', options: this.groups.departments() },
      { name: 'status', label: 'Status', options: this.keepsAccounts ? optionsOf(STATUS_LABELS) : [] },
    ].filter(({ options }) => options.length > 0),
  );

  protected readonly moveForm = routeForm(groupsApi.addMembers, {
    fields: { id: '' },
    about: [this.moving],
    done: ({ moved }) => `${counted(moved, 'person')} moved`,
    after: () => this.list().selection.clear(),
    queued: () => this.list().selection.clear(),
  });

  protected readonly actions: Action[] = [
    { label: 'Import', link: '/import', hidden: !this.session.can(importsApi.importRoster) },
    { label: 'Invite', hidden: !this.keepsAccounts, run: () => this.inviting.set(true) },
    {
      label: 'Add a person',
      icon: add,
      primary: true,
      hidden: !this.keepsAccounts,
      run: () => this.editor().form.open(),
    },
  ];

  private readonly status = urlParam('status');
  private readonly sendsMail = injectSendsMail();
  protected readonly bulk = computed<BulkAction<Person>[]>(() =>
    !this.session.can(peopleApi.deactivate)
      ? []
      : [
          ...(this.sendsMail() ? [{ label: 'Mail invitations', run: (people: Person[]) => this.mail(people) }] : []),
          {
            label: 'Print invitations',
            run: (people) => this.feedback.run(() => this.invitations.print({ userIds: idsOf(people) })),
          },
          ...(['cohorts', 'departments'] as const)
            .filter(
              (kind) => this.groups[kind]().length > 0 && (kind === 'departments' || this.keeps({ role: 'student' })),
            )
            .map((kind) => ({
              label: `Move to a ${GROUP_NOUNS[kind]}`,
              run: (people: Person[]) => this.move(kind, people),
            })),
          this.status() === 'deactivated'
            ? { label: 'Reactivate', run: (people) => this.reactivate(people) }
            : { label: 'Deactivate', danger: true, run: (people) => this.deactivate(people) },
        ],
  );

  protected readonly link = ({ id }: Person): string => `/people/${id}`;
  protected readonly rowActions = (person: Person): Action[] => this.editor().actionsFor(person);

  constructor() {
    const asked = urlParam('invite');
    effect(() => {
      if (!asked()) return;
      this.inviting.set(true);
      asked.set(null);
    });
  }

  private keeps({ role }: Pick<Person, 'role'>): boolean {
    return keepsAccountsOf(this.session.user(), role);
  }

  private mail(people: Person[]): Promise<unknown> {
    const waiting = people.filter(needsInvitation).length;
    const confirm = {
      title: `Mail ${counted(waiting, 'invitation')}?`,
      message: 'Only those who cannot sign in yet get one.',
      action: 'Send',
    };
    return this.feedback.run(() => this.invitations.mail({ userIds: idsOf(people) }), {
      confirm: waiting > 0 ? confirm : undefined,
    });
  }

  private move(kind: GroupKind, ticked: Person[]): void {
    const people = ticked.filter(({ role }) => kind === 'departments' || role === 'student');
    if (people.length === 0) return void this.feedback.toast('Only students can be in a cohort', 'bad');
    this.moving.set({ kind, count: people.length, leftOut: ticked.length - people.length });
    this.moveForm.open({}, { kind, userIds: idsOf(people) });
  }

  private async deactivate(ticked: Person[]): Promise<unknown> {
    const people = ticked.filter((person) => person.active && !isAdministrator(person.role) && this.keeps(person));
    const leftOut =
      people.length < ticked.length
        ? ' Administrators, people outside your duties and those already deactivated are left out.'
        : '';
    if (people.length === 0) return void this.feedback.toast(`There is nobody to deactivate.${leftOut}`, 'bad');
    const confirm = {
      title: `Deactivate ${counted(people.length, 'person')}?`,
      message: `They are signed out at once and cannot sign in. Their records stay.${leftOut}`,
      action: 'Deactivate',
      danger: true,
    };
    return this.writer.write(
      peopleApi.deactivate,
      { userIds: idsOf(people) },
      { confirm, done: ({ deactivated }) => `${counted(deactivated, 'person')} deactivated` },
    );
  }

  private reactivate(people: Person[]): Promise<unknown> {
    const confirm = {
      title: `Reactivate ${counted(people.length, 'person')}?`,
      message: 'They can sign in again, as they did before.',
      action: 'Reactivate',
    };
    return this.writer.write(
      peopleApi.reactivate,
      { userIds: idsOf(people) },
      { confirm, done: ({ reactivated }) => `${counted(reactivated, 'person')} reactivated` },
    );
  }
}

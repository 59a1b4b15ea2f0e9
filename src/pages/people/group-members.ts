import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { GROUP_NOUNS, groupsApi, type GroupKind } from '#models/people/groups.api';
import { idsOf } from '#models/base/ids';
import { peopleApi, type Person } from '#models/people/people.api';
import { counted } from '#models/base/plural';
import type { Reply } from '#models/base/contract';
import { Writer } from '../shared/feedback/writer';
import { FormDialog } from '../shared/forms/form-dialog';
import { LIST, type BulkAction } from '../shared/lists/list';
import { Picker } from '../shared/forms/picker';
import { PEOPLE, STUDENTS } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';
import { AccountStamp } from './account-stamp';
import { EnrolForm } from './enrol-form';
import { DepartmentHead } from './department-head';
import { RouterLink } from '@angular/router';

@Component({
  selector: 'app-group-members',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AccountStamp, DepartmentHead, EnrolForm, FormDialog, LIST, Picker, RouterLink],
  host: { class: 'stack snug' },
  template: `
    @if (!isCohort()) {
      <app-department-head [department]="group()" />
    }
    <app-list
      #list
      noun="member"
      prefix="member-"
      emptyText="Add people here, or tick them under People and move them."
      [route]="route"
      [input]="isCohort() ? { cohortId: group().id } : { departmentId: group().id }"
      [link]="link"
      [bulk]="bulk()"
    >
      <button listTools type="button" class="button" (click)="form.open()">Add members</button>
      @if (isCohort() && list.total() > 0) {
        <button listTools type="button" class="button" (click)="enrolment.open(group().name, { cohortId: group().id })">
          Enrol in courses
        </button>
      }
      @if (isCohort() && list.total() > 0) {
        <a listTools class="button" [routerLink]="['/cohorts', group().id, 'promotion']">Promote</a>
      }
      <ng-template appColumn="Name" [of]="list" let-person>{{ person.name }}</ng-template>
      <ng-template appColumn="Number or e-mail" [of]="list" let-person>{{
        person.studentNo ?? person.email
      }}</ng-template>
      <ng-template appColumn="Account" kind="end" [of]="list" let-person
        ><app-account-stamp [person]="person"
          ><span class="soft desk-only">Active</span></app-account-stamp
        ></ng-template
      >
    </app-list>

    <app-form-dialog action="Add" [heading]="'Add to ' + group().name" [form]="form">
      <app-picker
        name="userIds"
        multiple
        [label]="isCohort() ? 'Students' : 'People'"
        [hint]="'Anyone in another ' + noun() + ' moves to this one.'"
        [source]="source()"
      />
    </app-form-dialog>
    <app-enrol-form #enrolment />
  `,
})
export class GroupMembers {
  readonly kind = input.required<GroupKind>();
  readonly group = input.required<Reply<typeof groupsApi.read>>();

  private readonly writer = inject(Writer);
  protected readonly route = peopleApi.list;
  protected readonly isCohort = computed(() => this.kind() === 'cohorts');
  protected readonly noun = computed(() => GROUP_NOUNS[this.kind()]);
  protected readonly source = computed(() => (this.isCohort() ? STUDENTS : PEOPLE));
  protected readonly link = ({ id }: Person): string => `/people/${id}`;

  protected readonly form = routeForm(groupsApi.addMembers, {
    fields: { userIds: [] as string[] },
    input: ({ userIds }) => ({ kind: this.kind(), id: this.group().id, userIds }),
    queue: () => ({ label: `New members of ${this.group().name}`, record: this.kind() }),
    done: ({ moved }) => `${counted(moved, 'person')} added`,
  });

  protected readonly bulk = computed<BulkAction<Person>[]>(() => [
    { label: `Remove from ${this.noun()}`, danger: true, run: (people) => this.remove(people) },
  ]);

  private remove(people: Person[]): Promise<unknown> {
    const { id, name } = this.group();
    const title = `Remove ${counted(people.length, 'person')} from ${name}`;
    return this.writer.write(
      groupsApi.removeMembers,
      { kind: this.kind(), id, userIds: idsOf(people) },
      {
        confirm: { title: `${title}?`, message: 'Their accounts and enrolments stay.', action: 'Remove', danger: true },
        queue: { label: title, record: this.kind() },
        done: ({ removed }) => `${counted(removed, 'person')} removed`,
      },
    );
  }
}

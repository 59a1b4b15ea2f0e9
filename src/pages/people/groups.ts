import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal } from '@angular/core';
import { add } from 'ionicons/icons';
import { GROUP_NOUNS, groupsApi, type GroupKind } from '#models/people/groups.api';
import { LIMITS } from '#models/base/limits';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type ItemOf } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { injectUrlParams } from '../shared/lists/url-params';
import { injectWiderThan } from '../shared/layout/width';
import { GroupMembers } from './group-members';

type Group = ItemOf<typeof groupsApi.list>;

const WORDING = {
  cohorts: {
    heading: 'Cohorts',
    purpose: 'A cohort is a group of students whom you enrol or bill together.',
    example: 'Like BSc Biology 2027.',
  },
  departments: {
    heading: 'Departments',
    purpose: 'Departments group staff and students for leave, openings and reports.',
    example: 'Like Biology.',
  },
};

@Component({
  selector: 'app-groups',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, GroupMembers, LIST, Page],
  template: `
    <app-page [heading]="wording().heading" [actions]="actions()">
      @let shown = chosen();
      <div [class.split]="shown">
        <app-list
          #list
          [noun]="noun()"
          [route]="api.list"
          [input]="{ kind: kind() }"
          [link]="isWide() ? undefined : link"
          [open]="choose"
          [current]="shown?.id"
          [actions]="rowActions"
          [emptyText]="wording().purpose"
          [createLabel]="'Add the first ' + noun()"
          (create)="form.open()"
        >
          <ng-template appColumn="Name" [of]="list" let-group>{{ group.name }}</ng-template>
          <ng-template appColumn="Active members" [of]="list" let-group>{{
            group.memberCount | counted: 'member'
          }}</ng-template>
        </app-list>
        @if (shown) {
          <app-group-members
            role="region"
            [attr.aria-label]="'Members of ' + shown.name"
            [kind]="kind()"
            [group]="shown"
          />
        }
      </div>

      <app-form-dialog
        [heading]="'Add a ' + noun()"
        [editHeading]="'Rename ' + noun()"
        [action]="'Add ' + noun()"
        [form]="form"
      >
        <app-field name="name" label="Name" [hint]="wording().example" />
      </app-form-dialog>
    </app-page>
  `,
})
export class GroupsPage {
  readonly kind = input.required<GroupKind>();

  private readonly writer = inject(Writer);
  private readonly params = injectUrlParams();
  protected readonly isWide = injectWiderThan(62);
  protected readonly api = groupsApi;
  protected readonly noun = computed(() => GROUP_NOUNS[this.kind()]);
  protected readonly wording = computed(() => WORDING[this.kind()]);

  private readonly groups = query(groupsApi.list, () => ({ kind: this.kind(), limit: LIMITS.pageRows }));
  protected readonly chosen = linkedSignal<{ groups: Group[]; asked?: string }, Group | undefined>({
    source: () => ({ groups: (this.isWide() && this.groups.data()?.items) || [], asked: this.params.get('chosen') }),
    // A colleague's new group may sort first, and must not take the place of the one that people are being added to.
    computation: ({ groups, asked }, before) =>
      groups.find(({ id }) => id === asked) ?? groups.find(({ id }) => id === before?.value?.id) ?? groups[0],
  });

  protected readonly form = routeForm(groupsApi.create, {
    update: groupsApi.rename,
    fields: { name: '' },
    input: ({ name }) => ({ kind: this.kind(), name }),
    queue: ({ name }) => ({ label: `Save ${this.noun()} ${name}` }),
    done: ({ name }) => `${name} saved`,
    after: (group) => this.choose(group),
  });

  protected readonly actions = computed<Action[]>(() => [
    { label: `Add a ${this.noun()}`, icon: add, primary: true, run: () => this.form.open() },
  ]);
  protected readonly link = ({ id }: Group): string => `/${this.kind()}/${id}`;
  protected readonly choose = ({ id }: Pick<Group, 'id'>): void =>
    this.params.set({ chosen: id, 'member-q': null, 'member-page': null });

  protected readonly rowActions = (group: Group): Action[] => [
    { label: 'Rename', run: () => this.form.edit(group) },
    { label: 'Delete', danger: true, hidden: group.memberCount > 0, run: () => this.remove(group) },
  ];

  private remove({ id, name }: Group): Promise<unknown> {
    return this.writer.write(
      groupsApi.remove,
      { kind: this.kind(), id },
      {
        confirm: { title: `Delete ${name}?`, message: 'It has no active members.', action: 'Delete', danger: true },
        queue: { label: `Delete ${name}` },
        done: `${name} deleted`,
      },
    );
  }
}

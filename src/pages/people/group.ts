import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { groupsApi, type GroupKind } from '#models/people/groups.api';
import { query } from '../../data/query';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { GroupMembers } from './group-members';

/** One cohort or department, where there is no room to show it beside the list. */
@Component({
  selector: 'app-group',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [GroupMembers, Page, State],
  template: `
    <app-page [back]="'/' + kind()" [heading]="group.data()?.name ?? 'Members'">
      <app-state [of]="group" />
      @if (group.data(); as group) {
        <app-group-members [kind]="kind()" [group]="group" />
      }
    </app-page>
  `,
})
export class GroupPage {
  readonly kind = input.required<GroupKind>();
  readonly id = input.required<string>();

  protected readonly group = query(groupsApi.read, () => ({ kind: this.kind(), id: this.id() }));
}

import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { Reply } from '#models/base/contract';
import type { Role } from '#models/access/roles';
import { twoStepApi } from '#models/accounts/two-step.api';
import { query } from '../../data/query';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Stamp } from '../shared/feedback/stamp';
import { State } from '../shared/feedback/state';

type RolePolicy = Reply<typeof twoStepApi.policy>['roles'][number];

const GROUPS: Record<Role, string> = { student: 'Students', faculty: 'Faculty', admin: 'Administrators' };

@Component({
  selector: 'app-two-step-policy',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Stamp, State],
  template: `
    <section class="sheet flush">
      <div class="sheet-head"><h2>Two-step codes</h2></div>
      <app-state [of]="policy" />
      <ul class="rows">
        @for (group of policy.data()?.roles; track group.role) {
          <li class="row">
            <div class="grow">
              <p class="cluster">
                {{ groups[group.role] }}
                @if (group.required) {
                  <app-stamp tone="good">Required</app-stamp>
                }
              </p>
              <p class="soft small">{{ group.using | decimal }} of {{ group.people | decimal }} use them</p>
            </div>
            <button type="button" class="button" (click)="toggle(group)">
              {{ group.required ? 'Make optional' : 'Require' }}
              <span class="visually-hidden">for {{ groups[group.role] }}</span>
            </button>
          </li>
        }
      </ul>
    </section>
  `,
})
export class TwoStepPolicy {
  private readonly writer = inject(Writer);
  protected readonly groups = GROUPS;
  protected readonly policy = query(twoStepApi.policy, () => ({}));

  protected async toggle({ role, required, people, using }: RolePolicy): Promise<void> {
    const shown = (this.policy.data()?.roles ?? []).flatMap((group) => (group.required ? [group.role] : []));
    const roles = required ? shown.filter((other) => other !== role) : [...shown, role];
    const group = GROUPS[role].toLowerCase();
    const confirm = required
      ? {
          title: `Make two-step codes optional for ${group}?`,
          message: 'Those who use them keep them.',
          action: 'Make optional',
        }
      : {
          title: `Require two-step codes for ${group}?`,
          message: `From now, anyone without them (${people - using} of ${people}) can do nothing else until they have set them up.`,
          action: 'Require',
        };
    await this.writer.write(twoStepApi.setPolicy, { roles, opened: { roles: shown } }, { confirm, done: 'Saved' });
  }
}

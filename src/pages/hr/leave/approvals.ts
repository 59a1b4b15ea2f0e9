import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { LEAVE_TYPES } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Page } from '../../shared/layout/page';
import { routeForm } from '../../shared/forms/route-form';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { AwayCalendar } from './away-calendar';
import { LeaveHistory } from './history';
import { ApprovalQueue } from './queue';
import { LeaveTypePipe } from './wording';
import { RulesForm } from './rules-form';
import { Session } from '../../../services/accounts/session';

@Component({
  selector: 'app-leave-approvals',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RulesForm, ApprovalQueue, AwayCalendar, Field, FormDialog, LeaveHistory, LeaveTypePipe, Page, Tabs],
  template: `
    <app-page heading="Leave approvals" [actions]="actions()">
      <app-tabs #sections [tabs]="tabs">
        @switch (sections.current()) {
          @case ('all') {
            <app-leave-history />
          }
          @case ('calendar') {
            <app-away-calendar />
          }
          @default {
            <app-approval-queue />
          }
        }
      </app-tabs>
      <app-leave-rules-form />
      <app-form-dialog heading="Yearly allowances" [form]="allowances">
        <p class="soft">Days for each person in a calendar year. A request beyond it is flagged, not refused.</p>
        <div class="columns fields">
          @for (type of types; track type) {
            <app-field
              type="number"
              optional
              placeholder="No allowance"
              [name]="type"
              [label]="(type | leaveType) + ' leave'"
            />
          }
        </div>
      </app-form-dialog>
    </app-page>
  `,
})
export class ApprovalsPage {
  private readonly balance = query(leaveApi.balance, () => ({}));
  private readonly setsRules = inject(Session).can(leaveApi.setRules);
  private readonly rulesForm = viewChild.required(RulesForm);
  protected readonly types = LEAVE_TYPES;
  protected readonly tabs: Tab[] = [
    { id: 'waiting', label: 'Waiting' },
    { id: 'all', label: 'All requests' },
    { id: 'calendar', label: 'Who is away' },
  ];
  protected readonly allowances = routeForm(leaveApi.setAllowances, {
    fields: { casual: null, sick: null, earned: null, other: null },
    done: 'Allowances saved',
  });

  /** Not before the stored allowances are known, or saving would clear them. */
  protected readonly actions = computed<Action[]>(() => [
    {
      label: 'Working days',
      hidden: !this.setsRules,
      disabled: !this.balance.data()?.rules,
      run: (): void => {
        const rules = this.balance.data()?.rules;
        if (rules) this.rulesForm().open(rules);
      },
    },
    {
      label: 'Allowances',
      disabled: !this.balance.data(),
      run: () => this.allowances.open(this.balance.data()?.allowances),
    },
  ]);
}

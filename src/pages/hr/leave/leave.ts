import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import { daysOver, daysUsed } from '#models/hr/leave';
import { LEAVE_TYPES } from '#models/hr/leave-request';
import { leaveApi } from '#models/hr/leave.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import type { Action } from '../../shared/layout/action';
import { Figure } from '../../shared/layout/figure';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { AwayCalendar } from './away-calendar';
import { LeaveHistory } from './history';
import { RequestForm } from './request-form';
import { LeaveTypePipe } from './wording';

@Component({
  selector: 'app-leave',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AwayCalendar, Figure, FORMAT_PIPES, LeaveHistory, LeaveTypePipe, Page, RequestForm, Tabs],
  styles: '.segments { align-self: start; }',
  template: `
    <app-page heading="Leave" [actions]="actions">
      <app-tabs #sections [tabs]="tabs">
        @if (sections.current() === 'calendar') {
          <app-away-calendar />
        } @else {
          @if (balance.data()) {
            <div class="segments" role="group" aria-label="Year">
              @for (each of years; track each) {
                <button type="button" class="button" [attr.aria-pressed]="each === year()" (click)="year.set(each)">
                  {{ each }}
                </button>
              }
            </div>
            <div class="sheet figures">
              @for (use of uses(); track use.type) {
                <app-figure
                  [label]="(use.type | leaveType) + ', ' + year()"
                  [tone]="use.isOver ? 'warn' : 'neutral'"
                  [value]="use.used | counted: 'day'"
                >
                  {{ use.allowed === null ? 'taken or asked for' : 'of ' + use.allowed + ' allowed' }}
                </app-figure>
              }
            </div>
          }
          <app-leave-history [mine]="true" (create)="request().form.open()" />
        }
      </app-tabs>
      <app-leave-request-form [balance]="balance.data()" />
    </app-page>
  `,
})
export class LeavePage {
  protected readonly request = viewChild.required(RequestForm);
  protected readonly balance = query(leaveApi.balance, () => ({}));
  protected readonly year = signal(Number(inject(Formats).today().slice(0, 4)));
  protected readonly years = [this.year(), this.year() + 1];
  protected readonly tabs: Tab[] = [
    { id: 'requests', label: 'My requests' },
    { id: 'calendar', label: 'Who is away' },
  ];
  protected readonly actions: Action[] = [
    { label: 'Request leave', icon: add, primary: true, run: () => this.request().form.open() },
  ];

  protected readonly uses = computed(() =>
    LEAVE_TYPES.map((type) => {
      const balance = this.balance.data();
      const use = {
        used: daysUsed(balance?.held ?? [], type, this.year(), balance?.holidays),
        allowed: balance?.allowances[type] ?? null,
      };
      return { ...use, type, isOver: daysOver(use) > 0 };
    }),
  );
}

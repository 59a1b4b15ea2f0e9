import { ChangeDetectionStrategy, Component, effect, inject, untracked } from '@angular/core';
import {
  CAUSE_KEEPERS,
  CAUSE_LABELS,
  liftedBy,
  HOLD_CAUSES,
  HOLD_TARGETS,
  type HoldCause,
  type HoldException,
  type HoldTarget,
  TARGET_LABELS,
} from '#models/fees/holds/holds';
import { holdsApi } from '#models/fees/holds/holds.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { RouteFormView } from '../../shared/forms/form';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST } from '../../shared/lists/list';

@Component({
  selector: 'app-holds',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Page, State, RouteFormView, FormDialog, Field, Picker, LIST, FORMAT_PIPES],
  template: `
    <app-page
      heading="Holds"
      subheading="A hold tells the student how to lift it, and lifts by itself."
      [actions]="actions"
    >
      <app-state [of]="rules" />
      @if (rules.data()) {
        <form class="sheet" action="Save holds" [appForm]="form">
          <div class="columns">
            @for (cause of causes; track cause) {
              <fieldset [disabled]="!kept.includes(cause)">
                <legend class="field-label">{{ causeLabels[cause] }} will hold</legend>
                @for (target of targets; track target) {
                  <label class="check">
                    <input
                      type="checkbox"
                      [checked]="form.value()[cause].includes(target)"
                      (change)="toggle(cause, target)"
                    />
                    {{ targetLabels[target] }}
                  </label>
                }
                @if (cause === 'dues' && kept.includes(cause) && form.value().dues.length > 0) {
                  <app-field
                    name="tolerated"
                    type="money"
                    label="Only above"
                    hint="Smaller overdue sums hold nothing."
                  />
                }
              </fieldset>
            }
          </div>
        </form>
      }
      <h2>Exceptions</h2>
      <app-list
        #list
        noun="exception"
        emptyText="An exception lifts a hold for one student, until a day."
        [route]="api.exceptions"
        [actions]="rowActions"
        [nameOf]="nameOf"
      >
        <ng-template appColumn="Student" [of]="list" let-it>{{ it.studentName }}</ng-template>
        <ng-template appColumn="Lifts" [of]="list" let-it>{{ liftsOf(it) }}</ng-template>
        <ng-template appColumn="Until" labelled [of]="list" let-it>{{ it.until | day }}</ng-template>
        <ng-template appColumn="Reason" kind="desk" [of]="list" let-it>{{ it.reason ?? '–' }}</ng-template>
        <ng-template appColumn="Granted by" kind="desk" [of]="list" let-it>{{ it.grantorName }}</ng-template>
      </app-list>
      <app-form-dialog heading="Make an exception" action="Lift the hold" [form]="exception">
        <app-picker name="studentId" label="Student" [source]="students" />
        <div class="columns fields">
          <app-field name="cause" label="Despite" type="select" [options]="causeOptions" />
          <app-field name="target" label="Allow" type="select" placeholder="Everything" [options]="targetOptions" />
        </div>
        <app-field name="until" label="Until" type="date" />
        <app-field name="reason" label="Reason" hint="Kept in the audit log." />
      </app-form-dialog>
    </app-page>
  `,
})
export class HoldsPage {
  private readonly session = inject(Session);
  private readonly writer = inject(Writer);
  protected readonly api = holdsApi;
  protected readonly students = STUDENTS;
  protected readonly causes = HOLD_CAUSES;
  protected readonly targets = HOLD_TARGETS;
  protected readonly causeLabels = CAUSE_LABELS;
  protected readonly targetLabels = TARGET_LABELS;
  protected readonly kept = HOLD_CAUSES.filter((cause) => this.session.can(CAUSE_KEEPERS[cause]));
  protected readonly causeOptions = this.kept.map((value) => ({ value, label: CAUSE_LABELS[value] }));
  protected readonly targetOptions = optionsOf(TARGET_LABELS);
  protected readonly rules = query(holdsApi.rules, () => ({}));
  protected readonly form = routeForm(holdsApi.setRules, {
    fields: { dues: [] as HoldTarget[], attendance: [] as HoldTarget[], tolerated: 0 as number | null },
    done: 'Holds saved',
  });
  protected readonly exception = routeForm(holdsApi.except, {
    fields: {
      studentId: null as string | null,
      cause: this.kept[0],
      target: null as string | null,
      until: '',
      reason: '',
    },
    done: 'Hold lifted',
  });
  protected readonly actions: Action[] = [{ label: 'Make an exception', run: () => this.exception.open() }];
  protected readonly nameOf = ({ studentName }: HoldException): string => studentName;
  protected readonly liftsOf = liftedBy;
  protected readonly rowActions = ({ id, cause, studentName }: HoldException): Action[] => {
    const confirm = {
      title: `End the exception for ${studentName}?`,
      message: 'They are told.',
      action: 'End',
      danger: true,
    };
    const run = (): Promise<unknown> =>
      this.writer.write(holdsApi.endException, { id }, { confirm, done: 'Exception ended' });
    return [{ label: 'End now', danger: true, hidden: !this.kept.includes(cause), run }];
  };

  constructor() {
    effect(() => {
      const rules = this.rules.data();
      untracked(() => this.form.dirty() || this.form.reset(rules));
    });
  }

  protected toggle(cause: HoldCause, target: HoldTarget): void {
    const held = this.form.value()[cause];
    this.form.patch({ [cause]: held.includes(target) ? held.filter((other) => other !== target) : [...held, target] });
  }
}

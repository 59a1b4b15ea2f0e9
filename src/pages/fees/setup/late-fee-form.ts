import { ChangeDetectionStrategy, Component, effect, untracked } from '@angular/core';
import { feeRulesApi } from '#models/fees/setup.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { routeForm } from '../../shared/forms/route-form';

type Figure = number | null;

@Component({
  selector: 'app-late-fee-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [State, RouteFormView, Field],
  host: { class: 'stack narrow' },
  template: `
    <app-state [of]="setting" />
    @if (setting.data()) {
      <form class="sheet" action="Save" [appForm]="form">
        <app-field name="isOn" type="checkbox" label="Charge a late fee" />
        <p class="soft">
          It is charged once for each invoice, and credited back if the money turns out to have come in time. Invoices
          whose days of grace are already over are left alone.
        </p>
        @if (form.value().isOn) {
          <div class="columns fields">
            <app-field name="graceDays" label="Days of grace" type="number" />
            <app-field name="amount" label="Amount" type="money" />
            <app-field name="percent" label="Or a percentage" type="number" hint="Of what is left to pay." />
            <app-field name="cap" label="At most" type="money" optional />
          </div>
        }
      </form>
    }
  `,
})
export class LateFeeForm {
  protected readonly setting = query(feeRulesApi.lateFee, () => ({}));
  protected readonly form = routeForm(feeRulesApi.setLateFee, {
    fields: {
      isOn: false,
      graceDays: 7 as Figure,
      amount: null as Figure,
      percent: null as Figure,
      cap: null as Figure,
    },
    input: ({ isOn, ...rule }): object => ({ rule: isOn ? rule : null }),
    done: 'Late fee saved',
  });

  constructor() {
    effect(() => {
      const rule = this.setting.data()?.rule;
      untracked(() => this.form.dirty() || this.form.reset({ ...rule, isOn: !!rule }));
    });
  }
}

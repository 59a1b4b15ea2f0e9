import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { counted } from '#models/base/plural';
import { type TestMoney, testMoneyApi } from '#models/fees/cards.api';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { Notice } from '../shared/feedback/notice';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';

@Component({
  selector: 'app-test-money-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice, FORMAT_PIPES],
  template: `
    @let it = money.data();
    @if (it && it.payments > 0) {
      <app-notice [tone]="it.live ? 'bad' : 'info'">
        @if (it.live) {
          The card keys are live, and {{ it.amount | money }} from test cards still counts as paid.
        } @else {
          These figures include {{ it.amount | money }} from test cards. You can reverse it once the card keys are live.
        }
        @if (it.live) {
          <button noticeAction type="button" class="button" (click)="reverse(it)">Reverse test payments</button>
        }
      </app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class TestMoneyNotice {
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  protected readonly money = query(testMoneyApi.read, () => ({}));

  protected reverse({ payments, students, amount, invoices }: TestMoney): Promise<unknown> {
    const confirm = {
      title: `Reverse ${counted(payments, 'test payment')}, for ${this.formats.money(amount)}?`,
      message: `This reopens ${counted(invoices, 'invoice')}, and tells ${counted(students, 'student')}.`,
      action: 'Reverse',
      danger: true,
    };
    return this.writer.write(testMoneyApi.reverse, {}, { confirm, done: 'Test payments reversed' });
  }
}

import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { DeviceShare } from '../../../providers/share';
import { Session } from '../../../services/accounts/session';
import { Feedback } from '../../shared/feedback/feedback';

@Component({
  selector: 'app-recovery-codes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <p>If you lose your phone, each of these signs you in once. Keep them somewhere else. They are not shown again.</p>
    <ul class="mono" aria-label="Recovery codes">
      @for (code of codes(); track code) {
        <li>{{ code }}</li>
      }
    </ul>
    <div class="cluster">
      <button type="button" class="button grow" (click)="copy()">Copy</button>
      <button type="button" class="button grow" (click)="save()">Save as a file</button>
    </div>
  `,
  styles: `
    ul {
      margin: 0;
      padding: 12px 4px;
      border: var(--hairline);
      border-radius: var(--radius);
      background: var(--wash);
      line-height: 1.8;
      list-style: none;
      text-align: center;
      user-select: text;
    }
  `,
})
export class RecoveryCodes {
  readonly codes = input.required<string[]>();

  private readonly feedback = inject(Feedback);
  private readonly session = inject(Session);
  private readonly device = inject(DeviceShare);

  protected async copy(): Promise<void> {
    await navigator.clipboard.writeText(this.text()).then(
      () => this.feedback.toast('Codes copied'),
      () => this.feedback.toast('Select the codes to copy them.', 'bad'),
    );
  }

  protected async save(): Promise<void> {
    await this.feedback.run(() =>
      this.device.share(new File([this.text()], 'recovery-codes.txt', { type: 'text/plain' })),
    );
  }

  private text(): string {
    const title = `${this.session.institution()?.name} recovery codes for ${this.session.user()?.email}`;
    return [title, '', ...this.codes(), ''].join('\n');
  }
}

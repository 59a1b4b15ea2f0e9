import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Route } from '#models/base/contract';
import { securityApi } from '#models/accounts/security.api';
import { signOnApi } from '#models/accounts/sign-on.api';
import { twoStepApi } from '#models/accounts/two-step.api';
import type { User } from '#models/people/user';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import type { Question } from '../shared/feedback/question';
import { State } from '../shared/feedback/state';

/** What an administrator sees of someone's sign-in, and can take away. Their own is under Security. */
@Component({
  selector: 'app-person-security',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, State],
  template: `
    <section class="sheet rows">
      <div class="sheet-head"><h2>Sign-in</h2></div>
      @if (security.data(); as security) {
        <div class="row">
          <div class="grow">
            <p>Two-step codes</p>
            <p class="soft small">
              @if (security.twoStep.since; as since) {
                On since {{ since | day }}
              } @else {
                {{ security.twoStep.required ? 'Required, and not set up yet' : 'Off' }}
              }
            </p>
          </div>
          @if (security.twoStep.since && isOther()) {
            <button type="button" class="button" (click)="resetCodes()">Reset codes</button>
          }
        </div>
        @if (security.signOn; as signOn) {
          <div class="row">
            <div class="grow">
              <p>Single sign-on</p>
              <p class="soft small">{{ signOn.linkedAs ? 'Linked to ' + signOn.linkedAs : 'Not linked' }}</p>
            </div>
            @if (signOn.linkedAs && isOther()) {
              <button type="button" class="button" (click)="unlink()">Unlink</button>
            }
          </div>
        }
        <div class="row">
          <div class="grow">
            <p>{{ security.devices.length | counted: 'signed-in device' }}</p>
            @for (device of security.devices.slice(0, 5); track device.id) {
              <p class="soft small">{{ device.name }}, {{ device.activeAt | relative }}</p>
            }
          </div>
          @if (security.devices.length > 0 && isOther()) {
            <button type="button" class="button" (click)="signOut()">Sign them out</button>
          }
        </div>
      } @else {
        <app-state [of]="security" />
      }
    </section>
  `,
})
export class PersonSecurity {
  readonly person = input.required<Pick<User, 'id' | 'name'>>();

  private readonly writer = inject(Writer);
  private readonly session = inject(Session);
  protected readonly security = query(securityApi.ofPerson, () => ({ id: this.person().id }));
  protected readonly isOther = computed(() => this.person().id !== this.session.user()?.id);

  protected resetCodes(): void {
    this.takeAway(twoStepApi.reset, 'Two-step codes reset', {
      title: `Reset the two-step codes of ${this.person().name}?`,
      message:
        'First make sure that it is really them who asks. They are signed out everywhere, and can then sign in without a code.',
      action: 'Reset',
    });
  }

  protected unlink(): void {
    this.takeAway(signOnApi.unlinkPerson, 'Account unlinked', {
      title: `Unlink the single sign-on of ${this.person().name}?`,
      message: 'They can link an account again. To shut them out, deactivate them instead.',
      action: 'Unlink',
    });
  }

  protected signOut(): void {
    this.takeAway(securityApi.endDevicesOf, 'Signed out everywhere', {
      title: `Sign ${this.person().name} out everywhere?`,
      message: 'They can sign in again. If someone else knows their password, issue a temporary one instead.',
      action: 'Sign out',
    });
  }

  private takeAway(route: Route, done: string, question: Question): void {
    void this.writer.write(route, { id: this.person().id }, { confirm: { ...question, danger: true }, done });
  }
}

import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Person } from '#models/people/people.api';
import { Stamp } from '../shared/feedback/stamp';

/** Marks an account that is not in ordinary use. For one that is, it shows its content. */
@Component({
  selector: 'app-account-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: `
    @if (!person().active) {
      <app-stamp tone="bad">Deactivated</app-stamp>
    } @else if (person().invitedUntil) {
      <app-stamp tone="info">Invited</app-stamp>
    } @else if (person().passwordState === 'none') {
      <app-stamp>No invitation</app-stamp>
    } @else if (person().passwordState === 'temporary') {
      <app-stamp tone="warn">Temporary password</app-stamp>
    } @else {
      <ng-content />
    }
  `,
})
export class AccountStamp {
  readonly person = input.required<Person>();
}

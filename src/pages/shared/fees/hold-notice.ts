import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { groupBy } from '#models/base/group-by';
import { type HoldTarget, TARGET_LABELS } from '#models/fees/holds/holds';
import { holdsApi } from '#models/fees/holds/holds.api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Notice } from '../feedback/notice';

/** Says what is held for a student and how to lift it, and shows nothing while nothing is. */
@Component({
  selector: 'app-hold-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  template: `
    @for (hold of shown(); track hold.message) {
      <app-notice tone="warn" [heading]="'On hold: ' + hold.targets">{{ hold.message }}</app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class HoldNotice {
  /** By default, the student who is signed in. */
  readonly studentId = input<string>();
  readonly on = input<HoldTarget>();

  private readonly session = inject(Session);
  private readonly holds = query(holdsApi.ofStudent, () => {
    const id = this.studentId() ?? (this.session.role() === 'student' ? this.session.user()?.id : undefined);
    return id ? { id } : undefined;
  });
  protected readonly shown = computed(() => {
    const holds = (this.holds.data()?.items ?? []).filter(({ on }) => on === (this.on() ?? on));
    return Array.from(
      groupBy(holds, ({ message }) => message),
      ([message, same]) => ({
        message,
        targets: same.map(({ on }) => TARGET_LABELS[on]).join(', '),
      }),
    );
  });
}

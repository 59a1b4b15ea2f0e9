import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Api } from '#models/base/contract';
import { Connection } from '../../../data/connection';
import { Outbox } from '../../../data/outbox';
import { Notice } from './notice';

/** Names the queued writes to these routes, for a screen whose list shows only what the server has. */
@Component({
  selector: 'app-unsent-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice, RouterLink],
  host: { '[hidden]': '!labels()' },
  template: `
    @if (labels()) {
      <app-notice tone="warn" heading="Not sent yet"
        >{{ labels() }}<a noticeAction class="button" routerLink="/outbox">Review</a></app-notice
      >
    }
  `,
})
export class UnsentNotice {
  readonly api = input.required<Api>();

  private readonly outbox = inject(Outbox);
  private readonly connection = inject(Connection);

  /** Online, a write passes through the outbox too quickly to be worth a notice. */
  protected readonly labels = computed(() => {
    const paths = Object.values(this.api()).map(({ path }) => path);
    const waiting = this.connection.online()
      ? []
      : this.outbox.unsent().filter(({ route }) => paths.includes(route.path));
    return waiting.map(({ label }) => label).join('; ');
  });
}

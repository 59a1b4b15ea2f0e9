import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { ActivatedRoute, RouterLink } from '@angular/router';
import { listedFew } from '#models/base/plural';
import type { Tag } from '#models/base/tags';
import { TIMING } from '../../../config/timing';
import { Connection } from '../../../data/connection';
import { Drafts } from '../../../data/drafts';
import { Outbox } from '../../../data/outbox';
import { ScreenTags } from '../../../data/screen-tags';
import { Notice } from './notice';

/** These take effect on the device at once, so there is nothing to wait for. */
const IMMEDIATE: readonly Tag[] = ['preferences', 'notifications'];

/** Heads every page: names the work on this device that would change what the page reads. */
@Component({
  selector: 'app-unsent-work',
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
export class UnsentWork {
  private readonly outbox = inject(Outbox);
  private readonly drafts = inject(Drafts);
  private readonly connection = inject(Connection);
  private readonly reads = inject(ScreenTags).current();
  private readonly path = `/${inject(ActivatedRoute).snapshot.url.join('/')}`;

  protected readonly labels = computed(() => {
    // Online, a write usually passes through the outbox too quickly to be worth a notice.
    const isStuck = (queuedAt: string): boolean =>
      !this.connection.online() || Date.now() - Date.parse(queuedAt) > TIMING.formWaitMs;
    const queued = this.outbox
      .unsent()
      .flatMap(({ label, route, queuedAt }) => (isStuck(queuedAt) ? { label, ...route } : []));
    const leftElsewhere = this.drafts.listed().filter(({ link }) => link.split('?')[0] !== this.path);
    const read = this.reads().flat();
    // A quiz's answers have no tags, and their time is running, so every page names them.
    const here = [...queued, ...leftElsewhere].filter(
      ({ tags }) => tags.length === 0 || tags.some((tag) => read.includes(tag) && !IMMEDIATE.includes(tag)),
    );
    return listedFew([...new Set(here.map(({ label }) => label))]);
  });
}

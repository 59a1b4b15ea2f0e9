import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import { announcementsApi } from '#models/messages/announcements.api';
import { query } from '../../../data/query';
import { Page } from '../../shared/layout/page';
import { State } from '../../shared/feedback/state';
import { AnnouncementView } from './announcement-view';

@Component({
  selector: 'app-announcement',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AnnouncementView, Page, State],
  template: `
    <app-page back="/announcements" narrow [heading]="announcement()?.title">
      @if (announcement(); as announcement) {
        <app-announcement-view [announcement]="announcement" (withdrawn)="router.navigate(['/announcements'])" />
      } @else {
        <app-state [of]="list.loading() ? list : single" />
      }
    </app-page>
  `,
})
export class AnnouncementPage {
  readonly id = input.required<string>();
  protected readonly router = inject(Router);
  // The saved list holds the latest ones whole, so they open offline without ever having been opened.
  protected readonly list = query(announcementsApi.list, () => ({}));
  private readonly listed = computed(() => this.list.data()?.items.find(({ id }) => id === this.id()));
  protected readonly single = query(announcementsApi.read, () =>
    this.list.loading() || this.listed() ? undefined : { id: this.id() },
  );
  protected readonly announcement = computed(() => this.listed() ?? this.single.data());
}

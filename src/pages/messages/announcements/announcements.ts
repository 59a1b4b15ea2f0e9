import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { add } from 'ionicons/icons';
import type { Announcement } from '#models/messages/announcement';
import { announcementsApi } from '#models/messages/announcements.api';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type List } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { Stamp } from '../../shared/feedback/stamp';
import { injectUrlParams } from '../../shared/lists/url-params';
import { injectWiderThan } from '../../shared/layout/width';
import { AnnouncementView } from './announcement-view';
import { Composer } from './composer';

@Component({
  selector: 'app-announcements',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AnnouncementView, Composer, FORMAT_PIPES, LIST, Page, Stamp],
  template: `
    <app-page heading="Announcements" [actions]="actions">
      <div [class.split]="isWide()">
        <app-list
          #list
          noun="announcement"
          emptyText="News from the college and your courses appears here."
          [createLabel]="mayPost ? 'Write the first one' : undefined"
          [route]="api.list"
          [open]="open"
          [current]="beside()?.id"
          (create)="compose()"
        >
          <ng-template appColumn="Title" [of]="list" let-item>{{ item.title }}</ng-template>
          <ng-template appColumn="To" [of]="list" let-item>{{ item.audienceName }}</ng-template>
          <ng-template appColumn="Posted" [of]="list" let-item>{{ item.createdAt | relative }}</ng-template>
          <ng-template appColumn="Pinned" kind="end" [of]="list" let-item>
            @if (item.pinned) {
              <app-stamp tone="info">Pinned</app-stamp>
            }
          </ng-template>
        </app-list>
        @if (beside(); as announcement) {
          <app-announcement-view [announcement]="announcement"
            ><h2>{{ announcement.title }}</h2></app-announcement-view
          >
        }
      </div>
      @if (mayPost) {
        <app-announcement-composer />
      }
    </app-page>
  `,
  styles: 'app-list:only-child { grid-column: 1 / -1; }',
})
export class AnnouncementsPage {
  private readonly router = inject(Router);
  private readonly params = injectUrlParams();
  private readonly list = viewChild<List<typeof announcementsApi.list>>('list');
  private readonly composer = viewChild(Composer);
  protected readonly api = announcementsApi;
  protected readonly mayPost = inject(Session).role() !== 'student';
  protected readonly isWide = injectWiderThan(62);
  protected readonly actions: Action[] = [
    { label: 'Write', icon: add, primary: true, hidden: !this.mayPost, run: () => this.compose() },
  ];

  protected readonly open = ({ id }: Announcement): unknown =>
    this.isWide() ? this.params.set({ open: id }) : this.router.navigate(['/announcements', id]);

  /** The one shown beside the list, where there is room. */
  protected readonly beside = computed(() => {
    const items = this.isWide() ? (this.list()?.items() ?? []) : [];
    return items.find(({ id }) => id === this.params.get('open')) ?? items[0];
  });

  protected compose(): void {
    this.composer()?.compose();
  }
}

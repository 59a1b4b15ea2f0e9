import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Router } from '@angular/router';
import { notificationsApi, type Notification } from '#models/notifications.api';
import { Notifications } from '../../services/notifications';
import { Push } from '../../services/push';
import type { Action } from '../shared/action';
import { Feedback } from '../shared/feedback';
import { FORMAT_PIPES } from '../shared/format-pipes';
import { LIST, type Filter } from '../shared/list';
import { Page } from '../shared/page';
import { PushHint } from '../shared/push-hint';
import { Stamp } from '../shared/stamp';

@Component({
  selector: 'app-notifications',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST, Page, PushHint, Stamp],
  template: `
    <app-page heading="Notifications" narrow [actions]="actions()">
      @if (push.state() === 'unasked') {
        <app-push-hint />
      }
      <app-list
        #list
        noun="notification"
        emptyText="Results, deadlines and class changes appear here as they happen."
        [asRows]="true"
        [route]="route"
        [filters]="filters"
        [open]="open"
      >
        <ng-template appColumn="Notification" [of]="list" let-item>
          <span [style.font-weight]="notifications.isUnread(item) ? null : 400">{{ item.title }}</span>
        </ng-template>
        <ng-template appColumn="Details" [of]="list" let-item>{{ item.body }}</ng-template>
        <ng-template appColumn="When" [of]="list" let-item
          ><span class="nowrap">{{ item.createdAt | relative }}</span></ng-template
        >
        <ng-template appColumn="Status" kind="end" [of]="list" let-item>
          @if (notifications.isUnread(item)) {
            <app-stamp tone="info">New</app-stamp>
          }
        </ng-template>
      </app-list>
    </app-page>
  `,
})
export class NotificationsPage {
  private readonly router = inject(Router);
  private readonly feedback = inject(Feedback);
  protected readonly notifications = inject(Notifications);
  protected readonly push = inject(Push);
  protected readonly route = notificationsApi.list;
  protected readonly filters: Filter[] = [
    { name: 'unread', label: 'Show', all: 'All', options: [{ value: true, label: 'Unread' }] },
  ];

  protected readonly actions = computed<Action[]>(() => [
    {
      label: 'Mark all read',
      hidden: this.notifications.unread() === 0,
      run: () => this.feedback.run(() => this.notifications.markAllRead()),
    },
  ]);

  protected readonly open = (item: Notification): Promise<unknown> => {
    if (this.notifications.isUnread(item)) void this.feedback.run(() => this.notifications.markRead(item.id));
    return this.router.navigateByUrl(item.link);
  };
}

import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { Router } from '@angular/router';
import { isMessage, notificationsApi, type Notification } from '#models/messages/notifications.api';
import { Notifications } from '../../../services/messages/notifications';
import { Push } from '../../../services/messages/push';
import type { Action } from '../../shared/layout/action';
import { Dialog } from '../../shared/layout/dialog';
import { Feedback } from '../../shared/feedback/feedback';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { LIST, type Filter } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { PushHint } from '../../shared/messages/push-hint';
import { Stamp } from '../../shared/feedback/stamp';

const EXCERPT_LENGTH = 120;

@Component({
  selector: 'app-notifications',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, LinkedText, LIST, Page, PushHint, Stamp],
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
        <ng-template appColumn="Details" [of]="list" let-item>{{ excerpt(item) }}</ng-template>
        <ng-template appColumn="When" [of]="list" let-item
          ><span class="nowrap">{{ item.createdAt | relative }}</span></ng-template
        >
        <ng-template appColumn="Status" kind="end" [of]="list" let-item>
          @if (notifications.isUnread(item)) {
            <app-stamp tone="info">New</app-stamp>
          }
        </ng-template>
      </app-list>
      <app-dialog [heading]="message()?.title ?? ''" [(open)]="reading">
        @if (message(); as message) {
          <p class="soft small">{{ message.createdAt | dateTime }}</p>
          <app-linked-text [text]="message.body" />
        }
      </app-dialog>
    </app-page>
  `,
})
export class NotificationsPage {
  private readonly router = inject(Router);
  private readonly feedback = inject(Feedback);
  protected readonly notifications = inject(Notifications);
  protected readonly push = inject(Push);
  protected readonly route = notificationsApi.list;
  protected readonly message = signal<Notification | undefined>(undefined);
  protected readonly reading = signal(false);
  protected readonly filters: Filter[] = [
    { name: 'unread', label: 'Status', options: [{ value: true, label: 'Unread' }] },
  ];

  protected readonly actions = computed<Action[]>(() => [
    {
      label: 'Mark all read',
      hidden: this.notifications.unread() === 0,
      run: () => this.feedback.run(() => this.notifications.markAllRead()),
    },
  ]);

  protected readonly open = (item: Notification): unknown => {
    if (this.notifications.isUnread(item)) void this.feedback.run(() => this.notifications.markRead(item.id));
    if (!isMessage(item)) return this.router.navigateByUrl(item.link);
    this.message.set(item);
    return this.reading.set(true);
  };

  protected excerpt(item: Notification): string {
    if (!isMessage(item) || item.body.length <= EXCERPT_LENGTH) return item.body;
    return `${item.body.slice(0, EXCERPT_LENGTH).replace(/\s+\S*$/, '')}…`;
  }
}

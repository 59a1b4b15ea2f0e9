import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { notificationsOutline } from 'ionicons/icons';
import { Notifications } from '../../../services/messages/notifications';

@Component({
  selector: 'app-bell',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IonIcon, RouterLink],
  template: `
    <a
      class="button icon"
      routerLink="/notifications"
      [attr.aria-label]="unread() ? 'Notifications, ' + unread() + ' unread' : 'Notifications'"
    >
      <ion-icon [icon]="icon" aria-hidden="true" />
      @if (unread()) {
        <span aria-hidden="true">{{ unread() > 99 ? '99+' : unread() }}</span>
      }
    </a>
  `,
  styles: `
    a {
      position: relative;
    }
    span {
      position: absolute;
      inset-block-start: 2px;
      inset-inline-end: 0;
      min-inline-size: 18px;
      padding-inline: 4px;
      border-radius: 9px;
      background: var(--accent);
      color: var(--paper);
      font-size: 11px;
      line-height: 18px;
      text-align: center;
    }
  `,
})
export class Bell {
  protected readonly icon = notificationsOutline;
  protected readonly unread = inject(Notifications).unread;
}

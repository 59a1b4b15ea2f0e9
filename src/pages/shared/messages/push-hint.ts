import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Push } from '../../../services/messages/push';
import { Notice } from '../feedback/notice';

/** Says whether alerts reach this device, and how to turn them on. */
@Component({
  selector: 'app-push-hint',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  template: `
    @switch (push.state()) {
      @case ('unasked') {
        <app-notice tone="info">
          Hear of results and class changes even when the app is closed.
          <button noticeAction type="button" class="button" (click)="push.turnOn()">Turn on alerts</button>
        </app-notice>
      }
      @case ('denied') {
        <app-notice tone="warn" heading="Notifications are blocked on this device">
          Alerts appear only in the app's list. To get them here too, allow notifications for this app in your browser's
          or phone's settings.
        </app-notice>
      }
      @case ('failed') {
        <app-notice tone="warn">
          This device could not be signed up for alerts, so they appear only in the app's list.
          <button noticeAction type="button" class="button" (click)="push.register()">Try again</button>
        </app-notice>
      }
      @case ('unsupported') {
        <app-notice tone="info">This browser cannot show alerts, so they appear only in the app's list.</app-notice>
      }
      @case ('notSetUp') {
        <app-notice tone="info"
          >Your college does not push alerts to this kind of device, so they appear only in the app's list.</app-notice
        >
      }
      @case ('on') {
        <app-notice tone="good">Alerts are on for this device.</app-notice>
      }
    }
  `,
})
export class PushHint {
  protected readonly push = inject(Push);
}

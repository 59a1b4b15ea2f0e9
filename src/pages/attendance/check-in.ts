import { ChangeDetectionStrategy, Component, effect, signal, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { checkInApi, CODE_DIGITS } from '#models/attendance/check-in.api';
import type { Reply } from '#models/base/contract';
import { Field } from '../shared/forms/field';
import { RouteFormView } from '../shared/forms/form';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { urlParam } from '../shared/lists/url-params';
import { StatusStamp } from './status-stamp';

@Component({
  selector: 'app-check-in',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FORMAT_PIPES, Page, RouteFormView, RouterLink, StatusStamp],
  template: `
    <app-page heading="Check in" back="/attendance" narrow>
      @if (arrival(); as arrival) {
        <div class="sheet stack" role="status">
          <div class="cluster between">
            <h2>{{ arrival.alreadyMarked ? 'You were already marked' : 'You are checked in' }}</h2>
            <app-status-stamp [status]="arrival.status" />
          </div>
          <p>
            {{ arrival.code }} {{ arrival.title }}<br /><span class="soft">{{ arrival.start | dateTime }}</span>
          </p>
          @if (arrival.status === 'absent') {
            <p>Checking in never changes a mark. Ask your lecturer to correct it.</p>
          }
          <div class="cluster">
            <a class="button primary" [routerLink]="['/attendance', arrival.courseId]">See my attendance</a>
            <button type="button" class="button" (click)="startAgain()">Enter another code</button>
          </div>
        </div>
      } @else {
        <form class="sheet" [appForm]="form" action="Check in">
          <app-field name="code" label="Code" type="digits" autocomplete="off" [hint]="hint" />
        </form>
      }
    </app-page>
  `,
})
export class CheckInPage {
  private readonly scanned = urlParam('code');

  protected readonly hint = `Type the ${CODE_DIGITS} digits on your lecturer's screen, or scan its QR code with your camera.`;
  protected readonly arrival = signal<Reply<typeof checkInApi.enter> | undefined>(undefined);
  protected readonly form = routeForm(checkInApi.enter, {
    fields: { code: '' },
    askBeforeLeaving: false,
    after: (reply) => this.arrival.set(reply),
  });

  constructor() {
    effect(() => {
      const code = this.scanned();
      if (code) untracked(() => void this.enter(code));
    });
  }

  protected startAgain(code = ''): void {
    this.arrival.set(undefined);
    this.form.reset({ code });
  }

  private async enter(code: string): Promise<void> {
    this.startAgain(code);
    // Left in the address, it would be tried again on a reload and count as a wrong guess.
    if (await this.form.submit()) this.scanned.set(null);
  }
}

import { ChangeDetectionStrategy, Component, inject, model, signal } from '@angular/core';
import { calendarApi } from '#models/timetable/calendar.api';
import { Api } from '../../data/api';
import { query } from '../../data/query';
import { ActionButton } from '../shared/layout/action-button';
import type { Action } from '../shared/layout/action';
import { Copyable } from '../shared/layout/copyable';
import { Dialog } from '../shared/layout/dialog';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { State } from '../shared/feedback/state';

@Component({
  selector: 'app-calendar-link',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Copyable, Dialog, FORMAT_PIPES, State],
  template: `
    <app-dialog heading="Add to my calendar" [(open)]="open">
      <p>A private link puts your classes, due dates and exam papers in Google, Apple or Outlook Calendar.</p>
      <app-state [of]="status" />
      @if (url(); as url) {
        <app-copyable label="Calendar link" [value]="url" />
        <p class="soft">
          In your calendar, choose “Subscribe” or “Add from URL” and paste it. It is shown only now, and anyone who has
          it can see your timetable. Some calendars take a day to show a change.
        </p>
      } @else if (status.data(); as status) {
        @if (status.createdAt) {
          <p class="soft">
            You made a link on {{ status.createdAt | day }}. A new one stops it from working, and so does a new password
            or signing out everywhere.
          </p>
        }
        <div class="cluster">
          <app-action-button
            [action]="{ label: status.createdAt ? 'Make a new link' : 'Make my link', primary: true, run: create }"
          />
          @if (status.createdAt) {
            <app-action-button [action]="revoke" />
          }
        </div>
      }
    </app-dialog>
  `,
})
export class CalendarLink {
  readonly open = model(false);
  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  protected readonly status = query(calendarApi.status, () => (this.open() ? {} : undefined));
  protected readonly url = signal<string | undefined>(undefined);

  protected readonly create = async (): Promise<void> => {
    this.url.set((await this.feedback.run(() => this.api.call(calendarApi.create, {})))?.url);
  };

  protected readonly revoke: Action = {
    label: 'Turn the link off',
    danger: true,
    run: () => this.writer.write(calendarApi.revoke, {}, { done: 'The link no longer works' }),
  };

  constructor() {
    this.open.subscribe(() => this.url.set(undefined));
  }
}

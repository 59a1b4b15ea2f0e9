import { ChangeDetectionStrategy, Component, computed, effect, inject, input, output, viewChild } from '@angular/core';
import { mayEdit, type Announcement } from '#models/messages/announcement';
import { announcementsApi } from '#models/messages/announcements.api';
import { isStaff } from '#models/access/roles';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { Writer } from '../../shared/feedback/writer';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { Composer } from './composer';
import { FileLink } from '../../shared/files/file-link';
import { Notifications } from '../../../services/messages/notifications';

@Component({
  selector: 'app-announcement-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Composer, FileLink, FORMAT_PIPES, LinkedText],
  template: `
    @let item = announcement();
    <article class="sheet stack">
      <div class="stack tight">
        <ng-content />
        <p class="soft small">
          {{ item.authorName }} to {{ item.audienceName }} · {{ item.createdAt | dateTime }}
          @if (item.editedAt) {
            · edited {{ item.editedAt | relative }}
          }
        </p>
      </div>
      <app-linked-text [text]="item.body" />
      @if (item.attachment; as file) {
        <div><app-file-link [file]="file" /></div>
      }
      @if (isEditable()) {
        <div class="cluster">
          <button type="button" class="button" (click)="composer()?.edit(item)">Edit</button>
          <app-action-button [action]="pin()" />
          <app-action-button [action]="withdraw" />
        </div>
      }
      <!-- Beside the list, a new post can take this one's place while it is being edited. -->
      @if (isStaff) {
        <app-announcement-composer />
      }
    </article>
  `,
})
export class AnnouncementView {
  readonly announcement = input.required<Announcement>();
  readonly withdrawn = output();
  private readonly writer = inject(Writer);
  private readonly user = inject(Session).user;
  protected readonly isStaff = isStaff(this.user()?.role ?? 'student');
  protected readonly composer = viewChild(Composer);

  constructor() {
    const notifications = inject(Notifications);
    const id = computed(() => this.announcement().id);
    effect(() => notifications.readThoseAbout(`/announcements/${id()}`));
  }

  protected readonly isEditable = computed(() => {
    const user = this.user();
    return user !== null && mayEdit(user, this.announcement());
  });

  protected readonly pin = computed<Action>(() => {
    const { id, title, pinned } = this.announcement();
    const label = pinned ? 'Unpin' : 'Pin';
    return {
      label,
      run: () =>
        this.writer.write(
          announcementsApi.update,
          { id, pinned: !pinned },
          { queue: { label: `${label} “${title}”` } },
        ),
    };
  });

  protected readonly withdraw: Action = {
    label: 'Withdraw',
    danger: true,
    run: async () => {
      const { id, title } = this.announcement();
      const confirm = {
        title: `Withdraw “${title}”?`,
        message: 'It disappears for everyone, and cannot be put back.',
        action: 'Withdraw',
        danger: true,
      };
      const options = { confirm, done: 'Announcement withdrawn', queue: { label: `Withdraw “${title}”` } };
      if (await this.writer.write(announcementsApi.withdraw, { id }, options)) this.withdrawn.emit();
    },
  };
}

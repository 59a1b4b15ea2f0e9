import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { recipientsOf, ROLE_AUDIENCES, type Announcement, type Audience } from '#models/messages/announcement';
import { announcementsApi } from '#models/messages/announcements.api';
import { counted } from '#models/base/plural';
import { query } from '../../../data/query';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { COURSES } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';

function audienceOf({ to, courseId }: { to: string; courseId: string | null }): Audience {
  if (to === 'course') return { type: to, value: courseId };
  return to === 'all' ? { type: to } : { type: 'role', value: to };
}

@Component({
  selector: 'app-announcement-composer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, Picker],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog
      heading="New announcement"
      editHeading="Edit announcement"
      wide
      [action]="postLabel()"
      [form]="form"
    >
      @if (!form.editingId()) {
        <app-field name="to" label="To" type="select" [options]="audiences" />
        @if (form.value().to === 'course') {
          <app-picker name="courseId" label="Course" [source]="courses" />
        }
      }
      <app-field
        name="title"
        label="Title"
        hint="It may show on a locked phone, so keep marks and amounts out of it."
      />
      <app-field
        name="body"
        label="Message"
        type="multiline"
        hint="Plain text. Web addresses become links."
        [rows]="7"
      />
      <app-field name="pinned" label="Pin to the top" type="checkbox" />
    </app-form-dialog>
  `,
})
export class Composer {
  protected readonly courses = COURSES;
  protected readonly audiences = optionsOf({ course: 'One course', ...ROLE_AUDIENCES, all: 'Everyone' });

  protected readonly form = routeForm(announcementsApi.create, {
    update: announcementsApi.update,
    fields: { to: 'course', courseId: null as string | null, title: '', body: '', pinned: false },
    input: (value) => ({ ...value, audience: audienceOf(value) }),
    check: ({ to, courseId }) => (to === 'course' && !courseId ? { courseId: 'Choose a course.' } : undefined),
    queue: ({ title }) => ({ label: `Announcement “${title}”` }),
    done: (): string => (this.form.editingId() ? 'Announcement saved' : 'Announcement posted'),
  });

  private readonly recipients = query(announcementsApi.countRecipients, () => {
    const audience = audienceOf(this.form.value());
    return this.form.isOpen() && !this.form.editingId() && recipientsOf(audience) ? audience : undefined;
  });

  protected readonly postLabel = computed(() => {
    const count = this.recipients.data()?.count;
    return count === undefined ? 'Post' : `Post to ${counted(count, 'person')}`;
  });

  compose(): void {
    this.form.open();
  }

  edit(announcement: Announcement): void {
    this.form.edit({ ...announcement, to: 'all' });
  }
}

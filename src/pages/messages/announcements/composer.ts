import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { recipientsOf, ROLE_AUDIENCES, type Announcement, type Audience } from '#models/messages/announcement';
import { announcementsApi } from '#models/messages/announcements.api';
import { counted } from '#models/base/plural';
import type { StoredFile } from '#models/files/files.api';
import { query } from '../../../data/query';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { COURSES } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import { Attachment } from '../../shared/files/attachment';
import { FileField } from '../../shared/files/file-field';
import { groupOptions } from '../../shared/forms/choices';
import { Session } from '../../../services/accounts/session';

const PICKED = { course: 'Choose a course.', cohort: 'Choose a cohort.', department: 'Choose a department.' };
type Choices = { to: string } & Record<`${keyof typeof PICKED}Id`, string | null>;

function isPicked(to: string): to is keyof typeof PICKED {
  return to in PICKED;
}

function audienceOf(choices: Choices): Audience {
  const { to } = choices;
  if (isPicked(to)) return { type: to, value: choices[`${to}Id`] };
  return to === 'all' ? { type: to } : { type: 'role', value: to };
}

@Component({
  selector: 'app-announcement-composer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FileField, FormDialog, Picker],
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
        } @else if (form.value().to === 'cohort') {
          <app-field name="cohortId" label="Cohort" type="select" [options]="cohorts()" />
        } @else if (form.value().to === 'department') {
          <app-field name="departmentId" label="Department" type="select" [options]="departments()" />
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
      <app-file-field name="fileId" label="Attachment" optional [current]="attached()" [attachment]="attachment" />
      <app-field name="pinned" label="Pin to the top" type="checkbox" />
    </app-form-dialog>
  `,
})
export class Composer {
  protected readonly courses = COURSES;
  private readonly isOffice = inject(Session).oversees(announcementsApi.create);
  protected readonly cohorts = groupOptions('cohorts', (): boolean => this.form.value().to === 'cohort');
  protected readonly departments = groupOptions('departments', (): boolean => this.form.value().to === 'department');
  protected readonly attachment = new Attachment();
  protected readonly attached = signal<StoredFile | null>(null);
  protected readonly audiences = optionsOf({
    course: 'One course',
    ...(this.isOffice && { cohort: 'One cohort', department: 'One department' }),
    ...ROLE_AUDIENCES,
    all: 'Everyone',
  });

  protected readonly form = routeForm(announcementsApi.create, {
    update: announcementsApi.update,
    fields: {
      to: 'course',
      courseId: null as string | null,
      cohortId: null as string | null,
      departmentId: null as string | null,
      title: '',
      body: '',
      fileId: null as string | null,
      pinned: false,
    },
    attachment: this.attachment,
    about: [this.attached],
    input: (value) => ({ ...value, audience: audienceOf(value) }),
    check: ({ to, ...picks }) => (isPicked(to) && !picks[`${to}Id`] ? { [`${to}Id`]: PICKED[to] } : undefined),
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
    this.attached.set(null);
    this.form.open();
  }

  edit(announcement: Announcement): void {
    this.attached.set(announcement.attachment);
    this.form.edit({ ...announcement, to: 'all', fileId: announcement.attachment?.id ?? null });
  }
}

import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { counted } from '#models/base/plural';
import { threadsApi, type ThreadSummary } from '#models/coursework/threads.api';
import { Outbox } from '../../../data/outbox';
import { Session } from '../../../services/accounts/session';
import { FORMAT_PIPES } from '../layout/format-pipes';
import { Stamp } from '../feedback/stamp';
import { Field } from '../forms/field';
import type { Option } from '../forms/field-types';
import { FormDialog } from '../forms/form-dialog';
import { routeForm } from '../forms/route-form';
import { LIST, type Filter } from '../lists/list';
import { TextEditor } from '../text/text-editor';

/** The questions on a course, or on one of its assignments, with the form for asking one. */
@Component({
  selector: 'app-thread-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FORMAT_PIPES, FormDialog, LIST, Stamp, TextEditor],
  templateUrl: './thread-list.html',
})
export class ThreadList {
  readonly courseId = input.required<string>();
  readonly assignmentId = input<string>();

  private readonly asked = inject(Outbox).pending(threadsApi.ask);
  protected readonly isStudent = inject(Session).role() === 'student';
  protected readonly askLabel = this.isStudent ? 'Ask a question' : 'Start a thread';
  protected readonly route = threadsApi.list;
  protected readonly link = ({ id }: ThreadSummary): string => `/threads/${id}`;
  protected readonly audiences: Option[] = [
    { value: false, label: 'The class and the lecturers' },
    { value: true, label: 'Only the lecturers' },
  ];
  protected readonly filters: Filter[] = [
    {
      name: 'status',
      label: 'Status',
      options: [
        { value: 'waiting', label: 'Waiting' },
        { value: 'answered', label: 'Answered' },
      ],
    },
  ];
  protected readonly unsent = computed(() =>
    this.asked().filter(
      (entry) =>
        entry.state === 'queued' &&
        entry.input.id === this.courseId() &&
        (!this.assignmentId() || entry.input.assignmentId === this.assignmentId()),
    ),
  );
  protected readonly form = routeForm(threadsApi.ask, {
    fields: { title: '', body: '', onlyLecturers: false },
    queue: ({ title }) => ({ label: `Question: ${title}` }),
    done: 'Posted',
  });

  protected ask(): void {
    this.form.open({}, { id: this.courseId(), assignmentId: this.assignmentId() });
  }

  protected factsOf({ audience, authorName, studentName, assignmentTitle, replies }: ThreadSummary): string {
    const from = audience === 'student' && !this.isStudent ? `To ${studentName}` : authorName;
    return [from, !this.assignmentId() && assignmentTitle, replies > 0 && counted(replies, 'reply')]
      .filter(Boolean)
      .join(' · ');
  }
}

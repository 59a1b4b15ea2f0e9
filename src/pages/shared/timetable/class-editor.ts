import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { weekdayOf } from '#models/base/days';
import { endingDay, type ClassSession } from '#models/timetable/timetable';
import { timetableApi } from '#models/timetable/timetable.api';
import { instantOfWallClock, wallClockAt } from '#models/base/wall-clock';
import { Formats } from '../../../services/formats';
import type { Action } from '../layout/action';
import { ClashWarning } from './clash-warning';
import { WhoseFields } from './whose-fields';
import { Writer } from '../feedback/writer';
import { Field } from '../forms/field';
import { FormDialog } from '../forms/form-dialog';
import { routeForm, type RouteForm } from '../forms/route-form';
import { RoomField } from './room-field';

type ClassForm = RouteForm<
  typeof timetableApi.createSession,
  Record<'day' | 'start' | 'end' | 'room' | 'note', string> & Record<'groupId' | 'teacherId', string | null>
>;
type EditedClass = ClassSession & { code: string };

/** Moving, cancelling and putting back one class must reach the server in the order that they were done. */
const recordOf = (id: string | undefined): string | undefined => id && `/sessions/${id}`;

/** Adds, moves and cancels single classes, for the timetable and for a course's page. */
@Component({
  selector: 'app-class-editor',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RoomField, ClashWarning, Field, FormDialog, WhoseFields],
  template: `
    <app-form-dialog heading="Add one class" editHeading="Move this class" action="Add class" [form]="form">
      <app-field name="day" label="Date" type="date" />
      <div class="columns fields">
        <app-field name="start" label="Starts" type="time" />
        <app-field name="end" label="Ends" type="time" />
      </div>
      <app-room-field
        [when]="{
          day: form.value().day,
          startTime: form.value().start,
          endTime: form.value().end,
          sessionId: form.editingId(),
        }"
      />
      <app-whose-fields [courseId]="course().id" />
      <app-clash-warning [plan]="plan()" />
      @if (form.editingId()) {
        <app-field name="note" label="Note to students" hint="They are told of the change either way." optional />
      }
    </app-form-dialog>

    <app-form-dialog [heading]="cancelHeading()" action="Cancel the class" danger [form]="cancellation">
      <p>Its students are told, and it no longer counts towards attendance.</p>
      <app-field name="note" label="Note to students" optional />
    </app-form-dialog>
  `,
})
export class ClassEditor {
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  protected readonly course = signal({ id: '', code: '' });
  private readonly cancelledId = signal<string | undefined>(undefined);
  protected readonly cancelHeading = signal('');

  protected readonly form: ClassForm = routeForm(timetableApi.createSession, {
    update: timetableApi.moveSession,
    fields: {
      day: '',
      start: '',
      end: '',
      room: '',
      note: '',
      groupId: null as string | null,
      teacherId: null as string | null,
    },
    input: ({ day, start, end, ...rest }) => ({
      ...rest,
      start: this.instant(day, start),
      end: this.instant(day && endingDay(day, end), end),
    }),
    check: ({ day }) => (day ? undefined : { day: 'Choose a date.' }),
    queue: ({ day }) => ({
      label: `${this.course().code} class on ${this.formats.day(day)}`,
      record: recordOf(this.form.editingId()),
    }),
    about: [this.course],
    done: 'Class saved',
  });

  protected readonly cancellation = routeForm(timetableApi.cancelSession, {
    fields: { note: '' },
    queue: () => ({ label: this.cancelHeading(), record: recordOf(this.cancelledId()) }),
    about: [this.cancelHeading, this.cancelledId],
    done: 'Class cancelled',
  });

  protected readonly plan = computed(() => {
    const { day, start, end, room, groupId, teacherId } = this.form.value();
    const times = { weekday: day && weekdayOf(day), from: day, to: day, startTime: start, endTime: end };
    return { id: this.course().id, sessionId: this.form.editingId(), room, groupId, teacherId, ...times };
  });

  add(course: { id: string; code: string }): void {
    this.course.set(course);
    this.form.open({ day: this.formats.today() }, { id: course.id });
  }

  actionsFor(session: EditedClass): Action[] {
    const { id, cancelled, patternId } = session;
    const name = `${session.code} on ${this.formats.day(session.start, 'weekday')}`;
    const putBack = { done: 'The class is back on', queue: { label: `Put back ${name}`, record: recordOf(id) } };
    const remove = {
      confirm: {
        title: `Delete ${name}?`,
        message: 'It leaves the timetable. If it is still to come, its students are told.',
        action: 'Delete',
        danger: true,
      },
      done: 'Class deleted',
      queue: { label: `Delete ${name}`, record: recordOf(id) },
    };
    return [
      { label: 'Move or change room', hidden: cancelled, run: () => this.move(session) },
      { label: 'Cancel this class', hidden: cancelled, danger: true, run: () => this.cancel(id, name) },
      {
        label: 'Put back on',
        hidden: !cancelled,
        run: () => this.writer.write(timetableApi.cancelSession, { id, cancelled: false }, putBack),
      },
      {
        label: 'Delete',
        hidden: patternId !== null,
        danger: true,
        run: () => this.writer.write(timetableApi.removeSession, { id }, remove),
      },
    ];
  }

  /** Opens the form for a class, with any new place filled in. */
  move(
    { id, courseId, code, day, start, end, room, note, groupId, teacherId }: EditedClass,
    place: Partial<Record<'day' | 'start' | 'end' | 'room', string>> = {},
  ): void {
    const clock = (instant: string): string => wallClockAt(instant, this.formats.timeZone()).slice(11);
    this.course.set({ id: courseId, code });
    this.form.edit({
      id,
      day,
      start: clock(start),
      end: clock(end),
      room: room ?? '',
      note: note ?? '',
      groupId,
      teacherId,
    });
    this.form.patch(place);
  }

  private cancel(id: string, name: string): void {
    this.cancelHeading.set(`Cancel ${name}`);
    this.cancelledId.set(id);
    this.cancellation.open({}, { id });
  }

  private instant(day: string, time: string): string {
    return (time && instantOfWallClock(`${day || this.formats.today()}T${time}`, this.formats.timeZone())) ?? time;
  }
}

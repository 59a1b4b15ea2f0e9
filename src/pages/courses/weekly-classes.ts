import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { CourseDetail } from '#models/courses/courses.api';
import { WEEKDAYS } from '#models/base/days';
import type { Pattern } from '#models/timetable/timetable';
import { patternsApi } from '#models/timetable/timetable.api';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import type { Action } from '../shared/layout/action';
import { ActionMenu } from '../shared/layout/action-menu';
import { ClashWarning } from '../shared/timetable/clash-warning';
import { WhoseFields } from '../shared/timetable/whose-fields';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { routeForm } from '../shared/forms/route-form';
import { RoomField } from '../shared/timetable/room-field';

@Component({
  selector: 'app-weekly-classes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RoomField, ActionMenu, ClashWarning, Field, FormDialog, FORMAT_PIPES, WhoseFields],
  template: `
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Every week</h2>
        <button type="button" class="button plain" (click)="add()">Add a weekly class</button>
      </div>
      @for (pattern of patterns.data()?.items; track pattern.id) {
        <div class="row">
          <span class="grow stack tight">
            <span class="strong">{{ describe(pattern) }} – {{ pattern.endTime | time }}</span>
            <span class="small soft">{{ factsOf(pattern) }}</span>
          </span>
          <app-action-menu [actions]="actionsFor(pattern)" [label]="'Change ' + describe(pattern)" />
        </div>
      } @empty {
        <p class="row soft">A weekly class fills the term with classes, and skips holidays.</p>
      }
    </section>

    <app-form-dialog
      heading="Add a weekly class"
      editHeading="Change a weekly class"
      action="Add to the timetable"
      [form]="form"
    >
      @if (form.editingId()) {
        <p class="soft">
          The change applies from now on, and the course is told. Past classes stay as they were, and so does any time,
          room or cancellation that was set for one class.
        </p>
      }
      <app-field name="weekday" label="Day" type="select" [options]="weekdays" />
      <div class="columns fields">
        <app-field name="startTime" label="Starts" type="time" />
        <app-field name="endTime" label="Ends" type="time" />
      </div>
      <app-room-field />
      <app-whose-fields [courseId]="course().id" />
      <app-clash-warning [plan]="plan()" />
      <div class="columns fields">
        <app-field name="from" label="From" type="date" />
        <app-field name="to" label="Until" type="date" />
      </div>
    </app-form-dialog>
  `,
})
export class WeeklyClasses {
  readonly course = input.required<CourseDetail>();
  private readonly writer = inject(Writer);
  protected readonly formats = inject(Formats);
  protected readonly patterns = query(patternsApi.list, () => ({ id: this.course().id }));
  protected readonly weekdays = WEEKDAYS.map((label, index) => ({ value: String(index + 1), label }));

  protected readonly form = routeForm(patternsApi.create, {
    update: patternsApi.update,
    fields: {
      weekday: '1',
      startTime: '',
      endTime: '',
      room: '',
      from: '',
      to: '',
      groupId: null as string | null,
      teacherId: null as string | null,
    },
    input: (value) => ({ ...value, weekday: Number(value.weekday) }),
    queue: () => ({ label: `Weekly class of ${this.course().code}` }),
    done: 'Timetable saved',
  });

  protected readonly plan = computed(() => {
    const value = this.form.value();
    return { ...value, weekday: Number(value.weekday), id: this.course().id, patternId: this.form.editingId() };
  });

  protected add(): void {
    const { id, termStart, termEnd } = this.course();
    this.form.open({ from: termStart, to: termEnd }, { id });
  }

  protected describe({ weekday, startTime }: Pattern): string {
    return `${WEEKDAYS[weekday - 1] ?? ''}s, ${this.formats.time(startTime)}`;
  }

  protected factsOf({ groupId, teacherId, room, from, to }: Pattern): string {
    const { groups, faculty } = this.course();
    const names = [groups.find(({ id }) => id === groupId)?.name, faculty.find(({ id }) => id === teacherId)?.name];
    return [...names, room ?? 'No room yet', this.formats.dayRange(from, to)].filter(Boolean).join(' · ');
  }

  protected actionsFor(pattern: Pattern): Action[] {
    const name = this.describe(pattern);
    const stop = {
      confirm: {
        title: `Stop the class on ${name}?`,
        message: 'Its coming classes are removed, and students are told. Past classes stay.',
        action: 'Stop it',
        danger: true,
      },
      queue: { label: `Stop ${this.course().code} on ${name}` },
      done: 'Weekly class stopped',
    };
    const remove = {
      confirm: {
        title: `Delete the class on ${name}?`,
        message: 'This is for a mistake. Its past classes go too, unless their register has been taken.',
        action: 'Delete',
        danger: true,
      },
      queue: { label: `Delete ${this.course().code} on ${name}` },
      done: 'Weekly class deleted',
    };
    return [
      {
        label: 'Change',
        run: () => this.form.edit({ ...pattern, weekday: String(pattern.weekday), room: pattern.room ?? '' }),
      },
      { label: 'Stop', danger: true, run: () => this.writer.write(patternsApi.remove, { id: pattern.id }, stop) },
      {
        label: 'Delete',
        danger: true,
        hidden: pattern.from > this.formats.today(),
        run: () => this.writer.write(patternsApi.remove, { id: pattern.id, withPast: true }, remove),
      },
    ];
  }
}

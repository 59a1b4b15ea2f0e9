import { inject } from '@angular/core';
import type { ScheduledClass } from '#models/timetable/timetable';
import { timetableApi } from '#models/timetable/timetable.api';
import { Outbox } from '../../../data/outbox';
import { Formats } from '../../../services/formats';

/** `unsent` says that the server has yet to hear of the class, or of a change to it. */
export type ShownClass = ScheduledClass & { unsent?: 'class' | 'change' };

type Naming = (courseId: string) => { code: string; title: string } | undefined;

/** Gives a function that lays the outbox over saved classes. New ones join if `nameOf` knows their course. */
export function injectUnsentClasses(): (saved: readonly ScheduledClass[], nameOf: Naming) => ShownClass[] {
  const [outbox, formats] = [inject(Outbox), inject(Formats)];
  const added = outbox.pending(timetableApi.createSession);
  const moved = outbox.pending(timetableApi.moveSession);
  const cancelled = outbox.pending(timetableApi.cancelSession);
  const removed = outbox.pending(timetableApi.removeSession);

  return (saved, nameOf) => {
    const classes = new Map<string, ShownClass>(saved.map((session) => [session.id, session]));
    for (const { input, state } of [...moved(), ...cancelled()].sort((a, b) => a.order - b.order)) {
      const before = classes.get(input.id);
      const change = 'start' in input ? { day: formats.dateOf(input.start) } : { cancelled: input.cancelled ?? true };
      const unsent = state === 'queued' ? 'change' : undefined;
      if (before) classes.set(input.id, { ...before, ...input, ...change, note: input.note ?? null, unsent });
    }
    for (const { input } of removed()) classes.delete(input.id);
    for (const { id, input, state } of added()) {
      const { id: courseId, start, room = null } = input;
      const name = nameOf(courseId);
      const hasArrived = state === 'sent' && saved.some((one) => one.courseId === courseId && one.start === start);
      const details = { day: formats.dateOf(start), room, cancelled: false, note: null, patternId: null };
      if (name && !hasArrived)
        classes.set(id, { ...input, code: name.code, title: name.title, ...details, id, courseId, unsent: 'class' });
    }
    return [...classes.values()].sort((a, b) => a.start.localeCompare(b.start));
  };
}

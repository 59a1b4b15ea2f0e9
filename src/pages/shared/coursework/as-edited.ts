import { inject } from '@angular/core';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { Outbox } from '../../../data/outbox';

/** Gives a function that lays the edits which are still in the outbox, such as a new due time, over an assignment. */
export function injectAsEdited(): <Saved extends { id: string } | undefined>(saved: Saved) => Saved {
  const edits = inject(Outbox).pending(assignmentsApi.update);
  return (saved) => {
    const own = edits().filter(({ input }) => input.id === saved?.id);
    const changes = own.flatMap(({ input }) => Object.entries(input)).filter(([, value]) => value !== undefined);
    return own.length > 0 ? { ...saved, ...Object.fromEntries(changes) } : saved;
  };
}

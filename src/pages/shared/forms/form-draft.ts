import type { Route } from '#models/base/contract';
import type { Pending } from '../../../data/outbox';
import { editsTo, type Values } from './form-values';

/** A dialog's form as it was when its write was queued. It is stored in the outbox, so later releases must read it. */
export interface FormDraft {
  start: Values;
  values: Values;
  fixed: object;
  editingId: string | undefined;
  about: unknown[];
}

/** Whether a form that sends to one of these routes made this outbox entry. */
export function isDraftFor(routes: (Route | undefined)[], { route: { method, path }, draft }: Pending<Route>): boolean {
  return draft !== undefined && routes.some((route) => route?.method === method && route.path === path);
}

/** What each of these entries changes in the record that `fixed` names, the oldest first. */
export function draftedEdits(unsent: Pending<Route>[], fixed: object): Values[] {
  return unsent
    .map(({ draft }) => draft as FormDraft)
    .filter((draft) => JSON.stringify(draft.fixed) === JSON.stringify(fixed))
    .map(({ start, values }) => editsTo(start, values));
}

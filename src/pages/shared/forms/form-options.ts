import type { WritableSignal } from '@angular/core';
import type { Parsed, Reply, Route } from '#models/base/contract';
import type { FieldErrors } from '#models/base/refusal';
import type { SendOptions } from '../../../data/outbox';
import type { Attachment } from '../files/attachment';

export interface FormOptions<R extends Route, Fields> {
  /** Each field with its starting value. */
  fields: Fields;
  /** The route used after `edit(record)`. It is given the record's `id`. */
  update?: Route;
  /** Builds the route's input where it is more than the fields. */
  input?: (value: Fields) => object;
  /** Rules that the route's input does not hold, such as a repeated password. */
  check?: (value: Fields) => FieldErrors | undefined;
  /** For a queued route: how the outbox names and sends it. */
  queue?: (value: Fields) => Partial<SendOptions<R>>;
  /** For a queued route: the file that goes through the outbox with it. */
  attachment?: Attachment;
  /** For a queued route: the page's signals that the form reads. They are put back when a refused write is edited. */
  about?: WritableSignal<unknown>[];
  /** In place of sending it to the route. */
  send?: (input: Parsed<R>) => Promise<unknown>;
  /** The toast on success. */
  done?: string | ((reply: Reply<R>) => string);
  after?: (reply: Reply<R>) => unknown;
  /** In place of `after`, when the write is waiting in the outbox. */
  queued?: () => unknown;
  askBeforeLeaving?: boolean;
}

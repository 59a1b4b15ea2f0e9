import { computed, inject, signal, type Signal } from '@angular/core';
import type { FormGroup } from '@angular/forms';
import { Router } from '@angular/router';
import type { Input, Parsed, Reply, Route } from '#models/base/contract';
import { Refusal, type FieldErrors } from '#models/base/refusal';
import type { Pending, SendOptions } from '../../../data/outbox';
import type { Outcome } from '../../../data/outbox-sender';
import type { Attachment } from '../files/attachment';
import { Feedback } from '../feedback/feedback';
import { Writer } from '../feedback/writer';
import { sendAskingToReplace } from './edit-conflict';
import { checkForm, concerns, type Checked } from './form-check';
import { draftedEdits, isDraftFor, type FormDraft } from './form-draft';
import type { FormOptions } from './form-options';
import { groupFor, overlaid, type Values } from './form-values';
import { problemText } from '../feedback/problem-text';
import { UnsavedWork } from './unsaved-work';

type Loose<Fields> = { [Name in keyof Fields]?: unknown };

/** What the form's views need, whatever its route. */
export type AnyForm = Omit<RouteForm<Route, object>, 'open' | 'edit' | 'reset' | 'patch'>;

/** A reactive form that is checked by its route's own input rules, and shows the server's refusal at the field. */
export class RouteForm<R extends Route, Fields extends object> {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly router = inject(Router);
  private readonly start = signal<Values>({});
  private readonly current = signal<Values>({});
  private readonly attempted = signal(false);
  private readonly refused = signal<FieldErrors>({});
  private readonly failure = signal('');
  /** The fields on screen, each with any text that it could not turn into a value. */
  private readonly shown = signal<ReadonlyMap<string, Signal<string | undefined>>>(new Map());
  private fixed: object = {};
  /** The refused outbox entry that the form is correcting. */
  private replaces: string | undefined;
  private saving: Promise<unknown> = Promise.resolve();

  readonly group: FormGroup;
  readonly value = this.current.asReadonly() as Signal<Fields>;
  readonly busy = signal(false);
  readonly isOpen = signal(false);
  readonly editingId = signal<string | undefined>(undefined);
  /** Counts fresh starts, so that fields can drop half-typed text. */
  readonly resets = signal(0);
  readonly dirty = computed(() => JSON.stringify(this.current()) !== JSON.stringify(this.start()));
  readonly errors = computed<FieldErrors>(() => ({
    ...this.refused(),
    ...(this.attempted() ? this.checked().errors : {}),
  }));

  /** What went wrong that belongs to no field on screen. */
  readonly problem = computed(() => {
    const fields = [...this.shown().keys()];
    const stray = Object.entries(this.errors()).find(([path]) => !fields.some((field) => concerns(field, path)));
    return this.failure() || stray?.[1];
  });

  constructor(
    private readonly createRoute: R,
    private readonly options: FormOptions<R, Fields>,
  ) {
    this.group = groupFor(options.fields as Values);
    this.group.valueChanges.subscribe(() => this.current.set(this.group.getRawValue()));
    this.reset();
    if (options.askBeforeLeaving !== false) inject(UnsavedWork).watch(this);
  }

  /** Starts afresh from these values. `fixed` is sent with the fields, such as the id in the route's path. */
  reset(values: Loose<Fields> = {}, fixed: object = {}): void {
    this.fixed = fixed;
    this.replaces = undefined;
    this.editingId.set(undefined);
    this.start.set(overlaid(this.options.fields as Values, values));
    this.discard();
  }

  open(values: Loose<Fields> = {}, fixed: object = {}): void {
    this.reset(values, fixed);
    this.isOpen.set(true);
  }

  edit(record: Loose<Fields> & { id: string }): void {
    this.open(record, { id: record.id });
    this.editingId.set(record.id);
  }

  route(): Route {
    return (this.editingId() && this.options.update) || this.createRoute;
  }

  get attachment(): Attachment | undefined {
    return this.options.attachment;
  }

  /** Whether this outbox entry came from a form like this one. */
  made(entry: Pending<Route>): boolean {
    return isDraftFor([this.createRoute, this.options.update], entry);
  }

  /** Opens it as it was when it made the entry. Saving then replaces that entry. */
  reopen({ id, draft }: Pending<Route>): void {
    const { start, values, fixed, editingId, about } = draft as FormDraft;
    this.options.about?.forEach((held, index) => held.set(about[index]));
    this.open(start as Loose<Fields>, fixed);
    this.editingId.set(editingId);
    this.group.patchValue(values);
    this.replaces = id;
  }

  /** Starts from this person's own unsent edits of the record, or the server would take them for a colleague's. */
  resume(unsent: Pending<Route>[]): void {
    const edits = draftedEdits(unsent, this.fixed);
    if (edits.length === 0 || this.replaces || this.dirty()) return;
    this.start.set(Object.assign({}, this.start(), ...edits));
    this.discard();
  }

  patch(values: Partial<Fields>): void {
    this.group.patchValue(values);
  }

  discard(): void {
    this.attempted.set(false);
    this.refused.set({});
    this.failure.set('');
    this.group.reset(this.start());
    this.resets.update((count) => count + 1);
  }

  /** Whether it was saved. */
  async submit(): Promise<boolean> {
    if (this.busy()) return false;
    this.attempted.set(true);
    this.refused.set({});
    this.failure.set('');
    const { input, errors } = this.checked();
    if (!input || Object.keys(errors).length > 0) return false;

    this.busy.set(true);
    try {
      const sent = this.current();
      const delivery = sendAskingToReplace(this.feedback, input, (each) => this.deliver(each as Parsed<R>));
      this.saving = Promise.allSettled([delivery]);
      const outcome = await delivery;
      // What was typed meanwhile is still unsaved in a page. A dialog closes, and leaves nothing to go back to.
      this.start.set(this.isOpen() ? this.current() : sent);
      this.attempted.set(false);
      this.isOpen.set(false);
      await (outcome.state === 'queued' ? this.options.queued?.() : this.options.after?.(outcome.reply));
      return true;
    } catch (error) {
      if (error instanceof Refusal && error.fields) this.refused.set(error.fields);
      else this.failure.set(problemText(error));
      return false;
    } finally {
      this.busy.set(false);
    }
  }

  settle(): Promise<unknown> {
    return this.saving;
  }

  errorAt(field: string): string | undefined {
    return Object.entries(this.errors()).find(([path]) => concerns(field, path))?.[1];
  }

  /** For fields: takes what was typed, and drops what the server said of the value before. */
  enter(field: string, value: unknown): void {
    const control = this.group.get(field);
    if (!control) throw new Error(`The form has no field named ${field}`);
    control.setValue(value);
    this.refused.update((errors) =>
      Object.fromEntries(Object.entries(errors).filter(([path]) => !concerns(field, path))),
    );
  }

  /** Empties a field without calling it missing, until the form is sent again. */
  clear(field: string): void {
    this.attempted.set(false);
    this.enter(field, '');
  }

  /** For fields: says that one is on screen, until the returned function is called. */
  attach(field: string, unreadable: Signal<string | undefined>): () => void {
    this.shown.update((fields) => new Map(fields).set(field, unreadable));
    return () => this.shown.update((fields) => new Map([...fields].filter(([, other]) => other !== unreadable)));
  }

  private async deliver(input: Parsed<R>): Promise<Outcome<Reply<R>>> {
    const { send, done } = this.options;
    if (!send) return this.writer.deliver(this.route() as R, input as Input<R>, { done, queue: this.queueing() });
    const reply = (await send(input)) as Reply<R>;
    this.feedback.announce(done, reply);
    return { state: 'sent', reply };
  }

  private queueing(): Partial<SendOptions<R>> | undefined {
    const { queue, attachment, about = [] } = this.options;
    if (!this.isOpen()) return queue?.(this.value());
    const draft: FormDraft = {
      start: this.start(),
      values: this.current(),
      fixed: this.fixed,
      editingId: this.editingId(),
      about: about.map((held) => held()),
    };
    const attach = attachment?.unsent<keyof Input<R> & string>();
    return { draft, attach, editLink: this.router.url, replaces: this.replaces, ...queue?.(this.value()) };
  }

  private checked(): Checked {
    const state = { start: this.start(), values: this.current(), fixed: this.fixed };
    const checked = checkForm(this.route(), this.options, state);
    for (const [field, unreadable] of this.shown()) {
      const problem = unreadable();
      if (problem) checked.errors[field] = problem;
    }
    return checked;
  }
}

export function routeForm<R extends Route, Fields extends object>(
  route: R,
  options: FormOptions<R, Fields>,
): RouteForm<R, Fields> {
  return new RouteForm(route, options);
}

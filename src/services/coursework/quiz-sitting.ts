import { computed, DestroyRef, effect, inject, signal, untracked, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { fromEvent } from 'rxjs';
import { MINUTE_MS } from '#models/base/days';
import { attemptsApi, type Attempt, type GivenAnswer } from '#models/coursework/quizzes/attempts.api';
import type { Response } from '#models/coursework/quizzes/scoring';
import { Clock } from '../../data/clock';
import { Connection } from '../../data/connection';
import { Drafts } from '../../data/drafts';
import { Outbox } from '../../data/outbox';

/** Typing is sent this long after it begins, and at once when the end is as near as `LAST_STRETCH_MS`. */
const TYPING_MS = 3000;
const LAST_STRETCH_MS = 6000;
/** A reply that took longer says little about the server's clock. */
const PROMPT_REPLY_MS = 2000;

/** What the device remembers of an attempt. The outbox forgets an answer once it is sent, and the saved paper lacks it. */
interface Kept {
  answers: Record<number, GivenAnswer>;
  /** The positions of those that are not in the outbox yet. */
  typed: number[];
  /** How far the server's clock is ahead of the device's, more exactly than `Clock` knows it. */
  offsetMs?: number;
}

const keyOf = (attemptId: string): string => `quiz-attempt.${attemptId}`;

/** A student's attempt as it stands on this device, whatever has reached the server. Make it in an injection context. */
export class QuizSitting {
  private readonly outbox = inject(Outbox);
  private readonly drafts = inject(Drafts);
  private readonly clock = inject(Clock);
  private readonly connection = inject(Connection);
  private readonly kept = signal<Kept | undefined>(undefined);
  private readonly allPending = this.outbox.pending(attemptsApi.answer);
  private readonly pending = computed(() => this.allPending().filter(({ input }) => input.id === this.id()));
  private readonly finishes = this.outbox.pending(attemptsApi.finish);
  private readonly sending = new Map<GivenAnswer, Promise<void>>();
  private readonly ticks = signal(0);
  private typingTimer: ReturnType<typeof setTimeout> | undefined;

  readonly isReady = computed(() => !!this.kept() && this.outbox.loaded());
  /** Why an answer could be neither sent nor kept. */
  readonly failure = signal<unknown>(undefined);
  readonly isHandedIn = computed(
    () => !!this.attempt()?.finishedAt || this.finishes().some(({ input }) => input.id === this.id()),
  );
  readonly secondsLeft = computed(() => {
    this.ticks();
    return Math.max(0, Math.floor((Date.parse(this.attempt()?.endsAt ?? '') - this.nowMs()) / 1000)) || 0;
  });
  readonly isOver = computed(() => this.isHandedIn() || this.secondsLeft() === 0);

  /** The positions of the answers that the server does not have yet. */
  readonly unsent = computed(() => {
    const queued = this.pending().flatMap(({ state, input }) => (state === 'queued' ? input.position : []));
    return new Set([...queued, ...(this.kept()?.typed ?? [])]);
  });

  /** For each question, the latest answer that any device is known to have given. */
  readonly answers = computed(() =>
    (this.attempt()?.questions ?? []).map(({ answer }, position) => {
      const queued = this.pending().flatMap(({ input }) =>
        input.position === position ? { picks: [], text: '', ...input } : [],
      );
      return [this.kept()?.answers[position], ...queued].reduce<GivenAnswer | undefined>(
        (latest, each) => (each && each.givenAt > (latest?.givenAt ?? '') ? each : latest),
        answer,
      );
    }),
  );

  constructor(
    private readonly id: Signal<string>,
    private readonly attempt: Signal<Attempt | undefined>,
  ) {
    effect(() => void this.takeUp(this.id()));
    effect(() => {
      if (this.isReady() && this.attempt()?.finishedAt && this.unsent().size === 0)
        untracked(() => void this.drafts.keep(keyOf(this.id()), undefined));
    });
    const ticking = setInterval(() => this.ticks.update((count) => count + 1), 500);
    fromEvent(document, 'visibilitychange')
      .pipe(takeUntilDestroyed())
      .subscribe(() => this.sendTyped());
    inject(DestroyRef).onDestroy(() => {
      clearInterval(ticking);
      this.sendTyped();
    });
  }

  give(position: number, response: Response): void {
    // Later than the last, even if the device's clock has been set back.
    const givenAt = new Date(
      Math.max(this.nowMs(), Date.parse(this.answers()[position]?.givenAt ?? '') + 1 || 0),
    ).toISOString();
    this.keep(({ answers, typed }) => ({
      answers: { ...answers, [position]: { ...response, givenAt } },
      typed: [...new Set([...typed, position])],
    }));
    if (!response.text || this.secondsLeft() * 1000 < LAST_STRETCH_MS) this.sendTyped();
    else this.typingTimer ??= setTimeout(() => this.sendTyped(), TYPING_MS);
  }

  sendTyped(): void {
    clearTimeout(this.typingTimer);
    this.typingTimer = undefined;
    const { answers = {}, typed = [] } = this.kept() ?? {};
    for (const position of typed) {
      const answer = answers[position];
      if (answer && !this.sending.has(answer))
        this.sending.set(
          answer,
          this.send(position, answer).finally(() => this.sending.delete(answer)),
        );
    }
  }

  /** It follows the answers through the outbox, so that none of them is late because of it. */
  async handIn(): Promise<void> {
    this.sendTyped();
    await Promise.all(this.sending.values());
    if (this.kept()?.typed.length) throw this.failure();
    const id = this.id();
    await this.outbox.send(
      attemptsApi.finish,
      { id },
      { label: `Hand in ${this.attempt()?.title}`, record: keyOf(id) },
    );
  }

  private async takeUp(id: string): Promise<void> {
    const kept = await this.drafts.read<Kept>(keyOf(id)).catch(() => undefined);
    this.kept.set(kept ?? { answers: {}, typed: [] });
    this.sendTyped();
  }

  private async send(position: number, answer: GivenAnswer): Promise<void> {
    const [id, askedAtMs] = [this.id(), Date.now()];
    const label = `${this.attempt()?.title ?? 'Quiz'}, question ${position + 1}`;
    try {
      const outcome = await this.outbox.send(
        attemptsApi.answer,
        { ...answer, id, position },
        { label, record: keyOf(id) },
      );
      // The time in transit is counted as gone, since it is the time of arrival that decides.
      const isPrompt = outcome.state === 'sent' && Date.now() - askedAtMs < PROMPT_REPLY_MS;
      this.keep(({ answers, typed, offsetMs }) => ({
        typed: answers[position] === answer ? typed.filter((other) => other !== position) : typed,
        offsetMs: isPrompt ? Date.parse(outcome.reply.receivedAt) - askedAtMs : offsetMs,
      }));
      this.failure.set(undefined);
      // An essay written offline would otherwise wait as hundreds of drafts.
      for (const entry of this.pending())
        if (entry.input.position === position && entry.input.givenAt < answer.givenAt)
          await this.outbox.discard(entry.id);
    } catch (error) {
      this.failure.set(error);
    }
  }

  private keep(change: (kept: Kept) => Partial<Kept>): void {
    this.kept.update((kept) => kept && { ...kept, ...change(kept) });
    void this.drafts.keep(keyOf(this.id()), this.kept());
  }

  private nowMs(): number {
    const offsetMs = this.kept()?.offsetMs;
    const [roughMs, exactMs] = [Date.parse(this.clock.now()), Date.now() + (offsetMs ?? 0)];
    // A dead battery can reset the device's clock, and then the offset that was kept would lock the student out.
    const isOutdated = this.connection.online() && Math.abs(exactMs - roughMs) > MINUTE_MS;
    return offsetMs === undefined || isOutdated ? roughMs : exactMs;
  }
}

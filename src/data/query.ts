import { computed, DestroyRef, effect, inject, linkedSignal, untracked, type Signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { Input, Reply, Route } from '#models/base/contract';
import { Refusal } from '#models/base/refusal';
import { TIMING } from '../config/timing';
import type { Read } from '../storage/outbox-store';
import { Answers, readOf, withdrawsAccess } from './answers';
import { Changes, touches } from './changes';
import { Identity } from './identity';
import { injectPresence } from './on-screen';
import { ScreenTags } from './screen-tags';

export interface Query<Data> {
  /** The saved answer, then the server's. It stays the same object until its content changes. */
  data: Signal<Data | undefined>;
  /** No answer for this input has come yet. While a list is paged or searched, `data` holds the page before. */
  loading: Signal<boolean>;
  /** The server refused the last refresh. */
  error: Signal<Refusal | undefined>;
  /** The last refresh got no answer, so `data` is a saved copy or missing. */
  offline: Signal<boolean>;
  /** Never rejects. */
  reload(): Promise<void>;
}

interface State {
  data?: unknown;
  loading: boolean;
  failure?: unknown;
}

interface Target {
  owner: string | null;
  read: Read;
}

function sameContent(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

function listOf({ owner, read }: Target): string {
  return `${owner} ${read.key.replace(/[?&](q|limit|offset|sort)=[^&]*/g, '').replace('?', '&')}`;
}

/**
 * A live read, for an injection context. It waits while `input` gives undefined. A `background` one, which no screen
 * waits for, shares its request with others.
 */
export function query<R extends Route>(
  route: R,
  input: () => Input<R> | undefined,
  { background = false } = {},
): Query<Reply<R>> {
  const answers = inject(Answers);
  const identity = inject(Identity);
  const destroyRef = inject(DestroyRef);
  const { isOnScreen, returns } = injectPresence();
  let isStale = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTurn = 0;

  const target = computed<Target | undefined>(
    () => {
      const owner = identity.owner();
      const value = owner || route.who === 'public' ? input() : undefined;
      return value && { owner, read: readOf(route, value) };
    },
    { equal: (a, b) => a?.owner === b?.owner && a?.read.key === b?.read.key },
  );

  const state = linkedSignal<Target | undefined, State>({
    source: target,
    computation(next, previous) {
      if (!next) return { loading: false };
      const data = answers.inMemory(next.read);
      if (data !== undefined) return { data, loading: false };
      const isSameList = previous?.source && listOf(previous.source) === listOf(next);
      return { data: isSameList ? previous.value.data : undefined, loading: true };
    },
  });

  async function showSaved(wanted: Target): Promise<void> {
    const data = await answers.onDevice(wanted.read);
    if (data !== undefined && target() === wanted && state().loading) state.set({ data, loading: false });
  }

  async function refresh(): Promise<void> {
    const wanted = target();
    clearTimeout(timer);
    timer = undefined;
    isStale = false;
    if (!wanted) return;
    const turn = ++lastTurn;
    const saved = state().loading ? showSaved(wanted) : undefined;
    try {
      await answers.refresh(wanted.read, background ? { held: await answers.held(wanted.read) } : undefined);
    } catch (failure) {
      if (!withdrawsAccess(failure)) await saved;
      if (turn !== lastTurn || target() !== wanted) return;
      const { data, loading } = state();
      state.set({ data: loading || withdrawsAccess(failure) ? undefined : data, loading: false, failure });
      if (!(failure instanceof Refusal) || failure.status === 429 || failure.status >= 500) refreshIn(TIMING.silenceMs);
    }
  }

  function reload(): Promise<void> {
    if (state().failure && state().data === undefined) state.set({ loading: true });
    return refresh();
  }

  function refreshIfDue(): void {
    if (isStale && isOnScreen()) void refresh();
  }

  function refreshIn(delayMs: number): void {
    if (destroyRef.destroyed) return;
    isStale = true;
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      refreshIfDue();
    }, delayMs);
  }

  answers.arrivals.pipe(takeUntilDestroyed()).subscribe(({ key, data }) => {
    if (started && key === target()?.read.key) state.set({ data, loading: false });
  });
  inject(Changes)
    .stream.pipe(takeUntilDestroyed())
    .subscribe((change) => {
      if (!started || !touches(change, route.tags)) return;
      // A timer that is running is left alone, or a steady stream of changes would put the refresh off for ever.
      if (change.own) refreshIn(0);
      else if (!timer || state().failure) refreshIn(TIMING.gatherChangesMs);
    });
  returns.pipe(takeUntilDestroyed()).subscribe(refreshIfDue);

  // `input` may read a component's required inputs, which are only set by the time that the effect first runs.
  let started = false;
  effect(() => {
    target();
    started = true;
    untracked(() => void refresh());
  });

  const watcher = { tags: route.tags, showing: () => (started && isOnScreen() ? target()?.read : undefined) };
  answers.watchers.add(watcher);
  inject(ScreenTags).add(route.tags);
  destroyRef.onDestroy(() => {
    clearTimeout(timer);
    answers.watchers.delete(watcher);
  });

  const failure = computed(() => state().failure);
  return {
    data: computed(() => state().data as Reply<R> | undefined, { equal: sameContent }),
    loading: computed(() => state().loading),
    error: computed(() => (failure() instanceof Refusal ? (failure() as Refusal) : undefined)),
    offline: computed(() => failure() !== undefined && !(failure() instanceof Refusal)),
    reload: () => untracked(reload),
  };
}

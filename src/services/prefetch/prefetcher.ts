import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import pLimit from 'p-limit';
import type { Input, Reply, Route } from '#models/base/contract';
import { Refusal } from '#models/base/refusal';
import type { Tag } from '#models/base/tags';
import { can } from '#models/access/who';
import { TIMING } from '../../config/timing';
import { Answers, readOf } from '../../data/answers';
import { Changes, touches, type Change } from '../../data/changes';
import { Clock } from '../../data/clock';
import { Identity } from '../../data/identity';
import { Offline } from '../../data/offline';
import { Typing } from '../../providers/typing';
import type { Leftovers, Save } from './step';
import { Session } from '../accounts/session';
import { Formats } from '../formats';
import type { Read } from '../../storage/outbox-store';

const AFTER_OWN_CHANGE_MS = 500;
/** On average. It is spread out, because one register or announcement reaches every phone on the campus. */
const AFTER_OTHERS_CHANGE_MS = 2_000;
const AFTER_FAILURE_MS = 60_000;

/** More than the longest chain of reads in a step. Changes that keep coming get a run of their own. */
const MOST_ROUNDS = 5;

/** A read whose saved answer may be out of date, or missing. */
interface Doubt {
  read: Read;
  tags: readonly Tag[];
  held: unknown;
}

function reportIfFault(error: unknown): void {
  if (!(error instanceof Refusal || error instanceof Offline)) console.error(error);
}

/** Keeps the answers that a role needs offline saved and fresh. */
@Injectable({ providedIn: 'root' })
export class Prefetcher {
  private readonly answers = inject(Answers);
  private readonly identity = inject(Identity);
  private readonly session = inject(Session);
  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  private readonly typing = inject(Typing);
  private readonly oneRunAtATime = pLimit(1);
  /** The reads that were saved, and that no change has touched since. */
  private readonly upToDate = new Map<string, readonly Tag[]>();
  private readonly complete = signal(false);
  private next: { at: number; timer: ReturnType<typeof setTimeout> } | undefined;
  private wasCutShort = false;

  /** Everything was saved at least once since the app started. */
  readonly ready = this.complete.asReadonly();

  constructor() {
    effect(() => {
      const owner = this.identity.owner();
      this.identity.access();
      this.upToDate.clear();
      this.complete.set(false);
      if (owner && !this.session.restricted()) untracked(() => this.runWithin(TIMING.firstScreenMs));
    });
    inject(Changes).stream.subscribe((change) => this.noteChange(change));
  }

  private noteChange(change: Change): void {
    const touched = [...this.upToDate].filter(([, tags]) => touches(change, tags));
    for (const [key] of touched) this.upToDate.delete(key);
    if (this.wasCutShort && change.tags === 'all') this.runWithin(TIMING.firstScreenMs);
    // The server's word of a change can come before the reply to it, and has then marked its reads already.
    else if (touched.length > 0 || (change.own && this.next))
      this.runWithin(change.own ? AFTER_OWN_CHANGE_MS : AFTER_OTHERS_CHANGE_MS * (0.5 + Math.random()));
  }

  private runWithin(delayMs: number): void {
    const at = performance.now() + delayMs;
    if (this.next && this.next.at <= at) return;
    clearTimeout(this.next?.timer);
    const timer = setTimeout(() => {
      this.next = undefined;
      void this.oneRunAtATime(() => this.run());
    }, delayMs);
    this.next = { at, timer };
  }

  private async run(): Promise<void> {
    const owner = this.identity.owner();
    const user = this.session.user();
    if (!user) return;
    await this.typing.pause();
    // Loaded only now: the steps bring in every area's contracts, which the first screen should not wait for.
    const all = await import('./all').catch(() => undefined);
    this.wasCutShort = !all;
    const steps = all?.PREFETCH.filter(({ who, unless = [] }) => can(user, who) && !can(user, unless)) ?? [];
    const runSteps = async (): Promise<Map<string, Doubt>> => {
      const doubts = new Map<string, Doubt>();
      const saves: Promise<unknown>[] = [];
      const save: Save = (route, input) => {
        const saving = this.save(owner, route, input, doubts);
        saves.push(saving);
        return saving;
      };
      const leftovers: Leftovers = {
        keepTrue: async (route, input) => (await this.answers.held(readOf(route, input))) && save(route, input),
        forget: (route, input) => this.answers.forget(readOf(route, input)),
      };
      const when = { now: this.clock.now(), today: this.formats.today() };
      await Promise.all(steps.map((step) => step.run(save, user, when, leftovers).catch(reportIfFault)));
      // A step gives up at its first failure, while its other reads go on.
      await Promise.allSettled(saves);
      return doubts;
    };
    // The steps first run on what is saved, so that one request can check it all. What has changed may lead to new reads.
    for (let round = 0; round < MOST_ROUNDS && owner === this.identity.owner(); round++) {
      if (!(await this.haveChanged([...(await runSteps()).values()]))) break;
    }
    if (owner !== this.identity.owner()) return;
    if (this.wasCutShort) this.runWithin(AFTER_FAILURE_MS);
    else this.complete.set(true);
  }

  private async save<R extends Route>(
    owner: string | null,
    route: R,
    input: Input<R>,
    doubts: Map<string, Doubt>,
  ): Promise<Reply<R>> {
    await this.typing.pause();
    const read = readOf(route, input);
    const doubt = { read, tags: route.tags, held: await this.answers.held(read) };
    if (owner !== this.identity.owner()) throw new Offline();
    if (doubt.held === undefined) return (await this.refresh(doubt)) as Reply<R>;
    if (!this.upToDate.has(read.key)) doubts.set(read.key, doubt);
    return doubt.held as Reply<R>;
  }

  private async haveChanged(doubts: Doubt[]): Promise<boolean> {
    const checks = doubts.map(async (doubt) => (await this.refresh(doubt)) !== doubt.held);
    return (await Promise.all(checks.map((check) => check.catch(reportIfFault)))).includes(true);
  }

  private async refresh({ read, tags, held }: Doubt): Promise<unknown> {
    this.upToDate.set(read.key, tags);
    try {
      return await this.answers.refresh(read, { held });
    } catch (error) {
      if (error instanceof Refusal && error.status !== 429) throw error;
      this.upToDate.delete(read.key);
      this.wasCutShort = true;
      throw error;
    }
  }
}

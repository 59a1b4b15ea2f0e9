import { expect } from 'vitest';
import type { Input, Reply, Route } from '#models/base/contract';
import { addDays } from '#models/base/days';
import { Random } from '#models/exams/timetabler/random';
import type { Campus } from '../../campus.testing';
import type { Person } from '../stage/stage';

/** One area's share of the simulated college. Its model is whatever its function keeps in variables. */
export type Part = (college: College) => Promise<{
  /** Each is something that a person might try, whether or not it can succeed just then. */
  commands: Record<string, () => Promise<unknown>>;
  /** Each throws if the server and the model differ. Loop over `college.sample(...)` to keep them quick. */
  invariants: Record<string, () => Promise<unknown>>;
}>;

/** A course, with who teaches and takes it now according to the model. */
export interface SimulatedCourse {
  id: string;
  code: string;
  lecturers: Set<Person>;
  students: Set<Person>;
}

const LOST_REPLIES = 0.15;

/** The people and courses that every part shares, with the dice and the network. */
export class College {
  students: Person[] = [];
  lecturers: Person[] = [];
  courses: SimulatedCourse[] = [];
  /** Writes that wait on a phone, and repeats of those whose reply was lost. */
  readonly waiting: { part: string; deliver: () => Promise<void> }[] = [];
  /** What has happened, for the report of a failure. */
  readonly diary: string[] = [];
  /** How many times each route succeeded. */
  readonly successes = new Map<string, number>();
  /** The part whose command is running. */
  part = '';
  /** Whether the invariants are to look at everything. */
  thorough = false;
  private random = new Random(0);
  private keys = 0;

  constructor(readonly campus: Campus) {}

  async open(): Promise<this> {
    this.students = await this.campus.people('student', 6);
    this.lecturers = await this.campus.people('faculty', 3);
    for (const first of [0, 1]) {
      const [faculty, students] = [this.lecturers.slice(first, first + 2), this.students.slice(first, first + 5)];
      const { id, code } = await this.campus.course({ faculty, students });
      this.courses.push({ id, code, lecturers: new Set(faculty), students: new Set(students) });
    }
    return this;
  }

  /** Each step has dice of its own, so that a change to one command leaves the choice of later steps alone. */
  reseed(seed: number): void {
    this.random = new Random(seed);
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + this.random.below(most - least + 1);
  }

  chance(probability: number): boolean {
    return this.random.fraction() < probability;
  }

  /** Undefined if there is none. */
  pick<Item>(items: Iterable<Item>): Item {
    const all = [...items];
    return all[this.random.below(all.length)];
  }

  /** For an invariant: one of the items after an ordinary step, and all of them in a thorough check. */
  sample<Item>(items: Iterable<Item>): Item[] {
    const all = [...items];
    return this.thorough || all.length === 0 ? all : [this.pick(all)];
  }

  now(): string {
    return this.campus.clock.now();
  }

  day(daysAhead = 0): string {
    return addDays(this.now().slice(0, 10), daysAhead);
  }

  /** Gives the reply, or undefined for a refusal. Sometimes the reply is lost, and the repeat must then give the same. */
  async attempt<R extends Route>(person: Person, route: R, input: Input<R>): Promise<Reply<R> | undefined> {
    const key = `key-${++this.keys}`;
    const reply = await this.send(person, route, input, key);
    if (reply !== undefined && this.chance(LOST_REPLIES)) await this.repeat(person, route, input, key, reply);
    return reply;
  }

  /**
   * Leaves a write on a phone, to arrive some steps later. `arrived` is called once, with the reply or undefined.
   * Give the input as a function where each attempt restamps it.
   */
  queue<R extends Route>(
    person: Person,
    route: R,
    input: Input<R> | (() => Input<R>),
    arrived: (reply: Reply<R> | undefined) => unknown = () => undefined,
  ): void {
    const [key, { part }] = [`key-${++this.keys}`, this];
    const stamped = () => (typeof input === 'function' ? input() : input);
    const deliver = async () => {
      const reply = await this.send(person, route, stamped(), key);
      await arrived(reply);
      if (reply !== undefined && this.chance(LOST_REPLIES))
        this.waiting.push({ part, deliver: () => this.repeat(person, route, stamped(), key, reply) });
    };
    this.waiting.push({ part, deliver });
  }

  private async repeat(person: Person, route: Route, input: object, key: string, first: unknown): Promise<void> {
    const again = await this.send(person, route, input, key);
    if (!route.secrets) expect(again, 'the reply to a repeat').toEqual(first);
  }

  private async send<R extends Route>(person: Person, route: R, input: object, key: string) {
    const name = `${route.method} ${route.path}`;
    const { status, body } = await person.send(route, input, { headers: { 'idempotency-key': key } });
    const outcome = status < 300 ? status : `${status} ${JSON.stringify(body)}`;
    this.diary.push(`  ${person.user.name} (${person.id}), ${key}: ${name} ${JSON.stringify(input)} → ${outcome}`);
    expect(status, name).toBeLessThan(500);
    if (status >= 300) return undefined;
    this.successes.set(name, (this.successes.get(name) ?? 0) + 1);
    return body as Reply<R>;
  }
}

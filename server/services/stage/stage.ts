import type { FastifyInstance } from 'fastify';
import { authApi } from '#models/accounts/auth.api';
import type { Input } from '#models/base/contract';
import type { User } from '#models/people/user';
import { insertUser, type NewUser } from '../../data/people/users';
import { systemContext } from '../engine/context';
import type { JobWorker } from '../engine/job-worker';
import { systemClock, type Runtime } from '../engine/runtime';
import { setupToken } from '../accounts/setup';
import { accessTokenFor, createSignIn } from '../accounts/sign-ins';
import { transact } from '../engine/transaction';
import { Actor } from './actor';

export type Person = Actor & { id: string; user: User };

/** A clock that can be held at any instant, to act out the past. */
export class StageClock {
  private held: string | undefined;

  readonly now = (): string => this.held ?? systemClock();

  set(instant: string): void {
    this.held = new Date(instant).toISOString();
  }

  release(): void {
    this.held = undefined;
  }
}

/** A server with people to act on it. Their accounts and sign-ins are made directly, which saves hashing passwords. */
export class Stage {
  readonly visitor: Actor;

  constructor(
    readonly server: { runtime: Runtime; app: FastifyInstance; jobs: JobWorker },
    readonly clock: StageClock,
  ) {
    this.visitor = new Actor(server.app, () => undefined);
  }

  /** Gives the first administrator. */
  async setUp(details: Omit<Input<typeof authApi.setup>, 'token'>): Promise<Person> {
    const token = (await setupToken(this.server.runtime)) ?? '';
    return this.actAs((await this.visitor.call(authApi.setup, { ...details, token })).user);
  }

  async addPerson(details: NewUser): Promise<Person> {
    return this.actAs(await insertUser(this.server.runtime.database, details, this.clock.now()));
  }

  /** Their access token is made afresh for each request, so it is good wherever the clock stands. */
  async actAs(user: User): Promise<Person> {
    const { runtime, app } = this.server;
    const secret = await transact(await systemContext(runtime), (tx) => createSignIn(tx, user.id, ''));
    return Object.assign(new Actor(app, () => accessTokenFor(runtime, user.id, secret)), { id: user.id, user });
  }
}

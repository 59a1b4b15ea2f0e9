import type { Input, Reply, Route } from '#models/base/contract';
import type { SignedInUser } from '#models/people/user';
import type { Who } from '#models/access/who';

/** Saves an answer for offline use. A screen finds it if it asks the same route with the same input. */
export type Save = <R extends Route & { offline: 'cache' }>(route: R, input: Input<R>) => Promise<Reply<R>>;

/** For answers that are no longer worth fetching, but may have been saved, and must not go on saying what is not so. */
export interface Leftovers {
  /** Keeps it up to date if the device has it. */
  keepTrue<R extends Route & { offline: 'cache' }>(route: R, input: Input<R>): Promise<unknown>;
  forget<R extends Route>(route: R, input: Input<R>): Promise<void>;
}

/** Something that these people need without a connection, whether or not they have opened its screen. */
export interface Prefetch {
  who: Who;
  /** Those for whom the same reads cover the whole campus, which is too much to save. */
  unless?: Who;
  /** `today` is the institution's date by the server's clock, as the screens have it. */
  run(save: Save, user: SignedInUser, when: { now: string; today: string }, leftovers: Leftovers): Promise<unknown>;
}

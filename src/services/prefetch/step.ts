import type { Input, Reply, Route } from '#models/base/contract';
import type { Role } from '#models/access/roles';
import type { User } from '#models/people/user';

/** Saves an answer for offline use. A screen finds it if it asks the same route with the same input. */
export type Save = <R extends Route & { offline: 'cache' }>(route: R, input: Input<R>) => Promise<Reply<R>>;

/** Something that people in these roles need without a connection, whether or not they have opened its screen. */
export interface Prefetch {
  roles: readonly Role[];
  run(save: Save, user: User): Promise<unknown>;
}

import type { FastifyInstance } from 'fastify';
import type { Api, Route } from '#models/base/contract';
import type { Context, Tx } from '../services/engine/context';
import type { Handlers } from '../services/engine/handlers';
import type { Job } from '../services/engine/jobs';
import type { Runtime } from '../services/engine/runtime';
import { withTable } from '../services/engine/office-list';

export interface Endpoint {
  route: Route;
  handler:
    | ((context: Context | Tx, input: object) => Promise<unknown>)
    | { staged: (context: Context, input: object) => Promise<unknown> };
}

/** What one part of the product adds to the server. */
export interface Area {
  endpoints: Endpoint[];
  jobs?: Job<never>[];
  /** For the rare route that no contract can describe, such as a webhook with a signed body. */
  mount?(app: FastifyInstance, runtime: Runtime): void;
}

/** Pairs routes with their handlers. A route without one fails to compile. */
export function serve<A extends Api>(api: A, handlers: NoInfer<Handlers<A>>): Endpoint[] {
  return Object.entries(api).map(([name, route]) => {
    const handler = handlers[name] as never;
    return { route, handler: (route.table ? withTable(route.table, handler) : handler) as Endpoint['handler'] };
  });
}

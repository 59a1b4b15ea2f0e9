import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Restriction, Route } from '#models/base/contract';
import { Refusal, forbidden } from '#models/base/refusal';
import { reachOf, type Reach } from '#models/access/who';
import type { SignIn } from '../data/accounts/sign-ins';
import type { Runtime } from '../services/engine/runtime';
import { authenticate } from '../services/accounts/sign-ins';
import { bodyAllowance } from './limits/bodies';
import { requestCounter } from './limits/request-rate';

declare module 'fastify' {
  interface FastifyRequest {
    caller: { signIn: SignIn; expiresInMs: number; reach: Reach } | null;
  }
}

const DEMANDS: Record<Restriction, [code: string, message: string]> = {
  password: ['must_change_password', 'Choose a new password to continue.'],
  'two-step': ['must_set_up_two_step', 'Set up two-step codes to continue.'],
};

export type Gate = (
  route: Pick<Route, 'who' | 'whileRestricted'>,
) => (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Gives each route its check of sign-in, rate and access. It runs before the body is read. */
export function createGate(app: FastifyInstance, runtime: Runtime): Gate {
  app.decorateRequest('caller', null);
  const countRequest = requestCounter(runtime.settings.requestsPerMinute);
  const makeRoomForBody = bodyAllowance();

  return ({ who, whileRestricted }) =>
    async (request, reply) => {
      if (who === 'public') return;
      // A batch of reads passes again as it goes on, and has one body.
      const isFirstPass = !request.caller;
      const { signIn, expiresInMs } = await authenticate(
        runtime,
        request.headers.authorization?.replace(/^bearer /i, '') ?? '',
      );
      const { user, mustChangePassword, mustSetUpTwoStep } = signIn;
      const reach = reachOf(user, who);
      request.caller = { signIn, expiresInMs, reach: reach ?? 'own' };
      countRequest(user.id);
      const restriction = mustChangePassword ? 'password' : mustSetUpTwoStep ? 'two-step' : undefined;
      if (restriction && restriction !== whileRestricted) throw new Refusal(403, ...DEMANDS[restriction]);
      if (!reach) throw forbidden();
      if (isFirstPass) makeRoomForBody(user.id, request, reply);
    };
}

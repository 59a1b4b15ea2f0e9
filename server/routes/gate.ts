import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Restriction, Route } from '#models/base/contract';
import { Refusal, tooManyRequests } from '#models/base/refusal';
import type { SignIn } from '../data/accounts/sign-ins';
import type { Runtime } from '../services/engine/runtime';
import { authenticate } from '../services/accounts/sign-ins';

declare module 'fastify' {
  interface FastifyRequest {
    caller: { signIn: SignIn; expiresInMs: number } | null;
  }
}

const DEMANDS: Record<Restriction, [code: string, message: string]> = {
  password: ['must_change_password', 'Choose a new password to continue.'],
  'two-step': ['must_set_up_two_step', 'Set up two-step codes to continue.'],
};

export type Gate = (route: Pick<Route, 'roles' | 'whileRestricted'>) => (request: FastifyRequest) => Promise<void>;

/** Gives each route its check of sign-in, rate and role. It runs before the body is read. */
export function createGate(app: FastifyInstance, runtime: Runtime): Gate {
  app.decorateRequest('caller', null);
  const countRequest = app.createRateLimit({
    max: runtime.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.signIn.user.id ?? '',
  });

  return ({ roles, whileRestricted }) =>
    async (request) => {
      if (roles === 'public') return;
      request.caller = await authenticate(runtime, request.headers.authorization?.replace(/^bearer /i, '') ?? '');
      const { user, mustChangePassword, mustSetUpTwoStep } = request.caller.signIn;
      const rate = await countRequest(request);
      if (!rate.isAllowed && rate.isExceeded)
        throw tooManyRequests('Too many requests. Wait a moment.', rate.ttlInSeconds);
      const restriction = mustChangePassword ? 'password' : mustSetUpTwoStep ? 'two-step' : undefined;
      if (restriction && restriction !== whileRestricted) throw new Refusal(403, ...DEMANDS[restriction]);
      if (!roles.includes(user.role)) throw new Refusal(403, 'forbidden', 'Your role cannot do this.');
    };
}

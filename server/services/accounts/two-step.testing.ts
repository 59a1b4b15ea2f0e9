import { TOTP } from 'otpauth';
import { twoStepApi } from '#models/accounts/two-step.api';
import type { Campus } from '../../campus.testing';
import type { Actor } from '../stage/actor';

/** Leaves the clock held at a half-minute whose code has not been used. */
export async function turnOnTwoStep(campus: Campus, person: Actor, password?: string) {
  const { key } = await person.call(twoStepApi.newKey, {});
  const code = (secondsAway = 0) =>
    new TOTP({ secret: key }).generate({ timestamp: Date.parse(campus.clock.now()) + secondsAway * 1000 });
  const { recoveryCodes } = await person.call(twoStepApi.turnOn, { key, code: code(), password });
  campus.later(30);
  return { code, recoveryCodes };
}

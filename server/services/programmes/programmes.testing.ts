import { addDays } from '#models/base/days';
import { termsApi } from '#models/courses/terms.api';
import { registrationOfficeApi } from '#models/programmes/registration.api';
import type { Campus } from '../../campus.testing';
import { addSeconds } from '../engine/time';

let count = 0;

/** A term that has yet to begin, with registration open for a week. `offer` adds a course with seats to it. */
export async function termOnOffer(campus: Campus, window = {}) {
  const now = campus.clock.now();
  const start = addDays(now.slice(0, 10), 61);
  const term = await campus.admin.call(termsApi.create, {
    name: `Next term ${++count}`,
    start,
    end: addDays(start, 90),
  });
  await campus.admin.call(registrationOfficeApi.setWindow, {
    id: term.id,
    opens: addSeconds(now, -60),
    closes: addSeconds(now, 7 * 86_400),
    ...window,
  });
  return { term, offer: (details = {}) => campus.course({ termId: term.id, seats: 10, ...details }) };
}

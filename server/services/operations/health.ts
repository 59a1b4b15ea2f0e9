import { Refusal } from '#models/base/refusal';
import { REQUESTS } from '../../config/requests';
import { findCampus } from '../../data/people/institution';
import type { Runtime } from '../engine/runtime';

/** A load balancer needs its answer soon, and most of all when the database gives none. */
export async function health({ database }: Runtime): Promise<{ status: 'ok'; setUp: boolean }> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_, fail) => {
    const giveUp = (): void => fail(new Refusal(503, 'unavailable', 'The database is not answering.', undefined, 2));
    timer = setTimeout(giveUp, REQUESTS.healthSeconds * 1000);
  });
  const campus = await Promise.race([findCampus(database), silence]).finally(() => clearTimeout(timer));
  return { status: 'ok', setUp: campus !== undefined };
}

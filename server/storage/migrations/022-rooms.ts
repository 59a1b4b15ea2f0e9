import type { Db } from '../database';

export async function addRooms(_db: Db): Promise<void> {}

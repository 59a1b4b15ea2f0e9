import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { openStage } from '../../campus.testing';
import { readSettings } from '../../config/settings';
import { scratchStorage } from '../../storage/scratch.testing';
import { foundCollege } from '../demo/college';
import { DEMO_PARTS } from '../demo/parts';

/** The sample college, which has rows in nearly every table. */
export async function openDemoCampus() {
  const standIns = await Promise.all(DEMO_PARTS.flatMap((part) => part.startStandIn?.('http://127.0.0.1:8080') ?? []));
  const environment = Object.assign({}, ...standIns.map((standIn) => standIn.environment));
  const { stage, server, close } = await openStage({ environment });
  for (const standIn of standIns) server.runtime.onClose(() => standIn.close());
  const college = await foundCollege(stage);
  for (const part of DEMO_PARTS) {
    await part.seed(college);
    stage.clock.release();
  }
  return { college, close, db: server.runtime.database, settings: server.runtime.settings };
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'campus-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Somewhere with no campus: on the engine under test, or on the embedded one whichever that is. */
export async function emptyPlace({ embedded = false } = {}) {
  if (embedded) return readSettings({ DATA_DIR: join(scratchFolder(), 'data'), LOG_LEVEL: 'error' });
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  return readSettings({ ...environment, DATA_DIR: join(environment['DATA_DIR'], 'data'), LOG_LEVEL: 'error' });
}

import { readFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { webPush, type WebPush } from '#models/messages/notifications.api';
import { address, allOrNone, readVariables, type Environment } from './environment';
import { OperatorError } from './operator-error';

export interface PushSettings {
  projectId: string;
  clientEmail: string;
  privateKey: string;
  /** Takes the place of both of Google's hosts. */
  standInUrl: string | undefined;
  web: WebPush | undefined;
}

const serviceAccount = z.object({ project_id: z.string(), client_email: z.string(), private_key: z.string() });

export function readPushSettings(environment: Environment): PushSettings | undefined {
  const given = readVariables(environment, {
    FCM_SERVICE_ACCOUNT: z.optional(z.string()),
    FCM_API_URL: z.optional(address('http')),
    FIREBASE_WEB_CONFIG: z.optional(z.string()),
    FIREBASE_VAPID_KEY: z.optional(z.string()),
  });
  if (!given.FCM_SERVICE_ACCOUNT) return undefined;
  if (given.FCM_API_URL && new URL(given.FCM_API_URL).hostname !== '127.0.0.1') {
    throw new OperatorError('FCM_API_URL is for a stand-in on 127.0.0.1. Leave it unset to use Google.');
  }
  const account = readJson('FCM_SERVICE_ACCOUNT', given.FCM_SERVICE_ACCOUNT, serviceAccount);
  const browsers = allOrNone({
    FIREBASE_WEB_CONFIG: given.FIREBASE_WEB_CONFIG,
    FIREBASE_VAPID_KEY: given.FIREBASE_VAPID_KEY,
  });
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    standInUrl: given.FCM_API_URL,
    web: browsers && {
      ...readJson('FIREBASE_WEB_CONFIG', browsers.FIREBASE_WEB_CONFIG, z.omit(webPush, { vapidKey: true })),
      vapidKey: browsers.FIREBASE_VAPID_KEY,
    },
  };
}

function readJson<Shape extends z.ZodMiniObject>(name: string, jsonOrPath: string, shape: Shape): z.output<Shape> {
  try {
    return shape.parse(JSON.parse(jsonOrPath.startsWith('{') ? jsonOrPath : readFileSync(jsonOrPath, 'utf8')));
  } catch {
    throw new OperatorError(
      `${name} must be JSON, or the path of a JSON file, with ${Object.keys(shape.shape).join(', ')}.`,
    );
  }
}

import { JWT } from 'google-auth-library';
import { PUSH_CHANNEL } from '#models/messages/notifications.api';
import type { PushSettings } from '../../config/push';

export interface PushMessage {
  /** A device shows one notification for each id, so sending it twice does no harm. */
  id: string;
  title: string;
  body: string;
  link: string;
}

export type PushOutcome =
  | { kind: 'sent' }
  | { kind: 'deadToken' }
  | { kind: 'retry'; afterSeconds?: number; reason: string }
  /** The project or the message is at fault, and trying again would not help. */
  | { kind: 'refused'; reason: string };

export type SendPush = (token: string, message: PushMessage) => Promise<PushOutcome>;

interface FcmFailure {
  error?: {
    status?: string;
    message?: string;
    details?: { errorCode?: string; fieldViolations?: { field: string }[] }[];
  };
}

const TIMEOUT_MS = 10_000;
const DEFAULT_QUOTA_WAIT_SECONDS = 60;
/** With four bytes a character, this keeps a message inside FCM's 4,096. */
const LONGEST_BODY = 300;

export function createPushSender({ projectId, clientEmail, privateKey, standInUrl }: PushSettings): SendPush {
  const auth = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    // The library's token address is fixed, so a stand-in is reached by replacing its transport.
    transporterOptions: {
      timeout: TIMEOUT_MS,
      fetchImplementation: (url, request) => fetch(standInUrl ? `${standInUrl}/token` : url, request),
    },
  });
  const endpoint = `${standInUrl ?? 'https://fcm.googleapis.com'}/v1/projects/${projectId}/messages:send`;

  return async (token, { id, title, body, link }) => {
    const message = {
      token,
      notification: { title, body: [...body].slice(0, LONGEST_BODY).join('') },
      data: { id, link },
      // Android 7 has no channels, and takes its sound and its pop-up from the message.
      android: {
        notification: {
          channel_id: PUSH_CHANNEL,
          tag: id,
          default_sound: true,
          notification_priority: 'PRIORITY_HIGH',
        },
      },
      apns: { headers: { 'apns-collapse-id': id }, payload: { aps: { sound: 'default' } } },
    };
    try {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${(await auth.getAccessToken()).token ?? ''}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return outcomeOf(response, (await response.json().catch(() => ({}))) as FcmFailure);
    } catch (error) {
      const { status = 0, message: reason } = error as Error & { status?: number };
      return status === 400 || status === 401
        ? { kind: 'refused', reason: `Google refused the service account: ${reason}` }
        : { kind: 'retry', reason };
    }
  };
}

function outcomeOf({ ok, status, headers }: Response, { error = {} }: FcmFailure): PushOutcome {
  if (ok) return { kind: 'sent' };
  const { details = [], message = '' } = error;
  const code = details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
  const blamesToken =
    /registration token/i.test(message) ||
    details.some(({ fieldViolations }) => fieldViolations?.some(({ field }) => field === 'message.token'));
  if (code === 'UNREGISTERED' || (code === 'INVALID_ARGUMENT' && blamesToken)) return { kind: 'deadToken' };

  const reason = `FCM answered ${status} ${code ?? ''}`.trim();
  const afterSeconds = Number(headers.get('retry-after')) || undefined;
  if (status === 429) return { kind: 'retry', afterSeconds: afterSeconds ?? DEFAULT_QUOTA_WAIT_SECONDS, reason };
  return status >= 500 ? { kind: 'retry', afterSeconds, reason } : { kind: 'refused', reason };
}

import DataLoader from 'dataloader';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import type { Clock } from '../../lib/time.ts';
import { buildAndroidNotification, buildIosNotification } from './gorush-format.ts';
import type { SendOutcome, PushGateway } from './push-gateway.ts';

export const RELAY_TIMEOUT_MS = 8000;

/** gorush's default `core.max_notification`. */
const MAX_BATCH_SIZE = 100;

/**
 * The APNs and FCM errors for an uninstalled app. `BadDeviceToken` is not one of them: a relay
 * that is set to the wrong APNs environment reports it for every valid token.
 */
const DEAD_TOKEN_PATTERN =
  /unregistered|not.?registered|ExpiredToken|entity was not found|not a valid FCM registration/i;

/** `logs` lists failures only, and masks their tokens by default. */
const relayResponseSchema = z.object({
  counts: z.number().optional(),
  logs: z
    .array(z.object({ notif_id: z.string(), token: z.string(), error: z.string() }).partial())
    .nullish(),
});

type RelayConfig = Pick<Config, 'PUSH_RELAY_URL' | 'PUSH_RELAY_TOKEN' | 'PUSH_IOS_BUNDLE_ID'>;
type GorushNotification = { tokens: string[] };

function getPushUrl(relayUrl: string) {
  const url = new URL(relayUrl);
  if (url.pathname === '/') url.pathname = '/api/push';
  return url;
}

async function postBatch(config: RelayConfig, batch: readonly GorushNotification[]) {
  const notifications = batch.map((fields, index) => ({ ...fields, notif_id: String(index) }));
  const response = await fetch(getPushUrl(config.PUSH_RELAY_URL), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(config.PUSH_RELAY_TOKEN && { authorization: `Bearer ${config.PUSH_RELAY_TOKEN}` }),
    },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`The push relay answered with status ${response.status}.`);
  const { counts, logs } = relayResponseSchema.parse(JSON.parse(body));
  if (counts === 0) throw new Error('The push relay has this platform disabled.');

  return notifications.map(({ notif_id, tokens }): SendOutcome => {
    const failure = logs?.find((log) => log.notif_id === notif_id || log.token === tokens[0]);
    if (!failure) return 'sent';
    return DEAD_TOKEN_PATTERN.test(failure.error ?? '') ? 'deadToken' : 'failed';
  });
}

/** Sends made in the same tick share one request per platform. */
export function createGorushGateway(config: RelayConfig, clock: Clock): PushGateway {
  const createBatcher = () =>
    new DataLoader((batch: readonly GorushNotification[]) => postBatch(config, batch), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
    });
  const iosBatcher = createBatcher();
  const androidBatcher = createBatcher();

  return {
    // gorush keeps no registry: each request carries its tokens.
    register: () => Promise.resolve(),
    send: (_userId, payload) =>
      payload.device.platform === 'ios'
        ? iosBatcher.load(buildIosNotification(payload, config.PUSH_IOS_BUNDLE_ID))
        : androidBatcher.load(buildAndroidNotification(payload, clock.now())),
  };
}

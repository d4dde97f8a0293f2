import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../notifications/tables.ts';

export const PLATFORMS = ['ios', 'android'] as const;

export const deviceSchema = z
  .object({
    token: z.string().regex(/^[!-~]{1,1024}$/),
    platform: z.enum(PLATFORMS),
    canRing: z.boolean().optional().describe('False while a permission is denied. Default: true.'),
    allowsCriticalAlerts: z
      .boolean()
      .optional()
      .describe('iOS. If false, alarms are sent as time-sensitive. Default: true.'),
  })
  .meta({ id: 'Device' });

/** @public No route returns it, but the OpenAPI file gives the app its type. */
export const pushDataSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.enum(['alarm', 'alarmClosed']),
      alarmId: z.uuid(),
      brigadeId: z.uuid(),
      alarmCreatedAt: z.iso.datetime(),
    }),
    z.object({ kind: z.literal('alertTest') }),
    z.object({
      kind: z.literal('notification'),
      notificationId: z.uuid(),
      notificationKind: z.enum(NOTIFICATION_KINDS),
      brigadeId: z.uuid(),
      refId: z.uuid(),
    }),
  ])
  .describe('The custom data of a push.')
  .meta({ id: 'PushData' });

export type NewDevice = z.infer<typeof deviceSchema>;
export type PushData = z.infer<typeof pushDataSchema>;

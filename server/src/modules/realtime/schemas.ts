import { z } from 'zod';
import { positionSchema } from '../../lib/schemas.ts';
import {
  alarmDetailSchema,
  alarmMemberSchema,
  alarmResponseSchema,
  alarmSummarySchema,
  newResponseSchema,
} from '../alarms/schemas.ts';

const alarmId = z.uuid();

const alarmEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['alarm.created', 'alarm.updated', 'alarm.closed']),
    alarmId,
    alarm: alarmDetailSchema,
  }),
  z.object({
    type: z.literal('response.updated'),
    alarmId,
    response: alarmResponseSchema,
    summary: alarmSummarySchema,
  }),
  z.object({
    type: z.literal('members.updated'),
    alarmId,
    members: z.array(alarmMemberSchema).describe('Only the members that changed.'),
    summary: alarmSummarySchema,
  }),
  z.object({
    type: z.literal('assignment.changed'),
    alarmId,
    driverId: z.uuid().nullable(),
    commanderId: z.uuid().nullable(),
  }),
]);

/** @public No route returns it, but the OpenAPI file gives the app its type. */
export const serverMessageSchema = z
  .discriminatedUnion('type', [
    ...alarmEventSchema.options,
    z.object({
      type: z.literal('ready'),
      alarms: z.array(alarmDetailSchema).describe("Every active alarm in the socket's scope."),
    }),
    z.object({ type: z.literal('membership.changed'), brigadeId: z.uuid() }),
    z.object({ type: z.literal('notification.created') }),
    z.object({ type: z.literal('pong') }),
    z.object({
      type: z.literal('error'),
      code: z.string(),
      message: z.string(),
      alarmId: alarmId.optional(),
    }),
  ])
  .meta({ id: 'ServerMessage' });

const targetAlarmId = alarmId.optional().describe('Required on a socket without `alarm`.');

export const clientMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('auth'), token: z.string().max(256) }),
    z.object({ type: z.literal('ping') }),
    newResponseSchema.extend({ type: z.literal('response'), alarmId: targetAlarmId }),
    positionSchema.extend({ type: z.literal('position'), alarmId: targetAlarmId }),
  ])
  .meta({ id: 'ClientMessage' });

export type AlarmEvent = z.infer<typeof alarmEventSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;

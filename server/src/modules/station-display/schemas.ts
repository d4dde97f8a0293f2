import { z } from 'zod';
import { positionSchema } from '../../lib/schemas.ts';
import {
  alarmMemberSchema,
  alarmResponseSchema,
  alarmSchema,
  alarmSummarySchema,
} from '../alarms/schemas.ts';
import { nearbyHydrantSchema } from '../map-features/schemas.ts';

// These schemas are allowlists: a message is parsed with them before it is sent.

const crewMemberSchema = alarmMemberSchema.pick({
  displayName: true,
  isQualifiedDriver: true,
  isQualifiedCommander: true,
});

const overviewSchema = z
  .object({
    brigadeName: z.string(),
    serverTime: z.date(),
    memberCount: z.int(),
    availableCrew: z.array(crewMemberSchema),
    events: z.array(z.object({ id: z.uuid(), title: z.string(), eventAt: z.date().nullable() })),
  })
  .meta({ id: 'DisplayOverview' });

const responderSchema = alarmResponseSchema
  .pick({ choice: true, etaMin: true, etaSource: true, isOverdue: true, isPositionStale: true })
  .extend({ ...crewMemberSchema.shape, role: z.enum(['driver', 'commander']).nullable() })
  .meta({ id: 'DisplayResponder' });

const approachSchema = z.object({
  route: z
    .object({
      distanceMeters: z.number(),
      durationSeconds: z.number(),
      geometry: z.array(positionSchema),
    })
    .nullable()
    .describe('From the station. Null when none was found.'),
  hydrants: z.array(nearbyHydrantSchema),
});

/** Has no `description`, which may hold a caller's number or a casualty's condition. */
const displayAlarmSchema = alarmSchema
  .pick({
    id: true,
    brigade: true,
    type: true,
    incidentClass: true,
    address: true,
    lat: true,
    lng: true,
    isApproximate: true,
    isTest: true,
    createdAt: true,
  })
  .extend({
    responders: z.array(responderSchema).describe('Those who are coming, sorted by ETA.'),
    summary: alarmSummarySchema.omit({ closestUserId: true }),
    approach: approachSchema.nullable().describe('Null until loaded, and without a position.'),
  })
  .meta({ id: 'DisplayAlarm' });

export const displayMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('overview'), overview: overviewSchema }),
    z.object({
      type: z.literal('alarms'),
      alarms: z.array(displayAlarmSchema).describe('Every active alarm, newest first.'),
    }),
    z.object({ type: z.literal('pong') }),
  ])
  .meta({ id: 'DisplayMessage' });

export type Approach = z.infer<typeof approachSchema>;
export type DisplayAlarm = z.infer<typeof displayAlarmSchema>;
export type DisplayMessage = z.infer<typeof displayMessageSchema>;
export type DisplayOverview = z.infer<typeof overviewSchema>;

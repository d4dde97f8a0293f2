import { z } from 'zod';
import { latitudeSchema, longitudeSchema, textSchema, timestampSchema } from '../../lib/schemas.ts';
import {
  ALARM_SOURCES,
  ALARM_STATUSES,
  DELIVERY_STATUSES,
  INCIDENT_CLASSES,
  RESPONSE_CHOICES,
} from './tables.ts';

export const MAX_TYPE_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;

const choiceSchema = z.enum(RESPONSE_CHOICES).meta({ id: 'ResponseChoice' });

export const alarmSchema = z
  .object({
    id: z.uuid(),
    brigadeId: z.uuid(),
    brigade: z.object({ id: z.uuid(), name: z.string(), lat: z.number(), lng: z.number() }),
    type: z.string(),
    incidentClass: z.enum(INCIDENT_CLASSES),
    address: z.string().describe('As typed or received. May be empty.'),
    description: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    isApproximate: z.boolean(),
    isTest: z.boolean(),
    status: z.enum(ALARM_STATUSES),
    source: z.enum(ALARM_SOURCES),
    createdBy: z.uuid(),
    createdAt: z.date(),
    lastAlertedAt: z.date(),
    closedAt: z.date().nullable(),
    driverId: z.uuid().nullable(),
    commanderId: z.uuid().nullable(),
  })
  .meta({ id: 'Alarm' });

export const alarmMemberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    marks: z
      .array(z.object({ id: z.uuid(), label: z.string(), color: z.string() }))
      .describe('Only the marks that apply today.'),
    isQualifiedDriver: z.boolean(),
    isQualifiedCommander: z.boolean(),
    delivery: z.enum(DELIVERY_STATUSES).nullable().describe('Null if the member joined later.'),
    unavailableUntil: z.date().nullable(),
  })
  .meta({ id: 'AlarmMember' });

export const alarmResponseSchema = z
  .object({
    alarmId: z.uuid(),
    userId: z.uuid(),
    choice: choiceSchema,
    etaMin: z.number().nullable(),
    etaSource: z.enum(['station', 'road', 'choice']).nullable(),
    isOverdue: z.boolean().describe('The chosen minutes have passed and no position is known.'),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    positionAt: z.date().nullable(),
    isPositionStale: z.boolean(),
    sharingEndsAt: z.date().nullable().describe('Null while positions are not accepted.'),
    recordedBy: z.uuid().nullable().describe('The commander who answered for the member.'),
    respondedAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'AlarmResponse' });

const readinessSchema = z
  .object({
    status: z.enum(['ready', 'expected', 'unconfirmed', 'incomplete']),
    etaMin: z.number().nullable().describe('Set when the status is ready or expected.'),
    crewCount: z.number(),
    minimumCrewCount: z.number(),
    missingCrewCount: z.number(),
    hasDriver: z.boolean(),
    hasCommander: z.boolean().describe('A qualified commander other than the driver is coming.'),
  })
  .meta({ id: 'CrewReadiness' });

export const alarmSummarySchema = z
  .object({
    readiness: readinessSchema,
    closestUserId: z.uuid().nullable(),
    comingCount: z.number(),
    laterCount: z.number(),
    notComingCount: z.number(),
    unansweredCount: z.number(),
    unavailableCount: z.number(),
  })
  .meta({ id: 'AlarmSummary' });

export const alarmDetailSchema = alarmSchema
  .extend({
    members: z.array(alarmMemberSchema).describe('Sorted by name.'),
    responses: z.array(alarmResponseSchema).describe('Sorted by ETA.'),
    summary: alarmSummarySchema,
  })
  .meta({ id: 'AlarmDetail' });

const alarmFieldsSchema = z.object({
  type: textSchema(MAX_TYPE_LENGTH).min(1),
  incidentClass: z.enum(INCIDENT_CLASSES).optional().describe('Derived from type when absent.'),
  address: textSchema(MAX_TEXT_LENGTH).optional(),
  description: textSchema(MAX_TEXT_LENGTH).optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  isApproximate: z.boolean().optional(),
});

const coordinatePairCheck = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  'lat and lng must be given together',
);

export const newAlarmSchema = alarmFieldsSchema
  .extend({ isTest: z.boolean().optional() })
  .check(coordinatePairCheck)
  .meta({ id: 'NewAlarm' });

export const alarmChangesSchema = alarmFieldsSchema
  .partial()
  .check(coordinatePairCheck)
  .meta({ id: 'AlarmChanges' });

export const newResponseSchema = z
  .object({
    choice: choiceSchema,
    respondedAt: timestampSchema.optional().describe("The device's time of the tap."),
    sentAt: timestampSchema.optional().describe("The device's time of this attempt to send it."),
  })
  .meta({ id: 'NewResponse' });

export const assignmentSchema = z
  .object({ driverId: z.uuid().nullish(), commanderId: z.uuid().nullish() })
  .describe('An absent field stays unchanged; null removes the assignment.')
  .meta({ id: 'Assignment' });

export type Alarm = z.infer<typeof alarmSchema>;
export type AlarmMember = z.infer<typeof alarmMemberSchema>;
export type AlarmResponse = z.infer<typeof alarmResponseSchema>;
export type CrewReadiness = z.infer<typeof readinessSchema>;
export type AlarmSummary = z.infer<typeof alarmSummarySchema>;
export type AlarmDetail = z.infer<typeof alarmDetailSchema>;
export type NewAlarm = z.infer<typeof newAlarmSchema>;
export type AlarmChanges = z.infer<typeof alarmChangesSchema>;
export type NewResponse = z.infer<typeof newResponseSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;

import { startOfMinute } from 'date-fns';
import { z } from 'zod';
import { textSchema, timestampSchema } from '../../lib/schemas.ts';
import { ALARM_STATUSES, INCIDENT_CLASSES, RESPONSE_CHOICES } from '../alarms/tables.ts';
import { TIMELINE_KINDS } from './timeline.ts';

const MAX_CREW_COUNT = 200;
const MAX_VEHICLE_COUNT = 30;
const MAX_RATE_GROSZE = 100_000;

const incidentClassSchema = z.enum(INCIDENT_CLASSES);
/** Forms and documents show minutes, and hidden seconds could start another paid hour. */
const reportTimeSchema = timestampSchema
  .transform((time) => startOfMinute(time))
  .nullable()
  .default(null);
const idListSchema = (maxLength: number) =>
  z
    .array(z.uuid().toLowerCase())
    .max(maxLength)
    .overwrite((ids) => [...new Set(ids)]);

/** A Warsaw calendar date. */
const dateSchema = z.iso.date().regex(/^(19|20)/);
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'must not precede from' });
export type Period = z.infer<typeof periodSchema>;

export const historyQuerySchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  incidentClass: incidentClassSchema.optional(),
  isReportMissing: z.stringbool().optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .regex(/^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const incidentSummarySchema = z
  .object({
    id: z.uuid(),
    type: z.string(),
    incidentClass: incidentClassSchema,
    address: z.string(),
    status: z.enum(ALARM_STATUSES),
    isTest: z.boolean(),
    isReportMissing: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'IncidentSummary' });

export const historyPageSchema = z
  .object({ items: z.array(incidentSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'IncidentPage' });

export const reportFieldsSchema = z
  .object({
    type: textSchema(200).min(1),
    incidentClass: incidentClassSchema,
    address: textSchema(1000),
    controlRoomNumber: textSchema(40).default(''),
    departedAt: reportTimeSchema,
    arrivedAt: reportTimeSchema,
    endedAt: reportTimeSchema,
    vehicleIds: idListSchema(MAX_VEHICLE_COUNT),
    crewIds: idListSchema(MAX_CREW_COUNT),
    description: textSchema(4000).default(''),
    /** The version that this edit is based on; 0 when no report existed. */
    version: z.int().min(0).default(0),
  })
  .meta({ id: 'ReportFields' });
export type ReportFields = z.infer<typeof reportFieldsSchema>;

const personSchema = z
  .object({ id: z.uuid(), displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'IncidentPerson' });
const vehicleSchema = z
  .object({ id: z.uuid(), name: z.string(), callsign: z.string() })
  .meta({ id: 'IncidentVehicle' });

const reportValuesSchema = z
  .object({
    type: z.string(),
    incidentClass: incidentClassSchema,
    address: z.string(),
    controlRoomNumber: z.string(),
    departedAt: z.date().nullable(),
    arrivedAt: z.date().nullable(),
    endedAt: z.date().nullable(),
    vehicleIds: z.array(z.uuid()),
    crewIds: z.array(z.uuid()),
    description: z.string(),
    version: z.int(),
  })
  .meta({ id: 'ReportValues' });
export type ReportValues = z.infer<typeof reportValuesSchema>;

export const reportFormSchema = z
  .object({
    /** The saved report, or else suggestions from the alarm and its responses. */
    values: reportValuesSchema,
    crewOptions: z.array(personSchema),
    vehicleOptions: z.array(vehicleSchema),
  })
  .meta({ id: 'ReportForm' });

const reportSchema = reportValuesSchema
  .extend({
    isManual: z.boolean(),
    crew: z.array(personSchema),
    vehicles: z.array(vehicleSchema),
    authorName: z.string(),
    updatedAt: z.date(),
  })
  .meta({ id: 'Report' });

export const incidentSchema = incidentSummarySchema
  .extend({
    dispatchedType: z.string(),
    dispatchedClass: incidentClassSchema,
    dispatchedDescription: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    isApproximate: z.boolean(),
    driverId: z.uuid().nullable(),
    commanderId: z.uuid().nullable(),
    responses: z.array(
      personSchema.extend({ choice: z.enum(RESPONSE_CHOICES), respondedAt: z.date() }),
    ),
    report: reportSchema.nullable(),
    timeline: z.array(
      z.object({ kind: z.enum(TIMELINE_KINDS), time: z.date(), personName: z.string().nullable() }),
    ),
  })
  .meta({ id: 'Incident' });

export const monthlyCountSchema = z
  .object({
    month: z.string(),
    counts: z.object({ P: z.int(), MZ: z.int(), AF: z.int(), C: z.int(), PZR: z.int() }),
  })
  .meta({ id: 'MonthlyIncidentCount' });

export const statisticsSchema = z
  .object({
    incidentCount: z.int(),
    months: z.array(monthlyCountSchema),
    /** 24 counts, indexed by the Warsaw hour of the alarm. */
    hourlyCounts: z.array(z.int()),
    medianDepartureSeconds: z.number().nullable(),
    /** Reports that name a crew. */
    tripCount: z.int(),
    members: z.array(
      personSchema.extend({ tripCount: z.int(), turnoutPercent: z.int(), hours: z.number() }),
    ),
  })
  .meta({ id: 'Statistics' });

const rateSchema = z.int().min(1).max(MAX_RATE_GROSZE);
export const payRateFieldsSchema = z
  .object({ hourlyRateGrosze: rateSchema, trainingHourlyRateGrosze: rateSchema.nullable() })
  .meta({ id: 'PayRateFields' });
export type PayRates = z.infer<typeof payRateFieldsSchema>;

export const payRatesSchema = payRateFieldsSchema
  .extend({ hourlyRateGrosze: rateSchema.nullable() })
  .meta({ id: 'PayRates' });

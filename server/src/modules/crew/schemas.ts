import { z } from 'zod';
import { assignedMarkSchema } from '../marks/schemas.ts';
import { ROLES } from '../memberships/tables.ts';
import { RING_STATUSES } from '../push/devices.ts';
import { EXPIRY_STATUSES } from './expiry.ts';
import { expiryStatusSchema, medicalCheckSchema, qualificationSchema } from './record-schemas.ts';

const crewMemberShape = {
  membershipId: z.uuid(),
  userId: z.uuid(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  joinedAt: z.date().nullable(),
  unavailableUntil: z.date().nullable().describe('Null while the member is available'),
  marks: z.array(assignedMarkSchema),
  isQualifiedDriver: z.boolean(),
  canCommand: z.boolean(),
  qualificationStatus: expiryStatusSchema.describe('The worst status of any qualification'),
  medicalStatus: z
    .enum([...EXPIRY_STATUSES, 'missing'])
    .nullable()
    .describe('Null if the viewer may not read it'),
  ringStatus: z.enum(RING_STATUSES).nullable().describe('Null if the viewer may not read it'),
};

export const crewMemberSchema = z.object(crewMemberShape).meta({ id: 'CrewMember' });

export const memberDetailsSchema = z
  .object({
    ...crewMemberShape,
    unassignedMarks: z
      .array(assignedMarkSchema)
      .describe("The brigade's other marks, evaluated as if they were assigned"),
    qualifications: z.array(qualificationSchema),
    medicalChecks: z
      .array(medicalCheckSchema)
      .nullable()
      .describe('Null if the viewer may not read them'),
  })
  .meta({ id: 'MemberDetails' });

export const unitSummarySchema = z
  .object({
    memberCount: z.int(),
    availableCount: z.int(),
    availableDriverCount: z.int(),
    availableCommanderCount: z.int(),
    unreachableCount: z
      .int()
      .describe('Available members whose phone cannot ring, among those that the viewer may read'),
    expiringMedicalCheckCount: z.int().describe('Among the checks that the viewer may read'),
    expiredMedicalCheckCount: z.int().describe('Among the checks that the viewer may read'),
    vehicleNames: z.array(z.string()),
    markLabels: z.array(z.string()),
    photoCount: z.int(),
  })
  .meta({ id: 'UnitSummary' });

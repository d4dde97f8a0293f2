import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ForbiddenError } from '../../lib/errors.ts';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { getMediaPath } from '../media/files.ts';
import { sendMediaFile } from '../media/send-file.ts';
import { membershipParamsSchema } from '../memberships/schemas.ts';
import { listQualificationTypes } from './brigade-qualification-types.ts';
import { canReadPrivateRecords, requireMember } from './members.ts';
import {
  createQualification,
  deleteQualification,
  getDocument,
  updateQualification,
} from './qualifications.ts';
import {
  createdRecordSchema,
  qualificationFieldsSchema,
  qualificationParamsSchema,
  qualificationTypeSchema,
} from './record-schemas.ts';

export const qualificationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/brigades/:brigadeId/qualification-types',
    {
      config: { access: ['member'] },
      schema: {
        params: brigadeParamsSchema,
        response: { 200: listSchema(qualificationTypeSchema) },
      },
    },
    async ({ params }) => ({ items: await listQualificationTypes(app.database, params.brigadeId) }),
  );

  app.post(
    '/brigades/:brigadeId/crew/:membershipId/qualifications',
    {
      config: { access: ['commander'] },
      schema: {
        params: membershipParamsSchema,
        body: qualificationFieldsSchema,
        response: { 201: createdRecordSchema },
      },
    },
    async ({ params, body, session }, reply) => {
      const member = await requireMember(app.database, params);
      const qualification = await createQualification(app.database, member, body, session.userId);
      return reply.status(201).send(qualification);
    },
  );

  app.put(
    '/brigades/:brigadeId/crew/:membershipId/qualifications/:qualificationId',
    {
      config: { access: ['commander'] },
      schema: {
        params: qualificationParamsSchema,
        body: qualificationFieldsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, body, session }, reply) => {
      const member = await requireMember(app.database, params);
      const qualification = { ...body, id: params.qualificationId };
      await updateQualification(app.database, member, qualification, session.userId);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/brigades/:brigadeId/crew/:membershipId/qualifications/:qualificationId',
    {
      config: { access: ['commander'] },
      schema: { params: qualificationParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params }, reply) => {
      const member = await requireMember(app.database, params);
      await deleteQualification(app.database, member, params.qualificationId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/brigades/:brigadeId/crew/:membershipId/qualifications/:qualificationId/document',
    { config: { access: ['member'] }, schema: { params: qualificationParamsSchema } },
    async ({ params, membership }, reply) => {
      const member = await requireMember(app.database, params);
      if (!canReadPrivateRecords(membership, member.userId)) {
        throw new ForbiddenError('Only the owner, commanders and admins may read the document.');
      }
      const { id, mimeType } = await getDocument(app.database, member, params.qualificationId);
      return sendMediaFile(reply, getMediaPath(app.config.DATA_DIRECTORY, id, 'document'), {
        'content-type': mimeType,
        'content-disposition': 'attachment',
      });
    },
  );
};

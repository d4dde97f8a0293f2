import { z } from 'zod';
import { textSchema } from '../../lib/schemas.ts';

export const accessKeySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    createdByName: z.string(),
    createdAt: z.date(),
    lastUsedAt: z.date().nullable(),
    isActive: z.boolean().describe('False while its creator is not a commander of the brigade.'),
  })
  .meta({ id: 'AccessKey' });

export const createdAccessKeySchema = accessKeySchema
  .extend({ key: z.string().describe('Returned only once.'), url: z.string() })
  .meta({ id: 'CreatedAccessKey' });

export const newAccessKeySchema = z
  .object({ name: textSchema(60).min(1) })
  .meta({ id: 'NewAccessKey' });

import { z } from 'zod';

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });

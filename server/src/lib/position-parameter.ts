import { z } from 'zod';
import { positionSchema } from './schemas.ts';

/** A position in a query string. */
export const positionParameterSchema = z
  .string()
  .max(64)
  .regex(/^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/, 'must be "lat,lng"')
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: Number(lat), lng: Number(lng) };
  })
  .pipe(positionSchema);

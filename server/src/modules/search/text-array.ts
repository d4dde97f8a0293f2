import { sql } from 'drizzle-orm';

/** Drizzle expands a plain array into a list of parameters. */
export function buildTextArray(values: string[]) {
  return sql`${sql.param(values)}::text[]`;
}

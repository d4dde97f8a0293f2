import { ApiError } from './errors.ts';

/** Refuses a new row when `rowCount` has reached `maxRowCount`, which bounds unpaged lists. */
export function checkRowLimit(resourceName: string, rowCount: number, maxRowCount: number) {
  if (rowCount >= maxRowCount) {
    throw new ApiError(409, 'LIMIT_REACHED', `At most ${maxRowCount} ${resourceName} are allowed.`);
  }
}

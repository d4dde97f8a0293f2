import { getNameKey } from '../../search/query/words.ts';

export interface Row {
  /** Where the operator finds the row, such as "line 12". */
  location: string;
  cells: string[];
}

export interface TableLayout<Field extends string> {
  /** Each pattern is tested against a folded header cell without punctuation. */
  columns: Record<Field, RegExp>;
  requiredFields: NoInfer<Field>[];
  /** Names the expected columns in the error message. */
  description: string;
}

/** Returns the column index of each field if `cells` are a header. A title is a single cell. */
export function parseHeader<Field extends string>(cells: string[], layout: TableLayout<Field>) {
  const keys = cells.map(getNameKey);
  const fields = Object.keys(layout.columns) as Field[];
  const indexes = new Map(
    fields
      .map((field) => [field, keys.findIndex((key) => layout.columns[field].test(key))] as const)
      .filter(([, index]) => index >= 0),
  );
  const isHeader = indexes.size > 1 && layout.requiredFields.every((field) => indexes.has(field));
  return isHeader ? indexes : undefined;
}

import { type Info, type Options, parse } from 'csv-parse/sync';
import { OperatorError } from '../../../lib/errors.ts';
import { parseHeader, type Row, type TableLayout } from './header.ts';

const DELIMITERS = [';', ',', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;
const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter is the one that splits some line into the expected header. */
function findHeader(text: string, layout: TableLayout<string>) {
  const lines = text.split(/\r\n?|\n/, MAX_TITLE_LINE_COUNT).join('\n');
  for (const delimiter of DELIMITERS) {
    const rows = parse(lines, { ...PARSER_OPTIONS, delimiter, skip_records_with_error: true });
    const cells = rows.find((row) => parseHeader(row, layout));
    if (cells) return { delimiter, columnCount: cells.length };
  }
  return undefined;
}

export function parseCsvRows(text: string, layout: TableLayout<string>): Row[] {
  const header = findHeader(text, layout);
  if (!header) return [];
  const { delimiter, columnCount } = header;
  const rows: Row[] = [];
  parse(text, {
    ...PARSER_OPTIONS,
    delimiter,
    on_record(cells: string[], { lines }: Info) {
      rows.push({ location: `line ${lines}`, cells });
      return null;
    },
  });
  const lastRow = rows.at(-1);
  if (lastRow && lastRow.cells.length < columnCount && !/[\r\n]\s*$/.test(text)) {
    throw new OperatorError(
      `The file looks truncated: ${lastRow.location} ends after ${lastRow.cells.length} of ${columnCount} columns. If that line is a footer, delete it.`,
    );
  }
  return rows;
}

import path from 'node:path';
import readXlsxFile from 'read-excel-file/node';
import { OperatorError } from '../../../lib/errors.ts';
import { parseCsvRows } from './csv.ts';
import { getFileFormat } from './file-format.ts';
import { parseHeader, type Row, type TableLayout } from './header.ts';
import { normalizeValue } from './normalize-value.ts';
import { readPdfRows } from './pdf.ts';
import { readText, type TextOptions, toFileError } from './text.ts';

export interface TableRecord<Field extends string> {
  location: string;
  /** An empty cell is undefined. */
  values: Partial<Record<Field, string>>;
}

async function readXlsxSheets(filePath: string) {
  const sheets = await readXlsxFile(filePath);
  return sheets.map(({ sheet, data }) =>
    data.map((cells, index) => ({
      location: `${sheet}, row ${index + 1}`,
      cells: cells.map((cell) => (cell instanceof Date ? cell.toISOString() : String(cell ?? ''))),
    })),
  );
}

async function readSheets(filePath: string, layout: TableLayout<string>, options: TextOptions) {
  const format = await getFileFormat(filePath);
  if (format === 'xls') throw new OperatorError('XLS is not supported. Save the file as XLSX.');
  if (format === 'zip') return readXlsxSheets(filePath);
  if (format === 'pdf') return [await readPdfRows(filePath)];
  return [parseCsvRows(await readText(filePath, options), layout)];
}

/** Ignores titles above the header, repeated headers and empty rows. */
function toRecords<Field extends string>(rows: Row[], layout: TableLayout<Field>) {
  const records: TableRecord<Field>[] = [];
  let header: { indexes: Map<Field, number>; columnCount: number } | undefined;
  for (const { location, cells } of rows) {
    const indexes = parseHeader(cells, layout);
    if (indexes) header = { indexes, columnCount: cells.length };
    if (indexes || !header || !cells.some(normalizeValue)) continue;
    if (cells.slice(header.columnCount).some(normalizeValue)) {
      throw new OperatorError(
        `${location} has more cells than the header's ${header.columnCount}. Quote values that contain the delimiter.`,
      );
    }
    const values: TableRecord<Field>['values'] = {};
    for (const [field, index] of header.indexes) values[field] = normalizeValue(cells[index] ?? '');
    records.push({ location, values });
  }
  return records;
}

/** Reads CSV, every sheet of an XLSX workbook, or a PDF table. */
export async function readTable<Field extends string>(
  filePath: string,
  layout: TableLayout<Field>,
  options: TextOptions,
) {
  const fileName = path.basename(filePath);
  const sheets = await readSheets(filePath, layout, options).catch((error: unknown) => {
    throw toFileError(error, fileName, 'a CSV, XLSX or PDF table');
  });
  const records = sheets.flatMap((rows) => toRecords(rows, layout));
  if (records.length === 0) {
    throw new OperatorError(`${fileName} has no rows under a header with ${layout.description}.`);
  }
  return records;
}

import writeExcelFile, { type Row } from 'write-excel-file/node';

const LINE_HEIGHT_POINTS = 13;
const ROW_PADDING_POINTS = 4;
/** Fits 160 characters to a landscape A4 page. A portrait page holds 85 without scaling. */
const LANDSCAPE_SCALE_PERCENT = 80;

export interface Column {
  header: string;
  /** In characters. */
  width: number;
  align?: 'right';
}

export interface TableCell {
  value: string | number;
  format?: string;
}

interface Sheet {
  name: string;
  columns: Column[];
  rows: Row[];
  orientation?: 'landscape';
  stickyRowsCount?: number;
}

/** LibreOffice does not fit the rows of a generated file to their wrapped text. */
export function estimateRowHeight(text: string, width: number) {
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil((line.length + 2) / width)), 0);
  return lineCount * LINE_HEIGHT_POINTS + ROW_PADDING_POINTS;
}

export function createTableRow(columns: Column[], cells: TableCell[], isEmphasized = false): Row {
  const style = {
    wrap: true,
    alignVertical: 'center',
    borderStyle: 'thin',
    borderColor: '#B8C4CA',
    ...(isEmphasized && ({ fontWeight: 'bold', backgroundColor: '#EBF5FA' } as const)),
  } as const;
  return columns.map(({ width, align }, index) => {
    const cell = cells[index] ?? { value: '' };
    return { ...cell, ...style, align, height: estimateRowHeight(String(cell.value), width) };
  });
}

export function createHeaderRow(columns: Column[]) {
  return createTableRow(
    columns,
    columns.map(({ header }) => ({ value: header })),
    true,
  );
}

function addPrintScale(tagName: string, attributes: Record<string, string | number>) {
  return tagName === 'pageSetup' && attributes.orientation === 'landscape'
    ? { ...attributes, scale: LANDSCAPE_SCALE_PERCENT }
    : attributes;
}

export function renderWorkbook(sheets: Sheet[]) {
  const transform = {
    'xl/worksheets/sheet{id}.xml': { transformElementAttributes: addPrintScale },
  };
  return writeExcelFile(
    sheets.map(({ name, rows, ...options }) => ({ ...options, sheet: name, data: rows })),
    { fontFamily: 'Arial', fontSize: 10, features: [{ files: { transform } }] },
  ).toBuffer();
}

import { readFile } from 'node:fs/promises';
import { getDocumentProxy } from 'unpdf';
import { OperatorError } from '../../../lib/errors.ts';
import type { Row } from './header.ts';

const ROW_NUMBER_PATTERN = /^\d+\.?$/;
const HEADER_START_PATTERN = /^l\.?\s?p\.?$/i;
/** The number and at least two cells; a page footer has fewer. */
const MIN_ROW_ITEM_COUNT = 3;
/** A wrapped line of a cell is within this many font heights of its row's number. */
const MAX_WRAP_DISTANCE = 1.5;

interface Span {
  left: number;
  right: number;
}

interface TextItem extends Span {
  text: string;
  baseline: number;
  height: number;
}

/** The item type of PDF.js. The typings of unpdf do not resolve under NodeNext. */
interface PdfTextItem {
  str: string;
  transform: number[];
  width: number;
  height: number;
}

async function readPages(filePath: string) {
  const data = new Uint8Array(await readFile(filePath));
  const document = await getDocumentProxy(data, { stopAtErrors: true, verbosity: 0 });
  const pages: TextItem[][] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1 });
    const { items }: { items: PdfTextItem[] } = await page.getTextContent();
    pages.push(
      items.flatMap((item) => {
        if (item.str.trim() === '') return [];
        const [left, baseline] = viewport.convertToViewportPoint(
          item.transform[4],
          item.transform[5],
        );
        return { text: item.str, left, right: left + item.width, baseline, height: item.height };
      }),
    );
  }
  return pages;
}

/** A row starts at the "Lp." column. Every other item joins the row with the nearest baseline. */
function groupIntoRows(items: TextItem[]) {
  const getGap = (left: TextItem, right: TextItem) => Math.abs(left.baseline - right.baseline);
  const rows = items
    .filter(({ text }) => ROW_NUMBER_PATTERN.test(text) || HEADER_START_PATTERN.test(text))
    .filter((start) => !items.some((item) => item.left < start.left && getGap(item, start) < 1))
    .map((start) => ({ start, items: [] as TextItem[] }));
  for (const item of items) {
    const [row] = rows.toSorted(
      (left, right) => getGap(left.start, item) - getGap(right.start, item),
    );
    if (row && getGap(row.start, item) <= MAX_WRAP_DISTANCE * item.height) row.items.push(item);
  }
  return rows.filter((row) => row.items.length >= MIN_ROW_ITEM_COUNT);
}

/** Columns are the horizontal ranges that text covers, whatever the alignment of the cells. */
function findColumns(items: TextItem[]) {
  const columns: Span[] = [];
  for (const { left, right, height } of items.toSorted((a, b) => a.left - b.left)) {
    const column = columns.at(-1);
    const wordSpacing = height / 3;
    if (column && left <= column.right + wordSpacing) column.right = Math.max(column.right, right);
    else columns.push({ left, right });
  }
  return columns;
}

function getCells(items: TextItem[], columns: Span[]) {
  return columns.map((column) =>
    items
      .filter((item) => item.left >= column.left && item.left <= column.right)
      .sort((a, b) => Math.round(a.baseline - b.baseline) || a.left - b.left)
      .reduce((text, item, index, cellItems) => {
        // A word can be split into items, such as around a letter from another font.
        const gap = Math.abs(item.left - (cellItems[index - 1]?.right ?? item.left));
        const isSameWord = gap < item.height / 8 || /\S-$/.test(text);
        return `${text}${isSameWord ? '' : ' '}${item.text}`;
      }, ''),
  );
}

/** Reads a table whose rows are numbered in a first column headed "Lp.". */
export async function readPdfRows(filePath: string): Promise<Row[]> {
  const allRows = (await readPages(filePath)).flatMap(groupIntoRows);
  const header = allRows.find(({ start }) => HEADER_START_PATTERN.test(start.text));
  if (!header) return [];
  const rows = allRows
    .slice(allRows.indexOf(header))
    .filter(({ start }) => ROW_NUMBER_PATTERN.test(start.text));
  const headerCells = getCells(header.items, findColumns(header.items));
  const columns = findColumns(rows.flatMap(({ items }) => items));
  if (columns.length !== headerCells.length) {
    throw new OperatorError(
      `The PDF has ${headerCells.length} column headers, but its rows form ${columns.length} columns. Convert the table to XLSX or CSV.`,
    );
  }
  return [
    { location: 'header', cells: headerCells },
    ...rows.map(({ start, items }) => ({
      location: `Lp. ${start.text}`,
      cells: getCells(items, columns),
    })),
  ];
}

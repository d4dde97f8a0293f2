import type { Row } from 'write-excel-file/node';
import { formatDate, formatDateTime, getTripMinutes } from './formats.ts';
import type { PayStatement } from './pay-statement.ts';
import {
  type Column,
  createHeaderRow,
  createTableRow,
  estimateRowHeight,
  renderWorkbook,
  type TableCell,
} from './workbook.ts';

type PaidTrip = PayStatement['members'][number]['trips'][number];

const RULE_TEXT =
  'Ekwiwalent przysługuje za każdą rozpoczętą godzinę od zgłoszenia wyjazdu, niezależnie od liczby wyjazdów w ciągu jednej godziny. Przykład: 61 minut to 2 godziny, a wyjazdy 10:00–10:20 i 10:35–10:55 to łącznie 1 godzina. Alarmy próbne są pominięte.';
const SUMMARY_COLUMNS: Column[] = [
  { header: 'Strażak', width: 30 },
  { header: 'Wyjazdy', width: 11, align: 'right' },
  { header: 'Czas udziału (min)', width: 13, align: 'right' },
  { header: 'Rozpoczęte godziny', width: 13, align: 'right' },
  { header: 'Ekwiwalent', width: 15, align: 'right' },
];
const TRIP_COLUMNS: Column[] = [
  { header: 'Strażak', width: 22 },
  { header: 'Wyjazd', width: 18 },
  { header: 'Powrót', width: 18 },
  { header: 'Nr zdarzenia', width: 14 },
  { header: 'Rodzaj', width: 22 },
  { header: 'Adres', width: 24 },
  { header: 'Czas (min)', width: 7, align: 'right' },
  { header: 'Rozpoczęte godziny', width: 12, align: 'right' },
  { header: 'Stawka', width: 10, align: 'right' },
  { header: 'Ekwiwalent', width: 12, align: 'right' },
];

const createMoneyCell = (grosze: number) => ({ value: grosze / 100, format: '#,##0.00 "zł"' });
const createBoldCell = (value: string) => ({ value, fontWeight: 'bold' as const });
const toCells = (...values: TableCell['value'][]) => values.map((value) => ({ value }));

function createTotalCells(label: string, trips: PaidTrip[]) {
  const sumTrips = (getValue: (trip: PaidTrip) => number) =>
    trips.reduce((sum, trip) => sum + getValue(trip), 0);
  return [
    ...toCells(
      label,
      trips.length,
      sumTrips(getTripMinutes),
      sumTrips((trip) => trip.paidHours),
    ),
    createMoneyCell(sumTrips((trip) => trip.amountGrosze)),
  ];
}

function createIncompleteRows({ incompleteIncidents }: PayStatement): Row[] {
  if (incompleteIncidents.length === 0) return [];
  return [
    [],
    [createBoldCell('Pominięte zdarzenia (brak raportu albo godziny wyjazdu lub powrotu)')],
    ...incompleteIncidents.map(({ createdAt, type }) => [formatDateTime(createdAt), type]),
  ];
}

function createRuleRow(): Row {
  const width = SUMMARY_COLUMNS.reduce((sum, column) => sum + column.width, 0);
  const height = estimateRowHeight(RULE_TEXT, width);
  return [{ value: RULE_TEXT, columnSpan: SUMMARY_COLUMNS.length, wrap: true, height }];
}

function createSummaryRows(brigadeName: string, statement: PayStatement): Row[] {
  const { period, members } = statement;
  // Midnight UTC falls on the same date in Warsaw.
  const [from, to] = [period.from, period.to].map((date) => formatDate(new Date(date)));
  const allTrips = members.flatMap((member) => member.trips);
  return [
    [{ ...createBoldCell('Zestawienie godzin i ekwiwalentu'), fontSize: 14, height: 24 }],
    ['Jednostka', brigadeName],
    ['Okres', `${from} – ${to}`],
    ['Stawka za działania', { ...createMoneyCell(statement.rateGrosze), align: 'left' }],
    ['Stawka za ćwiczenia', { ...createMoneyCell(statement.trainingRateGrosze), align: 'left' }],
    createRuleRow(),
    [],
    createHeaderRow(SUMMARY_COLUMNS),
    ...members.map(({ displayName, trips }) =>
      createTableRow(SUMMARY_COLUMNS, createTotalCells(displayName, trips)),
    ),
    createTableRow(SUMMARY_COLUMNS, createTotalCells('Razem', allTrips), true),
    ...createIncompleteRows(statement),
  ];
}

function createTripRow(displayName: string, trip: PaidTrip) {
  return createTableRow(TRIP_COLUMNS, [
    ...toCells(displayName, formatDateTime(trip.departedAt), formatDateTime(trip.endedAt)),
    ...toCells(trip.controlRoomNumber ?? '', trip.type, trip.address),
    ...toCells(getTripMinutes(trip), trip.paidHours),
    createMoneyCell(trip.rateGrosze),
    createMoneyCell(trip.amountGrosze),
  ]);
}

/** The statement goes to the gmina's office, so it is in Polish in every interface language. */
export function renderStatementWorkbook(brigadeName: string, statement: PayStatement) {
  const tripRows = statement.members.flatMap(({ displayName, trips }) =>
    trips.map((trip) => createTripRow(displayName, trip)),
  );
  return renderWorkbook([
    {
      name: 'Zestawienie',
      columns: SUMMARY_COLUMNS,
      rows: createSummaryRows(brigadeName, statement),
    },
    {
      name: 'Wyjazdy',
      columns: TRIP_COLUMNS,
      rows: [createHeaderRow(TRIP_COLUMNS), ...tripRows],
      orientation: 'landscape',
      stickyRowsCount: 1,
    },
  ]);
}

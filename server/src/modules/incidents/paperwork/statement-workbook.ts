import writeExcelFile, { type Row } from 'write-excel-file/node';
import { getDayStart } from '../period.ts';
import { formatDate, formatDateTime, getTripMinutes } from './formats.ts';
import type { PayStatement } from './pay-statement.ts';

type PaidTrip = PayStatement['members'][number]['trips'][number];

const RULE_TEXT =
  'Ekwiwalent przysługuje za każdą rozpoczętą godzinę od zgłoszenia wyjazdu, niezależnie od liczby wyjazdów w ciągu jednej godziny. Przykład: 61 minut to 2 godziny, a wyjazdy 10:00–10:20 i 10:35–10:55 to łącznie 1 godzina. Alarmy próbne są pominięte.';
const SUMMARY_HEADERS = [
  'Strażak',
  'Wyjazdy',
  'Czas udziału (min)',
  'Rozpoczęte godziny',
  'Ekwiwalent',
];
const TRIP_HEADERS = [
  'Strażak',
  'Wyjazd',
  'Powrót',
  'Nr zdarzenia',
  'Rodzaj',
  'Adres',
  'Czas (min)',
  'Rozpoczęte godziny',
  'Stawka',
  'Ekwiwalent',
];

const createMoneyCell = (grosze: number) => ({ value: grosze / 100, format: '#,##0.00 "zł"' });
const createBoldCell = (value: string) => ({ value, fontWeight: 'bold' as const });
const createHeaderRow = (headers: string[]): Row =>
  headers.map((header) => ({ ...createBoldCell(header), backgroundColor: '#EBF5FA', wrap: true }));
const toColumns = (widths: number[]) => widths.map((width) => ({ width }));

function createTotalCells(trips: PaidTrip[]): Row {
  const sumTrips = (getValue: (trip: PaidTrip) => number) =>
    trips.reduce((sum, trip) => sum + getValue(trip), 0);
  return [
    trips.length,
    sumTrips(getTripMinutes),
    sumTrips((trip) => trip.paidHours),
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

function createSummaryRows(brigadeName: string, statement: PayStatement): Row[] {
  const { period, members } = statement;
  const [from, to] = [period.from, period.to].map((date) => formatDate(getDayStart(date)));
  return [
    [{ ...createBoldCell('Zestawienie godzin i ekwiwalentu'), fontSize: 14 }],
    ['Jednostka', brigadeName],
    ['Okres', `${from} – ${to}`],
    ['Stawka za działania', createMoneyCell(statement.rateGrosze)],
    ['Stawka za ćwiczenia', createMoneyCell(statement.trainingRateGrosze)],
    [{ value: RULE_TEXT, columnSpan: SUMMARY_HEADERS.length, wrap: true, height: 56 }],
    [],
    createHeaderRow(SUMMARY_HEADERS),
    ...members.map((member) => [member.displayName, ...createTotalCells(member.trips)]),
    [createBoldCell('Razem'), ...createTotalCells(members.flatMap((member) => member.trips))],
    ...createIncompleteRows(statement),
  ];
}

function createTripRows({ members }: PayStatement): Row[] {
  return members.flatMap(({ displayName, trips }) =>
    trips.map((trip) => [
      displayName,
      formatDateTime(trip.departedAt),
      formatDateTime(trip.endedAt),
      trip.controlRoomNumber,
      trip.type,
      trip.address,
      getTripMinutes(trip),
      trip.paidHours,
      createMoneyCell(trip.rateGrosze),
      createMoneyCell(trip.amountGrosze),
    ]),
  );
}

/** The statement goes to the gmina's office, so it is in Polish in every interface language. */
export function renderStatementWorkbook(brigadeName: string, statement: PayStatement) {
  return writeExcelFile([
    {
      sheet: 'Zestawienie',
      columns: toColumns([30, 12, 14, 14, 16]),
      data: createSummaryRows(brigadeName, statement),
    },
    {
      sheet: 'Wyjazdy',
      columns: toColumns([26, 17, 17, 16, 28, 32, 11, 12, 11, 13]),
      stickyRowsCount: 1,
      orientation: 'landscape',
      data: [createHeaderRow(TRIP_HEADERS), ...createTripRows(statement)],
    },
  ]).toBuffer();
}

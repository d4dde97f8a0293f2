import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Incident } from '../incident.ts';
import { formatDate, formatDateTime, formatTime, getTripMinutes } from './formats.ts';

type Report = NonNullable<Incident['report']>;

const { resolve: resolveModule } = createRequire(import.meta.url);
// The standard PDF fonts have no Polish letters.
const REGULAR_FONT = resolveModule('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD_FONT = resolveModule('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const TITLE = 'Potwierdzenie udziału sił i środków podmiotu ratowniczego w działaniu ratowniczym';
const BLANK = '.'.repeat(40);
const LABEL_WIDTH = 150;
const SIGNATURE_HEIGHT = 150;

function formatHours({ departedAt, endedAt }: Report) {
  if (!departedAt) return BLANK;
  if (!endedAt) return `od ${formatTime(departedAt)} do ${BLANK}`;
  const isSameDay = formatDate(departedAt) === formatDate(endedAt);
  return `od ${formatTime(departedAt)} do ${isSameDay ? formatTime(endedAt) : formatDateTime(endedAt)}`;
}

function formatDuration({ departedAt, endedAt }: Report) {
  if (!departedAt || !endedAt) return '';
  const minutes = getTripMinutes({ departedAt, endedAt });
  return `${Math.floor(minutes / 60)} godz. ${minutes % 60} min`;
}

/** PDFKit's tables truncate a cell that contains a line break. */
const toSingleLine = (text: string) => text.replace(/\s+/g, ' ');

function drawFields(document: PDFKit.PDFDocument, fields: [label: string, value: string][]) {
  const { left } = document.page.margins;
  for (const [label, value] of fields) {
    const top = document.y;
    document.font(BOLD_FONT).text(label, left, top);
    document
      .font(REGULAR_FONT)
      .text(value || BLANK, left + LABEL_WIDTH, top)
      .moveDown(0.5);
  }
  document.x = left;
  document.moveDown();
}

function drawCrewTable(
  document: PDFKit.PDFDocument,
  brigadeName: string,
  incident: Incident,
  report: Report,
) {
  const headers = ['Lp.', 'Podmiot', 'Osoby uczestniczące', 'Czas udziału', 'Uwagi'];
  const rows = report.crew.map((person, index) => [
    String(index + 1),
    toSingleLine(brigadeName),
    toSingleLine(person.displayName),
    formatDuration(report),
    [person.id === incident.commanderId && 'dowódca', person.id === incident.driverId && 'kierowca']
      .filter(Boolean)
      .join(', '),
  ]);
  document.table({
    columnStyles: [32, 120, '*', 96, 72],
    defaultStyle: { border: 0.5, padding: 5 },
    data: [headers.map((text) => ({ text, font: { src: BOLD_FONT } })), ...rows],
  });
  document.moveDown();
}

function drawSignature(document: PDFKit.PDFDocument) {
  const left = document.page.width / 2;
  document.moveDown(4).text('.'.repeat(70), left, document.y, { align: 'center' });
  document.fontSize(8).text('imię, nazwisko, stopień i podpis', { align: 'center' });
  document.text('kierującego działaniem ratowniczym (KDR)', { align: 'center' });
}

/** The form is a Polish official document, so it is in Polish in every interface language. */
export function renderConfirmationForm(brigadeName: string, incident: Incident, report: Report) {
  const document = new PDFDocument({ size: 'A4', margin: 56, lang: 'pl', info: { Title: TITLE } });
  document.font(BOLD_FONT).fontSize(14).text(TITLE, { align: 'center' }).moveDown(1.5);
  document.font(REGULAR_FONT).fontSize(10);
  drawFields(document, [
    ['Jednostka', brigadeName],
    ['Numer zdarzenia', report.controlRoomNumber],
    ['Data', formatDate(report.departedAt ?? incident.createdAt)],
    ['Godziny', formatHours(report)],
    ['Rodzaj zdarzenia', report.type],
    ['Adres', report.address],
  ]);
  drawCrewTable(document, brigadeName, incident, report);
  if (document.y > document.page.maxY() - SIGNATURE_HEIGHT) document.addPage();
  const vehicleNames = report.vehicles.map(({ name, callsign }) => `${name} ${callsign}`.trim());
  const vehicleList = vehicleNames.length > 0 ? ` (${vehicleNames.join('; ')})` : '';
  drawFields(document, [
    ['Liczba pojazdów', `${vehicleNames.length}${vehicleList}`],
    ['Liczba ratowników', String(report.crew.length)],
  ]);
  drawSignature(document);
  document.end();
  return buffer(document);
}

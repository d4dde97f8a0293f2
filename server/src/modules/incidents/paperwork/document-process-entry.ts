import type { Incident } from '../incident.ts';
import type { PayStatement } from './pay-statement.ts';

export type DocumentRequest = { brigadeName: string } & (
  | { kind: 'payStatement'; statement: PayStatement }
  | { kind: 'confirmationForm'; incident: Incident; report: NonNullable<Incident['report']> }
);

/** Imports only the library that the document needs, because that takes most of the time. */
async function renderRequest(request: DocumentRequest) {
  if (request.kind === 'payStatement') {
    const { renderStatementWorkbook } = await import('./statement-workbook.ts');
    return renderStatementWorkbook(request.brigadeName, request.statement);
  }
  const { renderConfirmationForm } = await import('./confirmation-form.ts');
  return renderConfirmationForm(request.brigadeName, request.incident, request.report);
}

// An error is an unhandled rejection, which prints its stack and ends the process.
process.once('message', async (request: DocumentRequest) => {
  process.stdout.write(await renderRequest(request));
});

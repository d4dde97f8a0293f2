import type { ApiSchema } from '@/models/api';
import type { IncidentFilter, Period } from '@/models/incidents';

import { httpClient } from './httpClient';

type Incident = ApiSchema<'Incident'>;

export async function fetchIncidentPage(
  brigadeId: string,
  filter: IncidentFilter,
  cursor: string | null,
) {
  const path = `/brigades/${brigadeId}/incidents`;
  const params = { ...filter, cursor };
  return (await httpClient.get<ApiSchema<'IncidentPage'>>(path, { params })).data;
}

export async function fetchIncident(alarmId: string) {
  return (await httpClient.get<Incident>(`/alarms/${alarmId}/incident`)).data;
}

export async function deleteManualTrip(alarmId: string) {
  await httpClient.delete(`/alarms/${alarmId}/incident`);
}

/** Without `alarmId`, the form is for a trip that had no alarm in the app. */
export async function fetchReportForm(brigadeId: string, alarmId: string | undefined) {
  const parentPath = alarmId ? `/alarms/${alarmId}` : `/brigades/${brigadeId}`;
  return (await httpClient.get<ApiSchema<'ReportForm'>>(`${parentPath}/report-form`)).data;
}

export async function saveReport(
  brigadeId: string,
  alarmId: string | undefined,
  values: ApiSchema<'ReportValues'>,
) {
  const response = alarmId
    ? await httpClient.put<Incident>(`/alarms/${alarmId}/report`, values)
    : await httpClient.post<Incident>(`/brigades/${brigadeId}/incidents`, values);
  return response.data;
}

export async function fetchStatistics(brigadeId: string, period: Period) {
  const path = `/brigades/${brigadeId}/statistics`;
  return (await httpClient.get<ApiSchema<'Statistics'>>(path, { params: period })).data;
}

export async function fetchMonthlyCounts(brigadeId: string, period: Period) {
  const { data } = await httpClient.get<{ items: ApiSchema<'MonthlyIncidentCount'>[] }>(
    `/brigades/${brigadeId}/statistics/months`,
    { params: period },
  );
  return data.items;
}

export async function fetchPayRates(brigadeId: string) {
  return (await httpClient.get<ApiSchema<'PayRates'>>(`/brigades/${brigadeId}/pay-rates`)).data;
}

export async function savePayRates(brigadeId: string, rates: ApiSchema<'PayRateFieldsInput'>) {
  await httpClient.put(`/brigades/${brigadeId}/pay-rates`, rates);
}

export function getConfirmationFormDownload(alarmId: string, date: string) {
  return {
    path: `/alarms/${alarmId}/confirmation-form`,
    fileName: `potwierdzenie_${date}.pdf`,
    mimeType: 'application/pdf',
  };
}

export function getPayStatementDownload(brigadeId: string, { from, to }: Period) {
  return {
    path: `/brigades/${brigadeId}/pay-statement?from=${from}&to=${to}`,
    fileName: `ekwiwalent_${from}_${to}.xlsx`,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}

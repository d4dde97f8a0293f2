import { useQuery } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import type { ApiSchema } from '@/models/api';
import { toIsoDate } from '@/models/dates';
import type { Period } from '@/models/incidents';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import {
  fetchPayRates,
  getConfirmationFormDownload,
  getPayStatementDownload,
  savePayRates,
} from '@/services/incidentService';

import { useActiveMembership } from './useActiveMembership';
import { useSaveMutation } from './useSaveMutation';

const getPayRatesKey = (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'pay-rates'];

export function usePayRates() {
  const { brigadeId } = useActiveMembership();
  return useQuery({ queryKey: getPayRatesKey(brigadeId), queryFn: () => fetchPayRates(brigadeId) });
}

/** Saves the rates, which the statement then uses. */
export function useSharePayStatement() {
  const { brigadeId } = useActiveMembership();
  const { files } = useDeviceServices();
  return useSaveMutation({
    mutationFn: async (request: { rates: ApiSchema<'PayRateFieldsInput'>; period: Period }) => {
      await savePayRates(brigadeId, request.rates);
      await files.shareDownload(getPayStatementDownload(brigadeId, request.period));
    },
    invalidates: [getPayRatesKey(brigadeId)],
  });
}

export function useShareConfirmationForm(incident: ApiSchema<'Incident'>) {
  const { files } = useDeviceServices();
  return useSaveMutation({
    mutationFn: () =>
      files.shareDownload(getConfirmationFormDownload(incident.id, toIsoDate(incident.createdAt))),
  });
}

import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';
import { saveRecord } from '@/services/saveRecord';

export type Vehicle = ApiSchema<'Vehicle'>;

const getVehiclesPath = (brigadeId: string) => `/brigades/${brigadeId}/vehicles`;

export async function fetchVehicles(brigadeId: string): Promise<Vehicle[]> {
  return (await httpClient.get<{ items: Vehicle[] }>(getVehiclesPath(brigadeId))).data.items;
}

export function saveVehicle(
  brigadeId: string,
  vehicleId: string | undefined,
  fields: ApiSchema<'VehicleFieldsInput'>,
) {
  return saveRecord(getVehiclesPath(brigadeId), vehicleId, fields);
}

export async function deleteVehicle(brigadeId: string, vehicleId: string) {
  await httpClient.delete(`${getVehiclesPath(brigadeId)}/${vehicleId}`);
}

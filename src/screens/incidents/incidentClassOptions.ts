import type { TFunction } from 'i18next';

import { INCIDENT_CLASSES } from '@/models/incidents';

export function listIncidentClassOptions(t: TFunction) {
  return INCIDENT_CLASSES.map((value) => ({ value, label: t(`ui.incidentClass.${value}`) }));
}

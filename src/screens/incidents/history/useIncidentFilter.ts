import { useNavigation, useRoute } from '@react-navigation/native';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { INCIDENT_CLASSES, type IncidentFilter } from '@/models/incidents';
import type { ScreenProps } from '@/navigation/types';

type IncidentsScreenProps = ScreenProps<'Incidents'>;

function parseDateParam(value = ''): string | null {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value)) ? value : null;
}

/** Keeps the filter in the route's params, and so in its URL. An invalid param is ignored. */
export function useIncidentFilter() {
  const navigation = useNavigation<IncidentsScreenProps['navigation']>();
  const { params } = useRoute<IncidentsScreenProps['route']>();

  const filter: IncidentFilter = {
    from: parseDateParam(params?.from),
    to: parseDateParam(params?.to),
    incidentClass: INCIDENT_CLASSES.find((value) => value === params?.class) ?? null,
    isReportMissing: params?.report === 'missing',
  };

  function setFilter({ from, to, incidentClass, isReportMissing }: IncidentFilter) {
    navigation.replaceParams({
      ...(from && { from }),
      ...(to && { to }),
      ...(incidentClass && { class: incidentClass }),
      ...(isReportMissing && { report: 'missing' }),
    });
  }

  return { filter, setFilter };
}

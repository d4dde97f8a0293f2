import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppMap } from '@/components/map';
import { AppText } from '@/components/ui';
import { radii } from '@/constants/theme';
import type { Alarm } from '@/models/alarm';

import { PositionWarning } from '../PositionWarning';
import { useAlarmMarkers } from '../useAlarmMarkers';

const EXACT_POSITION_ZOOM = 17;
const APPROXIMATE_POSITION_ZOOM = 14;

export function IncidentPreview({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { incident, waterSources } = useAlarmMarkers(alarm);
  const zoom = alarm.isApproximate ? APPROXIMATE_POSITION_ZOOM : EXACT_POSITION_ZOOM;
  const isLocationUnknown = alarm.status === 'active' && alarm.address === '';

  return (
    <>
      <PositionWarning alarm={alarm} />
      {alarm.description !== '' && <AppText weight="medium">{alarm.description}</AppText>}
      {incident ? (
        <View style={styles.map}>
          <ErrorBoundary fallback={null}>
            <AppMap
              label={t('alarm.map.incident')}
              target={{ lat: incident.lat, lng: incident.lng, zoom }}
              markers={alarm.isApproximate ? [incident] : [...waterSources, incident]}
              isInteractive={false}
            />
          </ErrorBoundary>
        </View>
      ) : (
        isLocationUnknown && (
          <AppText color="textSecondary">{t('alarm.respond.detailsAtStation')}</AppText>
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 120, borderRadius: radii.chip, overflow: 'hidden' },
});

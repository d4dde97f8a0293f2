import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  confirmAction,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  RowAction,
  RowGroup,
  Stack,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useHomeStation } from '@/hooks/useHomeStation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { findNearest, type Coordinates } from '@/models/geo';
import { SAVED_AREA_RADIUS_METERS } from '@/models/savedArea';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { useSavedAreaStore, type SavedArea, type Station } from '@/services/local/savedAreaStore';
import { MAX_SAVED_AREA_BYTES, removeSavedArea, saveArea } from '@/services/offlineMapService';

function toMegabytes(sizeBytes: number): number {
  return Math.ceil(sizeBytes / 1_000_000);
}

function DownloadRow({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={faDownload}
      title={t('map.savedArea.saving', { percent: Math.round(progress * 100) })}
      trailing={
        <RowAction>
          <IconButton icon={faXmark} label={t('ui.cancel')} color="text" onPress={onCancel} />
        </RowAction>
      }
    >
      <View style={styles.progress}>
        <ProgressBar value={progress} label={t('map.savedArea.save')} />
      </View>
    </Row>
  );
}

function SavedRow({ area }: { area: SavedArea }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { tileStore } = useDeviceServices();

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('map.savedArea.removeTitle'),
      message: t('map.savedArea.removeMessage'),
      confirmLabel: t('ui.delete'),
      destructive: true,
    });
    if (isConfirmed) await removeSavedArea(tileStore);
  }

  return (
    <Row
      icon={faCircleCheck}
      title={t('map.savedArea.saved', { name: area.station.name })}
      subtitle={`${toMegabytes(area.sizeBytes)} MB · ${formatDate(area.savedAt)}`}
      trailing={
        <RowAction>
          <IconButton
            icon={faTrash}
            label={t('map.savedArea.remove')}
            color="danger"
            onPress={confirmRemoval}
          />
        </RowAction>
      }
    />
  );
}

function SaveRow({ station, area }: { station: Station; area: SavedArea | null }) {
  const { t } = useTranslation();
  const { tileStore } = useDeviceServices();
  const isOnline = useIsOnline();
  const isUpdate = area?.station.lat === station.lat && area.station.lng === station.lng;
  const extent = t('map.savedArea.extent', {
    name: station.name,
    kilometres: SAVED_AREA_RADIUS_METERS / 1000,
    megabytes: toMegabytes(MAX_SAVED_AREA_BYTES),
  });

  return (
    <Row
      icon={isUpdate ? faRotate : faDownload}
      title={t(isUpdate ? 'map.savedArea.update' : 'map.savedArea.save')}
      subtitle={isOnline ? extent : t('map.savedArea.offline')}
      disabled={!isOnline}
      chevron={false}
      onPress={() => void saveArea(tileStore, station)}
    />
  );
}

/** The area is around the home station or, without one, the station nearest to the map's centre. */
export function SavedAreaCard({ mapCenter }: { mapCenter: Coordinates }) {
  const { t } = useTranslation();
  const { area, download, hasDownloadFailed } = useSavedAreaStore();
  const { data: pins = [] } = useBrigadePins();
  const station = useHomeStation() ?? findNearest(pins, mapCenter, 1)[0];
  if (!station && !area) return null;

  return (
    <Stack gap="sm">
      <RowGroup>
        {area && !download && <SavedRow area={area} />}
        {station && !download && <SaveRow station={station} area={area} />}
        {download && (
          <DownloadRow progress={download.progress} onCancel={() => download.controller.abort()} />
        )}
      </RowGroup>
      {hasDownloadFailed && <Notice tone="danger" message={t('map.savedArea.failed')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } });

import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useTranslation } from 'react-i18next';

import { getStationIcon, MapBanner } from '@/components/map';
import { Row, RowGroup, Section } from '@/components/ui';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

import { EditButton } from './EditButton';

export function StationSection({ brigade }: { brigade: ApiSchema<'BrigadeCard'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, lat, lng, name, minimumCrewCount } = brigade;

  return (
    <Section
      title={t('unit.station.title')}
      action={
        <EditButton
          label={t('unit.station.edit')}
          onPress={() => navigation.navigate('StationForm')}
        />
      }
    >
      <MapBanner
        isRounded
        label={t('unit.station.map')}
        markers={[{ id, lat, lng, label: name, icon: getStationIcon(brigade) }]}
      />
      <RowGroup>
        <Row
          icon={faUsers}
          title={t('unit.station.minimumCrew')}
          value={t('unit.summary.memberCount', { count: minimumCrewCount })}
        />
      </RowGroup>
    </Section>
  );
}

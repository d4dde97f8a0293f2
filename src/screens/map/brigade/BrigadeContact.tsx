import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faLandmark } from '@fortawesome/free-solid-svg-icons/faLandmark';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { formatCoordinates } from '@/models/geo';
import { useAppNavigation } from '@/navigation/types';
import type { BrigadeCard } from '@/services/brigadeCardService';

import { createContactActions } from './contactActions';

export function BrigadeContact({ brigade }: { brigade: BrigadeCard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { phone, email, address, officialName, lat, lng } = brigade;
  const { callBrigade, mailBrigade } = createContactActions(brigade, t);

  function showOnMap() {
    const params = { lat: String(lat), lng: String(lng) };
    navigation.popTo('Tabs', { screen: 'MapTab', params: { screen: 'Map', params } });
  }

  return (
    <RowGroup title={t('brigade.contact.title')}>
      <Row
        icon={faMapLocationDot}
        title={address ?? formatCoordinates(brigade)}
        subtitle={t('brigade.contact.showOnMap')}
        onPress={showOnMap}
      />
      <Row
        icon={faPhone}
        title={phone ?? t('brigade.unknown')}
        subtitle={t('brigade.contact.phone')}
        onPress={callBrigade}
      />
      <Row
        icon={faEnvelope}
        title={email ?? t('brigade.unknown')}
        subtitle={t('brigade.contact.email')}
        onPress={mailBrigade}
      />
      {officialName && officialName !== brigade.name ? (
        <Row icon={faLandmark} title={officialName} subtitle={t('brigade.contact.officialName')} />
      ) : null}
    </RowGroup>
  );
}

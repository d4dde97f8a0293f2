import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faLandmark } from '@fortawesome/free-solid-svg-icons/faLandmark';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup, showToast, Stack } from '@/components/ui';
import { formatCoordinates } from '@/models/geo';
import { useAppNavigation } from '@/navigation/types';
import type { BrigadeCard } from '@/services/brigadeCardService';

/** A register may list several numbers in one field; the first is dialled. */
function toPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[;,].*/, '').replace(/[^\d+]/g, '')}`;
}

export function BrigadeContact({ brigade }: { brigade: BrigadeCard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { phone, email, address, officialName, lat, lng } = brigade;

  function openLink(url: string) {
    openURL(url).catch(() => showToast({ tone: 'danger', message: t('brigade.contact.noApp') }));
  }
  const callBrigade = phone ? () => openLink(toPhoneUrl(phone)) : undefined;
  const mailBrigade = email ? () => openLink(`mailto:${email}`) : undefined;

  function showOnMap() {
    const params = { lat: String(lat), lng: String(lng) };
    navigation.popTo('Tabs', { screen: 'MapTab', params: { screen: 'Map', params } });
  }

  return (
    <>
      {(callBrigade ?? mailBrigade) && (
        <Stack direction="row">
          {callBrigade && (
            <Button
              fill
              variant="tonal"
              icon={faPhone}
              label={t('brigade.contact.call')}
              onPress={callBrigade}
            />
          )}
          {mailBrigade && (
            <Button
              fill
              variant="tonal"
              icon={faEnvelope}
              label={t('brigade.contact.mail')}
              onPress={mailBrigade}
            />
          )}
        </Stack>
      )}
      <RowGroup>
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
          <Row
            icon={faLandmark}
            title={officialName}
            subtitle={t('brigade.contact.officialName')}
          />
        ) : null}
      </RowGroup>
    </>
  );
}

import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faUserShield } from '@fortawesome/free-solid-svg-icons/faUserShield';
import { useTranslation } from 'react-i18next';

import { AppText, BackHeader, Card, Icon, Screen, Stack } from '@/components/ui';

const TOPICS = [
  { name: 'location', icon: faLocationDot },
  { name: 'map', icon: faMap },
  { name: 'storage', icon: faFolderOpen },
  { name: 'visibility', icon: faEye },
  { name: 'rights', icon: faUserShield },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<BackHeader title={t('menu.privacy.title')} />} offlineBanner={false}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Stack direction="row">
            <Icon icon={icon} size={20} color="accent" />
            <Stack fill>
              <AppText variant="rowTitle" role="heading" aria-level={2}>
                {t(`menu.privacy.${name}.title`)}
              </AppText>
            </Stack>
          </Stack>
          <AppText>{t(`menu.privacy.${name}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

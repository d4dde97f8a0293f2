import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { BackHeader, Icon, Row, RowGroup, Screen } from '@/components/ui';

const CREDIT_GROUPS = [
  {
    group: 'data',
    credits: [
      { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { name: 'gugik', url: 'https://www.geoportal.gov.pl' },
      { name: 'fireService', url: 'https://www.gov.pl/web/kgpsp' },
      { name: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
    ],
  },
  {
    group: 'software',
    credits: [
      { name: 'valhalla', url: 'https://github.com/valhalla/valhalla' },
      { name: 'mapnik', url: 'https://mapnik.org' },
      { name: 'fontAwesome', url: 'https://fontawesome.com/license/free' },
      { name: 'fonts', url: 'https://openfontlicense.org' },
    ],
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<BackHeader title={t('menu.credits.title')} />} offlineBanner={false}>
      {CREDIT_GROUPS.map(({ group, credits }) => (
        <RowGroup key={group} title={t(`menu.credits.${group}`)}>
          {credits.map(({ name, url }) => (
            <Row
              key={name}
              title={t(`menu.credits.${name}.title`)}
              subtitle={t(`menu.credits.${name}.detail`)}
              trailing={<Icon icon={faArrowUpRightFromSquare} size={14} color="textSecondary" />}
              chevron={false}
              onPress={() => void openURL(url)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}

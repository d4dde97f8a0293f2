import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faCrosshairs } from '@fortawesome/free-solid-svg-icons/faCrosshairs';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faRoad } from '@fortawesome/free-solid-svg-icons/faRoad';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Row } from '@/components/ui';
import { createStyles, radii, useTheme } from '@/constants/theme';
import type { SearchResult } from '@/services/searchService';

const KIND_ICONS = {
  brigade: faWarehouse,
  locality: faCity,
  street: faRoad,
  address: faHouse,
  roadPosition: faSignsPost,
  coordinates: faCrosshairs,
};

interface SearchResultRowProps {
  result: Pick<SearchResult, 'kind' | 'label' | 'detail' | 'approximate'>;
  onPress?: () => void;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = useTheme().tones[result.kind === 'brigade' ? 'danger' : 'accent'];
  const warning = result.approximate ? t('map.search.approximate') : null;

  return (
    <Row
      title={result.label}
      subtitle={result.detail}
      label={[result.label, result.detail, warning].filter(Boolean).join(', ')}
      chevron={false}
      onPress={onPress}
      leading={
        <View style={[styles.icon, { backgroundColor: tone.background }]}>
          <Icon icon={KIND_ICONS[result.kind]} size={17} tint={tone.text} />
        </View>
      }
    >
      {warning && (
        <AppText variant="meta" weight="semibold" color="warning">
          {warning}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
}));

import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';
import type { MapPadding } from '@/models/mapCamera';

interface MapAttributionProps {
  hasOrthophoto: boolean;
  inset?: MapPadding;
}

/** At the right, because the native maps draw their own legal notice at the left. */
export function MapAttribution({ hasOrthophoto, inset }: MapAttributionProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.2}
      style={[styles.attribution, { right: inset?.right ?? 0, bottom: inset?.bottom ?? 0 }]}
    >
      {t(hasOrthophoto ? 'map.attributionWithOrthophoto' : 'map.attribution')}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  attribution: {
    position: 'absolute',
    margin: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.tile,
    overflow: 'hidden',
    fontSize: 10,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
}));

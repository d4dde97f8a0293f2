import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Stack } from '@/components/ui';
import { createStyles, radii, shadows, spacing } from '@/constants/theme';

import { GUIDANCE_COLORS, MAX_FONT_SCALE } from './guidanceTheme';

const SUBTITLE_VARIANTS = { display: 'section', section: 'label', rowTitle: 'meta' } as const;

interface BannerCardProps {
  /** `instruction` is green, and only for what the driver must do next. */
  variant: 'instruction' | 'plain';
  leading: ReactNode;
  title: string;
  titleVariant?: keyof typeof SUBTITLE_VARIANTS;
  subtitle: string;
  /** Replaces the texts for assistive technology. */
  label?: string;
  footer?: ReactNode;
}

export function BannerCard({ variant, titleVariant = 'section', ...props }: BannerCardProps) {
  const styles = useStyles();
  const isInstruction = variant === 'instruction';
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 2 };

  return (
    <View style={[styles.card, styles[variant]]}>
      <View accessible role="group" aria-label={props.label} style={styles.row}>
        {props.leading}
        <Stack fill gap="none">
          <AppText
            {...textProps}
            tabular
            variant={titleVariant}
            color={isInstruction ? 'onFill' : 'text'}
          >
            {props.title}
          </AppText>
          {props.subtitle !== '' && (
            <AppText
              {...textProps}
              variant={SUBTITLE_VARIANTS[titleVariant]}
              weight={isInstruction ? 'semibold' : 'medium'}
              color={isInstruction ? 'onFill' : 'textSecondary'}
            >
              {props.subtitle}
            </AppText>
          )}
        </Stack>
      </View>
      {props.footer && <View style={styles.footer}>{props.footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  card: { borderRadius: radii.sheet, boxShadow: shadows.floating },
  instruction: {
    backgroundColor: scheme === 'dark' ? GUIDANCE_COLORS.nightInstruction : colors.go,
  },
  plain: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: GUIDANCE_COLORS.instructionFooter,
  },
}));

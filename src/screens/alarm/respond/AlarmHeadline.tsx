import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton, Stack } from '@/components/ui';
import {
  createStyles,
  MAX_FIXED_FONT_SCALE,
  MAX_FONT_SCALES,
  sizes,
  spacing,
} from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Alarm, PushText } from '@/models/alarm';

import { ElapsedTime } from '../ElapsedTime';

const LONG_TYPE_LENGTH = 40;
const TITLE_VARIANTS = ['display', 'title', 'section'] as const;
const ADDRESS_VARIANTS = ['section', 'rowTitle', 'label'] as const;

interface AlarmHeadlineProps {
  /** Undefined until it has loaded. */
  alarm?: Alarm;
  /** Known from a push before `alarm` has loaded. */
  createdAt?: string;
  pushText?: PushText;
  onClose(): void;
}

export function AlarmHeadline({ alarm, createdAt, pushText, onClose }: AlarmHeadlineProps) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useDateFormat();
  const styles = useStyles();
  const title = alarm?.type ?? pushText?.title ?? t('alarm.title');
  const subtitle = alarm ? alarm.address || t('alarm.noAddress') : pushText?.message;
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  // A small screen and a long title each select the next smaller variant, so the address fits.
  const variantIndex = Number(isNarrow || isLargeText) + Number(title.length > LONG_TYPE_LENGTH);
  const isClosed = alarm?.status === 'closed';
  const statusLabel = isClosed ? t('alarm.closed.title') : alarm?.isTest && t('alarm.test');

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.banner, alarm?.isTest && styles.test, isClosed && styles.closed]}
    >
      <View style={styles.column}>
        <Stack direction="row" gap="sm" style={styles.topRow}>
          <Icon icon={isClosed ? faBellSlash : faBell} color="onFill" size={20} />
          <Stack gap="none" fill>
            <AppText variant="label" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {alarm?.brigade.name ?? (pushText && t('alarm.title'))}
            </AppText>
            {createdAt && (
              <AppText
                variant="meta"
                color="onFill"
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                tabular
              >
                {isClosed ? (
                  formatDateTime(createdAt)
                ) : (
                  <>
                    {formatTime(createdAt)} · <ElapsedTime since={createdAt} /> {t('alarm.ago')}
                  </>
                )}
              </AppText>
            )}
          </Stack>
          <IconButton
            icon={faXmark}
            label={t('ui.close')}
            color="onFill"
            size="large"
            onPress={onClose}
          />
        </Stack>
        {statusLabel && (
          <AppText variant="section" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {statusLabel.toUpperCase()}
          </AppText>
        )}
        <AppText
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALES.display}
          variant={TITLE_VARIANTS[variantIndex]}
          color="onFill"
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant={ADDRESS_VARIANTS[variantIndex]}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            weight="semibold"
            color="onFill"
          >
            {subtitle}
          </AppText>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { backgroundColor: colors.alarm },
  test: { backgroundColor: colors.testAlarm },
  closed: { backgroundColor: colors.surface },
  column: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.page,
  },
  topRow: { marginRight: -spacing.lg, paddingTop: spacing.xs },
}));

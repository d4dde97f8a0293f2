import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton, Stack } from '@/components/ui';
import { createStyles, MAX_FIXED_FONT_SCALE, incidentClassColors, sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Alarm } from '@/models/alarm';

import { ElapsedTime } from '../ElapsedTime';

const LONG_TYPE_LENGTH = 40;
const TITLE_VARIANTS = ['display', 'title', 'section'] as const;
const ADDRESS_VARIANTS = ['section', 'rowTitle', 'label'] as const;

/** `alarm` is undefined until it has loaded. */
export function AlarmHeadline({ alarm, onClose }: { alarm?: Alarm; onClose(): void }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const styles = useStyles();
  const title = alarm?.type ?? t('alarm.title');
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  // Little room and a long title each take one step down, to keep the address in view.
  const reductionCount = Number(isNarrow || isLargeText) + Number(title.length > LONG_TYPE_LENGTH);
  const isClosed = alarm?.status === 'closed';

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.banner, alarm?.isTest && styles.test, isClosed && styles.closed]}
    >
      <View style={styles.column}>
        <Stack direction="row" gap="sm" style={styles.topRow}>
          <Icon icon={faBell} color="onFill" size={20} />
          <Stack gap="none" fill>
            <AppText variant="label" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {alarm?.brigade.name}
            </AppText>
            {alarm && (
              <AppText variant="meta" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} tabular>
                {formatTime(alarm.createdAt)}
                {!isClosed && (
                  <>
                    {' · '}
                    <ElapsedTime since={alarm.createdAt} /> {t('alarm.ago')}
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
        {alarm?.isTest && (
          <AppText variant="section" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('alarm.test').toUpperCase()}
          </AppText>
        )}
        <AppText role="heading" variant={TITLE_VARIANTS[reductionCount]} color="onFill">
          {title}
        </AppText>
        {alarm && (
          <AppText variant={ADDRESS_VARIANTS[reductionCount]} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} weight="semibold" color="onFill">
            {alarm.address || t('alarm.noAddress')}
          </AppText>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { backgroundColor: colors.alarm },
  test: { backgroundColor: incidentClassColors.PZR.background },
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

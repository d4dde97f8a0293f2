import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton, Stack } from '@/components/ui';
import { createStyles, incidentClassColors, sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Alarm } from '@/models/alarm';

import { ElapsedTime } from '../ElapsedTime';

const NARROW_WINDOW_WIDTH = 360;
const LONG_TYPE_LENGTH = 40;

/** `alarm` is undefined until it has loaded. */
export function AlarmHeadline({ alarm, onClose }: { alarm?: Alarm; onClose(): void }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const styles = useStyles();
  const title = alarm?.type ?? t('alarm.title');
  const isCompact =
    useWindowDimensions().width < NARROW_WINDOW_WIDTH || title.length > LONG_TYPE_LENGTH;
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
            <AppText variant="label" color="onFill">
              {alarm?.brigade.name}
            </AppText>
            {alarm && (
              <AppText variant="meta" color="onFill" tabular>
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
        {alarm?.isTest && (<AppText variant="section" color="onFill">{t('alarm.test').toUpperCase()}</AppText>)}
<AppText role="heading" variant={isCompact ? 'title' : 'display'} color="onFill">
          {title}
        </AppText>
        {alarm && (
          <AppText variant={isCompact ? 'rowTitle' : 'section'} weight="semibold" color="onFill">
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

import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppText, Button, Icon, Notice, QueryView, Stack } from '@/components/ui';
import {
  createStyles,
  MAX_FIXED_FONT_SCALE,
  sizes,
  spacing,
  ThemeProvider,
} from '@/constants/theme';
import { useAlarm, useAlarmPushText, useOwnChoice } from '@/hooks/alarms/useAlarm';
import { useRespond } from '@/hooks/alarms/useRespond';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ResponseChoice } from '@/models/alarm';
import type { ScreenProps } from '@/navigation/types';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { ResponsePad } from '../ResponsePad';
import { AlarmHeadline } from './AlarmHeadline';
import { IncidentPreview } from './IncidentPreview';

function PrivacyNote() {
  const { t } = useTranslation();
  if (!useDeviceServices().backgroundLocation) return null;
  return (
    <Stack direction="row" gap="sm">
      <Icon icon={faLock} size={13} color="textSecondary" />
      <Stack fill>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {t('alarm.respond.privacy')}
        </AppText>
      </Stack>
    </Stack>
  );
}

/** The buttons do not wait for the alarm to load: a push alone is enough to respond. */
function AlarmContent({ route, navigation }: ScreenProps<'Alarm'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { alarmId } = route.params;
  const alarmQuery = useAlarm(alarmId);
  const pushText = useAlarmPushText(alarmId);
  const { choice } = useOwnChoice(alarmId);
  const respond = useRespond();
  const isOnline = useIsOnline();
  const alarm = alarmQuery.data;
  const createdAt = alarm?.createdAt ?? route.params.createdAt;

  const openLiveAlarm = () => navigation.replace('LiveAlarm', { alarmId, createdAt });

  function handleChoice(newChoice: ResponseChoice) {
    if (!createdAt) return;
    respond({ id: alarmId, createdAt }, newChoice);
    openLiveAlarm();
  }

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      {/* The buttons stay usable if the details fail to render. */}
      <ErrorBoundary>
        <ScrollView bounces={false} contentContainerStyle={styles.grow}>
          <AlarmHeadline
            alarm={alarm}
            createdAt={createdAt}
            pushText={pushText}
            onClose={navigation.goBack}
          />
          <View style={[styles.column, styles.grow, styles.details]}>
            {!alarm && !isOnline && createdAt ? (
              <Notice
                tone="warning"
                icon={faPlugCircleXmark}
                message={t('alarm.respond.offline')}
              />
            ) : (
              <QueryView query={alarmQuery}>{(data) => <IncidentPreview alarm={data} />}</QueryView>
            )}
          </View>
        </ScrollView>
      </ErrorBoundary>
      {alarm?.status === 'closed' && (
        <View style={[styles.column, styles.footer]}>
          <Notice message={t('alarm.closed.message')} maxFontScale={MAX_FIXED_FONT_SCALE} />
          <Button label={t('alarm.closed.details')} size="large" onPress={openLiveAlarm} />
        </View>
      )}
      {alarm?.status !== 'closed' && createdAt && (
        <View style={[styles.column, styles.footer]}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('alarm.respond.question')}
          </AppText>
          <ResponsePad selectedChoice={choice} onChoose={handleChoice} />
          <PrivacyNote />
        </View>
      )}
    </SafeAreaView>
  );
}

/** Always dark, because most alarms are read by someone who has just woken up. */
export function AlarmScreen(props: ScreenProps<'Alarm'>) {
  return (
    <ThemeProvider scheme="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <AlarmContent {...props} />
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
  },
  details: { paddingVertical: spacing.md },
  footer: {
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));

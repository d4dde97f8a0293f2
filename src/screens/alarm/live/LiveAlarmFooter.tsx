import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, Stack } from '@/components/ui';
import { useOwnChoice } from '@/hooks/alarms/useAlarm';
import { useRespond } from '@/hooks/alarms/useRespond';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useHasPhoneFeatures } from '@/hooks/usePhoneFeatures';
import type { AlarmReference, ResponseChoice } from '@/models/alarm';
import { useAppNavigation } from '@/navigation/types';

import { ResponsePad } from '../ResponsePad';
import { SharingStatus } from './SharingStatus';
import { StatusLine } from './StatusLine';

export function LiveAlarmFooter({ alarm }: { alarm: AlarmReference }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { choice, isPending } = useOwnChoice(alarm.id);
  const hasGuidance = useHasPhoneFeatures();
  const isLargeText = useIsLargeText();
  const respond = useRespond();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const choiceText = choice && t(`alarm.choice.${choice}`);

  function handleChoice(newChoice: ResponseChoice) {
    respond(alarm, newChoice);
    setIsSheetVisible(false);
  }

  return (
    <>
      {isPending && (
        <StatusLine
          icon={faClock}
          color="warning"
          text={t('alarm.own.pending', { choice: choiceText })}
        />
      )}
      <SharingStatus alarmId={alarm.id} isPending={isPending} />
      <Stack direction="row" gap="sm" align="stretch">
        <View style={[styles.slot, isLargeText && styles.wideSlot]}>
          <Button
            fill
            variant={choice ? 'tonal' : 'danger'}
            icon={choice ? faPen : faReply}
            label={choiceText ?? t('alarm.own.respond')}
            accessibleLabel={choice ? t('alarm.own.change', { choice: choiceText }) : undefined}
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
        {hasGuidance && (
          <View style={styles.slot}>
            <Button
              fill
              icon={faLocationArrow}
              label={t('alarm.live.navigate')}
              onPress={() => navigation.navigate('Guidance', { alarmId: alarm.id })}
            />
          </View>
        )}
      </Stack>
      <Sheet
        visible={isSheetVisible}
        title={t('alarm.respond.question')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ResponsePad selectedChoice={choice} onChoose={handleChoice} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, flexDirection: 'row' },
  // Keeps "Odpowiedz" on one line at a large text size.
  wideSlot: { flex: 1.25 },
});

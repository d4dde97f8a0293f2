import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { Modal, StyleSheet } from 'react-native';

import { AppText, Button, Card, Chip, Stack, Touchable } from '@/components/ui';
import { spacing, ThemeProvider } from '@/constants/theme';
import { i18n } from '@/locales/i18n';

import type { RecordedPush } from '../devApi';
import { useFakePhone } from './fakePhoneStore';
import { unlockFakePhone } from './fakePush';

const BUTTON_CHOICES = ['5', '10', 'no'] as const;

function NotificationCard({ push }: { push: RecordedPush }) {
  const { title, message, data, categoryId, isSiren } = push;
  const text = { title, message };
  return (
    <Card variant="filled">
      <Touchable onPress={() => unlockFakePhone({ data, text })}>
        <AppText variant="caption" color={isSiren ? 'danger' : 'textSecondary'}>
          {isSiren ? 'Zastęp · siren sounding' : 'Zastęp · silenced'}
        </AppText>
        <AppText variant="label">{title}</AppText>
        <AppText variant="meta">{message}</AppText>
      </Touchable>
      {categoryId && (
        <Stack direction="row" gap="xs">
          {BUTTON_CHOICES.map((choice) => (
            <Button
              key={choice}
              fill
              variant="plain"
              label={i18n.t(`alarm.choice.${choice}`)}
              onPress={() => unlockFakePhone({ data, text, choice })}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

/** Shows recorded pushes as a locked phone in Do Not Disturb would. */
export function FakeLockScreen() {
  const { isLocked, notifications } = useFakePhone();
  return (
    <Modal visible={isLocked} aria-label="Lock screen">
      <ThemeProvider scheme="dark">
        <Stack fill style={styles.screen}>
          <Stack align="center">
            <AppText variant="title">Locked</AppText>
            <Chip icon={faMoon} label="Do Not Disturb" />
          </Stack>
          <Stack fill>
            {notifications.slice(0, 3).map((push) => (
              <NotificationCard key={push.id} push={push} />
            ))}
          </Stack>
          <Button label="Unlock" variant="outline" onPress={unlockFakePhone} />
        </Stack>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { padding: spacing.page, paddingTop: 80, backgroundColor: '#0B0D12' },
});

import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Stack, Touchable } from '@/components/ui';
import { createStyles, radii, sizes } from '@/constants/theme';
import { useAppNavigation } from '@/navigation/types';
import { updateSettings, useSettingsStore } from '@/services/local/settingsStore';

/** The exit and mute buttons, at the same positions before and during the drive. */
export function ControlRow({ isDriving, children }: { isDriving?: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isMuted = useSettingsStore((settings) => settings.isVoiceMuted);

  return (
    <Stack direction="row" gap="sm">
      <Touchable
        label={t('guidance.exit')}
        onPress={() => navigation.goBack()}
        style={[styles.button, isDriving && styles.stopButton]}
      >
        <Icon icon={faXmark} size={28} color={isDriving ? 'onFill' : 'text'} />
      </Touchable>
      <Stack fill gap="none">
        {children}
      </Stack>
      <Touchable
        role="switch"
        label={t('guidance.voice')}
        aria-checked={!isMuted}
        onPress={() => updateSettings({ isVoiceMuted: !isMuted })}
        style={styles.button}
      >
        <Icon
          icon={isMuted ? faVolumeXmark : faVolumeHigh}
          size={28}
          color={isMuted ? 'danger' : 'text'}
        />
      </Touchable>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stopButton: { backgroundColor: colors.alarm },
}));

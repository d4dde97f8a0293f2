import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatElapsedTime } from '@/models/alarm';

interface ResendButtonProps {
  /** Counted down from the moment the component mounts. */
  delaySeconds: number;
  isSending: boolean;
  onPress: () => void;
}

export function ResendButton({ delaySeconds, isSending, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [mountedAt] = useState(now);
  const seconds = delaySeconds - Math.round((now - mountedAt) / 1000);

  if (seconds > 0) {
    return (
      <AppText variant="meta" color="textSecondary" align="center" tabular>
        {t('auth.signIn.resendIn', { time: formatElapsedTime(seconds * 1000) })}
      </AppText>
    );
  }
  return (
    <Button variant="plain" label={t('auth.signIn.resend')} loading={isSending} onPress={onPress} />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

const RESEND_DELAY_SECONDS = 45;

/** Counts down from the moment it mounts. */
export function ResendButton({ isSending, onPress }: { isSending: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [mountedAt] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.round((now - mountedAt) / 1000);

  if (seconds > 0) {
    return (
      <AppText variant="meta" color="textSecondary" align="center" tabular>
        {t('auth.signIn.resendIn', { seconds })}
      </AppText>
    );
  }
  return <Button variant="plain" label={t('auth.signIn.resend')} loading={isSending} onPress={onPress} />;
}

import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';

import { AppText, Card, confirmAction, Notice, SubmitButton } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useWithdrawJoinRequest } from '@/hooks/useJoinStatus';

interface PendingRequestProps {
  brigadeId: string;
  note: string;
  requestedAt: string;
}

export function PendingRequest({ brigadeId, note, requestedAt }: PendingRequestProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const withdrawal = useWithdrawJoinRequest(brigadeId);

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('auth.join.withdrawTitle'),
      message: t('auth.join.withdrawMessage'),
      confirmLabel: t('auth.join.withdrawConfirm'),
      destructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={faHourglassHalf}
        title={t('auth.status.pending')}
        message={t('auth.join.pendingMessage')}
      />
      <Card>
        <AppText variant="meta" color="textSecondary">
          {t('auth.join.sentAt', { time: formatDateTime(requestedAt) })}
        </AppText>
        {note !== '' && <AppText>{note}</AppText>}
      </Card>
      <SubmitButton
        variant="outline"
        label={t('auth.join.withdraw')}
        loading={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}

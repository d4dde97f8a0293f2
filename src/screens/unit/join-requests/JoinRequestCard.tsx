import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Avatar, Button, Card, confirmAction, showToast, Stack } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';
import { useDecideJoinRequest } from '@/hooks/useJoinRequests';
import type { ApiSchema } from '@/models/api';
import type { JoinDecision } from '@/services/membershipService';

interface JoinRequestCardProps {
  brigadeId: string;
  request: ApiSchema<'JoinRequest'>;
}

export function JoinRequestCard({ brigadeId, request }: JoinRequestCardProps) {
  const { displayName: name, avatarUrl } = request;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isStacked = useIsStackedLayout();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useDecideJoinRequest(brigadeId, request.membershipId);

  function sendDecision(decision: JoinDecision) {
    const message = t(`auth.requests.${decision}Done`, { name });
    mutate(decision, { onSuccess: () => showToast({ message, tone: 'success' }) });
  }

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: t('auth.requests.declineTitle'),
      message: t('auth.requests.declineMessage', { name }),
      confirmLabel: t('auth.requests.declineConfirm'),
      destructive: true,
    });
    if (isConfirmed) sendDecision('decline');
  }

  const getButtonProps = (decision: JoinDecision) => ({
    label: t(`auth.requests.${decision}`),
    accessibleLabel: `${t(`auth.requests.${decision}`)}: ${name}`,
    loading: isPending && variables === decision,
    disabled: !isOnline || isPending,
    fill: true,
  });

  return (
    <Card style={styles.card}>
      <Stack direction={isStacked ? 'column' : 'row'}>
        <Avatar name={name} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} size={48} />
        <Stack fill={!isStacked} gap="none">
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(request.requestedAt)}
          </AppText>
        </Stack>
      </Stack>
      <AppText variant="meta" color="textSecondary">
        {request.email ?? t('auth.requests.noEmail')}
      </AppText>
      {request.note !== '' && <AppText>{request.note}</AppText>}
      <Stack direction="row" gap="sm" align="stretch">
        <Button {...getButtonProps('decline')} variant="tonal" onPress={confirmDecline} />
        <Button {...getButtonProps('approve')} onPress={() => sendDecision('approve')} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });

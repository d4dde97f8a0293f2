import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { AppText, confirmAction, IconButton, Row } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRevokeIntakeKey } from '@/hooks/useIntakeKeys';
import type { ApiSchema } from '@/models/api';

export function IntakeKeyRow({ intakeKey }: { intakeKey: ApiSchema<'IntakeKey'> }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormat();
  const revokeKey = useRevokeIntakeKey(useActiveMembership().brigadeId);
  const { id, name, lastUsedAt, createdAt, createdByName, isActive } = intakeKey;

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t('alarm.intake.revokeTitle', { name }),
      message: t('alarm.intake.revokeMessage'),
      confirmLabel: t('alarm.intake.revoke'),
      destructive: true,
    });
    if (isConfirmed) revokeKey.mutate(id);
  }

  return (
    <Row
      icon={faKey}
      title={name}
      subtitle={
        lastUsedAt
          ? t('alarm.intake.lastUsed', { time: formatDateTime(lastUsedAt) })
          : t('alarm.intake.neverUsed')
      }
      trailing={
        <IconButton
          icon={faTrash}
          color="danger"
          label={`${t('alarm.intake.revoke')}: ${name}`}
          disabled={revokeKey.isPending}
          onPress={confirmRevocation}
        />
      }
    >
      <AppText variant="caption" color={isActive ? 'textSecondary' : 'danger'}>
        {isActive
          ? `${createdByName} · ${formatDate(createdAt)}`
          : t('alarm.intake.inactive', { name: createdByName })}
      </AppText>
    </Row>
  );
}

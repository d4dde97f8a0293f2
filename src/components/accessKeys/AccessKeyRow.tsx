import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { AppText, confirmAction, IconButton, Row } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRevokeAccessKey } from '@/hooks/useAccessKeys';
import type { ApiSchema } from '@/models/api';

import type { AccessKeyKind } from './accessKeyKind';

interface AccessKeyRowProps {
  kind: AccessKeyKind;
  accessKey: ApiSchema<'AccessKey'>;
}

export function AccessKeyRow({ kind, accessKey }: AccessKeyRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormat();
  const revokeKey = useRevokeAccessKey(kind.resource);
  const { id, name, lastUsedAt, createdAt, createdByName, isActive } = accessKey;

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t(`${kind.textKey}.revokeTitle`, { name }),
      message: t(`${kind.textKey}.revokeMessage`),
      confirmLabel: t(`${kind.textKey}.revoke`),
      destructive: true,
    });
    if (isConfirmed) revokeKey.mutate(id);
  }

  return (
    <Row
      icon={kind.icon}
      title={name}
      subtitle={
        lastUsedAt
          ? t(`${kind.textKey}.lastUsed`, { time: formatDateTime(lastUsedAt) })
          : t(`${kind.textKey}.neverUsed`)
      }
      trailing={
        <IconButton
          icon={faTrash}
          color="danger"
          label={`${t(`${kind.textKey}.revoke`)}: ${name}`}
          disabled={revokeKey.isPending}
          onPress={confirmRevocation}
        />
      }
    >
      <AppText variant="caption" color={isActive ? 'textSecondary' : 'danger'}>
        {isActive
          ? `${createdByName} · ${formatDate(createdAt)}`
          : t(`${kind.textKey}.inactive`, { name: createdByName })}
      </AppText>
    </Row>
  );
}

import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { AppText, Row, RowAction } from '@/components/ui';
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
        <RowAction>
          <DeleteButton
            title={t(`${kind.textKey}.revokeTitle`, { name })}
            message={t(`${kind.textKey}.revokeMessage`)}
            label={`${t(`${kind.textKey}.revoke`)}: ${name}`}
            confirmLabel={t(`${kind.textKey}.revoke`)}
            isPending={revokeKey.isPending}
            onConfirm={() => revokeKey.mutate(id)}
          />
        </RowAction>
      }
    >
      <AppText variant="caption" color={isActive ? 'textSecondary' : 'danger'}>
        {isActive
          ? `${formatDate(createdAt)} · ${createdByName}`
          : t(`${kind.textKey}.inactive`, { name: createdByName })}
      </AppText>
    </Row>
  );
}

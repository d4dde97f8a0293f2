import { useTranslation } from 'react-i18next';

import { MarkBadge } from '@/components/MarkBadge';
import { AppText, Avatar, Card, Stack } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

export function MarkPreview({ label, color }: { label: string; color: string }) {
  const { t } = useTranslation();
  const displayName = useMe().data?.displayName ?? '';

  return (
    <Card variant="filled">
      <Stack direction="row">
        <Avatar name={displayName} />
        <Stack fill gap="xxs">
          <Stack direction="row" gap="sm" wrap>
            <AppText variant="label">{displayName}</AppText>
            <MarkBadge label={label.trim() || '?'} color={color} />
          </Stack>
          <AppText variant="meta" color="textSecondary">
            {t('unit.marks.preview')}
          </AppText>
        </Stack>
      </Stack>
    </Card>
  );
}

import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { MarkBadge } from '@/components/MarkBadge';
import { Chip, Stack } from '@/components/ui';

import type { RosterEntry } from './rosterEntry';

export function MemberBadges({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const { isDriver, isCommander, member } = entry;
  if (!isDriver && !isCommander && member.marks.length === 0) return null;

  return (
    <Stack direction="row" gap="xs" wrap>
      {isDriver && (
        <Chip label={t('alarm.role.driver')} icon={faTruck} tone="accent" size="small" />
      )}
      {isCommander && (
        <Chip label={t('alarm.role.commander')} icon={faStar} tone="accent" size="small" />
      )}
      {member.marks.map(({ id, label, color }) => (
        <MarkBadge key={id} label={label} color={color} />
      ))}
    </Stack>
  );
}

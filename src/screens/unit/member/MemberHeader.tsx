import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Chip, Stack } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { MemberDetails } from '@/services/crewService';

import { getRingFlag } from '../crew/memberFlags';
import { useUnavailabilityText } from '../crew/useUnavailabilityText';

export function MemberHeader({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { displayName, avatarUrl, joinedAt, roles } = member;
  const unavailabilityText = useUnavailabilityText(member);
  const ringFlag = getRingFlag(member);
  const shownRoles = roles.length > 1 ? roles.filter((role) => role !== 'member') : roles;

  return (
    <Stack>
      <Stack gap="sm">
        <Stack align="center">
          <Avatar size={80} name={displayName} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} />
        </Stack>
        <Stack gap="xxs">
          <AppText variant="section" align="center" role="heading">
            {displayName}
          </AppText>
          <AppText variant="meta" weight="semibold" align="center" color="textSecondary">
            {shownRoles.map((role) => t(`auth.roles.${role}`)).join(' · ')}
          </AppText>
          {joinedAt && (
            <AppText variant="meta" align="center" color="textSecondary">
              {t('unit.member.joined', { date: formatDate(joinedAt) })}
            </AppText>
          )}
        </Stack>
      </Stack>
      <Stack direction="row" gap="sm" justify="center" wrap>
        {member.isQualifiedDriver && (
          <Chip icon={faTruck} tone="accent" label={t('unit.member.driver')} />
        )}
        {member.canCommand && (
          <Chip icon={faStar} tone="accent" label={t('unit.member.canCommand')} />
        )}
        {unavailabilityText && <Chip icon={faMoon} label={unavailabilityText} />}
        {ringFlag && <Chip icon={ringFlag.icon} tone={ringFlag.tone} label={t(ringFlag.key)} />}
      </Stack>
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';

import { MarkBadge } from '@/components/MarkBadge';
import { Avatar } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { getRingFlag } from '@/screens/unit/crew/memberFlags';
import { useMemberSubtitle } from '@/screens/unit/crew/useMemberSubtitle';
import type { CrewMember } from '@/services/crewService';

import styles from './MemberName.module.css';

export function MemberName({ member }: { member: CrewMember }) {
  const { t } = useTranslation();
  const { displayName, avatarUrl, marks } = member;
  const subtitle = useMemberSubtitle(member);
  const ringFlag = getRingFlag(member);

  return (
    <>
      <Avatar name={displayName} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} size={32} />
      <span className={styles.text}>
        {displayName}
        <span className={styles.details}>
          {marks.map(({ id, label, color, applies }) => (
            <MarkBadge key={id} label={label} color={color} applies={applies} />
          ))}
          {subtitle && <small>{subtitle}</small>}
          {ringFlag && <small data-tone={ringFlag.tone}>{t(ringFlag.key)}</small>}
        </span>
      </span>
    </>
  );
}

import { Avatar } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import type { CrewMember } from '@/services/crewService';

export function MemberName({ member: { displayName, avatarUrl } }: { member: CrewMember }) {
  return (
    <>
      <Avatar name={displayName} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} size={32} />
      {displayName}
    </>
  );
}

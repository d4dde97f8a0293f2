import { Avatar, Row, RowGroup } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { useMe } from '@/hooks/useMe';

interface ProfileRowProps {
  /** Shown while the user's name is unknown or empty. */
  fallbackTitle: string;
  subtitle: string | null;
  selected: boolean;
  onPress(): void;
}

export function ProfileRow({ fallbackTitle, subtitle, selected, onPress }: ProfileRowProps) {
  const { displayName = '', avatarUrl } = useMe().data ?? {};

  return (
    <RowGroup>
      <Row
        emphasized
        title={displayName || fallbackTitle}
        subtitle={subtitle}
        leading={
          <Avatar name={displayName} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} size={52} />
        }
        selected={selected}
        onPress={onPress}
      />
    </RowGroup>
  );
}

import type { ComponentProps } from 'react';

import { Avatar, Row } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';

const AVATAR_SIZE = 36;

interface PersonRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'leading'> {
  person: { displayName: string; avatarUrl: string | null };
}

export function PersonRow({ person: { displayName, avatarUrl }, ...rowProps }: PersonRowProps) {
  const imageUrl = avatarUrl && resolveApiUrl(avatarUrl);
  return (
    <Row
      title={displayName}
      leading={<Avatar name={displayName} imageUrl={imageUrl} size={AVATAR_SIZE} />}
      {...rowProps}
    />
  );
}

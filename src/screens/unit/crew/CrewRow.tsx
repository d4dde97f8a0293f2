import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MarkBadge } from '@/components/MarkBadge';
import { Avatar, Chip, Row, Stack } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { spacing } from '@/constants/theme';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import type { CrewMember } from '@/services/crewService';

import { listMemberFlags } from './memberFlags';
import { useMemberSubtitle } from './useMemberSubtitle';

export function CrewRow({ member }: { member: CrewMember }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { membershipId, displayName, avatarUrl, marks } = member;
  const flags = listMemberFlags(member);
  const subtitle = useMemberSubtitle(member);
  const labelParts = [
    displayName,
    subtitle,
    ...marks.map(({ label, applies }) =>
      t(applies ? 'ui.mark.active' : 'ui.mark.inactive', { label }),
    ),
    ...flags.map(({ key }) => t(key)),
  ];

  return (
    <Row
      emphasized
      title={displayName}
      subtitle={subtitle}
      label={labelParts.filter(Boolean).join(', ')}
      leading={<Avatar name={displayName} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} />}
      selected={isDetailRoute('Member', { membershipId })}
      onPress={() => navigation.navigate('Member', { membershipId })}
    >
      {marks.length + flags.length > 0 && (
        <Stack direction="row" gap="xs" wrap style={styles.badges}>
          {marks.map(({ id, label, color, applies }) => (
            <MarkBadge key={id} label={label} color={color} applies={applies} />
          ))}
          {flags.map(({ key, icon, tone }) => (
            <Chip key={key} size="small" icon={icon} tone={tone} label={t(key)} />
          ))}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });

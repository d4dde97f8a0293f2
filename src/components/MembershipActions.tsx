import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction, RowGroup, Section, showToast, SwitchRow } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLeaveBrigade, useRemoveMember, useSetMemberRoles } from '@/hooks/useMembershipChanges';
import { useAppNavigation } from '@/navigation/types';
import type { Role } from '@/services/membershipService';

const GRANTABLE_ROLES = ['commander', 'admin'] as const;

interface MemberProps {
  member: { membershipId: string; displayName: string; roles: Role[] };
}

/** Roles and removal for an admin, and leaving on the user's own page. */
export function MembershipActions({ member }: MemberProps) {
  const { membership, isAdmin } = useActiveMembership();
  const isOwnMembership = member.membershipId === membership.id;

  return (
    <>
      {isAdmin && <RoleSwitches member={member} />}
      {isAdmin && !isOwnMembership && <RemoveButton member={member} />}
      {isOwnMembership && <LeaveButton />}
    </>
  );
}

function RoleSwitches({ member }: MemberProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { brigadeId, membership } = useActiveMembership();
  const setRoles = useSetMemberRoles(brigadeId, member.membershipId);
  const roles = setRoles.isPending ? setRoles.variables : member.roles;

  const confirmResignation = () =>
    confirmAction({
      title: t('auth.membership.resignTitle'),
      message: t('auth.membership.resignMessage'),
      confirmLabel: t('auth.membership.resign'),
      destructive: true,
    });

  async function changeRole(role: Role, isGranted: boolean) {
    const isResignation = role === 'admin' && !isGranted && member.membershipId === membership.id;
    if (isResignation && !(await confirmResignation())) return;
    setRoles.mutate(isGranted ? [...roles, role] : roles.filter((other) => other !== role));
  }

  return (
    <Section title={t('auth.membership.roles')}>
      <RowGroup footer={isOnline ? undefined : t('ui.offline.editing')}>
        {GRANTABLE_ROLES.map((role) => (
          <SwitchRow
            key={role}
            title={t(`auth.roles.${role}`)}
            subtitle={t(`auth.roleDescriptions.${role}`)}
            value={roles.includes(role)}
            disabled={!isOnline || setRoles.isPending}
            onValueChange={(isGranted) => void changeRole(role, isGranted)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function RemoveButton({ member: { membershipId, displayName: name } }: MemberProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const navigation = useAppNavigation();
  const removal = useRemoveMember(useActiveMembership().brigadeId, membershipId);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('auth.membership.removeTitle'),
      message: t('auth.membership.removeMessage', { name }),
      confirmLabel: t('auth.membership.removeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(undefined, {
      onSuccess: () => {
        showToast({ message: t('auth.membership.removed', { name }), tone: 'success' });
        navigation.goBack();
      },
    });
  }

  return (
    <Button
      variant="dangerTonal"
      icon={faUserMinus}
      label={t('auth.membership.remove')}
      loading={removal.isPending}
      disabled={!isOnline}
      onPress={confirmRemoval}
    />
  );
}

function LeaveButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { brigade } = useActiveMembership().membership;
  const departure = useLeaveBrigade(brigade.id);

  async function confirmDeparture() {
    const isConfirmed = await confirmAction({
      title: t('auth.membership.leaveTitle', { brigade: brigade.name }),
      message: t('auth.membership.leaveMessage'),
      confirmLabel: t('auth.membership.leaveConfirm'),
      destructive: true,
    });
    if (isConfirmed) departure.mutate();
  }

  return (
    <Button
      variant="dangerTonal"
      icon={faRightFromBracket}
      label={t('auth.membership.leave')}
      loading={departure.isPending}
      disabled={!isOnline}
      onPress={confirmDeparture}
    />
  );
}

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle, showActionMenu } from '@/components/ui';
import { useActiveMembership, useMembershipSelection } from '@/hooks/useActiveMembership';
import { switchBrigade } from '@/navigation/switchBrigade';
import { useAppNavigation } from '@/navigation/types';

/** A tab's title that names the selected brigade and offers the user's other ones. */
export function BrigadeSwitcher({ actions }: { actions?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { brigade: selectedBrigade } = useActiveMembership().membership;
  const { memberships } = useMembershipSelection();

  function showBrigades() {
    showActionMenu({
      title: t('auth.switcher.title'),
      actions: [
        ...memberships.map(({ brigade, roles }) => ({
          label: brigade.name,
          subtitle: roles.map((role) => t(`auth.roles.${role}`)).join(' · '),
          icon: faWarehouse,
          checked: brigade.id === selectedBrigade.id,
          onPress: () => void switchBrigade(brigade.id),
        })),
        {
          label: t('auth.switcher.joinAnother'),
          icon: faPlus,
          onPress: () => navigation.navigate('Join'),
        },
      ],
    });
  }

  return (
    <PageTitle
      title={selectedBrigade.name}
      pressLabel={t('auth.switcher.label', { brigade: selectedBrigade.name })}
      onPress={showBrigades}
      actions={actions}
    />
  );
}

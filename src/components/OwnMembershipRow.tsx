import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import type { ApiSchema } from '@/models/api';
import { openMemberPage } from '@/navigation/openBrigadeTab';
import { useAppNavigation } from '@/navigation/types';

/** Opens the user's own page in the brigade, or the request while it is not approved. */
export function OwnMembershipRow({ membership }: { membership: ApiSchema<'OwnMembership'> }) {
  const { id, brigade, status, roles } = membership;
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (status === 'active') {
    return (
      <Row
        icon={faWarehouse}
        title={brigade.name}
        subtitle={roles.map((role) => t(`auth.roles.${role}`)).join(' · ')}
        onPress={() => openMemberPage(brigade.id, id)}
      />
    );
  }
  const isPending = status === 'pending';
  return (
    <Row
      icon={isPending ? faHourglassHalf : faCircleXmark}
      title={brigade.name}
      subtitle={t(isPending ? 'auth.status.pending' : 'auth.status.declined')}
      onPress={() => navigation.push('Join', { brigadeId: brigade.id })}
    />
  );
}

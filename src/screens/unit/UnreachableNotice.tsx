import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';

/** Only commanders and admins see it: another member's `count` covers their own phone alone. */
export function UnreachableNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander, isAdmin } = useActiveMembership();
  if (!count || !(isCommander || isAdmin)) return null;

  return (
    <Notice
      tone="warning"
      icon={faBellSlash}
      message={t('unit.summary.unreachable', { count })}
      action={{
        label: t('unit.summary.showUnreachable'),
        onPress: () => navigation.navigate('Crew', { filter: 'needsAttention' }),
      }}
    />
  );
}

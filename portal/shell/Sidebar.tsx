import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faRightToBracket } from '@fortawesome/free-solid-svg-icons/faRightToBracket';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Icon } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { useBrigadeRoles, useMembershipSelection } from '@/hooks/useActiveMembership';
import { useMe } from '@/hooks/useMe';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';
import { useIsSignedIn } from '@/hooks/useSession';
import { TABS } from '@/navigation/tabs';
import type { TabParamList } from '@/navigation/types';

import logoUrl from '../../assets/favicon.png?url';
import styles from './Sidebar.module.css';
import { SidebarLink } from './SidebarLink';

const TAB_ROOT_NAMES: Record<keyof TabParamList, string> = {
  MapTab: 'Map',
  UnitTab: 'Unit',
  IncidentsTab: 'Incidents',
  BoardTab: 'Board',
  MenuTab: 'Menu',
};

function UnreadBadge() {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  if (count === 0) return null;

  return (
    <span className={styles.badge} role="img" aria-label={t('portal.unreadCount', { count })}>
      <Badge count={count} />
    </span>
  );
}

function NewAlarmLink() {
  const { t } = useTranslation();
  const brigadeId = useMembershipSelection().selectedMembership?.brigade.id;
  const { isCommander } = useBrigadeRoles(brigadeId);
  const hasActiveAlarm = Boolean(useActiveAlarms().data?.length);
  if (!brigadeId || !isCommander) return null;

  return (
    <SidebarLink
      screen="NewAlarm"
      params={{ brigadeId }}
      className={hasActiveAlarm ? styles.tonalAlarmLink : styles.alarmLink}
    >
      <Icon icon={faBell} color={hasActiveAlarm ? 'danger' : 'onFill'} />
      {t('alarm.form.newTitle')}
    </SidebarLink>
  );
}

function AccountLink() {
  const { t } = useTranslation();
  const me = useMe().data;
  const brigadeName = useMembershipSelection().selectedMembership?.brigade.name;
  const name = me?.displayName ?? '';

  return (
    <SidebarLink
      screen="Tabs"
      params={{ screen: 'MenuTab', params: { screen: 'Account', initial: false, pop: true } }}
      className={styles.accountLink}
    >
      <Avatar name={name} imageUrl={me?.avatarUrl && resolveApiUrl(me.avatarUrl)} size={36} />
      <span className={styles.account}>
        <span>{name || t('menu.account.title')}</span>
        <small>{brigadeName}</small>
      </span>
    </SidebarLink>
  );
}

export function Sidebar({ currentTabName }: { currentTabName?: string }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <nav className={styles.sidebar} aria-label={t('portal.navigation')}>
      <div className={styles.brand}>
        <img src={logoUrl} alt="" width={32} height={32} />
        <span>{t('common.appName')}</span>
      </div>
      <NewAlarmLink />
      {TABS.map(({ name, icon, labelKey }) => (
        <SidebarLink
          key={name}
          screen="Tabs"
          params={{ screen: name, params: { screen: TAB_ROOT_NAMES[name], pop: true } }}
          className={styles.link}
          isCurrent={name === currentTabName}
        >
          <Icon icon={icon} color={name === currentTabName ? 'accent' : 'textSecondary'} />
          {t(labelKey)}
          {name === 'MenuTab' && <UnreadBadge />}
        </SidebarLink>
      ))}
      {isSignedIn ? (
        <AccountLink />
      ) : (
        <SidebarLink screen="SignIn" className={styles.signInLink}>
          <Icon icon={faRightToBracket} color="onAccent" />
          {t('common.gate.signIn')}
        </SidebarLink>
      )}
    </nav>
  );
}

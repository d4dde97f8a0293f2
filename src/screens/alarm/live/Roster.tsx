import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider, Icon, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useAlarmPart } from '@/hooks/alarms/useAlarm';
import { groupRoster } from '@/models/alarm';

import { MemberRow } from './MemberRow';

const COLLAPSIBLE_GROUPS = ['unanswered', 'notComing', 'unavailable'] as const;

interface MemberListProps {
  alarmId: string;
  userIds: string[];
  canCommand: boolean;
}

interface RosterProps extends Omit<MemberListProps, 'userIds'> {
  isActive: boolean;
}

function MemberList({ userIds, ...rowProps }: MemberListProps) {
  return userIds.map((userId) => (
    <Fragment key={userId}>
      <MemberRow userId={userId} {...rowProps} />
      <Divider />
    </Fragment>
  ));
}

function CollapsibleGroup({ title, ...listProps }: MemberListProps & { title: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (listProps.userIds.length === 0) return null;
  const label = `${title} · ${listProps.userIds.length}`;

  return (
    <>
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.groupHeader}
      >
        <AppText variant="meta" weight="semibold" color="textSecondary" style={styles.groupTitle}>
          {label}
        </AppText>
        <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={14} color="textSecondary" />
      </Touchable>
      <Divider />
      {isExpanded && <MemberList {...listProps} />}
    </>
  );
}

/** Knows only who is in which group. Each row reads its own member. */
export function Roster({ isActive, ...props }: RosterProps) {
  const { t } = useTranslation();
  const groups = useAlarmPart(props.alarmId, groupRoster);
  if (!groups) return null;

  return (
    <View style={styles.roster}>
      {groups.coming.length === 0 && (
        <>
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t(isActive ? 'alarm.live.nobodyComing' : 'alarm.live.nobodyCame')}
          </AppText>
          <Divider />
        </>
      )}
      <MemberList userIds={groups.coming} {...props} />
      {COLLAPSIBLE_GROUPS.map((name) => (
        <CollapsibleGroup
          key={name}
          title={t(`alarm.live.groups.${name}`)}
          userIds={groups[name]}
          {...props}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  roster: { marginTop: -spacing.md },
  empty: { paddingVertical: spacing.xxl },
  groupHeader: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  groupTitle: { flex: 1 },
});

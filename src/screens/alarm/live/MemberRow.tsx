import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Stack, Touchable } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALES, sizes, spacing } from '@/constants/theme';
import { useAlarmPart } from '@/hooks/alarms/useAlarm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { MemberBadges } from './MemberBadges';
import { selectRosterEntry, type RosterEntry } from './rosterEntry';
import { useMemberMenu } from './useMemberMenu';
import { useMemberStatus } from './useMemberStatus';

interface MemberRowProps {
  alarmId: string;
  userId: string;
  canCommand: boolean;
}

function EntryRow({ alarmId, entry, canCommand }: MemberRowProps & { entry: RosterEntry }) {
  const { t } = useTranslation();
  const { headline, detail, note } = useMemberStatus(entry);
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const hasRoomForAvatar = !(isNarrow && isLargeText);
  const showMenu = useMemberMenu(alarmId, entry);
  const { displayName, avatarUrl, marks } = entry.member;
  const labelParts = [
    displayName,
    entry.isDriver && t('alarm.role.driver'),
    entry.isCommander && t('alarm.role.commander'),
    headline,
    detail,
    note?.text,
    ...marks.map((mark) => mark.label),
  ];
  const label = labelParts.filter(Boolean).join(', ');

  const details = (
    <>
      <MemberBadges entry={entry} />
      {note && (
        <AppText variant="caption" color={note.color}>
          {note.text}
        </AppText>
      )}
    </>
  );
  const content = (
    <>
      {hasRoomForAvatar && (
        <Avatar
          name={displayName}
          imageUrl={avatarUrl && resolveApiUrl(avatarUrl)}
          size={isNarrow ? 32 : 44}
        />
      )}
      <Stack gap="xxs" fill>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.section}>
          {displayName}
        </AppText>
        {!isLargeText && details}
      </Stack>
      <View style={styles.eta}>
        {headline && (
          <AppText variant="rowTitle" weight="bold" align="right" tabular>
            {headline}
          </AppText>
        )}
        {detail && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {detail}
          </AppText>
        )}
      </View>
      {isLargeText && <View style={styles.detailsLine}>{details}</View>}
    </>
  );

  return canCommand ? (
    <Touchable label={label} onPress={showMenu} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

/** Memoized, so that a change of order or of another member does not render it. */
export const MemberRow = memo(function MemberRow(props: MemberRowProps) {
  const entry = useAlarmPart(props.alarmId, (alarm) => selectRosterEntry(alarm, props.userId));
  return entry ? <EntryRow entry={entry} {...props} /> : null;
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    paddingVertical: spacing.sm,
  },
  // At a large text size, a role's chip is wider than the space beside the ETA.
  detailsLine: { width: '100%', gap: spacing.xxs },
  eta: { maxWidth: '40%' },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText, Icon, Touchable } from '@/components/ui';
import { createStyles, radii, sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { TABS } from './tabs';

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const hasUnreadNotifications = useUnreadNotificationCount() > 0;

  function selectTab(name: string, index: number) {
    haptics.playSelection();
    // A stack returns to its first screen when it receives this event while focused.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(name);
  }

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, labelKey }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(name, index)}
              style={styles.tab}
            >
              <View>
                <Icon icon={icon} size={21} color={color} />
                {name === 'MenuTab' && hasUnreadNotifications && <View style={styles.unreadDot} />}
              </View>
              <AppText
                variant="caption"
                color={color}
                weight={isSelected ? 'bold' : 'medium'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={isNarrow ? 1 : 1.3}
                style={isNarrow ? styles.narrowLabel : styles.label}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.background,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -6,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  narrowLabel: { fontSize: 10, letterSpacing: -0.1 },
  label: { fontSize: 11, letterSpacing: -0.1 },
}));

import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Sheet, Touchable } from '@/components/ui';
import { radii } from '@/constants/theme';

import { AlarmRows } from './AlarmRows';
import { DriveRows } from './DriveRows';
import { LoginRows } from './LoginRows';

const TAB_HEIGHT = 116;

interface DevPanelProps {
  /** Controls that only one of the two dev entries has. */
  extraRows?: ComponentType<{ closePanel(): void }>;
}

/** Lets one person play a whole alarm. It opens from a tab at the left edge of every screen. */
export function DevPanel({ extraRows: ExtraRows }: DevPanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Touchable
        label="Dev panel"
        onPress={() => setIsOpen(true)}
        hitSlop={12}
        style={styles.launcher}
      >
        <View style={styles.tab}>
          <AppText
            weight="bold"
            color="onFill"
            align="center"
            allowFontScaling={false}
            style={styles.label}
          >
            DEV · SAMPLE DATA
          </AppText>
        </View>
      </Touchable>
      <Sheet visible={isOpen} title="Dev panel" onClose={closePanel}>
        <LoginRows closePanel={closePanel} />
        <AlarmRows closePanel={closePanel} />
        <DriveRows closePanel={closePanel} />
        {ExtraRows && <ExtraRows closePanel={closePanel} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  launcher: { position: 'absolute', left: 0, top: '42%' },
  label: { width: TAB_HEIGHT, fontSize: 9, lineHeight: 12, transform: [{ rotate: '-90deg' }] },
  tab: {
    width: 18,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
    backgroundColor: '#6142B8',
  },
});

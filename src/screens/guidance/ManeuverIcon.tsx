import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { useTheme } from '@/constants/theme';
import type { Maneuver } from '@/models/guidance/route';

import { getManeuverShape, isRoundabout } from './maneuverShapes';

const MIN_NUMBERED_SIZE = 48;

/** White, for the green banner. A large roundabout has its exit number in the middle. */
export const ManeuverIcon = memo(function ManeuverIcon(props: {
  maneuver: Maneuver;
  size: number;
}) {
  const { maneuver, size } = props;
  const { colors } = useTheme();
  const { path, context, isMirrored } = getManeuverShape(maneuver);
  const hasRing = isRoundabout(maneuver);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox={hasRing ? '-5 -5 58 58' : '0 0 48 48'}>
        <G
          fill="none"
          stroke={colors.onFill}
          strokeWidth={hasRing ? 4.5 : 5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={isMirrored ? 'translate(48 0) scale(-1 1)' : undefined}
        >
          {context && <Path d={context} opacity={0.4} />}
          <Path d={path} />
        </G>
      </Svg>
      {hasRing && size >= MIN_NUMBERED_SIZE && (
        <AppText
          variant="rowTitle"
          weight="bold"
          color="onFill"
          allowFontScaling={false}
          style={styles.exitNumber}
        >
          {maneuver.roundaboutExit}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  exitNumber: { position: 'absolute', paddingTop: 2 },
});

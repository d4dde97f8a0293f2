import { createStyles, radii } from '@/constants/theme';
import type { MapTarget } from '@/models/mapCamera';

import { AppMap, type AppMapProps } from './AppMap';

const DEFAULT_HEIGHT = 190;
const MAX_FIT_ZOOM = 17;

type MapBannerProps = Pick<
  AppMapProps,
  'label' | 'layers' | 'markers' | 'polylines' | 'children'
> & {
  /** Defaults to every marker and polyline. */
  target?: MapTarget;
  height?: number;
  isRounded?: boolean;
};

/** A map without gestures, for a page that scrolls. */
export function MapBanner({
  target,
  height = DEFAULT_HEIGHT,
  isRounded,
  ...props
}: MapBannerProps) {
  const styles = useStyles();
  const { markers = [], polylines = [] } = props;
  const points = [
    ...markers.map(({ lat, lng }) => ({ lat, lng })),
    ...polylines.flatMap((polyline) => polyline.points),
  ];

  return (
    <AppMap
      {...props}
      target={target ?? { points, maxZoom: MAX_FIT_ZOOM }}
      isInteractive={false}
      style={[{ height }, isRounded && styles.rounded]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  rounded: { borderWidth: 1, borderColor: colors.divider, borderRadius: radii.card },
}));

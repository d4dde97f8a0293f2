import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import {
  getCamera,
  getRegion,
  type MapPadding,
  type MapSize,
  type MapTarget,
} from '@/models/mapCamera';
import type { CameraMove } from '@/services/device/mapView';

interface MapCameraOptions {
  target: MapTarget;
  padding?: MapPadding;
  isInteractive: boolean;
  animationDurationMs: number;
}

/** Turns a target into camera moves, and the camera that the map reports into a region. */
export function useMapCamera(options: MapCameraOptions) {
  const { target, padding, isInteractive, animationDurationMs } = options;
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<MapSize>();
  const size: MapSize = measuredSize ?? windowSize;

  function createMove(moveTarget: MapTarget, durationMs: number): CameraMove {
    return { camera: getCamera(moveTarget, size, padding), durationMs };
  }

  // An interactive map follows only its first layout: a later one must not undo the user's panning.
  const layoutKey = JSON.stringify(isInteractive ? Boolean(measuredSize) : [measuredSize, padding]);
  const targetKey = JSON.stringify(target);
  const [appliedKeys, setAppliedKeys] = useState({ layoutKey, targetKey });
  const [move, setMove] = useState(() => createMove(target, 0));
  if (appliedKeys.layoutKey !== layoutKey || appliedKeys.targetKey !== targetKey) {
    setAppliedKeys({ layoutKey, targetKey });
    setMove(createMove(target, appliedKeys.layoutKey === layoutKey ? animationDurationMs : 0));
  }

  const [camera, setCamera] = useState(move.camera);
  const region = useMemo(() => getRegion(camera, size), [camera, size]);

  return {
    size,
    move,
    region,
    onCameraChange: setCamera,
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A screen that another one covers may report an empty layout.
      if (layout.width === 0 || layout.height === 0) return;
      setMeasuredSize({ width: layout.width, height: layout.height });
    },
    moveTo: (moveTarget: MapTarget) => setMove(createMove(moveTarget, animationDurationMs)),
    zoomBy(zoomDelta: number) {
      const zoomedCamera = getCamera({ ...camera, zoom: camera.zoom + zoomDelta }, size);
      setMove({ camera: zoomedCamera, durationMs: animationDurationMs });
    },
  };
}

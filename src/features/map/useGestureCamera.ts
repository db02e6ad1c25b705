import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import type { Size } from '../../lib/geo/projection';
import {
  type Camera,
  clampCamera,
  interpolateCamera,
  panCamera,
  type ScaleRange,
  zoomCamera,
} from '../../lib/map/camera';

const MOVE_MILLISECONDS = 280;

/** Returns the camera that follows `requestedCamera` and the user's drags and pinches on a map of `size`. */
export function useGestureCamera(
  requestedCamera: Camera,
  scales: ScaleRange,
  { width, height }: Size,
): { camera: Camera; gesture: ComposedGesture } {
  const isMotionReduced = useReducedMotion();
  const targetCamera = useMemo(() => clampCamera(requestedCamera, scales), [requestedCamera, scales]);
  const [camera, setCamera] = useState(targetCamera);
  const getCurrentCamera = useEffectEvent(() => camera);

  useEffect(() => {
    const startCamera = getCurrentCamera();
    if (startCamera === targetCamera) return;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = isMotionReduced ? 1 : Math.min(1, (Date.now() - startTime) / MOVE_MILLISECONDS);
      setCamera(interpolateCamera(startCamera, targetCamera, Easing.out(Easing.cubic)(progress)));
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [targetCamera, isMotionReduced]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setCamera((current) => clampCamera(panCamera(current, { x: changeX, y: changeY }), scales)),
      );
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focalOffset = { x: focalX - width / 2, y: focalY - height / 2 };
        setCamera((current) => clampCamera(zoomCamera(current, scaleChange, scales, focalOffset), scales));
      });
    return Gesture.Simultaneous(pan, pinch);
  }, [scales, width, height]);

  return { camera, gesture };
}

import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { UNADJUSTED, type Adjustment } from '../../domain/map/camera';

const BUTTON_ZOOM_MS = 200;

interface GestureLimits {
  isFollowing: boolean;
  /** The pixel that the camera looks at. */
  focusX: number;
  focusY: number;
  minZoom: number;
  maxZoom: number;
}

export interface MapGestures {
  gesture: ComposedGesture;
  /** False while a vertical drag belongs to the page around the map. */
  takesEveryDrag: boolean;
  /** The adjustment to draw, which may trail the fingers by a few frames. */
  drawn: Adjustment;
  /** Moves with the fingers on the UI thread. The picture inside undoes `drawn`, which leaves only the lag. */
  fingerStyle: AnimatedStyle<ViewStyle>;
  zoomBy(factor: number): void;
  reset(): void;
}

function zoomedAbout({ x, y, zoom }: Adjustment, toZoom: number, aboutX: number, aboutY: number): Adjustment {
  'worklet';
  const factor = toZoom / zoom;
  return { zoom: toZoom, x: aboutX + (x - aboutX) * factor, y: aboutY + (y - aboutY) * factor };
}

export function useMapGestures({
  isFollowing,
  focusX,
  focusY,
  minZoom,
  maxZoom,
}: GestureLimits): MapGestures {
  const live = useSharedValue(UNADJUSTED);
  const [drawn, setDrawn] = useState(UNADJUSTED);
  const isPanned = drawn.x !== 0 || drawn.y !== 0;
  const isOnRider = isFollowing && !isPanned;
  const takesEveryDrag = isFollowing || drawn.zoom > 1;

  useAnimatedReaction(
    () => live.get(),
    (adjustment, previous) => {
      if (previous) scheduleOnRN(setDrawn, { ...adjustment });
    },
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .maxPointers(isOnRider ? 1 : 2)
      .onChange(({ changeX, changeY }) => {
        const { x, y, zoom } = live.get();
        live.set({ zoom, x: x + changeX, y: y + changeY });
      });
    // Both states set every limit, because a handler keeps those that an update leaves out.
    const [startsAt, failsAt] = takesEveryDrag ? [8, 10_000] : [10_000, 12];
    pan.activeOffsetX([-8, 8]).activeOffsetY([-startsAt, startsAt]).failOffsetY([-failsAt, failsAt]);
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = Math.min(maxZoom, Math.max(minZoom, live.get().zoom * scaleChange));
      live.set(
        zoomedAbout(live.get(), zoom, isOnRider ? 0 : focalX - focusX, isOnRider ? 0 : focalY - focusY),
      );
    });
    return Gesture.Simultaneous(pan, pinch);
  }, [live, isOnRider, takesEveryDrag, focusX, focusY, minZoom, maxZoom]);

  const fingerStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return {
    gesture,
    takesEveryDrag,
    drawn,
    fingerStyle,
    zoomBy(factor) {
      const zoom = Math.min(maxZoom, Math.max(minZoom, live.get().zoom * factor));
      live.set(withTiming({ ...zoomedAbout(live.get(), zoom, 0, 0) }, { duration: BUTTON_ZOOM_MS }));
    },
    reset() {
      live.set(UNADJUSTED);
      setDrawn(UNADJUSTED);
    },
  };
}

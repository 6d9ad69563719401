import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Size } from '../../src/domain/map/lens';
import { useCourseMap, type CourseMapProps } from '../../src/hooks/map/useCourseMap';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS } from '../../src/theme';
import { Text } from '../ui';
import { GridMap } from './GridMap';
import { MapControls } from './MapControls';
import { MapScaleBar } from './MapScaleBar';
import { SatelliteMap } from './SatelliteMap';

export type { CourseMapProps };

const FULL_CONTROLS_HEIGHT = 152;

function SizedMap({ size, ...props }: CourseMapProps & { size: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { content, camera, isFollowing, isTilted, gestures, satellite, setTilted } = useCourseMap(
    props,
    size,
  );
  const { x, y, zoom } = gestures.drawn;
  const hasRoom = size.height >= FULL_CONTROLS_HEIGHT;
  const picture = { content, camera, size, isFollowing };
  const layer = [StyleSheet.absoluteFill, { transformOrigin: `50% ${Math.round(camera.anchor * 100)}%` }];
  const undrawn = { transform: [{ scale: 1 / zoom }, { translateX: -x }, { translateY: -y }] };

  if (!content.course && !content.track && !content.marker) {
    return (
      <>
        <GridMap {...picture} />
        <Text tone="muted" centered>
          {t('maps.waiting')}
        </Text>
      </>
    );
  }
  return (
    <>
      <GestureDetector gesture={gestures.gesture} touchAction={gestures.takesEveryDrag ? 'none' : 'pan-y'}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SatelliteMap
            key={String(isTilted)}
            {...picture}
            satellite={satellite}
            isDragged={x !== 0 || y !== 0}
          />
          {satellite.status !== 'shown' && (
            <View
              accessible
              role="img"
              aria-label={t(content.course ? 'maps.ofCourse' : 'maps.ofTrack')}
              style={[StyleSheet.absoluteFill, styles.ground]}
            >
              <Animated.View style={[layer, styles.untouchable, gestures.fingerStyle]}>
                <View style={[layer, undrawn]}>
                  <GridMap {...picture} />
                </View>
              </Animated.View>
            </View>
          )}
        </View>
      </GestureDetector>
      {hasRoom && <MapScaleBar camera={camera} size={size} status={satellite.status} />}
      <MapControls
        isTilted={isTilted}
        onTilt={setTilted}
        hasRoom={hasRoom}
        isFollowing={isFollowing}
        gestures={gestures}
        satellite={satellite}
      />
    </>
  );
}

/** The map of a route, a ride or both, in 2D or 3D. It fills its parent. */
export function CourseMap(props: CourseMapProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={[styles.frame, styles.ground]}>
      <View
        testID="map"
        style={styles.inside}
        // A screen that is covered measures 0 in a browser.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && <SizedMap key={String(props.follow)} {...props} size={size} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
  },
  inside: { flex: 1, justifyContent: 'center' },
  ground: { backgroundColor: palette.background, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
}));

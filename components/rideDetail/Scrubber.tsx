import { useMemo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '../../src/hooks/usePalette';
import { MIN_TARGET, RADIUS, tint } from '../../src/theme';

const THUMB = 20;
const RAIL = 6;

interface ScrubberProps {
  label: string;
  valueText: string;
  value: number;
  max: number;
  /** What an arrow key or a screen reader's swipe moves it by. */
  step: number;
  /** Keep it stable. It may be handed values beyond either end. */
  onChange(value: number): void;
}

/** A slider whose thumb follows the finger on the UI thread, however long the map takes to redraw. */
export function Scrubber({ label, valueText, value, max, step, onChange }: ScrubberProps): ReactNode {
  const styles = useStyles();
  const width = useSharedValue(0);
  const heldShare = useSharedValue<number | null>(null);

  const gesture = useMemo(() => {
    const moveTo = ({ x }: { x: number }): number => {
      'worklet';
      const share = Math.min(1, Math.max(0, (x - THUMB / 2) / (width.get() - THUMB)));
      scheduleOnRN(onChange, share * max);
      return share;
    };
    return Gesture.Race(
      Gesture.Pan()
        .activeOffsetX([-2, 2])
        .failOffsetY([-16, 16])
        .onUpdate((touch) => heldShare.set(moveTo(touch)))
        .onFinalize(() => heldShare.set(null)),
      Gesture.Tap().maxDistance(8).onStart(moveTo),
    );
  }, [width, heldShare, max, onChange]);

  const filled = useAnimatedStyle(() => ({ width: `${100 * (heldShare.get() ?? value / max)}%` }));

  function onKeyDown(event: KeyboardEvent): void {
    const moves: Record<string, number> = { ArrowLeft: -step, ArrowRight: step, Home: -max, End: max };
    if (!(event.key in moves)) return;
    event.preventDefault();
    onChange(value + moves[event.key]);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(value + (nativeEvent.actionName === 'increment' ? step : -step))
        }
        {...Platform.select<object>({ web: { tabIndex: 0, onKeyDown } })}
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.rail}>
          <Animated.View style={[styles.fill, filled]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { height: MIN_TARGET, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
  rail: { height: RAIL, borderRadius: RADIUS.bar, backgroundColor: tint(palette.text, 0.15) },
  fill: { height: RAIL, borderRadius: RADIUS.bar, backgroundColor: palette.primary },
  thumb: {
    position: 'absolute',
    top: (RAIL - THUMB) / 2,
    right: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
  },
}));

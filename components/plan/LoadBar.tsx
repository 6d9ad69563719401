import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, tint, type Palette } from '../../src/theme';

const EMPTY_HEIGHT = 3;

export const loadColors = (palette: Palette): Record<'done' | 'planned' | 'trip', string> => ({
  done: palette.primary,
  planned: tint(palette.primary, 0.45),
  trip: tint(palette.route, 0.6),
});

interface LoadBarProps {
  pointsPerTss: number;
  /** Trips aside. */
  plannedTss: number;
  tripTss?: number;
  doneTss: number;
}

/** Planned load with a trip's on top, filled from below by what is done. */
export function LoadBar({ pointsPerTss, plannedTss, tripTss = 0, doneTss }: LoadBarProps): ReactNode {
  const styles = useStyles();
  const height = Math.max(plannedTss + tripTss, doneTss) * pointsPerTss;
  return (
    <View style={[styles.bar, height > 0 ? { height } : styles.empty]}>
      <View style={[styles.trip, { height: tripTss * pointsPerTss }]} />
      <View style={[styles.planned, { height: plannedTss * pointsPerTss }]} />
      <View style={[styles.done, { height: doneTss * pointsPerTss }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  const { done, planned, trip } = loadColors(palette);
  return {
    bar: {
      alignSelf: 'stretch',
      justifyContent: 'flex-end',
      minHeight: EMPTY_HEIGHT,
      borderRadius: RADIUS.bar,
      overflow: 'hidden',
    },
    empty: { backgroundColor: tint(palette.text, 0.12) },
    planned: { backgroundColor: planned },
    trip: { backgroundColor: trip },
    done: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: done },
  };
});

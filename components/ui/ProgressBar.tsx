import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../src/hooks/usePalette';
import { RADIUS, tint, type Tone } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';

export function ProgressBar({
  share,
  label,
  tone = 'primary',
}: {
  share: number;
  label: string;
  tone?: Tone;
}): ReactNode {
  const palette = usePalette();
  const percent = Math.round(clamp(share || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tint(palette.text, 0.1) }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.bar } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Range } from '../../src/domain/workouts/targets';
import { themedStyles, usePalette } from '../../src/hooks/usePalette';
import type { Measure } from '../../src/i18n/formatter';
import { RADIUS, tint } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';
import { Icon, Row, Text } from '../ui';

const STANDINGS = {
  under: { icon: 'arrow-up', tone: 'primary' },
  on_target: { icon: 'checkmark', tone: 'success' },
  over: { icon: 'arrow-down', tone: 'warning' },
  silent: { icon: 'remove', tone: 'muted' },
} as const;

interface TargetGaugeProps {
  range: Range;
  actual: number | null;
  measure(value: number): Measure;
  scale: number;
}

/** The target is the middle third of the track, and the needle is the rider. */
export function TargetGauge({ range: { low, high }, actual, measure, scale }: TargetGaugeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const standing = actual === null ? 'silent' : actual < low ? 'under' : actual > high ? 'over' : 'on_target';
  const { icon, tone } = STANDINGS[standing];
  const needlePct = clamp((1 + ((actual ?? 0) - low) / Math.max(1, high - low)) / 3, 0.01, 0.99) * 100;
  return (
    <Row gap="sm">
      <View style={[styles.track, { height: 8 * scale }]}>
        <View style={styles.target} />
        {actual !== null && (
          <View style={[styles.needle, { left: `${needlePct}%`, backgroundColor: palette.text }]} />
        )}
      </View>
      <Row gap="xs" style={[styles.words, { minWidth: 136 * scale }]}>
        <Icon name={icon} tone={tone} size={14 * scale} />
        <Text variant="control" tone={tone} scale={scale}>
          {t(`workouts.strip.standings.${standing}`, { actual: measure(actual ?? NaN).text })}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: tint(palette.text, 0.1),
  },
  target: { flex: 1, width: '33.3%', backgroundColor: tint(palette.success, 0.6) },
  needle: { position: 'absolute', top: -4, bottom: -4, width: 4, marginLeft: -2, borderRadius: RADIUS.bar },
  words: { justifyContent: 'flex-end', flexShrink: 1 },
}));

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
  easy: { icon: 'leaf', tone: 'muted' },
  settling: { icon: 'hourglass-outline', tone: 'muted' },
  silent: { icon: 'remove', tone: 'muted' },
} as const;

interface TargetGaugeProps {
  range: Range;
  actual: number | null;
  /** The reading lags behind the effort, so it is too soon to correct the rider. */
  isSettling: boolean;
  /** Nobody needs pushing in a cool-down. */
  mayGoEasy: boolean;
  measure(value: number): Measure;
  scale: number;
}

function standingOf(
  actual: number | null,
  { low, high }: Range,
  isSettling: boolean,
): keyof typeof STANDINGS {
  if (actual === null) return 'silent';
  if (actual >= low && actual <= high) return 'on_target';
  if (isSettling) return 'settling';
  return actual < low ? 'under' : 'over';
}

/** The target is the middle third of the track, and the needle is the rider. */
export function TargetGauge({
  range: { low, high },
  actual,
  isSettling,
  mayGoEasy,
  measure,
  scale,
}: TargetGaugeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const measured = standingOf(actual, { low, high }, isSettling);
  const standing = mayGoEasy && measured === 'under' ? 'easy' : measured;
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

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE } from '../../src/theme';
import { sum } from '../../src/utils/numbers';
import { Row, Stack, Text } from '../ui';

export interface LegendEntry {
  title: string;
  color: string;
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <Row wrap style={styles.legend}>
      {entries.map(({ title, color }) => (
        <Row key={title} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" tone="muted">
            {title}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** One bar split by share, such as a route's surfaces, with each part named below. */
export function MixBar({ parts }: { parts: readonly (LegendEntry & { amount: number })[] }): ReactNode {
  const format = useFormat();
  const shown = parts.filter(({ amount }) => amount > 0);
  const total = sum(shown.map(({ amount }) => amount));
  const shareOf = (amount: number): string =>
    format.percent((amount / total) * 100, amount / total < 0.01 ? 1 : 0).text;
  return (
    <Stack gap="sm">
      <View style={styles.bar}>
        {shown.map(({ title, color, amount }) => (
          <View key={title} style={[styles.part, { flexGrow: amount / total, backgroundColor: color }]} />
        ))}
      </View>
      <Legend
        entries={shown.map(({ title, color, amount }) => ({ color, title: `${title} ${shareOf(amount)}` }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACE.xs },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.bar },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: RADIUS.bar, overflow: 'hidden' },
  part: { minWidth: 2 },
});

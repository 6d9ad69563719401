import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bests } from '../../src/domain/metrics/bests';
import { CURVE_DURATIONS_S } from '../../src/domain/metrics/curve';
import { themedStyles, usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { Measure } from '../../src/i18n/formatter';
import { RADIUS, SPACE, type Tone } from '../../src/theme';
import { clamp, lastIndexAtMost } from '../../src/utils/numbers';
import { Chart } from '../charts/Chart';
import { CursorStepper } from '../charts/CursorStepper';
import { ChartCursor, LineSeries, type ChartPoint } from '../charts/Series';
import { Card, Icon, Row, SegmentedControl, Stack, StatGrid, StatTile, Touchable } from '../ui';

const TICKS_S = [1, 10, 60, 300, 1800, 10_800];
const FIRST_SHOWN = CURVE_DURATIONS_S.indexOf(300);
/** On the log axis, each duration is the nearest from here to the next of these. */
const NEAREST_FROM_S = CURVE_DURATIONS_S.map((seconds, index) =>
  Math.sqrt(seconds * (CURVE_DURATIONS_S[index - 1] ?? 0)),
);

function BestTile({
  span,
  power,
  tone,
  rideId,
}: {
  span: string;
  power: Measure;
  tone: Tone;
  rideId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const figure = (
    <Stack grow>
      <StatTile size="title" label={span} tone={tone} {...power} />
    </Stack>
  );
  if (rideId === undefined) return <Row style={styles.best}>{figure}</Row>;
  return (
    <Touchable
      label={t('fitness.openBest', { span, power: power.text })}
      onPress={() => navigation.navigate('RideDetail', { rideId })}
      style={styles.best}
    >
      {figure}
      <Icon name="chevron-forward" tone="outline" />
    </Touchable>
  );
}

export function PowerCurveCard({
  recent,
  allTime,
  weightKg,
}: {
  recent: Bests;
  allTime: Bests;
  weightKg: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [isPerKg, setPerKg] = useState(false);
  const [chosenIndex, setIndex] = useState(FIRST_SHOWN);
  const lastIndex = allTime.curve.length - 1;
  const index = clamp(chosenIndex, 0, lastIndex);
  const [durationS, longestS] = [CURVE_DURATIONS_S[index], CURVE_DURATIONS_S[lastIndex]];
  const divisor = isPerKg ? weightKg : 1;
  const measure = isPerKg ? format.powerPerKg : format.power;
  const [recentPoints, allTimePoints] = useMemo(
    () =>
      [recent, allTime].map(({ curve }) =>
        curve.map((watts, at): ChartPoint => [CURVE_DURATIONS_S[at], watts / divisor]),
      ),
    [recent, allTime, divisor],
  );
  const [recentValue, allTimeValue] = [recentPoints.at(index)?.[1], allTimePoints[index][1]];
  const units = [
    { value: false, title: t('units.watts') },
    { value: true, title: t('units.wattsPerKg') },
  ];
  return (
    <Card
      icon="analytics"
      title={t('fitness.curveTitle')}
      accessory={
        <SegmentedControl
          snug
          label={t('fitness.powerUnit')}
          choices={units}
          value={isPerKg}
          onChange={setPerKg}
        />
      }
    >
      <Chart
        label={t('fitness.curveChart', { shortest: format.duration(1), longest: format.duration(longestS) })}
        height={200}
        x={{
          from: 1,
          to: longestS,
          log: true,
          ticks: TICKS_S.filter((tickS) => tickS <= longestS),
          label: format.duration,
        }}
        y={{
          from: 0,
          to: (1.05 * allTime.curve[0]) / divisor,
          label: (value) => format.number(value, value % 1 ? 1 : 0),
        }}
        onScrub={(seconds) => setIndex(lastIndexAtMost(NEAREST_FROM_S, seconds))}
      >
        {(plot) => (
          <>
            <LineSeries plot={plot} points={allTimePoints} color={palette.best} width={2} dashed />
            <LineSeries plot={plot} points={recentPoints} color={palette.primary} filled />
            <ChartCursor
              plot={plot}
              x={durationS}
              y={recentValue ?? allTimeValue}
              color={recentValue ? palette.primary : palette.best}
            />
          </>
        )}
      </Chart>
      <CursorStepper
        title={t('fitness.bestFor', { duration: format.duration(durationS) })}
        back={{ label: t('fitness.shorter'), isPossible: index > 0 }}
        forward={{ label: t('fitness.longer'), isPossible: index < lastIndex }}
        onStep={(direction) => setIndex(index + direction)}
      />
      <StatGrid columns={2}>
        <BestTile
          span={t('fitness.recent')}
          tone="primary"
          power={measure(recentValue)}
          rideId={recent.rideIds[index]}
        />
        <BestTile
          span={t('fitness.allTime')}
          tone="best"
          power={measure(allTimeValue)}
          rideId={allTime.rideIds[index]}
        />
      </StatGrid>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  best: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.gap,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));

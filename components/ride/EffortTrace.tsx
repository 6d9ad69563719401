import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { MAX_REAL_POWER_W } from '../../src/domain/metrics/power';
import { hrZoneOf, powerZoneOf } from '../../src/domain/metrics/zones';
import { readingAt, type Samples } from '../../src/domain/samples';
import { useLiveSamples } from '../../src/hooks/ride/useLiveCourse';
import { useAbility } from '../../src/hooks/rider/useAbility';
import { useFormat } from '../../src/hooks/usePreferences';
import type { Ability } from '../../src/services/rider/fitnessService';
import { RADIUS, SPACE, ZONE_COLORS } from '../../src/theme';
import { Chart, type Plot } from '../charts/Chart';
import { Card } from '../ui';
import { Measured } from './Measured';
import { RideText } from './RideText';

const BAR_S = 5;
const BAR_COUNT = 60;

type Bar = [slot: number, mean: number];

/** The mean of each of the latest bars that has a reading. */
function recentBars(samples: Samples, channel: 'powerW' | 'heartRate'): Bar[] {
  const firstRow = Math.max(0, Math.ceil(samples.length / BAR_S) - BAR_COUNT) * BAR_S;
  const bars: Bar[] = [];
  for (let slot = 0; slot < BAR_COUNT; slot++) {
    let total = 0;
    let count = 0;
    for (let second = 0; second < BAR_S; second++) {
      const reading = readingAt(samples, channel, firstRow + slot * BAR_S + second);
      if (reading === null || reading > MAX_REAL_POWER_W) continue;
      total += reading;
      count++;
    }
    if (count > 0) bars.push([slot, total / count]);
  }
  return bars;
}

function ZoneBars({
  plot,
  bars,
  zoneOf,
}: {
  plot: Plot;
  bars: Bar[];
  zoneOf(mean: number): number;
}): ReactNode {
  const paths = ZONE_COLORS.map(() => '');
  for (const [slot, mean] of bars) {
    const [left, top, right] = [plot.x(slot), plot.y(mean), plot.x(slot + 0.75)].map((at) => at.toFixed(1));
    paths[zoneOf(mean)] += `M${left} ${plot.bottom}V${top}H${right}V${plot.bottom}Z`;
  }
  return paths.map((path, zone) => (path ? <Path key={zone} d={path} fill={ZONE_COLORS[zone]} /> : null));
}

function Trace({ ftpW, rider: { maxHr } }: Ability): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const samples = useLiveSamples();
  const powerBars = recentBars(samples, 'powerW');
  const hasPower = powerBars.length > 0;
  const bars = hasPower ? powerBars : recentBars(samples, 'heartRate');
  if (bars.length === 0)
    return (
      <RideText tone="muted" centered>
        {t('ride.traceEmpty')}
      </RideText>
    );

  const title = t('ride.trace', {
    figure: t(hasPower ? 'figures.power' : 'figures.heartRate'),
    span: format.duration(BAR_S * BAR_COUNT),
  });
  const top = Math.max(hasPower ? ftpW * 1.25 : maxHr, ...bars.map(([, mean]) => mean));
  const zoneOf = (mean: number): number => (hasPower ? powerZoneOf(mean, ftpW) : hrZoneOf(mean, maxHr));
  return (
    <>
      <RideText variant="caption" tone="muted">
        {title}
      </RideText>
      <Measured>
        {({ height }) => (
          <Chart
            label={title}
            height={height}
            x={{ from: 0, to: BAR_COUNT }}
            y={{ from: 0, to: top, label: (tick) => format.number(tick) }}
          >
            {(plot) => <ZoneBars plot={plot} bars={bars} zoneOf={zoneOf} />}
          </Chart>
        )}
      </Measured>
    </>
  );
}

/** The last minutes of power, or else of heart rate, by zone. It takes the map's place on a ride with no route. */
export function EffortTrace(): ReactNode {
  const ability = useAbility().data;
  return <Card style={styles.card}>{ability && <Trace {...ability} />}</Card>;
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    minHeight: 110,
    justifyContent: 'center',
    gap: 0,
    padding: SPACE.gap,
    borderRadius: RADIUS.button,
  },
});

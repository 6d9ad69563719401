import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roundTimeStep, tracedReadingAt, type Trace } from '../../src/domain/history/traces';
import type { Samples } from '../../src/domain/samples';
import { useReplayRow } from '../../src/hooks/history/useReplay';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { ReplayStore } from '../../src/store/replayStore';
import { Chart, type Plot } from '../charts/Chart';
import { ChartCursor, LineSeries } from '../charts/Series';
import { Icon, Row, Stack, Text } from '../ui';

/** `minSpan` keeps a nearly level line from filling the chart; without one the axis starts at zero. */
const LOOKS = {
  powerW: { name: 'power', measure: 'power', icon: 'flash', tone: 'primary', minSpan: null },
  heartRate: { name: 'heartRate', measure: 'heartRate', icon: 'heart', tone: 'heart', minSpan: 30 },
  cadence: { name: 'cadence', measure: 'cadence', icon: 'sync', tone: 'cadence', minSpan: null },
  speedMs: { name: 'speed', measure: 'speed', icon: 'speedometer', tone: 'speed', minSpan: null },
  elevationM: { name: 'elevation', measure: 'height', icon: 'trending-up', tone: 'route', minSpan: 60 },
} as const;

const TIME_TICKS = 4;

interface TraceProps {
  trace: Trace;
  samples: Samples;
  replay: ReplayStore;
}

function Reading({ trace: { channel }, samples, replay }: TraceProps): ReactNode {
  const { t } = useTranslation();
  const { name, measure, icon, tone } = LOOKS[channel];
  const { value, unit } = useFormat()[measure](tracedReadingAt(samples, channel, useReplayRow(replay)));
  const figure = t(`figures.${name}`);
  return (
    <Row gap="xs" accessible role="group" aria-label={`${figure} ${value} ${unit}`}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="label" tone="muted" style={styles.name}>
        {figure}
      </Text>
      <Text variant="strong">
        {value}
        <Text variant="caption" tone="muted">{` ${unit}`}</Text>
      </Text>
    </Row>
  );
}

function Cursor({ trace, replay, plot, color }: TraceProps & { plot: Plot; color: string }): ReactNode {
  const row = useReplayRow(replay);
  return (
    <ChartCursor
      plot={plot}
      x={row}
      y={trace.points[Math.floor(row / trace.rowsPerPoint)][1]}
      color={color}
    />
  );
}

export const TraceChart = memo(function TraceChart({
  hasTimeAxis,
  ...props
}: TraceProps & { hasTimeAxis: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { trace, samples, replay } = props;
  const { name, measure, tone, minSpan } = LOOKS[trace.channel];
  const color = usePalette()[tone];
  const from = minSpan === null ? 0 : trace.lowest - minSpan / 10;
  const to = Math.max(trace.highest, from + (minSpan ?? 0));
  const shownPerStored = measure === 'speed' || measure === 'height' ? format.convert(measure, 1) : 1;
  const roundValues = scaleLinear([from * shownPerStored, to * shownPerStored], [0, 1]).ticks(2.5);
  const lastS = samples.length - 1;
  const tickS = roundTimeStep(lastS, TIME_TICKS);
  return (
    <Stack gap="none">
      <Reading {...props} />
      <Chart
        label={t('replay.chart', {
          figure: t(`figures.${name}`),
          lowest: format[measure](trace.lowest).text,
          highest: format[measure](trace.highest).text,
        })}
        height={hasTimeAxis ? 84 : 72}
        x={{
          from: 0,
          to: lastS,
          ticks: Array.from({ length: Math.floor(lastS / tickS - 0.3) + 1 }, (_, index) => index * tickS),
          label: hasTimeAxis ? format.stopwatch : undefined,
        }}
        y={{
          from,
          to,
          ticks: roundValues.map((shown) => shown / shownPerStored),
          label: (stored) => format.number(stored * shownPerStored),
        }}
        onScrub={(timeS) => replay.getState().seek(timeS)}
      >
        {(plot) => (
          <>
            <LineSeries plot={plot} points={trace.points} color={color} width={1.5} filled />
            <Cursor {...props} plot={plot} color={color} />
          </>
        )}
      </Chart>
    </Stack>
  );
});

const styles = StyleSheet.create({ name: { flexGrow: 1 } });

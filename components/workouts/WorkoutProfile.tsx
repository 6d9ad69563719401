import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { roundTimeStep, type Trace } from '../../src/domain/history/traces';
import type { WorkoutPlan, WorkoutStep } from '../../src/domain/records/workout';
import { plannedDurationS } from '../../src/domain/workouts/planLoad';
import { likelyWattsAt, stepZone } from '../../src/domain/workouts/targets';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { ZONE_COLORS } from '../../src/theme';
import { Chart, type Plot } from '../charts/Chart';
import { LineSeries } from '../charts/Series';

interface WorkoutProfileProps {
  plan: Pick<WorkoutPlan, 'name' | 'steps'>;
  ftpW: number;
  height?: number;
  /** Draws the time axis, and a line at FTP. */
  detailed?: boolean;
  /** Seconds into the workout. What lies behind the cursor is dimmed. */
  cursorS?: number;
  /** The power that was ridden, drawn over the plan. */
  ridden?: Trace | null;
}

const GAP = 1;
const NARROWEST_BAR = 1.5;
const MOST_TICKS = 5;

/** One path for each zone, however many steps there are. */
const Bars = memo(function Bars({
  steps,
  ftpW,
  plot,
}: {
  steps: readonly WorkoutStep[];
  ftpW: number;
  plot: Plot;
}) {
  const paths = ZONE_COLORS.map(() => '');
  let startS = 0;
  for (const step of steps) {
    const left = plot.x(startS);
    startS += step.durationS;
    const right = Math.max(left + NARROWEST_BAR, plot.x(startS) - GAP);
    const top = (offsetS: number): string => plot.y(likelyWattsAt(step, offsetS, ftpW)).toFixed(1);
    paths[stepZone(step, ftpW)] +=
      `M${left.toFixed(1)} ${plot.bottom}V${top(0)}L${right.toFixed(1)} ${top(step.durationS)}V${plot.bottom}Z`;
  }
  return paths.map((path, zone) => (path ? <Path key={zone} d={path} fill={ZONE_COLORS[zone]} /> : null));
});

function timeTicks(totalS: number): number[] {
  const spacingS = roundTimeStep(totalS, MOST_TICKS);
  return Array.from({ length: Math.floor(totalS / spacingS) + 1 }, (_, index) => index * spacingS);
}

export function WorkoutProfile({
  plan,
  ftpW,
  height = 72,
  detailed,
  cursorS,
  ridden,
}: WorkoutProfileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { name, steps } = plan;
  const { totalS, topW } = useMemo(
    () => ({
      totalS: plannedDurationS({ steps }),
      topW: steps.reduce(
        (top, step) => Math.max(top, likelyWattsAt(step, 0, ftpW), likelyWattsAt(step, step.durationS, ftpW)),
        ftpW,
      ),
    }),
    [steps, ftpW],
  );

  return (
    <Chart
      label={t('workouts.profile', { name })}
      height={height}
      x={{ from: 0, to: totalS, ...(detailed && { ticks: timeTicks(totalS), label: format.duration }) }}
      y={{
        from: 0,
        to: Math.max(topW, ridden?.highest ?? 0),
        ...(detailed && { ticks: [ftpW], label: () => t('glossary.terms.ftp.short') }),
      }}
    >
      {(plot) => {
        const cursor = cursorS === undefined ? null : plot.x(Math.min(cursorS, totalS));
        return (
          <>
            <G opacity={ridden ? 0.55 : 1}>
              <Bars steps={steps} ftpW={ftpW} plot={plot} />
            </G>
            {ridden && <LineSeries plot={plot} points={ridden.points} color={palette.text} width={1.5} />}
            {cursor !== null && (
              <>
                <Rect width={cursor} height={plot.bottom} fill={palette.card} opacity={0.6} />
                <Rect x={Math.max(0, cursor - 2)} width={2} height={plot.bottom} fill={palette.text} />
              </>
            )}
          </>
        );
      }}
    </Chart>
  );
}

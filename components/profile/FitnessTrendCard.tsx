import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fitnessTrend } from '../../src/domain/history/fitnessTrend';
import { formOf, type Load } from '../../src/domain/metrics/trainingLoad';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { DailyLoad } from '../../src/services/rider/fitnessService';
import { shiftDate, type LocalDate } from '../../src/utils/localDate';
import { Chart } from '../charts/Chart';
import { CursorStepper } from '../charts/CursorStepper';
import { ChartCursor, LineSeries, type ChartPoint } from '../charts/Series';
import { Card, SegmentedControl, StatGrid, StatTile } from '../ui';

const SPAN_DAYS = { weeks: 42, months: 182, year: 365, all: Infinity };
type Span = keyof typeof SPAN_DAYS;

// Today's point would otherwise be cut in half by the chart's edge.
const CURSOR_ROOM = 0.035;

const LINES = [
  { term: 'fitness', tone: 'primary', width: 3, valueOf: ({ ctl }: Load) => ctl },
  { term: 'fatigue', tone: 'focus', width: 1.5, valueOf: ({ atl }: Load) => atl },
  { term: 'form', tone: 'plan', width: 1.5, valueOf: formOf },
] as const;

export function FitnessTrendCard({ load: { firstDate, tss } }: { load: DailyLoad }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [span, setSpan] = useState<Span>('weeks');
  const [chosenDaysAgo, setDaysAgo] = useState(0);
  const days = useMemo(() => fitnessTrend(tss, SPAN_DAYS[span]), [tss, span]);
  const series = useMemo(
    () => LINES.map(({ valueOf }) => days.map((day): ChartPoint => [-day.daysAgo, valueOf(day)])),
    [days],
  );
  const index = days.findIndex(({ daysAgo }) => daysAgo <= chosenDaysAgo);
  const chosen = days[index];
  const shownDays = days[0].daysAgo;
  const values = series.flat().map(([, value]) => value ?? 0);
  const dateAt = (x: number): LocalDate => shiftDate(firstDate, tss.length - 1 + x);
  return (
    <Card icon="pulse" tone="plan" title={t('fitness.loadTitle')}>
      <CursorStepper
        title={chosen.daysAgo === 0 ? t('tabs.today') : format.date(dateAt(-chosen.daysAgo))}
        detail={t('fitness.atStartOfDay')}
        back={{ label: t('fitness.earlierDay'), isPossible: index > 0 }}
        forward={{ label: t('fitness.laterDay'), isPossible: chosen.daysAgo > 0 }}
        onStep={(direction) => setDaysAgo(days[index + direction].daysAgo)}
      />
      <StatGrid>
        {LINES.map(({ term, tone, valueOf }) => (
          <StatTile key={term} term={term} tone={tone} value={format.number(valueOf(chosen))} />
        ))}
      </StatGrid>
      {shownDays > 0 && (
        <Chart
          label={t('fitness.loadChart', {
            from: format.date(dateAt(-shownDays)),
            to: format.date(dateAt(0)),
          })}
          x={{
            from: -shownDays,
            to: CURSOR_ROOM * shownDays,
            ticks: [...new Set([1, 2 / 3, 1 / 3, 0].map((share) => Math.round(-share * shownDays)))],
            label: (x) => format.date(dateAt(x), shownDays > SPAN_DAYS.months ? 'shortMonth' : 'day'),
          }}
          y={{ from: Math.min(0, ...values) - 2, to: Math.max(10, ...values), label: format.number }}
          onScrub={(x) => setDaysAgo(Math.round(-x))}
        >
          {(plot) => (
            <>
              {LINES.map(({ term, tone, width }, line) => (
                <LineSeries
                  key={term}
                  plot={plot}
                  points={series[line]}
                  color={palette[tone]}
                  width={width}
                  filled={term === 'fitness'}
                />
              )).reverse()}
              <ChartCursor plot={plot} x={-chosen.daysAgo} y={chosen.ctl} color={palette.primary} />
            </>
          )}
        </Chart>
      )}
      {tss.length > SPAN_DAYS.weeks && (
        <SegmentedControl
          label={t('fitness.loadSpan')}
          choices={(Object.keys(SPAN_DAYS) as Span[]).map((value) => ({
            value,
            title: t(`fitness.spans.${value}`),
          }))}
          value={span}
          onChange={setSpan}
        />
      )}
    </Card>
  );
}

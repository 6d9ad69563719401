import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import type { Total } from '../../src/domain/history/listing';
import type { Period } from '../../src/domain/history/periods';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { PeriodTotals } from '../../src/services/history/historyService';
import { RADIUS } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';
import { Chart } from '../charts/Chart';

const BAR_SHARE = 0.68;
const BARS_PER_TICK = { week: 3, month: 4, year: 1 };
const EMPTY_BAR_PX = 2;
// With less, the axis would need fractions.
const LOWEST_TOP = 3;

interface TotalsChartProps {
  label: string;
  period: Period;
  bars: PeriodTotals[];
  total: Total;
  chosen: PeriodTotals;
  onChoose(bar: PeriodTotals): void;
}

export function TotalsChart({ label, period, bars, total, chosen, onChoose }: TotalsChartProps): ReactNode {
  const format = useFormat();
  const { primary } = usePalette();
  const heights = bars.map(
    ({ distanceM, durationS, gainM, tss }) =>
      ({
        distanceM: format.convert('distance', distanceM),
        durationS: durationS / 3600,
        gainM: format.convert('height', gainM),
        tss,
      })[total],
  );
  const nameOf = ({ from }: PeriodTotals): string =>
    period === 'year' ? from.slice(0, 4) : format.date(from, period === 'week' ? 'day' : 'shortMonth');
  return (
    <Chart
      label={label}
      height={140}
      x={{
        from: -0.5,
        to: bars.length - 0.5,
        ticks: bars.map((_, index) => index).filter((index) => (index + 1) % BARS_PER_TICK[period] === 0),
        label: (index) => nameOf(bars[index]),
      }}
      y={{ from: 0, to: Math.max(LOWEST_TOP, ...heights), label: format.number }}
      onScrub={(x) => {
        const bar = bars[clamp(Math.round(x), 0, bars.length - 1)];
        if (bar !== chosen) onChoose(bar);
      }}
    >
      {(plot) =>
        bars.map((bar, index) => {
          const height = Math.max(EMPTY_BAR_PX, plot.bottom - plot.y(heights[index]));
          return (
            <Rect
              key={bar.from}
              x={plot.x(index - BAR_SHARE / 2)}
              y={plot.bottom - height}
              width={plot.x(BAR_SHARE) - plot.x(0)}
              height={height}
              rx={Math.min(RADIUS.bar, height / 2)}
              fill={primary}
              fillOpacity={bar === chosen ? 1 : 0.4}
            />
          );
        })
      }
    </Chart>
  );
}

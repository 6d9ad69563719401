import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOTALS, type RideTotals, type Total } from '../../src/domain/history/listing';
import { PERIODS } from '../../src/domain/history/periods';
import type { PeriodBrowser } from '../../src/hooks/history/useRideHistory';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { CursorStepper } from '../charts/CursorStepper';
import { Card, Loaded, Row, SegmentedControl, StatTile, Touchable } from '../ui';
import { TotalsChart } from './TotalsChart';

const TOTAL_NAMES = {
  distanceM: 'figures.distance',
  durationS: 'figures.time',
  gainM: 'figures.gain',
  tss: 'glossary.terms.tss.short',
} as const;

/** The period's totals, which also choose what the chart shows. */
function TotalTiles({
  totals,
  charted,
  onChart,
}: {
  totals: RideTotals;
  charted: Total;
  onChart(total: Total): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const figures = {
    distanceM: format.distance(totals.distanceM, totals.distanceM < 100_000 ? 1 : 0),
    durationS: { value: format.number(totals.durationS / 3600, 1), unit: t('history.hours') },
    gainM: format.height(totals.gainM),
    tss: { value: format.number(totals.tss) },
  };
  return (
    <Row wrap gap="none" role="radiogroup" aria-label={t('history.chartFigure')} style={styles.tiles}>
      {TOTALS.map((total) => (
        <Touchable
          key={total}
          role="radio"
          aria-checked={total === charted}
          onPress={() => onChart(total)}
          style={[styles.tile, total === charted && styles.charted]}
        >
          <StatTile size="strong" label={t(TOTAL_NAMES[total])} {...figures[total]} />
        </Touchable>
      ))}
    </Row>
  );
}

export function TotalsSection({ periods }: { periods: PeriodBrowser }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [total, setTotal] = useState<Total>('durationS');
  return (
    <>
      <SegmentedControl
        label={t('history.period')}
        choices={PERIODS.map((value) => ({ value, title: t(`history.periods.${value}`) }))}
        value={periods.period}
        onChange={periods.show}
      />
      <Loaded from={periods.charted}>
        {({ period, bars, firstDay }) => {
          const chosen = bars.find((bar) => bar.stepsBack <= periods.stepsBack) ?? bars[bars.length - 1];
          const { from, to, stepsBack, rideCount } = chosen;
          const titles = {
            week: t('history.range', { from: format.date(from, 'day'), to: format.date(to, 'day') }),
            month: format.date(from, 'month'),
            year: from.slice(0, 4),
          };
          return (
            <Card>
              <CursorStepper
                title={stepsBack === 0 ? t(`history.thisPeriod.${period}`) : titles[period]}
                detail={t('history.rideCount', { count: rideCount })}
                back={{
                  label: t(`history.earlier.${period}`),
                  isPossible: firstDay !== null && firstDay < from,
                }}
                forward={{ label: t(`history.later.${period}`), isPossible: stepsBack > 0 }}
                onStep={(direction) =>
                  periods.show(periods.period, Math.max(0, periods.stepsBack - direction))
                }
              />
              <TotalTiles totals={chosen} charted={total} onChart={setTotal} />
              <TotalsChart
                label={t(`history.chart.${period}`, { figure: t(TOTAL_NAMES[total]) })}
                period={period}
                bars={bars}
                total={total}
                chosen={chosen}
                onChoose={(bar) => periods.show(period, bar.stepsBack)}
              />
            </Card>
          );
        }}
      </Loaded>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { marginHorizontal: -SPACE.xs },
  tile: {
    flexGrow: 1,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  charted: { borderColor: palette.primary, backgroundColor: tint(palette.primary, 0.12) },
}));

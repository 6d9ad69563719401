import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outlook } from '../../src/domain/coach/outlook';
import { formOf } from '../../src/domain/metrics/trainingLoad';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { shiftDate } from '../../src/utils/localDate';
import { Chart } from '../charts/Chart';
import { Legend } from '../charts/Legend';
import { LineSeries, type ChartPoint } from '../charts/Series';
import { LoadTiles, signedForm } from '../today/LoadTiles';
import { Card } from '../ui';

const MARGIN = 4;

export function ProjectionCard({ outlook: { projection, goalRace, date } }: { outlook: Outlook }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { fitness, form } = useMemo(
    () => ({
      fitness: projection.map(({ ctl }, day): ChartPoint => [day, ctl]),
      form: projection.map((load, day): ChartPoint => [day, formOf(load)]),
    }),
    [projection],
  );
  const lastDay = projection.length - 1;
  const [now, then] = [projection[0], projection[lastDay]];
  const values = [...fitness, ...form].map(([, value]) => value ?? 0);
  const dateAt = (day: number): string => format.date(shiftDate(date, day), 'day');
  return (
    <Card
      icon="trending-up"
      title={t('plan.projectionTitle')}
      subtitle={
        goalRace
          ? t('plan.toRace', { name: goalRace.name, date: dateAt(lastDay) })
          : t('plan.toEnd', { date: dateAt(lastDay) })
      }
    >
      <LoadTiles load={then} todays={now} />
      <Chart
        height={160}
        label={t('plan.projectionLabel', {
          from: format.number(now.ctl),
          to: format.number(then.ctl),
          form: signedForm(then, format),
        })}
        x={{ from: 0, to: lastDay, ticks: [...new Set([0, lastDay >> 1, lastDay])], label: dateAt }}
        y={{ from: Math.min(0, ...values) - MARGIN, to: Math.max(...values) + MARGIN, label: format.number }}
      >
        {(plot) => (
          <>
            <LineSeries plot={plot} points={fitness} color={palette.primary} filled />
            <LineSeries plot={plot} points={form} color={palette.plan} width={2} />
          </>
        )}
      </Chart>
      <Legend
        entries={[
          { title: t('glossary.terms.fitness.short'), color: palette.primary },
          { title: t('glossary.terms.form.short'), color: palette.plan },
        ]}
      />
    </Card>
  );
}

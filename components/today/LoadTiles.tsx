import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formOf, type Load } from '../../src/domain/metrics/trainingLoad';
import { useFormat } from '../../src/hooks/usePreferences';
import type { Formatter } from '../../src/i18n/formatter';
import { StatGrid, StatTile } from '../ui';

export const signedForm = (load: Load, format: Formatter): string =>
  (formOf(load) >= 0.5 ? '+' : '') + format.number(formOf(load));

const FIGURES = [
  { term: 'fitness', of: ({ ctl }: Load, format: Formatter) => format.number(ctl) },
  { term: 'fatigue', of: ({ atl }: Load, format: Formatter) => format.number(atl) },
  { term: 'form', of: signedForm },
] as const;

/** Fitness, fatigue and form; with today's beside them where `load` is a later day's. */
export function LoadTiles({ load, todays }: { load: Load; todays?: Load }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <StatGrid>
      {FIGURES.map(({ term, of }) => (
        <StatTile
          key={term}
          term={term}
          value={of(load, format)}
          note={todays && t('plan.nowValue', { value: of(todays, format) })}
        />
      ))}
    </StatGrid>
  );
}

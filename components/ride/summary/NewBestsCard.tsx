import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NewBest } from '../../../src/domain/newBests';
import { usePalette } from '../../../src/hooks/usePalette';
import { useFormat } from '../../../src/hooks/usePreferences';
import { Card, StatGrid, StatTile } from '../../ui';

export function NewBestsCard({ bests }: { bests: readonly NewBest[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  if (bests.length === 0) return null;
  return (
    <Card icon="trophy" tone="best" title={t('rideSummary.newBests')} style={{ borderColor: palette.best }}>
      <StatGrid>
        {bests.map(({ durationS, watts, previousW }) => (
          <StatTile
            key={durationS}
            tone="best"
            label={format.duration(durationS)}
            note={t('rideSummary.bestBefore', { power: format.power(previousW).text })}
            {...format.power(watts)}
          />
        ))}
      </StatGrid>
    </Card>
  );
}

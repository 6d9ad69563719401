import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { curveValueAt } from '../../src/domain/metrics/curve';
import { PEAK_DURATIONS_S, type Phenotype } from '../../src/domain/metrics/riderProfile';
import { useFormat } from '../../src/hooks/usePreferences';
import type { Ability } from '../../src/services/rider/fitnessService';
import { Card, ListRow, Pill, Sheet, TermButton, Text, type IconName } from '../ui';
import { ShareRow } from './ShareRow';

const ICONS: Record<Phenotype, IconName> = {
  sprinter: 'rocket',
  pursuiter: 'flame',
  time_trialist: 'stopwatch',
  climber: 'trending-up',
  all_rounder: 'aperture',
};

function PhenotypeRow({
  phenotype,
  ...rest
}: {
  phenotype: Phenotype;
  onPress?(): void;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ICONS[phenotype]}
      tone="focus"
      title={t(`fitness.phenotypes.${phenotype}.name`)}
      detail={t(`fitness.phenotypes.${phenotype}.meaning`)}
      {...rest}
    />
  );
}

export function PhenotypeCard({ ability: { peakProfile, recent, rider } }: { ability: Ability }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExplaining, setExplaining] = useState(false);
  const header = {
    icon: 'finger-print',
    tone: 'focus',
    title: t('fitness.phenotypeTitle'),
    accessory: <TermButton term="phenotype" />,
  } as const;
  if (!peakProfile) return <Card {...header} subtitle={t('fitness.phenotypeMissing')} />;
  return (
    <Card {...header}>
      <PhenotypeRow phenotype={peakProfile.phenotype} onPress={() => setExplaining(true)} />
      {PEAK_DURATIONS_S.map((durationS, index) => (
        <ShareRow
          key={durationS}
          tone="focus"
          title={format.duration(durationS)}
          detail={format.powerPerKg((curveValueAt(recent.curve, durationS) ?? 0) / rider.weightKg).text}
          value={format.number(100 * peakProfile.scores[index])}
          share={peakProfile.scores[index]}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('fitness.scoreScale')}
      </Text>
      {isExplaining && (
        <Sheet title={t('fitness.phenotypesTitle')} onClose={() => setExplaining(false)}>
          {(Object.keys(ICONS) as Phenotype[]).map((phenotype) => (
            <PhenotypeRow key={phenotype} phenotype={phenotype}>
              {phenotype === peakProfile.phenotype && <Pill tone="focus" title={t('fitness.yours')} />}
            </PhenotypeRow>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

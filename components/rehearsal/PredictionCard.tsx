import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseRehearsal } from '../../src/hooks/coach/useRehearsal';
import { useFormat } from '../../src/hooks/usePreferences';
import { Banner, Card, StatGrid, StatTile, Text } from '../ui';

export function PredictionCard({ rehearsal }: { rehearsal: CourseRehearsal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { finishS, flatW, tss, ftpW, weightKg } = rehearsal;
  const { name, distanceM, gainM, hasElevation } = rehearsal.course.route;
  return (
    <Card
      icon="stopwatch"
      tone="plan"
      title={name}
      subtitle={t('events.courseSize', {
        distance: format.distance(distanceM).text,
        gain: format.height(gainM).text,
      })}
    >
      <StatTile size="hero" tone="primary" label={t('rehearsal.finish')} value={format.duration(finishS)} />
      <StatGrid>
        <StatTile size="title" label={t('figures.speed')} {...format.speed(distanceM / finishS)} />
        <StatTile size="title" label={t('rehearsal.flatPower')} {...format.power(flatW)} />
        <StatTile size="title" term="tss" value={format.number(tss)} />
      </StatGrid>
      {!hasElevation && <Banner title={t('rehearsal.noElevation')} />}
      <Text variant="caption" tone="muted">
        {t('rehearsal.assumptions', { ftp: format.power(ftpW).text, weight: format.weight(weightKg).text })}
      </Text>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing, Ridden } from '../../src/domain/coach/briefing';
import { useFormat } from '../../src/hooks/usePreferences';
import { lengthAndLoad } from '../../src/i18n/coachWords';
import { sum } from '../../src/utils/numbers';
import { Card, ListRow, ProgressBar, StatGrid, StatTile, Text } from '../ui';
import { StartButtons } from './StartButtons';

export function RiddenCard({
  ridden,
  briefing: { session, date },
}: {
  ridden: Ridden;
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { rides, doneTss, verdict } = ridden;
  const hadTarget = verdict !== 'unplanned' && verdict !== 'onRestDay';
  const against = (planned: string): string | undefined =>
    hadTarget ? t('today.doneOfPlanned', { planned }) : undefined;
  return (
    <Card
      icon="checkmark-circle"
      tone="success"
      title={t(verdict === 'begun' ? 'today.riddenTitle' : 'today.doneTitle')}
      subtitle={format.date(date, 'weekday')}
    >
      <Text>{t(`today.verdicts.${verdict}`)}</Text>
      <StatGrid columns={2}>
        <StatTile term="tss" value={format.number(doneTss)} note={against(format.number(session.tss))} />
        <StatTile
          label={t('figures.time')}
          value={format.duration(sum(rides.map(({ movingS }) => movingS)))}
          note={against(format.duration(session.durationS))}
        />
      </StatGrid>
      {hadTarget && (
        <ProgressBar tone="success" share={doneTss / session.tss} label={t('today.doneAgainstPlan')} />
      )}
      {rides.map(({ id, name, movingS, tss, completion }) => (
        <ListRow
          key={id}
          title={name}
          detail={[
            lengthAndLoad(movingS, tss, format),
            ...(completion === null || !hadTarget
              ? []
              : [t('today.completed', { percent: format.percent(100 * completion).text })]),
          ].join(' · ')}
          onPress={() => navigation.navigate('RideDetail', { rideId: id })}
        />
      ))}
      {verdict !== 'begun' && <StartButtons hero={null} />}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventsCard } from '../../components/plan/EventsCard';
import { OutlookCard } from '../../components/plan/OutlookCard';
import { ProjectionCard } from '../../components/plan/ProjectionCard';
import { WeekDetailCard } from '../../components/plan/WeekDetailCard';
import { Banner, Card, Columns, Loaded, Screen } from '../../components/ui';
import { useOutlook } from '../../src/hooks/coach/useCoach';
import { useFormat } from '../../src/hooks/usePreferences';

export default function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [shownWeek, setShownWeek] = useState(0);
  return (
    <Screen width="columns">
      <Loaded from={useOutlook()}>
        {(outlook) => (
          <Columns
            first={
              <>
                {!outlook.hasRides && (
                  <Banner title={t('plan.noRidesTitle')} detail={t('plan.noRidesBody')} />
                )}
                {outlook.clashes.map(({ trip, race }) => (
                  <Banner
                    key={trip.id}
                    kind="warning"
                    title={t('plan.clashTitle', { trip: trip.name })}
                    detail={t('plan.clashBody', { race: race.name })}
                  />
                ))}
                <OutlookCard weeks={outlook.weeks} shown={shownWeek} onShow={setShownWeek} />
                <WeekDetailCard outlook={outlook} index={shownWeek} />
              </>
            }
            second={
              <>
                <EventsCard outlook={outlook} />
                {outlook.hasRides && <ProjectionCard outlook={outlook} />}
                <Card
                  icon="time"
                  tone="plan"
                  title={t('coach.availabilityTitle')}
                  subtitle={t(outlook.time.isEstimated ? 'trainingTime.estimated' : 'trainingTime.perWeek', {
                    hours: format.duration(outlook.time.usableHours * 3600),
                  })}
                  onPress={() => navigation.navigate('Availability')}
                />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventList } from '../../components/events/EventRow';
import { MonthGrid } from '../../components/events/MonthGrid';
import { Button, Card, Columns, EmptyState, Loaded, Screen } from '../../components/ui';
import type { SeasonEvent } from '../../src/domain/records/season';
import { useEvents } from '../../src/hooks/coach/useEvents';
import { useToday } from '../../src/hooks/useToday';
import type { ScreenProps } from '../../src/types/navigation';

export default function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const list = (title: string, events: SeasonEvent[]): ReactNode =>
    events.length > 0 && (
      <Card title={title}>
        <EventList events={events} today={today} />
      </Card>
    );
  return (
    <Screen width="columns">
      <Loaded from={useEvents()}>
        {(events) => (
          <Columns
            first={
              <Card>
                <MonthGrid
                  events={events}
                  onPick={(date, own) =>
                    navigation.navigate('EventEditor', own.length > 0 ? { eventId: own[0].id } : { date })
                  }
                />
                <Button
                  icon="add"
                  title={t('events.add')}
                  onPress={() => navigation.navigate('EventEditor')}
                />
              </Card>
            }
            second={
              <>
                {events.length === 0 && (
                  <EmptyState
                    icon="flag"
                    tone="plan"
                    title={t('events.emptyTitle')}
                    message={t('events.emptyBody')}
                  />
                )}
                {list(
                  t('events.upcoming'),
                  events.filter(({ endDate }) => endDate >= today),
                )}
                {list(t('events.past'), events.filter(({ endDate }) => endDate < today).reverse())}
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

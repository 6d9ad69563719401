import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outlook } from '../../src/domain/coach/outlook';
import { EventList } from '../events/EventRow';
import { Button, Card, Stack, Text } from '../ui';

export function EventsCard({ outlook: { events, date } }: { outlook: Outlook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card icon="trophy" tone="plan" title={t('events.title')}>
      {events.length === 0 && <Text tone="muted">{t('events.emptyBody')}</Text>}
      <EventList events={events} today={date} />
      <Stack gap="sm">
        <Button icon="add" title={t('events.add')} onPress={() => navigation.navigate('EventEditor')} />
        <Button
          variant="neutral"
          icon="calendar"
          title={t('coach.eventsTitle')}
          onPress={() => navigation.navigate('Events')}
        />
      </Stack>
    </Card>
  );
}

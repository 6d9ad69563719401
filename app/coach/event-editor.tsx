import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventForm } from '../../components/events/EventForm';
import { Button, EmptyState, Loaded, Screen } from '../../components/ui';
import { useEventToEdit } from '../../src/hooks/coach/useEvents';
import type { ScreenProps } from '../../src/types/navigation';

export default function EventEditorScreen({ route, navigation }: ScreenProps<'EventEditor'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, date } = route.params ?? {};
  const stored = useEventToEdit(eventId);
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.popTo('Tabs', { screen: 'Plan' });
  if (!eventId || stored.data)
    return <EventForm key={eventId} event={stored.data ?? null} date={date} onDone={leave} />;
  return (
    <Screen>
      <Loaded from={stored}>
        {() => (
          <EmptyState icon="flag" tone="muted" title={t('events.goneTitle')} message={t('events.goneBody')}>
            <Button title={t('common.back')} onPress={leave} />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}

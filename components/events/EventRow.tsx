import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SeasonEvent } from '../../src/domain/records/season';
import { useFormat } from '../../src/hooks/usePreferences';
import { daysBetween, type LocalDate } from '../../src/utils/localDate';
import type { Look } from '../today/sessionLook';
import { Divider, Icon, IconTile, Pill, Row, Stack, Text, Touchable } from '../ui';

export const EVENT_LOOKS: Record<SeasonEvent['kind'], Look> = {
  race: { icon: 'flag', tone: 'plan' },
  trip: { icon: 'trail-sign', tone: 'route' },
};

/** An event with its countdown. It opens the editor. */
export function EventRow({ event, today }: { event: SeasonEvent; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, kind, startDate, endDate, priority, goal, registered } = event;
  const { icon, tone } = EVENT_LOOKS[kind];
  const to = format.date(endDate, endDate.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
  const when =
    startDate < endDate ? t('events.dateRange', { from: format.date(startDate, 'weekday'), to }) : to;
  return (
    <Touchable onPress={() => navigation.navigate('EventEditor', { eventId: id })}>
      <Row>
        <IconTile name={icon} tone={endDate < today ? 'muted' : tone} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="row">{name}</Text>
            <Text variant="caption" tone="muted" numberOfLines={3}>
              {[kind === 'race' ? t('events.raceOf', { priority }) : t('events.kinds.trip'), when, goal]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Stack>
          {endDate >= today && (
            <Row wrap gap="xs">
              <Pill
                tone={tone}
                title={
                  startDate < today
                    ? t('events.underWay')
                    : t('events.inDays', { count: daysBetween(today, startDate) })
                }
              />
              <Pill
                tone={registered ? 'success' : 'muted'}
                title={t(registered ? 'events.registered' : 'events.notRegistered')}
              />
            </Row>
          )}
        </Stack>
        <Icon name="chevron-forward" tone="outline" />
      </Row>
    </Touchable>
  );
}

export function EventList({
  events,
  today,
}: {
  events: readonly SeasonEvent[];
  today: LocalDate;
}): ReactNode {
  return events.map((event, index) => (
    <Fragment key={event.id}>
      {index > 0 && <Divider />}
      <EventRow event={event} today={today} />
    </Fragment>
  ));
}

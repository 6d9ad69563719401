import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Outlook } from '../../src/domain/coach/outlook';
import type { PlannedDay } from '../../src/domain/coach/plannedWeek';
import { useSessionActions } from '../../src/hooks/coach/useTodayScreen';
import { useFormat } from '../../src/hooks/usePreferences';
import { lengthAndLoad, sessionTitle, weekdayName } from '../../src/i18n/coachWords';
import { ZONE_COLORS } from '../../src/theme';
import { MixBar } from '../charts/Legend';
import { lookOf } from '../today/sessionLook';
import { Card, Divider, ListRow, Row, Stack, Text } from '../ui';
import { WeekTypePill } from './WeekTypePill';

const MIX_PARTS = [
  { name: 'easy', color: ZONE_COLORS[1] },
  { name: 'steady', color: ZONE_COLORS[3] },
  { name: 'hard', color: ZONE_COLORS[5] },
] as const;

function DayEntries({ day: { rides, session } }: { day: PlannedDay }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { showSteps } = useSessionActions();
  if (rides.length > 0) {
    return rides.map(({ id, name, movingS, tss }) => (
      <ListRow
        key={id}
        icon="checkmark"
        tone="success"
        title={name}
        detail={lengthAndLoad(movingS, tss, format)}
        onPress={() => navigation.navigate('RideDetail', { rideId: id })}
      />
    ));
  }
  if (!session) return <Text tone="muted">{t('plan.notRidden')}</Text>;
  const { workout, event, durationS, tss } = session;
  if (workout) {
    return (
      <ListRow
        {...lookOf(session)}
        title={event?.name ?? sessionTitle(session)}
        detail={lengthAndLoad(durationS, tss, format)}
        onPress={() => showSteps(workout)}
      />
    );
  }
  if (!event) return <Text tone="muted">{sessionTitle(session)}</Text>;
  return (
    <ListRow
      {...lookOf(session)}
      title={event.name}
      detail={t('events.raceOf', { priority: event.priority })}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
    />
  );
}

export function WeekDetailCard({ outlook, index }: { outlook: Outlook; index: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startDate, type, cause, mixPct, days } = outlook.weeks[index];
  const when = index === 0 ? 'current' : index === 1 ? 'next' : 'later';
  return (
    <Card
      icon="calendar"
      title={t(`plan.weekTitles.${when}`, { date: format.date(startDate, 'day') })}
      subtitle={t('events.dateRange', {
        from: format.date(startDate, 'day'),
        to: format.date(days[6].date, 'day'),
      })}
      accessory={<WeekTypePill type={type} />}
    >
      <Text>{t(`plan.causes.${cause}`, { hours: format.duration(outlook.time.usableHours * 3600) })}</Text>
      <Stack gap="sm">
        <Text variant="label" tone="muted">
          {t('plan.mixTitle')}
        </Text>
        <MixBar
          parts={MIX_PARTS.map(({ name, color }, part) => ({
            color,
            title: t(`plan.mix.${name}`),
            amount: mixPct[part],
          }))}
        />
      </Stack>
      <Divider />
      <Text variant="label" tone="muted">
        {t('plan.sessionsTitle')}
      </Text>
      {days.map((day, weekday) => (
        <Row key={day.date} gap="sm">
          <Text
            variant="control"
            tone={day.date === outlook.date ? 'primary' : 'muted'}
            style={styles.weekday}
          >
            {weekdayName(weekday, 'short')}
          </Text>
          <Stack gap="sm" grow>
            <DayEntries day={day} />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ weekday: { minWidth: 34, flexShrink: 0 } });

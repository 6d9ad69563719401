import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Briefing } from '../../src/domain/coach/briefing';
import type { WorkoutPlan } from '../../src/domain/records/workout';
import { useSessionActions } from '../../src/hooks/coach/useTodayScreen';
import { sessionTarget } from '../../src/hooks/coach/sessionTarget';
import { useFormat } from '../../src/hooks/usePreferences';
import { reasonInWords, sessionTitle } from '../../src/i18n/coachWords';
import { RehearsalButton } from '../events/CourseCard';
import { Button, Card, Row, StatTile, Text, Touchable } from '../ui';
import { WorkoutProfile } from '../workouts/WorkoutProfile';
import { DayNoteChips } from './DayNoteChips';
import { lookOf } from './sessionLook';
import { StartButtons } from './StartButtons';
import { SwapSheet } from './SwapSheet';

function WorkoutSection({
  workout,
  briefing: { session, rider },
}: {
  workout: WorkoutPlan;
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { showSteps } = useSessionActions();
  return (
    <>
      <Row wrap style={styles.figures}>
        <StatTile size="title" label={t('figures.duration')} value={format.duration(session.durationS)} />
        <StatTile size="title" term="tss" value={format.number(session.tss)} />
        <StatTile
          size="title"
          label={t(`today.targets.${rider.guidance}`)}
          value={sessionTarget(workout, rider, format)}
        />
      </Row>
      <Touchable label={t('today.showSteps', { name: workout.name })} onPress={() => showSteps(workout)}>
        <WorkoutProfile plan={workout} ftpW={rider.ftpW} height={104} detailed />
      </Touchable>
    </>
  );
}

export function SessionCard({ briefing }: { briefing: Briefing }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { swapTo } = useSessionActions();
  const [isSwapping, setSwapping] = useState(false);
  const { session, date, swappedFor } = briefing;
  const { workout, event } = session;
  const subtitle = [format.date(date, 'weekday'), workout && t(`workouts.purposes.${workout.purpose}`)];
  return (
    <Card {...lookOf(session)} title={sessionTitle(session)} subtitle={subtitle.filter(Boolean).join(' · ')}>
      <Text aria-live="polite">{reasonInWords(session.reason, format)}</Text>
      {event?.goal ? <StatTile size="strong" label={t('events.goal')} value={event.goal} /> : null}
      {workout && <WorkoutSection workout={workout} briefing={briefing} />}
      <StartButtons session={session} hero={event ? 'outdoor' : workout && 'indoor'}>
        <Button
          grow
          variant="neutral"
          icon="swap-horizontal"
          title={t('today.swap')}
          onPress={() => setSwapping(true)}
        />
      </StartButtons>
      {event?.gpxRouteId ? <RehearsalButton routeId={event.gpxRouteId} /> : null}
      {swappedFor && (
        <Button variant="link" icon="arrow-undo" title={t('today.undoSwap')} onPress={() => swapTo(null)} />
      )}
      <DayNoteChips briefing={briefing} />
      {isSwapping && <SwapSheet briefing={briefing} onClose={() => setSwapping(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between', alignItems: 'flex-start' } });

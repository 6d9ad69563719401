import type { ReactNode } from 'react';
import { EventRow } from '../../components/events/EventRow';
import { BlockCard } from '../../components/today/BlockCard';
import { BlockReviewCard } from '../../components/today/BlockReviewCard';
import { CalibrationSection } from '../../components/today/CalibrationSection';
import { FocusCard } from '../../components/today/FocusCard';
import { FormCard } from '../../components/today/FormCard';
import { RiddenCard } from '../../components/today/RiddenCard';
import { SessionCard } from '../../components/today/SessionCard';
import { TomorrowCard } from '../../components/today/TomorrowCard';
import { WeekSoFarCard } from '../../components/today/WeekSoFarCard';
import { Card, Columns, Loaded, Screen } from '../../components/ui';
import { SavedRampResultCard } from '../../components/workouts/RampResultCard';
import type { Briefing } from '../../src/domain/coach/briefing';
import { useTodayScreen } from '../../src/hooks/coach/useTodayScreen';

function Dashboard({ briefing }: { briefing: Briefing }): ReactNode {
  const { ridden, session, endedBlock, nextEvent } = briefing;
  const rampTest = ridden?.rides.findLast(({ purpose }) => purpose === 'ramp_test');
  const isDone = ridden !== null && ridden.verdict !== 'begun';
  return (
    <Columns
      first={
        <>
          {!isDone && <SessionCard briefing={briefing} />}
          {rampTest && <SavedRampResultCard rideId={rampTest.id} />}
          {ridden && <RiddenCard ridden={ridden} briefing={briefing} />}
          {(isDone || !session.workout) && <TomorrowCard briefing={briefing} />}
          <WeekSoFarCard briefing={briefing} />
        </>
      }
      second={
        <>
          <FormCard load={briefing.load} />
          {nextEvent && (
            <Card>
              <EventRow event={nextEvent} today={briefing.date} />
            </Card>
          )}
          {endedBlock && <BlockReviewCard summary={endedBlock} />}
          <BlockCard briefing={briefing} />
          <FocusCard focus={briefing.choices.focus} />
        </>
      }
    />
  );
}

export default function TodayScreen(): ReactNode {
  return (
    <Screen width="columns">
      <Loaded from={useTodayScreen()}>
        {(briefing) =>
          briefing.hasRides ? <Dashboard briefing={briefing} /> : <CalibrationSection briefing={briefing} />
        }
      </Loaded>
    </Screen>
  );
}

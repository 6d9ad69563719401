import type { ReactNode } from 'react';
import { AvailabilityForm } from '../../components/plan/AvailabilityForm';
import { Loaded, Screen } from '../../components/ui';
import { useBriefing } from '../../src/hooks/coach/useCoach';

export default function AvailabilityScreen(): ReactNode {
  return (
    <Screen width="form">
      <Loaded from={useBriefing()}>
        {({ choices, time }) => <AvailabilityForm current={choices} estimatedHours={time.estimatedHours} />}
      </Loaded>
    </Screen>
  );
}

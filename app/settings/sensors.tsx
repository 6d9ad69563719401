import type { ReactNode } from 'react';
import { AccessBanner } from '../../components/sensors/AccessBanner';
import { DevicesCard } from '../../components/sensors/DevicesCard';
import { SourcesCard } from '../../components/sensors/SourcesCard';
import { TrafficLogCard } from '../../components/sensors/TrafficLogCard';
import { TrainerFeelCard } from '../../components/sensors/TrainerFeelCard';
import { TrainerProblemBanner } from '../../components/sensors/TrainerProblemBanner';
import { WheelSizeCard } from '../../components/sensors/WheelSizeCard';
import { Columns, Screen } from '../../components/ui';
import { useEngagedSensors } from '../../src/hooks/sensors/useSensors';
import { useDevice } from '../../src/hooks/useDevice';

export default function SensorsScreen(): ReactNode {
  const { hasFiles } = useDevice();
  useEngagedSensors('indoor');
  return (
    <Screen width="columns">
      <Columns
        first={
          <>
            <AccessBanner />
            <TrainerProblemBanner />
            <DevicesCard />
            <SourcesCard />
          </>
        }
        second={
          <>
            <TrainerFeelCard />
            <WheelSizeCard />
            {hasFiles && <TrafficLogCard />}
          </>
        }
      />
    </Screen>
  );
}

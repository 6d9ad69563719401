import type { ReactNode } from 'react';
import { CoursePanel } from '../../components/ride/CoursePanel';
import { EffortTrace } from '../../components/ride/EffortTrace';
import { FigureBoard } from '../../components/ride/FigureBoard';
import { IndoorMap } from '../../components/ride/LiveMap';
import { RideLayout } from '../../components/ride/RideLayout';
import { Loaded, Screen } from '../../components/ui';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useLiveCourse } from '../../src/hooks/ride/useLiveCourse';
import { useRideScreen } from '../../src/hooks/ride/useRideScreen';

export default function IndoorRideScreen(): ReactNode {
  const stored = useLiveCourse();
  // A trainer that is paired later in the ride brings the other figures back.
  const isPowerFree = useLiveRide((ride) => ride?.setup.isPowerFree && ride.distanceM === 0);
  if (!useRideScreen()) return <Screen />;
  return (
    <RideLayout
      kind="indoor"
      figures={
        isPowerFree ? (
          <FigureBoard lead="time" major={['cadence', 'heartRate']} minor={[]} />
        ) : (
          <FigureBoard lead="power" major={['cadence', 'heartRate']} minor={['speed', 'grade', 'distance']} />
        )
      }
    >
      <Loaded from={stored}>
        {(course) =>
          course ? (
            <>
              <IndoorMap course={course} />
              <CoursePanel course={course} startsZoomed={false} />
            </>
          ) : (
            <EffortTrace />
          )
        }
      </Loaded>
    </RideLayout>
  );
}

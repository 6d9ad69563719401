import type { ReactNode } from 'react';
import { CoursePanel } from '../../components/ride/CoursePanel';
import { FigureBoard } from '../../components/ride/FigureBoard';
import { OutdoorMap } from '../../components/ride/LiveMap';
import { RideLayout } from '../../components/ride/RideLayout';
import { Loaded, Screen } from '../../components/ui';
import { useLiveCourse } from '../../src/hooks/ride/useLiveCourse';
import { useRideScreen } from '../../src/hooks/ride/useRideScreen';

export default function OutdoorRideScreen(): ReactNode {
  const stored = useLiveCourse();
  if (!useRideScreen()) return <Screen />;
  return (
    <RideLayout
      kind="outdoor"
      figures={
        <FigureBoard lead="speed" major={['distance', 'elevation']} minor={['power', 'heartRate', 'gain']} />
      }
    >
      <Loaded from={stored}>
        {(course) => (
          <>
            <OutdoorMap course={course} />
            {course && <CoursePanel course={course} startsZoomed />}
          </>
        )}
      </Loaded>
    </RideLayout>
  );
}

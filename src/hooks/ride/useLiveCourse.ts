import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CourseProgress } from '../../domain/following/follower';
import type { Course } from '../../domain/route/course';
import { sliceSamples, type Samples } from '../../domain/samples';
import { useLiveRide } from '../recording/useLiveRide';
import { useCourse } from '../routes/useRoutes';
import { useApp } from '../useApp';
import type { Stored } from '../useStored';

export function useLiveCourse(): Stored<Course | null> {
  return useCourse(useLiveRide((ride) => ride?.setup.routeId));
}

export function useCourseProgress<Selected>(select: (progress: CourseProgress | null) => Selected): Selected {
  return useStore(
    useApp().courseProgress,
    useShallow(({ progress }) => select(progress)),
  );
}

/** Metres from the start of the route, indoors or out. */
export function useRoutePositionM(): number {
  const indoorM = useLiveRide((ride) => ride?.indoor?.routeM);
  const outdoorM = useCourseProgress((progress) => progress?.progressM);
  return indoorM ?? outdoorM ?? 0;
}

/** The rows so far. It repaints its component once for each new row. */
export function useLiveSamples(): Samples {
  const count = useLiveRide((ride) => ride?.sampleCount ?? 0);
  return sliceSamples(useApp().recording.samples(), 0, count);
}

import { useNavigation, useRoute } from '@react-navigation/native';
import type { WorkoutPlan } from '../../domain/records/workout';
import type { Course } from '../../domain/route/course';
import type { Section } from '../../domain/route/profile';
import type { StartOptions } from '../../services/recording/recordingTypes';
import type { ScreenProps } from '../../types/navigation';
import { clamp } from '../../utils/numbers';
import { useCourse } from '../routes/useRoutes';
import type { Stored } from '../useStored';
import { useWorkoutPlan } from '../workouts/useWorkouts';

type SetupProps = ScreenProps<'IndoorSetup'>;

export interface RidePlan {
  course: Stored<Course | null>;
  /** Null for the whole route. */
  section: Section | null;
  workout: Stored<WorkoutPlan | null>;
  /** Null until the route and workout are read, so that a quick Start drops neither. */
  choices: Pick<StartOptions, 'routeId' | 'fromM' | 'toM' | 'workoutId' | 'workout' | 'name'> | null;
  chooseRoute(routeId?: string): void;
  chooseWorkout(workoutId?: string): void;
}

/** An address can hold anything, so a section that makes no sense is the whole route. */
function sectionOf({ route }: Course, from?: string, to?: string): Section | null {
  const fromM = clamp(Number(from ?? 0), 0, route.distanceM);
  const toM = clamp(Number(to ?? Infinity), 0, route.distanceM);
  return fromM < toM && toM - fromM < route.distanceM ? { fromM, toM } : null;
}

/** The route and workout of a setup screen. They live in its parameters, so a reload keeps them. */
export function useRidePlan(): RidePlan {
  const navigation = useNavigation<SetupProps['navigation']>();
  const { routeId, workoutId, fromM, toM } = useRoute<SetupProps['route']>().params ?? {};
  const course = useCourse(routeId);
  const workout = useWorkoutPlan(workoutId);
  const section = course.data ? sectionOf(course.data, fromM, toM) : null;
  const isRead = course.data !== undefined && workout.data !== undefined;
  return {
    course,
    section,
    workout,
    choices: isRead
      ? {
          ...section,
          name: workout.data?.name ?? course.data?.route.name ?? '',
          routeId: course.data?.route.id ?? null,
          workoutId: (workout.data && workoutId) ?? null,
          workout: workout.data,
        }
      : null,
    chooseRoute: (id) =>
      id === routeId || navigation.setParams({ routeId: id, fromM: undefined, toM: undefined }),
    chooseWorkout: (id) => navigation.setParams({ workoutId: id }),
  };
}

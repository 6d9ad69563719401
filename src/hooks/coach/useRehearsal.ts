import { useNavigation } from '@react-navigation/native';
import { rehearse, type Rehearsal } from '../../domain/coach/rehearsal/rehearse';
import type { Course } from '../../domain/route/course';
import type { Section } from '../../domain/route/profile';
import { FITNESS_TABLES } from '../../services/rider/fitnessService';
import { useStored, type Stored } from '../useStored';

export interface CourseRehearsal extends Rehearsal {
  course: Course;
  ftpW: number;
  weightKg: number;
}

/** Its data is null once the route is deleted. */
export function useRehearsal(routeId: string): {
  stored: Stored<CourseRehearsal | null>;
  ride(section: Section): void;
} {
  const navigation = useNavigation();
  return {
    stored: useStored({
      key: ['rehearsal', routeId],
      tables: ['routes', ...FITNESS_TABLES],
      async read({ routes, workouts }) {
        const [course, rider] = await Promise.all([routes.course(routeId), workouts.rider()]);
        return (
          course && {
            ...rehearse(course.segments, rider),
            course,
            ftpW: rider.ftpW,
            weightKg: rider.weightKg,
          }
        );
      },
    }),
    ride: ({ fromM, toM }) =>
      navigation.navigate('IndoorSetup', {
        routeId,
        fromM: String(Math.floor(fromM)),
        toM: String(Math.ceil(toM)),
      }),
  };
}

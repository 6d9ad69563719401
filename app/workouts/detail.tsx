import type { ReactNode } from 'react';
import { WorkoutDetail } from '../../components/workouts/WorkoutDetail';
import type { ScreenProps } from '../../src/types/navigation';

export default function WorkoutDetailScreen({ navigation, route }: ScreenProps<'WorkoutDetail'>): ReactNode {
  return (
    <WorkoutDetail
      workoutId={route.params.workoutId}
      onMoved={(workoutId) =>
        workoutId === null ? navigation.popTo('Workouts') : navigation.setParams({ workoutId })
      }
    />
  );
}

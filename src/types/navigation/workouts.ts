export type WorkoutParams = {
  Workouts: undefined;
  WorkoutBuilder: undefined;
  WorkoutDetail: { workoutId: string };
};

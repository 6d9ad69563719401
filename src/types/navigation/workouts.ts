export type WorkoutParams = {
  Workouts: undefined;
};

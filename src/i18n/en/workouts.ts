export const workouts = {
  title: 'Workouts',
} as const;

export const bluetooth = {
  title: 'Trainer and sensors',
} as const;

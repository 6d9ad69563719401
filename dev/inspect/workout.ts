import { planFromFile } from '../../src/services/workouts/workoutFiles';
import { fileAt, type Inspector } from './inspector';

export const inspect: Inspector = async (path, { ftpW }) => {
  const { name, steps } = await planFromFile(fileAt(path), ftpW);
  return {
    name,
    steps: steps.map((step) => ({
      duration_s: step.durationS,
      target_low_w: step.targetLowW,
      target_high_w: step.targetHighW,
      type: step.type,
    })),
  };
};

import { WORKOUT_FILE_LIMITS } from '../../domain/workouts/files/fileWorkout';
import { readWorkoutFile } from '../../domain/workouts/files/readWorkoutFile';
import { encodeWorkoutFit } from '../../domain/workouts/files/workoutFit';
import type { RiderPlan } from '../../domain/workouts/targets';
import type { OutgoingFile, PickedFile } from '../../ports/files';
import { fileNameFor } from '../../utils/fileName';
import { Refusal } from '../../utils/refusal';

export async function planFromFile(file: PickedFile, ftpW: number): Promise<RiderPlan> {
  const limit = WORKOUT_FILE_LIMITS.megabytes;
  if (file.sizeBytes > limit * 2 ** 20) throw new Refusal('workoutFiles.tooLarge', { limit });
  return readWorkoutFile(await file.read(), file.name, ftpW);
}

export function fitFileOf(plan: RiderPlan, maxHr: number, createdAt: number): OutgoingFile {
  return {
    name: fileNameFor(plan.name.replaceAll(' × ', 'x'), 'fit'),
    mimeType: 'application/vnd.ant.fit',
    write: (append) => append(encodeWorkoutFit(plan, maxHr, createdAt)),
  };
}

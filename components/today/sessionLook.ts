import type { Session } from '../../src/domain/coach/session';
import type { Tone } from '../../src/theme';
import type { IconName } from '../ui';
import { PURPOSE_LOOKS } from '../workouts/purposeLooks';

export interface Look {
  icon: IconName;
  tone: Tone;
}

export function lookOf({ kind, workout }: Session): Look {
  if (kind === 'race') return { icon: 'flag', tone: 'plan' };
  return workout ? PURPOSE_LOOKS[workout.purpose] : { icon: 'moon', tone: 'cadence' };
}

import type { WorkoutPurpose } from '../../src/domain/records/workout';
import type { Tone } from '../../src/theme';
import type { IconName } from '../ui';

/** Each band's tone is the nearest to its zone's colour. */
export const PURPOSE_LOOKS: Record<WorkoutPurpose, { icon: IconName; tone: Tone }> = {
  recovery: { icon: 'leaf', tone: 'route' },
  endurance: { icon: 'infinite', tone: 'primary' },
  tempo: { icon: 'pulse', tone: 'success' },
  threshold: { icon: 'speedometer', tone: 'best' },
  vo2: { icon: 'flame', tone: 'plan' },
  anaerobic: { icon: 'flash', tone: 'danger' },
  openers: { icon: 'flag', tone: 'focus' },
  effort_test: { icon: 'stopwatch', tone: 'cadence' },
  ramp_test: { icon: 'trending-up', tone: 'cadence' },
  custom: { icon: 'document-text', tone: 'profile' },
};

import type { WorkoutPlan } from '../../domain/records/workout';
import { intervalPlaces } from '../../domain/workouts/structure';
import { i18n } from '../../i18n';

/** What each step is called: "Warm-up", "Interval 2 of 5". */
export function stepTitles(
  { steps, purpose }: Pick<WorkoutPlan, 'steps' | 'purpose'>,
  ftpW: number,
): (index: number) => string {
  const places = intervalPlaces(steps, ftpW);
  return (index) => {
    if (purpose === 'ramp_test' && steps[index].type === 'work') {
      return i18n.t('workouts.steps.ramp', {
        part: index + 1 - steps.findIndex(({ type }) => type === 'work'),
      });
    }
    const place = places[index];
    if (!place) return i18n.t(`workouts.steps.${steps[index].type}`);
    const { intervals, parts } = place;
    if (intervals > 1)
      return i18n.t(parts > 1 ? 'workouts.steps.intervalPart' : 'workouts.steps.interval', { ...place });
    return parts > 1 ? i18n.t('workouts.steps.part', { ...place }) : i18n.t('workouts.steps.main');
  };
}

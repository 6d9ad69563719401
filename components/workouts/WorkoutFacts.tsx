import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkoutPlan } from '../../src/domain/records/workout';
import { plannedDurationS, plannedTss } from '../../src/domain/workouts';
import { useFormat } from '../../src/hooks/usePreferences';
import { Text } from '../ui';

/** "1 h · TSS 72 · Threshold" */
export function WorkoutFacts({ plan, ftpW }: { plan: WorkoutPlan; ftpW: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant="caption" tone="muted">
      {t('workouts.facts', {
        duration: format.duration(plannedDurationS(plan)),
        tss: format.number(plannedTss(plan, ftpW)),
        purpose: t(`workouts.purposes.${plan.purpose}`),
      })}
    </Text>
  );
}

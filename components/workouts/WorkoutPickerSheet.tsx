import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Workout } from '../../src/domain/records/workout';
import type { RiderPlan } from '../../src/domain/workouts/targets';
import { useWorkoutChoices } from '../../src/hooks/workouts/useWorkoutLibrary';
import { Loaded, Sheet, Stack, Text } from '../ui';
import { ShowMore } from './ShowMore';
import { WorkoutListCard } from './WorkoutListCard';

interface WorkoutPickerSheetProps {
  onPick(workoutId: string): void;
  onClose(): void;
}

export function WorkoutPickerSheet({ onPick, onClose }: WorkoutPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { choices, idOf } = useWorkoutChoices();
  const section = (title: string, plans: (RiderPlan | Workout)[]): ReactNode =>
    plans.length > 0 && (
      <Stack gap="sm">
        <Text variant="label" tone="muted" role="heading" aria-level={3}>
          {title}
        </Text>
        <ShowMore items={plans} first={10}>
          {(plan) => (
            <WorkoutListCard
              key={'id' in plan ? plan.id : plan.name}
              plan={plan}
              onPress={() => onPick(idOf(plan))}
            />
          )}
        </ShowMore>
      </Stack>
    );
  return (
    <Sheet title={t('workouts.choose')} onClose={onClose}>
      <Loaded from={choices}>
        {({ saved, ready }) => (
          <>
            {section(t('workouts.library.saved'), saved)}
            {section(t('workouts.library.ready'), ready)}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

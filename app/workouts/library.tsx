import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, SplitView } from '../../components/ui';
import { WorkoutDetail } from '../../components/workouts/WorkoutDetail';
import { WorkoutList } from '../../components/workouts/WorkoutList';
import { useLayout } from '../../src/hooks/useLayout';
import { useWorkoutChoices } from '../../src/hooks/workouts/useWorkoutLibrary';
import type { ScreenProps } from '../../src/types/navigation';

export default function WorkoutsScreen({ navigation }: ScreenProps<'Workouts'>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { choices, idOf } = useWorkoutChoices();
  const [opened, setOpened] = useState<{ id: string; readyName?: string } | null>(null);
  const shownId = opened?.id ?? choices.data?.saved.at(0)?.id;

  const detail = shownId ? (
    <WorkoutDetail
      key={shownId}
      workoutId={shownId}
      onMoved={(id) => setOpened(id === null ? null : { id })}
    />
  ) : (
    <Screen>
      <EmptyState
        icon="list"
        tone="muted"
        title={t('workouts.choose')}
        message={t('workouts.library.chooseBody')}
      />
    </Screen>
  );
  const list = (
    <Loaded from={choices}>
      {(lists) => (
        <WorkoutList
          {...lists}
          selected={isWide ? (opened?.readyName ?? shownId) : undefined}
          onBuild={() => navigation.navigate('WorkoutBuilder')}
          onOpen={(plan) =>
            isWide
              ? setOpened({ id: idOf(plan), readyName: 'id' in plan ? undefined : plan.name })
              : navigation.navigate('WorkoutDetail', { workoutId: idOf(plan) })
          }
        />
      )}
    </Loaded>
  );
  return <SplitView list={list} detail={isWide && detail} />;
}

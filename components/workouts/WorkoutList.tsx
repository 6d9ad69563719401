import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Workout } from '../../src/domain/records/workout';
import type { RiderPlan } from '../../src/domain/workouts/targets';
import { useDevice } from '../../src/hooks/useDevice';
import { useWorkoutImport, type WorkoutChoices } from '../../src/hooks/workouts/useWorkoutLibrary';
import { Banner, Button, EmptyState, Row, Stack, Text, usePageStyle } from '../ui';
import { WorkoutListCard } from './WorkoutListCard';

interface WorkoutListProps extends WorkoutChoices {
  /** A saved workout's id, or a ready session's name. */
  selected?: string;
  onOpen(plan: RiderPlan | Workout): void;
  onBuild(): void;
}

export function WorkoutList({ saved, ready, selected, onOpen, onBuild }: WorkoutListProps): ReactNode {
  const { t } = useTranslation();
  const { hasFiles } = useDevice();
  const { pick, refusals } = useWorkoutImport();
  const isEmpty = saved.length === 0;
  const heading = (title: string): ReactNode => (
    <Text variant="label" tone="muted" role="heading" aria-level={2}>
      {title}
    </Text>
  );
  const buttons = (
    <>
      <Button grow={!isEmpty} icon="add" title={t('workouts.library.build')} onPress={onBuild} />
      {hasFiles && (
        <Button
          grow={!isEmpty}
          variant="outline"
          icon="download-outline"
          title={t('workouts.library.import')}
          busy={pick.busy}
          onPress={pick.run}
        />
      )}
    </>
  );
  return (
    <FlatList
      data={saved}
      extraData={selected}
      contentContainerStyle={usePageStyle()}
      renderItem={({ item }) => (
        <WorkoutListCard plan={item} selected={item.id === selected} onPress={() => onOpen(item)} />
      )}
      ListHeaderComponent={
        <Stack gap="md">
          {refusals.map(({ fileName, reason }, index) => (
            <Banner
              key={index}
              kind="error"
              title={t('workouts.library.refused', { fileName })}
              detail={reason}
            />
          ))}
          {isEmpty ? (
            <EmptyState
              icon="stats-chart"
              title={t('workouts.library.emptyTitle')}
              message={t(hasFiles ? 'workouts.library.emptyBody' : 'workouts.library.emptyBodyWithoutFiles')}
            >
              {buttons}
            </EmptyState>
          ) : (
            <>
              <Row gap="sm">{buttons}</Row>
              {heading(t('workouts.library.saved'))}
            </>
          )}
        </Stack>
      }
      ListFooterComponent={
        <Stack gap="md">
          {heading(t('workouts.library.ready'))}
          {ready.map((plan) => (
            <WorkoutListCard
              key={plan.name}
              plan={plan}
              selected={plan.name === selected}
              onPress={() => onOpen(plan)}
            />
          ))}
        </Stack>
      }
    />
  );
}

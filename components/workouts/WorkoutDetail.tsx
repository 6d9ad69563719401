import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lowestWPrimeShare } from '../../src/domain/workouts';
import type { RiderPlan } from '../../src/domain/workouts/targets';
import { useDevice } from '../../src/hooks/useDevice';
import { useWorkoutDetail, type WorkoutDetailModel } from '../../src/hooks/workouts/useWorkoutDetail';
import { Banner, Button, ConfirmDialog, EmptyState, Loaded, NameSheet, Row, Screen, Stack } from '../ui';
import { StepsCard } from './StepsCard';
import { WorkoutOverviewCard } from './WorkoutOverviewCard';

function Actions({ plan, detail }: { plan: RiderPlan; detail: WorkoutDetailModel }): ReactNode {
  const { t } = useTranslation();
  const { hasFiles } = useDevice();
  const [asking, setAsking] = useState<'name' | 'delete' | null>(null);
  const { isInLibrary, save, exportFit, rename, remove } = detail;
  const close = (): void => setAsking(null);
  return (
    <Stack gap="sm">
      <Row gap="sm">
        {isInLibrary ? (
          <Button
            grow
            variant="neutral"
            icon="pencil"
            title={t('common.rename')}
            onPress={() => setAsking('name')}
          />
        ) : (
          <Button
            grow
            variant="neutral"
            icon="bookmark-outline"
            title={t('workouts.detail.save')}
            busy={save.busy}
            onPress={() => save.run(plan)}
          />
        )}
        {hasFiles && (
          <Button
            grow
            variant="neutral"
            icon="share-outline"
            title={t('workouts.detail.export')}
            busy={exportFit.busy}
            onPress={() => exportFit.run(plan)}
          />
        )}
      </Row>
      {isInLibrary && (
        <Button
          variant="danger"
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => setAsking('delete')}
        />
      )}
      {asking === 'name' && (
        <NameSheet
          title={t('workouts.detail.renameTitle')}
          name={plan.name}
          rename={rename}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          destructive
          title={t('workouts.detail.deleteTitle')}
          message={t('workouts.detail.deleteBody', { name: plan.name })}
          confirmTitle={t('common.delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onCancel={close}
        />
      )}
    </Stack>
  );
}

interface WorkoutDetailProps {
  workoutId: string;
  /** The workout's new id once it is saved, and null once it is gone. */
  onMoved(id: string | null): void;
}

export function WorkoutDetail({ workoutId, onMoved }: WorkoutDetailProps): ReactNode {
  const { t } = useTranslation();
  const detail = useWorkoutDetail(workoutId, onMoved);
  return (
    <Screen>
      <Loaded from={detail.stored}>
        {({ plan, rider }) =>
          plan ? (
            <>
              <WorkoutOverviewCard plan={plan}>
                <Row gap="sm">
                  <Button
                    grow
                    icon="play"
                    title={t('workouts.detail.startIndoor')}
                    onPress={() => detail.start('IndoorSetup')}
                  />
                  <Button
                    grow
                    variant="outline"
                    icon="navigate"
                    title={t('workouts.detail.startOutdoor')}
                    onPress={() => detail.start('OutdoorSetup')}
                  />
                </Row>
              </WorkoutOverviewCard>
              {plan.purpose !== 'ramp_test' && lowestWPrimeShare(plan, rider) < 0 && (
                <Banner
                  kind="warning"
                  title={t('workouts.detail.tooHardTitle')}
                  detail={t('workouts.detail.tooHardBody')}
                />
              )}
              <StepsCard plan={plan} maxHr={rider.maxHr} />
              <Actions plan={plan} detail={detail} />
            </>
          ) : (
            <EmptyState
              icon="stats-chart"
              tone="muted"
              title={t('workouts.detail.goneTitle')}
              message={t('workouts.detail.goneBody')}
            >
              <Button title={t('workouts.detail.toLibrary')} onPress={() => onMoved(null)} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

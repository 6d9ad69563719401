import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, Loaded, Row, Screen } from '../../components/ui';
import { BuilderControls } from '../../components/workouts/BuilderControls';
import { StepsCard } from '../../components/workouts/StepsCard';
import { WorkoutHeading } from '../../components/workouts/WorkoutListCard';
import { WorkoutOverviewCard } from '../../components/workouts/WorkoutOverviewCard';
import { WorkoutProfile } from '../../components/workouts/WorkoutProfile';
import type { WorkoutRider } from '../../src/domain/workouts';
import { useLayout } from '../../src/hooks/useLayout';
import { useWorkoutBuilder } from '../../src/hooks/workouts/useWorkoutBuilder';
import { useWorkoutRider } from '../../src/hooks/workouts/useWorkouts';
import type { ScreenProps } from '../../src/types/navigation';

type Props = ScreenProps<'WorkoutBuilder'>;

function Builder({ rider, navigation }: Pick<Props, 'navigation'> & { rider: WorkoutRider }): ReactNode {
  const { t } = useTranslation();
  const { isWide, isLandscape } = useLayout();
  const builder = useWorkoutBuilder(rider, (workoutId, isSaved) =>
    isSaved
      ? navigation.replace('WorkoutDetail', { workoutId })
      : navigation.navigate('WorkoutDetail', { workoutId }),
  );
  const { plan, save } = builder;
  const controls = <BuilderControls builder={builder} />;
  const buttons = (
    <Row gap="sm">
      <Button
        grow
        icon="bookmark"
        title={t('workouts.detail.save')}
        busy={save.busy}
        onPress={() => save.run(plan)}
      />
      <Button
        grow
        variant="outline"
        icon="play"
        title={t('workouts.builder.rideOnce')}
        onPress={builder.rideOnce}
      />
    </Row>
  );

  if (isWide || isLandscape) {
    const preview = (
      <>
        <WorkoutOverviewCard plan={plan}>{buttons}</WorkoutOverviewCard>
        <StepsCard plan={plan} maxHr={rider.maxHr} />
      </>
    );
    return (
      <Screen width="columns">
        <Columns first={controls} second={preview} />
      </Screen>
    );
  }
  // In the footer, the preview stays in sight while the controls scroll.
  const footer = (
    <>
      <WorkoutHeading plan={plan} />
      <WorkoutProfile plan={plan} ftpW={plan.ftpW} height={64} />
      {buttons}
    </>
  );
  return <Screen footer={footer}>{controls}</Screen>;
}

export default function WorkoutBuilderScreen({ navigation }: Props): ReactNode {
  return (
    <Loaded from={useWorkoutRider()}>{(rider) => <Builder rider={rider} navigation={navigation} />}</Loaded>
  );
}

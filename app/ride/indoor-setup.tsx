import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteChoiceCard, WorkoutChoiceCard } from '../../components/ride/setup/PlanCards';
import { SetupPage } from '../../components/ride/setup/SetupPage';
import { TrainerCard } from '../../components/ride/setup/TrainerCard';
import { DifficultyControl } from '../../components/sensors/DifficultyControl';
import { PairingSheet } from '../../components/sensors/PairingSheet';
import { Columns, Screen, Text } from '../../components/ui';
import { useIndoorSetup } from '../../src/hooks/ride/useIndoorSetup';
import { useSetupScreen } from '../../src/hooks/ride/useRideScreen';

function IndoorSetupForm(): ReactNode {
  const { t } = useTranslation();
  const setup = useIndoorSetup();
  const { plan, noBluetooth } = setup;
  return (
    <SetupPage
      start={{
        title: t(noBluetooth ? 'rideSetup.startPowerFree' : 'rideSetup.start'),
        busy: setup.isStarting,
        disabled: !plan.choices,
        onPress: noBluetooth ? setup.startPowerFree : setup.start,
      }}
    >
      <Columns
        first={
          <>
            <TrainerCard setup={setup} />
            <WorkoutChoiceCard plan={plan} />
          </>
        }
        second={
          <RouteChoiceCard kind="indoor" plan={plan}>
            {noBluetooth || plan.workout.data ? (
              <Text tone="muted">
                {t(noBluetooth ? 'rideSetup.routeNeedsPower' : 'rideSetup.workoutOverRoute')}
              </Text>
            ) : (
              <DifficultyControl />
            )}
          </RouteChoiceCard>
        }
      />
      {setup.isPairing && (
        <PairingSheet place="indoor" onRidePowerFree={setup.startPowerFree} onClose={setup.finishPairing} />
      )}
    </SetupPage>
  );
}

export default function IndoorSetupScreen(): ReactNode {
  return useSetupScreen() ? <IndoorSetupForm /> : <Screen />;
}

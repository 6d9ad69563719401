import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GpsChip } from '../../components/ride/GpsChip';
import { LocationBanner } from '../../components/ride/LocationBanner';
import { AutoPauseSwitch, SensorChips } from '../../components/ride/RecordingOptions';
import { RouteChoiceCard, WorkoutChoiceCard } from '../../components/ride/setup/PlanCards';
import { SetupPage } from '../../components/ride/setup/SetupPage';
import { BikePicker, RideTypePicker } from '../../components/rider/RidePickers';
import { Button, Card, Columns, EmptyState, Screen } from '../../components/ui';
import { useLocationAccess, useOutdoorSetup } from '../../src/hooks/ride/useOutdoorSetup';
import { useSetupScreen } from '../../src/hooks/ride/useRideScreen';
import { useLayout } from '../../src/hooks/useLayout';
import type { ScreenProps } from '../../src/types/navigation';

function OutdoorSetupForm(): ReactNode {
  const { t } = useTranslation();
  const { plan, gear, changeGear, receiver, start } = useOutdoorSetup();
  const { locationProblem } = receiver;
  const { isWide } = useLayout();
  const recordingCard = (
    <Card icon="radio-button-on" tone="heart" title={t('rideSetup.recording')}>
      <AutoPauseSwitch />
      <SensorChips kind="outdoor" />
    </Card>
  );
  return (
    <SetupPage
      start={{
        title: t('rideSetup.start'),
        busy: start.busy,
        disabled: !plan.choices || locationProblem !== null,
        onPress: start.run,
      }}
    >
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <Columns
        first={
          <>
            <Card
              icon="bicycle"
              title={t('rideSetup.rideAndBike')}
              accessory={!locationProblem && <GpsChip quality={receiver.gps} />}
            >
              <RideTypePicker value={gear.type} onChange={(type) => changeGear({ type })} />
              <BikePicker value={gear.bikeId} onChange={(bikeId) => changeGear({ bikeId })} />
            </Card>
            {isWide && recordingCard}
          </>
        }
        second={
          <>
            <RouteChoiceCard kind="outdoor" plan={plan} />
            <WorkoutChoiceCard plan={plan} />
            {!isWide && recordingCard}
          </>
        }
      />
    </SetupPage>
  );
}

export default function OutdoorSetupScreen({ navigation, route }: ScreenProps<'OutdoorSetup'>): ReactNode {
  const { t } = useTranslation();
  const { hasReceiver } = useLocationAccess();
  if (!useSetupScreen()) return <Screen />;
  if (hasReceiver) return <OutdoorSetupForm />;
  return (
    <Screen>
      <EmptyState icon="navigate" title={t('rideSetup.noGpsTitle')} message={t('rideSetup.noGpsBody')}>
        <Button
          title={t('rideSetup.rideIndoors')}
          onPress={() => navigation.replace('IndoorSetup', route.params)}
        />
      </EmptyState>
    </Screen>
  );
}

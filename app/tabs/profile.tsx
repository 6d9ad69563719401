import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntitlementsRow } from '../../components/deliveries/EntitlementsRow';
import { BikeDistanceCard } from '../../components/profile/BikeDistanceCard';
import { CriticalPowerCard } from '../../components/profile/CriticalPowerCard';
import { FitnessTrendCard } from '../../components/profile/FitnessTrendCard';
import { PhenotypeCard } from '../../components/profile/PhenotypeCard';
import { PowerCurveCard } from '../../components/profile/PowerCurveCard';
import { ThresholdCard } from '../../components/profile/ThresholdCard';
import { SettingsMenu } from '../../components/rider/SettingsMenu';
import { Card, Columns, IconButton, Loaded, Screen } from '../../components/ui';
import { useRiderProfile } from '../../src/hooks/history/useRiderProfile';

export default function RiderProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useRiderProfile();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="settings-outline"
          label={t('profile.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      ),
    });
  }, [navigation, t]);
  const power = (
    <Loaded from={profile.ability}>
      {(ability) => (
        <Loaded from={profile.allTime}>
          {(allTime) => (
            <>
              <ThresholdCard ability={ability} accept={profile.acceptFtp} />
              {allTime.curve.length > 1 ? (
                <PowerCurveCard recent={ability.recent} allTime={allTime} weightKg={ability.rider.weightKg} />
              ) : (
                <Card icon="analytics" title={t('fitness.curveTitle')} subtitle={t('fitness.noCurve')} />
              )}
              <CriticalPowerCard criticalPower={ability.criticalPower} startTest={profile.startTest} />
              <PhenotypeCard ability={ability} />
            </>
          )}
        </Loaded>
      )}
    </Loaded>
  );
  const trainingAndSettings = (
    <>
      <Loaded from={profile.load}>{(load) => load && <FitnessTrendCard load={load} />}</Loaded>
      <Loaded from={profile.bikes}>{(bikes) => <BikeDistanceCard bikes={bikes} />}</Loaded>
      <SettingsMenu />
      <EntitlementsRow />
    </>
  );
  return (
    <Screen width="columns">
      <Columns first={power} second={trainingAndSettings} />
    </Screen>
  );
}

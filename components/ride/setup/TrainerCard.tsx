import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IndoorSetup } from '../../../src/hooks/ride/useIndoorSetup';
import { AccessBanner } from '../../sensors/AccessBanner';
import { SensorChip } from '../../sensors/SensorChip';
import { TrainerChip } from '../../sensors/TrainerChip';
import { Button, Card, Row, Stack } from '../../ui';

export function TrainerCard({ setup }: { setup: IndoorSetup }): ReactNode {
  const { t } = useTranslation();
  const { noBluetooth, isRadioOff, trainerState, startPowerFree } = setup;
  if (noBluetooth)
    return (
      <Card
        icon="flash-off"
        tone="warning"
        title={t('rideSetup.powerFreeMode')}
        subtitle={t('rideSetup.powerFreeBody')}
      >
        <AccessBanner />
      </Card>
    );
  return (
    <Card
      icon="bluetooth"
      title={t('rideSetup.trainer')}
      subtitle={t(`rideSetup.trainerHints.${trainerState}`)}
    >
      {isRadioOff && <AccessBanner />}
      <Stack gap="none">
        <Row gap="sm" wrap style={styles.chips}>
          <TrainerChip onRidePowerFree={startPowerFree} />
          {trainerState === 'connected' && <SensorChip figure="powerW" place="indoor" />}
          <SensorChip figure="heartRateBpm" place="indoor" />
        </Row>
        {trainerState !== 'connected' && (
          <Button variant="link" title={t('rideSetup.withoutTrainer')} onPress={startPowerFree} />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });

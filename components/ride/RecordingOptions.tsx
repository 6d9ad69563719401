import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../src/domain/records/ride';
import { useRecordingPreferences } from '../../src/hooks/recording/useLiveRide';
import { SensorChip } from '../sensors/SensorChip';
import { Row, Stack, SwitchRow, Text } from '../ui';

export function SensorChips({ kind }: Pick<Ride, 'kind'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text variant="control">{t('rideSetup.sensors')}</Text>
      <Row gap="sm" wrap>
        <SensorChip figure="heartRateBpm" place={kind} />
        <SensorChip figure="powerW" place={kind} />
        <SensorChip figure="cadenceRpm" place={kind} />
      </Row>
    </Stack>
  );
}

export function AutoPauseSwitch(): ReactNode {
  const { t } = useTranslation();
  const [{ autoPause }, setPreferences] = useRecordingPreferences();
  return (
    <SwitchRow
      title={t('rideSetup.autoPause')}
      detail={t('rideSetup.autoPauseBody')}
      value={autoPause}
      onChange={(isOn) => setPreferences({ autoPause: isOn })}
    />
  );
}

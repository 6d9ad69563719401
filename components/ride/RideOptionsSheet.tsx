import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../src/domain/records/ride';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { DifficultyControl } from '../sensors/DifficultyControl';
import { Sheet } from '../ui';
import { AutoPauseSwitch, SensorChips } from './RecordingOptions';

export function RideOptionsSheet({ kind, onClose }: Pick<Ride, 'kind'> & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const hasGradient = useLiveRide((ride) => Boolean(ride?.indoor && ride.setup.routeId));
  return (
    <Sheet title={t('ride.options')} onClose={onClose}>
      <SensorChips kind={kind} />
      {hasGradient && <DifficultyControl />}
      {kind === 'outdoor' && <AutoPauseSwitch />}
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../src/domain/bluetooth/vocabulary';
import { useAccessPrompt } from '../../src/hooks/sensors/usePairing';
import { useEngagedSensors, useRadioAccess } from '../../src/hooks/sensors/useSensors';
import { Button, Sheet } from '../ui';
import { AccessBanner } from './AccessBanner';
import { NearbyDevices } from './NearbyDevices';
import { PairedDevices } from './PairedDevices';

export interface PairingSheetProps {
  /** Outdoors, no trainer is offered. */
  place?: Place;
  /** Offers a power-free ride where Bluetooth cannot be used. */
  onRidePowerFree?(): void;
  onClose(): void;
}

export function PairingSheet({ place = 'indoor', onRidePowerFree, onClose }: PairingSheetProps): ReactNode {
  const { t } = useTranslation();
  const isReady = useRadioAccess() === 'ready';
  useAccessPrompt();
  useEngagedSensors(place);
  function ridePowerFree(): void {
    onClose();
    onRidePowerFree?.();
  }
  return (
    <Sheet title={t('bluetooth.pairing.title')} onClose={onClose}>
      <AccessBanner onRidePowerFree={onRidePowerFree && ridePowerFree} />
      <PairedDevices place={place} />
      {isReady && <NearbyDevices place={place} />}
      <Button variant={isReady ? 'primary' : 'neutral'} title={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

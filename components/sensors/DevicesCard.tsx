import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSensorSettings } from '../../src/hooks/sensors/useSensorSettings';
import { Button, Card, EmptyState } from '../ui';
import { PairedDevices } from './PairedDevices';
import { PairingSheet } from './PairingSheet';

export function DevicesCard(): ReactNode {
  const { t } = useTranslation();
  const [{ devices }] = useSensorSettings();
  const [isPairing, setPairing] = useState(false);
  const pairButton = (
    <Button icon="add" title={t('bluetooth.pairing.title')} onPress={() => setPairing(true)} />
  );
  return (
    <>
      {devices.length === 0 ? (
        <EmptyState
          icon="bluetooth"
          title={t('bluetooth.pairing.emptyTitle')}
          message={t('bluetooth.pairing.emptyBody')}
        >
          {pairButton}
        </EmptyState>
      ) : (
        <Card icon="bluetooth" title={t('bluetooth.pairing.yours')} subtitle={t('bluetooth.pairing.kept')}>
          <PairedDevices place="indoor" />
          {pairButton}
        </Card>
      )}
      {isPairing && <PairingSheet onClose={() => setPairing(false)} />}
    </>
  );
}

import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairedDevice } from '../../src/domain/bluetooth/settings';
import type { Place } from '../../src/domain/bluetooth/vocabulary';
import { useChooser, usePairedDevices } from '../../src/hooks/sensors/usePairing';
import { Button, ConfirmDialog, Divider, Stack } from '../ui';
import { PairedDeviceRow } from './PairedDeviceRow';

export function PairedDevices({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { devices, forget } = usePairedDevices(place);
  const [forgetting, setForgetting] = useState<PairedDevice | null>(null);
  const chooser = useChooser();
  const nameOf = ({ name }: PairedDevice): string => name ?? t('bluetooth.unnamed');
  if (devices.length === 0) return null;
  return (
    <Stack>
      {devices.map((device) => (
        <Fragment key={device.id}>
          <PairedDeviceRow device={device} onForget={() => setForgetting(device)} />
          {chooser && (device.needsChoosing || device.link === 'lost') && (
            <Button
              variant="neutral"
              icon="refresh"
              title={t('bluetooth.pairing.reconnect')}
              label={t('bluetooth.pairing.reconnectNamed', { name: nameOf(device) })}
              onPress={chooser.run}
            />
          )}
          <Divider />
        </Fragment>
      ))}
      {forgetting && (
        <ConfirmDialog
          destructive
          title={t('bluetooth.pairing.forgetTitle', { name: nameOf(forgetting) })}
          message={t('bluetooth.pairing.forgetBody')}
          confirmTitle={t('bluetooth.pairing.forget')}
          onCancel={() => setForgetting(null)}
          onConfirm={() => {
            forget(forgetting.id);
            setForgetting(null);
          }}
        />
      )}
    </Stack>
  );
}

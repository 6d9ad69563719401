import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outlet } from '../../src/domain/deliveries/standing';
import type { DeliveryChooser } from '../../src/hooks/deliveries/useDeliveryChoices';
import { useOutlets } from '../../src/hooks/deliveries/useOutlets';
import { Button, Card, Loaded, SwitchRow } from '../ui';
import { DESTINATION_LOOKS } from './looks';

function OutletToggle({ outlet, choices, choose }: DeliveryChooser & { outlet: Outlet }): ReactNode {
  const { t } = useTranslation();
  const { destination, name, readiness, isAutomatic } = outlet;
  if (readiness === 'disconnected' || (readiness === 'absent' && destination !== 'health')) return null;
  const isDenied = readiness === 'denied';
  const isOn = !isDenied && (choices[destination] ?? isAutomatic);
  return (
    <SwitchRow
      {...DESTINATION_LOOKS[destination]}
      title={name}
      detail={t(`deliveries.onSave.${isOn || isDenied ? readiness : 'off'}`)}
      value={isOn}
      disabled={isDenied}
      onChange={(value) => choose(destination, value)}
    />
  );
}

/** Where a ride goes once it is saved. */
export function DeliveryToggles(chooser: DeliveryChooser): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stored = useOutlets();
  const canOpenMore = stored.data?.some(({ readiness }) => readiness !== 'ready' && readiness !== 'absent');
  return (
    <Card title={t('deliveries.uploads')} icon="cloud-upload" tone="speed">
      <Loaded from={stored}>
        {(outlets) =>
          outlets.map((outlet) => <OutletToggle key={outlet.destination} outlet={outlet} {...chooser} />)
        }
      </Loaded>
      {canOpenMore && (
        <Button
          variant="link"
          icon="link"
          title={t('deliveries.title')}
          onPress={() => navigation.navigate('Services')}
        />
      )}
    </Card>
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { readinessOf, type Outlet, type Readiness } from '../../domain/deliveries/standing';
import { SERVICE_IDS } from '../../domain/records/delivery';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

/** Access is given and taken away outside the app, so it is looked up whenever the rider returns. */
function useHealthReadiness(): Readiness {
  const { ports, healthAccess, deliveryProgress, report } = useApp();
  const access = useStore(deliveryProgress, (state) => state.healthAccess) ?? 'undetermined';
  useEffect(() => {
    const lookUp = (): void => void healthAccess.status().catch(report);
    lookUp();
    return ports.device.onForegroundChange((isForeground) => isForeground && lookUp());
  }, [ports, healthAccess, report]);
  if (!ports.healthStore) return 'absent';
  return access === 'granted' ? 'ready' : access;
}

/** Every destination, and whether this device can send a ride there. */
export function useOutlets(): Stored<Outlet[]> {
  const { t } = useTranslation();
  const { services = {}, healthStore } = useApp().ports;
  const healthReadiness = useHealthReadiness();
  const { data, error, refetch } = useStored({
    key: ['connections'],
    tables: ['connections'],
    read: ({ connections }) => connections.list(),
  });
  if (!data) return { data, error, refetch };

  const serviceOutlets = SERVICE_IDS.map((id): Outlet => {
    const connection = services[id] && data.find(({ service }) => service === id);
    return {
      destination: id,
      name: services[id]?.name ?? t(`deliveries.destinations.${id}`),
      readiness: services[id] ? readinessOf(connection) : 'absent',
      isAutomatic: connection?.autoUpload ?? false,
    };
  });
  const health: Outlet = {
    destination: 'health',
    name: healthStore?.name ?? t('deliveries.destinations.health'),
    readiness: healthReadiness,
    isAutomatic: healthReadiness !== 'denied',
  };
  return { data: [...serviceOutlets, health], error, refetch };
}

/** Does what makes an outlet ready: a sign-in, the system's question, or a trip to its settings. */
export function useOpenOutlet({ destination, readiness }: Outlet): Action {
  const { ports, connections, healthAccess } = useApp();
  return useAction(async () => {
    if (destination !== 'health') await connections.connect(destination);
    else if (readiness === 'denied') await ports.healthStore?.openSettings();
    else await healthAccess.request();
  });
}

import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { MapsPorts } from '../../ports/maps';
import { useApp } from '../useApp';

export const TILE_TIMEOUT_MS = 15_000;
const RETRY_MS = 120_000;

export interface Satellite {
  /** `absent` in a build without a key, and `off` by the rider's choice. */
  status: 'absent' | 'off' | 'loading' | 'shown' | 'failed';
  /** Given while it should be mounted. */
  View: MapsPorts['SatelliteView'];
  onLoaded(): void;
  onFailed(): void;
  toggle(): void;
}

/** The grid stays until imagery has really arrived, and comes back when the network goes. */
export function useSatellite(hasPlace: boolean): Satellite {
  const { mapView, ports } = useApp();
  const { SatelliteView, clock, network } = ports;
  const isWanted = useStore(mapView, ({ showsSatellite }) => showsSatellite);
  const [attempt, setAttempt] = useState<'loading' | 'shown' | 'failed'>('loading');
  const status = !SatelliteView || !hasPlace ? 'absent' : isWanted ? attempt : 'off';

  useEffect(() => {
    if (status === 'loading') return clock.after(TILE_TIMEOUT_MS, () => setAttempt('failed'));
    if (status === 'failed') return clock.after(RETRY_MS, () => setAttempt('loading'));
  }, [clock, status]);

  useEffect(
    () =>
      network.onChange((isOnline) =>
        setAttempt((current) => (!isOnline ? 'failed' : current === 'failed' ? 'loading' : current)),
      ),
    [network],
  );

  return {
    status,
    View: status === 'loading' || status === 'shown' ? SatelliteView : undefined,
    onLoaded: useCallback(() => setAttempt((current) => (current === 'loading' ? 'shown' : current)), []),
    onFailed: useCallback(() => setAttempt('failed'), []),
    toggle() {
      setAttempt('loading');
      mapView.setState({ showsSatellite: !isWanted });
    },
  };
}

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
  /** 2D and 3D imagery load, and can fail, apart. */
  loadAgain(): void;
  toggle(): void;
}

/** The grid stays until imagery has really arrived, and comes back when the network goes. */
export function useSatellite(hasPlace: boolean): Satellite {
  const { mapView, ports } = useApp();
  const { SatelliteView, clock, network } = ports;
  const isWanted = useStore(mapView, ({ showsSatellite }) => showsSatellite);
  const [attempt, setAttempt] = useState<'loading' | 'shown' | 'failed'>('loading');
  // Offline, nothing is tried: in a browser, a script that has failed to load stays failed until a reload.
  const [isOnline, setOnline] = useState<boolean | null>(null);
  const outcome = isOnline ? attempt : 'failed';
  const status = isOnline === null || !hasPlace ? 'absent' : isWanted ? outcome : 'off';

  useEffect(() => {
    if (status === 'loading') return clock.after(TILE_TIMEOUT_MS, () => setAttempt('failed'));
    if (status === 'failed') return clock.after(RETRY_MS, () => setAttempt('loading'));
  }, [clock, status]);

  useEffect(() => {
    if (!SatelliteView) return;
    network.isOnline().then(setOnline, () => setOnline(true));
    return network.onChange((isNowOnline) => {
      setOnline(isNowOnline);
      setAttempt((current) => (isNowOnline && current === 'shown' ? current : 'loading'));
    });
  }, [SatelliteView, network]);

  return {
    status,
    View: status === 'loading' || status === 'shown' ? SatelliteView : undefined,
    onLoaded: useCallback(() => setAttempt((current) => (current === 'loading' ? 'shown' : current)), []),
    onFailed: useCallback(() => setAttempt('failed'), []),
    loadAgain: () => setAttempt('loading'),
    toggle() {
      setAttempt('loading');
      mapView.setState({ showsSatellite: !isWanted });
    },
  };
}

import { useEffect, useState } from 'react';
import { roleOf } from '../../domain/bluetooth/roles';
import type { DeviceRole, Place } from '../../domain/bluetooth/vocabulary';
import type { Advertisement } from '../../ports/bluetooth';
import type { DeviceView } from '../../store/sensorStore';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useLiveSensors } from './useSensors';
import { useSensorSettings } from './useSensorSettings';

const suits = (place: Place, role: DeviceRole | null): boolean => place === 'indoor' || role !== 'trainer';

export function usePairedDevices(place: Place): { devices: DeviceView[]; forget(id: string): void } {
  return {
    devices: useLiveSensors(({ devices }) => devices).filter(({ role }) => suits(place, role)),
    forget: useApp().sensorPairing.forget,
  };
}

/** Opening the sheet is the rider's wish to pair, so it asks for a permission that was skipped. */
export function useAccessPrompt(): void {
  const { sensorPairing, liveSensors, report } = useApp();
  useEffect(() => {
    sensorPairing
      .checkAccess()
      .then(() => (liveSensors.getState().access === 'unasked' ? sensorPairing.requestAccess() : undefined))
      .catch(report);
  }, [sensorPairing, liveSensors, report]);
}

export function useAccessActions(): { allow: Action; openSettings: Action | null } {
  const { sensorPairing, ports } = useApp();
  const openSettings = useAction(async () => ports.device.openSettings?.());
  return {
    allow: useAction(sensorPairing.requestAccess),
    openSettings: ports.device.openSettings ? openSettings : null,
  };
}

/** Opens the browser's own list of devices. Null on a phone, which scans. */
export function useChooser(): Action | null {
  const { sensorPairing, ports } = useApp();
  const chooser = ports.radio?.finder.kind === 'chooser' ? ports.radio.finder : null;
  const choose = useAction(async () => {
    const chosen = await chooser?.choose();
    if (chosen) sensorPairing.pair(chosen);
  });
  return chooser && choose;
}

interface Scan {
  nearby: (Advertisement & { role: DeviceRole | null })[];
  error: unknown;
  retry(): void;
  pair(found: Advertisement): void;
}

/** Scans while mounted, for devices that are not paired yet. */
export function useScan(place: Place): Scan {
  const { sensorPairing, ports } = useApp();
  const [{ devices }] = useSensorSettings();
  const [found, setFound] = useState<ReadonlyMap<string, Advertisement>>(new Map());
  const [error, setError] = useState<unknown>(null);
  const finder = ports.radio?.finder;

  useEffect(() => {
    if (error || finder?.kind !== 'scanner') return;
    return finder.scan((device) => setFound((known) => new Map(known).set(device.id, device)), setError);
  }, [finder, error]);

  return {
    error,
    retry: () => setError(null),
    pair: sensorPairing.pair,
    nearby: [...found.values()]
      .map((device) => ({ ...device, role: roleOf(device.name, device.services) }))
      .filter(({ id, role }) => suits(place, role) && !devices.some((paired) => paired.id === id)),
  };
}

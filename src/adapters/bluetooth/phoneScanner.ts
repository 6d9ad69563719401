import { PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, ScanMode, type BleManager, type Device } from 'react-native-ble-plx';
import { SCANNED_SERVICES } from '../../domain/bluetooth/uuids';
import type { Advertisement, Scanner } from '../../ports/bluetooth';
import { Refusal } from '../../utils/refusal';

/** Only a search needs this: a paired device connects without it. */
async function requireLocationOnAndroid(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // From Android 12, fine location is given only when coarse is asked for with it.
  const answers = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (answers[ACCESS_FINE_LOCATION] !== 'granted') throw new Refusal('bluetooth.pairing.locationDenied');
}

const explained = (error: unknown): unknown =>
  error instanceof BleError && error.errorCode === BleErrorCode.LocationServicesDisabled
    ? new Refusal('bluetooth.pairing.locationOff')
    : error;

export function createPhoneScanner(manager: () => BleManager): Scanner {
  return {
    kind: 'scanner',
    scan(onFound, onError) {
      const seen = new Map<string, Advertisement>();
      let isScanning = true;
      const fail = (error: unknown): unknown => isScanning && onError(explained(error));

      /** A device repeats itself many times a second, and may give its name and services in turns. */
      function hear({ id, localName, name }: Device, services: readonly string[]): void {
        const before = seen.get(id);
        const found = {
          id,
          name: localName || before?.name || name || null,
          services: [
            ...new Set([...(before?.services ?? []), ...services.map((uuid) => uuid.toLowerCase())]),
          ],
        };
        seen.set(id, found);
        if (isScanning && (found.name !== before?.name || found.services.length > before.services.length))
          onFound(found);
      }

      async function start(): Promise<void> {
        await requireLocationOnAndroid();
        if (!isScanning) return;
        await manager().startDeviceScan(
          SCANNED_SERVICES,
          { scanMode: ScanMode.LowLatency },
          (error, device) => (device ? hear(device, device.serviceUUIDs ?? []) : fail(error)),
        );
        // A device that iOS or another app has connected no longer advertises, but can be shared.
        for (const service of SCANNED_SERVICES)
          for (const device of await manager().connectedDevices([service])) hear(device, [service]);
      }

      start().catch(fail);
      return () => {
        isScanning = false;
        manager().stopDeviceScan().catch(fail);
      };
    },
  };
}

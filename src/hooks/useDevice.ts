import type { DeviceKind } from '../domain/records/ride';
import { useApp } from './useApp';

/** What this device is, so that a screen offers nothing that it cannot do. */
export function useDevice(): { kind: DeviceKind; hasFiles: boolean } {
  const { device, files } = useApp().ports;
  return { kind: device.kind, hasFiles: files !== undefined };
}

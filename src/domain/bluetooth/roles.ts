import type { PairedDevice } from './settings';
import { CHARACTERISTICS, SERVICES } from './uuids';
import { DEVICE_ROLES, type DeviceRole } from './vocabulary';

/** The services and characteristics that give each role away. */
const SIGNS: Record<DeviceRole, readonly string[]> = {
  trainer: [
    SERVICES.fitnessMachine,
    SERVICES.tacx,
    SERVICES.wahoo,
    CHARACTERISTICS.bikeData,
    CHARACTERISTICS.tacxControl,
    CHARACTERISTICS.wahooControl,
  ],
  powerMeter: [SERVICES.cyclingPower, CHARACTERISTICS.cyclingPower],
  speedCadence: [SERVICES.speedCadence, CHARACTERISTICS.speedCadence],
  heartRate: [SERVICES.heartRate, CHARACTERISTICS.heartRate],
};

/** Some straps also guess at cadence, so heart rate is looked for first. */
const MOST_TELLING_FIRST = ['trainer', 'powerMeter', 'heartRate', 'speedCadence'] as const;
/** Older trainers advertise as plain power meters. */
const TRAINER_NAMES = /kickr|tacx/i;

/** From the services that a device advertises, or the characteristics that it has. */
export function roleOf(name: string | null, uuids: readonly string[]): DeviceRole | null {
  const role = MOST_TELLING_FIRST.find((each) => SIGNS[each].some((uuid) => uuids.includes(uuid))) ?? null;
  return role === 'powerMeter' && TRAINER_NAMES.test(name ?? '') ? 'trainer' : role;
}

/** Adds or updates a device. There is one trainer, and any number of sensors. */
export function withDevice(devices: readonly PairedDevice[], device: PairedDevice): PairedDevice[] {
  const kept = devices.filter(
    ({ id, role }) => id !== device.id && !(role === 'trainer' && device.role === 'trainer'),
  );
  const order = ({ role }: PairedDevice): number => (role ? DEVICE_ROLES.indexOf(role) : DEVICE_ROLES.length);
  return [...kept, device].sort((first, second) => order(first) - order(second));
}

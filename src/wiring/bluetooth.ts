import type { StoreApi } from 'zustand/vanilla';
import { sensorSettingsSchema, type SensorSettings } from '../domain/bluetooth/settings';
import type { Sensors, Trainer } from '../ports/trainer';
import { createFleet } from '../services/bluetooth/fleet';
import { createPairingService, type PairingService } from '../services/bluetooth/pairingService';
import { watchAccess } from '../services/bluetooth/radioAccess';
import { createSensorService } from '../services/bluetooth/sensorService';
import { createTimers } from '../services/bluetooth/timing';
import { createTrafficLog, type TrafficLog } from '../services/bluetooth/trafficLog';
import { createTrainerControl } from '../services/bluetooth/trainerControl';
import { createTrainerService } from '../services/bluetooth/trainerService';
import { withWristHeartRate } from '../services/watch/wristSensors';
import { createSensorStore, type LiveSensors } from '../store/sensorStore';
import type { Core } from './core';
import type { RiderParts } from './rider';

const WEIGHT_BEFORE_ONBOARDING_KG = 75;

export interface BluetoothParts {
  trainer: Trainer;
  sensors: Sensors;
  sensorPairing: PairingService;
  sensorSettings: StoreApi<SensorSettings>;
  liveSensors: StoreApi<LiveSensors>;
  trafficLog: Pick<TrafficLog, 'share'>;
}

/** Kept at hand, so that no trainer command waits for the database. */
function followWeight({ db, rider, report }: Core & RiderParts): () => number {
  let weightKg = WEIGHT_BEFORE_ONBOARDING_KG;
  const read = (): unknown => rider.find().then((found) => (weightKg = found?.weightKg ?? weightKg), report);
  read();
  db.onChange((tables) => tables.has('rider') && read());
  return () => weightKg;
}

export async function wireBluetooth(app: Core & RiderParts): Promise<BluetoothParts> {
  const { db, today, report } = app;
  const { radio, clock, files, device } = app.ports;
  const settings = await app.persistedStore('sensors', sensorSettingsSchema);
  const timers = createTimers(clock);
  const access = watchAccess(radio);
  const log = createTrafficLog({ db, clock, files, today });
  const control = createTrainerControl({ timers, settings, riderKg: followWeight(app) });
  const fleet = createFleet({ radio, access, timers, settings, control, log, report });
  const sensors = createSensorService({ fleet, timers, settings, log });
  const trainer = createTrainerService({ fleet, control, sensors, timers });

  // The rider may be back from allowing Bluetooth in the system's settings.
  const stopWatching = device.onForegroundChange((isForeground) => {
    if (isForeground && access.current() === 'denied') access.check().catch(report);
  });
  app.onStop(() => {
    stopWatching();
    access.stop();
    fleet.stop();
    return log.flush();
  });

  return {
    trainer,
    sensors: withWristHeartRate(sensors, app.ports, report),
    sensorPairing: createPairingService({ fleet, access, settings, host: device }),
    sensorSettings: settings,
    liveSensors: app.shownCopyOf(createSensorStore({ access, fleet, sensors, trainer, timers })),
    trafficLog: log,
  };
}

import type { Ports } from './ports';
import { wireBackup, type BackupParts } from './wiring/backup';
import { wireBluetooth, type BluetoothParts } from './wiring/bluetooth';
import { wireCoach, type CoachParts } from './wiring/coach';
import { wireCore, type Core } from './wiring/core';
import { wireDeliveries, type DeliveriesParts } from './wiring/deliveries';
import { wireHistory, type HistoryParts } from './wiring/history';
import { wireRecording, type RecordingParts } from './wiring/recording';
import { wireRide, type RideParts } from './wiring/ride';
import { wireRideFiles, type RideFilesParts } from './wiring/rideFiles';
import { wireRider, type RiderParts } from './wiring/rider';
import { wireRoutes, type RoutesParts } from './wiring/routes';
import { wireSync, type SyncParts } from './wiring/sync';
import { wireWatch, type WatchParts } from './wiring/watch';
import { wireWorkouts, type WorkoutsParts } from './wiring/workouts';

/** Every service and store of the running app. */
export type App = Core &
  RiderParts &
  BackupParts &
  RoutesParts &
  WorkoutsParts &
  BluetoothParts &
  RideFilesParts &
  HistoryParts &
  SyncParts &
  DeliveriesParts &
  RecordingParts &
  RideParts &
  CoachParts &
  WatchParts;

async function extend<Built, Parts>(
  built: Built,
  wire: (built: NoInfer<Built>) => Parts | Promise<Parts>,
): Promise<Built & Parts> {
  return { ...built, ...(await wire(built)) };
}

/** Each feature is handed the ones before it. */
async function wireFeatures(core: Core): Promise<App> {
  const withRider = await extend(core, wireRider);
  const withBackup = await extend(withRider, wireBackup);
  const withRoutes = await extend(withBackup, wireRoutes);
  const withBluetooth = await extend(withRoutes, wireBluetooth);
  const withRideFiles = await extend(withBluetooth, wireRideFiles);
  const withHistory = await extend(withRideFiles, wireHistory);
  const withSync = await extend(withHistory, wireSync);
  const withDeliveries = await extend(withSync, wireDeliveries);
  const withRecording = await extend(withDeliveries, wireRecording);
  const withWorkouts = await extend(withRecording, wireWorkouts);
  const withRide = await extend(withWorkouts, wireRide);
  const withCoach = await extend(withRide, wireCoach);
  return extend(withCoach, wireWatch);
}

export async function startApp(ports: Ports, onWaiting: () => void = () => undefined): Promise<App> {
  const core = await wireCore(ports, onWaiting);
  try {
    return await wireFeatures(core);
  } catch (error) {
    await core.stop();
    throw error;
  }
}

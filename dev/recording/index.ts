import type { StoreApi } from 'zustand/vanilla';
import type { App } from '../../src/bootstrap';
import type { Location, RecordingPorts } from '../../src/ports/recording';
import { createEmitter } from '../../src/utils/emitter';
import type { StandInContext, StandIns } from '../core';
import { createSwitchedPermission, type SwitchedPermission } from '../core/switchedPermission';
import { seededRandom } from '../seededRandom';
import { createOutdoorRider } from './outdoorRider';
import { createReceiver, SKIES } from './receiver';
import { gpsSwitchesSchema, type GpsSwitches } from './switches';

export interface RecordingControls {
  gps: StoreApi<GpsSwitches>;
  permission: SwitchedPermission;
}

/** A GPS and a barometer, carried along the ride's route or else round an invented loop. */
export async function createRecordingStandIns({
  ports: { clock },
  persistedStore,
}: StandInContext): Promise<StandIns<RecordingPorts, RecordingControls>> {
  const gps = await persistedStore('dev.gps', gpsSwitchesSchema);
  const permission = await createSwitchedPermission(persistedStore, 'location');
  const rider = await createOutdoorRider(persistedStore);
  const receivers = Object.fromEntries(SKIES.map((sky) => [sky, createReceiver(sky, seededRandom(1))]));
  const pressures = createEmitter<number>();
  let app: App | undefined;

  const watch: Location['watch'] = async (purpose, onFixes) => {
    function measure(afterS: number): void {
      const switches = gps.getState();
      const truth = rider.ride(
        { ...switches, isStopped: switches.isStopped || purpose === 'preview' },
        afterS,
      );
      const { fix, pressureHpa } = receivers[switches.sky](truth, clock.now());
      if (switches.hasBarometer) pressures.emit(pressureHpa);
      const isAllowed = switches.isSwitchedOn && permission.store.getState().state !== 'denied';
      if (isAllowed && !switches.isOutage) onFixes([fix]);
    }

    await rider.join(app, app?.recording.snapshot()?.setup);
    measure(0);
    return clock.every(1000, () => measure(1));
  };

  return {
    controls: { gps, permission },
    ports: {
      location: { permission, watch, isSwitchedOn: async () => gps.getState().isSwitchedOn },
      barometer: { watch: pressures.subscribe },
    },
    follow(running) {
      app = running;
      return () => {
        if (app === running) app = undefined;
      };
    },
  };
}

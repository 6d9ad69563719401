import { z } from 'zod';
import type { App } from '../../src/bootstrap';
import type { RideSetup } from '../../src/domain/recorder/setup';
import type { PersistedStoreFactory } from '../../src/store/persistedStore';
import { asideFrom, HOME_LOOP, pathAlong } from './paths';
import type { Truth } from './receiver';
import type { GpsSwitches } from './switches';

const placeSchema = z.object({
  rideId: z.string().catch(''),
  alongM: z.number().catch(0),
  asideM: z.number().catch(0),
});

export interface OutdoorRider {
  /** Goes to the start of that ride's route, or to where a reload left them. Home if there is no ride. */
  join(app: App | undefined, setup: RideSetup | undefined): Promise<void>;
  ride(switches: GpsSwitches, forS: number): Truth;
}

export async function createOutdoorRider(persistedStore: PersistedStoreFactory): Promise<OutdoorRider> {
  const place = await persistedStore('dev.gps.place', placeSchema);
  let path = HOME_LOOP;

  return {
    async join(app, setup) {
      const course = setup?.routeId ? await app?.routes.course(setup.routeId) : null;
      path = course ? pathAlong(course) : HOME_LOOP;
      const { id: rideId = '', fromM = 0 } = setup ?? {};
      if (rideId !== place.getState().rideId) place.setState({ rideId, alongM: fromM, asideM: 0 });
    },

    ride({ speedMs: chosenMs, isStopped, isOffCourse }, forS) {
      const before = place.getState();
      const speedMs = isStopped ? 0 : chosenMs;
      if (isOffCourse || before.asideM > 0) {
        const asideM = Math.max(0, before.asideM + (isOffCourse ? speedMs : -speedMs) * forS);
        place.setState({ asideM });
        return { ...asideFrom(path.at(before.alongM), asideM, isOffCourse), speedMs };
      }
      const alongM = Math.min(before.alongM + speedMs * forS, path.lengthM);
      place.setState({ alongM });
      return { ...path.at(alongM), speedMs: alongM < path.lengthM ? speedMs : 0 };
    },
  };
}

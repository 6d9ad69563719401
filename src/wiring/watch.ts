import { createStore, type StoreApi } from 'zustand/vanilla';
import { wristProfileSchema, WEAR_PATHS, type WristProfile } from '../contracts/watch';
import { i18n } from '../i18n';
import { defaultNameOf } from '../i18n/rideName';
import type { WearLink } from '../ports/watch';
import { FITNESS_TABLES } from '../services/rider/fitnessService';
import { receiveRidesFromWatch } from '../services/watch/phoneSide';
import { sendRidesToPhone, waitingRideIds } from '../services/watch/watchSide';
import { createWetMode, type WetMode, type WetModeState } from '../services/watch/wetMode';
import type { Core } from './core';
import type { DeliveriesParts } from './deliveries';
import type { RecordingParts } from './recording';
import type { RiderParts } from './rider';

type Earlier = Core & RiderParts & DeliveriesParts & RecordingParts;

const zoneBasisSchema = wristProfileSchema.pick({ ftpW: true, maxHr: true });

/** The recorder needs a rider. Nothing that a watch shows or sends depends on these figures. */
const NOMINAL_RIDER = { weightKg: 75, maxHr: 190, ftpW: null };

export interface WatchParts {
  wetMode: StoreApi<WetModeState>;
  startWetMode(): void;
  onCrown: WetMode['onCrown'];
  zoneBasis: StoreApi<Pick<WristProfile, 'ftpW' | 'maxHr'>>;
  ridesWaitingForPhone(): Promise<string[]>;
}

function wireWatchSide(app: Earlier, link: WearLink, zoneBasis: WatchParts['zoneBasis']): void {
  const exchange = sendRidesToPhone({
    ...app,
    ...app.ports,
    link,
    onDelivered: () => app.notify({ kind: 'success', title: i18n.t('watch.delivered') }),
    adoptProfile({ units, autoPause, ...basis }) {
      app.preferences.setState({ units });
      app.recordingPreferences.setState({ autoPause });
      zoneBasis.setState(basis);
    },
  });
  app.onStop(exchange.stop);
  app.onStop(app.db.onChange((tables) => tables.has('rides') && exchange.run()));
}

function wirePhoneSide(app: Earlier, link: WearLink): void {
  const { db, preferences, recordingPreferences, onStop } = app;
  const exchange = receiveRidesFromWatch({
    ...app,
    ...app.ports,
    link,
    nameOf: defaultNameOf,
    onArrived: ({ name }) => app.notify({ kind: 'success', title: i18n.t('watch.arrived'), detail: name }),
    async profile() {
      const { ftpW, rider } = await app.fitness.ability();
      const { autoPause } = recordingPreferences.getState();
      return { units: preferences.getState().units, autoPause, ftpW, maxHr: rider.maxHr };
    },
  });
  onStop(exchange.stop);
  onStop(db.onChange((tables) => FITNESS_TABLES.some((table) => tables.has(table)) && exchange.run()));
  onStop(preferences.subscribe(exchange.run));
  onStop(recordingPreferences.subscribe(exchange.run));
  app.onErase(async () => {
    await exchange.stop();
    if (await link.list()) await link.remove(WEAR_PATHS.profile);
  });
}

export async function wireWatch(app: Earlier): Promise<WatchParts> {
  const { device, wearLink } = app.ports;
  const zoneBasis = await app.persistedStore('zoneBasis', zoneBasisSchema);
  const wetMode = createStore<WetModeState>(() => ({ isOn: false, unlocked: 0 }));
  const { lock, onCrown, stop } = createWetMode({
    ...app.ports,
    recording: app.recording,
    publish: wetMode.setState,
  });
  app.onStop(stop);

  if (device.kind === 'watch') {
    app.preferences.setState({ theme: 'black' });
    if (!(await app.rider.find())) await app.rider.enrol(NOMINAL_RIDER);
    if (wearLink) wireWatchSide(app, wearLink, zoneBasis);
  } else if (wearLink) wirePhoneSide(app, wearLink);

  return {
    wetMode,
    startWetMode: lock,
    onCrown,
    zoneBasis,
    ridesWaitingForPhone: () => waitingRideIds(app.db),
  };
}

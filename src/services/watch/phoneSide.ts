import { strFromU8, strToU8 } from 'fflate';
import { idsUnder, MARKER, WEAR_PATHS, type WristProfile } from '../../contracts/watch';
import { readWatchJournal } from '../../contracts/watchJournal';
import type { Database } from '../../db/database';
import { bikeRepository } from '../../db/repositories/bikeRepository';
import type { Ride, RideFacts } from '../../domain/records/ride';
import { Refusal } from '../../utils/refusal';
import { runInSlices } from '../../utils/sliced';
import type { DeliveryService } from '../deliveries/deliveryService';
import { completeChoices, type PreferenceStore } from '../recording/rideChoices';
import type { RiderService } from '../rider/riderService';
import type { RideDraft, RideService } from '../rider/rideService';
import { keepExchanging, type Exchange, type ExchangeNeeds } from './exchange';

interface PhoneSideNeeds extends ExchangeNeeds {
  db: Database;
  rider: RiderService;
  rides: RideService;
  deliveries: DeliveryService;
  recordingPreferences: PreferenceStore;
  profile(): Promise<WristProfile>;
  nameOf(facts: RideFacts): string;
  onArrived(ride: Ride): void;
}

export function receiveRidesFromWatch(needs: PhoneSideNeeds): Exchange {
  const { db, link, clock, rides, deliveries } = needs;
  const askedForAgain = new Set<string>();
  const setAsideUntilLaunch = new Set<string>();

  async function refuse(id: string, error: unknown): Promise<void> {
    const isFirstTime = !askedForAgain.has(id);
    if (isFirstTime) needs.report(error);
    if (isFirstTime && error instanceof Refusal && error.key === 'watch.journal.damaged') {
      askedForAgain.add(id);
      // With neither a journal nor a receipt in the link, the watch writes the journal afresh.
      await link.remove(WEAR_PATHS.journals + id);
    } else setAsideUntilLaunch.add(id);
  }

  async function accept({ facts, samples }: RideDraft): Promise<void> {
    // The bike of another type of ride would be a bad guess, and an e-bike would change the score.
    const last = await completeChoices(db, needs.recordingPreferences, { kind: 'outdoor' });
    const bike = last.type === facts.type && last.bikeId ? await bikeRepository.get(db, last.bikeId) : null;
    const bikeId = bike && (!bike.isEbike || facts.type === 'ebike') ? bike.id : null;
    const draft = { facts: { ...facts, name: needs.nameOf(facts), bikeId }, samples };
    const added = await rides.add(draft, deliveries.enqueue);
    if (added) needs.onArrived(added);
    await link.put(WEAR_PATHS.receipts + facts.id, MARKER);
  }

  async function receive(id: string): Promise<void> {
    const bytes = await link.read(WEAR_PATHS.journals + id);
    if (!bytes) return;
    await runInSlices(readWatchJournal(id, bytes), clock.breathe).then(accept, (error) => refuse(id, error));
  }

  async function sendProfile(): Promise<void> {
    const wanted = JSON.stringify(await needs.profile());
    const sent = await link.read(WEAR_PATHS.profile);
    if (!sent || strFromU8(sent) !== wanted) await link.put(WEAR_PATHS.profile, strToU8(wanted));
  }

  return keepExchanging(needs, async (paths) => {
    // A ride is scored against the rider, so it waits for the end of onboarding.
    if (paths.length === 0 || !(await needs.rider.find())) return;
    const offered = idsUnder(paths, WEAR_PATHS.journals);
    const acknowledged = idsUnder(paths, WEAR_PATHS.receipts);
    const failures: unknown[] = [];
    for (const id of offered) {
      if (acknowledged.includes(id) || setAsideUntilLaunch.has(id)) continue;
      await receive(id).catch((error) => failures.push(error));
    }
    for (const id of acknowledged) if (!offered.includes(id)) await link.remove(WEAR_PATHS.receipts + id);
    if (paths.includes(WEAR_PATHS.hello)) await sendProfile();
    if (failures.length > 0) throw failures[0];
  });
}

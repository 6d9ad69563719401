import { strFromU8 } from 'fflate';
import { idsUnder, MARKER, WEAR_PATHS, wristProfileSchema, type WristProfile } from '../../contracts/watch';
import { writeWatchJournal } from '../../contracts/watchJournal';
import type { Database, Reader } from '../../db/database';
import { rideRepository } from '../../db/repositories/rideRepository';
import type { RideService } from '../rider/rideService';
import { keepExchanging, type Exchange, type ExchangeNeeds } from './exchange';

interface WatchSideNeeds extends ExchangeNeeds {
  db: Database;
  rides: RideService;
  adoptProfile(profile: WristProfile): void;
  onDelivered(): void;
}

/** A watch keeps no history: every ride that it holds is waiting for the phone. */
export const waitingRideIds = async (reader: Reader): Promise<string[]> =>
  (await rideRepository.selectFields(reader, ['id'], 'ORDER BY start_at')).map(({ id }) => id);

export function sendRidesToPhone(needs: WatchSideNeeds): Exchange {
  const { db, device, link, rides } = needs;

  async function offer(id: string): Promise<void> {
    const facts = await rides.get(id);
    if (!facts) return;
    await link.put(WEAR_PATHS.journals + id, writeWatchJournal({ facts, samples: await rides.samples(id) }));
  }

  return keepExchanging(needs, async (paths) => {
    const offered = idsUnder(paths, WEAR_PATHS.journals);
    const acknowledged = idsUnder(paths, WEAR_PATHS.receipts);
    for (const id of await waitingRideIds(db)) {
      if (acknowledged.includes(id)) await rides.remove(id).then(needs.onDelivered);
      // The rider lowers the wrist after Save, and a long ride's journal takes seconds to write.
      else if (!offered.includes(id)) await offer(id).finally(device.keepAwake());
    }
    for (const id of acknowledged) if (offered.includes(id)) await link.remove(WEAR_PATHS.journals + id);

    if (!paths.includes(WEAR_PATHS.hello)) await link.put(WEAR_PATHS.hello, MARKER);
    const profile = await link.read(WEAR_PATHS.profile);
    if (profile) needs.adoptProfile(wristProfileSchema.parse(JSON.parse(strFromU8(profile))));
  });
}

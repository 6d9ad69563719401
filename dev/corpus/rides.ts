import { hasReadings } from '../../src/domain/activity/stretches';
import { Refusal } from '../../src/utils/refusal';
import { figuresOf, rideAt } from '../inspect/ride';
import { checkEntries, faultsIn, type CorpusCheck } from './expectations';

export const check: CorpusCheck = (folder) =>
  checkEntries(folder, async (path, entry) => {
    try {
      const ride = await rideAt(path);
      const figures = figuresOf(ride, Number(entry.info.ftp_w ?? 250));
      return faultsIn(
        {
          ...figures,
          sport: 'cycling',
          has_position: hasReadings(ride.samples, 'lat'),
          has_power: figures.avg_power_w !== null,
          // The corpus gives load from power alone.
          tss: figures.tss_source === 'power' ? figures.tss : null,
        },
        entry,
      );
    } catch (error) {
      if (!(error instanceof Refusal) || error.key !== 'rideFiles.otherSport') throw error;
      return faultsIn({ sport: error.values.sport }, entry);
    }
  });

import { rideFrom, type ImportedRide } from '../../src/domain/activity/importedRide';
import { sportFrom } from '../../src/domain/activity/sport';
import { checkRideFileSize, readRideFile } from '../../src/domain/formats/rideFile';
import { curveValueAt } from '../../src/domain/metrics/curve';
import { measureRide } from '../../src/domain/metrics/rideMetrics';
import { runToEnd } from '../../src/utils/sliced';
import { fileAt, type Inspector } from './inspector';

const BEST_DURATIONS_S = [5, 60, 180, 300, 720, 1200];
const MAX_HR = 190;

export async function rideAt(path: string): Promise<ImportedRide> {
  const file = fileAt(path);
  checkRideFileSize(file.sizeBytes);
  const activities = runToEnd(readRideFile(await file.read()));
  return rideFrom(activities.find(({ sport }) => sportFrom(sport).isCycling) ?? activities[0]);
}

export function figuresOf({ facts, samples }: ImportedRide, ftpW: number): Record<string, unknown> {
  const metrics = measureRide(samples, { ftpW, riderMaxHr: MAX_HR, isEbike: facts.type === 'ebike' });
  return {
    start_time: new Date(facts.startAt).toISOString().replace('.000', ''),
    elapsed_s: facts.elapsedS,
    timer_s: metrics.durationS,
    moving_s: metrics.movingS,
    distance_m: facts.distanceM,
    avg_hr: metrics.avgHr,
    avg_power_w: metrics.avgPowerW,
    np_w: metrics.npW,
    tss: metrics.tss,
    tss_source: metrics.tssSource,
    ...Object.fromEntries(
      BEST_DURATIONS_S.map((seconds) => [`best_${seconds}s_w`, curveValueAt(metrics.curve, seconds)]),
    ),
  };
}

export const inspect: Inspector = async (path, { ftpW }) => figuresOf(await rideAt(path), ftpW);

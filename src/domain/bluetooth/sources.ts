import { STOPPED_AFTER_MS } from './revolutions';
import type { Stream } from './streams';
import { DEVICE_ROLES, type DeviceRole, type Figure, type SensorReadings } from './vocabulary';

const FRESH_FOR_MS: Record<Figure, number> = {
  powerW: 3000,
  cadenceRpm: STOPPED_AFTER_MS,
  wheelSpeedMs: STOPPED_AFTER_MS,
  heartRateBpm: 5000,
};
/** A sensor that has read 0 for this long may be on a bike that nobody is riding. */
const DORMANT_AFTER_MS = 10_000;

export const FIGURES_BY_ROLE: Record<DeviceRole, readonly Figure[]> = {
  trainer: ['powerW', 'cadenceRpm', 'heartRateBpm'],
  powerMeter: ['powerW', 'cadenceRpm'],
  speedCadence: ['cadenceRpm', 'wheelSpeedMs'],
  heartRate: ['heartRateBpm'],
};

export interface Source {
  id: string;
  role: DeviceRole | null;
  streams: readonly Stream[];
}

/** The rider's choice while it is fresh. Otherwise a moving source before a dormant one, then by role. */
function pickValue(
  sources: readonly Source[],
  figure: Figure,
  nowMs: number,
  chosenId?: string,
): number | null {
  let best: number | null = null;
  let bestRank = -1;
  for (const source of sources) {
    for (const stream of source.streams) {
      const measured = stream[figure];
      if (!measured || nowMs - measured.atMs >= FRESH_FOR_MS[figure]) continue;
      const stillMs = nowMs - measured.movedAtMs;
      const standing = (source.id === chosenId ? 2 : 0) + (stillMs < DORMANT_AFTER_MS ? 1 : 0);
      const rank = standing * DEVICE_ROLES.length + DEVICE_ROLES.indexOf(source.role ?? 'trainer');
      if (rank <= bestRank) continue;
      bestRank = rank;
      best = stillMs >= FRESH_FOR_MS[figure] ? 0 : measured.value;
    }
  }
  return best;
}

export function readingsFrom(
  sources: readonly Source[],
  nowMs: number,
  chosen: Partial<Record<Figure, string>> = {},
): SensorReadings {
  const pick = (figure: Figure): number | null => pickValue(sources, figure, nowMs, chosen[figure]);
  return {
    powerW: pick('powerW'),
    cadenceRpm: pick('cadenceRpm'),
    heartRateBpm: pick('heartRateBpm'),
    wheelSpeedMs: pick('wheelSpeedMs'),
  };
}

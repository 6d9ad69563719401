import { clamp } from '../../src/utils/numbers';
import { seededRandom } from '../seededRandom';
import type { RiderSwitches } from './switches';
import type { Brake } from './trainer/machine';

const CRUISING_W = 180;
const THRESHOLD_W = 280;
const RESERVE_J = 25_000;
/** One gear, so the flywheel's speed follows the cadence and says nothing of the road. */
const WHEEL_TURNS_PER_STROKE = 2.6;
const WHEEL_M = 2.105;

/** Turns so far, and the second at which the last whole one ended. */
export interface Turns {
  count: number;
  lastAtS: number;
}

export interface Effort {
  seconds: number;
  powerW: number;
  cadenceRpm: number;
  heartRateBpm: number;
  speedMs: number;
  distanceM: number;
  crank: Turns;
  wheel: Turns;
}

export interface SimulatedRider {
  effort(): Effort;
  pedalOneSecond(brake: Brake): void;
}

function turned({ count, lastAtS }: Turns, rpm: number, nowS: number): Turns {
  const total = count + rpm / 60;
  const hasTurned = Math.floor(total) > Math.floor(count);
  return { count: total, lastAtS: hasTurned ? nowS - ((total % 1) * 60) / rpm : lastAtS };
}

/** Pushes harder uphill, holds an ERG target until it is spent, and has a heart that lags behind. */
export function createSimulatedRider(fixed: () => RiderSwitches): SimulatedRider {
  const random = seededRandom(1);
  const body = { powerW: CRUISING_W, cadenceRpm: 88, heartRateBpm: 96 };
  let crank: Turns = { count: 0, lastAtS: 0 };
  let wheel = crank;
  let seconds = 0;
  let reserveJ = RESERVE_J;
  let isSpent = false;

  function effort(): Effort {
    const powerW = fixed().powerW ?? Math.max(0, Math.round(body.powerW));
    const cadenceRpm = fixed().cadenceRpm ?? (powerW === 0 ? 0 : Math.round(body.cadenceRpm));
    return {
      seconds,
      crank,
      wheel,
      powerW,
      cadenceRpm,
      heartRateBpm: fixed().heartRateBpm ?? Math.round(body.heartRateBpm),
      speedMs: (cadenceRpm / 60) * WHEEL_TURNS_PER_STROKE * WHEEL_M,
      distanceM: wheel.count * WHEEL_M,
    };
  }

  function aimAgainst({ ergW, gradePct, crr }: Brake): Pick<Effort, 'powerW' | 'cadenceRpm'> {
    if (isSpent) return { powerW: 100, cadenceRpm: 35 };
    // The app releases ERG with a token load, which nobody would hold.
    if (ergW !== null && ergW > 25) return { powerW: ergW, cadenceRpm: 90 };
    const feltPct = gradePct + crr * 100;
    return {
      powerW: clamp(CRUISING_W + 14 * feltPct, 60, THRESHOLD_W - 5),
      cadenceRpm: clamp(90 - 1.8 * feltPct, 66, 98),
    };
  }

  return {
    effort,
    pedalOneSecond(brake) {
      const aim = aimAgainst(brake);
      const wobble = random.normal(aim.powerW * (brake.ergW === null ? 0.03 : 0.008));
      body.powerW += (aim.powerW - body.powerW) * 0.6 + wobble;
      body.cadenceRpm += (aim.cadenceRpm - body.cadenceRpm) * 0.4 + random.normal(0.8);
      const { powerW, cadenceRpm } = effort();
      body.heartRateBpm += (Math.min(78 + powerW * 0.33, 188) - body.heartRateBpm) / 25 + random.normal(0.2);
      reserveJ = fixed().powerW === null ? Math.min(reserveJ + THRESHOLD_W - powerW, RESERVE_J) : RESERVE_J;
      isSpent = reserveJ < (isSpent ? RESERVE_J / 4 : 0);
      seconds++;
      crank = turned(crank, cadenceRpm, seconds);
      wheel = turned(wheel, cadenceRpm * WHEEL_TURNS_PER_STROKE, seconds);
    },
  };
}

import type { Lap } from '../../src/domain/records/ride';
import type { WorkoutPlan } from '../../src/domain/records/workout';
import { generateWorkout } from '../../src/domain/workouts';
import { likelyWattsAt } from '../../src/domain/workouts/targets';
import type { RideDraft } from '../../src/services/rider/rideService';
import { daysBetween, mondayOf, shiftDate, type LocalDate } from '../../src/utils/localDate';
import { seededRandom, type SeededRandom } from '../seededRandom';
import { draftOf } from '../testing/ridden';
import { inventLoop } from './loops';
import { COMMUTES, SAMPLE_BIKES, WEEK, type Session } from './sessions';
import { simulateRide, type Body, type SimulatedRide } from './simulateRide';

export const SEASON_WEEKS = 26;
const MOTOR_W = 90;
const FADE = 0.6;
const COMMUTE_VARIANTS = 15;
// The rider was at their best this many weeks ago, so that the all-time curve stands above the 90-day one.
const PEAK_WEEKS_AGO = 19;

export interface SeasonSetting {
  body: Body;
  today: LocalDate;
  utcOffsetMin: number;
  seed: number;
}

type Ridden = SimulatedRide & { workout: WorkoutPlan | null };

function ride(session: Session, weeksAgo: number, usual: Body, random: SeededRandom): Ridden {
  const { where, efforts = [], cruise = 0.64 } = session;
  const rider = { ...usual, curve: [], criticalPower: { known: false as const, missingEffortsS: [] } };
  const workout =
    typeof where === 'number'
      ? null
      : generateWorkout({ purpose: where, variant: weeksAgo }, { ...rider, guidance: 'power' });
  const plannedW = (workout?.steps ?? []).flatMap((step) =>
    Array.from({ length: step.durationS }, (_, offsetS) => likelyWattsAt(step, offsetS, usual.ftpW)),
  );
  const shape = random.uniform(0.98, 1.01) + 0.08 * Math.exp(-(((weeksAgo - PEAK_WEEKS_AGO) / 3.5) ** 2));
  const body = { ...usual, ftpW: usual.ftpW * shape };
  const surface = session.type === 'road' || session.type === 'ebike' ? 'paved' : 'dirt';
  const outing = {
    course:
      typeof where === 'number'
        ? inventLoop(random, { surface, lengthM: where * random.uniform(950, 1100) })
        : null,
    durationS: plannedW.length,
    cruiseW: cruise * body.ftpW,
    motorW: session.type === 'ebike' ? MOTOR_W : 0,
    hasPowerMeter: session.hasPowerMeter ?? true,
    stop: session.hasCafeStop && { atS: 5000, forS: 1260 },
    effortAt(timeS: number): number | null {
      const effort = efforts.find(([startS, durationS]) => timeS >= startS && timeS < startS + durationS);
      if (!effort) return plannedW[timeS] ?? null;
      const [startS, durationS, share] = effort;
      // The harder the effort, the more it fades.
      return body.ftpW * (share + FADE * (share - 1) * (0.5 - (timeS - startS) / durationS));
    },
  };
  return { ...simulateRide(outing, body, random), workout };
}

function lapsOf({ efforts = [], type }: Session, durationS: number): Lap[] {
  const ends = efforts
    .flatMap(([startS, forS]) => [startS, startS + forS])
    .filter((endS) => endS < durationS);
  return ends.map((endS, index) => ({
    index,
    endS,
    startS: ends[index - 1] ?? 0,
    label: type !== 'enduro' ? 'none' : index % 2 === 0 ? 'liaison' : 'stage',
  }));
}

/**
 * The sample rider's rides, newest first from yesterday, so that today's session is still to ride. The
 * season lasts `weeks`; before it come commutes, for as long as the caller goes on reading.
 */
export function* sampleRides(
  setting: SeasonSetting,
  weeks = SEASON_WEEKS,
  withCommutes = false,
): Generator<RideDraft> {
  const { body, today, utcOffsetMin, seed } = setting;
  const random = seededRandom(seed);
  const commutes: Ridden[] = [];

  function draft(session: Session, date: LocalDate, { samples, workout, ...totals }: Ridden): RideDraft {
    const minutes = session.startHour * 60 + Math.floor(random.uniform(0, 45)) - utcOffsetMin;
    return draftOf(new Date(Date.parse(date) + minutes * 60_000).toISOString(), samples, {
      ...totals,
      id: `sample-${date}-${session.startHour}`,
      name: workout?.name ?? session.name,
      kind: workout ? 'indoor' : 'outdoor',
      type: session.type,
      origin: 'imported',
      bikeId: SAMPLE_BIKES[session.bike].id,
      laps: lapsOf(session, samples.length),
      utcOffsetMin,
      workout,
    });
  }

  for (let daysAgo = 1; withCommutes || daysAgo <= weeks * 7; daysAgo++) {
    const date = shiftDate(today, -daysAgo);
    const weekday = daysBetween(mondayOf(date), date);
    const weeksAgo = Math.floor((daysAgo + weekday) / 7);
    if (daysAgo <= weeks * 7) {
      const session = WEEK[weekday][weeksAgo % WEEK[weekday].length];
      if (session) yield draft(session, date, ride(session, weeksAgo, body, random));
    } else if (weekday < 5) {
      for (const [way, session] of COMMUTES.entries()) {
        const variant = 2 * (daysAgo % COMMUTE_VARIANTS) + way;
        yield draft(session, date, (commutes[variant] ??= ride(session, weeksAgo, body, random)));
      }
    }
  }
}

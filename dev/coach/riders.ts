import type { Briefing } from '../../src/domain/coach/briefing';
import type { SeasonEvent } from '../../src/domain/records/season';
import type { Guidance } from '../../src/domain/records/workout';
import { shiftDate } from '../../src/utils/localDate';
import { seededRandom, type SeededRandom } from '../seededRandom';
import {
  A_MONDAY,
  afterOwnDays,
  asAdvised,
  coachedDays,
  coachRecords,
  eventOn,
  ownWeeks,
  type CoachedDay,
  type Outing,
} from './simulation';

const SEASON_WEEKS = 26;

interface SimulatedRider {
  weeklyHours: number;
  /** What they rode by themselves in each of the two weeks before the season. */
  weeklyTss: number;
  guidance?: Guidance;
  events?: SeasonEvent[];
  /** What they make of the advice. They follow it by default. */
  ride?(advised: Outing | null, dayIndex: number, random: SeededRandom): Outing | null;
}

const onDay = (dayIndex: number): string => shiftDate(A_MONDAY, 14 + dayIndex);

export const SIMULATED_RIDERS = {
  beginner: { weeklyHours: 3, weeklyTss: 100 },
  racer: {
    weeklyHours: 10,
    weeklyTss: 450,
    events: [
      eventOn(onDay(59), 'trip', 4),
      eventOn(onDay(90), 'B'),
      eventOn(onDay(111), 'A'),
      eventOn(onDay(166), 'A'),
    ],
  },
  skipper: {
    weeklyHours: 6,
    weeklyTss: 290,
    ride: (advised, _, random) => (random.uniform() < 0.4 ? null : advised),
  },
  overdoer: {
    weeklyHours: 8,
    weeklyTss: 450,
    ride(advised, _, random) {
      if (advised) return { ...advised, tss: 1.4 * advised.tss, movingS: 1.25 * (advised.movingS ?? 0) };
      return random.uniform() < 0.35
        ? { tss: random.uniform(60, 220), intensityFactor: random.uniform(0.65, 0.9) }
        : null;
    },
  },
  heartRateOnly: { weeklyHours: 6, weeklyTss: 290, guidance: 'heart_rate' },
  ill: { weeklyHours: 10, weeklyTss: 450, ride: (advised, day) => (day >= 56 && day < 70 ? null : advised) },
} satisfies Record<string, SimulatedRider>;

export interface SimulatedWeek {
  days: (CoachedDay & { outing: Outing | null })[];
  /** As it looked on its Monday. */
  plan: Briefing['week'];
}

export function simulateSeason(rider: SimulatedRider, seed = 1): SimulatedWeek[] {
  const { weeklyHours, weeklyTss, guidance = 'power', events = [], ride = (advised) => advised } = rider;
  const random = seededRandom(seed);
  const blank = coachRecords({ events, weakness: guidance === 'power' ? 'vo2' : 'endurance' });
  const start = afterOwnDays(
    { ...blank, rider: { ...blank.rider, guidance }, choices: { ...blank.choices, weeklyHours } },
    ownWeeks(weeklyTss, weeklyTss),
  );
  const outings: (Outing | null)[] = [];
  const { days } = coachedDays(
    start,
    7 * SEASON_WEEKS,
    ({ session }, day) => (outings[day] = ride(asAdvised(session), day, random)),
  );
  const lived = days.map((day, index) => ({ ...day, outing: outings[index] }));
  return Array.from({ length: SEASON_WEEKS }, (_, week) => ({
    days: lived.slice(7 * week, 7 * week + 7),
    plan: lived[7 * week].briefing.week,
  }));
}

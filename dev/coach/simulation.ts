import { briefingOf, type Briefing } from '../../src/domain/coach/briefing';
import {
  NO_NOTES,
  RECENT_RIDE_DAYS,
  type CoachRecords,
  type RecentRide,
} from '../../src/domain/coach/records';
import type { Session } from '../../src/domain/coach/session';
import { CURVE_DURATIONS_S } from '../../src/domain/metrics/curve';
import { criticalPowerOf } from '../../src/domain/metrics/riderProfile';
import type { SeasonEvent } from '../../src/domain/records/season';
import { plannedZoneS } from '../../src/domain/workouts';
import { shiftDate, type LocalDate } from '../../src/utils/localDate';

export const A_MONDAY = '2027-01-04';

const FTP_W = 250;
const CURVE = CURVE_DURATIONS_S.filter((seconds) => seconds <= 3600).map(
  (seconds) => 245 + 21_000 / (seconds + 20),
);

/** A rider with no rides yet. */
export function coachRecords(changes: Partial<CoachRecords> = {}): CoachRecords {
  return {
    today: A_MONDAY,
    rider: {
      ftpW: FTP_W,
      weightKg: 75,
      maxHr: 190,
      curve: CURVE,
      criticalPower: criticalPowerOf(CURVE),
      guidance: 'power',
    },
    ftpEstimated: false,
    weakness: 'vo2',
    choices: { focus: 'threshold', weeklyHours: null, weekdayMinutes: null },
    dailyLoad: null,
    rides: [],
    tssPerHour: null,
    events: [],
    blocks: [],
    notes: NO_NOTES,
    ...changes,
  };
}

/** A race of that priority, or a trip. */
export function eventOn(startDate: LocalDate, what: SeasonEvent['priority'] | 'trip', days = 1): SeasonEvent {
  return {
    id: `${startDate} ${what} ${days}`,
    name: what === 'trip' ? 'Spring camp' : `${what} race`,
    kind: what === 'trip' ? 'trip' : 'race',
    priority: what === 'trip' ? 'B' : what,
    startDate,
    endDate: shiftDate(startDate, days - 1),
    goal: '',
    registered: false,
    gpxRouteId: null,
  };
}

export type Outing = Pick<RecentRide, 'tss'> & Partial<RecentRide>;

/** The ride of someone who does as a session says. */
export function asAdvised({ kind, tss, durationS, workout }: Session): Outing | null {
  if (tss === 0) return null;
  const planned = workout && {
    purpose: workout.purpose,
    level: workout.level ?? null,
    completion: 1,
    zoneS: plannedZoneS(workout, FTP_W),
  };
  return { tss, movingS: durationS, intensityFactor: kind === 'race' ? 0.9 : null, ...planned };
}

export function withRide(records: CoachRecords, outing: Outing): CoachRecords {
  const { today, rides } = records;
  const { firstDate, tss } = records.dailyLoad ?? { firstDate: today, tss: [0] };
  const ride: RecentRide = {
    id: `${today} ${rides.length}`,
    name: 'Ride',
    startAt: Date.parse(today),
    localDate: today,
    movingS: 72 * outing.tss,
    intensityFactor: 0.7,
    zoneS: [],
    purpose: null,
    level: null,
    completion: null,
    ...outing,
  };
  const dailyLoad = { firstDate, tss: [...tss.slice(0, -1), tss[tss.length - 1] + ride.tss] };
  return { ...records, dailyLoad, rides: [...rides, ride] };
}

/** The next morning's records, after a day with that ride or none. */
function afterDay(morning: CoachRecords, outing: Outing | null): CoachRecords {
  const { today, rides, dailyLoad, ...rest } = outing ? withRide(morning, outing) : morning;
  const oldest = shiftDate(today, 1 - RECENT_RIDE_DAYS);
  return {
    ...rest,
    today: shiftDate(today, 1),
    rides: rides.filter(({ localDate }) => localDate >= oldest),
    dailyLoad: dailyLoad && { ...dailyLoad, tss: [...dailyLoad.tss, 0] },
  };
}

/** Days ridden without the coach, as one TSS each. */
export const afterOwnDays = (records: CoachRecords, dailyTss: readonly number[]): CoachRecords =>
  dailyTss.reduce((morning, tss) => afterDay(morning, tss > 0 ? { tss } : null), records);

/** Weeks of those totals, ridden on Tuesday, Wednesday, Thursday and the weekend. */
export const ownWeeks = (...totals: number[]): number[] =>
  totals.flatMap((total) => [0, 20, 10, 20, 0, 20, 30].map((percent) => (total * percent) / 100));

export interface CoachedDay {
  records: CoachRecords;
  briefing: Briefing;
}

/** Opens Today each morning, and rides as `ride` says. `records` are those of the morning after. */
export function coachedDays(
  start: CoachRecords,
  count: number,
  ride: (briefing: Briefing, index: number) => Outing | null = ({ session }) => asAdvised(session),
): { days: CoachedDay[]; records: CoachRecords } {
  let records = start;
  const days = Array.from({ length: count }, (_, index) => {
    const day = { records, briefing: briefingOf(records) };
    const blocks = new Map(
      [...records.blocks, ...day.briefing.changedBlocks].map((block) => [block.id, block]),
    );
    records = afterDay({ ...records, blocks: [...blocks.values()] }, ride(day.briefing, index));
    return day;
  });
  return { days, records };
}

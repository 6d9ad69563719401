import type { LocalDate } from '../../utils/localDate';
import { sum } from '../../utils/numbers';
import type { Ride } from '../records/ride';
import type { PowerBand, Rider } from '../records/rider';
import type { Block, SeasonEvent } from '../records/season';
import type { WorkoutRider } from '../workouts';
import { dayOf } from './days';
import type { Diary, DiaryRide, Effort } from './diary';
import { isHardPurpose } from './session';
import type { SwapKey } from './swaps';

/** A block, the recovery week after it, and time to read its review. */
export const RECENT_RIDE_DAYS = 42;

export type RecentRide = Pick<
  Ride,
  'id' | 'name' | 'startAt' | 'localDate' | 'movingS' | 'tss' | 'intensityFactor'
> &
  Pick<DiaryRide, 'purpose' | 'level' | 'completion'> & {
    /** By power or by heart rate, whichever scored the ride; empty without either. */
    zoneS: number[];
  };

/** What the rider has said on Today. Each applies to the date beside it. */
export interface DayNotes {
  date: LocalDate | null;
  minutes: number | null;
  swap: SwapKey | null;
  unwellOn: LocalDate | null;
}

export const NO_NOTES: DayNotes = { date: null, minutes: null, swap: null, unwellOn: null };

/** Everything that a plan depends on. */
export interface CoachRecords {
  today: LocalDate;
  rider: WorkoutRider;
  ftpEstimated: boolean;
  /** The lowest normalised peak, or endurance while peaks are missing. */
  weakness: PowerBand;
  choices: Pick<Rider, 'focus' | 'weeklyHours' | 'weekdayMinutes'>;
  /** One TSS for each day from the first ride up to today. */
  dailyLoad: { firstDate: LocalDate; tss: readonly number[] } | null;
  rides: readonly RecentRide[];
  /** The rider's usual pace as coaching began. */
  tssPerHour: number | null;
  events: readonly SeasonEvent[];
  blocks: readonly Block[];
  notes: DayNotes;
}

const HARD = { intensityFactor: 0.85, fromS: 900, shareAboveTempo: 0.2 };
const BRISK_INTENSITY_FACTOR = 0.755;
const BARELY_BEGUN = 0.3;

export function effortOfRide({ purpose, completion, intensityFactor, movingS, zoneS }: RecentRide): Effort {
  if (isHardPurpose(purpose) && (completion ?? 1) >= BARELY_BEGUN) return 'hard';
  if (movingS < HARD.fromS) return 'easy';
  const hasHardTime = sum(zoneS.slice(3)) >= Math.max(HARD.fromS, HARD.shareAboveTempo * movingS);
  if (hasHardTime || (intensityFactor ?? 0) >= HARD.intensityFactor) return 'hard';
  return (intensityFactor ?? 0) >= BRISK_INTENSITY_FACTOR ? 'brisk' : 'easy';
}

export function inRiddenOrder(rides: readonly RecentRide[]): RecentRide[] {
  const keyOf = ({ localDate, startAt, id }: RecentRide): string => `${localDate} ${startAt} ${id}`;
  return [...rides].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export function diaryOf({ today, dailyLoad, rides }: CoachRecords): Diary {
  return {
    firstDay: dayOf(dailyLoad?.firstDate ?? today),
    tss: dailyLoad?.tss.slice() ?? [0],
    rides: rides.map((ride) => ({
      day: dayOf(ride.localDate),
      durationS: ride.movingS,
      effort: effortOfRide(ride),
      purpose: ride.purpose,
      level: ride.level,
      completion: ride.completion,
    })),
  };
}

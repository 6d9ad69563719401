import type { LocalDate } from '../../utils/localDate';
import type { Load } from '../metrics/trainingLoad';
import type { SeasonEvent } from '../records/season';
import type { WorkoutRider } from '../workouts';
import { isGoalRace, taperClashes, type TaperClash } from './eventDays';
import { adviseToday, forecast } from './forecast';
import { plannedWeekOf, type PlannedWeek } from './plannedWeek';
import type { CoachRecords } from './records';
import { standingOf } from './standing';
import type { TrainingTime } from './trainingTime';

const OUTLOOK_WEEKS = 4;
const FURTHEST_RACE_DAYS = 366;

/** All that Plan shows. */
export interface Outlook {
  date: LocalDate;
  hasRides: boolean;
  rider: WorkoutRider;
  time: TrainingTime;
  weeks: PlannedWeek[];
  /** Under way or still to come, in date order. */
  events: SeasonEvent[];
  clashes: TaperClash[];
  /** The next A race, if it is within a year. */
  goalRace: SeasonEvent | null;
  /** Each morning's load from today: up to that race, or else to the end of the four weeks. */
  projection: Load[];
}

export function outlookOf(records: CoachRecords): Outlook {
  const standing = standingOf(records);
  const { day, week, time } = standing.situation;
  const { events } = standing.season;
  const goal = events.find(
    (each) => isGoalRace(each) && each.first > day && each.first <= day + FURTHEST_RACE_DAYS,
  );
  const lastShown = week.monday + 7 * OUTLOOK_WEEKS - 1;
  const ahead = forecast(standing, adviseToday(standing).session, Math.max(lastShown, goal?.first ?? 0));
  return {
    date: records.today,
    hasRides: records.dailyLoad !== null,
    rider: records.rider,
    time,
    weeks: ahead.weeks.slice(0, OUTLOOK_WEEKS).map((each) => plannedWeekOf(each, standing, ahead)),
    events: events
      .filter(({ last }) => last >= day)
      .sort((a, b) => a.first - b.first)
      .map(({ event }) => event),
    clashes: taperClashes(events, day),
    goalRace: goal?.event ?? null,
    projection: ahead.days.slice(0, (goal?.first ?? lastShown) - day + 1).map(({ load }) => load),
  };
}

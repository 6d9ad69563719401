import type { LocalDate } from '../../utils/localDate';
import { sum } from '../../utils/numbers';
import type { Load } from '../metrics/trainingLoad';
import type { PowerBand } from '../records/rider';
import type { Block, SeasonEvent } from '../records/season';
import type { WorkoutRider } from '../workouts';
import { calibrationEndOf } from './baseLoad';
import { blockProgress, hardBandOf } from './blocks';
import { dayOf, weekdayOf } from './days';
import { adviseToday, forecast, type TodaysAdvice } from './forecast';
import { COMPLETED_FROM } from './hardSession';
import { plannedWeekOf, type PlannedDay, type PlannedWeek } from './plannedWeek';
import type { CoachRecords } from './records';
import { isTest, type Session } from './session';
import { standingOf, type Standing } from './standing';
import { SHORTEST_RIDE_MIN, type TrainingTime } from './trainingTime';
import { BUILD_WEEKS } from './weeks';

const REVIEW_DAYS = 14;
const ON_PLAN = { from: 0.8, to: 1.2 };

export interface BlockSummary {
  block: Block;
  /** Of the sessions in its own band. */
  riddenCount: number;
  completedCount: number;
}

export interface ActiveBlock extends BlockSummary {
  /** Null while it waits for a run of build weeks. */
  position: { week: number; of: number } | null;
}

export interface Ridden extends Pick<PlannedDay, 'rides' | 'doneTss'> {
  verdict: 'unplanned' | 'onRestDay' | 'begun' | 'under' | 'onPlan' | 'over';
}

/** All that Today shows. */
export interface Briefing extends TodaysAdvice {
  date: LocalDate;
  hasRides: boolean;
  rider: WorkoutRider;
  choices: CoachRecords['choices'];
  time: TrainingTime;
  statedMinutes: number | null;
  isUnwell: boolean;
  load: Load;
  ridden: Ridden | null;
  tomorrow: { session: Session; load: Load };
  week: PlannedWeek;
  /** From 1, while the coach is still learning the rider's normal week. */
  calibrationDay: number | null;
  activeBlock: ActiveBlock | null;
  endedBlock: BlockSummary | null;
  nextWeakness: PowerBand;
  nextEvent: SeasonEvent | null;
  /** Blocks that have opened or closed since they were stored. */
  changedBlocks: Block[];
}

function summaryOf(block: Block, { rides, today }: CoachRecords): BlockSummary {
  const sessions = rides.filter(
    ({ localDate, purpose }) =>
      localDate >= block.startDate &&
      localDate <= (block.endDate ?? today) &&
      purpose === hardBandOf(block.weakness),
  );
  const completedCount = sessions.filter(({ completion }) => (completion ?? 0) >= COMPLETED_FROM).length;
  return { block, completedCount, riddenCount: sessions.length };
}

function activeBlockOf({ blocks, weeks, records, situation }: Standing): ActiveBlock | null {
  const block = blocks.at(-1);
  if (block?.status !== 'active') return null;
  const week = blockProgress(dayOf(block.startDate), weeks).buildWeeks;
  const of = week + BUILD_WEEKS - situation.week.buildsInARow;
  return { ...summaryOf(block, records), position: week > 0 && of > 1 ? { week, of } : null };
}

function endedBlockOf({ blocks, records, situation }: Standing): BlockSummary | null {
  const worthReviewing = blocks
    .slice(-3)
    .filter(({ endDate }) => endDate !== null && situation.day - dayOf(endDate) <= REVIEW_DAYS)
    .map((block) => summaryOf(block, records))
    .filter(
      ({ block, riddenCount }) =>
        riddenCount > 0 || dayOf(block.endDate ?? block.startDate) - dayOf(block.startDate) >= 7,
    );
  return worthReviewing.at(-1) ?? null;
}

function riddenToday(
  { rides, doneTss }: PlannedDay,
  session: Session,
  { dailyLoad, today }: CoachRecords,
): Ridden | null {
  if (rides.length === 0) return null;
  const judged = (verdict: Ridden['verdict']): Ridden => ({ rides, doneTss, verdict });
  // A first ride, a test and a race have no target to miss.
  if (
    (dailyLoad?.firstDate === today && sum(rides.map(({ movingS }) => movingS)) >= SHORTEST_RIDE_MIN * 60) ||
    session.kind === 'race' ||
    rides.some(({ purpose }) => isTest(purpose))
  )
    return judged('unplanned');
  if (session.tss === 0) return judged('onRestDay');
  const share = doneTss / session.tss;
  const isTheSession = ({ completion, purpose }: (typeof rides)[number]): boolean =>
    purpose === session.workout?.purpose && (completion ?? 0) >= 0.5;
  // A ride to the shops leaves the day's session still to do.
  if (share < 0.5 && !rides.some(isTheSession)) return judged('begun');
  return judged(share < ON_PLAN.from ? 'under' : share > ON_PLAN.to ? 'over' : 'onPlan');
}

export function briefingOf(stored: CoachRecords): Briefing {
  const standing = standingOf(stored);
  const { records, season, blocks } = standing;
  const { day, week, load, time, statedS, unwellOn } = standing.situation;
  const advice = adviseToday(standing);
  const ahead = forecast(standing, advice.session, Math.max(day + 1, week.monday + 6));
  const planned = plannedWeekOf(week, standing, ahead);
  const [nextEvent] = season.events.filter(({ first }) => first > day).sort((a, b) => a.first - b.first);
  return {
    ...advice,
    date: records.today,
    hasRides: records.dailyLoad !== null,
    rider: records.rider,
    choices: records.choices,
    time,
    statedMinutes: statedS === null ? null : statedS / 60,
    isUnwell: unwellOn === day,
    load,
    ridden: riddenToday(planned.days[weekdayOf(day)], advice.session, records),
    tomorrow: ahead.days[1],
    week: planned,
    calibrationDay: day <= calibrationEndOf(season.start) ? day - season.start + 1 : null,
    activeBlock: activeBlockOf(standing),
    endedBlock: endedBlockOf(standing),
    nextWeakness: records.weakness,
    nextEvent: nextEvent?.event ?? null,
    changedBlocks: blocks.filter((block, index) => block !== records.blocks[index]),
  };
}

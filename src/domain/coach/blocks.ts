import { derivedId } from '../../utils/derivedId';
import type { LocalDate } from '../../utils/localDate';
import { curveValueAt } from '../metrics/curve';
import type { PowerBand } from '../records/rider';
import type { Block } from '../records/season';
import { dateOf, dayOf, daysFrom, type Day } from './days';
import { hardDaysBetween, ridesBetween, tssBetween, type Diary } from './diary';
import { BUILD_WEEKS, type Week } from './weeks';

const IDLE_DAYS = 14;
const LONGEST_BLOCK_DAYS = 84;
const AWAY_DAYS = 42;
const FEWEST_BUILD_WEEKS = 2;
const FEWEST_HARD_DAYS = 2;

/** The length of the best effort that shows whether a block worked. */
export const BENCHMARK_S: Record<PowerBand, number> = {
  anaerobic: 60,
  vo2: 300,
  threshold: 1200,
  tempo: 1200,
  endurance: 1200,
};

export const hardBandOf = (band: PowerBand): PowerBand => (band === 'endurance' ? 'tempo' : band);

/** Two devices that open one block make one record. */
export const blockIdOf = (startDate: LocalDate, ordinal: number): string =>
  derivedId(`block ${startDate} ${ordinal}`);

export function inBlockOrder(blocks: readonly Block[]): Block[] {
  return [...blocks].sort((a, b) =>
    a.startDate === b.startDate ? a.ordinal - b.ordinal : a.startDate < b.startDate ? -1 : 1,
  );
}

interface Opening extends Pick<Block, 'weakness' | 'startDate' | 'pickedByRider'> {
  curve: readonly number[];
}

export function newBlock(earlier: readonly Block[], { curve, ...opening }: Opening): Block {
  const ordinal = 1 + (earlier.findLast(({ startDate }) => startDate === opening.startDate)?.ordinal ?? -1);
  return {
    ...opening,
    id: blockIdOf(opening.startDate, ordinal),
    ordinal,
    weeks: BUILD_WEEKS,
    status: 'active',
    endDate: null,
    beforeW: curveValueAt(curve, BENCHMARK_S[opening.weakness]),
  };
}

const latestEndOf = ({ startDate, endDate }: Block): Day =>
  endDate === null ? dayOf(startDate) + LONGEST_BLOCK_DAYS : dayOf(endDate);

/** Blocks open while the app is in use, so their latest unbroken run tells since when a plan was followed. */
export function coachedSinceOf(blocks: readonly Block[], today: Day): Day {
  let since = today;
  for (
    let index = blocks.length - 1;
    index >= 0 && since - latestEndOf(blocks[index]) <= AWAY_DAYS;
    index--
  ) {
    since = Math.min(since, dayOf(blocks[index].startDate));
  }
  return since;
}

/** A block ends with its run of build weeks. After only one of them it starts over instead. */
export function blockProgress(start: Day, weeks: readonly Week[]): { buildWeeks: number; end: Day | null } {
  let buildWeeks = 0;
  for (const week of weeks.slice(Math.max(0, Math.floor((start - weeks[0].monday) / 7)))) {
    if (week.type === 'build') buildWeeks++;
    else if (buildWeeks >= FEWEST_BUILD_WEEKS || week.monday - start >= LONGEST_BLOCK_DAYS)
      return { buildWeeks, end: week.monday - 1 };
    else buildWeeks = 0;
  }
  return { buildWeeks, end: null };
}

interface Evidence {
  today: Day;
  /** Up to the one that holds today. */
  weeks: readonly Week[];
  diary: Diary;
  weakness: PowerBand;
  curve: readonly number[];
}

function reviewed(block: Block, { today, weeks, diary, weakness, curve }: Evidence): Block {
  const start = dayOf(block.startDate);
  const { end } = blockProgress(start, weeks);
  const idleOn = daysFrom(start + IDLE_DAYS - 1, end ?? today - 1).find(
    (day) => tssBetween(diary, day - IDLE_DAYS + 1, day) === 0,
  );
  if (idleOn !== undefined) return { ...block, status: 'abandoned', endDate: dateOf(idleOn) };
  if (end !== null) {
    const wasRidden = hardDaysBetween(diary, start, end).length >= FEWEST_HARD_DAYS;
    return { ...block, status: wasRidden ? 'done' : 'abandoned', endDate: dateOf(end) };
  }
  // Until its work has begun, a block follows what imported rides or a test reveal.
  const hasBegun =
    today >= start + 7 ||
    ridesBetween(diary, start, today).some(({ purpose }) => purpose === hardBandOf(block.weakness));
  if (hasBegun || block.pickedByRider || weakness === block.weakness) return block;
  return { ...block, weakness, beforeW: curveValueAt(curve, BENCHMARK_S[weakness]) };
}

/** The blocks as they stand today: those that are over closed, and the next opened. The rest keep their identity. */
export function settleBlocks(stored: readonly Block[], evidence: Evidence): Block[] {
  const { today, weeks, diary, weakness, curve } = evidence;
  const blocks = stored.map((block, index): Block => {
    if (block.status !== 'active') return block;
    const settled = reviewed(block, evidence);
    const next = stored.at(index + 1);
    return next && settled.status === 'active'
      ? { ...block, status: 'abandoned', endDate: next.startDate }
      : settled;
  });

  const last = blocks.at(-1);
  const week = weeks[weeks.length - 1];
  if (last?.status === 'active' || tssBetween(diary, today - IDLE_DAYS + 1, today) === 0) return blocks;
  let start = week.monday;
  if (last && today - latestEndOf(last) <= AWAY_DAYS) {
    if (week.type !== 'build') return blocks;
    start = Math.max(
      week.monday - 7 * (week.buildsInARow - 1),
      Math.min(today, latestEndOf(last) + 1),
      dayOf(last.startDate),
    );
  }
  return [...blocks, newBlock(blocks, { weakness, curve, startDate: dateOf(start), pickedByRider: false })];
}

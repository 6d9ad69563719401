import type { Database, Reader, Transaction } from '../../db/database';
import { coachRepository } from '../../db/repositories/coachRepository';
import { fitnessRepository } from '../../db/repositories/fitnessRepository';
import { blockRepository, eventRepository } from '../../db/repositories/seasonRepository';
import { versionRepository } from '../../db/repositories/versionRepository';
import { BENCHMARK_S, blockIdOf, coachedSinceOf, inBlockOrder, newBlock } from '../../domain/coach/blocks';
import { briefingOf, type Briefing } from '../../domain/coach/briefing';
import { dateOf, dayOf } from '../../domain/coach/days';
import { outlookOf, type Outlook } from '../../domain/coach/outlook';
import { RECENT_RIDE_DAYS, type CoachRecords, type DayNotes } from '../../domain/coach/records';
import { mergeBests } from '../../domain/metrics/bests';
import { curveValueAt } from '../../domain/metrics/curve';
import { CALIBRATION_DAYS } from '../../domain/metrics/trainingLoad';
import type { PowerBand } from '../../domain/records/rider';
import type { Block } from '../../domain/records/season';
import { shiftDate, type LocalDate } from '../../utils/localDate';
import { FITNESS_TABLES, type FitnessService } from '../rider/fitnessService';
import { readWorkoutRider } from '../workouts/workoutService';
import { EVENT_TABLES } from './eventService';

export const COACH_TABLES = [...FITNESS_TABLES, ...EVENT_TABLES, 'blocks'] as const;

// The test that closes a block falls in the recovery week after it.
const TEST_WITHIN_DAYS = 7;

export interface CoachService {
  briefing(date?: LocalDate): Promise<Briefing>;
  outlook(date?: LocalDate): Promise<Outlook>;
  /** Stores the blocks that have opened or closed, unless rides are still arriving from another device. */
  keepBlocks(): Promise<void>;
  /** Abandons the current block, and starts one of the rider's choice today. */
  startBlock(weakness: PowerBand): Promise<void>;
  /** The best watts at the block's benchmark duration, from its start to its closing test. */
  bestOfBlock(block: Block): Promise<number | null>;
  /** Each of these lasts until midnight. */
  swapTo(swap: DayNotes['swap']): void;
  setMinutes(minutes: number | null): void;
  setUnwell(isUnwell: boolean): void;
}

interface Dependencies {
  db: Database;
  fitness: FitnessService;
  notes: { getState(): DayNotes; setState(changes: Partial<DayNotes>): void };
  today(): LocalDate;
  isCatchingUp(): boolean;
}

async function storeBlock(tx: Transaction, block: Block): Promise<void> {
  const { id, ...fields } = block;
  const known = await versionRepository.get(tx, blockRepository.type, id);
  if (known?.deleted) {
    const ordinal = block.ordinal + 1;
    return storeBlock(tx, { ...block, ordinal, id: blockIdOf(block.startDate, ordinal) });
  }
  if (known) return blockRepository.update(tx, id, fields);
  // Time 0 lets whatever another device has since done to the same block win.
  return blockRepository.insert(tx, block, block.pickedByRider ? {} : { stamp: [0, tx.stamp[1]] });
}

async function readSeason(
  reader: Reader,
  today: LocalDate,
): Promise<Pick<CoachRecords, 'blocks' | 'events' | 'rides' | 'tssPerHour'>> {
  const blocks = inBlockOrder(await blockRepository.select(reader, 'WHERE start_date <= ?', [today]));
  const calibratedBy = dateOf(coachedSinceOf(blocks, dayOf(today)) + CALIBRATION_DAYS);
  return {
    blocks,
    events: await eventRepository.list(reader),
    rides: await coachRepository.ridesBetween(reader, shiftDate(today, -RECENT_RIDE_DAYS), today),
    tssPerHour: await coachRepository.tssPerHour(reader, calibratedBy < today ? calibratedBy : today),
  };
}

export function createCoachService({ db, fitness, notes, today, isCatchingUp }: Dependencies): CoachService {
  async function recordsOn(date: LocalDate): Promise<CoachRecords> {
    const [ability, dailyLoad, season] = await Promise.all([
      fitness.ability(date),
      fitness.dailyLoad(date),
      db.read((reader) => readSeason(reader, date)),
    ]);
    return {
      ...season,
      dailyLoad,
      today: date,
      rider: await readWorkoutRider(db, ability),
      ftpEstimated: ability.ftpEstimated,
      weakness: ability.peakProfile?.weakness ?? 'endurance',
      choices: ability.rider,
      notes: notes.getState(),
    };
  }

  const storeBlocks = (blocks: readonly Block[]): Promise<void> =>
    db.write(async (tx) => {
      for (const block of blocks) await storeBlock(tx, block);
    });

  /** A swap was chosen among the options of the day as it then stood, so any other note clears it. */
  function note(changes: Partial<DayNotes>): void {
    const { date, minutes } = notes.getState();
    notes.setState({ date: today(), minutes: date === today() ? minutes : null, swap: null, ...changes });
  }

  return {
    briefing: async (date = today()) => briefingOf(await recordsOn(date)),
    outlook: async (date = today()) => outlookOf(await recordsOn(date)),
    swapTo: (swap) => note({ swap }),
    setMinutes: (minutes) => note({ minutes }),
    setUnwell: (isUnwell) => note({ unwellOn: isUnwell ? today() : null }),

    async keepBlocks() {
      if (!isCatchingUp()) await storeBlocks(briefingOf(await recordsOn(today())).changedBlocks);
    },

    async startBlock(weakness) {
      const records = await recordsOn(today());
      const { changedBlocks, activeBlock } = briefingOf(records);
      const ended: Block[] = activeBlock
        ? [{ ...activeBlock.block, status: 'abandoned', endDate: records.today }]
        : [];
      const earlier = inBlockOrder([...records.blocks, ...changedBlocks]);
      const opening = { weakness, startDate: records.today, pickedByRider: true, curve: records.rider.curve };
      await storeBlocks([...changedBlocks, ...ended, newBlock(earlier, opening)]);
    },

    async bestOfBlock({ startDate, endDate, weakness }) {
      const until = endDate === null ? today() : shiftDate(endDate, TEST_WITHIN_DAYS);
      const { curve } = mergeBests(await fitnessRepository.curvesBetween(db, startDate, until));
      return curveValueAt(curve, BENCHMARK_S[weakness]);
    },
  };
}

import { openingLoad } from '../metrics/trainingLoad';
import type { Block } from '../records/season';
import { seasonStartOf } from './baseLoad';
import { coachedSinceOf, inBlockOrder, settleBlocks } from './blocks';
import { dayOf } from './days';
import { datedEvents } from './eventDays';
import { diaryOf, inRiddenOrder, type CoachRecords } from './records';
import type { Situation } from './situation';
import { trainingTimeOf } from './trainingTime';
import { weeksUpTo, type Season, type Week } from './weeks';

/** Where the rider stands this morning, worked out from the records alone. */
export interface Standing {
  /** In an order that does not depend on how they were stored. */
  records: CoachRecords;
  situation: Situation;
  season: Season;
  /** Up to the one that holds today. */
  weeks: Week[];
  blocks: Block[];
}

export function standingOf(stored: CoachRecords): Standing {
  const records = { ...stored, rides: inRiddenOrder(stored.rides), blocks: inBlockOrder(stored.blocks) };
  const { rider, choices, weakness, notes, tssPerHour } = records;
  const today = dayOf(records.today);
  const diary = diaryOf(records);
  const start = seasonStartOf(diary, today);
  const coachedSince = Math.max(start, coachedSinceOf(records.blocks, today));
  const unlimited = {
    start,
    today,
    coachedSince,
    events: datedEvents(records.events),
    capacityTss: Infinity,
  };

  const uncoached = weeksUpTo(coachedSince, unlimited, diary);
  const time = trainingTimeOf(choices, rider.guidance, {
    weeklyTss: uncoached[uncoached.length - 1].base,
    tssPerHour,
  });
  const season = { ...unlimited, capacityTss: time.capacityTss };
  const weeks = weeksUpTo(today, season, diary, uncoached.slice(0, -1));

  const blocks = settleBlocks(records.blocks, { today, weeks, diary, weakness, curve: rider.curve });
  const block = blocks.at(-1);
  const situation: Situation = {
    day: today,
    week: weeks[weeks.length - 1],
    load: openingLoad(diary.tss),
    diary,
    rider,
    ftpEstimated: records.ftpEstimated,
    focus: choices.focus,
    block: block
      ? { ...block, start: dayOf(block.startDate) }
      : { weakness, start: today, pickedByRider: false },
    time,
    statedS: notes.date === records.today && notes.minutes !== null ? notes.minutes * 60 : null,
    unwellOn: notes.unwellOn === null ? null : dayOf(notes.unwellOn),
  };
  return { records, situation, season, weeks, blocks };
}

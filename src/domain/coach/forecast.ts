import { CALIBRATION_DAYS, loadAfterDay, openingLoad, type Load } from '../metrics/trainingLoad';
import { advise, mustRecover } from './advice';
import { blockProgress } from './blocks';
import type { Day } from './days';
import { ridesBetween, tssOn, type Diary } from './diary';
import { isHardSession, sessionOf, type Session } from './session';
import { layOutWeek } from './shares';
import type { Situation } from './situation';
import type { Standing } from './standing';
import { swapsFor, type Swap, type SwapKey } from './swaps';
import { weekAfter, type Week } from './weeks';

export interface TodaysAdvice {
  /** The coach's pick, or the rider's swap for it. */
  session: Session;
  swaps: Swap[];
  swappedFor: SwapKey | null;
}

export function adviseToday({ situation, records }: Standing): TodaysAdvice {
  if (!records.dailyLoad) {
    const session = sessionOf(situation, { purpose: 'ramp_test' }, { key: 'noRides' });
    return { session, swaps: swapsFor(situation, session), swappedFor: null };
  }
  const { statedS } = situation;
  const layout = layOutWeek(situation);
  const advised = advise(situation, layout);
  if (statedS !== null && advised.workout && !mustRecover(situation)) {
    const usualS = advise({ ...situation, statedS: null }, layout).durationS;
    if (usualS > statedS && advised.reason.key !== 'tooShortForHard')
      advised.reason = { key: 'cutToFit', seconds: statedS };
    if (usualS === 0) advised.reason = { key: 'broughtForward', seconds: statedS };
  }
  const swaps = swapsFor(situation, advised);
  const chosen = swaps.find(({ key }) => records.notes.date === records.today && key === records.notes.swap);
  return { session: chosen?.session ?? advised, swaps, swappedFor: chosen?.key ?? null };
}

export interface ForecastDay {
  day: Day;
  session: Session;
  /** As the day opens. */
  load: Load;
}

export interface Forecast {
  /** Today first. */
  days: ForecastDay[];
  /** This week first. */
  weeks: Week[];
}

function pencilIn(diary: Diary, day: Day, session: Session): void {
  diary.tss[day - diary.firstDay] = session.tss;
  if (session.tss === 0) return;
  diary.rides.push({
    day,
    durationS: session.durationS,
    effort: isHardSession(session) ? 'hard' : 'easy',
    purpose: session.workout?.purpose ?? null,
    level: session.workout?.level ?? null,
    completion: 1,
  });
}

/** Today's rule run forward to `lastDay`, for a rider who does as it says. */
export function forecast(standing: Standing, todays: Session, lastDay: Day): Forecast {
  const { season, records, blocks } = standing;
  const { day: today, diary: lived } = standing.situation;
  const diary = { ...lived, tss: lived.tss.slice(), rides: lived.rides.slice() };
  if (ridesBetween(diary, today, today).length === 0) pencilIn(diary, today, todays);

  const weeks = standing.weeks.slice();
  const situation: Situation = { ...standing.situation, diary, statedS: null };
  const days = [{ day: today, session: todays, load: situation.load }];
  let layout = layOutWeek(situation);
  let isBlockOver = blocks.length > 0 && blocks[blocks.length - 1].status !== 'active';
  for (let day = today + 1; day <= lastDay; day++) {
    diary.tss.push(0);
    situation.day = day;
    situation.ftpEstimated &&= days[days.length - 1].session.workout?.purpose !== 'ramp_test';
    // While the first days still seed the averages, each new one changes them all.
    situation.load =
      diary.tss.length <= CALIBRATION_DAYS + 1
        ? openingLoad(diary.tss)
        : loadAfterDay(situation.load, tssOn(diary, day - 1));
    if (day > situation.week.monday + 6) {
      weeks.push((situation.week = weekAfter(situation.week, season, diary)));
      isBlockOver ||= blockProgress(situation.block.start, weeks).end !== null;
      if (isBlockOver && situation.week.type === 'build') {
        situation.block = { weakness: records.weakness, start: day, pickedByRider: false };
        isBlockOver = false;
      }
      layout = layOutWeek(situation);
    }
    const session = advise(situation, layout);
    days.push({ day, session, load: situation.load });
    pencilIn(diary, day, session);
  }
  return { days, weeks: weeks.slice(standing.weeks.length - 1) };
}

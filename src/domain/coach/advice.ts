import { formOf } from '../metrics/trainingLoad';
import { limitOn } from './dayRoles';
import { weekdayOf } from './days';
import { lengthOf, raceOn, taperOn, tripOn } from './eventDays';
import { hardSession } from './hardSession';
import type { Reason } from './reason';
import { enduranceRide, recoverySpin, restDay, sessionOf, type Session } from './session';
import { raceTss, shareOfWeek, type Share, type WeekLayout } from './shares';
import type { Situation } from './situation';
import { LONGEST_RIDE_S } from './trainingTime';
import { steadyRideTss } from './weekPattern';

export const RECOVERY_BELOW_FORM = -30;
const RACE_TSS_PER_HOUR = 70;
const GENTLE_LEVEL = -2;

export const mustRecover = ({ load }: Situation): boolean => formOf(load) < RECOVERY_BELOW_FORM;

function sessionFor(situation: Situation, share: Share): Session {
  const { day, week } = situation;
  const { tss, limitS, reason } = share;
  const race = taperOn(week.events, day);
  switch (share.role) {
    case 'hard':
      return hardSession(situation, share, limitOn(situation, day));
    case 'openers':
      return sessionOf(situation, { purpose: 'openers', tss, maxDurationS: limitS, variant: 0 }, reason);
    case 'afterRace':
      return recoverySpin(situation, limitS, reason);
    case 'gentle':
      return sessionOf(
        situation,
        { purpose: 'endurance', tss, maxDurationS: limitS, level: GENTLE_LEVEL },
        reason,
      );
    case 'long': {
      const ride = enduranceRide(situation, tss, limitS, reason);
      const isLong = ride.tss > 1.2 * steadyRideTss(week);
      return {
        ...ride,
        isLong,
        reason: { key: isLong ? 'longRide' : 'fillsWeek', targetTss: week.targetTss },
      };
    }
    default:
      return enduranceRide(
        situation,
        tss,
        limitS,
        race ? { key: 'taper', event: race.event.name, count: race.first - day } : reason,
      );
  }
}

/** The one rule behind Today and Plan: the first match wins. */
export function advise(situation: Situation, layout: WeekLayout): Session {
  const { day, week, load, statedS, unwellOn } = situation;
  if (mustRecover(situation)) {
    const reason: Reason = { key: 'forcedRecovery', form: formOf(load) };
    const limitS = unwellOn === day ? 0 : limitOn(situation, day);
    return limitS > 0 ? recoverySpin(situation, limitS, reason) : { ...restDay(reason), kind: 'recovery' };
  }
  if (unwellOn === day) return restDay({ key: 'unwell' });

  const race = raceOn(week.events, day);
  if (race) {
    const { event } = race;
    const tss = raceTss(week);
    const durationS = Math.round((12 * tss) / RACE_TSS_PER_HOUR) * 300;
    return {
      kind: 'race',
      workout: null,
      tss,
      durationS,
      event,
      reason: { key: 'raceDay', event: event.name },
    };
  }
  const trip = tripOn(week.events, day);
  if (trip && week.dayShares[weekdayOf(day)] === 0) {
    const { event } = trip;
    const reason: Reason = { key: 'tripDay', event: event.name, count: lengthOf(trip) };
    const ride = enduranceRide(
      situation,
      week.tripTssByDay[weekdayOf(day)],
      statedS ?? LONGEST_RIDE_S,
      reason,
    );
    return { ...ride, event, isLong: statedS === null };
  }

  const share = shareOfWeek(situation, layout);
  return 'rest' in share ? restDay(share.rest) : sessionFor(situation, share);
}

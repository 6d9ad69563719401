import { Refusal } from '../../utils/refusal';
import type { Lap, RideFacts } from '../records/ride';
import { samplesFrom, type Samples } from '../samples';
import type { Activity, Reading } from './activity';
import { fillSpeeds, forgetImpossible, gainOver, markPauses, settleOdometer, traceTrack } from './motion';
import { sportFrom } from './sport';
import { hasReadings } from './stretches';
import { bridgeableS, everySecond, timedReadings } from './timeline';

/** A file's recording in the app's own terms. What the file does not say is left to the importer. */
export interface ImportedRide extends Pick<Activity, 'name' | 'utcOffsetMin' | 'ftpW' | 'isUnfinished'> {
  facts: Pick<RideFacts, 'startAt' | 'kind' | 'type' | 'elapsedS' | 'distanceM' | 'gainM' | 'laps'>;
  samples: Samples;
}

// A ride that was saved longer than this after its last reading would seem to overlap the next one.
const MAX_LAST_PAUSE_S = 3000;
// Faster than all but the best runners.
const CYCLING_PACE_MS = 4.5;
// Later laps become one stretch to the finish.
const MAX_LAPS = 2000;
const PLAUSIBLE_FTP_W = { lowest: 40, highest: 700 };

function secondsOf(activity: Activity): Reading[] {
  const readings = timedReadings(activity);
  const bridgeS = bridgeableS(readings);
  forgetImpossible(readings);
  markPauses(readings, bridgeS);
  traceTrack(readings, bridgeS);
  const seconds = everySecond(readings, bridgeS);
  // A speed that is 0 throughout had no sensor.
  if (!seconds.some(({ speedMs }) => speedMs)) for (const reading of seconds) reading.speedMs = undefined;
  settleOdometer(seconds);
  fillSpeeds(seconds);
  return seconds;
}

function lapsOf(activity: Activity, rideStartS: number, elapsedS: number): Lap[] {
  const laps: Lap[] = [];
  for (const lap of activity.laps.slice(0, MAX_LAPS)) {
    const [startS, endS] = [laps.at(-1)?.endS ?? 0, lap.endS - rideStartS];
    if (endS > startS && endS <= elapsedS) laps.push({ index: laps.length, startS, endS, label: lap.label });
  }
  return laps;
}

/** Another sport is refused, so that its power never reaches a cycling figure. */
export function rideFrom(activity: Activity): ImportedRide {
  const { name, utcOffsetMin, ftpW = NaN, isUnfinished, startS: statedStartS = NaN } = activity;
  const sport = sportFrom(activity.sport);
  if (!sport.isCycling) throw new Refusal('rideFiles.otherSport', { sport: sport.name });
  const seconds = secondsOf(activity);
  const last = seconds[seconds.length - 1];
  const distanceM = activity.distanceM || (last.distanceM ?? 0);
  if (
    sport.isDoubtful &&
    distanceM < CYCLING_PACE_MS * seconds.length &&
    !seconds.some(({ powerW }) => powerW)
  ) {
    throw new Refusal('rideFiles.unlikeRide');
  }
  const startS = seconds[0].timeS;
  const statedEndS = Math.round(statedStartS + (activity.elapsedS ?? NaN));
  const endedWhilePaused = statedEndS > last.timeS && statedEndS <= last.timeS + MAX_LAST_PAUSE_S;
  const elapsedS = (endedWhilePaused ? statedEndS : last.timeS + 1) - startS;
  for (const reading of seconds) reading.timeS -= startS;
  const samples = samplesFrom(seconds);
  return {
    name,
    utcOffsetMin,
    isUnfinished,
    ftpW: ftpW >= PLAUSIBLE_FTP_W.lowest && ftpW <= PLAUSIBLE_FTP_W.highest ? ftpW : undefined,
    samples,
    facts: {
      startAt: startS * 1000,
      kind: hasReadings(samples, 'lat') ? sport.kind : 'indoor',
      type: sport.type,
      elapsedS,
      distanceM,
      gainM: activity.gainM ?? gainOver(seconds),
      laps: lapsOf(activity, startS, elapsedS),
    },
  };
}

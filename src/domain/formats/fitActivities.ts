import type { ParsedFit } from 'fit-file-parser';
import { Refusal } from '../../utils/refusal';
import type { Activity } from '../activity/activity';
import { figureOf, readFit, readingOf, secondsOf } from './fitReader';

const MAX_SESSIONS = 100;

function pausesIn({ events = [] }: ParsedFit): Activity['pauses'] {
  const pauses: Activity['pauses'] = [];
  let stoppedS: number | null = null;
  for (const { event, event_type: type, timestamp } of events) {
    const atS = secondsOf(timestamp);
    if (event !== 'timer' || Number.isNaN(atS)) continue;
    if (String(type).startsWith('stop')) stoppedS ??= atS;
    else if (type === 'start' && stoppedS !== null) {
      pauses.push([stoppedS, atS]);
      stoppedS = null;
    }
  }
  return pauses;
}

function sportIn(message: { sport?: unknown; sub_sport?: unknown } | undefined): string {
  return [message?.sport, message?.sub_sport !== 'generic' && message?.sub_sport].filter(Boolean).join(' ');
}

/** One activity for each session: a triathlon has several, and an unfinished file has none. */
export function readFitActivities(bytes: Uint8Array): Activity[] {
  const { messages, isCutOff, failsChecksum } = readFit(bytes);
  const { sessions = [], laps = [], records = [], activity, file_ids: fileIds } = messages;
  const fileType = fileIds?.[0]?.type ?? 'activity';
  if (fileType !== 'activity')
    throw new Refusal(fileType === 'course' ? 'rideFiles.isRoute' : 'rideFiles.notActivity');
  // A file that was never finished has no true checksum to fail.
  if ((failsChecksum && sessions.length > 0) || sessions.length > MAX_SESSIONS)
    throw new Refusal('files.damaged');

  const whole: Activity = {
    sport: sportIn(messages.sports?.[0] ?? laps[0]),
    readings: records.map(readingOf),
    pauses: pausesIn(messages),
    laps: laps.slice(1).map((lap) => ({ endS: secondsOf(lap.start_time), label: 'none' })),
    utcOffsetMin:
      Math.round((secondsOf(activity?.local_timestamp) - secondsOf(activity?.timestamp)) / 900) * 15 + 0,
    isUnfinished: (isCutOff || failsChecksum) && !activity,
  };
  if (sessions.length === 0) return [whole];
  return sessions.map((session, index) => {
    const startS = secondsOf(session.start_time);
    const [fromS, toS] = [index > 0 ? startS : NaN, secondsOf(sessions[index + 1]?.start_time)];
    return {
      ...whole,
      sport: sportIn(session) || whole.sport,
      readings: whole.readings.filter(({ timeS }) => !(timeS < fromS || timeS >= toS)),
      startS,
      elapsedS: figureOf(session.total_elapsed_time),
      distanceM: figureOf(session.total_distance),
      gainM: figureOf(session.total_ascent),
      ftpW: figureOf(session.threshold_power ?? messages.zones_target?.functional_threshold_power),
    };
  });
}

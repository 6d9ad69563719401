import { sum } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';
import type { Sliced } from '../../utils/sliced';
import type { Activity, Reading } from '../activity/activity';
import { lapSchema } from '../records/ride';
import { decimalIn } from './text';
import { childOf, childrenOf, parseBulkXml, textOf, visitBelow, type XmlElement } from './xml';
import { readXmlPoint, secondsIn } from './xmlPoints';

const LONGEST_STOP_S = 6 * 3600;

function figureIn(parent: XmlElement | undefined, name: string): number | undefined {
  const value = decimalIn(textOf(childOf(parent, name)));
  return Number.isFinite(value) ? value : undefined;
}

/** What our own exports add to a track. */
function ownFacts(facts: XmlElement | undefined): Omit<Activity, 'sport' | 'readings'> {
  const startS = secondsIn(textOf(childOf(facts, 'start')));
  return {
    startS,
    utcOffsetMin: figureIn(facts, 'utcoffset'),
    elapsedS: figureIn(facts, 'elapsed'),
    distanceM: figureIn(facts, 'distance'),
    gainM: figureIn(facts, 'gain'),
    ftpW: figureIn(facts, 'ftp'),
    laps: childrenOf(facts, 'lap').map(({ attributes }) => ({
      endS: startS + decimalIn(attributes.end),
      label: lapSchema.shape.label.safeParse(attributes.label).data ?? 'none',
    })),
  };
}

/** Tracks are one recording, stopped and started again, until the sport changes or the night comes between. */
export function* readGpxActivities(text: string): Sliced<Activity[]> {
  const { root, itemsIn } = yield* parseBulkXml(text, ['trkpt', 'rtept', 'unlocated'], readXmlPoint);
  const readingsOf = (segment: XmlElement): Reading[] => {
    const own = [segment, ...childrenOf(segment, 'extensions')].flatMap(itemsIn);
    if (own.length > 0) own.reduce((first, next) => (next.timeS < first.timeS ? next : first)).resumes = true;
    return own;
  };
  const fileTitle = textOf(childOf(root, 'metadata', 'name'));
  const activities: Activity[] = [];
  for (const track of childrenOf(root, 'trk')) {
    const readings = childrenOf(track, 'trkseg').flatMap(readingsOf);
    if (readings.length === 0) continue;
    const sport = textOf(childOf(track, 'type'));
    const open = activities.at(-1);
    const isApart = Math.abs(readings[0].timeS - (open?.readings.at(-1)?.timeS ?? NaN)) > LONGEST_STOP_S;
    if (open && !isApart && (sport === '' || sport === open.sport)) {
      for (const reading of readings) open.readings.push(reading);
    } else {
      const name = textOf(childOf(track, 'name')) || fileTitle;
      activities.push({ ...ownFacts(childOf(track, 'extensions', 'cobblewatt')), name, sport, readings });
    }
  }
  if (activities.length > 0) return activities;
  throw new Refusal(childOf(root, 'rte') ? 'rideFiles.isRoute' : 'rideFiles.noReadings');
}

export function* readTcxActivities(text: string): Sliced<Activity[]> {
  const { root, itemsIn } = yield* parseBulkXml(text, ['trackpoint'], readXmlPoint);
  // A multisport session nests its activities deeper.
  const activities: XmlElement[] = [];
  visitBelow(root, activities, (found, name, element) => name === 'activity' && found.push(element));
  if (activities.length === 0)
    throw new Refusal(childOf(root, 'courses') ? 'rideFiles.isRoute' : 'rideFiles.notActivity');
  return activities.map((activity) => {
    const laps = childrenOf(activity, 'lap');
    return {
      sport: activity.attributes.Sport ?? '',
      readings: laps.flatMap((lap) => childrenOf(lap, 'track')).flatMap(itemsIn),
      laps: laps
        .slice(1)
        .map(({ attributes }) => ({ endS: secondsIn(attributes.StartTime ?? ''), label: 'none' })),
      distanceM: sum(laps.map((lap) => figureIn(lap, 'distancemeters') ?? 0)),
    };
  });
}

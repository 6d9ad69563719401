import { sum } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';
import type { Sliced } from '../../utils/sliced';
import type { Activity } from '../activity/activity';
import { lapSchema } from '../records/ride';
import { decimalIn } from './text';
import { childOf, childrenOf, parseBulkXml, textOf, visitBelow, type XmlElement } from './xml';
import { readXmlPoint, secondsIn } from './xmlPoints';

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

/** A GPX file is one recording, stopped and started again between its segments. */
export function* readGpxActivities(text: string): Sliced<Activity[]> {
  const { root, itemsIn } = yield* parseBulkXml(text, ['trkpt', 'rtept', 'unlocated'], readXmlPoint);
  const tracks = childrenOf(root, 'trk');
  const segments = tracks.flatMap((track) => childrenOf(track, 'trkseg'));
  const readings = segments.flatMap((segment) => {
    const own = [segment, ...childrenOf(segment, 'extensions')].flatMap(itemsIn);
    if (own.length > 0) own.reduce((first, next) => (next.timeS < first.timeS ? next : first)).resumes = true;
    return own;
  });
  if (readings.length === 0 && childOf(root, 'rte')) throw new Refusal('rideFiles.isRoute');
  return [
    {
      ...ownFacts(childOf(tracks[0], 'extensions', 'cobblewatt')),
      name: textOf(childOf(tracks[0], 'name')) || textOf(childOf(root, 'metadata', 'name')),
      sport: textOf(childOf(tracks[0], 'type')),
      readings,
    },
  ];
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

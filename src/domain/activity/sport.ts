import type { Ride, RideType } from '../records/ride';

export type Sport =
  | { isCycling: false; name: string }
  | {
      isCycling: true;
      type: RideType;
      kind: Ride['kind'];
      /** Filed under a word such as "Other", so the recording itself must look like a ride. */
      isDoubtful: boolean;
    };

/** Strava's older GPX exports give a number. */
const STRAVA_CODES = new Map([
  ['1', 'ride'],
  ['4', 'hiking'],
  ['9', 'running'],
  ['10', 'walking'],
  ['17', 'virtual ride'],
  ['18', 'e bike ride'],
]);

const CYCLING = /cycl|bik|\bride|mtb|gravel|spin/;
const OTHER_SPORTS =
  /motor|horse|\bruns?\b|running|jog|walk|hik|swim|ski|skat|snow|row|paddl|kayak|canoe|sail|surf|boat|driv|fly|golf|yoga|strength|elliptical/;
const RIDE_TYPE_WORDS: [RideType, RegExp][] = [
  ['ebike', /\be ?(bik|mountain|mtb|enduro)/],
  ['enduro', /enduro/],
  ['mtb', /mountain|mtb|downhill/],
  ['gravel', /gravel|cyclocross|mixed surface/],
];

/** From the words of any format: "cycling indoor_cycling", "Biking", "EMountainBikeRide". */
export function sportFrom(label: string): Sport {
  const words =
    STRAVA_CODES.get(label) ??
    label
      .slice(0, 60)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[_-]/g, ' ')
      .toLowerCase();
  if (OTHER_SPORTS.test(words)) return { isCycling: false, name: words };
  return {
    isCycling: true,
    type: RIDE_TYPE_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'road',
    kind: /indoor|virtual|spin/.test(words) ? 'indoor' : 'outdoor',
    isDoubtful: words !== '' && !CYCLING.test(words),
  };
}

import { utc } from '@date-fns/utc';
import { parseISO } from 'date-fns';
import { blankReading, type Reading } from '../activity/activity';
import type { Channel } from '../samples';
import { decimalIn } from './text';
import { textOf, visitBelow, type XmlElement } from './xml';

/** What GPX, TCX and their makers' extensions call each reading. TCX keeps heart rate in a bare `Value`. */
const ELEMENT_NAMES: Record<Channel, string[]> = {
  lat: ['latitudedegrees'],
  lon: ['longitudedegrees'],
  elevationM: ['ele', 'altitudemeters'],
  distanceM: ['odometer', 'distancemeters'],
  speedMs: ['speed'],
  heartRate: ['hr', 'heartrate', 'value'],
  cadence: ['cad', 'cadence'],
  powerW: ['power', 'powerinwatts', 'watts'],
};

const CHANNELS_BY_NAME = new Map(
  Object.entries(ELEMENT_NAMES).flatMap(([channel, names]) =>
    names.map((name) => [name, channel as Channel]),
  ),
);

// The spelling that every engine's own parser must read, which is many times faster than date-fns.
const USUAL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;

/** Whole epoch seconds of an ISO 8601 time, or NaN. A time without a zone is UTC, as GPX and TCX define it. */
export function secondsIn(text: string): number {
  if (USUAL_TIME.test(text)) return Math.floor(Date.parse(text) / 1000);
  const tidied = text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?(UTC|GMT|Z)$/, 'Z')
    .replace(/\s(?=[+-])/, '');
  return Math.floor(parseISO(tidied, { in: utc }).getTime() / 1000);
}

function readDetail(reading: Reading, name: string, element: XmlElement): void {
  const channel = CHANNELS_BY_NAME.get(name);
  if (channel) {
    const value = decimalIn(textOf(element));
    if (Number.isFinite(value)) reading[channel] = value;
  } else if (name === 'time') reading.timeS = secondsIn(textOf(element));
}

/** A GPX or TCX track point. */
export function readXmlPoint(element: XmlElement): Reading {
  const reading = blankReading(NaN);
  const { lat, lon } = element.attributes;
  if (lat && lon) {
    reading.lat = decimalIn(lat);
    reading.lon = decimalIn(lon);
  }
  visitBelow(element, reading, readDetail);
  return reading;
}

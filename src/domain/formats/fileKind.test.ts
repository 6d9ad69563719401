import { gzipSync, strToU8, zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser';
import { outingOf } from '../../../dev/routes/outings';
import { fitOf, gpxRide, rowsOf, tcxRide } from '../../../dev/routes/rideFiles';
import { gpxOf, road } from '../../../dev/routes/roads';
import { ergOf, zwoOf } from '../../../dev/workouts/examples';
import { fileKindOf, HEAD_BYTES } from './fileKind';

const START = '2024-05-04T09:00:00Z';
const ROWS = rowsOf(outingOf(1, 2000).samples);
const PLANNED = gpxOf('Loop', road([{ lengthM: 500 }]));
const RECORD = 20;

function fitCourse() {
  const encoder = new FitEncoder();
  encoder.writeMessage(0, [{ number: 0, size: 1, baseType: 0, value: 6 }]);
  for (let point = 0; point < 1000; point++)
    encoder.writeMessage(RECORD, [{ number: 5, size: 4, baseType: 0x86, value: point }], 1);
  return encoder.close();
}

test.each([
  ['a planned GPX', 'route', PLANNED],
  [
    'a planned GPX with a date',
    'route',
    PLANNED.replace('<trk>', `<metadata><time>${START}</time></metadata><trk>`),
  ],
  ['a GPX with times', 'rideOrRoute', gpxRide(START, ROWS)],
  ['a GPX with times, in UTF-16', 'rideOrRoute', Buffer.from(`\ufeff${gpxRide(START, ROWS)}`, 'utf16le')],
  ['a GPX whose track is far down', 'rideOrRoute', `<gpx>${'<wpt lat="1" lon="1"/>'.repeat(20_000)}</gpx>`],
  ['a TCX activity', 'ride', tcxRide(START, ROWS)],
  ['a TCX course', 'route', '<TrainingCenterDatabase><Activities/><Courses><Course>'],
  [
    'a FIT activity',
    'ride',
    fitOf(
      START,
      Array.from({ length: 1000 }, (_, timeS) => [RECORD, timeS]),
    ),
  ],
  ['a FIT course', 'route', fitCourse()],
  ['a gzipped file', 'ride', gzipSync(strToU8(tcxRide(START, ROWS)))],
  ['an archive', 'ride', zipSync({ 'a.tcx': strToU8(tcxRide(START, ROWS)) })],
  ['a ZWO file', 'workout', zwoOf('<SteadyState Duration="60" Power="1"/>')],
  ['an ERG file', 'workout', ergOf('MINUTES WATTS', '0 100\n5 100')],
  ['a letter', 'unknown', 'Dear rider'],
  ['an empty file', 'unknown', ''],
])('%s is taken as %s', (_, kind, content) => {
  const bytes = typeof content === 'string' ? strToU8(content) : new Uint8Array(content);
  expect(fileKindOf(bytes.subarray(0, HEAD_BYTES))).toBe(kind);
});

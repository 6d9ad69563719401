import { gunzipSync, gzipSync } from 'node:zlib';
import { outingOf } from '../../dev/routes/outings';
import { draftOf } from '../../dev/testing/ridden';
import { packSamples, sampleAt } from '../domain/samples';
import { runToEnd } from '../utils/sliced';
import { readWatchJournal, writeWatchJournal } from './watchJournal';

const ID = '0b1f6c1e-7a52-4c0e-9d57-3f1f3c2a9b10';

/** As another watch would write it from the manual. */
const plainJournal = () => ({
  version: 1,
  ride: {
    id: ID,
    startAt: 1781078400000,
    utcOffsetMin: 120,
    type: 'enduro',
    elapsedS: 61,
    distanceM: 14.2,
    gainM: 0,
    gainApproximate: false,
    laps: [{ index: 0, startS: 0, endS: 2, label: 'liaison' }],
  },
  samples: {
    timeS: [0, 1, 60],
    breakRows: [2],
    heartRate: [121, null, 118],
    lat: [50.85, 50.850064, 50.851],
    lon: [3.6, 3.6, 3.6],
  },
});
const read = (bytes) => runToEnd(readWatchJournal(ID, bytes));
const packed = (journal) => new Uint8Array(gzipSync(JSON.stringify(journal)));

test('a ride comes out of its journal exactly as it went in', () => {
  const { samples, distanceM } = outingOf(3, 30_000);
  samples.trackBreak[40] = 1;
  const ride = draftOf('2026-06-01T09:00:00Z', samples, { id: ID, distanceM });
  const copy = read(writeWatchJournal(ride));
  expect(Buffer.from(packSamples(copy.samples)).equals(packSamples(samples))).toBe(true);
  expect(copy.facts).toEqual({
    ...ride.facts,
    name: '',
    kind: 'outdoor',
    origin: 'recorded',
    device: 'watch',
  });
});

test('the documented form is read and written, and fields that a later watch adds are ignored', () => {
  const ride = read(packed({ ...plainJournal(), battery: 40 }));
  expect(sampleAt(ride.samples, 1)).toMatchObject({ heartRate: null, powerW: null, lat: 50.850064 });
  expect(sampleAt(ride.samples, 2)).toMatchObject({ timeS: 60, trackBreak: true });
  expect(JSON.parse(String(gunzipSync(writeWatchJournal(ride))))).toEqual(plainJournal());
});

test('a later version asks for an update', () => {
  expect(() => read(packed({ version: 2 }))).toThrow('watch.journal.newer');
});

test.each([
  ['another ride’s id', ({ ride }) => (ride.id = ID.replace('0b', '1b'))],
  ['an unknown type', ({ ride }) => (ride.type = 'unicycle')],
  ['a lap beyond the end', ({ ride }) => (ride.laps[0].endS = 99)],
  ['time that runs backwards', ({ samples }) => samples.timeS.reverse()],
  ['a short column', ({ samples }) => samples.lat.pop()],
  ['a position off the globe', ({ samples }) => (samples.lat[0] = 91)],
  ['text for a number', ({ samples }) => (samples.heartRate[0] = '121')],
])('a journal with %s is damaged', (_, spoil) => {
  const journal = plainJournal();
  spoil(journal);
  expect(() => read(packed(journal))).toThrow('watch.journal.damaged');
});

test('no cut or flipped byte gives a different ride', () => {
  const bytes = packed(plainJournal());
  const outcomeOf = (spoilt) => {
    try {
      return read(spoilt);
    } catch (error) {
      return error.key;
    }
  };
  for (let at = 0; at < bytes.length; at++) {
    expect(outcomeOf(bytes.subarray(0, at))).toBe('watch.journal.damaged');
    expect(['watch.journal.damaged', read(bytes)]).toContainEqual(outcomeOf(bytes.with(at, bytes[at] ^ 16)));
  }
});

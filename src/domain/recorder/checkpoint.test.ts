import { REPLAY_START_AT } from '../../../dev/recording/replay';
import { readCheckpoint } from './checkpoint';
import firstRelease from './checkpoints.v1.json';
import { record, recover } from './recorder';
import { NOTHING_SENSED } from './second';
import { viewOf } from './viewOf';

// A ride can be waiting in its journal while the app is updated.
test.each(['indoor', 'outdoor'])('an %s checkpoint of the first release still resumes', (kind) => {
  const at = (timeS) => ({ wallMs: REPLAY_START_AT + (100 + timeS) * 1000, monotonicMs: timeS * 1000 });
  const sensed = { ...NOTHING_SENSED, powerW: 200, pressureHpa: 1000 };
  const heading = { lon: 3.6, accuracyM: 4, altitudeM: 40, speedMs: 5, headingDeg: 0 };
  let { recorder } = recover(readCheckpoint(JSON.stringify(firstRelease[kind])).recorder, at(0), null);
  const found = viewOf(recorder);
  expect(found).toMatchObject({ pause: 'held', timerS: 20, laps: [{ endS: 20 }] });

  for (let timeS = 0; timeS <= 10; timeS++) {
    const fixes = [{ ...heading, at: at(timeS).wallMs, lat: 50.83 + timeS * 0.000045 }];
    ({ recorder } = record(recorder, { now: at(timeS), sensed, fixes, command: { type: 'resume' } }, null));
  }
  expect(viewOf(recorder)).toMatchObject({ status: 'riding', timerS: 30, gainM: found.gainM });
  expect(viewOf(recorder).distanceM - found.distanceM).toBeCloseTo(kind === 'indoor' ? 41 : 50, -1);
});

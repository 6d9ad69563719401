import fc from 'fast-check';
import { modelRider, planOf, stepAt } from '../../../../dev/workouts/examples';
import { generateWorkout } from '..';
import { sum } from '../../../utils/numbers';
import { advance, command, startPlayer } from './player';
import { viewOf } from './playerView';
import { AS_WRITTEN, planAsRidden } from './timeline';

function play(plan) {
  let player = startPlayer(plan, AS_WRITTEN, 0);
  const cues = [];
  const view = () => viewOf(player, true);
  const tickAt = (timerS, readings = {}) => {
    const result = advance(player, {
      timerS,
      isRiding: true,
      powerW: view().ergWatts,
      cadence: 90,
      ...readings,
    });
    player = result.player;
    if (result.cue) cues.push(`${timerS} ${result.cue}`);
    return view().ergWatts;
  };
  return {
    view,
    cues,
    tickAt,
    pedal: (seconds, readings) => Array.from({ length: seconds }, () => tickAt(player.timerS + 1, readings)),
    send: (order) => void (player = command(player, order)),
    asRidden: () => planAsRidden(plan, player.adjustments, player.timerS),
  };
}

test('it counts down to each step and announces it once, even if the timer is corrected backwards', () => {
  const ride = play(planOf(stepAt(10, 150), stepAt(20, 300)));
  ride.pedal(11);
  ride.tickAt(8);
  ride.pedal(25);
  expect(ride.cues).toEqual([
    '7 countdown',
    '8 countdown',
    '9 countdown',
    '10 step',
    '27 countdown',
    '28 countdown',
    '29 countdown',
    '30 step',
  ]);
  expect(ride.view()).toMatchObject({ current: null, ergWatts: null });
});

test('a ramp slides, a free step lets go, and a text cue shows for a while', () => {
  const ride = play(
    planOf(
      stepAt(100, 100, { targetHighW: 200, ramp: 'down', cues: [{ atS: 20, text: 'Relax' }] }),
      stepAt(60, null),
    ),
  );
  expect([ride.tickAt(25), ride.view().current.text]).toEqual([175, 'Relax']);
  expect([ride.tickAt(50), ride.view().current.text]).toEqual([150, null]);
  expect(ride.tickAt(100)).toBeNull();
});

test('the ride’s copy of the plan records skips, extensions and intensity', () => {
  const ride = play(planOf(stepAt(100, 150), stepAt(100, 300), stepAt(100, 200), stepAt(100, 100)));
  ride.pedal(40);
  ride.send({ type: 'skip' });
  ride.send({ type: 'extend' });
  ride.pedal(80);
  ride.send({ type: 'intensity', byPct: -10 });
  expect(ride.view()).toMatchObject({ ergWatts: 270, current: { leftS: 80, next: { targetLowW: 180 } } });
  ride.pedal(110);
  expect(ride.asRidden().steps.map(({ riddenS, intensity }) => [riddenS, intensity])).toEqual([
    [40, undefined],
    [160, 0.95],
    [30, 0.9],
    [0, undefined],
  ]);
});

test('power is held against the target as a three-second mean, and a silent meter shows nothing', () => {
  const ride = play(planOf(stepAt(60, 200)));
  for (const powerW of [900, 150, 260, 190]) ride.pedal(1, { powerW });
  expect(ride.view().smoothPowerW).toBe(200);
  ride.pedal(1, { powerW: null });
  expect(ride.view().smoothPowerW).toBeNull();
});

describe('a collapsing cadence', () => {
  const steady = (extras) => play(planOf(stepAt(600, 300, extras)));

  test('releases the load after 3 s under 50 rpm, and it ramps back over 10 s', () => {
    const ride = steady();
    expect([90, 75, 60, 48, 45, 40, 40].flatMap((cadence) => ride.pedal(1, { cadence }))).toEqual([
      300, 300, 300, 300, 300, 300, 30,
    ]);
    expect(ride.view().spinUpRpm).toBe(60);
    expect(ride.pedal(14, { cadence: 80 })).toEqual([
      30, 30, 30, 30, 57, 84, 111, 138, 165, 192, 219, 246, 273, 300,
    ]);
  });

  test('is not read into a missing sensor, one stuck at zero, or a low-cadence drill', () => {
    const lost = steady();
    lost.pedal(5);
    expect(new Set(lost.pedal(20, { cadence: null }))).toEqual(new Set([300]));
    expect(new Set(steady().pedal(20, { cadence: 0 }))).toEqual(new Set([300]));
    const drill = steady({ cadenceRpm: 50 });
    drill.pedal(5);
    expect(new Set(drill.pedal(20, { cadence: 47 }))).toEqual(new Set([300]));
  });

  test('is still caught when the rider cannot get going after a pause', () => {
    const ride = steady();
    ride.pedal(20);
    ride.tickAt(20, { isRiding: false });
    expect(Math.max(...ride.pedal(30, { cadence: 35 }))).toBeLessThan(150);
  });
});

describe('the ramp test', () => {
  const rampTest = () => play(generateWorkout({ purpose: 'ramp_test' }, modelRider({ ftpW: 150 })));
  const stepType = (ride) => ride.view().current.step.type;

  test('keeps rising for a rider who is stronger than their FTP said, and ends when the pedals stall', () => {
    const ride = rampTest();
    expect(ride.pedal(300 + 16 * 60 + 30).at(-1)).toBe(400);
    ride.pedal(4, { cadence: 40 });
    expect(stepType(ride)).toBe('cooldown');
  });

  test('ends when the power fades, but not for a moment’s dip or a silent trainer', () => {
    const ride = rampTest();
    ride.pedal(420);
    ride.pedal(10, { powerW: 50 });
    ride.pedal(30, { powerW: null, cadence: null });
    expect(stepType(ride)).toBe('work');
    ride.pedal(16, { powerW: 50 });
    expect(stepType(ride)).toBe('cooldown');
  });

  test('outlasts a trainer that drops out just as the top step ends', () => {
    const ride = rampTest();
    ride.pedal(300 + 10 * 60 - 2);
    ride.pedal(4, { powerW: null, cadence: null });
    expect(stepType(ride)).toBe('work');
  });

  test('cannot be made easier', () => {
    const ride = rampTest();
    ride.pedal(310);
    ride.send({ type: 'intensity', byPct: -20 });
    ride.send({ type: 'extend' });
    expect(ride.view()).toMatchObject({ ergWatts: 80, current: { leftS: 50 } });
  });
});

test('whatever the rider presses, the target is sane and the ridden steps add up to the timer', () => {
  const action = fc.oneof(
    fc.record({ seconds: fc.integer({ min: 1, max: 150 }), cadence: fc.constantFrom(null, 30, 90) }),
    fc.constantFrom(
      { type: 'skip' },
      { type: 'extend' },
      { type: 'intensity', byPct: 40 },
      { type: 'intensity', byPct: -40 },
      { type: 'erg', isOn: false },
      { type: 'erg', isOn: true },
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('vo2', 'ramp_test'),
      fc.array(action, { maxLength: 40, size: 'max' }),
      (purpose, actions) => {
        const ride = play(generateWorkout({ purpose, durationS: 1200 }, modelRider()));
        for (const each of actions) {
          if ('type' in each) ride.send(each);
          else ride.pedal(each.seconds, each);
          expect(ride.view().ergWatts ?? 30).toBeGreaterThanOrEqual(30);
        }
        const { timerS, timeline } = ride.view();
        expect(sum(ride.asRidden().steps.map(({ riddenS }) => riddenS))).toBe(
          Math.min(timerS, timeline.startsS.at(-1)),
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

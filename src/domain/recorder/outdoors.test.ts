import { pressureAt } from '../../../dev/recording/receiver';
import { startReplay } from '../../../dev/recording/replay';
import { measureLegs, recordLive } from '../../../dev/recording/syntheticRides';
import { seededRandom } from '../../../dev/seededRandom';
import { metresBetween } from '../geo';
import { moved } from '../track/kalman';

const changeFixes = (seconds, change) =>
  seconds.map((second, timeS) => {
    const changes = change(second.fix, timeS);
    return { ...second, fix: changes === null ? null : { ...second.fix, ...changes } };
  });
const withOutage = (seconds, afterS, untilS) =>
  changeFixes(seconds, (_, timeS) => (timeS > afterS && timeS < untilS ? null : {}));
const withoutBarometer = (seconds, fromS = 0, toS = Infinity) =>
  seconds.map((second, timeS) => (timeS >= fromS && timeS < toS ? { ...second, pressureHpa: null } : second));
const breaksIn = (samples) => samples.filter(({ trackBreak }) => trackBreak).map(({ timeS }) => timeS);
const expectNear = (actual, expected, tolerance) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);

describe('auto-pause', () => {
  const stopAndGo = measureLegs([
    { forS: 30, speedMs: 5 },
    { forS: 20, speedMs: 0 },
    { forS: 10, speedMs: 2.5 },
  ]);

  test('three slow seconds pause and stay counted; two fast fixes resume and both count', () => {
    const { views, cues, samples } = recordLive(stopAndGo);
    expect(views[32].status).toBe('riding');
    expect(views[33]).toMatchObject({ pause: 'auto', timerS: 33, speedMs: 0 });
    const { distanceM, position } = views[33];
    expect(views[51]).toMatchObject({ pause: 'auto', timerS: 33, distanceM, position });
    expect(views[52]).toMatchObject({ status: 'riding', timerS: 35 });
    expect(cues).toEqual(['pause', 'resume']);
    expect(breaksIn(samples)).toEqual([]);
  });

  test('switched off, the timer runs through a stop', () => {
    const { ride, cues } = recordLive(stopAndGo, { autoPause: false });
    expect([ride.timerS, cues]).toEqual([60, []]);
  });

  test('a shop stop with wandering fixes is one pause and adds no distance', () => {
    const random = seededRandom(5);
    const legs = [
      { forS: 30, speedMs: 5 },
      { forS: 600, speedMs: 0 },
    ];
    const wandering = (fix, timeS) => ({
      ...moved(fix, random.uniform(-10, 10), random.uniform(-10, 10)),
      accuracyM: 20,
      speedMs: timeS % 200 === 0 ? 2.4 : random.uniform(0, 0.8),
      headingDeg: random.uniform(0, 360),
    });
    const { ride, views, cues } = recordLive(
      changeFixes(measureLegs(legs), (fix, timeS) => (timeS > 30 ? wandering(fix, timeS) : {})),
    );
    expect(cues).toEqual(['pause']);
    expect(ride.distanceM - views[30].distanceM).toBeLessThan(10);
  });

  test('a climb too slow for the resume threshold resumes, and is credited', () => {
    const { ride, cues } = recordLive(
      measureLegs([
        { forS: 300, speedMs: 1.6, riseM: 58 },
        { forS: 20, speedMs: 0 },
        { forS: 2100, speedMs: 1.6, riseM: 403 },
      ]),
    );
    expect(cues).toEqual(['pause', 'resume']);
    expect(ride.timerS).toBe(2403);
    expectNear(ride.distanceM, 3840, 10);
    expectNear(ride.gainM, 461, 5);
  });

  test('silence after a slow fix is a stop, not a lost GPS', () => {
    const { views } = recordLive(withOutage(stopAndGo, 31, 51));
    expect(views[33].pause).toBe('auto');
    expect(views[45].outdoor.gps).toBe('good');
  });

  test.each([0, null])('a receiver whose speed is always %s still records', (speedMs) => {
    const seconds = changeFixes(measureLegs([{ forS: 100, speedMs: 6 }]), () => ({
      speedMs,
      headingDeg: null,
    }));
    const { ride, views, cues } = recordLive(seconds);
    expect(cues).toEqual([]);
    expectNear(ride.distanceM, 600, 6);
    expectNear(views[50].speedMs, 6, 0.1);
  });

  test('a rider who leaves a stop with no GPS and reappears at the next keeps the distance', () => {
    const legs = [30, 20, 200, 20].map((forS, index) => ({ forS, speedMs: index % 2 ? 0 : 5 }));
    expectNear(recordLive(withOutage(measureLegs(legs), 45, 255)).ride.distanceM, 1150, 10);
  });
});

describe('manual pause', () => {
  test('holds while the rider rolls on, and lets go once they have stopped and set off', () => {
    const legs = [30, 10, 10].map((forS, index) => ({ forS, speedMs: index === 1 ? 0 : 6 }));
    const { views, samples } = recordLive(measureLegs(legs), { commands: { 10: 'pause' } });
    expect(views[41]).toMatchObject({ pause: 'manual', timerS: 10, position: views[10].position });
    expect(views[42].status).toBe('riding');
    expect(breaksIn(samples)).toEqual([40]);
  });

  test('Resume overrules auto-pause for a rider who is pushing the bike', () => {
    const legs = [10, 60, 10, 10].map((forS, index) => ({ forS, speedMs: index % 2 ? 0.8 : 5 }));
    const { views } = recordLive(measureLegs(legs), { commands: { 15: 'resume' } });
    expect([14, 70, 85].map((timeS) => views[timeS].status)).toEqual(['paused', 'riding', 'paused']);
  });

  const liftDay = measureLegs([
    { forS: 500, speedMs: 3, riseM: 100 },
    { forS: 60, speedMs: 0 },
    { forS: 300, speedMs: 5, riseM: 440 },
    { forS: 400, speedMs: 8, riseM: -540 },
  ]);

  test.each([
    ['with a barometer', liftDay],
    ['on GPS altitude', withoutBarometer(liftDay)],
    ['with no GPS in the cabin', withOutage(liftDay, 560, 861)],
  ])('a lift under "Stay paused" adds nothing, %s', (_, seconds) => {
    const { ride } = recordLive(seconds, { commands: { 500: 'pause', 502: 'stayPaused', 860: 'resume' } });
    expectNear(ride.gainM, 100, 3);
    expectNear(ride.distanceM, 4700, 15);
  });
});

describe('weak GPS', () => {
  const steady = measureLegs([{ forS: 100, speedMs: 6 }]);

  test.each([[[50]], [[0]], [[1]], [[50, 51, 52, 53, 54, 55, 56, 57]]])(
    'wild fixes at %j s leave no trace',
    (wild) => {
      const { ride, samples } = recordLive(
        changeFixes(steady, (fix, timeS) =>
          wild.includes(timeS) ? { ...moved(fix, 5000, 0), accuracyM: 8 } : {},
        ),
      );
      expectNear(ride.distanceM, 600, 15);
      expect(Math.max(...samples.map(({ speedMs }) => speedMs))).toBeLessThan(8);
      expect(samples.filter((sample) => sample.lat && metresBetween(sample, steady[0].fix) > 700)).toEqual(
        [],
      );
      expect(breaksIn(samples)).toEqual([]);
    },
  );

  test('a tunnel is "No GPS", keeps its power, and is credited but not drawn', () => {
    const seconds = withOutage(measureLegs([{ forS: 200, speedMs: 8 }]), 50, 125);
    const { ride, views, samples, cues } = recordLive(seconds, { powerW: 200 });
    expect([52, 53, 54, 55].map((timeS) => views[timeS].speedMs)).toEqual([8, 6.4, 3.2, 0]);
    expect(views[100]).toMatchObject({ status: 'riding', timerS: 100, outdoor: { gps: 'lost' } });
    expect(cues).toEqual([]);
    expect(samples.filter(({ powerW }) => powerW === 200)).toHaveLength(200);
    expect(samples.slice(54, 124).filter(({ lat }) => lat !== undefined)).toEqual([]);
    expect(breaksIn(samples)).toEqual([124]);
    expectNear(ride.distanceM, 1600, 2);
  });

  test('a wrong first fix after a tunnel is passed over', () => {
    const seconds = changeFixes(steady, (fix, timeS) => (timeS === 60 ? moved(fix, 400, 0) : {}));
    expectNear(recordLive(withOutage(seconds, 20, 60)).ride.distanceM, 600, 2);
  });

  test.each([
    [30, 'weak', []],
    [31, 'lost', [59]],
  ])('fixes of %i m accuracy make the GPS %s', (accuracyM, gps, breaks) => {
    const { views, samples } = recordLive(
      changeFixes(steady, (_, timeS) => (timeS > 40 && timeS < 60 ? { accuracyM } : {})),
    );
    expect([views[50].outdoor.gps, breaksIn(samples)]).toEqual([gps, breaks]);
  });
});

describe('climbing', () => {
  const shaken = (legs) =>
    measureLegs(legs).map(({ fix }, timeS) => ({
      fix,
      pressureHpa: pressureAt(fix.altitudeM + (timeS % 2 ? 1 : -1) + (timeS % 360 === 99 ? 8 : 0)),
    }));
  const hill = [0, 100, 0].map((riseM) => ({ forS: 400, speedMs: 4, riseM }));

  test('a shaken barometer adds nothing to a flat hour or to a hill', () => {
    expect(recordLive(shaken([{ forS: 3600, speedMs: 7 }])).ride.gainM).toBe(0);
    const { ride } = recordLive(shaken(hill));
    expectNear(ride.gainM, 100, 5);
    expect(ride.gainApproximate).toBe(false);
  });

  test('GPS takes a change of weather out of both elevation and gain', () => {
    const { ride } = recordLive(
      measureLegs([{ forS: 7200, speedMs: 7 }]).map(({ fix }, timeS) => ({
        fix,
        pressureHpa: pressureAt(320 + (30 * timeS) / 7200),
      })),
    );
    expectNear(ride.elevationM, 200, 5);
    expect(ride.gainM).toBeLessThan(6);
  });

  test('a barometer that stops and starts makes no jump, and the gain approximate', () => {
    const offset = measureLegs(hill).map(({ fix }) => ({ fix, pressureHpa: pressureAt(fix.altitudeM - 80) }));
    const { ride, samples } = recordLive(withoutBarometer(offset, 500, 700));
    const steps = samples
      .slice(1)
      .map(({ elevationM }, index) => Math.abs(elevationM - samples[index].elevationM));
    expect(Math.max(...steps)).toBeLessThan(0.5);
    expectNear(ride.gainM, 100, 8);
    expect(ride.gainApproximate).toBe(true);
  });
});

describe('delivery', () => {
  const eventful = withOutage(
    measureLegs([
      { forS: 125, speedMs: 8 },
      { forS: 40, speedMs: 0, turnDeg: 90 },
      { forS: 60, speedMs: 1.5, riseM: 10 },
      { forS: 135, speedMs: 8 },
    ]),
    250,
    289,
  );
  const commands = { 100: 'lap', 310: 'pause', 320: 'resume' };
  const fixesOf = (fromS, toS) =>
    eventful.slice(Math.max(0, fromS), Math.max(0, toS + 1)).flatMap(({ fix }) => fix ?? []);

  test.each([
    ['in batches', (timeS) => (timeS % 30 === 0 ? fixesOf(timeS - 29, timeS) : [])],
    ['twice', (timeS) => (timeS % 30 < 2 ? fixesOf(timeS - 31, timeS - (timeS % 30)) : [])],
    ['shuffled', (timeS) => (timeS % 120 === 0 ? fixesOf(timeS - 119, timeS).reverse() : [])],
    ['20 s late', (timeS) => fixesOf(timeS - 20, timeS === 360 ? timeS : timeS - 20)],
  ])('fixes that come %s save the same ride as live ones', (_, deliver) => {
    const live = recordLive(eventful, { commands, powerW: 180 });
    const delayed = recordLive(eventful, { commands, powerW: 180, deliver });
    expect(live.cues).toEqual(['lap', 'pause', 'resume', 'pause', 'resume']);
    expect(delayed.samples).toEqual(live.samples);
    expect(delayed.ride).toEqual(live.ride);
  });

  test('a locked phone that wakes only for one long batch keeps the corner', () => {
    const fixes = measureLegs([
      { forS: 250, speedMs: 4 },
      { forS: 1, speedMs: 4, turnDeg: 90 },
      { forS: 249, speedMs: 4 },
    ]).map(({ fix }) => fix);
    const replay = startReplay();
    replay.shiftWallClock(499);
    replay.at(1);
    replay.at(1, { fixes });
    const ride = replay.send('end');
    expect(ride).toMatchObject({ timerS: 500, outdoor: { sleptS: 0 } });
    expectNear(ride.distanceM, 2000, 10);
    expect(metresBetween(replay.samples[249], fixes[250])).toBeLessThan(3);
  });

  test('a locked phone that delivered nothing shows a gap, and says that it slept', () => {
    const fixes = measureLegs([{ forS: 330, speedMs: 8 }]).map(({ fix }) => fix);
    const replay = startReplay();
    replay.at(60, { fixes: fixes.slice(0, 61) });
    replay.shiftWallClock(250);
    for (let timeS = 61; timeS <= 80; timeS++) replay.at(timeS, { fixes: [fixes[timeS + 250]] });
    const ride = replay.send('end');
    expect(ride.timerS).toBe(330);
    expectNear(ride.outdoor.sleptS, 250, 5);
    expectNear(ride.distanceM, 2640, 3);
    expect(breaksIn(replay.samples)).toEqual([310]);
  });

  test.each([
    ['back', -3600, 'the device'],
    ['back', -3600, 'satellites'],
    ['forward', 3600, 'the device'],
    ['forward', 3600, 'satellites'],
    ['forward a little', 60, 'satellites'],
  ])('a clock set %s (%i s) costs nothing, with fixes stamped by %s', (_, byS, stampedBy) => {
    const replay = startReplay();
    measureLegs([{ forS: 100, speedMs: 6 }]).forEach(({ fix }, timeS) => {
      if (timeS === 50) replay.shiftWallClock(byS);
      const shiftMs = timeS >= 50 && stampedBy === 'the device' ? byS * 1000 : 0;
      replay.at(timeS, { fixes: [{ ...fix, at: fix.at + shiftMs }] });
    });
    const ride = replay.send('end');
    expectNear(ride.timerS, 100, 1);
    expectNear(ride.distanceM, 600, 20);
    expect(ride.outdoor).toMatchObject({ gps: 'good', sleptS: 0 });
  });

  test.each([-90, 90])('a receiver whose clock is %i s from the device’s still records', (skewS) => {
    const seconds = changeFixes(measureLegs([{ forS: 100, speedMs: 6 }]), ({ at }) => ({
      at: at + skewS * 1000,
    }));
    const { ride, views } = recordLive(seconds);
    expect(views[10]).toMatchObject({ speedMs: 6, outdoor: { gps: 'good' } });
    expectNear(ride.distanceM, 600, 15);
  });
});

import { erg, onTheBench, RELEASED, road } from './bench';

describe.each([
  ['ftms', 'ftms', ['00', '07', '11 00 00 F4 01 50 33']],
  ['kickr', 'wahoo', ['20 EE FC', '43 34 21 50 00 FE 01', '46 66 86']],
  [
    'neo',
    'tacx',
    [
      'A4 09 4F 05 37 4C 1D FF 80 0C 43 00 B1',
      'A4 09 4F 05 FC 00 00 00 00 07 1E 00 02',
      'A4 09 4F 05 32 FF FF FF FF 33 7F 64 FD',
      'A4 09 4F 05 33 FF FF FF FF 14 50 A0 30',
    ],
  ],
])('the %s trainer', (model, protocol, opening) => {
  test('shakes hands, takes 5% gravel and reports the rider', async () => {
    const { aim, writes, trainer, sensors } = await onTheBench({ model });
    await aim(road(5, 'gravel'));
    expect(writes().map(({ hex }) => hex)).toEqual(opening);
    expect(trainer.status()).toMatchObject({ link: 'connected', protocol, problem: null });
    expect(sensors.current()).toMatchObject({ powerW: 200, cadenceRpm: expect.closeTo(90, 0) });
  });

  test('gets the newest road exactly 2 s after the last, and no repeats', async () => {
    const { aim, writes } = await onTheBench({ model });
    await aim(road(1), 0.3);
    await aim(road(2), 0.3);
    await aim(road(3, 'cobbles'), 5);
    await aim(road(3, 'cobbles'), 5);
    const sent = writes().filter(({ words }) => words.startsWith('Simulation'));
    expect(sent.map(({ atMs, words }) => [atMs - sent[0].atMs, words])).toEqual([
      [0, 'Simulation grade 1.00% Crr 0.004'],
      [2000, 'Simulation grade 3.00% Crr 0.012'],
    ]);
  });

  test('hears nothing of the road through an ERG ride with a pause, a reconnect and an end', async () => {
    const { aim, words, simulator, pass } = await onTheBench({ model });
    await aim(erg(250));
    await aim(RELEASED);
    await aim(erg(250));
    simulator.dropLink('trainer');
    await pass(4);
    await aim(RELEASED);
    expect(words().filter((each) => /ERG|simulation|Crr/i.test(each))).toEqual(
      [250, 25, 250, 250, 25].map((watts) => `ERG ${watts} W`),
    );
  });

  test('returns to the road after ERG', async () => {
    const { aim, brake } = await onTheBench({ model });
    for (const target of [road(4, 'dirt'), erg(300), road(4, 'dirt')]) await aim(target);
    expect(brake()).toMatchObject({ ergW: null, gradePct: 4, crr: 0.01 });
  });

  test('is lost when switched off, while the strap goes on, and gets its target back', async () => {
    const { aim, pass, powerCycle, trainer, sensors, writes } = await onTheBench({ model }, [
      'trainer',
      'strap',
    ]);
    await aim(road(5, 'gravel'));
    await powerCycle();
    expect(trainer.status().link).toBe('lost');
    expect(sensors.current()).toMatchObject({ powerW: null, cadenceRpm: null, heartRateBpm: 150 });
    await pass(2);
    expect(trainer.status().link).toBe('connected');
    expect(writes().map(({ hex }) => hex)).toEqual(opening);
  });

  test('is released after an End that finds it out of reach, and then let go', async () => {
    const { aim, pass, simulator, disengage, trainer, brake } = await onTheBench({ model });
    await aim(road(9, 'cobbles'));
    simulator.switchedOn.setState({ radio: false });
    disengage();
    await aim(RELEASED, 30);
    expect(brake().gradePct).toBe(9);
    simulator.switchedOn.setState({ radio: true });
    await pass(5);
    expect(brake()).toEqual({ ergW: null, gradePct: 0, crr: 0.004, roadFeel: null });
    expect(trainer.status().link).toBe('idle');
  });
});

describe.each([
  ['kickr', 'wahoo'],
  ['neo', 'tacx'],
])('a %s that also has FTMS', (model, vendor) => {
  test.each([
    ['works', 'ftms', 0],
    ['unlisted', vendor, 0],
    ['rejected', vendor, 0],
    ['fails', vendor, 4],
  ])('whose simulation is "%s" is steered by %s', async (ftmsSimulation, protocol, seconds) => {
    const { aim, trainer, brake } = await onTheBench({ model, ftmsSimulation });
    await aim(road(6, 'gravel'), seconds);
    expect(trainer.status()).toMatchObject({ protocol, problem: null });
    expect(brake()).toMatchObject({
      gradePct: 6,
      crr: 0.008,
      roadFeel: model === 'neo' ? { pattern: 7 } : null,
    });
  });
});

test('a trainer that cannot simulate says so, lets go of its ERG load, and still does ERG', async () => {
  const { aim, trainer, brake } = await onTheBench({ ftmsSimulation: 'rejected' });
  await aim(erg(300));
  await aim(road(6), 4);
  expect([trainer.status().problem, brake().ergW]).toEqual(['noGradient', 25]);
  await aim(erg(180));
  expect([trainer.status().problem, brake().ergW]).toEqual([null, 180]);
});

test('targets wait for a slow grant of control, and only the newest goes out', async () => {
  const { aim, pass, words, powerCycle } = await onTheBench({ quirk: 'slowGrant' });
  await aim(erg(120), 1);
  await aim(erg(160), 5);
  expect(words()).toEqual(['Request control', 'Start', 'ERG 160 W']);
  await powerCycle();
  await pass(5);
  expect(words()).toEqual(['Request control', 'Start', 'ERG 160 W']);
});

test.each([
  ['refused', 'refused'],
  ['writeError', 'refused'],
  ['ignored', 'unanswered'],
  ['heldElsewhere', 'controlTaken'],
])('commands that meet the fault "%s" are shown as "%s" until they get through', async (fault, problem) => {
  const { aim, pass, simulator, trainer, brake } = await onTheBench();
  simulator.hardware.setState({ fault });
  await aim(erg(220), 7);
  expect(trainer.status().problem).toBe(problem);
  simulator.hardware.setState({ fault: 'none' });
  await pass(13);
  expect([trainer.status().problem, brake().ergW]).toEqual([null, 220]);
});

test('control that lapses unannounced, or by a reset, is taken again at once', async () => {
  const { aim, pass, simulator, words } = await onTheBench();
  simulator.endControl();
  await aim(erg(220), 0);
  expect(words().slice(2)).toEqual(['ERG 220 W', 'Request control', 'Start', 'ERG 220 W']);
  await pass(2);
  simulator.endControl(0x01);
  await pass(0);
  expect(words().slice(6)).toEqual(['Request control', 'Start', 'ERG 220 W']);
});

test('control taken by another app is won back once, and after that only when the rider asks', async () => {
  const { aim, pass, simulator, trainer, brake } = await onTheBench();
  simulator.endControl(0xff);
  await aim(erg(220), 3);
  expect([trainer.status().problem, brake().ergW]).toEqual([null, 220]);
  simulator.endControl(0xff);
  await aim(erg(240), 20);
  expect([trainer.status().problem, brake().ergW]).toEqual(['controlTaken', 220]);
  trainer.retryControl();
  await pass(0);
  expect([trainer.status().problem, brake().ergW]).toEqual([null, 240]);
});

test('loads beyond the trainer are brought within its reach', async () => {
  const { aim, brake } = await onTheBench();
  await aim(erg(2400));
  expect(brake().ergW).toBe(2000);
  await aim(road(32));
  expect(brake().gradePct).toBe(10);
});

test('halving the difficulty halves the grade that is sent, mid-climb', async () => {
  const { aim, pass, device, words } = await onTheBench();
  await aim(road(8));
  device.app.sensorSettings.setState({ difficultyPct: 50 });
  await pass(0);
  expect(words().slice(2)).toEqual(['Simulation grade 8.00% Crr 0.004', 'Simulation grade 4.00% Crr 0.004']);
});

test('a NEO shakes by surface and setting, and is still on tarmac, in ERG and at a pause', async () => {
  const { aim, device, words } = await onTheBench({ model: 'neo' });
  for (const target of [road(1, 'gravel'), road(2, 'gravel'), road(2), road(2, 'dirt'), erg(200)])
    await aim(target);
  device.app.sensorSettings.setState({ roadFeel: 'strong' });
  for (const target of [road(0, 'cobbles'), RELEASED]) await aim(target);
  device.app.sensorSettings.setState({ roadFeel: 'off' });
  await aim(road(0, 'cobbles'));
  expect(words().filter((each) => each.startsWith('Road feel'))).toEqual(
    ['gravel 30%', 'off', 'off-road 30%', 'off', 'cobbles 50%', 'off'].map((feel) => `Road feel ${feel}`),
  );
});

test('a KICKR that misses the command to leave ERG is sent it again', async () => {
  const { aim, pass, simulator, brake } = await onTheBench({ model: 'kickr' });
  await aim(erg(300));
  simulator.hardware.setState({ fault: 'ignored' });
  await aim(road(0, 'dirt'), 1);
  simulator.hardware.setState({ fault: 'none' });
  await pass(5);
  expect(brake()).toMatchObject({ ergW: null, crr: 0.01 });
});

test('a KICKR is told the rider’s current weight', async () => {
  const { aim, pass, device, words } = await onTheBench({ model: 'kickr' });
  await device.app.rider.edit({ weightKg: 61.5 });
  await pass(0);
  await aim(road(0));
  expect(words()).toContain('Enter simulation 71.5 kg Crr 0.004');
});

test('an ERG load left by a killed app is released on the next connection', async () => {
  const { aim, pass, device } = await onTheBench();
  await aim(erg(350));
  await device.relaunch();
  device.app.sensors.engage('indoor');
  await pass(0);
  expect(device.controls.bluetooth.writes.getState().log.at(-1).words).toBe('ERG 25 W');
});

test('a lost trainer is tried every 3 s, but never while an attempt is under way', async () => {
  const { pass, device, simulator } = await onTheBench();
  const connect = jest.spyOn(device.app.ports.radio, 'connect');
  simulator.switchedOn.setState({ trainer: false });
  await pass(30);
  expect(connect).toHaveBeenCalledTimes(10);
  connect.mockClear().mockReturnValue(new Promise(() => undefined));
  await pass(35);
  expect(connect).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(connect).toHaveBeenCalledTimes(2);
});

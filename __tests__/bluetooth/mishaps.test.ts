import fc from 'fast-check';
import { FAULTS, FTMS_SIMULATIONS } from '../../dev/bluetooth/switches';
import { ROLLING_RESISTANCE } from '../../src/domain/physics';
import { SURFACES } from '../../src/domain/records/route';
import { erg, onTheBench, RELEASED, road } from './bench';

const RUNS = { seed: 7, numRuns: 50 };
const SETTLE_S = 25;

const trainers = fc.oneof(
  fc.constant({ model: 'ftms' }),
  fc.record({ model: fc.constantFrom('kickr', 'neo'), ftmsSimulation: fc.constantFrom(...FTMS_SIMULATIONS) }),
);
const ergs = fc.integer({ min: 2, max: 6 }).map((step) => erg(step * 50));
const roads = fc
  .tuple(fc.integer({ min: -1, max: 3 }), fc.constantFrom(...SURFACES))
  .map(([step, surface]) => road(step * 4, surface));

const storms = (targets) =>
  fc.array(
    fc.tuple(
      fc.oneof(
        { weight: 4, arbitrary: fc.record({ target: targets }) },
        {
          weight: 2,
          arbitrary: fc.record({ hardware: fc.record({ fault: fc.constantFrom('none', ...FAULTS) }) }),
        },
        fc.constant({ target: RELEASED }),
        fc.record({ hardware: fc.record({ replyDelayMs: fc.nat(6000) }) }),
        fc.record({ switchedOn: fc.record({ trainer: fc.boolean(), radio: fc.boolean() }) }),
        fc.constantFrom({ drop: true }, { lapse: {} }, { lapse: { status: 0x01 } }),
      ),
      fc.nat(50),
    ),
    { maxLength: 20, size: 'max' },
  );

async function weather({ simulator, trainer, pass }, storm) {
  for (const [{ target, hardware, switchedOn, drop, lapse }, tenths] of storm) {
    if (target) trainer.setTarget(target);
    if (hardware) simulator.hardware.setState(hardware);
    if (switchedOn) simulator.switchedOn.setState(switchedOn);
    if (drop) simulator.dropLink('trainer');
    if (lapse) simulator.endControl(lapse.status);
    await pass(tenths / 10);
  }
}

async function calm({ simulator, pass }) {
  await pass(1);
  simulator.hardware.setState({ fault: 'none', replyDelayMs: 0 });
  simulator.switchedOn.setState({ trainer: true, radio: true });
  await pass(SETTLE_S);
}

test('no drops, delays or refusals leave the trainer on a stale target', () =>
  fc.assert(
    fc.asyncProperty(
      trainers,
      storms(fc.oneof(ergs, roads)),
      fc.oneof(ergs, roads),
      async (hardware, storm, last) => {
        const bench = await onTheBench(hardware);
        await weather(bench, storm);
        bench.trainer.setTarget(last);
        await calm(bench);
        expect(bench.trainer.status()).toMatchObject({ link: 'connected', problem: null });
        expect(bench.brake()).toMatchObject(
          last.mode === 'erg'
            ? { ergW: last.watts, roadFeel: null }
            : { ergW: null, gradePct: last.gradePct, crr: ROLLING_RESISTANCE[last.surface] },
        );
      },
    ),
    RUNS,
  ));

test('no drops, delays or refusals leave the brake on after End', () =>
  fc.assert(
    fc.asyncProperty(trainers, storms(fc.oneof(ergs, roads)), async (hardware, storm) => {
      const bench = await onTheBench(hardware);
      await weather(bench, storm);
      bench.disengage();
      bench.trainer.setTarget(RELEASED);
      await calm(bench);
      const isInErg = bench.brake().ergW !== null;
      expect(bench.brake()).toMatchObject({
        roadFeel: null,
        ...(isInErg ? { ergW: 25 } : { gradePct: 0, crr: 0.004 }),
      });
      expect(bench.trainer.status().link).toBe('idle');
    }),
    RUNS,
  ));

test('no drops, delays or refusals make an ERG ride send a simulation command', () =>
  fc.assert(
    fc.asyncProperty(trainers, storms(ergs), async (hardware, storm) => {
      const bench = await onTheBench(hardware);
      await weather(bench, storm);
      bench.trainer.setTarget(RELEASED);
      await calm(bench);
      expect(bench.words().filter((words) => /simulation|wind/i.test(words))).toEqual([]);
    }),
    RUNS,
  ));

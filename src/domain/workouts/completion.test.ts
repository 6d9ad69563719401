import { ridden } from '../../../dev/testing/ridden';
import { planOf, stepAt } from '../../../dev/workouts/examples';
import { completionOf, stepResults } from './completion';

const basis = { ftpW: 250, riderMaxHr: 190, isEbike: false };
const work = (extras = {}) => stepAt(300, 230, { targetHighW: 250, ...extras });
const rest = (extras = {}) => stepAt(120, 125, { type: 'rest', ...extras });
const plan = planOf(work(), rest(), work(), stepAt(1800, 160));
const verdicts = (...input) => stepResults(...input).map(({ verdict }) => verdict);

test('hitting the intervals completes a session, whatever becomes of its easy riding', () => {
  const samples = ridden(
    [300, { powerW: 240 }],
    [600, 'paused'],
    [120, { powerW: 0 }],
    [300, { powerW: 270 }],
  );
  expect(completionOf(plan, samples, basis)).toBe(1);
  expect(verdicts(plan, samples, basis)).toEqual(['on_target', 'under', 'over', 'skipped']);
});

test('ending early or falling short earns a share, and soft-pedalling earns none', () => {
  expect(completionOf(plan, ridden([570, { powerW: 240 }]), basis)).toBe(0.75);
  expect(completionOf(plan, ridden([720, { powerW: 207 }]), basis)).toBeCloseTo(0.56, 2);
  expect(completionOf(plan, ridden([720, { powerW: 150 }]), basis)).toBe(0);
});

test('a skip and an extension move the later steps with them', () => {
  const changed = planOf(work({ riddenS: 100 }), rest({ riddenS: 180 }), work({ riddenS: 300 }));
  const samples = ridden([100, { powerW: 240 }], [180, { powerW: 125 }], [300, { powerW: 245 }]);
  expect(stepResults(changed, samples, basis)).toMatchObject([
    { avgPowerW: 240, verdict: 'cut_short' },
    { avgPowerW: 125, verdict: 'on_target' },
    { avgPowerW: 245, verdict: 'on_target' },
  ]);
});

test('without the rider’s own power, heart rate judges, and without that, time', () => {
  const beats = (extras) =>
    ridden([420, { heartRate: 160, ...extras }], [300, { heartRate: 115, ...extras }]);
  expect(completionOf(plan, beats({}), basis)).toBe(0.5);
  expect(completionOf(plan, beats({ powerW: 0 }), basis)).toBe(0.5);
  expect(completionOf(plan, beats({ powerW: 400 }), { ...basis, isEbike: true })).toBe(0.5);
  expect(verdicts(plan, ridden([720, {}]), basis)).toEqual(['done', 'done', 'done', 'skipped']);
});

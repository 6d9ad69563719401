import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { ergOf, modelRider, zwoOf } from '../../../../dev/workouts/examples';
import { generateWorkout } from '..';
import { explain } from '../../../i18n/explain';
import { Refusal } from '../../../utils/refusal';
import { workoutPlanSchema } from '../../records/workout';
import { readWorkoutFile } from './readWorkoutFile';
import { encodeWorkoutFit } from './workoutFit';

const read = (content, name = 'Tuesday.txt') =>
  readWorkoutFile(new Uint8Array(Buffer.from(content)), name, 200);
const brief = ({ steps }) =>
  steps.map((step) =>
    [step.type, step.durationS, step.targetLowW, step.targetHighW, step.ramp].join(' ').trim(),
  );

const ZWO = zwoOf(
  `<Warmup Duration="300.0001" PowerLow="0.4" PowerHigh="0.7"/>
   <IntervalsT Repeat="2" OnDuration="60" OffDuration="120" OnPower="1,2" OffPower="0.5" Cadence="100">
     <textevent timeoffset="190" message="Last one,"/><TextEvent TimeOffset="190" message="go &amp; go"/>
   </IntervalsT>
   <steadystate duration="240" PowerLow="0.8" PowerHigh="0.9"/>
   <Freeride Duration="60"/>
   <Cooldown Duration="120" PowerLow="0.3" PowerHigh="0.6"/>`,
  '<name> Côte &lt;3 </name>',
);
const MRC = ergOf(
  'MINUTES\tPERCENT',
  '0 50\n1.01 50\n1.01 LAP\n1.01 100\n2.02 120\n3,03 120',
  '[COURSE TEXT]\n70\tHold 90 rpm\t10\n[END COURSE TEXT]\n[INTERVAL DATA]\n0 999',
);

test('a ZWO file gives its ramps, repeats, ranges, free steps, cadence and words', () => {
  const plan = read(ZWO);
  expect(plan.name).toBe('Côte <3');
  expect(brief(plan)).toEqual([
    'warmup 300 80 140 up',
    'work 60 240 240',
    'rest 120 100 100',
    'work 60 240 240',
    'rest 120 100 100',
    'work 240 160 180',
    'cooldown 60',
    'cooldown 120 60 120 down',
  ]);
  expect(plan.steps[3]).toMatchObject({ cadenceRpm: 100, cues: [{ atS: 10, text: 'Last one, go & go' }] });
});

test('an MRC file is in percent, takes the file’s name, and its fractions of a second do not add up', () => {
  const plan = read(MRC);
  expect(plan.name).toBe('Tuesday');
  expect(brief(plan)).toEqual(['warmup 61 100 100', 'work 60 200 240 up', 'work 61 240 240']);
  expect(plan.steps[1].cues).toEqual([{ atS: 9, text: 'Hold 90 rpm' }]);
});

test('an ERG file keeps its watts, whatever FTP it names', () => {
  expect(read(ergOf('FTP = 300\nminutes watts', '0 210\n5 210')).steps).toMatchObject([
    { targetLowW: 210, fixedWatts: true },
  ]);
  expect(read(ergOf('FTP = 300', '0 210\n5 210'), 'A.ERG').steps).toMatchObject([{ targetLowW: 210 }]);
});

test.each([ZWO, MRC])('a file reads the same as Windows or an old Mac saves it', (text) => {
  expect(read(Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`, 'utf16le'))).toEqual(read(text));
  expect(read(`\ufeff${text.replaceAll('\n', '\r')}`)).toEqual(read(text));
});

const steady = '<SteadyState Duration="60" Power="1"/>';
const intervals = (repeat) =>
  `<IntervalsT Repeat="${repeat}" OnDuration="5" OffDuration="5" OnPower="1" OffPower="0.5"/>`;

test.each([
  ['is empty', ' \n'],
  ['not a ZWO, ERG or MRC', '<gpx><trk/></gpx>'],
  ['cut off before its end', ZWO.slice(0, 200)],
  ['has no steps', zwoOf('')],
  ['another sport', zwoOf(steady, '<sportType>run</sportType>')],
  ['measured in distance', zwoOf(steady, '<durationType>distance</durationType>')],
  ['Block 2 (SteadyState) has no Power', zwoOf(`${steady}<SteadyState Duration="60"/>`)],
  ['Duration must be a number that is not negative', zwoOf('<FreeRide Duration="-60"/>')],
  ['“Surge”, which is not a known kind', zwoOf('<Surge Duration="60"/>')],
  ['Repeat must be a whole number from 1 to 200', zwoOf(intervals(1e9))],
  ['limit of 2000 steps', zwoOf(intervals(200).repeat(6))],
  [
    'limit of 2000 text messages',
    ergOf('MINUTES WATTS', '0 9\n1 9', `[COURSE TEXT]${'\n5 Go'.repeat(2001)}`),
  ],
  ['limit of 24 hours', zwoOf('<FreeRide Duration="86401"/>')],
  ['25000% of FTP', zwoOf('<SteadyState Duration="60" Power="250"/>')],
  ['asks for 3000 W', ergOf('MINUTES WATTS', '0 3000\n1 3000')],
  ['ends before [END COURSE DATA]', MRC.slice(0, MRC.indexOf('2.02'))],
  ['MINUTES WATTS or MINUTES PERCENT', ergOf('MINUTES HR', '0 120\n1 120')],
  ['Line 7 should hold two numbers', ergOf('MINUTES WATTS', '0 100\n1 lots')],
  ['1,200 could be thousands or a decimal', ergOf('MINUTES WATTS', '0 1,200\n1 1,200')],
  ['backwards on line 8', ergOf('MINUTES WATTS', '0 100\n5 100\n4 100')],
])('a bad file is refused by its cause: %s', (cause, content) => {
  expect.assertions(1);
  try {
    read(content);
  } catch (error) {
    expect(explain(error)).toContain(cause);
  }
});

test('a damaged file gives a valid workout or a refusal, never a crash', () => {
  const damage = fc.record({
    at: fc.nat(500),
    drop: fc.nat(12),
    insert: fc.string({ unit: fc.constantFrom(...'<>/"=[]\n -.,e09') }),
  });
  fc.assert(
    fc.property(fc.constantFrom(ZWO, MRC), damage, (text, { at, drop, insert }) => {
      try {
        workoutPlanSchema.parse(read(text.slice(0, at) + insert + text.slice(at + drop)));
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
    }),
    { seed: 1, numRuns: 600 },
  );
});

describe('FIT export', () => {
  const plan = generateWorkout({ purpose: 'threshold', durationS: 3000 }, modelRider());
  const decode = async (changes) => {
    const bytes = encodeWorkoutFit({ ...plan, ...changes }, 190, Date.UTC(2026, 5, 10));
    return (await new FitParser({ force: false }).parseAsync(Buffer.from(bytes))).messages;
  };

  test('a head unit that follows its repeats rides the same steps', async () => {
    const { file_id, workout, workout_step: steps } = await decode();
    expect(file_id).toMatchObject([{ type: 'workout' }]);
    expect(workout).toMatchObject([
      { sport: 'cycling', wkt_name: 'Threshold 3 × 6 min', num_valid_steps: steps.length },
    ]);
    const followed = steps.flatMap((step, index) =>
      step.duration_type === 'repeat_until_steps_cmplt'
        ? new Array(step.target_value - 1).fill(steps.slice(step.duration_value, index)).flat()
        : [step],
    );
    expect(steps.length).toBeLessThanOrEqual(plan.steps.length);
    expect(followed).toMatchObject(
      plan.steps.map((step) => ({
        duration_type: 'time',
        duration_value: step.durationS * 1000,
        target_type: 'power',
        custom_target_value_low: step.targetLowW + 1000,
        custom_target_value_high: step.targetHighW + 1000,
        intensity: step.type === 'work' ? 'active' : step.type,
      })),
    );
  });

  test('without power it holds heart-rate targets, or effort words', async () => {
    expect((await decode({ guidance: 'heart_rate' })).workout_step[3]).toMatchObject({
      target_type: 'heart_rate',
      custom_target_value_low: 252,
      custom_target_value_high: 271,
    });
    expect((await decode({ guidance: 'effort', name: '🚴'.repeat(120) })).workout_step[3]).toMatchObject({
      target_type: 'open',
      notes: 'Hard',
    });
  });
});

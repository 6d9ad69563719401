import { createHardware } from '../../dev/testing/memoryPorts';
import { draftOf, ridden } from '../../dev/testing/ridden';
import { createHealthConnectWriter } from '../../src/adapters/deliveries/healthConnectWriter';
import { createHealthKitWriter } from '../../src/adapters/deliveries/healthKitWriter';
import { healthEntryOf } from '../../src/domain/deliveries/healthEntry';
import { measureRide } from '../../src/domain/metrics/rideMetrics';

const START = '2026-06-10T06:00:00.000Z';
const RIDING = {
  powerW: 200,
  heartRate: 140,
  cadence: 90,
  lat: 50.79,
  lon: 3.58,
  elevationM: 40,
  speedMs: 8,
};

function entryOf(samples, { isEbike = false, ...facts } = {}) {
  const basis = { ftpW: 250, ftpEstimated: false, weightKg: 75, riderMaxHr: 190, isEbike };
  const draft = draftOf(START, samples, { id: 'ride-1', distanceM: 4800, ...facts });
  return healthEntryOf({ ...draft.facts, ...basis, ...measureRide(samples, basis) }, samples);
}

const OUTDOOR = entryOf(ridden([600, RIDING]));
const INDOOR = entryOf(ridden([600, RIDING]), { kind: 'indoor' });
const POSITIONS_ONLY = entryOf(ridden([600, { lat: 50.79, lon: 3.58 }]), { distanceM: 0 });
const TIMER_ONLY = entryOf(ridden([600, {}]), { distanceM: 0 });

describe('a ride as a health entry', () => {
  test('readings are five-second averages that skip pauses, dropouts and spikes', () => {
    const { powerW, heartRate, startAt } = entryOf(
      ridden(
        [3, { powerW: 100 }],
        [4, { powerW: 200 }],
        [60, 'paused'],
        [5, { heartRate: 0 }],
        [1, { powerW: 4000 }],
        [1, { powerW: 0 }],
      ),
    );
    expect(
      powerW.map((each) => [(each.startAt - startAt) / 1000, (each.endAt - startAt) / 1000, each.value]),
    ).toEqual([
      [0, 5, 140],
      [5, 7, 200],
      [72, 74, 0],
    ]);
    expect(heartRate).toEqual([]);
  });

  test('energy comes from power, else from heart rate, and never from a motor or from nothing', () => {
    expect(entryOf(ridden([3600, RIDING])).energyKcal).toBe(717);
    const byHeart = entryOf(ridden([3600, { heartRate: 140, speedMs: 8 }])).energyKcal;
    expect(byHeart).toBe(665);
    expect(entryOf(ridden([3600, { ...RIDING, powerW: 500 }]), { isEbike: true })).toMatchObject({
      energyKcal: byHeart,
      powerW: [],
    });
    expect(TIMER_ONLY.energyKcal).toBe(0);
  });
});

/** Refuses what HealthKit and its library refuse, and keeps whatever it is given. */
function fakeHealthKit({ denied = /^$/, unknown = /^$/ } = {}) {
  const fake = { objects: [], failsAt: null, asked: [] };
  const check = (type) => {
    if (unknown.test(type) || denied.test(type)) throw new Error(`Not authorized: ${type}`);
  };
  const reach = (stage) => {
    if (fake.failsAt === stage) throw new Error('Killed');
  };
  const matches = (object, type, { metadata, workout }) =>
    object.type === type &&
    (workout ? object.workout === workout : object.metadata?.[metadata.withMetadataKey] === metadata.value);
  const kit = {
    isProtectedDataAvailableAsync: async () => fake.failsAt !== 'lock',
    isObjectTypeAvailable: (type) => !unknown.test(type),
    requestAuthorization: async ({ toShare }) => fake.asked.push(...toShare),
    authorizationStatusFor(type) {
      if (unknown.test(type)) throw new Error(`Unknown type ${type}`);
      return fake.asked.length === 0 ? 0 : denied.test(type) ? 1 : 2;
    },
    queryWorkoutSamples: async ({ filter }) =>
      fake.objects.filter((each) => matches(each, 'HKWorkoutTypeIdentifier', filter)),
    async deleteObjects(type, filter) {
      check(type);
      fake.objects = fake.objects.filter((each) => !matches(each, type, filter));
    },
    async saveWorkoutSample(activity, quantities, start, end, totals, metadata) {
      const workout = {
        ...{ type: 'HKWorkoutTypeIdentifier', activity, start, end, totals, metadata },
        async saveWorkoutRoute(points) {
          reach('route');
          check('HKWorkoutRouteTypeIdentifier');
          if (points.length === 0) throw new Error('No locations');
          fake.objects.push({ type: 'HKWorkoutRouteTypeIdentifier', workout, points });
        },
      };
      fake.objects.push(workout);
      reach('samples');
      quantities.forEach(({ quantityType }) => check(quantityType));
      fake.objects.push(...quantities.map((each) => ({ ...each, type: each.quantityType, metadata })));
      return workout;
    },
  };
  const store = createHealthKitWriter(kit, async () => undefined);
  return Object.assign(fake, {
    store,
    of: (name) => fake.objects.filter(({ type }) => type.includes(name)),
    write: (entry) => store.permission.request().then(() => store.write(entry)),
  });
}

describe('HealthKit', () => {
  test('a workout has its totals, its samples in their units, and no sync identifier for them to share', async () => {
    const health = fakeHealthKit();
    await health.write(OUTDOOR);
    const [workout] = health.of('WorkoutType');
    expect(workout).toMatchObject({
      activity: 13,
      start: new Date(START),
      totals: { distance: 4800, energyBurned: 120 },
    });
    expect(workout.metadata).toEqual({ HKExternalUUID: 'ride-1', HKIndoorWorkout: false });
    const summary = (name) => [health.of(name).length, health.of(name)[0].quantity, health.of(name)[0].unit];
    expect(['HeartRate', 'Cadence', 'Power', 'DistanceCycling', 'ActiveEnergy'].map(summary)).toEqual([
      [120, 140, 'count/min'],
      [120, 90, 'count/min'],
      [120, 200, 'W'],
      [1, 4800, 'm'],
      [1, 120, 'kcal'],
    ]);
  });

  test('a route point has every field, with what is unknown marked as such', async () => {
    const health = fakeHealthKit();
    await health.write(POSITIONS_ONLY);
    expect(health.of('Route')[0].points[0]).toEqual({
      date: new Date(START),
      latitude: 50.79,
      longitude: 3.58,
      altitude: 0,
      course: -1,
      speed: -1,
      horizontalAccuracy: 10,
      verticalAccuracy: -1,
    });
  });

  test('a trainer ride is indoor and has no route', async () => {
    const health = fakeHealthKit();
    await health.write(INDOOR);
    expect(health.of('WorkoutType')[0].metadata.HKIndoorWorkout).toBe(true);
    expect(health.of('Route')).toEqual([]);
  });

  test('types that are refused, or that need iOS 17, are left out', async () => {
    const health = fakeHealthKit({ unknown: /CyclingPower|CyclingCadence/, denied: /Route|Energy/ });
    await health.write(OUTDOOR);
    expect(health.asked).toHaveLength(5);
    expect(new Set(health.objects.map(({ type }) => type))).toEqual(
      new Set([
        'HKWorkoutTypeIdentifier',
        'HKQuantityTypeIdentifierHeartRate',
        'HKQuantityTypeIdentifierDistanceCycling',
      ]),
    );
    expect(health.of('WorkoutType')[0].totals).toEqual({ distance: 4800 });
  });

  test.each(['end', 'samples', 'route'])(
    'writing again after a write that stopped at its %s leaves one of everything',
    async (stage) => {
      const health = fakeHealthKit();
      await health.write({ ...OUTDOOR, rideId: 'another ride' });
      const perRide = health.objects.length;
      health.failsAt = stage;
      await health.write(OUTDOOR).catch(() => undefined);
      health.failsAt = null;
      await health.write(OUTDOOR);
      expect(health.objects).toHaveLength(2 * perRide);
    },
  );

  test('access follows the workout type, and a locked phone makes the write wait', async () => {
    const health = fakeHealthKit({ denied: /WorkoutType/ });
    expect(await health.store.permission.status()).toBe('undetermined');
    expect(await health.store.permission.request()).toBe('denied');
    health.failsAt = 'lock';
    await expect(health.write(OUTDOOR)).rejects.toMatchObject({ problem: 'locked' });
  });
});

/** Refuses what Health Connect and its library refuse. */
function fakeHealthConnect({ denied = /^$/, isInstalled = true } = {}) {
  const records = new Map();
  let granted = [];
  const connect = {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => (isInstalled ? 3 : 2),
    initialize: async () => true,
    getGrantedPermissions: async () => granted,
    requestPermission: async (wanted) =>
      (granted = wanted.filter(({ recordType }) => !denied.test(recordType))),
    async insertRecords(batch) {
      expect(new Set(batch.map(({ recordType }) => recordType)).size).toBe(1);
      for (const record of batch) {
        const { recordType, startTime, endTime, samples, exerciseRoute, metadata } = record;
        expect(exerciseRoute ? `${recordType} ExerciseRoute` : recordType).not.toMatch(denied);
        expect(startTime < endTime).toBe(true);
        const timed = samples ?? exerciseRoute?.route;
        expect(timed).not.toEqual([]);
        expect(timed?.find(({ time }) => time < startTime || time >= endTime)).toBeUndefined();
        const earlier = records.get(metadata.clientRecordId)?.metadata.clientRecordVersion ?? -1;
        if (metadata.clientRecordVersion > earlier) records.set(metadata.clientRecordId, record);
      }
    },
  };
  const { corePorts, clock } = createHardware();
  const store = createHealthConnectWriter(connect, corePorts);
  return {
    store,
    async write(entry) {
      await store.permission.request();
      await clock.advance(1000);
      await store.write(entry);
      return [...records.values()];
    },
  };
}

describe('Health Connect', () => {
  test('each kind of record goes in a call of its own, and writing again replaces them', async () => {
    const health = fakeHealthConnect();
    await health.write(OUTDOOR);
    const records = await health.write({ ...OUTDOOR, name: 'Renamed' });
    expect(records.map((record) => ({ ...record, first: record.samples?.[0] }))).toMatchObject([
      {
        recordType: 'ExerciseSession',
        exerciseType: 8,
        title: 'Renamed',
        metadata: { clientRecordId: 'ride-1' },
      },
      { recordType: 'HeartRate', first: { time: START, beatsPerMinute: 140 } },
      { recordType: 'Power', first: { power: { value: 200, unit: 'watts' } } },
      { recordType: 'CyclingPedalingCadence', first: { revolutionsPerMinute: 90 } },
      { recordType: 'Distance', distance: { value: 4800, unit: 'meters' } },
      { recordType: 'ActiveCaloriesBurned', energy: { value: 120, unit: 'kilocalories' } },
    ]);
  });

  test('a route point has an altitude and both accuracies, even where the ride has none', async () => {
    const [session] = await fakeHealthConnect().write(POSITIONS_ONLY);
    const length = { value: expect.any(Number), unit: 'meters' };
    expect(session.exerciseRoute.route[0]).toMatchObject({
      altitude: length,
      horizontalAccuracy: length,
      verticalAccuracy: length,
    });
  });

  test('a trainer ride is stationary and has no route, and a ride without sensors is only a session', async () => {
    const [session] = await fakeHealthConnect().write(INDOOR);
    expect([session.exerciseType, session.exerciseRoute]).toEqual([9, undefined]);
    expect(await fakeHealthConnect().write(TIMER_ONLY)).toMatchObject([{ recordType: 'ExerciseSession' }]);
  });

  test('refused types are left out', async () => {
    expect(await fakeHealthConnect({ denied: /Route|Heart|Power/ }).write(OUTDOOR)).toHaveLength(4);
  });

  test('a 30-hour ride stays within the size limits and loses no reading', async () => {
    const [session, ...others] = await fakeHealthConnect().write(entryOf(ridden([108_000, RIDING])));
    expect(session.exerciseRoute.route.length).toBeLessThanOrEqual(10_000);
    expect(session.exerciseRoute.route.length).toBeGreaterThan(9000);
    for (const record of others) expect(JSON.stringify(record).length).toBeLessThan(1_000_000);
    expect(
      others.filter(({ recordType }) => recordType === 'Power').flatMap(({ samples }) => samples),
    ).toHaveLength(21_600);
  });

  test('access is denied only once it was asked for, and a missing Health Connect is explained', async () => {
    const { store } = fakeHealthConnect({ isInstalled: false });
    expect(await store.permission.status()).toBe('undetermined');
    expect(await store.permission.request()).toBe('denied');
    await expect(store.openSettings()).rejects.toThrow('serviceProblems.healthConnectMissing');
  });
});

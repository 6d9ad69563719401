import { liveRideRepository } from '../../db/repositories/liveRideRepository';
import { riderRepository } from '../../db/repositories/riderRepository';
import { BIKE_MASS_KG } from '../../domain/physics';
import { startRecorder } from '../../domain/recorder/recorder';
import type { RideChoices } from '../../domain/recorder/setup';
import { factsOf } from '../../domain/recorder/viewOf';
import type { Ride } from '../../domain/records/ride';
import type { Course } from '../../domain/route/course';
import { createSampleBuilder, samplesFrom } from '../../domain/samples';
import type { Random } from '../../ports/system';
import { createEmitter } from '../../utils/emitter';
import { Refusal } from '../../utils/refusal';
import { createSerialQueue } from '../../utils/serialQueue';
import type { RideDraft, RideService } from '../rider/rideService';
import { createActiveRide, instantOn, type ActiveRide, type RideDependencies } from './activeRide';
import { previewGps } from './gpsPreview';
import { readJournal } from './journal';
import { findLocationProblem } from './locationWatch';
import type {
  DescribeWorkout,
  GpsPreview,
  RecordingService,
  RideSnapshot,
  StartOptions,
  SummaryEdits,
} from './recordingTypes';
import { completeChoices, rememberChoices, type PreferenceStore } from './rideChoices';

const NO_SAMPLES = samplesFrom([]);

export interface RecordingDependencies extends RideDependencies {
  random: Random;
  rides: Pick<RideService, 'add' | 'get'>;
  preferences: PreferenceStore;
  /** Null once the route is deleted. */
  findCourse(routeId: string): Promise<Course | null>;
  publishPreview(preview: Partial<GpsPreview>): void;
  report(error: unknown): void;
}

/** What only the app's wiring calls. */
export interface RecordingLifecycle {
  setAutoPause(isOn: boolean): void;
  suspend(): Promise<void>;
}

/** Resolves with any unsaved ride already recovered. */
export async function createRecordingService(
  dependencies: RecordingDependencies,
): Promise<RecordingService & RecordingLifecycle> {
  const { db, clock, device, location, random, rides, preferences } = dependencies;
  const changes = createEmitter();
  const inTurn = createSerialQueue();
  let active: ActiveRide | null = null;
  let snapshot: RideSnapshot | null = null;
  let describeWorkout: DescribeWorkout = (plan) => plan;

  function announce(): void {
    snapshot = active?.snapshot() ?? null;
    changes.emit();
  }

  const courseFor = async ({ kind, routeId }: RideChoices): Promise<Course | null> =>
    kind === 'indoor' && routeId !== null ? dependencies.findCourse(routeId) : null;

  async function start(options: StartOptions): Promise<void> {
    if (active) throw new Refusal('recording.alreadyRiding');
    const problem = options.kind === 'outdoor' && (await findLocationProblem(location, 'request'));
    if (problem) throw new Refusal(`recording.location.${problem}`);
    const choices = await completeChoices(db, preferences, options);
    const course = await courseFor(choices);
    const { weightKg } = await riderRepository.current(db);
    const now = instantOn(clock);
    const setup = {
      ...choices,
      id: random.uuid(),
      startAt: now.wallMs,
      utcOffsetMin: clock.utcOffsetMin(now.wallMs),
      device: device.kind,
      massKg: weightKg + BIKE_MASS_KG,
    };
    const { isEnduro = choices.type === 'enduro' } = options;
    const recorder = startRecorder(
      setup,
      now,
      { isEnduro, autoPause: preferences.getState().autoPause },
      course,
    );
    rememberChoices(preferences, choices);
    active = createActiveRide(
      dependencies,
      { recorder, kept: {}, rows: createSampleBuilder() },
      course,
      announce,
    );
    const begun = active.begin();
    announce();
    await begun;
  }

  function draftOf(ride: ActiveRide, edits: SummaryEdits = {}): RideDraft {
    const samples = ride.samples();
    const facts = factsOf(ride.snapshot(), samples);
    const { name = facts.name, type = facts.type, bikeId = facts.bikeId, laps = facts.laps } = edits;
    const workout = facts.workout && describeWorkout(facts.workout, samples.length);
    return { facts: { ...facts, name, type, bikeId, laps, workout }, samples };
  }

  async function finish<Result>(ride: ActiveRide, job: () => Promise<Result>): Promise<Result> {
    const result = await ride.finishWith(job);
    active = null;
    announce();
    return result;
  }

  const removeJournal = (ride: ActiveRide): Promise<void> =>
    db.write((tx) => liveRideRepository.remove(tx, ride.snapshot().setup.id));

  async function save(...[edits, alongside]: Parameters<RecordingService['save']>): Promise<Ride> {
    const ride = active;
    if (!ride) throw new Refusal('recording.noRide');
    const saved = await finish(ride, async () => {
      const draft = draftOf(ride, edits);
      const added = await rides.add(draft, async (tx, stored) => {
        await alongside?.(tx, stored);
        await liveRideRepository.remove(tx, stored.id);
      });
      if (!added) await removeJournal(ride);
      return added ?? rides.get(draft.facts.id);
    });
    if (!saved) throw new Refusal('errors.gone');
    rememberChoices(preferences, saved);
    return saved;
  }

  const found = await readJournal(db, dependencies.report);
  if (found) {
    const course = await courseFor(found.recorder.setup).catch(() => null);
    active = createActiveRide(dependencies, found, course, announce);
    active.recover();
    announce();
  }

  return {
    start: (options) => inTurn(() => start(options)),
    save: (edits, alongside) => inTurn(() => save(edits, alongside)),
    discard: () =>
      inTurn(async () => {
        const ride = active;
        if (ride) await finish(ride, () => removeJournal(ride));
      }),
    lap: () => active?.send({ type: 'lap' }),
    pause: () => active?.send({ type: 'pause' }),
    stayPaused: () => active?.send({ type: 'stayPaused' }),
    resume: () => active?.send({ type: 'resume' }),
    end: () => active?.send({ type: 'end' }),
    setEnduro: (isOn) => active?.send({ type: 'setEnduro', isOn }),
    setAutoPause: (isOn) => active?.send({ type: 'setAutoPause', isOn }),
    draft: (edits) => active && draftOf(active, edits),
    snapshot: () => snapshot,
    samples: () => active?.samples() ?? NO_SAMPLES,
    keep: (key, value) => active?.keep(key, value),
    kept: (key) => active?.kept(key),
    describeWorkoutWith: (describe) => void (describeWorkout = describe),
    previewGps: () => previewGps(dependencies, dependencies.publishPreview),
    suspend: async () => active?.suspend(),
    onSnapshot: (listener) =>
      // A listener may itself send a command, so each gets the newest snapshot. Its fault is not the ride's.
      changes.subscribe(() => {
        try {
          listener(snapshot);
        } catch (error) {
          dependencies.report(error);
        }
      }),
  };
}

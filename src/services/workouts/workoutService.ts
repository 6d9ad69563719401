import type { Database, Reader } from '../../db/database';
import { workoutLibraryRepository } from '../../db/repositories/workoutLibraryRepository';
import { workoutPlanSchema, type Workout, type WorkoutPlan } from '../../domain/records/workout';
import { generateWorkout, guidanceFrom, type WorkoutRider } from '../../domain/workouts';
import { atFtp, type RiderPlan } from '../../domain/workouts/targets';
import type { Clock } from '../../ports/clock';
import type { Files, PickedFile } from '../../ports/files';
import type { Random } from '../../ports/system';
import type { LocalDate } from '../../utils/localDate';
import { FITNESS_TABLES, readAbility, type Ability } from '../rider/fitnessService';
import { fitFileOf, planFromFile } from './workoutFiles';

/** Workouts are read at today's FTP. */
export const WORKOUT_TABLES = ['workouts', ...FITNESS_TABLES] as const;

// Enough for every screen that can be stacked behind the current one.
const STAGED_KEPT = 12;

export interface StagedPlans {
  plans: { id: string; plan: WorkoutPlan }[];
}

export interface WorkoutService {
  /** The library, newest first. */
  list(): Promise<Workout[]>;
  /** A workout from the library, or a staged one. */
  get(id: string): Promise<RiderPlan | null>;
  isStaged(id: string): boolean;
  /** Gives a plan an id that screens can pass along, without adding it to the library. */
  stage(plan: WorkoutPlan): string;
  stageRampTest(): Promise<string>;
  /** The rider as the generator needs them today. */
  rider(): Promise<WorkoutRider>;
  /** A workout that the library holds already is not added twice. */
  save(plan: RiderPlan): Promise<Workout>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Adds a ZWO, ERG or MRC file to the library. */
  importFile(file: PickedFile): Promise<Workout>;
  /** Shares the workout as a FIT file, for a head unit. */
  exportFit(plan: RiderPlan): Promise<void>;
}

interface Dependencies {
  db: Database;
  clock: Clock;
  random: Random;
  files?: Files;
  staged: { getState(): StagedPlans; setState(state: StagedPlans): void };
  today(): LocalDate;
}

export async function readWorkoutRider(
  reader: Reader,
  { rider, ftpW, recent, criticalPower }: Ability,
): Promise<WorkoutRider> {
  const guidance = guidanceFrom(await workoutLibraryRepository.lastRideSources(reader));
  return { ftpW, criticalPower, guidance, weightKg: rider.weightKg, maxHr: rider.maxHr, curve: recent.curve };
}

export function createWorkoutService({
  db,
  clock,
  random,
  files,
  staged,
  today,
}: Dependencies): WorkoutService {
  const rider = (): Promise<WorkoutRider> =>
    db.read(async (reader) => readWorkoutRider(reader, await readAbility(reader, today())));
  const stagedPlan = (id: string): WorkoutPlan | undefined =>
    staged.getState().plans.find((entry) => entry.id === id)?.plan;

  function stage(plan: WorkoutPlan): string {
    const id = random.uuid();
    staged.setState({ plans: [...staged.getState().plans, { id, plan }].slice(-STAGED_KEPT) });
    return id;
  }

  async function libraryPlan(id: string): Promise<WorkoutPlan | null> {
    const workout = await workoutLibraryRepository.get(db, id);
    if (!workout) return null;
    const { name, purpose, steps, guidance, ftpW } = workout;
    return { name, purpose, steps, guidance, ftpW };
  }

  function save({ name, purpose, steps, guidance = 'power', ftpW }: RiderPlan): Promise<Workout> {
    const look = (plan: Pick<WorkoutPlan, 'steps'>): string =>
      JSON.stringify(workoutPlanSchema.shape.steps.parse(plan.steps));
    return db.write(async (tx) => {
      const namesakes = await workoutLibraryRepository.named(tx, name);
      const twin = namesakes.find((other) => other.guidance === guidance && look(other) === look({ steps }));
      if (twin) return twin;
      const workout = { id: random.uuid(), createdAt: tx.stamp[0], name, purpose, steps, guidance, ftpW };
      await workoutLibraryRepository.insert(tx, workout);
      return workout;
    });
  }

  return {
    rider,
    stage,
    save,
    isStaged: (id) => stagedPlan(id) !== undefined,
    stageRampTest: async () => stage(generateWorkout({ purpose: 'ramp_test' }, await rider())),
    rename: (id, name) => db.write((tx) => workoutLibraryRepository.update(tx, id, { name })),
    remove: (id) => db.write((tx) => workoutLibraryRepository.remove(tx, id)),

    exportFit: async (plan) => files?.share(fitFileOf(plan, (await rider()).maxHr, clock.now())),

    importFile: async (file) => save(await planFromFile(file, (await rider()).ftpW)),

    async list() {
      const [workouts, { ftpW }] = await Promise.all([workoutLibraryRepository.list(db), rider()]);
      return workouts.map((workout) => atFtp(workout, ftpW));
    },

    async get(id) {
      const plan = stagedPlan(id) ?? (await libraryPlan(id));
      return plan && atFtp(plan, (await rider()).ftpW);
    },
  };
}

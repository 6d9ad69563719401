import type { Bike } from '../../src/domain/records/bike';
import type { RideType } from '../../src/domain/records/ride';
import type { GeneratedPurpose } from '../../src/domain/workouts/request';

export const SAMPLE_BIKES = {
  road: { id: 'sample-bike-road', name: 'Summer road bike', isEbike: false, archived: false },
  gravel: { id: 'sample-bike-gravel', name: 'Steel gravel bike', isEbike: false, archived: false },
  trail: { id: 'sample-bike-trail', name: 'Trail bike', isEbike: false, archived: false },
  city: { id: 'sample-bike-city', name: 'City e-bike', isEbike: true, archived: false },
} as const satisfies Record<string, Bike>;

/** One kind of ride in the sample rider's week. */
export interface Session {
  name: string;
  type: RideType;
  bike: keyof typeof SAMPLE_BIKES;
  startHour: number;
  /** Indoors, a workout; outdoors, a loop of this many kilometres. */
  where: GeneratedPurpose | number;
  /** Shares of FTP. Each effort is a lap. */
  cruise?: number;
  efforts?: [startS: number, durationS: number, share: number][];
  hasPowerMeter?: false;
  hasCafeStop?: true;
}

const workout = (where: GeneratedPurpose): Session => ({
  name: '',
  type: 'road',
  bike: 'road',
  startHour: 18,
  where,
});
const outdoors = (name: string, km: number, more: Partial<Session> = {}): Session => ({
  ...{ name, type: 'road', bike: 'road', startHour: 9, where: km },
  ...more,
});

const TRAIL = { bike: 'trail', hasPowerMeter: false, startHour: 10 } as const;
const GRAVEL = { type: 'gravel', bike: 'gravel' } as const;

/** For each day from Monday, the sessions that take turns from week to week. */
export const WEEK: (Session | null)[][] = [
  [null],
  [workout('threshold'), workout('vo2'), workout('threshold'), workout('recovery')],
  [outdoors('Errands by e-bike', 14, { type: 'ebike', bike: 'city', startHour: 16, cruise: 0.35 }), null],
  [
    outdoors('Town-sign sprints', 30, {
      startHour: 17,
      efforts: [
        [900, 14, 3.6],
        [1500, 30, 2.7],
        [2300, 60, 2],
      ],
    }),
    workout('tempo'),
    outdoors('Hill efforts, 3 and 12 minutes', 36, {
      startHour: 17,
      cruise: 0.55,
      efforts: [
        [900, 180, 1.36],
        [2400, 720, 1.1],
      ],
    }),
    workout('endurance'),
  ],
  [null],
  [
    outdoors('Long way round', 72, { hasCafeStop: true }),
    outdoors('Club run', 60, {
      efforts: [
        [1800, 300, 1.22],
        [4200, 1200, 1.04],
      ],
    }),
    outdoors('Three valleys', 80, { hasCafeStop: true }),
    outdoors('Easy lanes', 42, { cruise: 0.56 }),
  ],
  [
    outdoors('Forest gravel', 32, GRAVEL),
    outdoors('Home trails', 20, { ...TRAIL, type: 'mtb' }),
    outdoors('Farm tracks', 38, GRAVEL),
    null,
    outdoors('Enduro practice', 24, {
      ...TRAIL,
      type: 'enduro',
      cruise: 0.55,
      efforts: [
        [900, 210, 1.15],
        [2000, 260, 1.12],
      ],
    }),
  ],
];

/** Short, so that thousands of them fit in a browser's storage. */
export const COMMUTES: Session[] = [
  outdoors('Ride home', 4.6, { ...GRAVEL, type: 'road', startHour: 17 }),
  outdoors('Ride to work', 4.2, { ...GRAVEL, type: 'road', startHour: 7 }),
];

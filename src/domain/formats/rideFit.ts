import { hasReadings, unbrokenStretches } from '../activity/stretches';
import { measureLaps } from '../laps';
import type { Ride, RideMetrics, RideType } from '../records/ride';
import { readingAt, type Samples } from '../samples';
import { createFitWriter, fitNumber, fitTime, type FitField } from './fitWriter';

// Numbers and scales are those of the FIT profile.
const MESSAGES = { session: 18, lap: 19, record: 20, event: 21, activity: 34 };
const EVENTS = { timer: 0, session: 8, lap: 9, activity: 26 };
const EVENT_TYPES = { start: 0, stop: 1, stopAll: 4 };
const LAP_TRIGGERS = { manual: 0, sessionEnd: 7 };
const SPORTS = { cycling: 2, ebiking: 21 };
const SUB_SPORTS: Record<RideType | 'indoor' | 'virtual' | 'electricMountain', number> = {
  road: 7,
  gravel: 46,
  mtb: 8,
  // The profile has a number for enduro, which not every service lists.
  enduro: 8,
  ebike: 28,
  electricMountain: 47,
  indoor: 6,
  virtual: 58,
};
const TIMESTAMP = 253;
const MESSAGE_INDEX = 254;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

const RECORD_FIELDS = [
  { channel: 'lat', number: 0, type: 'sint32', scale: SEMICIRCLES_PER_DEGREE, offset: 0 },
  { channel: 'lon', number: 1, type: 'sint32', scale: SEMICIRCLES_PER_DEGREE, offset: 0 },
  { channel: 'elevationM', number: 2, type: 'uint16', scale: 5, offset: 500 },
  { channel: 'heartRate', number: 3, type: 'uint8', scale: 1, offset: 0 },
  { channel: 'cadence', number: 4, type: 'uint8', scale: 1, offset: 0 },
  { channel: 'distanceM', number: 5, type: 'uint32', scale: 100, offset: 0 },
  { channel: 'speedMs', number: 6, type: 'uint16', scale: 1000, offset: 0 },
  { channel: 'powerW', number: 7, type: 'uint16', scale: 1, offset: 0 },
] as const;

/** A lap and a session hold the same figures, these under different numbers. */
const LAP_NUMBERS = {
  speed: 13,
  heartRate: 15,
  cadence: 17,
  power: 19,
  np: 33,
  work: 41,
  moving: 52,
  sport: 25,
  subSport: 39,
};
const SESSION_NUMBERS = {
  speed: 14,
  heartRate: 16,
  cadence: 18,
  power: 20,
  np: 34,
  work: 48,
  moving: 59,
  sport: 5,
  subSport: 6,
};

const scaled = (value: number | null, scale: number): number | null =>
  value === null ? null : value * scale;

function sportOf(
  { kind, type, isEbike, routeId }: Ride,
  samples: Samples,
): [sport: number, subSport: number] {
  if (kind === 'indoor') {
    return [SPORTS.cycling, routeId || hasReadings(samples, 'lat') ? SUB_SPORTS.virtual : SUB_SPORTS.indoor];
  }
  if (!isEbike) return [SPORTS.cycling, SUB_SPORTS[type]];
  return [
    SPORTS.ebiking,
    type === 'mtb' || type === 'enduro' ? SUB_SPORTS.electricMountain : SUB_SPORTS.ebike,
  ];
}

/** Gives each row's readings as record fields. A channel that the whole ride lacks is left out. */
export function recordFields(samples: Samples): (row: number) => FitField[] {
  const fields = RECORD_FIELDS.filter(({ channel }) => hasReadings(samples, channel));
  return (row) =>
    fields.map(({ channel, number, type, scale, offset }) =>
      fitNumber(number, type, ((readingAt(samples, channel, row) ?? NaN) + offset) * scale),
    );
}

interface Summary {
  startS: number;
  endS: number;
  distanceM: number | null;
  metrics: RideMetrics;
}

/** A FIT activity file. The same ride always gives the same bytes, so a service can tell a repeated upload. */
export function encodeRideFit(ride: Ride, samples: Samples): Uint8Array {
  const fit = createFitWriter('activity', ride.startAt);
  const fitStartS = Number(fitTime(TIMESTAMP, ride.startAt).value);
  const timeAt = (number: number, timeS: number): FitField => fitNumber(number, 'uint32', fitStartS + timeS);
  const eventAt = (timeS: number, event: number, type: number): FitField[] => [
    timeAt(TIMESTAMP, timeS),
    fitNumber(0, 'enum', event),
    fitNumber(1, 'enum', type),
  ];
  const [sport, subSport] = sportOf(ride, samples);
  const summaryOf = (
    { startS, endS, distanceM, metrics }: Summary,
    numbers: typeof LAP_NUMBERS,
  ): FitField[] => [
    timeAt(2, startS),
    fitNumber(7, 'uint32', (endS - startS) * 1000),
    fitNumber(8, 'uint32', metrics.durationS * 1000),
    fitNumber(9, 'uint32', scaled(distanceM, 100)),
    fitNumber(numbers.sport, 'enum', sport),
    fitNumber(numbers.subSport, 'enum', subSport),
    fitNumber(
      numbers.speed,
      'uint16',
      metrics.durationS > 0 ? scaled(distanceM, 1000 / metrics.durationS) : null,
    ),
    fitNumber(numbers.speed + 1, 'uint16', scaled(metrics.maxSpeedMs, 1000)),
    fitNumber(numbers.heartRate, 'uint8', metrics.avgHr),
    fitNumber(numbers.heartRate + 1, 'uint8', metrics.peakHr),
    fitNumber(numbers.cadence, 'uint8', metrics.avgCadence),
    fitNumber(numbers.power, 'uint16', metrics.avgPowerW),
    fitNumber(numbers.power + 1, 'uint16', metrics.maxPowerW),
    fitNumber(numbers.np, 'uint16', metrics.npW),
    fitNumber(numbers.work, 'uint32', scaled(metrics.workKj, 1000)),
    fitNumber(numbers.moving, 'uint32', metrics.movingS * 1000),
  ];

  const fieldsAt = recordFields(samples);
  for (const [from, to] of unbrokenStretches(samples)) {
    fit.write(MESSAGES.event, eventAt(samples.timeS[from], EVENTS.timer, EVENT_TYPES.start));
    for (let row = from; row < to; row++) {
      fit.write(MESSAGES.record, [timeAt(TIMESTAMP, samples.timeS[row]), ...fieldsAt(row)]);
    }
    fit.write(MESSAGES.event, eventAt(samples.timeS[to - 1] + 1, EVENTS.timer, EVENT_TYPES.stopAll));
  }

  const laps = measureLaps(ride, samples);
  laps.forEach((lap, index) =>
    fit.write(MESSAGES.lap, [
      ...eventAt(lap.endS, EVENTS.lap, EVENT_TYPES.stop),
      ...summaryOf(lap, LAP_NUMBERS),
      fitNumber(24, 'enum', lap.isToFinish ? LAP_TRIGGERS.sessionEnd : LAP_TRIGGERS.manual),
      fitNumber(MESSAGE_INDEX, 'uint16', index),
    ]),
  );
  fit.write(MESSAGES.session, [
    ...eventAt(ride.elapsedS, EVENTS.session, EVENT_TYPES.stop),
    ...summaryOf(
      { startS: 0, endS: ride.elapsedS, distanceM: ride.distanceM, metrics: ride },
      SESSION_NUMBERS,
    ),
    fitNumber(22, 'uint16', ride.gainM),
    fitNumber(25, 'uint16', 0),
    fitNumber(26, 'uint16', laps.length),
    fitNumber(35, 'uint16', ride.tssSource === 'power' ? ride.tss * 10 : null),
    fitNumber(36, 'uint16', scaled(ride.intensityFactor, 1000)),
    fitNumber(45, 'uint16', ride.ftpEstimated ? null : ride.ftpW),
    fitNumber(MESSAGE_INDEX, 'uint16', 0),
  ]);
  fit.write(MESSAGES.activity, [
    timeAt(TIMESTAMP, ride.elapsedS),
    fitNumber(0, 'uint32', ride.durationS * 1000),
    fitNumber(1, 'uint16', 1),
    fitNumber(2, 'enum', 0),
    fitNumber(3, 'enum', EVENTS.activity),
    fitNumber(4, 'enum', EVENT_TYPES.stop),
    timeAt(5, ride.elapsedS + ride.utcOffsetMin * 60),
  ]);
  return fit.finish();
}

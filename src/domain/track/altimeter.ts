import { clamp } from '../../utils/numbers';
import { median, smoothed } from './smoothing';

const MEDIAN_S = 5;
const BAROMETER_SMOOTHING_S = 3;
const GPS_SMOOTHING_S = 30;
/** A receiver's first altitudes are often far out. */
const GPS_WARM_UP_S = 8;
const DRIFT_CORRECTION_S = 900;
/** In metres a second. A faster drift is the GPS wandering, not the weather. */
const FASTEST_WEATHER = 18 / 3600;

/** Elevation moves by the changes of whichever sensor is there, so a change of sensor makes no jump. */
export interface Altimeter {
  elevationM: number | null;
  /** The last few pressure altitudes. */
  pressureM: number[];
  barometerM: number | null;
  gpsM: number | null;
  latestGpsM: number | null;
  /** Seconds of GPS altitude in `gpsM`, and in `elevationM`. */
  gpsS: number;
  calibratedS: number;
  /** The height gained in the last second, and whether the barometer measured it. */
  riseM: number;
  isBarometric: boolean;
}

export const EMPTY_ALTIMETER: Altimeter = {
  elevationM: null,
  pressureM: [],
  barometerM: null,
  gpsM: null,
  latestGpsM: null,
  gpsS: 0,
  calibratedS: 0,
  riseM: 0,
  isBarometric: false,
};

/** In the standard atmosphere. */
export const pressureAltitudeM = (pressureHpa: number): number =>
  44330 * (1 - (pressureHpa / 1013.25) ** (1 / 5.255));

const change = (from: number | null, to: number | null): number | null =>
  from === null || to === null ? null : to - from;

/** One second on. */
export function readAltitude(before: Altimeter, pressureHpa: number | null, gpsM: number | null): Altimeter {
  const pressureM = pressureHpa
    ? [...before.pressureM.slice(1 - MEDIAN_S), pressureAltitudeM(pressureHpa)]
    : [];
  const barometerM = pressureHpa
    ? smoothed(before.barometerM, median(pressureM), BAROMETER_SMOOTHING_S)
    : null;
  const barometerRiseM = change(before.barometerM, barometerM);
  const carry = (heightM: number | null): number | null =>
    heightM === null ? null : heightM + (barometerRiseM ?? 0);
  const sensed: Altimeter = {
    ...before,
    pressureM,
    barometerM,
    elevationM: carry(before.elevationM) ?? barometerM,
    // Carried along by the barometer, the GPS average has no lag to make up when it takes over.
    gpsM: carry(before.gpsM),
    latestGpsM: gpsM,
    riseM: barometerRiseM ?? 0,
    isBarometric: barometerRiseM !== null,
  };
  return gpsM === null ? sensed : withGps(sensed, gpsM);
}

function withGps(sensed: Altimeter, measuredM: number): Altimeter {
  const gpsS = sensed.gpsS + 1;
  const calibratedS = sensed.calibratedS + 1;
  const gpsM = smoothed(sensed.gpsM, measuredM, Math.min(gpsS, GPS_SMOOTHING_S));
  const elevationM = sensed.calibratedS === 0 ? measuredM : (sensed.elevationM ?? measuredM);
  const counted = { ...sensed, gpsS, calibratedS, gpsM };
  if (sensed.isBarometric) {
    // Elevation finds its level quickly at first. Only the slow part of that is weather, which gain must shed.
    const driftM = measuredM - elevationM;
    return {
      ...counted,
      elevationM: elevationM + driftM / Math.min(calibratedS, DRIFT_CORRECTION_S),
      riseM: sensed.riseM + clamp(driftM / DRIFT_CORRECTION_S, -FASTEST_WEATHER, FASTEST_WEATHER),
    };
  }
  const stepM = change(sensed.gpsM, gpsM) ?? 0;
  return { ...counted, elevationM: elevationM + stepM, riseM: gpsS > GPS_WARM_UP_S ? stepM : 0 };
}

/** Makes up at once the height that smoothing still owes, so that none leaks across a pause's edge. */
export function catchUp(altimeter: Altimeter): Altimeter {
  const barometerM = altimeter.pressureM.at(-1) ?? null;
  const gpsM = altimeter.latestGpsM ?? altimeter.gpsM;
  const riseM =
    (altimeter.isBarometric ? change(altimeter.barometerM, barometerM) : change(altimeter.gpsM, gpsM)) ?? 0;
  return {
    ...altimeter,
    barometerM,
    gpsM,
    riseM,
    pressureM: altimeter.pressureM.slice(-1),
    elevationM: altimeter.elevationM === null ? null : altimeter.elevationM + riseM,
  };
}

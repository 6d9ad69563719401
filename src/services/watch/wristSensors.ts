import type { Clock } from '../../ports/clock';
import type { SensorReadings, Sensors } from '../../ports/trainer';
import type { Pulse, WristHeartRate } from '../../ports/watch';
import { createEmitter } from '../../utils/emitter';
import { Refusal } from '../../utils/refusal';

/** With the screen off, readings come five seconds at a time. */
const PULSE_VALID_MS = 10_000;

/** Adds the watch's own heart rate to the Bluetooth sensors. A paired strap wins while it is heard. */
export function withWristHeartRate(
  sensors: Sensors,
  { wristHeartRate, clock }: { wristHeartRate?: WristHeartRate; clock: Clock },
  report: (error: unknown) => void,
): Sensors {
  if (!wristHeartRate) return sensors;
  const readings = createEmitter<SensorReadings>();
  let latest: { bpm: number; atMs: number } | null = null;

  function completed(heard: SensorReadings): SensorReadings {
    const wristBpm = latest && clock.monotonic() - latest.atMs < PULSE_VALID_MS ? latest.bpm : null;
    return { ...heard, heartRateBpm: heard.heartRateBpm ?? wristBpm };
  }

  function hear({ bpm, ageMs }: Pulse): void {
    // A watch that has lost the skin reads 0.
    latest = bpm > 0 ? { bpm: Math.round(bpm), atMs: clock.monotonic() - ageMs } : null;
    readings.emit(completed(sensors.current()));
  }

  sensors.onReading((heard) => readings.emit(completed(heard)));
  return {
    current: () => completed(sensors.current()),
    onReading: readings.subscribe,
    engage(place) {
      const stops = [
        sensors.engage(place),
        wristHeartRate.watch(hear, (cause) => report(new Refusal('watch.heartRate.failed', {}, { cause }))),
      ];
      return () => stops.splice(0).forEach((stop) => stop());
    },
  };
}

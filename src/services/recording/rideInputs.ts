import type { Sensed } from '../../domain/recorder/second';
import type { RideSetup } from '../../domain/recorder/setup';
import type { Fix } from '../../domain/track/fix';
import type { CancelTimer, Clock } from '../../ports/clock';
import type { RecordingPorts } from '../../ports/recording';
import type { Device } from '../../ports/system';
import type { Sensors, Trainer } from '../../ports/trainer';
import type { Unsubscribe } from '../../utils/emitter';
import { watchLocation } from './locationWatch';
import type { LocationProblem } from './recordingTypes';

export const PRESSURE_VALID_MS = 3000;

export interface InputSources extends RecordingPorts {
  clock: Clock;
  device: Device;
  sensors: Sensors;
  trainer: Pick<Trainer, 'status'>;
  /** Defers work that would compete with a ride for the processor and the disk. */
  holdBackgroundWork(): Unsubscribe;
}

interface Listeners {
  /** Something was heard, or a second has ended. A locked phone stops timers, so any of these may be all. */
  onInput(fixes?: Fix[]): void;
  onBackground(): void;
  msToNextSecond(): number;
}

export interface RideInputs {
  sensed(): Sensed;
  locationProblem(): LocationProblem | null;
  close(): void;
}

/** Switches on everything that a running ride listens to. */
export function openRideInputs(
  sources: InputSources,
  kind: RideSetup['kind'],
  { onInput, onBackground, msToNextSecond }: Listeners,
): RideInputs {
  const { clock, device, sensors, trainer, barometer } = sources;
  let pressure: { hpa: number; at: number } | null = null;
  let locationProblem: LocationProblem | null = null;
  let cancelTick: CancelTimer = clock.after(0, tick);

  function tick(): void {
    cancelTick = clock.after(msToNextSecond(), tick);
    onInput();
  }

  function onPressure(hpa: number): void {
    pressure = { hpa, at: clock.now() };
    onInput();
  }

  function onProblem(problem: LocationProblem | null): void {
    locationProblem = problem;
    onInput();
  }

  const stops = [
    () => cancelTick(),
    sources.holdBackgroundWork(),
    device.keepAwake(),
    device.onForegroundChange((isForeground) => (isForeground ? onInput() : onBackground())),
    sensors.engage(kind),
    sensors.onReading(() => onInput()),
    ...(kind === 'outdoor'
      ? [watchLocation(sources, 'ride', { onFixes: onInput, onProblem }), barometer?.watch(onPressure)]
      : [sources.holdProcess?.()]),
  ];

  return {
    locationProblem: () => locationProblem,
    close: () => stops.forEach((stop) => stop?.()),
    sensed() {
      const { powerW, heartRateBpm, cadenceRpm, wheelSpeedMs } = sensors.current();
      return {
        powerW,
        heartRate: heartRateBpm,
        cadence: cadenceRpm,
        wheelSpeedMs,
        pressureHpa:
          pressure && Math.abs(clock.now() - pressure.at) <= PRESSURE_VALID_MS ? pressure.hpa : null,
        isTrainerLost: trainer.status().link === 'lost',
      };
    },
  };
}

import { z } from 'zod';
import { QUIRKS, type Quirk } from './quirks';

export const TRAINER_MODELS = ['ftms', 'kickr', 'neo'] as const;
export type TrainerModel = (typeof TRAINER_MODELS)[number];

const fixedOrNatural = z.number().nullable().catch(null);

/** A number is given exactly. Null leaves that figure to the simulated rider. */
export const riderSchema = z.object({
  powerW: fixedOrNatural,
  cadenceRpm: fixedOrNatural,
  heartRateBpm: fixedOrNatural,
});
export type RiderSwitches = z.infer<typeof riderSchema>;

const isOn = z.boolean().catch(true);

export const switchedOnSchema = z.object({
  radio: isOn,
  trainer: isOn,
  strap: isOn,
  powerMeter: isOn,
  speedCadence: isOn,
});
export type PowerSwitches = z.infer<typeof switchedOnSchema>;
export type SimulatedDevice = Exclude<keyof PowerSwitches, 'radio'>;

export const FTMS_SIMULATIONS = ['default', 'works', 'unlisted', 'rejected', 'fails'] as const;
export const FAULTS = ['none', 'refused', 'ignored', 'writeError', 'heldElsewhere'] as const;

export const hardwareSchema = z.object({
  model: z.enum(TRAINER_MODELS).catch('ftms'),
  /** How simulation over FTMS goes. By default a KICKR or NEO has no FTMS; any other value gives it some. */
  ftmsSimulation: z.enum(FTMS_SIMULATIONS).catch('default'),
  quirk: z
    .enum(Object.keys(QUIRKS) as Quirk[])
    .nullable()
    .catch(null),
  /** What becomes of each command. */
  fault: z.enum(FAULTS).catch('none'),
  replyDelayMs: z.number().catch(0),
  /** What the power meter reads for each watt that the trainer does. */
  meterRatio: z.number().catch(1),
});
export type HardwareSwitches = z.infer<typeof hardwareSchema>;

export interface LoggedWrite {
  /** The clock's wall time. */
  atMs: number;
  hex: string;
  /** Such as "Simulation grade 5.00% Crr 0.008" or "ERG 200 W", on every protocol. */
  words: string;
}

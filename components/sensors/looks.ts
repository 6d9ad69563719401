import type { DeviceRole, Figure } from '../../src/domain/bluetooth/vocabulary';
import type { Tone } from '../../src/theme';
import type { IconName } from '../ui';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const ROLE_LOOKS: Record<DeviceRole | 'unknown', Look> = {
  trainer: { icon: 'bicycle', tone: 'primary' },
  powerMeter: { icon: 'flash', tone: 'primary' },
  speedCadence: { icon: 'sync', tone: 'cadence' },
  heartRate: { icon: 'heart', tone: 'heart' },
  unknown: { icon: 'bluetooth', tone: 'muted' },
};

/** `measure` names the formatter's method for the figure. */
export const FIGURE_LOOKS = {
  powerW: { ...ROLE_LOOKS.powerMeter, measure: 'power' },
  cadenceRpm: { ...ROLE_LOOKS.speedCadence, measure: 'cadence' },
  heartRateBpm: { ...ROLE_LOOKS.heartRate, measure: 'heartRate' },
  wheelSpeedMs: { icon: 'speedometer', tone: 'speed', measure: 'speed' },
} as const satisfies Record<Figure, Look & { measure: string }>;

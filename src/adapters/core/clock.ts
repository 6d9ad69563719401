import type { Clock } from '../../ports/clock';
import { timers } from './timers';

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  utcOffsetMin: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
  ...timers,
};

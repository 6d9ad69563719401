import type { Clock } from '../../ports/clock';

export const timers: Pick<Clock, 'after' | 'every' | 'breathe'> = {
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
  every(intervalMs, run) {
    const timer = setInterval(run, intervalMs);
    return () => clearInterval(timer);
  },
  breathe: () => new Promise((resolve) => setTimeout(resolve, 0)),
};

import * as worker from 'worker-timers';
import type { Clock } from '../../ports/clock';

// A hidden tab slows the page's own timers to one a minute. A worker's timers and messages keep their pace.
export const timers: Pick<Clock, 'after' | 'every' | 'breathe'> = {
  after: (delayMs, run) => worker.clearTimeout.bind(null, worker.setTimeout(run, delayMs)),
  every: (intervalMs, run) => worker.clearInterval.bind(null, worker.setInterval(run, intervalMs)),
  breathe: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = (): void => resolve(port1.close());
      port2.postMessage(null);
    }),
};

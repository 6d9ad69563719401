import type { CancelTimer, Clock } from '../../ports/clock';
import type { Device } from '../../ports/system';
import type { WearLink } from '../../ports/watch';

const RETRY_MS = 60_000;

export interface ExchangeNeeds {
  link: WearLink;
  clock: Clock;
  device: Device;
  report(error: unknown): void;
}

export interface Exchange {
  /** Resolves once a pass that began after this call has ended. Never rejects. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Runs `pass` now and whenever the link may have changed. A pass works from what is there and remembers
 * nothing, so one that a kill cut short is finished by the next.
 */
export function keepExchanging(
  { link, clock, device, report }: ExchangeNeeds,
  pass: (paths: string[]) => Promise<void>,
): Exchange {
  let running: Promise<void> | null = null;
  let cancelRetry: CancelTimer | undefined;
  let isDue = false;
  let isFailing = false;
  let isStopped = false;

  async function attempt(): Promise<void> {
    cancelRetry?.();
    try {
      const paths = await link.list();
      if (paths) await pass(paths);
      isFailing = false;
    } catch (error) {
      if (!isFailing) report(error);
      isFailing = true;
      cancelRetry = clock.after(RETRY_MS, run);
    }
  }

  async function attemptWhileDue(): Promise<void> {
    do {
      isDue = false;
      await attempt();
    } while (isDue && !isStopped);
    running = null;
  }

  async function run(): Promise<void> {
    isDue = true;
    if (!isStopped) await (running ??= attemptWhileDue());
  }

  const stops = [link.onChange(run), device.onForegroundChange((isForeground) => isForeground && run())];
  void run();
  return {
    run,
    async stop() {
      isStopped = true;
      stops.splice(0).forEach((stop) => stop());
      await running;
      cancelRetry?.();
    },
  };
}

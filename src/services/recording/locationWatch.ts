import type { Fix } from '../../domain/track/fix';
import type { Clock } from '../../ports/clock';
import type { Location } from '../../ports/recording';
import type { Unsubscribe } from '../../utils/emitter';
import type { LocationProblem } from './recordingTypes';

const CHECK_EVERY_MS = 3000;

export async function findLocationProblem(
  location: Location | undefined,
  permission: 'request' | 'status',
): Promise<LocationProblem | null> {
  if (!location) return 'unavailable';
  // iOS also reports the permission as denied while location is switched off.
  if (!(await location.isSwitchedOn())) return 'switchedOff';
  return (await location.permission[permission]()) === 'denied' ? 'denied' : null;
}

interface Listeners {
  onFixes(fixes: Fix[]): void;
  onProblem(problem: LocationProblem | null): void;
}

/** Finds out why whenever fixes stop coming, and starts the receiver again once the cause is gone. */
export function watchLocation(
  { location, clock }: { location?: Location; clock: Clock },
  purpose: 'preview' | 'ride',
  { onFixes, onProblem }: Listeners,
): Unsubscribe {
  let isWanted = true;
  let isChecking = false;
  let hasHeard = false;
  let problem: LocationProblem | null = null;
  let stopReceiver: Unsubscribe | undefined;

  function hear(fixes: Fix[]): void {
    hasHeard = true;
    if (isWanted) onFixes(fixes);
  }

  function release(): void {
    stopReceiver?.();
    stopReceiver = undefined;
  }

  async function connect(): Promise<LocationProblem | null> {
    const mayAsk = !stopReceiver && (problem === null || problem === 'switchedOff');
    const found = await findLocationProblem(location, mayAsk ? 'request' : 'status');
    if (!found && isWanted) stopReceiver ??= await location?.watch(purpose, hear);
    return found;
  }

  async function check(): Promise<void> {
    isChecking = true;
    const found = await connect().catch(() => 'unavailable' as const);
    isChecking = false;
    if (found || !isWanted) release();
    if (isWanted && found !== problem) onProblem((problem = found));
  }

  void check();
  const stopChecking = clock.every(CHECK_EVERY_MS, () => {
    if (!hasHeard && !isChecking) void check();
    hasHeard = false;
  });
  return () => {
    isWanted = false;
    stopChecking();
    release();
  };
}

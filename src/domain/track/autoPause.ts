import { sum } from '../../utils/numbers';
import { metresBetween, type Position } from '../geo';
import { median } from './smoothing';

export const STOP_BELOW_MS = 1;
export const RESUME_ABOVE_MS = 2;
const STOP_AFTER_S = 3;
const FAST_FIXES_TO_RESUME = 2;
/** How long a climb too slow for `RESUME_ABOVE_MS` takes to prove itself. */
export const CRAWL_S = 20;
const JITTERS_OF_DOUBT = 3;
/** A rider who reappears this far on rode off unseen, even if they have stopped again. */
const RIDDEN_GAP_M = 100;

const mean = (values: readonly number[]): number => sum(values) / values.length;

/** The usual change from one second to the next. */
function jitterOf(speeds: readonly number[]): number {
  return median(speeds.slice(1).map((speed, index) => Math.abs(speed - speeds[index])));
}

/** `speeds` are those of the last `CRAWL_S` seconds, oldest first. */
export function hasStopped(speeds: readonly number[]): boolean {
  const latest = speeds.slice(-STOP_AFTER_S);
  if (latest.length < STOP_AFTER_S || latest.some((speed) => speed >= STOP_BELOW_MS)) return false;
  const usualMs = mean(speeds);
  if (usualMs > RESUME_ABOVE_MS) return true;
  // On a slow climb, noise alone dips below the threshold. The dip must be deeper or longer than noise.
  const jitterMs = jitterOf(speeds);
  return mean(latest) < STOP_BELOW_MS - JITTERS_OF_DOUBT * jitterMs || usualMs < STOP_BELOW_MS - jitterMs / 3;
}

/**
 * How many of a pause's last seconds were ridden, or 0 while the rider stands.
 * `speeds` and `steps` both end now, and `steps` reach back no further than the pause.
 */
export function riddenSeconds(
  speeds: readonly number[],
  steps: readonly { position: Position | null; stepM: number }[],
  fastFixCount: number,
): number {
  const paused = speeds.slice(-steps.length);
  if (fastFixCount >= FAST_FIXES_TO_RESUME) {
    return paused.length - 1 - paused.findLastIndex((speed) => speed < STOP_BELOW_MS);
  }
  const { position: from } = steps[0];
  const { position: to, stepM } = steps[steps.length - 1];
  if (stepM > RIDDEN_GAP_M) return 1;
  if (paused.length < CRAWL_S || !from || !to) return 0;
  const isCrawling = Math.min(mean(paused), metresBetween(from, to) / (CRAWL_S - 1)) >= STOP_BELOW_MS;
  return isCrawling ? CRAWL_S - paused.findIndex((speed) => speed >= STOP_BELOW_MS) : 0;
}

import { isUsable, qualityOf, type Fix } from '../../domain/track/fix';
import type { CancelTimer, Clock } from '../../ports/clock';
import type { Location } from '../../ports/recording';
import type { Unsubscribe } from '../../utils/emitter';
import { watchLocation } from './locationWatch';
import type { GpsPreview } from './recordingTypes';

/** Riders wait for Start standing still, when some receivers send little. */
const LOST_AFTER_MS = 60_000;

export const NO_PREVIEW: GpsPreview = {
  gps: 'searching',
  accuracyM: null,
  position: null,
  headingDeg: null,
  locationProblem: null,
};

function previewOf(fix: Fix): Partial<GpsPreview> {
  const { lat, lon, accuracyM, headingDeg } = fix;
  if (!isUsable(fix)) return { gps: 'searching', accuracyM };
  return { gps: qualityOf(accuracyM), accuracyM, position: { lat, lon }, headingDeg };
}

export function previewGps(
  ports: { location?: Location; clock: Clock },
  publish: (preview: Partial<GpsPreview>) => void,
): Unsubscribe {
  let cancelExpiry: CancelTimer | undefined;
  publish(NO_PREVIEW);
  const stopWatching = watchLocation(ports, 'preview', {
    onProblem: (locationProblem) => publish({ ...NO_PREVIEW, locationProblem }),
    onFixes(fixes) {
      fixes.forEach((fix) => publish(previewOf(fix)));
      cancelExpiry?.();
      cancelExpiry = ports.clock.after(LOST_AFTER_MS, () => publish({ gps: 'lost', accuracyM: null }));
    },
  });
  return () => {
    cancelExpiry?.();
    stopWatching();
  };
}

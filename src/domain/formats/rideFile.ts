import { Refusal } from '../../utils/refusal';
import { asStage, type Sliced } from '../../utils/sliced';
import type { Activity } from '../activity/activity';
import { readFitActivities } from './fitActivities';
import { isFit } from './fitReader';
import { gunzip, isGzip } from './inflate';
import { decodeText } from './text';
import { rootNameOf } from './xml';
import { readGpxActivities, readTcxActivities } from './xmlActivities';

// An hour takes up to 3 MB as TCX and 0.2 MB as FIT, which grows far more when it is decoded.
const MAX_RIDE_FILE_MB = 100;
const MAX_FIT_MB = 30;
const MB = 2 ** 20;
const UNPACKING_SHARE = 0.1;

export function checkRideFileSize(sizeBytes: number, mb = MAX_RIDE_FILE_MB): void {
  if (sizeBytes > mb * MB) throw new Refusal('rideFiles.tooLarge', { mb });
}

/** The recordings in a FIT, TCX or GPX file, gzipped or not. Its content says which it is, never its name. */
export function* readRideFile(packed: Uint8Array): Sliced<Activity[]> {
  const bytes = isGzip(packed)
    ? yield* asStage(gunzip(packed, MAX_RIDE_FILE_MB * MB), 0, UNPACKING_SHARE)
    : packed;
  if (!bytes) throw new Refusal('rideFiles.tooLarge', { mb: MAX_RIDE_FILE_MB });
  if (bytes.length === 0) throw new Refusal('files.empty');
  if (isFit(bytes)) {
    checkRideFileSize(bytes.length, MAX_FIT_MB);
    return readFitActivities(bytes);
  }
  const text = decodeText(bytes);
  const root = rootNameOf(text);
  if (root !== 'gpx' && root !== 'trainingcenterdatabase') throw new Refusal('rideFiles.unknownFormat');
  return yield* asStage((root === 'gpx' ? readGpxActivities : readTcxActivities)(text), UNPACKING_SHARE, 1);
}

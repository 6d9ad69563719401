import { rideGpx } from '../../domain/formats/gpxWriter';
import { encodeRideFit } from '../../domain/formats/rideFit';
import type { Ride } from '../../domain/records/ride';
import type { Samples } from '../../domain/samples';
import type { Clock } from '../../ports/clock';
import type { OutgoingFile } from '../../ports/files';
import { fileNameFor } from '../../utils/fileName';
import { gpxFile } from '../files/gpxFile';

export type RideFileFormat = 'fit' | 'gpx';

export function rideFile(format: RideFileFormat, ride: Ride, samples: Samples, clock: Clock): OutgoingFile {
  const title = `${ride.localDate} ${ride.name}`;
  if (format === 'gpx') return gpxFile(title, rideGpx(ride, samples), clock);
  return {
    name: fileNameFor(title, 'fit'),
    mimeType: 'application/vnd.ant.fit',
    async write(append) {
      await clock.breathe();
      append(encodeRideFit(ride, samples));
    },
  };
}

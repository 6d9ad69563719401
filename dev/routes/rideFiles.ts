import { createFitWriter, fitTime, type FitField } from '../../src/domain/formats/fitWriter';
import { sampleAt, type Sample, type Samples } from '../../src/domain/samples';

// Rides as other makers' apps and devices write them.

export function rowsOf(samples: Samples): Sample[] {
  return Array.from({ length: samples.length }, (_, row) => sampleAt(samples, row));
}

const tag = (name: string, value: string | number | null | undefined): string =>
  value === null || value === undefined ? '' : `<${name}>${value}</${name}>`;
const instantOf = (start: string, timeS: number): string =>
  new Date(Date.parse(start) + timeS * 1000).toISOString();

export function tcxRide(start: string, rows: readonly Sample[], sport = 'Biking'): string {
  const points = rows.map((row) =>
    [
      tag('Time', instantOf(start, row.timeS)),
      tag('Position', row.lat ? tag('LatitudeDegrees', row.lat) + tag('LongitudeDegrees', row.lon) : null),
      tag('AltitudeMeters', row.elevationM),
      tag('DistanceMeters', row.distanceM),
      tag('HeartRateBpm', tag('Value', row.heartRate) || null),
      tag('Cadence', row.cadence),
      tag('Extensions', tag('ns3:TPX', tag('ns3:Speed', row.speedMs) + tag('ns3:Watts', row.powerW))),
    ].join(''),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${sport}"><Id>${start}</Id><Lap StartTime="${start}"><Track>
${points.map((point) => tag('Trackpoint', point)).join('\n')}
</Track></Lap></Activity></Activities>
</TrainingCenterDatabase>
`;
}

/** As services export it: no distance, no speed, and nothing that marks a pause. */
export function gpxRide(start: string, rows: readonly Sample[], type = 'cycling'): string {
  const points = rows.map(
    (row) => `   <trkpt lat="${row.lat?.toFixed(7)}" lon="${row.lon?.toFixed(7)}">
    ${tag('ele', row.elevationM?.toFixed(1))}
    ${tag('time', instantOf(start, row.timeS))}
    <extensions>
     ${tag('power', row.powerW)}
     <gpxtpx:TrackPointExtension>
      <gpxtpx:atemp>18</gpxtpx:atemp>
      ${tag('gpxtpx:hr', row.heartRate)}
      ${tag('gpxtpx:cad', row.cadence)}
     </gpxtpx:TrackPointExtension>
    </extensions>
   </trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample service" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
 <trk><name>Café ride</name><type>${type}</type><trkseg>
${points.join('\n')}
 </trkseg></trk>
</gpx>
`;
}

/** A FIT activity from messages by their profile numbers, each stamped that many seconds after the start. */
export function fitOf(
  start: string,
  messages: readonly [number: number, timeS: number, ...fields: FitField[]][],
): Uint8Array {
  const fit = createFitWriter('activity', Date.parse(start));
  for (const [number, timeS, ...fields] of messages) {
    fit.write(number, [fitTime(253, Date.parse(start) + timeS * 1000), ...fields]);
  }
  return fit.finish();
}

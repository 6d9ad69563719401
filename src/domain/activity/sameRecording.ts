import { CHANNELS, type Channel, type Samples } from '../samples';
import { hasReadings } from './stretches';

export interface Recording {
  startAt: number;
  samples: Samples;
}

// Formats round times differently, and some leave out the last record.
const SAME_MOMENT_MS = 3000;
const SAME_MEAN_SHARE = 0.03;

function meanOf(samples: Samples, channel: Channel): number {
  const readings = samples[channel].filter((stored) => stored !== CHANNELS[channel].missing);
  let total = 0;
  for (let index = 0; index < readings.length; index++) total += readings[index];
  return total / readings.length || 0;
}

/**
 * Whether a file holds a stored recording again, with nothing more to give. Another device's recording of
 * the same outing starts or ends at another moment, or has other readings.
 */
export function repeats(stored: Recording, incoming: Recording): boolean {
  const momentOf = ({ startAt, samples }: Recording, row: number): number =>
    startAt + (samples.timeS.at(row) ?? NaN) * 1000;
  const agreesOn = (channel: Channel): boolean => {
    const mean = meanOf(incoming.samples, channel);
    return mean === 0 || Math.abs(meanOf(stored.samples, channel) - mean) <= SAME_MEAN_SHARE * mean;
  };
  return (
    [0, -1].every((row) => Math.abs(momentOf(stored, row) - momentOf(incoming, row)) <= SAME_MOMENT_MS) &&
    (hasReadings(stored.samples, 'lat') || !hasReadings(incoming.samples, 'lat')) &&
    agreesOn('powerW') &&
    agreesOn('heartRate')
  );
}

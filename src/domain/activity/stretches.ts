import { CHANNELS, type Channel, type Samples } from '../samples';

/** Rows `from` up to `to`. */
export type RowRange = [from: number, to: number];

export function hasReadings(samples: Samples, channel: Channel): boolean {
  const { missing } = CHANNELS[channel];
  return samples[channel].some((stored) => stored !== missing);
}

/** A ride cut at each pause and each break in its track. */
export function unbrokenStretches({ length, timeS, trackBreak }: Samples): RowRange[] {
  const stretches: RowRange[] = [];
  let from = 0;
  for (let row = 1; row <= length; row++) {
    if (row < length && timeS[row] === timeS[row - 1] + 1 && trackBreak[row] === 0) continue;
    stretches.push([from, row]);
    from = row;
  }
  return stretches;
}

import simplify from 'simplify-js';
import { RADIANS, wrapDegrees, type Position } from './geo';
import { MAX_REAL_POWER_W } from './metrics/power';
import type { RideFacts } from './records/ride';
import type { WorkoutStep } from './records/workout';
import { CHANNELS, type Channel, type Samples } from './samples';

// Thumbnails hold numbers alone, never a rider's text, and take their colour from where they are shown.
const WIDTH = 240;
const HEIGHT = 160;
const MARGIN = 12;
const INNER_WIDTH = WIDTH - 2 * MARGIN;
const INNER_HEIGHT = HEIGHT - 2 * MARGIN;
const MAX_TRACK_POINTS = 600;
const EFFORT_BARS = 36;
const FREE_STEP_SHARE = 0.4;

function svgOf(path: string, paint: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"><path d="${path}" ${paint}/></svg>`;
}

/** The shape of a track or route. Each part is drawn alone, so no line crosses a gap. */
export function outlineThumbnail(parts: readonly (readonly Position[])[]): string | null {
  const lines = parts.filter((part) => part.length > 1);
  if (lines.length === 0) return null;
  const origin = lines[0][0];
  const eastScale = Math.cos(origin.lat * RADIANS);
  const box = { left: 0, right: 0, top: 0, bottom: 0 };
  const flattened = lines.map((line) =>
    line.map(({ lat, lon }) => {
      const x = wrapDegrees(lon - origin.lon) * eastScale;
      const y = origin.lat - lat;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y);
      return { x, y };
    }),
  );
  const scale = Math.min(INNER_WIDTH / (box.right - box.left), INNER_HEIGHT / (box.bottom - box.top));
  if (!Number.isFinite(scale)) return null;
  const place = ({ x, y }: { x: number; y: number }): string =>
    `${Math.round(WIDTH / 2 + (x - (box.left + box.right) / 2) * scale)} ${Math.round(HEIGHT / 2 + (y - (box.top + box.bottom) / 2) * scale)}`;
  const path = flattened
    .map(
      (line) =>
        `M${simplify(line, 1 / scale)
          .map(place)
          .join(' ')}`,
    )
    .join('');
  return svgOf(
    path,
    'fill="none" stroke="currentColor" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"',
  );
}

function skylineThumbnail(bars: readonly { width: number; height: number }[]): string | null {
  const totalWidth = bars.reduce((total, bar) => total + bar.width, 0);
  const tallest = bars.reduce((top, bar) => Math.max(top, bar.height), 0);
  if (tallest === 0) return null;
  const floor = HEIGHT - MARGIN;
  let reached = 0;
  const tops = bars.map(({ width, height }) => {
    reached += width;
    return `V${Math.round(floor - (height / tallest) * INNER_HEIGHT)}H${Math.round(MARGIN + (reached / totalWidth) * INNER_WIDTH)}`;
  });
  return svgOf(
    `M${MARGIN} ${floor}${tops.join('')}V${floor}Z`,
    'fill="currentColor" fill-opacity=".35" stroke="currentColor" stroke-width="4" stroke-linejoin="round"',
  );
}

function workoutThumbnail(steps: readonly WorkoutStep[]): string | null {
  const hardest = steps.reduce((top, step) => Math.max(top, step.targetHighW ?? 0), 0);
  return skylineThumbnail(
    steps.map((step) => ({
      width: step.durationS,
      height: step.targetHighW ?? step.aimW ?? hardest * FREE_STEP_SHARE,
    })),
  );
}

function effortThumbnail(samples: Samples, channel: Channel): string | null {
  const rowsPerBar = Math.ceil(samples.length / EFFORT_BARS);
  const highest = Math.min(MAX_REAL_POWER_W, CHANNELS[channel].missing - 1);
  const bars = [];
  for (let from = 0; from < samples.length; from += rowsPerBar) {
    const rows = samples[channel].subarray(from, from + rowsPerBar);
    let total = 0;
    for (let index = 0; index < rows.length; index++) if (rows[index] <= highest) total += rows[index];
    bars.push({ width: rows.length, height: total / rows.length });
  }
  return skylineThumbnail(bars);
}

function sparseTrack({ length, lat, lon, trackBreak }: Samples): Position[][] {
  const { scale, missing } = CHANNELS.lat;
  const stride = Math.ceil(length / MAX_TRACK_POINTS);
  const parts: Position[][] = [[]];
  let due = 0;
  for (let index = 0; index < length; index++) {
    if (trackBreak[index] === 1) {
      parts.push([]);
      due = index;
    }
    if (index < due || lat[index] === missing) continue;
    parts[parts.length - 1].push({ lat: lat[index] / scale, lon: lon[index] / scale });
    due = index + stride;
  }
  return parts;
}

/** The track of an outdoor ride. Indoors, the workout's profile, or else the effort that was ridden. */
export function rideThumbnail(ride: Pick<RideFacts, 'kind' | 'workout'>, samples: Samples): string | null {
  return (
    (ride.kind === 'outdoor' ? outlineThumbnail(sparseTrack(samples)) : null) ??
    (ride.workout && workoutThumbnail(ride.workout.steps)) ??
    effortThumbnail(samples, 'powerW') ??
    effortThumbnail(samples, 'heartRate')
  );
}

import { clamp } from '../../utils/numbers';
import type { Segment, SurfaceSpan } from '../records/route';
import { valueAt, type Graph } from './relief';
import { MIN_SEGMENT_M } from './surfaces';

const GRADE_CHANGE_PCT = 0.5;
// Steeper than any road: beyond this it is the heights that are wrong.
const MAX_GRADE_PCT = 40;

/** Cuts at each change of surface, and where the grade leaves the open segment's mean and both sides keep 50 m. */
export function cutSegments(heights: Graph, surfaces: readonly SurfaceSpan[]): Segment[] {
  const { stepM, values } = heights;
  const segments: Segment[] = [];
  for (const { startM: spanStartM, endM: spanEndM, surface } of surfaces) {
    let startM = spanStartM;
    let startHeightM = valueAt(heights, startM);
    const closeAt = (endM: number): void => {
      const endHeightM = valueAt(heights, endM);
      const gradePct = Math.round(((endHeightM - startHeightM) / (endM - startM)) * 10_000) / 100 || 0;
      segments.push({ startM, endM, surface, gradePct: clamp(gradePct, -MAX_GRADE_PCT, MAX_GRADE_PCT) });
      startM = endM;
      startHeightM = endHeightM;
    };
    for (let step = Math.max(0, Math.ceil(startM / stepM)); step < values.length - 1; step++) {
      const atM = Math.round(step * stepM);
      if (spanEndM - atM < MIN_SEGMENT_M) break;
      if (atM - startM < MIN_SEGMENT_M) continue;
      const mean = (values[step] - startHeightM) / (step * stepM - startM);
      const ahead = (values[step + 1] - values[step]) / stepM;
      if (Math.abs(ahead - mean) * 100 >= GRADE_CHANGE_PCT) closeAt(atM);
    }
    closeAt(spanEndM);
  }
  return segments;
}

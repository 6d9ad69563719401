import { clamp } from '../../utils/numbers';
import { SURFACES, type Surface, type SurfaceSpan } from '../records/route';
import { roundMetres } from './points';

export const MIN_SEGMENT_M = 50;

const lengthOf = ({ startM, endM }: SurfaceSpan): number => roundMetres(endM - startM);

function absorbShorterThan(spans: readonly SurfaceSpan[], minM: number): SurfaceSpan[] {
  const kept: SurfaceSpan[] = [];
  spans.forEach(({ endM, surface }, index) => {
    const before = kept.at(-1);
    const after = spans.at(index + 1);
    // A span that is passed over goes to the next, which starts where the last kept one ends.
    const span = { startM: before?.endM ?? 0, endM, surface };
    if (before?.surface === surface) before.endM = endM;
    else if (lengthOf(span) >= minM || (!before && !after)) kept.push(span);
    else if (before && (!after || lengthOf(before) >= lengthOf(after))) before.endM = endM;
  });
  return kept;
}

/** Gives each run under 50 m to its longer neighbour, the shortest runs first. */
export function absorbShortRuns(spans: readonly SurfaceSpan[]): SurfaceSpan[] {
  return [0.25, 0.5, 1].reduce((rest, share) => absorbShorterThan(rest, share * MIN_SEGMENT_M), [...spans]);
}

/** Spans that cover a route from end to end, from marks that may overlap, overrun it or leave gaps. */
export function coverWith(marks: readonly SurfaceSpan[], distanceM: number): SurfaceSpan[] {
  const spans: SurfaceSpan[] = [];
  const extendTo = (metres: number, surface: Surface): void => {
    const startM = spans.at(-1)?.endM ?? 0;
    const endM = clamp(roundMetres(metres), 0, distanceM);
    if (endM > startM) spans.push({ startM, endM, surface });
  };
  for (const { startM, endM, surface } of [...marks].sort((a, b) => a.startM - b.startM)) {
    extendTo(startM, 'unknown');
    extendTo(endM, surface);
  }
  extendTo(distanceM, 'unknown');
  return absorbShortRuns(spans);
}

export function withMark(spans: readonly SurfaceSpan[], mark: SurfaceSpan): SurfaceSpan[] {
  const around = spans.flatMap((span) => [
    { ...span, endM: Math.min(span.endM, mark.startM) },
    { ...span, startM: Math.max(span.startM, mark.endM) },
  ]);
  return coverWith(
    [...around, mark].filter((span) => lengthOf(span) > 0),
    spans[spans.length - 1].endM,
  );
}

export function metresBySurface(spans: readonly SurfaceSpan[]): Record<Surface, number> {
  const totals = Object.fromEntries(SURFACES.map((surface) => [surface, 0])) as Record<Surface, number>;
  for (const span of spans) totals[span.surface] += lengthOf(span);
  return totals;
}

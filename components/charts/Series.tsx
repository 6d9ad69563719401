import { area, line } from 'd3-shape';
import { memo, useId, type ReactNode } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../src/hooks/usePalette';
import type { Plot } from './Chart';

/** A null y leaves a gap in the line. */
export type ChartPoint = readonly [x: number, y: number | null];

interface LineSeriesProps {
  plot: Plot;
  points: readonly ChartPoint[];
  color: string;
  width?: number;
  filled?: boolean;
  dashed?: boolean;
}

/** Memoised, so a moving cursor does not rebuild its path: keep `points` stable. */
export const LineSeries = memo(function LineSeries({
  plot,
  points,
  color,
  width = 3,
  filled,
  dashed,
}: LineSeriesProps): ReactNode {
  const fadeId = `fade${useId().replace(/\W/g, '')}`;
  const isKnown = ([, y]: ChartPoint): boolean => y !== null;
  const pixelX = ([x]: ChartPoint): number => plot.x(x);
  const pixelY = ([, y]: ChartPoint): number => plot.y(y ?? 0);
  return (
    <G>
      {filled && (
        <>
          <Defs>
            <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.35} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={area(pixelX, plot.bottom, pixelY).defined(isKnown).digits(1)(points) ?? ''}
            fill={`url(#${fadeId})`}
          />
        </>
      )}
      <Path
        d={line(pixelX, pixelY).defined(isKnown).digits(1)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinejoin="round"
        strokeDasharray={dashed ? '5 5' : undefined}
      />
    </G>
  );
});

/** A guide at `x`, with a hollow point and its halo where there is a `y`. */
export function ChartCursor({
  plot,
  x,
  y,
  color,
}: {
  plot: Plot;
  x: number;
  y?: number | null;
  color: string;
}): ReactNode {
  const palette = usePalette();
  const cx = plot.x(x);
  return (
    <G>
      <Line x1={cx} x2={cx} y1={plot.top} y2={plot.bottom} stroke={palette.text} strokeOpacity={0.7} />
      {typeof y === 'number' && (
        <>
          <Circle cx={cx} cy={plot.y(y)} r={9} fill={color} fillOpacity={0.25} />
          <Circle cx={cx} cy={plot.y(y)} r={4} fill={palette.card} stroke={color} strokeWidth={2.5} />
        </>
      )}
    </G>
  );
}

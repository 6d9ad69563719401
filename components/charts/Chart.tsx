import { scaleLinear, scaleLog, type ScaleContinuousNumeric } from 'd3-scale';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../../src/hooks/usePalette';
import { FONTS } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';

type Scale = ScaleContinuousNumeric<number, number>;

/** Data to pixels, and the plot's edges. It keeps its identity until the size or an axis range changes. */
export interface Plot {
  x: Scale;
  y: Scale;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Axis {
  from: number;
  to: number;
  log?: boolean;
  /** Round values by default. */
  ticks?: readonly number[];
  /** Without this the axis is not drawn, and takes no room. */
  label?(value: number): string;
}

interface ChartProps {
  /** What the chart says, for those who cannot see it. */
  label: string;
  x: Axis;
  y: Axis;
  height?: number;
  /** A tap or sideways drag, as x values: where the finger is, and where it came down. */
  onScrub?(x: number, startX: number): void;
  children(plot: Plot): ReactNode;
}

const Y_LABEL_WIDTH = 38;
const X_LABEL_HEIGHT = 20;
const HEADROOM = 8;
const PIXELS_PER_X_TICK = 80;
// Labels nearer an edge than this are aligned to it, so that they are not cut off.
const EDGE = 16;

function scrubGesture(
  { x, left, right }: Plot,
  onScrub: NonNullable<ChartProps['onScrub']>,
): ReturnType<typeof Gesture.Race> {
  const valueAt = (pixel: number): number => x.invert(clamp(pixel, left, right));
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onUpdate((touch) => onScrub(valueAt(touch.x), valueAt(touch.x - touch.translationX))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(8)
      .onStart((touch) => onScrub(valueAt(touch.x), valueAt(touch.x))),
  );
}

/** The frame that every chart shares: it measures its width, draws the axes and hands out the scales. */
export function Chart({ label, x, y, height = 180, onScrub, children }: ChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const left = y.label ? Y_LABEL_WIDTH : 0;
  const bottom = height - (x.label ? X_LABEL_HEIGHT : y.label ? HEADROOM : 0);
  const plot = useMemo<Plot>(
    () => ({
      x: (x.log ? scaleLog : scaleLinear)([x.from, x.to], [left, width]),
      y: scaleLinear([y.from, y.to], [bottom, HEADROOM]),
      left,
      right: width,
      top: HEADROOM,
      bottom,
    }),
    [x.log, x.from, x.to, y.from, y.to, left, width, bottom],
  );
  const lettering = { fill: palette.muted, fontSize: 11, fontFamily: FONTS.semibold };

  const canvas = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={{ height }}
      // A screen that is covered measures 0 in a browser; keeping the last width spares a redraw.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {y.label &&
            (y.ticks ?? plot.y.ticks(height < 120 ? 2 : 3)).map((tick) => (
              <G key={tick}>
                <Line x1={left} x2={width} y1={plot.y(tick)} y2={plot.y(tick)} stroke={palette.border} />
                <SvgText x={left - 6} y={plot.y(tick) + 4} textAnchor="end" {...lettering}>
                  {y.label?.(tick)}
                </SvgText>
              </G>
            ))}
          {x.label &&
            (x.ticks ?? plot.x.ticks(width / PIXELS_PER_X_TICK)).map((tick) => {
              const pixel = plot.x(tick);
              const anchor = pixel < EDGE ? 'start' : pixel > width - EDGE ? 'end' : 'middle';
              return (
                <SvgText key={tick} x={pixel} y={height - 4} textAnchor={anchor} {...lettering}>
                  {x.label?.(tick)}
                </SvgText>
              );
            })}
          {children(plot)}
        </Svg>
      )}
    </View>
  );
  if (!onScrub) return canvas;
  return (
    <GestureDetector gesture={scrubGesture(plot, onScrub)} touchAction="pan-y">
      {canvas}
    </GestureDetector>
  );
}

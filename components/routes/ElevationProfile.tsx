import { area, line } from 'd3-shape';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { SURFACES, type SurfaceSpan } from '../../src/domain/records/route';
import { gainBetween, pointAt, type Course } from '../../src/domain/route/course';
import { GRADE_BANDS, profileRuns, type ProfileRun, type Section } from '../../src/domain/route/profile';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { GRADE_COLORS, SURFACE_COLORS } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';
import { Chart, type Plot } from '../charts/Chart';
import { ChartCursor } from '../charts/Series';

interface ElevationProfileProps {
  course: Course;
  /** Where the rider is. What lies behind is dimmed. */
  positionM?: number | null;
  /** A place to point at, with nothing dimmed. */
  cursorM?: number | null;
  /** The part to show; the whole route by default. */
  window?: Section;
  /** A part to highlight. */
  selection?: Section | null;
  height?: number;
  /** Leaves out both axes, where room is short. */
  bare?: boolean;
  /** A tap or sideways drag: where the finger is, and where it came down. */
  onScrub?(atM: number, startM: number): void;
}

// Without a floor to the scale, a canal path would look like the Alps.
const MIN_HEIGHT_RANGE_M = 40;
const SURFACE_STRIP = 5;

interface TerrainProps {
  plot: Plot;
  runs: ProfileRun[];
  surfaces: SurfaceSpan[];
}

/** One path for each colour, so a long route costs no more views than a short one. */
const Terrain = memo(function Terrain({ plot, runs, surfaces }: TerrainProps): ReactNode {
  const { convert } = useFormat();
  const xAt = (atM: number): number => clamp(plot.x(convert('distance', atM)), plot.left, plot.right);
  const pixelX = ([atM]: [number, number]): number => xAt(atM);
  const pixelY = ([, elevationM]: [number, number]): number => plot.y(convert('height', elevationM));
  const fill = area(pixelX, plot.bottom - SURFACE_STRIP - 2, pixelY).digits(1);
  const ridge = line(pixelX, pixelY).digits(1);
  return (
    <G>
      {GRADE_BANDS.map(({ band }) => {
        const own = runs.filter((run) => run.band === band).map(({ points }) => points);
        const color = GRADE_COLORS[band];
        return own.length === 0 ? null : (
          <G key={band}>
            <Path d={own.map(fill).join('')} fill={color} fillOpacity={0.4} />
            <Path
              d={own.map(ridge).join('')}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        );
      })}
      {SURFACES.map((surface) => {
        const strip = surfaces
          .filter((span) => span.surface === surface && xAt(span.endM) > xAt(span.startM))
          .map(({ startM, endM }) => `M${xAt(startM)} ${plot.bottom - SURFACE_STRIP / 2}H${xAt(endM)}`)
          .join('');
        return strip ? (
          <Path key={surface} d={strip} stroke={SURFACE_COLORS[surface]} strokeWidth={SURFACE_STRIP} />
        ) : null;
      })}
    </G>
  );
});

/** Height along the route, coloured by grade, over a strip of its surfaces. */
export function ElevationProfile(props: ElevationProfileProps): ReactNode {
  const { course, positionM = null, cursorM = positionM, selection, height = 160, bare, onScrub } = props;
  const { fromM, toM } = props.window ?? { fromM: 0, toM: course.route.distanceM };
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const runs = useMemo(() => profileRuns(course, { fromM, toM }), [course, fromM, toM]);
  const heights = runs.flatMap(({ points }) => points.map(([, elevationM]) => elevationM));
  const lowestM = heights.length > 0 ? Math.min(...heights) : 0;
  const rangeM = Math.max(MIN_HEIGHT_RANGE_M, Math.max(...heights) - lowestM);
  const along = (metres: number): number => format.convert('distance', metres);
  const up = (metres: number): number => format.convert('height', metres);
  const tickLabel = (tick: number): string => {
    const decimals = [0, 1, 2].find((count) => Number(tick.toFixed(count)) === tick) ?? 3;
    return format.distance(tick / along(1), decimals).text;
  };
  const boxOver = (plot: Plot, section: Section): Record<'x' | 'y' | 'width' | 'height', number> => {
    const [left, right] = [section.fromM, section.toM].map((atM) => plot.x(along(clamp(atM, fromM, toM))));
    return { x: left, y: plot.top, width: Math.max(0, right - left), height: plot.bottom - plot.top };
  };
  return (
    <Chart
      label={t('routes.profileLabel', {
        distance: format.distance(toM - fromM).text,
        gain: format.height(gainBetween(course, fromM, toM)).text,
      })}
      height={height}
      x={{ from: along(fromM), to: along(toM), label: bare ? undefined : tickLabel }}
      y={{
        from: up(lowestM - rangeM * 0.2),
        to: up(lowestM + rangeM * 1.05),
        label: course.route.hasElevation && !bare ? (tick) => format.number(tick) : undefined,
      }}
      onScrub={onScrub && ((x, startX) => onScrub(x / along(1), startX / along(1)))}
    >
      {(plot) => (
        <>
          <Terrain plot={plot} runs={runs} surfaces={course.route.surfaces} />
          {positionM !== null && (
            <Rect {...boxOver(plot, { fromM, toM: positionM })} fill={palette.card} fillOpacity={0.6} />
          )}
          {selection && (
            <Rect
              {...boxOver(plot, selection)}
              fill={palette.text}
              fillOpacity={0.14}
              stroke={palette.text}
            />
          )}
          {cursorM !== null && cursorM >= fromM && cursorM <= toM && (
            <ChartCursor
              plot={plot}
              x={along(cursorM)}
              y={up(pointAt(course.points, cursorM).elevationM)}
              color={palette.text}
            />
          )}
        </>
      )}
    </Chart>
  );
}

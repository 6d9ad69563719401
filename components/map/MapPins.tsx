import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { ScreenPoint } from '../../src/domain/map/lens';
import type { RiderMark } from '../../src/domain/map/scene';
import { usePalette } from '../../src/hooks/usePalette';
import { clamp } from '../../src/utils/numbers';
import { END_RADIUS, RIDER_ARROW, RIDER_RADIUS } from './mapLook';

const ARROW = `M${RIDER_ARROW.flat().join(' ')}Z`;
const FLAG = 'M0 0V-28H16V-16H0';
const CHEQUERS = 'M0-28h4v12h-4zM8-28h4v12h-4zM0-24h16v4h-16z';

const placed = ({ x, y, scale }: ScreenPoint): string =>
  `translate(${x} ${y}) scale(${clamp(scale, 0.5, 1.2)})`;

export function StartPin({ at }: { at: ScreenPoint }): ReactNode {
  const { success, text } = usePalette();
  return <Circle transform={placed(at)} r={END_RADIUS - 1} fill={success} stroke={text} strokeWidth={2} />;
}

/** A flag on a pole, so that it still shows on a loop, where the start covers its foot. */
export function FinishPin({ at, fliesLeft }: { at: ScreenPoint; fliesLeft: boolean }): ReactNode {
  const { onFill, text } = usePalette();
  return (
    <G transform={`${placed(at)} scale(${fliesLeft ? -1 : 1} 1)`}>
      <Path d={FLAG} fill={text} stroke={text} strokeWidth={1.5} strokeLinejoin="round" />
      <Path d={CHEQUERS} fill={onFill} fillRule="evenodd" />
      <Circle r={END_RADIUS - 2} fill={onFill} stroke={text} strokeWidth={2} />
    </G>
  );
}

/** In the chase view it lies on the road, which is as wide as a share of the map's height. */
export function RiderPin({ at, chaseHeight }: { at: RiderMark; chaseHeight: number | null }): ReactNode {
  const { onFill, primary, text } = usePalette();
  const across = Math.max(1.2, (chaseHeight ?? 0) / 200);
  const stretch = chaseHeight === null ? '1' : `${across} ${0.75 * across}`;
  return (
    <G testID="map-rider" transform={`${placed(at)} scale(${stretch})`}>
      <Circle r={RIDER_RADIUS + 7} fill={text} fillOpacity={0.14} />
      {at.turnDeg === null ? (
        <Circle r={RIDER_RADIUS - 4} fill={primary} stroke={text} strokeWidth={3} />
      ) : (
        <>
          <Circle r={RIDER_RADIUS} fill={text} stroke={onFill} strokeOpacity={0.5} />
          <Path d={ARROW} transform={`rotate(${at.turnDeg})`} fill={onFill} />
        </>
      )}
    </G>
  );
}

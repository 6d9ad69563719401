import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Lens } from '../../src/domain/map/lens';
import { usePalette } from '../../src/hooks/usePalette';

const HAZE_SHARE = 0.42;

/** The grid. In 3D it fades into haze below a glowing horizon. */
export function MapGround({ lens, grid }: { lens: Lens; grid: string }): ReactNode {
  const { background, primary } = usePalette();
  const id = useId().replace(/\W/g, '');
  const { width, height, horizonY, camera } = lens;
  const isTilted = camera.pitchDeg > 0;
  const haze = HAZE_SHARE * height;
  const hazeTop = Math.max(horizonY, -haze / 4);
  return (
    <>
      <Path testID="map-grid" d={grid} fill="none" stroke={primary} strokeOpacity={isTilted ? 0.2 : 0.12} />
      {isTilted && (
        <>
          <Defs>
            <LinearGradient id={`haze${id}`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0.25} stopColor={background} stopOpacity={1} />
              <Stop offset={1} stopColor={background} stopOpacity={0} />
            </LinearGradient>
            <LinearGradient id={`glow${id}`} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={primary} stopOpacity={0} />
              <Stop offset={0.34} stopColor={primary} stopOpacity={0.06} />
              <Stop offset={0.5} stopColor={primary} stopOpacity={0.26} />
              <Stop offset={0.505} stopColor={primary} stopOpacity={0.1} />
              <Stop offset={1} stopColor={primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect y={hazeTop} width={width} height={haze} fill={`url(#haze${id})`} />
          <Rect y={horizonY - haze} width={width} height={2 * haze} fill={`url(#glow${id})`} />
        </>
      )}
    </>
  );
}

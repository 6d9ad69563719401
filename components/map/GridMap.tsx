import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { MapContent } from '../../src/domain/map/content';
import { createLens, type Lens } from '../../src/domain/map/lens';
import { scaleOf } from '../../src/domain/map/scale';
import { drawScene, riderMark, type SceneLayer } from '../../src/domain/map/scene';
import { usePalette } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { MapGround } from './MapGround';
import { lineLook, RIDDEN_STRENGTH, type MapPicture } from './mapLook';
import { FinishPin, RiderPin, StartPin } from './MapPins';

type PaintedLayer = SceneLayer & { key: string; color: string; widthPx: number; strength: number };

function FlatRoads({ layers }: { layers: PaintedLayer[] }): ReactNode {
  const { background } = usePalette();
  return (
    <>
      {layers.map(({ key, road, color, widthPx, strength }) => (
        <Path
          key={key}
          d={road}
          stroke={color}
          strokeOpacity={0.13 * strength}
          strokeWidth={widthPx * 2.8}
          strokeLinecap="butt"
        />
      ))}
      {layers.map(({ key, road, color, widthPx, strength }) => (
        <Path
          key={key}
          testID={`map-${key}`}
          d={road}
          stroke={color}
          strokeOpacity={strength}
          strokeWidth={widthPx}
        />
      ))}
      <Path
        d={layers.map(({ marks }) => marks).join('')}
        stroke={background}
        strokeOpacity={0.75}
        strokeWidth={1.5}
      />
    </>
  );
}

function RaisedRoads({ layers }: { layers: PaintedLayer[] }): ReactNode {
  return (
    <>
      {layers.map(({ key, wall, marks, shadow, color, strength }) => (
        <G key={key}>
          <Path d={wall} fill={color} fillOpacity={0.14 * strength} />
          <Path d={marks + shadow} stroke={color} strokeOpacity={0.3 * strength} />
        </G>
      ))}
      {layers.map(({ key, road, color, strength }) => (
        <Path key={key} testID={`map-${key}`} d={road} fill={color} fillOpacity={strength} />
      ))}
    </>
  );
}

const Scenery = memo(function Scenery({
  lens,
  isFollowing,
  ...content
}: MapContent & { lens: Lens; isFollowing: boolean }): ReactNode {
  const palette = usePalette();
  const gridM = scaleOf(lens.camera, lens, useFormat().units).metres;
  const scene = drawScene(content, lens, { isFollowing, gridM });
  const layers = scene.layers.map((layer) => ({
    ...layer,
    ...lineLook(layer.kind, { isFollowing, hasCourse: content.course !== null }, palette),
    key: layer.isRidden ? `ridden-${layer.kind}` : layer.kind,
    strength: layer.isRidden ? RIDDEN_STRENGTH : 1,
  }));
  return (
    <>
      <MapGround lens={lens} grid={scene.grid} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {lens.camera.pitchDeg > 0 ? <RaisedRoads layers={layers} /> : <FlatRoads layers={layers} />}
      </G>
      {scene.finish && <FinishPin fliesLeft={scene.finish.x > lens.width / 2} at={scene.finish} />}
      {scene.start && <StartPin at={scene.start} />}
    </>
  );
});

/** The map that needs no tiles. */
export function GridMap({ content, camera, size, isFollowing }: MapPicture): ReactNode {
  const lens = useMemo(() => createLens(camera, size), [camera, size]);
  const rider = riderMark(content, lens);
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Scenery
        {...content}
        marker={isFollowing ? content.marker : null}
        lens={lens}
        isFollowing={isFollowing}
      />
      {rider && <RiderPin at={rider} chaseHeight={isFollowing && camera.pitchDeg > 0 ? size.height : null} />}
    </Svg>
  );
}

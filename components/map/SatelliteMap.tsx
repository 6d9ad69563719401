import { Component, useMemo, type ReactNode } from 'react';
import { riderPlace } from '../../src/domain/map/content';
import { positionOf, type Place } from '../../src/domain/map/mercator';
import { outlineAt, satelliteCamera, satelliteLines } from '../../src/domain/map/satellite';
import { endsOf } from '../../src/domain/map/scene';
import { FIX_INTERVAL_MS } from '../../src/hooks/map/useGlide';
import type { Satellite } from '../../src/hooks/map/useSatellite';
import { usePalette } from '../../src/hooks/usePalette';
import type { SatelliteShape } from '../../src/ports/maps';
import type { Palette } from '../../src/theme';
import { END_RADIUS, lineLook, RIDER_ARROW, RIDER_RADIUS, type MapPicture } from './mapLook';

const CIRCLE = Array.from({ length: 20 }, (_, step) => {
  const angle = (step * Math.PI) / 10;
  return [Math.cos(angle), Math.sin(angle)] as const;
});

function pinsOf({ content, camera, isFollowing }: MapPicture, palette: Palette): SatelliteShape[] {
  const { start, finish } = endsOf(content, isFollowing);
  const rider = riderPlace(content);
  const headingDeg = content.marker?.headingDeg ?? null;
  const disc = (place: Place | null, radiusPx: number, color: string): SatelliteShape | null =>
    place && { color, points: outlineAt(CIRCLE, place, radiusPx * camera.unitsPerPx) };
  return [
    disc(finish, END_RADIUS, palette.text),
    disc(finish, END_RADIUS - 2, palette.onFill),
    disc(start, END_RADIUS, palette.text),
    disc(start, END_RADIUS - 2, palette.success),
    disc(rider, RIDER_RADIUS, palette.text),
    rider && headingDeg !== null
      ? { color: palette.onFill, points: outlineAt(RIDER_ARROW, rider, camera.unitsPerPx, headingDeg) }
      : disc(rider, RIDER_RADIUS - 4, palette.primary),
  ].filter((pin) => pin !== null);
}

type SatelliteMapProps = MapPicture & { satellite: Satellite; isDragged: boolean };

function Imagery(props: SatelliteMapProps): ReactNode {
  const palette = usePalette();
  const { content, camera, size, isFollowing, isDragged } = props;
  const { View, onLoaded, onFailed } = props.satellite;
  const { course, surfaces, progressM, track } = content;
  const viewpoint = useMemo(() => satelliteCamera(camera, size), [camera, size]);
  const lines = useMemo(
    () =>
      satelliteLines({ course, surfaces, progressM, track, marker: null }, camera, size, isFollowing).map(
        ({ kind, isRidden, points }) => ({
          ...lineLook(kind, { isFollowing, hasCourse: course !== null }, palette),
          // A see-through line would vanish on imagery.
          ...(isRidden && { color: palette.outline }),
          points: points.map(positionOf),
        }),
      ),
    [course, surfaces, progressM, track, camera, size, isFollowing, palette],
  );
  return (
    View && (
      <View
        camera={viewpoint}
        glideMs={isFollowing && !isDragged && camera.pitchDeg > 0 ? FIX_INTERVAL_MS : 0}
        lines={lines}
        pins={pinsOf(props, palette)}
        onLoaded={onLoaded}
        onFailed={onFailed}
      />
    )
  );
}

/** A fault in Google's view costs the imagery, never the screen around it. */
class ImageryBoundary extends Component<SatelliteMapProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    this.props.satellite.onFailed();
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? null : <Imagery {...this.props} />;
  }
}

export function SatelliteMap(props: SatelliteMapProps): ReactNode {
  return props.satellite.View ? <ImageryBoundary {...props} /> : null;
}

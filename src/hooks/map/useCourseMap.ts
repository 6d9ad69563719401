import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { adjusted, followCamera, overviewCamera } from '../../domain/map/camera';
import { surfaceRuns, type MapContent, type MapMarker } from '../../domain/map/content';
import type { Camera, Size } from '../../domain/map/lens';
import { courseTrail, createTrackReader } from '../../domain/map/trail';
import type { Course } from '../../domain/route/course';
import type { Samples } from '../../domain/samples';
import { useApp } from '../useApp';
import { useGlide } from './useGlide';
import { useMapGestures, type MapGestures } from './useMapGestures';
import { useSatellite, type Satellite } from './useSatellite';

const CLOSEST_UNITS_PER_PX = 0.4;
const MIN_ZOOM = { overview: 1 / 4, following: 1 / 256, chasing: 1 / 16 };

export interface CourseMapProps {
  course?: Course | null;
  /** A recorded ride. It may grow from render to render, and only its new rows are read. */
  track?: Samples | null;
  marker?: MapMarker | null;
  /** The course is dimmed up to here. */
  progressM?: number | null;
  /** Keeps the camera on the marker. Otherwise it shows the whole course and track. */
  follow?: boolean;
}

interface CourseMapModel {
  content: MapContent;
  camera: Camera;
  isFollowing: boolean;
  isTilted: boolean;
  gestures: MapGestures;
  satellite: Satellite;
  setTilted(isTilted: boolean): void;
}

function useMapContent({
  course,
  track: samples,
  marker = null,
  progressM = null,
}: CourseMapProps): MapContent {
  const { points, segments } = course ?? {};
  const [readTrack] = useState(createTrackReader);
  return {
    marker,
    progressM,
    course: useMemo(() => (points ? courseTrail(points) : null), [points]),
    surfaces: useMemo(() => surfaceRuns(segments ?? []), [segments]),
    track: useMemo(() => (samples ? readTrack(samples) : null), [readTrack, samples]),
  };
}

export function useCourseMap(props: CourseMapProps, size: Size): CourseMapModel {
  const { mapView } = useApp();
  const followsIn3d = useStore(mapView, (settings) => settings.followsIn3d);
  const [overviewIn3d, setOverviewIn3d] = useState(false);
  const isTilted = props.follow ? followsIn3d : overviewIn3d;

  const latest = useMapContent(props);
  const { course, track, marker } = latest;
  const isFollowing = Boolean(props.follow && marker);
  const satellite = useSatellite(Boolean(course ?? track ?? marker));
  const content = useGlide(latest, isFollowing && isTilted && !satellite.View);

  const following = isFollowing ? followCamera(content, size, isTilted) : null;
  const framedTrack = isFollowing ? null : track;
  const overview = useMemo(
    () =>
      overviewCamera(
        [course, framedTrack].filter((trail) => trail !== null),
        size,
        isTilted,
      ),
    [course, framedTrack, size, isTilted],
  );
  const automatic = following ?? overview;
  const gestures = useMapGestures({
    isFollowing,
    focusX: size.width / 2,
    focusY: automatic.anchor * size.height,
    minZoom: MIN_ZOOM[!isFollowing ? 'overview' : isTilted ? 'chasing' : 'following'],
    maxZoom: Math.max(2, Math.round(automatic.unitsPerPx / CLOSEST_UNITS_PER_PX)),
  });

  // A map that has been dragged stays where it was left, until it is recentred.
  const { drawn } = gestures;
  const [held, setHeld] = useState<Camera | null>(null);
  const shouldHold = isFollowing && (drawn.x !== 0 || drawn.y !== 0);
  if (shouldHold !== (held !== null)) setHeld(shouldHold ? automatic : null);
  const base = held ?? automatic;

  return {
    content,
    isFollowing,
    isTilted,
    gestures,
    satellite,
    camera: useMemo(() => adjusted(base, drawn), [base, drawn]),
    setTilted(isNowTilted) {
      if (isNowTilted === isTilted) return;
      gestures.reset();
      satellite.loadAgain();
      if (props.follow) mapView.setState({ followsIn3d: isNowTilted });
      else setOverviewIn3d(isNowTilted);
    },
  };
}

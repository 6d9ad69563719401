import { APIProvider, Map as FlatMap, Polygon, Polyline } from '@vis.gl/react-google-maps';
import { Map3D, Polygon3D, Polyline3D, type Map3DRef } from '@vis.gl/react-google-maps/3d';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { Position } from '../../domain/geo';
import type { SatelliteViewProps } from '../../ports/maps';
import { createEmitter } from '../../utils/emitter';

export const MAP_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;

// Google reports a refused key only by calling this global, which the React library does not define.
const keyRefusals = createEmitter<void>();
let isKeyRefused = false;
Object.assign(globalThis, {
  gm_authFailure() {
    isKeyRefused = true;
    keyRefusals.emit();
  },
});

const toLatLng = ({ lat, lon }: Position): { lat: number; lng: number } => ({ lat, lng: lon });

function FlatView({ camera, lines, pins, onLoaded }: SatelliteViewProps): ReactNode {
  return (
    <FlatMap
      mapTypeId="satellite"
      center={toLatLng(camera.center)}
      zoom={camera.zoom}
      tilt={0}
      isFractionalZoomEnabled
      disableDefaultUI
      gestureHandling="none"
      keyboardShortcuts={false}
      onTilesLoaded={onLoaded}
    >
      {lines.map(({ points, color, widthPx }, index) => (
        <Polyline
          key={index}
          zIndex={index}
          path={points.map(toLatLng)}
          strokeColor={color}
          strokeWeight={widthPx}
        />
      ))}
      {pins.map(({ points, color }, index) => (
        <Polygon
          key={index}
          zIndex={lines.length + index}
          paths={points.map(toLatLng)}
          fillColor={color}
          fillOpacity={1}
          strokeWeight={0}
        />
      ))}
    </FlatMap>
  );
}

/** In a browser flat imagery cannot tilt, so 3D is Google's globe, with the lines laid on its terrain. */
function GlobeView({ camera, glideMs, lines, pins, onLoaded, onFailed }: SatelliteViewProps): ReactNode {
  const [globe, setGlobe] = useState<Map3DRef | null>(null);
  const [isLoaded, setLoaded] = useState(false);
  const isPlaced = useRef(false);

  // A globe whose camera keeps moving is never steady, so it stands at its first place until then.
  useEffect(() => {
    if (!globe?.map3d || (isPlaced.current && !isLoaded)) return;
    isPlaced.current = true;
    globe.flyCameraTo({
      durationMillis: isLoaded ? glideMs : 0,
      endCamera: {
        center: { ...toLatLng(camera.center), altitude: 0 },
        altitudeMode: 'RELATIVE_TO_GROUND',
        heading: camera.headingDeg,
        tilt: camera.pitchDeg,
        range: camera.rangeM,
      },
    });
  }, [globe, camera, glideMs, isLoaded]);

  return (
    <Map3D
      ref={setGlobe}
      mode="SATELLITE"
      defaultUIHidden
      onError={onFailed}
      onSteadyChange={({ detail }) => {
        if (!detail.isSteady) return;
        setLoaded(true);
        onLoaded();
      }}
    >
      {lines.map(({ points, color, widthPx }, index) => (
        <Polyline3D
          key={index}
          zIndex={index}
          altitudeMode="CLAMP_TO_GROUND"
          drawsOccludedSegments
          path={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={widthPx}
        />
      ))}
      {pins.map(({ points, color }, index) => (
        <Polygon3D
          key={index}
          zIndex={lines.length + index}
          altitudeMode="CLAMP_TO_GROUND"
          drawsOccludedSegments
          path={points.map(toLatLng)}
          fillColor={color}
          strokeWidth={0}
        />
      ))}
    </Map3D>
  );
}

/** Google's script is fetched when this first mounts, and not before. */
export function GoogleSatelliteView(props: SatelliteViewProps): ReactNode {
  const { camera, onFailed } = props;
  useEffect(() => {
    if (isKeyRefused) onFailed();
    return keyRefusals.subscribe(onFailed);
  }, [onFailed]);
  return (
    <APIProvider apiKey={MAP_KEY ?? ''} disableUsageAttribution onError={onFailed}>
      {camera.pitchDeg > 0 ? <GlobeView {...props} /> : <FlatView {...props} />}
    </APIProvider>
  );
}

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polygon, Polyline, PROVIDER_GOOGLE, type Camera, type LatLng } from 'react-native-maps';
import type { Position } from '../../domain/geo';
import type { SatelliteCamera } from '../../domain/map/satellite';
import type { SatelliteViewProps } from '../../ports/maps';

export const MAP_KEY = Platform.select({
  ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
});

const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

function toCamera({ center, headingDeg, pitchDeg, zoom }: SatelliteCamera): Camera {
  return { center: toLatLng(center), heading: headingDeg, pitch: pitchDeg, zoom };
}

/** The SDK has no event for tiles that fail, so this view only ever reports success. */
export function GoogleSatelliteView({
  camera,
  glideMs,
  lines,
  pins,
  onLoaded,
}: SatelliteViewProps): ReactNode {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toCamera(camera));
  const [isLoaded, setLoaded] = useState(false);

  // A map whose camera keeps moving never reports that it has loaded, so it stands still until then.
  useEffect(() => {
    if (!isLoaded) return;
    if (glideMs > 0) map.current?.animateCamera(toCamera(camera), { duration: glideMs });
    else map.current?.setCamera(toCamera(camera));
  }, [camera, glideMs, isLoaded]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialCamera={initialCamera}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      onMapLoaded={() => {
        setLoaded(true);
        onLoaded();
      }}
    >
      {lines.map(({ points, color, widthPx }, index) => (
        <Polyline
          key={index}
          zIndex={index}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={widthPx}
        />
      ))}
      {pins.map(({ points, color }, index) => (
        <Polygon
          key={index}
          zIndex={lines.length + index}
          coordinates={points.map(toLatLng)}
          fillColor={color}
          strokeColor={color}
        />
      ))}
    </MapView>
  );
}

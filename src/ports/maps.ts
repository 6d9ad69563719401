import type { ComponentType } from 'react';
import type { Position } from '../domain/geo';
import type { SatelliteCamera } from '../domain/map/satellite';

export interface SatelliteShape {
  points: Position[];
  /** Hex, with or without alpha. */
  color: string;
}

/** The view only draws: the app owns the camera and the gestures, so both maps move alike. */
export interface SatelliteViewProps {
  camera: SatelliteCamera;
  /** How long the camera takes to get there. */
  glideMs: number;
  /** Lowest first. */
  lines: (SatelliteShape & { widthPx: number })[];
  /** Filled outlines above the lines, lowest first. */
  pins: SatelliteShape[];
  onLoaded(): void;
  onFailed(): void;
}

export interface MapsPorts {
  /** Google's imagery. Absent in a build without a key. */
  SatelliteView?: ComponentType<SatelliteViewProps>;
}

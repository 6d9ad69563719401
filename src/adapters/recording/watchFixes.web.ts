import type { Location } from '../../ports/recording';
import { fixFrom } from './fixFrom';

/**
 * expo-location's own watch never asks a browser for high accuracy, which is what turns a phone's GPS on.
 * No browser delivers positions with the screen off.
 */
export const watchFixes: Location['watch'] = async (_purpose, onFixes) => {
  const id = navigator.geolocation.watchPosition((position) => onFixes([fixFrom(position)]), null, {
    enableHighAccuracy: true,
    maximumAge: 0,
  });
  return () => navigator.geolocation.clearWatch(id);
};

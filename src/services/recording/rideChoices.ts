import type { Reader } from '../../db/database';
import { bikeRepository } from '../../db/repositories/bikeRepository';
import type { RideChoices } from '../../domain/recorder/setup';
import type { StartOptions } from './recordingTypes';

type LastChoice = Pick<RideChoices, 'type' | 'bikeId'>;

/** With the type and bike of the last ride of each kind. That bike may since be archived or deleted. */
export interface RecordingPreferences extends Record<RideChoices['kind'], LastChoice> {
  autoPause: boolean;
}

export interface PreferenceStore {
  getState(): RecordingPreferences;
  setState(changes: Partial<RecordingPreferences>): void;
}

export async function completeChoices(
  reader: Reader,
  preferences: PreferenceStore,
  options: StartOptions,
): Promise<RideChoices> {
  const last = preferences.getState()[options.kind];
  const lastBike = last.bikeId === null ? null : await bikeRepository.get(reader, last.bikeId);
  const {
    kind,
    type = last.type,
    name = '',
    bikeId = lastBike && !lastBike.archived ? lastBike.id : null,
    routeId = null,
    fromM = 0,
    toM = null,
    workoutId = null,
    workout = null,
    isPowerFree = false,
  } = options;
  return { kind, type, name, bikeId, routeId, fromM, toM, workoutId, workout, isPowerFree };
}

export function rememberChoices(
  preferences: PreferenceStore,
  { kind, type, bikeId }: LastChoice & Pick<RideChoices, 'kind'>,
): void {
  preferences.setState({ [kind]: { type, bikeId } });
}

import type { CorePorts } from '../../ports/core';
import type { RecordingPorts } from '../../ports/recording';
import { androidBarometer } from '../watch/barometer';
import { systemBarometer } from './barometer';
import { systemLocation } from './location';

export function createRecordingAdapters({ device }: CorePorts): RecordingPorts {
  return device.kind === 'tv'
    ? {}
    : { location: systemLocation, barometer: androidBarometer ?? systemBarometer };
}

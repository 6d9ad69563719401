import { i18n } from '../../i18n';
import type { CorePorts } from '../../ports/core';
import type { RecordingPorts } from '../../ports/recording';
import { androidBarometer } from '../watch/barometer';
import { holdProcess } from '../watch/holdProcess';
import { systemBarometer } from './barometer';
import { systemLocation } from './location';

export function createRecordingAdapters({ device }: CorePorts): RecordingPorts {
  return device.kind === 'tv'
    ? {}
    : {
        location: systemLocation,
        barometer: androidBarometer ?? systemBarometer,
        holdProcess: holdProcess?.bind(null, i18n.t('recording.notification.title')),
      };
}

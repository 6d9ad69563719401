import type { CorePorts } from '../../ports/core';
import { systemClock } from './clock';
import { systemDevice } from './device';
import { createFeedback } from './feedback';
import { systemFiles } from './files';
import { secureSecrets } from './secrets';
import { sqliteDriver } from './sqlite';
import { storedSettings, systemNetwork, systemRandom } from './system';

export function createCoreAdapters(): CorePorts {
  const hasFilePicker = systemDevice.kind !== 'tv' && systemDevice.kind !== 'watch';
  // Not sooner: the app that a file was shared with may read it long after the sheet has closed.
  systemFiles.discardCopies?.();
  return {
    clock: systemClock,
    random: systemRandom,
    sql: sqliteDriver,
    settings: storedSettings,
    secrets: secureSecrets,
    feedback: createFeedback(),
    network: systemNetwork,
    device: systemDevice,
    files: hasFilePicker ? systemFiles : undefined,
  };
}

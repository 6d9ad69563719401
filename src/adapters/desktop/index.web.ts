import type { CorePorts } from '../../ports/core';
import type { DesktopPorts } from '../../ports/desktop';
import { startArrowNavigation } from './arrowNavigation';
import { createFileDrops } from './fileDrops';
import { createKeyboard } from './keyboard';

export function createDesktopAdapters(_core: CorePorts): DesktopPorts {
  startArrowNavigation();
  return {
    keyboard: createKeyboard(),
    fileDrops: createFileDrops(),
    keepStorage: () => navigator.storage.persist(),
  };
}

import type { CorePorts } from '../../ports/core';
import type { DesktopPorts } from '../../ports/desktop';

export function createDesktopAdapters(_core: CorePorts): DesktopPorts {
  return {};
}

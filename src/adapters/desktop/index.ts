import type { CorePorts } from '../../ports/core';
import type { DesktopPorts } from '../../ports/desktop';

/** Android moves a remote's focus and handles its Back key itself. */
export function createDesktopAdapters(_core: CorePorts): DesktopPorts {
  return {};
}

import { wearBridge } from '../../../modules/wear-bridge';
import type { CorePorts } from '../../ports/core';
import type { WatchPorts } from '../../ports/watch';
import { wearLinkOver } from './wearLink';

/** The phone's side. The watch's own ports are in `wrist.ts`. */
export function createWatchAdapters({ device }: CorePorts): WatchPorts {
  return wearBridge && (device.kind === 'phone' || device.kind === 'tablet')
    ? { wearLink: wearLinkOver(wearBridge) }
    : {};
}

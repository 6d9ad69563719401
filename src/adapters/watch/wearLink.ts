import type { WearBridge } from '../../../modules/wear-bridge';
import type { WearLink } from '../../ports/watch';
import { untilRemoved } from './untilRemoved';

export const wearLinkOver = (bridge: WearBridge): WearLink => ({
  list: () => bridge.listItems(),
  read: (path) => bridge.readItem(path),
  put: (path, bytes) => bridge.putItem(path, bytes),
  remove: (path) => bridge.removeItem(path),
  onChange: (listener) => untilRemoved(bridge.addListener('onItemsChanged', listener)),
});

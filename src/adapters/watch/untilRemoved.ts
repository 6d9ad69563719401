import type { Unsubscribe } from '../../utils/emitter';

export function untilRemoved(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}

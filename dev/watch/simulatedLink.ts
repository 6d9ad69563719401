import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { WEAR_PATHS } from '../../src/contracts/watch';
import type { WearLink } from '../../src/ports/watch';
import { createEmitter, type Emitter } from '../../src/utils/emitter';

export const linkSwitchesSchema = z.object({
  isInContact: z.boolean().catch(true),
  losesNextReceipt: z.boolean().catch(false),
});
export type LinkSwitches = z.infer<typeof linkSwitchesSchema>;

interface Replica {
  items: Map<string, Uint8Array>;
  /** Paths changed here since the last contact. */
  unsent: Set<string>;
  changes: Emitter<void>;
}

const createReplica = (): Replica => ({ items: new Map(), unsent: new Set(), changes: createEmitter() });

function store({ items }: Replica, path: string, bytes?: Uint8Array): void {
  if (bytes) items.set(path, bytes);
  else items.delete(path);
}

/** Wear OS's Data Layer: each end has a copy of the items, and the copies meet while in contact. */
export function createSimulatedLink(switches: StoreApi<LinkSwitches>): Record<'phone' | 'watch', WearLink> {
  const [phone, watch] = [createReplica(), createReplica()];

  function carry(from: Replica, to: Replica): void {
    for (const path of from.unsent) store(to, path, from.items.get(path));
    from.unsent.clear();
  }

  function meet(): void {
    carry(phone, watch);
    carry(watch, phone);
    phone.changes.emit();
    watch.changes.emit();
  }

  function endAt(own: Replica): WearLink {
    async function change(path: string, bytes?: Uint8Array): Promise<void> {
      const { isInContact, losesNextReceipt } = switches.getState();
      if (bytes && losesNextReceipt && path.startsWith(WEAR_PATHS.receipts)) {
        return void switches.setState({ losesNextReceipt: false });
      }
      store(own, path, bytes);
      own.unsent.add(path);
      if (isInContact) meet();
    }
    return {
      list: async () => [...own.items.keys()],
      read: async (path) => own.items.get(path) ?? null,
      put: change,
      remove: (path) => change(path),
      onChange: own.changes.subscribe,
    };
  }

  switches.subscribe((now, before) => now.isInContact && !before.isInContact && meet());
  return { phone: endAt(phone), watch: endAt(watch) };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { i18n } from '../../i18n';
import type { Entitlement, Entitlements } from '../../ports/deliveries';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';

type Outcome = Awaited<ReturnType<Entitlements['purchase' | 'restore']>>;

interface EntitlementControls {
  status: Stored<Entitlement | null>;
  purchase: Action<[productId: string]>;
  restore: Action;
}

export function useEntitlement(): EntitlementControls {
  const { ports, notify } = useApp();
  const { entitlements } = ports;
  const status = useStored({
    key: ['entitlement'],
    tables: [],
    read: async () => (await entitlements?.getStatus()) ?? null,
  });
  const { refetch } = status;
  // A subscription also changes outside the app.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function announce(outcome: Outcome = 'unavailable'): void {
    const kind = outcome === 'purchased' || outcome === 'restored' ? 'success' : 'info';
    notify({ kind, title: i18n.t(`entitlements.outcomes.${outcome}`) });
    refetch();
  }

  return {
    status,
    purchase: useAction(async (productId: string) => announce(await entitlements?.purchase(productId))),
    restore: useAction(async () => announce(await entitlements?.restore())),
  };
}

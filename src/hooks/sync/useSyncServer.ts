import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { readServerAddress } from '../../domain/sync/serverAddress';
import { i18n } from '../../i18n';
import { useApp } from '../useApp';

/** The rider's own server, else the build's, else null. */
export function useSyncServerUrl(): string | null {
  const { syncServer, ports } = useApp();
  return useStore(syncServer).ownUrl ?? ports.syncServerUrl ?? null;
}

const addressField = z.string().transform((typed, context) => {
  const address = readServerAddress(typed);
  if (!address.problem) return address.url;
  context.addIssue(i18n.t(`sync.server.${address.problem}`));
  return z.NEVER;
});

interface ServerEditor {
  form: UseFormReturn<{ address: string }>;
  save(): void;
  /** Absent unless the rider's own server stands in for the build's. */
  revert?(): void;
}

export function useSyncServerEditor(onDone: () => void): ServerEditor {
  const { syncServer, ports } = useApp();
  const current = useSyncServerUrl();
  const builtIn = ports.syncServerUrl;
  const form = useForm({
    resolver: zodResolver(z.object({ address: addressField })),
    defaultValues: { address: current ?? '' },
  });

  function choose(url: string): void {
    syncServer.setState({ ownUrl: url === builtIn ? null : url });
    onDone();
  }

  return {
    form,
    save: () => void form.handleSubmit(({ address }) => choose(address))(),
    revert: builtIn && current !== builtIn ? () => choose(builtIn) : undefined,
  };
}

import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Route } from '../../domain/records/route';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../ports/files';
import type { RouteImportState } from '../../services/routes/routeImporter';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

interface RouteImport {
  /** Opens the file picker. */
  pick: Action;
  /** For files that are already at hand, such as dropped ones. */
  importFiles(files: readonly PickedFile[]): Promise<void>;
}

/** Progress and refusals show in `RouteImportStatus`, which the Routes tab holds. */
export function useRouteImport(onImported?: (last: Route) => void): RouteImport {
  const { importRoutes, notify, ports } = useApp();

  async function importFiles(files: readonly PickedFile[]): Promise<void> {
    if (files.length === 0) return;
    const added = await importRoutes(files);
    const last = added.at(-1);
    if (!last) return;
    notify({ kind: 'success', title: i18n.t('routes.imported', { count: added.length }) });
    onImported?.(last);
  }

  return {
    importFiles,
    pick: useAction(async () => importFiles((await ports.files?.pick({ multiple: true })) ?? [])),
  };
}

export function useRouteImportState(): RouteImportState & { dismiss(): void } {
  const { routeImportState } = useApp();
  const dismiss = useCallback(() => routeImportState.setState({ refused: [] }), [routeImportState]);
  return { ...useStore(routeImportState), dismiss };
}

import type { ReactNode } from 'react';
import { useBrowserWindow } from '../../src/hooks/desktop/useBrowserWindow';
import { useDevice } from '../../src/hooks/useDevice';
import { FileDropTarget } from './FileDropTarget';
import { RideKeys } from './RideKeys';

/** What a keyboard and a window add to every screen. */
export function DesktopOverlays(): ReactNode {
  const { hasFiles } = useDevice();
  useBrowserWindow();
  return (
    <>
      <RideKeys />
      {hasFiles && <FileDropTarget />}
    </>
  );
}

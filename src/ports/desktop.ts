import type { Unsubscribe } from '../utils/emitter';
import type { PickedFile } from './files';

export interface Keyboard {
  /**
   * Binds keys by their lower-case `KeyboardEvent.key`. A key is not passed on while it is held down, typed
   * into a field, combined with Ctrl or Command, or needed by the focused control or an open sheet.
   */
  bind(actions: Readonly<Record<string, () => void>>): Unsubscribe;
}

export interface FileDrops {
  onHover(listener: (isOverWindow: boolean) => void): Unsubscribe;
  onDrop(listener: (files: PickedFile[]) => void): Unsubscribe;
}

/** Only a browser has these. */
export interface DesktopPorts {
  keyboard?: Keyboard;
  fileDrops?: FileDrops;
  /** Asks the browser not to clear the app's data when the disk runs low, and says whether it agreed. */
  keepStorage?(): Promise<boolean>;
}

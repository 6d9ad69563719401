import type { FileDrops } from '../../ports/desktop';
import type { PickedFile } from '../../ports/files';
import { createEmitter } from '../../utils/emitter';
import { fromBrowserFile } from '../core/browserFile';

type DragStep = 'dragenter' | 'dragover' | 'dragleave' | 'drop';

function onFileDrag(step: DragStep, listener?: (dragged: DataTransfer) => void): void {
  window.addEventListener(step, (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // The browser would otherwise leave the app to show the file.
    event.preventDefault();
    listener?.(event.dataTransfer);
  });
}

export function createFileDrops(): FileDrops {
  const hovers = createEmitter<boolean>();
  const drops = createEmitter<PickedFile[]>();
  // A drag enters each element before it leaves the last.
  let entered = 0;
  function setEntered(count: number): void {
    entered = Math.max(0, count);
    hovers.emit(entered > 0);
  }

  onFileDrag('dragenter', () => setEntered(entered + 1));
  onFileDrag('dragover');
  onFileDrag('dragleave', () => setEntered(entered - 1));
  onFileDrag('drop', ({ files }) => {
    setEntered(0);
    drops.emit([...files].map(fromBrowserFile));
  });
  // An element that is removed under a drag never reports leaving. The pointer moves only once a drag is over.
  window.addEventListener('pointermove', () => entered > 0 && setEntered(0));
  return { onHover: hovers.subscribe, onDrop: drops.subscribe };
}
